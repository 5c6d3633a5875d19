"""Writes to lots. Call these functions inside `lock_team`."""

from typing import Any
from uuid import UUID

from flipcrate.api.errors import RequestError
from flipcrate.inventory.models import InventoryItem
from flipcrate.inventory.stock import count_removed_units
from flipcrate.orders.lots import add_order_lot, record_lot_deletion
from flipcrate.sales.services import resend_lot_sales
from flipcrate.teams.models import Team


def create_lot(*, team: Team, lot_id: UUID, fields: dict[str, Any]) -> None:
    order_item = fields.pop("order_item", None)
    if order_item:
        add_order_lot(order_item=order_item, lot_id=lot_id, fields=fields)
    else:
        team.inventory_items.create(id=lot_id, **fields)


def update_lot(*, lot: InventoryItem, fields: dict[str, Any]) -> None:
    if fields.pop("order_item", lot.order_item) != lot.order_item:
        raise RequestError("A purchase can’t move to another order.", field="order_item_id")
    removed_count = count_removed_units(lot)
    if fields.get("purchased_quantity", removed_count) < removed_count:
        raise RequestError(
            f"{removed_count} already sold or returned. Enter {removed_count} or more.",
            code="insufficient_stock",
            field="purchased_quantity",
        )
    changed_names = lot.apply_user_edits(**fields)
    resend_lot_sales(lot=lot, changed_names=changed_names)


def delete_lot(*, lot: InventoryItem) -> None:
    if lot.allocations.exists() or lot.adjustments.exists():
        raise RequestError(
            f"{lot.title} has sales or returns. Delete those first.", code="conflict"
        )
    record_lot_deletion(lot=lot)
    lot.delete()
