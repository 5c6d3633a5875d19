from functools import cache
from typing import Any

from rest_framework import serializers

from flipcrate.api.casing import to_camel_case


class CamelCaseSerializer(serializers.Serializer):
    """Exposes snake_case fields in camelCase, and a relation `place` as `placeId`.

    `validated_data` keeps the snake_case names. DRF would look up `validate_<field>` methods by
    the exposed name, so use field validators or `validate` instead.
    """

    def get_fields(self) -> dict[str, serializers.Field]:
        exposed_fields = {}
        for name, field in super().get_fields().items():
            suffix = "Id" if isinstance(field, serializers.PrimaryKeyRelatedField) else ""
            exposed_name = to_camel_case(name) + suffix
            if exposed_name != name and field.source is None:
                field.source = name
            exposed_fields[exposed_name] = field
        return exposed_fields


class CamelCaseModelSerializer(CamelCaseSerializer, serializers.ModelSerializer):
    pass


class ErrorSerializer(serializers.Serializer):
    def get_fields(self) -> dict[str, serializers.Field]:
        # A declared attribute named `fields` would shadow Serializer.fields.
        return {
            "code": serializers.CharField(),
            "message": serializers.CharField(),
            "fields": serializers.DictField(child=serializers.CharField()),
        }


@cache
def get_output_serializer(serializer_class: type[serializers.Serializer]) -> serializers.Serializer:
    """Return a shared instance for `to_representation`: building fields is the slow part."""
    return serializer_class()


def validate_input(
    serializer_class: type[serializers.Serializer], data: Any, **options: Any
) -> dict[str, Any]:
    """Return `data` validated, with snake_case keys, or raise ValidationError."""
    serializer = serializer_class(data=data, **options)
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data
