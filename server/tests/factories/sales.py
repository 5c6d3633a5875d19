from datetime import date
from decimal import Decimal

import factory

from flipcrate.sales.models import Sale
from flipcrate.sync.transactions import lock_team
from tests.factories.base import SyncedFactory
from tests.factories.inventory import InventoryItemFactory


class SaleFactory(SyncedFactory):
    inventory_item = factory.SubFactory(InventoryItemFactory, team=factory.SelfAttribute("..team"))
    quantity = 1
    price = Decimal("30.00")
    platform = "eBay"
    fees = Decimal("4.00")
    shipping_cost = Decimal("5.00")
    sold_at = date(2026, 11, 19)

    class Meta:
        model = Sale

    @factory.post_generation
    def create_allocation(self, create, extracted):
        if create:
            with lock_team(self.team_id):
                self.allocations.create(inventory_item=self.inventory_item, quantity=self.quantity)
