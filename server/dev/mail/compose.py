"""Writes the retailer and carrier emails that the fake mailbox holds."""

from datetime import date, datetime
from decimal import Decimal
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import make_msgid
from html import escape

import msgspec
from django.utils import timezone
from django.utils.text import slugify

from dev.demo.places import HOME_ADDRESS

SUBJECTS = {
    "order": "Thanks for your order!",
    "shipping": "Your order has shipped",
    "out_for_delivery": "Your package is out for delivery",
    "delivery": "Your package has been delivered",
    "exception": "Delivery attempted: we missed you",
    "cancel": "Your order has been canceled",
    "refund": "Your refund has been issued",
    "unknown": "A note about your order",
}


class FakeItem(msgspec.Struct, rename="camel", forbid_unknown_fields=True):
    title: str
    quantity: int = 1
    unit_price: Decimal = Decimal("49.99")
    variant: str = ""


class FakeEmail(msgspec.Struct, kw_only=True, rename="camel", forbid_unknown_fields=True):
    """`kind` is a key of SUBJECTS. For a carrier's notice, name the carrier as `sender`."""

    kind: str
    sender: str = "Target"
    order_number: str = ""
    items: list[FakeItem] = []
    tax: Decimal = Decimal(0)
    shipping: Decimal = Decimal(0)
    # Defaults to the sum of items, tax and shipping.
    total: Decimal | None = None
    ship_to: str = HOME_ADDRESS
    carrier: str = "UPS"
    tracking_number: str = ""
    eta: date | None = None
    # Defaults to the mailbox's address.
    recipient: str = ""
    received_at: datetime = msgspec.field(default_factory=timezone.now)
    is_junk: bool = False


def compose_message(*, email: FakeEmail, address: str) -> EmailMessage:
    domain = slugify(email.sender).replace("-", "") + ".com"
    message = EmailMessage()
    message["From"] = Address(email.sender, "orders", domain)
    message["To"] = email.recipient or address
    message["Subject"] = SUBJECTS[email.kind]
    message["Date"] = email.received_at
    message["Message-ID"] = make_msgid(domain=domain)
    message.set_content(render_table(list_rows(email)), subtype="html")
    return message


def list_rows(email: FakeEmail) -> list[list[str]]:
    rows = [[SUBJECTS[email.kind]]]
    if email.order_number:
        rows.append([f"Order #{email.order_number}"])
    # A tracking number would make any email a shipping email.
    if email.tracking_number and email.kind != "unknown":
        rows.append([f"{email.carrier} tracking number: {email.tracking_number}"])
    if email.eta:
        rows.append([f"Estimated delivery: {email.eta:%B %d, %Y}"])
    for item in email.items:
        rows.append([item.title])
        if item.variant:
            rows.append([f"Size: {item.variant}"])
        rows.append([f"Qty: {item.quantity}", f"${item.quantity * item.unit_price:,.2f}"])
    rows.extend(list_amount_rows(email))
    if email.ship_to:
        street, locality = email.ship_to.split(", ", 1)
        rows.extend([["Shipping address"], [street], [locality]])
    return rows


def list_amount_rows(email: FakeEmail) -> list[list[str]]:
    subtotal = sum((item.quantity * item.unit_price for item in email.items), Decimal(0))
    total = subtotal + email.tax + email.shipping if email.total is None else email.total
    amounts_by_kind = {
        "order": {
            "Subtotal": subtotal,
            "Shipping": email.shipping,
            "Tax": email.tax,
            "Total": total,
        },
        "refund": {"Refund total": total},
    }
    amounts = amounts_by_kind.get(email.kind, {})
    return [[label, f"${amount:,.2f}"] for label, amount in amounts.items()]


def render_table(rows: list[list[str]]) -> str:
    html_rows = ("".join(f"<td>{escape(cell)}</td>" for cell in row) for row in rows)
    return "<table>\n" + "".join(f"<tr>{row}</tr>\n" for row in html_rows) + "</table>"
