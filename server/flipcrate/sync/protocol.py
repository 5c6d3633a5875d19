"""The request and response bodies of /sync."""

from typing import Any

from drf_spectacular.extensions import OpenApiSerializerFieldExtension
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import Direction
from rest_framework import serializers

from flipcrate.api.serializers import CamelCaseSerializer, ErrorSerializer
from flipcrate.sync.push import MAX_MUTATION_COUNT, MutationStatus
from flipcrate.sync.registry import Action, entities_by_name
from flipcrate.teams.serializers import MembershipSerializer


class ChangesField(serializers.JSONField):
    """Serialized rows by entity name."""


class ChangesFieldSchema(OpenApiSerializerFieldExtension):
    target_class = ChangesField

    def map_serializer_field(self, auto_schema: AutoSchema, direction: Direction) -> dict[str, Any]:
        properties = {}
        for name, entity in sorted(entities_by_name.items()):
            classes = dict.fromkeys(access.serializer_class for access in entity.access.values())
            references = [
                auto_schema.resolve_serializer(serializer_class(), direction).ref
                for serializer_class in classes
            ]
            properties[name] = {"type": "array", "items": {"anyOf": references}}
        return {"type": "object", "properties": properties}


class PullQuerySerializer(CamelCaseSerializer):
    since = serializers.CharField(default="", allow_blank=True)


class PageSerializer(CamelCaseSerializer):
    changes = ChangesField()
    deletions = serializers.DictField(child=serializers.ListField(child=serializers.UUIDField()))
    cursor = serializers.CharField()
    has_more = serializers.BooleanField()
    progress = serializers.FloatField(help_text="The share of the change log read, from 0 to 1.")
    requires_full_sync = serializers.BooleanField(
        help_text="The cursor was unusable: discard all synced rows, then store this first page."
    )
    membership = MembershipSerializer()


class MutationSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    entity = serializers.CharField(max_length=60)
    entity_id = serializers.UUIDField()
    action = serializers.ChoiceField(Action.choices)
    changed_fields = serializers.DictField(default=dict)


class PushSerializer(CamelCaseSerializer):
    mutations: serializers.ListSerializer = serializers.ListSerializer(
        child=MutationSerializer(),
        max_length=MAX_MUTATION_COUNT,
        error_messages={"max_length": "A push holds at most {max_length} mutations."},
    )


class MutationResultSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    status = serializers.ChoiceField(MutationStatus.choices)
    error = ErrorSerializer(allow_null=True)
    row = serializers.JSONField(allow_null=True)


class PushResultSerializer(CamelCaseSerializer):
    results = MutationResultSerializer(many=True)
