"""The base of every synced entity's serializer."""

from typing import Any, cast

from django.db.models import QuerySet
from rest_framework import serializers

from flipcrate.api.serializers import CamelCaseModelSerializer


class TeamRowField(serializers.PrimaryKeyRelatedField):
    """A reference that accepts only rows of the team of `context["member"]`."""

    default_error_messages = {"does_not_exist": "This refers to something that no longer exists."}

    def __init__(self, **options: Any) -> None:
        super().__init__(pk_field=serializers.UUIDField(), **options)

    def get_queryset(self) -> QuerySet[Any]:
        rows = cast(QuerySet[Any], super().get_queryset())
        return rows.filter(team_id=self.context["member"].team_id)


class SyncedSerializer(CamelCaseModelSerializer):
    serializer_related_field = TeamRowField
