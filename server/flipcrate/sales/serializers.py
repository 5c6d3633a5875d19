from typing import Any

from rest_framework import serializers

from flipcrate.api.fields import QuantityField
from flipcrate.api.serializers import CamelCaseSerializer
from flipcrate.inventory.models import InventoryItem
from flipcrate.sales.models import FeeRule, Refund, Sale
from flipcrate.sync.serializers import SyncedSerializer, TeamRowField


class LotQuantitySerializer(CamelCaseSerializer):
    """An allocation or a restock."""

    inventory_item = TeamRowField(queryset=InventoryItem.objects.all())
    quantity = QuantityField()


def validate_lot_quantities(entries: list[dict[str, Any]]) -> None:
    # In a partial update, DRF makes the fields of nested serializers optional too.
    if any(entry.keys() != {"inventory_item", "quantity"} for entry in entries):
        raise serializers.ValidationError("Give an item and a quantity for each purchase.")
    if len({entry["inventory_item"] for entry in entries}) < len(entries):
        raise serializers.ValidationError("List each purchase only once.")


class PackerSaleSerializer(SyncedSerializer):
    """An allowlist: what to pack and its destination city, with no amount."""

    title = serializers.CharField(source="inventory_item.title", read_only=True)
    variant = serializers.CharField(source="inventory_item.variant", read_only=True)
    barcode = serializers.CharField(source="inventory_item.barcode", read_only=True)

    class Meta:
        model = Sale
        read_only_fields = [
            "quantity",
            "platform",
            "sold_at",
            "buyer_city",
            "buyer_state",
            "shipped_at",
            "created_at",
        ]
        fields = ["id", "title", "variant", "barcode", "ship_state", *read_only_fields]


class SaleSerializer(PackerSaleSerializer):
    quantity = QuantityField()
    allocations = serializers.ListSerializer[Any](
        child=LotQuantitySerializer(), validators=[validate_lot_quantities]
    )

    class Meta:
        model = Sale
        read_only_fields = ["shipped_at"]
        fields = [
            *PackerSaleSerializer.Meta.fields,
            "inventory_item",
            "allocations",
            "price",
            "fees",
            "shipping_cost",
            "buyer_name",
            "buyer_street",
            "buyer_postal_code",
        ]


class RefundSerializer(SyncedSerializer):
    restocks = serializers.ListSerializer[Any](
        child=LotQuantitySerializer(), validators=[validate_lot_quantities]
    )

    class Meta:
        model = Refund
        fields = ["id", "sale", "amount", "returned_fees", "refunded_on", "restocks", "created_at"]


class FeeRuleSerializer(SyncedSerializer):
    class Meta:
        model = FeeRule
        fields = ["id", "platform", "basis_points", "fixed_amount"]
