"""Stores scanned emails and applies them to orders. Runs inside `lock_team`."""

from collections.abc import Sequence
from dataclasses import replace

import msgspec
from django.db import InterfaceError, OperationalError, ProgrammingError, transaction
from django.db.models import F, Q

from flipcrate.inboxes.models import Inbox, ReviewState, ScanState, SourceEmail
from flipcrate.inboxes.scanning.messages import ScannedEmail, log_message_error
from flipcrate.orders.ingestion import apply_source_emails
from flipcrate.parsing.results import PARSER_VERSION, Authentication, EmailKind, ParsedEmail

# What reading a stored message again replaces. The user's review decision stays.
REPLACED_FIELDS = [
    "inbox",
    "sender",
    "recipient",
    "subject",
    "parsed_kind",
    "parse_result",
    "parser_version",
]


def store_emails(*, inbox: Inbox, emails: Sequence[ScannedEmail]) -> None:
    """An email that cannot be applied is stored as unknown, and does not affect the others."""
    if not emails:
        return
    try:
        with transaction.atomic():
            source_emails = save_source_emails(inbox=inbox, emails=emails)
            apply_source_emails(team=inbox.team, source_emails=source_emails)
    except (InterfaceError, OperationalError, ProgrammingError):
        # The database or its schema is at fault, so the scan fails and later resumes here.
        raise
    except Exception as error:
        if len(emails) > 1:
            for email in emails:
                store_emails(inbox=inbox, emails=[email])
        else:
            store_failed_email(inbox=inbox, email=emails[0], error=error)


def store_failed_email(*, inbox: Inbox, email: ScannedEmail, error: Exception) -> None:
    """Store `email` as unknown, under parser version 0 so that a manual rescan retries it."""
    log_message_error(message=email.summary, error=error)
    ScanState.objects.filter(inbox=inbox).update(parser_version=0)
    stored_rows = inbox.source_emails.filter(message_id=email.message_id)
    if email.parsed.kind != EmailKind.UNKNOWN and not stored_rows.exists():
        unknown = ParsedEmail(kind=EmailKind.UNKNOWN, headers=email.parsed.headers)
        store_emails(inbox=inbox, emails=[replace(email, parsed=unknown)])
        stored_rows.update(parser_version=0)


def save_source_emails(*, inbox: Inbox, emails: Sequence[ScannedEmail]) -> list[SourceEmail]:
    rows = {email.message_id: build_source_email(inbox=inbox, email=email) for email in emails}
    # A row without an inbox was kept when this mailbox was removed, and now returns to it.
    stored_rows = SourceEmail.objects.filter(
        Q(inbox=inbox) | Q(inbox=None), team=inbox.team, message_id__in=rows
    )
    for stored_row in stored_rows.order_by(F("inbox").asc(nulls_first=True)):
        row = rows[stored_row.message_id]
        row.id = stored_row.id
        row.review_state = stored_row.review_state
    return SourceEmail.objects.bulk_create(
        rows.values(), update_conflicts=True, unique_fields=["id"], update_fields=REPLACED_FIELDS
    )


def build_source_email(*, inbox: Inbox, email: ScannedEmail) -> SourceEmail:
    headers = email.parsed.headers
    return SourceEmail(
        team=inbox.team,
        inbox=inbox,
        message_id=email.message_id,
        received_at=email.summary.received_at,
        sender=headers.sender,
        recipient=headers.recipient,
        subject=headers.subject,
        parsed_kind=email.parsed.kind,
        parse_result=msgspec.to_builtins(email.parsed),
        parser_version=PARSER_VERSION,
        review_state=get_review_state(email),
    )


def get_review_state(email: ScannedEmail) -> ReviewState:
    authentication = email.parsed.authentication
    is_unverified_junk = email.summary.is_junk and authentication != Authentication.PASSED
    is_held = authentication == Authentication.FAILED or is_unverified_junk
    return ReviewState.HELD if is_held else ReviewState.ACCEPTED
