from datetime import datetime, timedelta
from functools import cached_property
from uuid import uuid4

import msgspec
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from flipcrate.parsing.results import EmailKind, ParsedEmail
from flipcrate.sync.models import SyncedModel
from flipcrate.teams.models import Team

FIRST_SCAN_PERIOD = timedelta(days=90)
# How much earlier than its arrival in the mailbox a message may be dated.
DELIVERY_MARGIN = timedelta(days=1)
MAX_MESSAGE_ID_LENGTH = 500


class Provider(models.TextChoices):
    GMAIL = "gmail"
    OUTLOOK = "outlook"
    YAHOO = "yahoo"
    IMAP = "imap", "IMAP"


class InboxStatus(models.TextChoices):
    CONNECTING = "connecting"
    ACTIVE = "active"
    PAUSED = "paused"
    ERROR = "error"
    REVOKED = "revoked"


SCANNABLE_STATUSES = (InboxStatus.CONNECTING, InboxStatus.ACTIVE, InboxStatus.ERROR)


class ReviewState(models.TextChoices):
    # The email counts toward its orders and packages.
    ACCEPTED = "accepted"
    # Its sender is unverified, so it waits in Review and changes nothing.
    HELD = "held"
    DISMISSED = "dismissed"


class ReadError(models.TextChoices):
    TOO_LARGE = "too_large", "This email is over 25 MB, which is too large for us to read."
    UNAVAILABLE = "unavailable", "The mail server didn’t send this email. Rescan to try again."


# Selects the source emails that create an order or add to one.
ORDER_EMAIL_FILTER = models.Q(
    review_state=ReviewState.ACCEPTED.value,
    parsed_kind__in=[EmailKind.ORDER.value, EmailKind.SHIPPING.value, EmailKind.CANCEL.value],
)


def get_first_scan_start() -> datetime:
    return timezone.now() - FIRST_SCAN_PERIOD


class Credential(models.Model):
    """An inbox's Fernet-encrypted app password or OAuth tokens. It never syncs."""

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    team = models.ForeignKey(Team, on_delete=models.CASCADE, related_name="credentials")
    ciphertext = models.TextField()


class Inbox(SyncedModel):
    """A linked mailbox. Mail received before `created_at` raises no alert."""

    provider = models.CharField(max_length=20, choices=Provider)
    # An email address, or an IMAP user name.
    address = models.CharField(max_length=254)
    imap_host = models.CharField(max_length=253, blank=True)
    imap_port = models.PositiveIntegerField(null=True, blank=True)
    credential_ref = models.OneToOneField(Credential, on_delete=models.RESTRICT)
    status = models.CharField(max_length=20, choices=InboxStatus, default=InboxStatus.CONNECTING)
    last_scan_at = models.DateTimeField(null=True, blank=True)
    last_error = models.TextField(blank=True)
    # The mailbox's cursor for new mail. Empty until the first scan connects.
    cursor = models.TextField(blank=True)
    scanned_since = models.DateTimeField(default=get_first_scan_start)
    # True during a scan that the user waits for, but not during a routine check for new mail.
    is_scanning = models.BooleanField(default=False)
    scan_read_count = models.PositiveIntegerField(default=0)
    scan_total_count = models.PositiveIntegerField(default=0)
    is_paused_by_plan = models.BooleanField(default=False)
    # A removed inbox is hidden, and remains only until its emails are detached or deleted.
    is_removed = models.BooleanField(default=False)
    deletes_orders = models.BooleanField(default=False)

    class Meta:
        default_related_name = "inboxes"
        constraints = [
            models.UniqueConstraint(
                fields=["team", "address", "imap_host"],
                condition=models.Q(is_removed=False),
                name="unique_inbox_address",
            )
        ]

    def discard_cursor(self) -> None:
        """Forget an unusable cursor, and queue the mail since the last scan as a backfill."""
        self.update_fields(cursor="")
        self.backfills.create(since=(self.last_scan_at or self.created_at) - DELIVERY_MARGIN)


class ConnectionAttempt(models.Model):
    """A failed or running IMAP connection test. The rows of the last hour are the rate limit."""

    team = models.ForeignKey(Team, null=True, on_delete=models.SET_NULL, related_name="+")
    client_address = models.TextField(db_index=True)
    created_at = models.DateTimeField(default=timezone.now)


class ScanState(models.Model):
    """When an inbox is scanned next, and by which worker. It never syncs."""

    inbox = models.OneToOneField(
        Inbox, primary_key=True, on_delete=models.CASCADE, related_name="scan_state"
    )
    # Stays in the past until a scan ends, so the scheduler repeats a lost or killed one.
    next_scan_at = models.DateTimeField(default=timezone.now, db_index=True)
    # Cleared just before new mail is read, so a request during a scan causes another pass.
    is_requested = models.BooleanField(default=False)
    failure_count = models.PositiveIntegerField(default=0)
    lease_token = models.UUIDField(null=True)
    lease_expires_at = models.DateTimeField(null=True)
    # The parser version and the learned senders with which past mail was read or queued.
    parser_version = models.PositiveIntegerField(default=0)
    learned_senders = ArrayField(models.TextField(), default=list)


class Backfill(models.Model):
    """Past mail that an inbox has yet to read. The row is deleted once it is read."""

    inbox = models.ForeignKey(Inbox, on_delete=models.CASCADE, related_name="backfills")
    since = models.DateTimeField()
    before = models.DateTimeField(null=True)
    # Empty selects every sender.
    senders = ArrayField(models.TextField(), default=list)
    cursor = models.TextField(blank=True)


class SourceEmail(SyncedModel):
    """A candidate message's headers and parse result. Its body is never stored."""

    # Null once the inbox is removed and its orders are kept.
    inbox = models.ForeignKey(Inbox, null=True, blank=True, on_delete=models.SET_NULL)
    message_id = models.CharField(max_length=MAX_MESSAGE_ID_LENGTH)
    received_at = models.DateTimeField()
    sender = models.TextField()
    recipient = models.TextField(blank=True)
    subject = models.TextField(blank=True)
    parsed_kind = models.CharField(
        max_length=20, choices={kind.value: kind.value for kind in EmailKind}
    )
    parse_result = models.JSONField()
    parser_version = models.PositiveIntegerField()
    # Why only the headers were read. Empty if the body was read too.
    read_error = models.CharField(max_length=20, choices=ReadError, blank=True)
    review_state = models.CharField(
        max_length=20, choices=ReviewState, default=ReviewState.ACCEPTED
    )

    class Meta:
        default_related_name = "source_emails"
        constraints = [
            models.UniqueConstraint(fields=["inbox", "message_id"], name="unique_inbox_message")
        ]
        indexes = [
            models.Index(
                fields=["team", "sender"], condition=ORDER_EMAIL_FILTER, name="order_email_sender"
            )
        ]

    @cached_property
    def parsed_email(self) -> ParsedEmail:
        return msgspec.convert(self.parse_result, ParsedEmail)
