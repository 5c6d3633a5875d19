from typing import Any

from flipcrate.api.fields import QuantityField
from flipcrate.inventory.models import InventoryAdjustment, InventoryItem, ProductMerge
from flipcrate.orders.serializers import DerivedSerializer
from flipcrate.sync.serializers import SyncedSerializer


class InventoryItemSerializer(DerivedSerializer):
    purchased_quantity = QuantityField()

    class Meta:
        model = InventoryItem
        fields = [
            "id",
            "order_item",
            "title",
            "variant",
            "barcode",
            "purchased_quantity",
            "purchased_on",
            "unit_cost",
            "status",
            "edited_fields",
            "manually_edited",
        ]
        # `add_order_lot` decides what happens when the order item already has a lot.
        extra_kwargs: dict[str, Any] = {"order_item": {"validators": []}}


class InventoryAdjustmentSerializer(SyncedSerializer):
    quantity = QuantityField()

    class Meta:
        model = InventoryAdjustment
        fields = ["id", "inventory_item", "kind", "quantity", "adjusted_on", "recovered_amount"]


class ProductMergeSerializer(SyncedSerializer):
    class Meta:
        model = ProductMerge
        fields = ["id", "source_key", "target_key", "created_at"]
