from typing import Any
from uuid import UUID

from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import OpenApiParameter

from flipcrate.api.serializers import ErrorSerializer
from flipcrate.teams.permissions import TEAM_HEADER, HasAllowedRole


class FlipcrateSchema(AutoSchema):
    """Adds the team header and the error format to each operation."""

    def get_override_parameters(self) -> list[Any]:
        if HasAllowedRole not in self.view.permission_classes:
            return []
        return [OpenApiParameter(TEAM_HEADER, UUID, OpenApiParameter.HEADER, required=True)]

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation:
            error_schema = self.resolve_serializer(ErrorSerializer(), "response").ref
            operation["responses"]["default"] = {
                "description": "Error",
                "content": {"application/json": {"schema": error_schema}},
            }
        return operation
