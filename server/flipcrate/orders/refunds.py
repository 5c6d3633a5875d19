"""Reads a retailer's refund email as a return that the user can confirm."""

from collections.abc import Sequence
from decimal import Decimal

from flipcrate.orders.derivation.lines import find_matching_indexes
from flipcrate.orders.items import get_source_product
from flipcrate.orders.models import Order, OrderItem, OrderStatus
from flipcrate.parsing.results import EmailKind, ParsedEmail, ParsedItem, ParsedOrder


def list_refunds(email: ParsedEmail) -> tuple[ParsedOrder, ...]:
    return email.orders if email.kind == EmailKind.REFUND else ()


def sum_refund_amounts(email: ParsedEmail) -> Decimal | None:
    amounts = [refund.refund_amount for refund in list_refunds(email) if refund.refund_amount]
    return sum(amounts, Decimal(0)) if amounts else None


def match_refunded_rows(
    *, email: ParsedEmail, orders: Sequence[Order]
) -> list[tuple[ParsedItem, OrderItem | None]]:
    """Pair each refunded row with its item in `orders`, or with None if that is uncertain."""
    items = [item for order in orders for item in order.items.all()]
    products = [get_source_product(item) for item in items]
    matches = []
    for refund in list_refunds(email):
        for row in refund.items:
            indexes = find_matching_indexes(row, products)
            matches.append((row, items[indexes[0]] if len(indexes) == 1 else None))
    return matches


def could_be_return(*, email: ParsedEmail, orders: Sequence[Order]) -> bool:
    """Return False for a refund of canceled or personal units, which are not in inventory."""
    if orders and all(
        order.status == OrderStatus.CANCELED or order.is_personal for order in orders
    ):
        return False
    matches = match_refunded_rows(email=email, orders=orders)
    return not matches or any(
        item is None or (row.quantity or 1) > item.canceled_quantity for row, item in matches
    )
