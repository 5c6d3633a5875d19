from uuid import uuid4

import msgspec
from django.db import models
from django.utils.functional import cached_property

from flipcrate.parsing.results import EmailKind, ParsedEmail
from flipcrate.sync.models import SyncedModel
from flipcrate.teams.models import Team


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


class ReviewState(models.TextChoices):
    # The email counts toward its orders and packages.
    ACCEPTED = "accepted"
    # Its sender is unverified, so it waits in Review and changes nothing.
    HELD = "held"
    DISMISSED = "dismissed"


class Credential(models.Model):
    """An inbox's Fernet-encrypted app password or OAuth tokens. It never syncs."""

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    team = models.ForeignKey(Team, on_delete=models.CASCADE, related_name="credentials")
    ciphertext = models.TextField()


class Inbox(SyncedModel):
    """A linked mailbox. Mail received before `created_at` raises no alert."""

    provider = models.CharField(max_length=20, choices=Provider)
    address = models.CharField(max_length=254)
    imap_host = models.CharField(max_length=253, blank=True)
    imap_port = models.PositiveIntegerField(null=True, blank=True)
    credential_ref = models.OneToOneField(Credential, on_delete=models.RESTRICT)
    status = models.CharField(max_length=20, choices=InboxStatus, default=InboxStatus.CONNECTING)
    last_scan_at = models.DateTimeField(null=True, blank=True)
    last_error = models.TextField(blank=True)
    cursor = models.TextField(blank=True)

    class Meta:
        default_related_name = "inboxes"
        constraints = [
            models.UniqueConstraint(fields=["team", "address"], name="unique_inbox_address")
        ]


class SourceEmail(SyncedModel):
    """A candidate message's headers and parse result. Its body is never stored."""

    # Null once the inbox is removed and its orders are kept.
    inbox = models.ForeignKey(Inbox, null=True, blank=True, on_delete=models.SET_NULL)
    message_id = models.CharField(max_length=500)
    received_at = models.DateTimeField()
    sender = models.TextField()
    recipient = models.TextField(blank=True)
    subject = models.TextField(blank=True)
    parsed_kind = models.CharField(
        max_length=20, choices={kind.value: kind.value for kind in EmailKind}
    )
    parse_result = models.JSONField()
    parser_version = models.PositiveIntegerField()
    review_state = models.CharField(
        max_length=20, choices=ReviewState, default=ReviewState.ACCEPTED
    )

    class Meta:
        default_related_name = "source_emails"
        constraints = [
            models.UniqueConstraint(fields=["inbox", "message_id"], name="unique_inbox_message")
        ]

    @cached_property
    def parsed_email(self) -> ParsedEmail:
        return msgspec.convert(self.parse_result, ParsedEmail)
