from django.db import models

from flipcrate.money import AMOUNT_OPTIONS
from flipcrate.orders.models import DerivedModel, OrderItem


class LotStatus(models.TextChoices):
    """The stored statuses. "Sold" and the remaining quantity are derived from sales."""

    INCOMING = "incoming"
    IN_STOCK = "in_stock"
    RETURNED = "returned"


class InventoryItem(DerivedModel):
    """One purchase lot."""

    order_item = models.OneToOneField(
        OrderItem, null=True, blank=True, on_delete=models.SET_NULL, related_name="lot"
    )
    title = models.CharField(max_length=300)
    variant = models.CharField(max_length=120, blank=True)
    barcode = models.CharField(max_length=80, blank=True)
    purchased_quantity = models.PositiveIntegerField()
    purchased_on = models.DateField()
    # The landed cost in the team's currency. Null if unknown.
    unit_cost = models.DecimalField(null=True, blank=True, **AMOUNT_OPTIONS)
    status = models.CharField(max_length=20, choices=LotStatus, default=LotStatus.IN_STOCK)

    class Meta:
        default_related_name = "inventory_items"
