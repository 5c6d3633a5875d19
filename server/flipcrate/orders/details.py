"""Copies a derived order into the order's own fields."""

from datetime import datetime
from decimal import Decimal
from typing import Any

from django.utils import timezone

from flipcrate.orders.derivation.costs import sum_line_values
from flipcrate.orders.derivation.order import DerivedOrder
from flipcrate.orders.derivation.shipments import sum_listed_units
from flipcrate.orders.models import Order, OrderItem, ReviewReason
from flipcrate.orders.review import assign_review_reasons
from flipcrate.orders.write_buffer import WriteBuffer


def assign_details(
    *,
    order: Order,
    derived: DerivedOrder,
    line_indexes: dict[OrderItem, int | None],
    writes: WriteBuffer,
) -> None:
    items = list(line_indexes)
    writes.assign_values(
        order,
        **derive_account(order),
        **(derive_email_values(order, derived) if derived.messages else {}),
        canceled_at=derive_canceled_at(order=order, derived=derived, items=items),
        has_unshipped_units=has_unshipped_units(derived=derived, line_indexes=line_indexes),
        has_ambiguous_delivery=derived.has_ambiguous_delivery,
    )
    if order.is_manual and derived.amounts.total is None:
        writes.assign_values(order, total=calculate_total(order=order, items=items))
    assign_review_reasons(
        order=order,
        findings=find_problems(order=order, derived=derived, items=items),
        writes=writes,
    )


def derive_account(order: Order) -> dict[str, Any]:
    """Return the inbox and recipient of the first email, preferring an inbox still linked."""
    emails = [link.source_email for link in order.email_links.all()]
    if not emails:
        return {}
    first = min(emails, key=lambda email: (not email.inbox_id, email.received_at, email.recipient))
    return {"inbox_id": first.inbox_id, "account_email": first.recipient}


def derive_email_values(order: Order, derived: DerivedOrder) -> dict[str, Any]:
    primary = derived.confirmation or derived.messages[0]
    amounts = derived.amounts
    return {
        "retailer": primary.email.retailer,
        "order_number": primary.order.order_number,
        "ordered_at": derived.messages[0].sent_at,
        "total": amounts.total,
        "currency": amounts.currency or primary.order.currency or order.team.currency,
        "tax": amounts.tax,
        "shipping": amounts.shipping,
        "discount": amounts.discount,
        "gift_card": amounts.gift_card,
        "ship_to_text": derived.ship_to_text,
        "is_store_pickup": primary.email.is_store_pickup,
    }


def calculate_total(*, order: Order, items: list[OrderItem]) -> Decimal | None:
    subtotal = sum_line_values(items)
    if subtotal is None:
        return None
    return subtotal + (order.tax or 0) + (order.shipping or 0) - (order.discount or 0)


def derive_canceled_at(
    *, order: Order, derived: DerivedOrder, items: list[OrderItem]
) -> datetime | None:
    cancellation = derived.cancellation
    has_units_left = not items or any(item.remaining_quantity for item in items)
    if (has_units_left or derived.has_unlisted_units) and not cancellation.is_whole_order:
        return None
    if cancellation.messages:
        return cancellation.messages[-1].sent_at
    return order.canceled_at or timezone.now()


def has_unshipped_units(
    *, derived: DerivedOrder, line_indexes: dict[OrderItem, int | None]
) -> bool:
    """A package with unknown contents may hold everything, so it leaves no unit to ship."""
    if not derived.shipments or not all(shipment.unit_counts for shipment in derived.shipments):
        return False
    shipped_counts = sum_listed_units(derived.shipments)
    return any(
        index is not None
        and shipped_counts[index] < min(item.remaining_quantity, derived.lines[index].quantity)
        for item, index in line_indexes.items()
    )


def find_problems(
    *, order: Order, derived: DerivedOrder, items: list[OrderItem]
) -> dict[ReviewReason, bool]:
    is_incomplete = bool(derived.messages) and (order.total is None or not items)
    is_confirmed = derived.confirmation is not None
    return {
        ReviewReason.AMOUNTS: is_confirmed and (is_incomplete or derived.amounts.needs_review),
        ReviewReason.NO_CONFIRMATION: not is_confirmed and is_incomplete,
        ReviewReason.CANCELLATION: bool(derived.cancellation.ambiguous_rows),
    }
