from datetime import date
from decimal import Decimal

import factory

from flipcrate.inventory.models import AdjustmentKind, InventoryAdjustment, InventoryItem
from tests.factories.base import SyncedFactory


class InventoryItemFactory(SyncedFactory):
    title = "Prismatic Evolutions ETB"
    purchased_quantity = 2
    purchased_on = date(2026, 11, 16)
    unit_cost = Decimal("10.00")

    class Meta:
        model = InventoryItem


class InventoryAdjustmentFactory(SyncedFactory):
    inventory_item = factory.SubFactory(InventoryItemFactory, team=factory.SelfAttribute("..team"))
    kind = AdjustmentKind.RETURN
    quantity = 1
    adjusted_on = date(2026, 11, 18)
    recovered_amount = Decimal("8.00")

    class Meta:
        model = InventoryAdjustment
