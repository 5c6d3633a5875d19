from django.db import models

from flipcrate.money import AMOUNT_OPTIONS
from flipcrate.orders.models import DerivedModel, OrderItem
from flipcrate.sync.models import SyncedModel


class LotStatus(models.TextChoices):
    """The stored statuses. "Sold" and "returned" are derived from sales and adjustments."""

    INCOMING = "incoming"
    IN_STOCK = "in_stock"


class AdjustmentKind(models.TextChoices):
    RETURN = "return"
    WRITE_OFF = "write_off"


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


class InventoryAdjustment(SyncedModel):
    """Units that left a lot without a sale: a return to the retailer, or a write-off."""

    inventory_item = models.ForeignKey(InventoryItem, on_delete=models.RESTRICT)
    kind = models.CharField(max_length=20, choices=AdjustmentKind)
    quantity = models.PositiveIntegerField()
    adjusted_on = models.DateField()
    # The total for all units.
    recovered_amount = models.DecimalField(**AMOUNT_OPTIONS)

    class Meta:
        default_related_name = "adjustments"


class ProductMerge(SyncedModel):
    """States that two product keys name one product. Only the app computes and resolves keys."""

    source_key = models.CharField(max_length=2000)
    target_key = models.CharField(max_length=2000)

    class Meta:
        default_related_name = "product_merges"
