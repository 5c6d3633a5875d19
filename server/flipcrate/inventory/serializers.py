from typing import Any

from rest_framework import serializers

from flipcrate.inventory.models import InventoryAdjustment, InventoryItem, ProductMerge
from flipcrate.orders.fields import EditedFieldsField
from flipcrate.sync.serializers import SyncedSerializer

MAX_QUANTITY = 99_999


class QuantityField(serializers.IntegerField):
    default_error_messages = {
        "min_value": "Enter 1 or more.",
        "max_value": "That quantity is too large.",
    }

    def __init__(self, **options: Any) -> None:
        super().__init__(min_value=1, max_value=MAX_QUANTITY, **options)


class InventoryItemSerializer(SyncedSerializer):
    purchased_quantity = QuantityField()
    edited_fields = EditedFieldsField()
    manually_edited = serializers.BooleanField(read_only=True)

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
