from decimal import Decimal

import factory
from django.utils import timezone

from flipcrate.orders.models import Order, OrderItem, RetailerRule
from tests.factories.base import SyncedFactory


class OrderFactory(SyncedFactory):
    retailer = "Target"
    order_number = factory.Sequence(lambda index: str(102003418000 + index))
    ordered_at = factory.LazyFunction(timezone.now)
    total = Decimal("20.00")
    currency = "USD"

    class Meta:
        model = Order


class OrderItemFactory(SyncedFactory):
    order = factory.SubFactory(OrderFactory, team=factory.SelfAttribute("..team"))
    title = "Prismatic Evolutions ETB"
    quantity = 2
    unit_price = Decimal("10.00")

    class Meta:
        model = OrderItem


class RetailerRuleFactory(SyncedFactory):
    retailer = "Target"

    class Meta:
        model = RetailerRule
