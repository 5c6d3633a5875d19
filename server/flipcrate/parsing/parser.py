"""The parser's entry point."""

import re
from datetime import datetime
from decimal import Decimal
from email import message_from_bytes

from dateutil.parser import parse as parse_date

from flipcrate.parsing.addresses import parse_address
from flipcrate.parsing.carriers import find_carrier_name, get_carrier_by_domain
from flipcrate.parsing.headers import extract_headers
from flipcrate.parsing.layout import list_lines
from flipcrate.parsing.results import (
    EmailKind,
    ParsedEmail,
    ParsedEvent,
    ParsedItem,
    ParsedOrder,
    ParsedShipment,
    TrackingStatus,
)
from flipcrate.parsing.retailers import identify_retailer

SUBJECT_RULES = (
    ("cancel", EmailKind.CANCEL, None),
    ("refund", EmailKind.REFUND, None),
    ("out for delivery", EmailKind.SHIPPING, TrackingStatus.OUT_FOR_DELIVERY),
    ("attempted", EmailKind.SHIPPING, TrackingStatus.EXCEPTION),
    ("delivered", EmailKind.DELIVERY, TrackingStatus.DELIVERED),
    ("shipped", EmailKind.SHIPPING, TrackingStatus.IN_TRANSIT),
    ("thank", EmailKind.ORDER, None),
)
ITEM = re.compile(r"^(?!Size: )(.+)\n(?:Size: (.+)\n)?Qty: (\d+)\n\$([\d,.]+)$", re.MULTILINE)


def parse_email(raw_message: bytes, *, received_at: datetime | None = None) -> ParsedEmail:
    message = message_from_bytes(raw_message)
    headers = extract_headers(message)
    rule = next((rule for rule in SUBJECT_RULES if rule[0] in headers.subject.lower()), None)
    payload = message.get_payload(decode=True)
    if not rule or headers.is_notification or not isinstance(payload, bytes):
        return ParsedEmail(kind=EmailKind.UNKNOWN, headers=headers)
    _, kind, status = rule
    text = "\n".join(list_lines(payload.decode(errors="replace")))
    is_carrier_notice = bool(get_carrier_by_domain(headers.sender))
    retailer = None if is_carrier_notice else identify_retailer(headers)
    eta = re.search(r"Estimated delivery: (\w+ \d+, \d{4})", text)
    address = re.search(r"Shipping address\n(.+)\n(.+)", text)
    return ParsedEmail(
        kind=kind,
        headers=headers,
        retailer=retailer.name if retailer else None,
        orders=extract_orders(text) if retailer else (),
        shipments=tuple(
            ParsedShipment(tracking_number=number, carrier=find_carrier_name(label))
            for label, number in re.findall(r"(?m)^(.*)tracking number: (\w+)", text)
        ),
        event=ParsedEvent(status=status, description=headers.subject) if status else None,
        eta=parse_date(eta[1]).date() if eta else None,
        ship_to=parse_address(", ".join(address.groups())) if address else None,
        is_carrier_notice=is_carrier_notice,
    )


def extract_orders(text: str) -> tuple[ParsedOrder, ...]:
    amounts = {
        label: Decimal(amount.replace(",", ""))
        for label, amount in re.findall(r"(?m)^(.+)\n\$([\d,]+\.\d\d)$", text)
    }
    items = tuple(
        ParsedItem(
            title=title,
            variant=variant,
            quantity=int(quantity),
            unit_price=Decimal(amount.replace(",", "")) / max(int(quantity), 1),
        )
        for title, variant, quantity, amount in ITEM.findall(text)
    )
    return tuple(
        ParsedOrder(
            order_number=order_number,
            items=items,
            total=amounts.get("Total"),
            currency="USD",
            subtotal=amounts.get("Subtotal"),
            tax=amounts.get("Tax"),
            shipping=amounts.get("Shipping"),
            refund_amount=amounts.get("Refund total"),
        )
        for order_number in re.findall(r"Order #(\S+)", text)
    )
