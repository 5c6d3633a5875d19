"""Chooses the messages whose bodies a scan reads, and parses them."""

import logging
import traceback
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from hashlib import sha256

from flipcrate.inboxes.mailboxes.base import MessageSummary
from flipcrate.inboxes.models import MAX_MESSAGE_ID_LENGTH, Inbox
from flipcrate.parsing.candidates import is_candidate
from flipcrate.parsing.headers import parse_headers
from flipcrate.parsing.parser import parse_email
from flipcrate.parsing.results import PARSER_VERSION, EmailKind, ParsedEmail, ParsedHeaders

logger = logging.getLogger(__name__)

MAX_MESSAGE_BYTES = 25 * 1024 * 1024


@dataclass(frozen=True, kw_only=True)
class ScannedEmail:
    message_id: str
    summary: MessageSummary
    parsed: ParsedEmail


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
        return build_unknown_email(message=message, headers=headers)
    return ScannedEmail(
        message_id=get_message_id(headers=headers, content=raw_message),
        summary=message,
        parsed=parse_email(raw_message, received_at=message.received_at),
    )


def build_unknown_email(*, message: MessageSummary, headers: ParsedHeaders) -> ScannedEmail:
    """Describe a message by its headers alone, so that the user sees what was not read."""
    return ScannedEmail(
        message_id=get_message_id(headers=headers, content=message.raw_headers),
        summary=message,
        parsed=ParsedEmail(kind=EmailKind.UNKNOWN, headers=headers),
    )


def get_message_id(*, headers: ParsedHeaders, content: bytes) -> str:
    if 0 < len(headers.message_id) <= MAX_MESSAGE_ID_LENGTH:
        return headers.message_id
    return f"sha256:{sha256(content).hexdigest()}"


def log_message_error(*, message: MessageSummary, error: Exception) -> None:
    """Log the type and stack of `error`, but not its text, which can quote the mail."""
    stack = "".join(traceback.format_tb(error.__traceback__))
    logger.error("%s on message key=%r\n%s", type(error).__name__, message.key, stack)
