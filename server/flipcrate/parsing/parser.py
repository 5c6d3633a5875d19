"""The parser's entry point: the bytes of a message in, a ParsedEmail out."""

import logging
import traceback
from dataclasses import replace
from datetime import datetime

from flipcrate.parsing.authentication import extract_authentication
from flipcrate.parsing.body.forwarding import unwrap_attached_forward, unwrap_inline_forward
from flipcrate.parsing.body.mime import read_layouts, read_message
from flipcrate.parsing.headers import extract_headers, parse_headers
from flipcrate.parsing.interpretation import interpret_layout
from flipcrate.parsing.receipt.titles import ELLIPSES
from flipcrate.parsing.results import EmailKind, ParsedEmail

logger = logging.getLogger(__name__)


def parse_email(raw_message: bytes, *, received_at: datetime | None = None) -> ParsedEmail:
    """Never raises: a message that cannot be read has kind `unknown`.

    `received_at` anchors "Arriving Monday" in a message without a Date header.
    """
    try:
        return interpret_message(raw_message, received_at)
    except Exception as error:
        # The exception's message can quote the body, which must stay out of the logs.
        stack = "".join(traceback.format_tb(error.__traceback__, limit=-5))
        logger.error("Parsing failed with error_type=%s\n%s", type(error).__name__, stack)
        return ParsedEmail(kind=EmailKind.UNKNOWN, headers=parse_headers(raw_message))


def interpret_message(raw_message: bytes, received_at: datetime | None) -> ParsedEmail:
    received_message = read_message(raw_message)
    message, headers = unwrap_attached_forward(received_message, extract_headers(received_message))
    readings = []
    for layout in read_layouts(message):
        readings.append(interpret_layout(*unwrap_inline_forward(layout, headers), received_at))
        if is_complete(readings[-1]):
            break
    unknown_email = ParsedEmail(kind=EmailKind.UNKNOWN, headers=headers)
    email = max(readings, key=rank_reading, default=unknown_email)
    return replace(email, authentication=extract_authentication(received_message))


def is_complete(email: ParsedEmail) -> bool:
    """Return whether the plain-text body can add nothing to this reading of the HTML body."""
    if (email.event and not email.shipments) or has_truncated_title(email):
        return False
    has_certain_orders = all(order.items and not order.needs_review for order in email.orders)
    return email.is_carrier_notice or (bool(email.orders) and has_certain_orders)


def rank_reading(email: ParsedEmail) -> tuple[bool, ...]:
    return (
        bool(email.orders),
        bool(email.shipments),
        not any(order.needs_review for order in email.orders),
        any(order.items for order in email.orders),
        any(order.total is not None for order in email.orders),
        not has_truncated_title(email),
    )


def has_truncated_title(email: ParsedEmail) -> bool:
    return any(item.title.endswith(ELLIPSES) for order in email.orders for item in order.items)
