from decimal import Decimal
from typing import Any

from rest_framework import serializers

from flipcrate.api.fields import NameField
from flipcrate.api.serializers import CamelCaseSerializer
from flipcrate.labels.backend import Parcel, Recipient
from flipcrate.labels.models import Label
from flipcrate.money import AMOUNT_OPTIONS
from flipcrate.packages.serializers import TrackingNumberField
from flipcrate.places.models import Place
from flipcrate.sales.models import Sale
from flipcrate.sync.serializers import SyncedSerializer, TeamRowField


class PackerLabelSerializer(SyncedSerializer):
    """An allowlist: enough to find a label's sale and to open its PDF, with no amount."""

    class Meta:
        model = Label
        fields = [
            "id",
            "sale",
            "carrier",
            "tracking_number",
            "is_shared_with_packers",
            "created_at",
        ]
        read_only_fields = fields


class LabelSerializer(SyncedSerializer):
    class Meta:
        model = Label
        fields = [*PackerLabelSerializer.Meta.fields, "package", "source", "service", "cost"]
        read_only_fields = fields


class RecipientSerializer(CamelCaseSerializer):
    name = NameField(max_length=120)
    street = NameField(max_length=200)
    city = NameField(max_length=80)
    state = NameField(max_length=40)
    postal_code = NameField(max_length=12)

    def validate(self, attrs: dict[str, Any]) -> Recipient:
        return Recipient(**attrs)


class MeasurementField(serializers.DecimalField):
    def __init__(self) -> None:
        super().__init__(max_digits=7, decimal_places=4, min_value=Decimal("0.0001"))


class ParcelSerializer(CamelCaseSerializer):
    weight_pounds = MeasurementField()
    length_inches = MeasurementField()
    width_inches = MeasurementField()
    height_inches = MeasurementField()

    def validate(self, attrs: dict[str, Any]) -> Parcel:
        return Parcel(**attrs)


class RateQuerySerializer(CamelCaseSerializer):
    sale = TeamRowField(queryset=Sale.objects.all())
    place = TeamRowField(queryset=Place.objects.all())
    recipient = RecipientSerializer()
    parcel = ParcelSerializer()


class RateSerializer(CamelCaseSerializer):
    token = serializers.CharField(help_text="Buys this rate for this shipment, within an hour.")
    carrier = serializers.CharField(source="rate.carrier")
    service = serializers.CharField(source="rate.service")
    cost = serializers.DecimalField(source="rate.cost", **AMOUNT_OPTIONS)
    eta = serializers.DateField(source="rate.eta", allow_null=True)


class BuyLabelSerializer(CamelCaseSerializer):
    rate_token = serializers.CharField(max_length=8000)


class LabelSharingSerializer(CamelCaseSerializer):
    is_shared_with_packers = serializers.BooleanField()


class AttachLabelSerializer(LabelSharingSerializer):
    sale_id = serializers.UUIDField()
    tracking_number = TrackingNumberField()
    pdf = serializers.FileField(
        error_messages={"empty": "That file is empty. Download the label again."}
    )
