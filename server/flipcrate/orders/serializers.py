from dataclasses import asdict
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from flipcrate.api.fields import CurrencyField, QuantityField
from flipcrate.api.serializers import CamelCaseSerializer
from flipcrate.inboxes.models import ReviewState, SourceEmail
from flipcrate.orders.email_review import EmailReviewReason, get_email_review_reason
from flipcrate.orders.fields import EditedFieldsField, OrderIdsField
from flipcrate.orders.models import Order, OrderItem, RetailerRule
from flipcrate.orders.refunds import match_refunded_rows, sum_refund_amounts
from flipcrate.sync.serializers import SyncedSerializer


class DerivedSerializer(SyncedSerializer):
    """The base of each DerivedModel's serializer."""

    edited_fields = EditedFieldsField()
    manually_edited = serializers.BooleanField(read_only=True)


class OrderSerializer(DerivedSerializer):
    currency = CurrencyField(required=False)
    review_reason = serializers.CharField(read_only=True)

    class Meta:
        model = Order
        read_only_fields = ["inbox", "shipped_at", "delivered_at", "canceled_at", "is_store_pickup"]
        fields = [
            "id",
            "retailer",
            "order_number",
            "account_email",
            "status",
            "ordered_at",
            "total",
            "currency",
            "tax",
            "shipping",
            "discount",
            "gift_card",
            "ship_to_place",
            "ship_to_text",
            "is_personal",
            "has_new_cancellation",
            "needs_review",
            "review_reason",
            "edited_fields",
            "manually_edited",
            *read_only_fields,
        ]


class OrderItemSerializer(SyncedSerializer):
    quantity = QuantityField()

    class Meta:
        model = OrderItem
        fields = [
            "id",
            "order",
            "line_index",
            "title",
            "variant",
            "sku",
            "quantity",
            "canceled_quantity",
            "unit_price",
        ]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        item: Any = self.instance
        if item and attrs.get("order", item.order) != item.order:
            raise serializers.ValidationError({"orderId": "An item can’t move to another order."})
        quantity = attrs.get("quantity") or item.quantity
        if attrs.get("canceled_quantity", 0) > quantity:
            message = f"Only {quantity} ordered, so you can’t cancel more."
            raise serializers.ValidationError({"canceledQuantity": message})
        return attrs


class RetailerRuleSerializer(SyncedSerializer):
    class Meta:
        model = RetailerRule
        fields = ["id", "retailer"]


class RefundItemSerializer(CamelCaseSerializer):
    title = serializers.CharField()
    variant = serializers.CharField()
    sku = serializers.CharField()
    quantity = serializers.IntegerField(allow_null=True)
    unit_price = serializers.DecimalField(max_digits=None, decimal_places=2, allow_null=True)
    order_item_id = serializers.UUIDField(allow_null=True)


class SourceEmailSerializer(SyncedSerializer):
    """Expects the `refund_links` that SourceEmailEntity prefetches."""

    order_ids = OrderIdsField()
    retailer = serializers.SerializerMethodField("get_retailer")
    order_number = serializers.SerializerMethodField("get_order_number")
    review_reason = serializers.SerializerMethodField("get_review_reason")
    read_error = serializers.CharField(source="get_read_error_display", read_only=True)
    refund_amount = serializers.SerializerMethodField("get_refund_amount")
    refund_items = serializers.SerializerMethodField("list_refund_items")

    class Meta:
        model = SourceEmail
        read_only_fields = ["inbox", "received_at", "sender", "recipient", "subject", "parsed_kind"]
        fields = [
            "id",
            "order_ids",
            "retailer",
            "order_number",
            "review_state",
            "review_reason",
            "read_error",
            "refund_amount",
            "refund_items",
            *read_only_fields,
        ]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs.get("review_state") == ReviewState.HELD:
            raise serializers.ValidationError({"reviewState": "Accept or dismiss this email."})
        return attrs

    def get_retailer(self, email: SourceEmail) -> str:
        return email.parsed_email.retailer or email.parsed_email.headers.sender_name

    def get_order_number(self, email: SourceEmail) -> str:
        return next((order.order_number for order in email.parsed_email.orders), "")

    @extend_schema_field(serializers.ChoiceField(EmailReviewReason.choices, allow_null=True))
    def get_review_reason(self, email: SourceEmail) -> str | None:
        return get_email_review_reason(
            source_email=email, refunded_orders=list_refunded_orders(email)
        )

    def get_refund_amount(self, email: SourceEmail) -> str | None:
        amount = sum_refund_amounts(email.parsed_email)
        return None if amount is None else f"{amount:.2f}"

    @extend_schema_field(RefundItemSerializer(many=True))
    def list_refund_items(self, email: SourceEmail) -> list[Any]:
        matches = match_refunded_rows(email=email.parsed_email, orders=list_refunded_orders(email))
        return [
            RefundItemSerializer({**asdict(row), "order_item_id": item and item.id}).data
            for row, item in matches
        ]


def list_refunded_orders(email: Any) -> list[Order]:
    return [link.order for link in email.refund_links]
