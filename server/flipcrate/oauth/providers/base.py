"""What the consent flows need from a provider."""

from dataclasses import dataclass, field
from enum import Enum, auto
from typing import Any, Protocol

from flipcrate.api.errors import RequestError, UnavailableError
from flipcrate.inboxes.models import Provider
from flipcrate.oauth.models import OAuthProvider


class Purpose(Enum):
    SIGN_IN = auto()
    READ_MAIL = auto()


@dataclass(frozen=True)
class AuthorizationRequest:
    purpose: Purpose
    state: str
    redirect_uri: str
    login_hint: str | None


@dataclass(frozen=True)
class Authorization:
    url: str
    context: dict[str, Any] = field(repr=False)


@dataclass(frozen=True)
class IdentityClaims:
    subject: str
    email: str
    # True only where the provider is authoritative for `email`.
    is_email_trusted: bool


@dataclass(frozen=True)
class MailGrant:
    provider: Provider
    address: str
    serialized_tokens: str = field(repr=False)


class OAuthClient(Protocol):
    """`context` is that of the Authorization, and `code` the provider's authorization code."""

    def start_authorization(self, request: AuthorizationRequest) -> Authorization: ...

    def fetch_identity(self, *, context: dict[str, Any], code: str) -> IdentityClaims: ...

    def fetch_mail_grant(self, *, context: dict[str, Any], code: str) -> MailGrant: ...


class ConsentFailedError(RequestError):
    def __init__(self, provider: OAuthProvider) -> None:
        super().__init__(
            f"{provider.label} couldn’t finish the sign-in. Try again.", code="consent_failed"
        )


class PartialConsentError(RequestError):
    def __init__(self) -> None:
        super().__init__(
            "Flipcrate needs to read your mail to find orders. Try again and allow that access.",
            code="consent_partial",
        )


class ProviderUnavailableError(UnavailableError):
    def __init__(self, provider: OAuthProvider) -> None:
        super().__init__(f"We couldn’t reach {provider.label}. Try again in a minute.")
