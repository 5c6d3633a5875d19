from collections.abc import Iterable
from typing import Any

from django.db.models import QuerySet, Sum

from flipcrate.api.errors import RequestError
from flipcrate.inventory.models import InventoryItem


def sum_quantities(rows: QuerySet[Any]) -> int:
    return rows.aggregate(total=Sum("quantity", default=0))["total"]


def count_removed_units(lot: InventoryItem) -> int:
    """Return the units that sales and adjustments took from `lot`, net of restocks."""
    sold_count = sum_quantities(lot.allocations.all()) - sum_quantities(lot.restocks.all())
    return sold_count + sum_quantities(lot.adjustments.all())


def validate_stock(lots: Iterable[InventoryItem]) -> None:
    """Call it after a write. If one of `lots` went negative, the error rolls the write back."""
    for lot in lots:
        if count_removed_units(lot) > lot.purchased_quantity:
            raise RequestError(
                f"Those units of {lot.title} were already sold or returned.",
                code="insufficient_stock",
                field="quantity",
            )
