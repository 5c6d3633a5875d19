"""Stores scanned emails and applies them to orders. Runs inside `lock_team`."""

from collections.abc import Sequence
from dataclasses import replace

import msgspec
from django.db import InterfaceError, OperationalError, ProgrammingError, transaction
from django.db.models import Q

from flipcrate.inboxes.models import Inbox, ReviewState, ScanState, SourceEmail
from flipcrate.inboxes.scanning.messages import RETRY_VERSION, ScannedEmail, log_message_error
from flipcrate.orders.ingestion import apply_source_emails
from flipcrate.parsing.results import Authentication, EmailKind, ParsedEmail

# What reading a stored message again replaces.
REPLACED_FIELDS = [
    "inbox",
    "sender",
    "recipient",
    "subject",
    "parsed_kind",
    "parse_result",
    "parser_version",
    "read_error",
    "review_state",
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
    """Store `email` as unknown, so that the user sees it and a manual rescan retries it."""
    log_message_error(message=email.summary, error=error)
    enable_retry(inbox)
    is_stored = inbox.source_emails.filter(message_id=email.message_id).exists()
    if email.parsed.kind != EmailKind.UNKNOWN and not is_stored:
        unknown = ParsedEmail(kind=EmailKind.UNKNOWN, headers=email.parsed.headers)
        unknown_email = replace(email, parsed=unknown, parser_version=RETRY_VERSION)
        store_emails(inbox=inbox, emails=[unknown_email])


def enable_retry(inbox: Inbox) -> None:
    ScanState.objects.filter(inbox=inbox).update(parser_version=RETRY_VERSION)


def save_source_emails(*, inbox: Inbox, emails: Sequence[ScannedEmail]) -> list[SourceEmail]:
    if any(email.parser_version == RETRY_VERSION for email in emails):
        enable_retry(inbox)
    # Of a message's copies the last wins, so those with a body come last.
    rows = {
        email.message_id: build_source_email(inbox=inbox, email=email)
        for email in sorted(emails, key=lambda email: not email.read_error)
    }
    for message_id, stored_row in find_stored_rows(inbox=inbox, message_ids=list(rows)).items():
        rows[message_id] = merge_rows(stored_row=stored_row, new_row=rows[message_id])
    return SourceEmail.objects.bulk_create(
        rows.values(), update_conflicts=True, unique_fields=["id"], update_fields=REPLACED_FIELDS
    )


def find_stored_rows(*, inbox: Inbox, message_ids: list[str]) -> dict[str, SourceEmail]:
    """Prefer the row of `inbox` to one that remains from this mailbox's earlier link."""
    rows = SourceEmail.objects.filter(
        Q(inbox=inbox)
        | Q(inbox=None)
        | Q(inbox__in=list(inbox.team.inboxes.filter(is_removed=True))),
        team=inbox.team,
        message_id__in=message_ids,
    )
    return {row.message_id: row for row in sorted(rows, key=lambda row: row.inbox_id == inbox.id)}


def merge_rows(*, stored_row: SourceEmail, new_row: SourceEmail) -> SourceEmail:
    """Return the row to save for a message that was read again."""
    if new_row.read_error:
        # Replacing a parse result with headers alone would delete the email's orders.
        stored_row.inbox = new_row.inbox
        return stored_row
    new_row.id = stored_row.id
    # The user's decision stays. An unknown email's sender may never have been authenticated.
    is_dismissed = stored_row.review_state == ReviewState.DISMISSED
    if is_dismissed or stored_row.parsed_kind != EmailKind.UNKNOWN:
        new_row.review_state = stored_row.review_state
    return new_row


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
        parser_version=email.parser_version,
        read_error=email.read_error,
        review_state=get_review_state(email),
    )


def get_review_state(email: ScannedEmail) -> ReviewState:
    authentication = email.parsed.authentication
    is_unverified_junk = email.summary.is_junk and authentication != Authentication.PASSED
    is_held = authentication == Authentication.FAILED or is_unverified_junk
    return ReviewState.HELD if is_held else ReviewState.ACCEPTED
