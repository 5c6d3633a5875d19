"""Google's OAuth client. This module implements OAuthClient."""

import json
import logging
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus
from typing import Any

import requests
from django.conf import settings
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport.requests import Request
from google.oauth2.credentials import Credentials
from google.oauth2.id_token import verify_oauth2_token
from google_auth_oauthlib.flow import Flow
from oauthlib.oauth2 import OAuth2Error

from flipcrate.api.errors import RequestError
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

AUTHORIZATION_URL = "https://accounts.google.com/o/oauth2/v2/auth"
TOKEN_URL = "https://oauth2.googleapis.com/token"
PROFILE_URL = "https://gmail.googleapis.com/gmail/v1/users/me/profile"
SCOPES = {
    Purpose.SIGN_IN: ["openid", "https://www.googleapis.com/auth/userinfo.email"],
    # Requested alone, because beside other scopes Google shows it as an unticked checkbox.
    Purpose.READ_MAIL: ["https://www.googleapis.com/auth/gmail.readonly"],
}
AUTHORIZATION_OPTIONS = {
    Purpose.SIGN_IN: {"access_type": "online", "prompt": "select_account"},
    # Without `consent`, a repeated authorization returns no refresh token.
    Purpose.READ_MAIL: {"access_type": "offline", "prompt": "consent select_account"},
}
CLOCK_SKEW_SECONDS = 60


def start_authorization(request: AuthorizationRequest) -> Authorization:
    flow = create_flow(purpose=request.purpose, redirect_uri=request.redirect_uri)
    nonce = secrets.token_urlsafe()
    url, _ = flow.authorization_url(
        state=request.state,
        nonce=nonce,
        login_hint=request.login_hint,
        **AUTHORIZATION_OPTIONS[request.purpose],
    )
    flow_options = {"redirect_uri": request.redirect_uri, "code_verifier": flow.code_verifier}
    return Authorization(url=url, context={"nonce": nonce, "flow_options": flow_options})


def fetch_identity(*, context: dict[str, Any], code: str) -> IdentityClaims:
    flow = create_flow(purpose=Purpose.SIGN_IN, **context["flow_options"])
    with translate_errors():
        claims = verify_oauth2_token(
            fetch_token(flow=flow, code=code).get("id_token", ""),
            create_auth_request(),
            audience=settings.GOOGLE_CLIENT_ID,
            clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
        )
    # verify_oauth2_token does not check the nonce.
    if claims.get("nonce") != context["nonce"]:
        raise ConsentFailedError(OAuthProvider.GOOGLE)
    email = claims.get("email", "").lower()
    is_workspace_address = bool(claims.get("email_verified") and claims.get("hd"))
    return IdentityClaims(
        subject=claims["sub"],
        email=email,
        is_email_trusted=email.endswith("@gmail.com") or is_workspace_address,
    )


def fetch_mail_grant(*, context: dict[str, Any], code: str) -> MailGrant:
    flow = create_flow(purpose=Purpose.READ_MAIL, **context["flow_options"])
    with translate_errors():
        token = fetch_token(flow=flow, code=code)
        missing_scopes = set(SCOPES[Purpose.READ_MAIL]) - set(token.get("scope", []))
        if missing_scopes or "refresh_token" not in token:
            raise PartialConsentError
        address = fetch_gmail_address(flow)
    return MailGrant(
        provider=Provider.GMAIL,
        address=address,
        serialized_tokens=serialize_credentials(flow.credentials),
    )


def serialize_credentials(credentials: Credentials) -> str:
    # The client is read from settings, so that rotating its secret keeps every inbox linked.
    return credentials.to_json(strip=["client_id", "client_secret"])


def deserialize_credentials(serialized_tokens: str) -> Credentials:
    return Credentials.from_authorized_user_info(json.loads(serialized_tokens) | get_client())


def create_auth_request() -> Request:
    return Request(mount_adapter(requests.Session()))


def get_client() -> dict[str, str]:
    return {"client_id": settings.GOOGLE_CLIENT_ID, "client_secret": settings.GOOGLE_CLIENT_SECRET}


def create_flow(*, purpose: Purpose, **options: str) -> Flow:
    client_config = {"web": get_client() | {"auth_uri": AUTHORIZATION_URL, "token_uri": TOKEN_URL}}
    flow = Flow.from_client_config(client_config, SCOPES[purpose], **options)
    mount_adapter(flow.oauth2session)
    flow.oauth2session.register_compliance_hook("access_token_response", raise_for_server_error)
    return flow


def raise_for_server_error(response: requests.Response) -> requests.Response:
    # oauthlib ignores the status, and would report an outage as a missing token.
    if response.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
        response.raise_for_status()
    return response


def fetch_token(*, flow: Flow, code: str) -> dict[str, Any]:
    try:
        flow.fetch_token(code=code)
    except Warning as scope_change:
        # oauthlib raises this, with the token, when the granted scopes differ from the requested.
        flow.oauth2session.token = scope_change.token  # type: ignore[attr-defined]
    return flow.oauth2session.token


def fetch_gmail_address(flow: Flow) -> str:
    response = flow.oauth2session.get(PROFILE_URL)
    if response.status_code == HTTPStatus.BAD_REQUEST:
        raise RequestError(
            "That Google account has no Gmail inbox. Choose another account.", code="no_mailbox"
        )
    response.raise_for_status()
    return response.json()["emailAddress"].lower()


@contextmanager
def translate_errors() -> Iterator[None]:
    try:
        yield
    except (requests.RequestException, TransportError) as error:
        logger.warning("A request to Google failed: error=%r", error)
        raise ProviderUnavailableError(OAuthProvider.GOOGLE) from error
    except (OAuth2Error, GoogleAuthError) as error:
        logger.warning("Google's authorization was invalid: error=%s", type(error).__name__)
        raise ConsentFailedError(OAuthProvider.GOOGLE) from error
