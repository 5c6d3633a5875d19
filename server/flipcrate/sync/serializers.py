"""The base of every synced entity's serializer."""

from datetime import UTC, date
from typing import Any, cast

from django.db.models import DateField, DateTimeField, QuerySet
from rest_framework import serializers

from flipcrate.api.serializers import CamelCaseModelSerializer

MIN_YEAR = 1970
MAX_YEAR = 2100


class TeamRowField(serializers.PrimaryKeyRelatedField):
    """A reference that accepts only rows of the team of `context["member"]`."""

    default_error_messages = {"does_not_exist": "This refers to something that no longer exists."}

    def __init__(self, **options: Any) -> None:
        super().__init__(pk_field=serializers.UUIDField(), **options)

    def get_queryset(self) -> QuerySet[Any]:
        rows = cast(QuerySet[Any], super().get_queryset())
        return rows.filter(team_id=self.context["member"].team_id)


def validate_year(value: date) -> None:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise serializers.ValidationError(f"Choose a date from {MIN_YEAR} to {MAX_YEAR}.")


class BoundedDateField(serializers.DateField):
    default_validators = [validate_year]


class BoundedDateTimeField(serializers.DateTimeField):
    default_validators = [validate_year]

    def __init__(self, **options: Any) -> None:
        # Otherwise DRF looks up the current time zone for every value of a page.
        super().__init__(default_timezone=UTC, **options)


class SyncedSerializer(CamelCaseModelSerializer):
    serializer_related_field = TeamRowField
    serializer_field_mapping = {
        **CamelCaseModelSerializer.serializer_field_mapping,
        DateField: BoundedDateField,
        DateTimeField: BoundedDateTimeField,
    }
