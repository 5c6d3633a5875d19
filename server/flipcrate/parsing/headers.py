"""Header parsing. A scan runs it on every message, so it avoids the slow `email.policy.default`."""

import re
from datetime import UTC, datetime
from email.errors import HeaderParseError
from email.header import decode_header, make_header
from email.message import Message
from email.parser import BytesHeaderParser
from email.policy import Compat32
from email.utils import parsedate_to_datetime

from flipcrate.parsing.results import ParsedHeaders
from flipcrate.parsing.senders import parse_first_address, parse_sender
from flipcrate.parsing.text import clean_text

NOTIFICATION_HEADER = "X-Flipcrate-Notification"
RELAY_HEADER = "X-ICLOUD-HME"
HEADER_NAMES = (
    "Message-ID",
    "From",
    "To",
    "Reply-To",
    "Subject",
    "Date",
    RELAY_HEADER,
    NOTIFICATION_HEADER,
)
MAX_HEADER_LENGTH = 2000
PRODUCT_NAME = "Flipcrate"
RELAYED_SENDER = re.compile(r"\bs=([^;\s]+)")
RELAY_ALIAS = re.compile(r"\bp=([^;\s]+)")


class TruncatingPolicy(Compat32):
    """Bounds each header's length: the standard parameter parser takes quadratic time."""

    def header_source_parse(self, sourcelines: list[str]) -> tuple[str, str]:
        name, value = super().header_source_parse(sourcelines)
        return name, value[:MAX_HEADER_LENGTH]


HEADER_POLICY = TruncatingPolicy()


def parse_headers(raw_headers: bytes) -> ParsedHeaders:
    return extract_headers(BytesHeaderParser(policy=HEADER_POLICY).parsebytes(raw_headers))


def extract_headers(message: Message) -> ParsedHeaders:
    sender = parse_sender(get_header(message, "From"))
    subject = get_header(message, "Subject")
    relay_fields = get_header(message, RELAY_HEADER)
    return ParsedHeaders(
        message_id=get_header(message, "Message-ID"),
        sender=find_address(RELAYED_SENDER, relay_fields) or sender.address,
        sender_name=sender.name,
        recipient=find_address(RELAY_ALIAS, relay_fields)
        or parse_first_address(get_header(message, "To")),
        reply_to=parse_sender(get_header(message, "Reply-To")).address,
        subject=subject,
        sent_at=parse_date_header(get_header(message, "Date")),
        is_notification=NOTIFICATION_HEADER in message or PRODUCT_NAME in subject + sender.name,
    )


def list_headers(message: Message, name: str) -> list[str]:
    """Return the decoded values of the headers called `name`, topmost first."""
    return [
        decode_value(value)
        for header_name, value in message.raw_items()
        if header_name.lower() == name.lower()
    ]


def get_header(message: Message, name: str) -> str:
    return next(iter(list_headers(message, name)), "")


def decode_value(raw_value: str) -> str:
    # The bytes parser hands over 8-bit text as surrogate escapes.
    raw_bytes = raw_value.encode("utf-8", "surrogateescape")
    value = " ".join(raw_bytes.decode("utf-8", "replace").split())
    try:
        return clean_text(str(make_header(decode_header(value))) if "=?" in value else value)
    except (HeaderParseError, LookupError, ValueError):
        return clean_text(value)


def find_address(pattern: re.Pattern[str], text: str) -> str:
    match = pattern.search(text)
    return parse_first_address(match[1]) if match else ""


def parse_date_header(value: str) -> datetime | None:
    try:
        sent_at = parsedate_to_datetime(value)
    except (ValueError, OverflowError):
        return None
    return sent_at if sent_at.tzinfo else sent_at.replace(tzinfo=UTC)
