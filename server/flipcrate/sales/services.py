"""Writes to sales. Call these functions inside `lock_team`; an error rolls the write back."""

from typing import Any
from uuid import UUID

from django.utils import timezone

from flipcrate.api.errors import RequestError
from flipcrate.inventory.models import InventoryItem
from flipcrate.inventory.stock import sum_quantities, validate_stock
from flipcrate.sales.models import Sale, SaleAllocation, ShipState
from flipcrate.sales.refunds import update_refunded_state, validate_refunds
from flipcrate.teams.models import Team

# A sale's JSON repeats these fields of its lot, because packers receive no lots.
SALE_FIELD_NAMES = {"title", "variant", "barcode"}


def create_sale(*, team: Team, sale_id: UUID, fields: dict[str, Any]) -> Sale:
    allocations = fields.pop("allocations")
    sale = team.sales.create(id=sale_id, **fields)
    replace_allocations(sale=sale, allocations=allocations)
    validate_allocations(sale)
    update_shipped_at(sale)
    return sale


def update_sale(*, sale: Sale, fields: dict[str, Any]) -> None:
    if "allocations" in fields:
        replace_allocations(sale=sale, allocations=fields.pop("allocations"))
    sale.update_fields(**fields)
    validate_refunds(sale)
    validate_allocations(sale)
    update_refunded_state(sale)
    update_shipped_at(sale)


def replace_allocations(*, sale: Sale, allocations: list[dict[str, Any]]) -> None:
    SaleAllocation.objects.filter(sale=sale).delete()
    SaleAllocation.objects.bulk_create(SaleAllocation(sale=sale, **entry) for entry in allocations)


def validate_allocations(sale: Sale) -> None:
    lots = InventoryItem.objects.filter(allocations__sale=sale)
    allocated_count = sum_quantities(SaleAllocation.objects.filter(sale=sale))
    if allocated_count != sale.quantity or sale.inventory_item not in lots:
        raise RequestError(
            "The quantity doesn’t match the units taken from inventory. Enter it again.",
            field="quantity",
        )
    validate_stock(lots)


def update_shipped_at(sale: Sale) -> None:
    is_shipped = sale.ship_state == ShipState.SHIPPED
    sale.update_fields(shipped_at=(sale.shipped_at or timezone.now()) if is_shipped else None)


def resend_lot_sales(*, lot: InventoryItem, changed_names: list[str]) -> None:
    if SALE_FIELD_NAMES.intersection(changed_names):
        Sale.record_changes(lot.sales.values_list("id", flat=True))
