"""Microsoft's OAuth client. This module implements OAuthClient."""

import logging
import time
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

import requests
from django.conf import settings
from msal import ConfidentialClientApplication, SerializableTokenCache
from msal.exceptions import MsalServiceError

from flipcrate.inboxes.models import Provider
from flipcrate.oauth.models import OAuthProvider
from flipcrate.oauth.providers.base import (
    Authorization,
    AuthorizationRequest,
    ConsentFailedError,
    IdentityClaims,
    MailGrant,
    PartialConsentError,
    ProviderUnavailableError,
    Purpose,
)
from flipcrate.oauth.transport import mount_adapter

logger = logging.getLogger(__name__)

LOGIN_URL = "https://login.microsoftonline.com"
MAIL_SCOPE = "Mail.Read"
# msal adds openid, profile and offline_access.
SCOPES = {Purpose.SIGN_IN: ["email"], Purpose.READ_MAIL: ["email", MAIL_SCOPE]}


def start_authorization(request: AuthorizationRequest) -> Authorization:
    with translate_errors():
        flow = create_application().initiate_auth_code_flow(
            SCOPES[request.purpose],
            redirect_uri=request.redirect_uri,
            state=request.state,
            prompt="select_account",
            login_hint=request.login_hint,
            response_mode="form_post",
        )
    return Authorization(url=flow["auth_uri"], context=flow)


def fetch_identity(*, context: dict[str, Any], code: str) -> IdentityClaims:
    claims = fetch_token(context=context, code=code)["id_token_claims"]
    return IdentityClaims(
        subject=f"{claims['tid']}:{claims['oid']}",
        email=get_email(claims),
        # A tenant's administrator can put any address in these claims.
        is_email_trusted=False,
    )


def fetch_mail_grant(*, context: dict[str, Any], code: str) -> MailGrant:
    token_cache = SerializableTokenCache()
    token = fetch_token(context=context, code=code, token_cache=token_cache)
    if not has_mail_scope(token) or "refresh_token" not in token:
        raise PartialConsentError
    return MailGrant(
        provider=Provider.OUTLOOK,
        address=get_email(token["id_token_claims"]),
        serialized_tokens=token_cache.serialize(),
    )


def create_application(
    token_cache: SerializableTokenCache | None = None,
) -> ConfidentialClientApplication:
    return ConfidentialClientApplication(
        settings.MICROSOFT_CLIENT_ID,
        client_credential=settings.MICROSOFT_CLIENT_SECRET,
        authority=f"{LOGIN_URL}/common",
        instance_discovery=False,
        token_cache=token_cache,
        http_client=mount_adapter(requests.Session()),
    )


def fetch_token(
    *, context: dict[str, Any], code: str, token_cache: SerializableTokenCache | None = None
) -> dict[str, Any]:
    with translate_errors():
        application = create_application(token_cache)
        try:
            token = application.acquire_token_by_auth_code_flow(
                context, {"state": context["state"], "code": code}
            )
        except RuntimeError as nonce_error:
            raise ConsentFailedError(OAuthProvider.MICROSOFT) from nonce_error
    if not is_valid_id_token(token.get("id_token_claims", {})):
        logger.warning("Microsoft returned no valid ID token: error=%s", token.get("error"))
        raise ConsentFailedError(OAuthProvider.MICROSOFT)
    return token


def is_valid_id_token(claims: dict[str, Any]) -> bool:
    """msal checks only the nonce. TLS to the token endpoint replaces the signature check."""
    return (
        claims.get("aud") == settings.MICROSOFT_CLIENT_ID
        and claims.get("iss") == f"{LOGIN_URL}/{claims.get('tid')}/v2.0"
        and claims.get("exp", 0) > time.time()
    )


def has_mail_scope(token: dict[str, Any]) -> bool:
    # An absent `scope` means the requested scopes. A granted one may carry Graph's URL as prefix.
    granted_scopes = token.get("scope", MAIL_SCOPE).lower().split()
    return any(scope.rpartition("/")[2] == MAIL_SCOPE.lower() for scope in granted_scopes)


def get_email(claims: dict[str, Any]) -> str:
    return (claims.get("email") or claims.get("preferred_username", "")).lower()


@contextmanager
def translate_errors() -> Iterator[None]:
    try:
        yield
    except (requests.RequestException, MsalServiceError) as error:
        logger.warning("A request to Microsoft failed: error=%r", error)
        raise ProviderUnavailableError(OAuthProvider.MICROSOFT) from error
