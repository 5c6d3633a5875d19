"""Reads stored source emails as the derivation's messages."""

from flipcrate.inboxes.models import SourceEmail
from flipcrate.orders.derivation.messages import Message
from flipcrate.orders.derivation.order import NO_ORDER
from flipcrate.orders.keys import build_order_key
from flipcrate.orders.models import Order
from flipcrate.parsing.results import EmailKind, ParsedEmail, ParsedOrder


def map_orders_by_key(email: ParsedEmail) -> dict[str, ParsedOrder]:
    """Return the orders that `email` identifies. An unknown email identifies none."""
    if email.kind == EmailKind.UNKNOWN:
        return {}
    return {
        key: order
        for order in email.orders
        if (key := build_order_key(retailer=email.retailer or "", order_number=order.order_number))
    }


def build_message(source_email: SourceEmail, order: ParsedOrder = NO_ORDER) -> Message:
    received_at = source_email.received_at
    inbox = source_email.inbox
    return Message(
        source_email_id=source_email.id,
        sent_at=min(source_email.parsed_email.headers.sent_at or received_at, received_at),
        can_alert=inbox is not None and received_at >= inbox.created_at,
        email=source_email.parsed_email,
        order=order,
    )


def list_order_messages(order: Order) -> list[Message]:
    """Return the emails that shape `order`. A refund email only waits in Review."""
    messages = []
    for link in order.email_links.all():
        email = link.source_email.parsed_email
        parsed_order = map_orders_by_key(email).get(link.order_key)
        if parsed_order and email.kind != EmailKind.REFUND:
            messages.append(build_message(link.source_email, parsed_order))
    return messages
