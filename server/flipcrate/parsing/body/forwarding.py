"""Recovers the original message from one that a person forwarded."""

from dataclasses import replace
from datetime import UTC, datetime
from email.message import Message
from typing import cast

from dateutil import parser as date_parser

from flipcrate.parsing.body.layout import Layout
from flipcrate.parsing.headers import PRODUCT_NAME, extract_headers
from flipcrate.parsing.results import ParsedHeaders
from flipcrate.parsing.senders import parse_first_address, parse_sender
from flipcrate.parsing.text import compile_pattern

MAX_FORWARD_COUNT = 5
FORWARD_PREFIX = compile_pattern(r"^(?:(?:fwd?|wg|tr|rv) ?: ?)+")
FORWARD_MARKER = compile_pattern(r"forwarded message|original message")
QUOTED_HEADER_NAME = r"(?:from|date|sent|subject|to|cc|reply-to)"
# A value can start in the next table cell, and an address can wrap onto the next line.
QUOTED_HEADER = compile_pattern(
    rf"(?m)^({QUOTED_HEADER_NAME}) ?:((?:\n(?!{QUOTED_HEADER_NAME}:))?.*(?:\n<?\S+@\S+>$)?)\n?"
)
QUOTED_SENDER = compile_pattern(r"(?m)^from ?:")


def unwrap_attached_forward(
    message: Message, headers: ParsedHeaders
) -> tuple[Message, ParsedHeaders]:
    attachments = [part for part in message.walk() if part.get_content_type() == "message/rfc822"]
    is_bounce = message.get_content_type() == "multipart/report"
    if not attachments or is_bounce or not attachments[-1].is_multipart():
        return message, headers
    original = cast(Message, attachments[-1].get_payload(0))
    return original, merge_headers(outer=headers, original=extract_headers(original))


def unwrap_inline_forward(layout: Layout, headers: ParsedHeaders) -> tuple[Layout, ParsedHeaders]:
    for _ in range(MAX_FORWARD_COUNT):
        start = QUOTED_SENDER.search(layout.text)
        if not start or not (
            FORWARD_PREFIX.match(headers.subject)
            or FORWARD_MARKER.search(layout.text, 0, start.start())
        ):
            break
        original, end_offset = read_quoted_headers(layout.text, start.start(), headers.sent_at)
        headers = merge_headers(outer=headers, original=original)
        layout = replace(layout, lines=layout.lines[layout.get_line_index(end_offset) :])
    return layout, headers


def read_quoted_headers(
    text: str, offset: int, forwarded_at: datetime | None
) -> tuple[ParsedHeaders, int]:
    """Return the headers that `text` quotes at `offset`, and the offset at which they end."""
    values: dict[str, str] = {}
    while match := QUOTED_HEADER.match(text, offset):
        values.setdefault(match[1].lower(), " ".join(match[2].split()))
        offset = match.end()
    sender = parse_sender(values["from"])
    headers = ParsedHeaders(
        sender=sender.address,
        sender_name=sender.name,
        recipient=parse_first_address(values.get("to", "")),
        reply_to=parse_first_address(values.get("reply-to", "")),
        subject=values.get("subject", ""),
        sent_at=parse_quoted_date(values.get("date") or values.get("sent", ""), forwarded_at),
        is_notification=PRODUCT_NAME in sender.name,
    )
    return headers, offset


def parse_quoted_date(text: str, forwarded_at: datetime | None) -> datetime | None:
    """A mail client quotes the date in the time zone of the person who forwards."""
    try:
        local_time = date_parser.parse(text, fuzzy=True, ignoretz=True)
    except (ValueError, OverflowError):
        return None
    return local_time.replace(tzinfo=forwarded_at.tzinfo if forwarded_at else UTC)


def merge_headers(*, outer: ParsedHeaders, original: ParsedHeaders) -> ParsedHeaders:
    return replace(
        original,
        message_id=outer.message_id,
        recipient=original.recipient or outer.recipient,
        subject=original.subject or FORWARD_PREFIX.sub("", outer.subject),
        sent_at=original.sent_at or outer.sent_at,
    )
