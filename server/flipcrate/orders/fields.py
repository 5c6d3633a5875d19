"""Serializer fields that orders, source emails and packages share."""

from typing import Any

from rest_framework import serializers

from flipcrate.api.casing import to_camel_case
from flipcrate.orders.models import DerivedModel, Order
from flipcrate.sync.serializers import TeamRowField

MAX_LINKED_ORDER_COUNT = 200


class OrderIdsField(serializers.ListField):
    """Reads a row's `order_links` as order IDs, and validates IDs to the team's orders."""

    def __init__(self) -> None:
        super().__init__(
            source="orders",
            child=TeamRowField(queryset=Order.objects.all()),
            max_length=MAX_LINKED_ORDER_COUNT,
            required=False,
        )

    def get_attribute(self, instance: Any) -> Any:
        return instance.order_links.all()

    def to_representation(self, value: Any) -> list[str]:
        return sorted(str(link.order_id) for link in value if link.order_id)


class EditedFieldsField(serializers.ListField):
    """A row's `edited_fields` under their JSON names."""

    def __init__(self) -> None:
        super().__init__(source="*", child=serializers.CharField(), read_only=True)

    def to_representation(self, value: Any) -> list[str]:
        row: DerivedModel = value
        fields: list[Any] = [row._meta.get_field(name) for name in row.edited_fields]
        return [to_camel_case(field.attname) for field in fields]
