from typing import Any
from uuid import UUID

from flipcrate.inventory.models import InventoryAdjustment, InventoryItem, ProductMerge
from flipcrate.inventory.serializers import (
    InventoryAdjustmentSerializer,
    InventoryItemSerializer,
    ProductMergeSerializer,
)
from flipcrate.inventory.services import create_lot, delete_lot, update_lot
from flipcrate.inventory.stock import validate_stock
from flipcrate.sync.registry import ALL_ACTIONS, Action, Entity, grant_managers, register_entity
from flipcrate.teams.models import Member


@register_entity
class InventoryItemEntity(Entity[InventoryItem]):
    name = "inventoryItems"
    model = InventoryItem
    access = grant_managers(InventoryItemSerializer, ALL_ACTIONS)

    def create_row(self, *, member: Member, row_id: UUID, fields: dict[str, Any]) -> None:
        create_lot(team=member.team, lot_id=row_id, fields=fields)

    def update_row(self, *, member: Member, row: InventoryItem, fields: dict[str, Any]) -> None:
        update_lot(lot=row, fields=fields)

    def delete_row(self, *, member: Member, row: InventoryItem) -> None:
        delete_lot(lot=row)


@register_entity
class InventoryAdjustmentEntity(Entity[InventoryAdjustment]):
    name = "inventoryAdjustments"
    model = InventoryAdjustment
    access = grant_managers(InventoryAdjustmentSerializer, ALL_ACTIONS)

    def create_row(self, *, member: Member, row_id: UUID, fields: dict[str, Any]) -> None:
        super().create_row(member=member, row_id=row_id, fields=fields)
        validate_stock([fields["inventory_item"]])

    def update_row(
        self, *, member: Member, row: InventoryAdjustment, fields: dict[str, Any]
    ) -> None:
        super().update_row(member=member, row=row, fields=fields)
        validate_stock([row.inventory_item])


@register_entity
class ProductMergeEntity(Entity[ProductMerge]):
    name = "productMerges"
    model = ProductMerge
    access = grant_managers(ProductMergeSerializer, (Action.CREATE, Action.DELETE))
