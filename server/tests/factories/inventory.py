from datetime import date
from decimal import Decimal

from flipcrate.inventory.models import InventoryItem
from tests.factories.base import SyncedFactory


class InventoryItemFactory(SyncedFactory):
    title = "Prismatic Evolutions ETB"
    purchased_quantity = 2
    purchased_on = date(2026, 11, 16)
    unit_cost = Decimal("10.00")

    class Meta:
        model = InventoryItem
