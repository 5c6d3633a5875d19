"""The landed cost of an order's units."""

from collections.abc import Sequence
from decimal import Decimal
from typing import Protocol

from flipcrate.money import round_to_cent


class PricedLine(Protocol):
    @property
    def quantity(self) -> int: ...

    @property
    def unit_price(self) -> Decimal | None: ...


def sum_line_values(lines: Sequence[PricedLine]) -> Decimal | None:
    """Return None if there is no line, or if one has no price."""
    values = [line.quantity * line.unit_price for line in lines if line.unit_price is not None]
    return sum(values, Decimal(0)) if lines and len(values) == len(lines) else None


def calculate_unit_cost(
    *, line: PricedLine, lines: Sequence[PricedLine], total: Decimal | None
) -> Decimal | None:
    """Allocate `total` across `lines` by value, and return the share of one unit of `line`."""
    if total is None:
        return None
    if len(lines) == 1 or total == 0:
        return round_to_cent(total / line.quantity)
    subtotal = sum_line_values(lines)
    if line.unit_price is None or not subtotal:
        return None
    return round_to_cent(total * line.unit_price / subtotal)
