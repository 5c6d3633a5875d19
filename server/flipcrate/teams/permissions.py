from typing import Any
from uuid import UUID

from rest_framework.permissions import BasePermission

from flipcrate.api.errors import RequestError
from flipcrate.teams.selectors import get_active_member

TEAM_HEADER = "X-Team-Id"


class HasAllowedRole(BasePermission):
    """The default permission. A view that lists no `allowed_roles` admits nobody."""

    message = "You’re not allowed to do that."
    code = "not_allowed"

    def has_permission(self, request: Any, view: Any) -> bool:
        if not request.user.is_authenticated:
            return False
        try:
            team_id = UUID(request.headers.get(TEAM_HEADER, ""))
        except ValueError as error:
            raise RequestError(f"The {TEAM_HEADER} header must hold a team's UUID.") from error
        request.member = get_active_member(user_id=request.user.id, team_id=team_id)
        return request.member.role in getattr(view, "allowed_roles", ())
