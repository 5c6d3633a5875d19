"""Base views, one for each kind of caller."""

from typing import ClassVar

from rest_framework.permissions import AllowAny, IsAuthenticated
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from flipcrate.accounts.models import User
from flipcrate.teams.models import Member, Role


class UserRequest(Request):
    user: User


class TeamRequest(UserRequest):
    member: Member


class PublicView(APIView):
    """Needs no token."""

    authentication_classes = ()
    permission_classes = (AllowAny,)


class UserView(APIView):
    """Needs a token but no team. Handlers receive a UserRequest."""

    permission_classes = (IsAuthenticated,)


class TeamView(APIView):
    """Needs one of `allowed_roles` in the X-Team-Id team. Handlers receive a TeamRequest."""

    allowed_roles: ClassVar[tuple[Role, ...]] = ()


class OwnerView(TeamView):
    allowed_roles = (Role.OWNER,)


def get_client_address(request: Request) -> str:
    """Return the IP address behind the PROXY_COUNT reverse proxies."""
    return BaseThrottle().get_ident(request)
