from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from flipcrate.api.serializers import CamelCaseModelSerializer
from flipcrate.orders.fields import OrderIdsField
from flipcrate.orders.serializers import DerivedSerializer
from flipcrate.packages.events import list_timeline
from flipcrate.packages.models import Package, TrackingEvent
from flipcrate.parsing.tracking_numbers import normalize_tracking_number
from flipcrate.sync.serializers import SyncedSerializer


class TrackingNumberField(serializers.CharField):
    """A number as typed, pasted or scanned, normalized."""

    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=60, **options)

    def to_internal_value(self, data: Any) -> str:
        tracking_number = normalize_tracking_number(super().to_internal_value(data))
        if not tracking_number:
            raise serializers.ValidationError("Enter the tracking number’s letters and digits.")
        return tracking_number


class TrackingEventSerializer(CamelCaseModelSerializer):
    class Meta:
        model = TrackingEvent
        fields = ["id", "at", "code", "description", "location", "source"]
        read_only_fields = fields


@extend_schema_field(TrackingEventSerializer(many=True))
class TimelineField(serializers.ListField):
    child = TrackingEventSerializer()

    def get_attribute(self, instance: Package) -> list[TrackingEvent]:
        return list_timeline(instance.events.all())


class PackerPackageSerializer(SyncedSerializer):
    """An allowlist: enough to identify a scanned box, with no order or address."""

    class Meta:
        model = Package
        fields = [
            "id",
            "sale",
            "direction",
            "carrier",
            "tracking_number",
            "status",
            "eta",
            "created_at",
            "last_event_at",
            "delivered_at",
        ]
        read_only_fields = fields


class PackageSerializer(DerivedSerializer):
    tracking_number = TrackingNumberField()
    order_ids = OrderIdsField()
    order_item_ids = serializers.ListField(child=serializers.UUIDField(), read_only=True)
    events = TimelineField(read_only=True)

    class Meta:
        model = Package
        read_only_fields = [
            "sale",
            "direction",
            "destination_text",
            "is_store_pickup",
            "created_at",
            "last_event_at",
            "delivered_at",
            "last_polled_at",
            "is_tracking_unreachable",
        ]
        fields = [
            "id",
            "order_ids",
            "order_item_ids",
            "carrier",
            "tracking_number",
            "status",
            "eta",
            "place",
            "events",
            "edited_fields",
            "manually_edited",
            *read_only_fields,
        ]
