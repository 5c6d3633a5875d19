"""Chooses the messages whose bodies a scan reads, and parses them."""

import logging
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from hashlib import sha256

from flipcrate.inboxes.mailboxes.base import MAX_MESSAGE_BYTES, MessageSummary
from flipcrate.inboxes.models import MAX_MESSAGE_ID_LENGTH, Inbox, ReadError
from flipcrate.logs import describe_error
from flipcrate.parsing.candidates import is_candidate
from flipcrate.parsing.headers import parse_headers
from flipcrate.parsing.parser import parse_email
from flipcrate.parsing.results import PARSER_VERSION, EmailKind, ParsedEmail, ParsedHeaders

logger = logging.getLogger(__name__)

# Older than every parser version, so a manual rescan reads the message again.
RETRY_VERSION = 0


@dataclass(frozen=True, kw_only=True)
class ScannedEmail:
    message_id: str
    summary: MessageSummary
    parsed: ParsedEmail
    parser_version: int
    read_error: str = ""


def select_candidates(
    *, inbox: Inbox, messages: Sequence[MessageSummary], learned_senders: Collection[str]
) -> dict[MessageSummary, ParsedHeaders]:
    """Return the candidates among `messages` that the current parser version has not read."""
    candidates = {}
    for message in messages:
        try:
            headers = parse_headers(message.raw_headers)
            if is_candidate(headers, learned_senders=learned_senders):
                candidates[message] = headers
        except Exception as error:
            log_message_error(message=message, error=error)
    stored_emails = inbox.source_emails.filter(
        message_id__in=[headers.message_id for headers in candidates.values()],
        parser_version__gte=PARSER_VERSION,
    )
    stored_ids = set(stored_emails.values_list("message_id", flat=True))
    return {
        message: headers
        for message, headers in candidates.items()
        if headers.message_id not in stored_ids
    }


def parse_message(
    *, message: MessageSummary, headers: ParsedHeaders, raw_message: bytes
) -> ScannedEmail:
    # A provider may omit or understate `message.byte_count`.
    if len(raw_message) > MAX_MESSAGE_BYTES:
        return build_unread_email(message=message, headers=headers, error=ReadError.TOO_LARGE)
    return ScannedEmail(
        message_id=get_message_id(headers=headers, content=raw_message),
        summary=message,
        parsed=parse_email(raw_message, received_at=message.received_at),
        parser_version=PARSER_VERSION,
    )


def build_unread_email(
    *, message: MessageSummary, headers: ParsedHeaders, error: ReadError
) -> ScannedEmail:
    """Describe a message by its headers alone, so that the user sees what was not read."""
    return ScannedEmail(
        message_id=get_message_id(headers=headers, content=message.raw_headers),
        summary=message,
        parsed=ParsedEmail(kind=EmailKind.UNKNOWN, headers=headers),
        parser_version=RETRY_VERSION if error == ReadError.UNAVAILABLE else PARSER_VERSION,
        read_error=error,
    )


def get_message_id(*, headers: ParsedHeaders, content: bytes) -> str:
    if 0 < len(headers.message_id) <= MAX_MESSAGE_ID_LENGTH:
        return headers.message_id
    return f"sha256:{sha256(content).hexdigest()}"


def log_message_error(*, message: MessageSummary, error: Exception) -> None:
    logger.error("Reading message key=%r failed with %s", message.key, describe_error(error))
