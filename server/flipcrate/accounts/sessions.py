"""Issuing, refreshing and revoking session tokens."""

import re
from contextlib import suppress
from dataclasses import dataclass, field
from typing import Any

from django.db import transaction
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.serializers import TokenBlacklistSerializer, TokenRefreshSerializer
from rest_framework_simplejwt.tokens import RefreshToken

from flipcrate.accounts.models import User
from flipcrate.api.serializers import validate_input
from flipcrate.teams.selectors import list_invitations
from flipcrate.teams.services import create_team


@dataclass(frozen=True)
class Tokens:
    access_token: str = field(repr=False)
    refresh_token: str = field(repr=False)


@dataclass(frozen=True)
class Session:
    user: User
    tokens: Tokens
    is_new_user: bool


@transaction.atomic
def start_session(*, email: str, time_zone: str) -> Session:
    """Sign in the verified `email`. A new user gets a team, unless one has invited them."""
    defaults: dict[str, Any] = {"display_name": derive_display_name(email)}
    user, is_new_user = User.objects.get_or_create(email=email, defaults=defaults)
    if is_new_user and not list_invitations(email=email).exists():
        create_team(owner=user, time_zone=time_zone)
    refresh_token = RefreshToken.for_user(user)
    tokens = Tokens(access_token=str(refresh_token.access_token), refresh_token=str(refresh_token))
    return Session(user=user, tokens=tokens, is_new_user=is_new_user)


def rotate_tokens(*, refresh_token: str) -> Tokens:
    try:
        rotated = validate_input(TokenRefreshSerializer, {"refresh": refresh_token})
    except User.DoesNotExist as error:
        raise AuthenticationFailed("This account was deleted.", "account_deleted") from error
    except TokenError as error:
        raise AuthenticationFailed("Your session has ended. Sign in again.") from error
    return Tokens(access_token=rotated["access"], refresh_token=rotated["refresh"])


def end_session(*, refresh_token: str) -> None:
    # An expired or revoked token has no session left to end.
    with suppress(TokenError):
        validate_input(TokenBlacklistSerializer, {"refresh": refresh_token})


def derive_display_name(email: str) -> str:
    """Return "Jordan Reyes" for "jordan.reyes92+shop@example.com"."""
    local_part = re.split(r"[+@]", email)[0]
    words = re.findall(r"[a-z]+", local_part)
    return " ".join(words).title()[:80] or "Reseller"
