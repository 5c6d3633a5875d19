"""The consent flow that signing in and linking an inbox share.

Redeeming a flow takes two values. The app that starts it gets `flow_secret`, and the browser that
gives consent gets `return_code`, which it passes to the app by deep link. So neither a person who
sends the consent URL to someone else, nor an app that intercepts the deep link, can redeem it.
"""

import hashlib
import secrets
from dataclasses import dataclass, field
from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from flipcrate.api.errors import RateLimitError, RequestError
from flipcrate.oauth.models import ConsentFlow, OAuthProvider
from flipcrate.oauth.providers import google, microsoft
from flipcrate.oauth.providers.base import (
    AuthorizationRequest,
    ConsentFailedError,
    OAuthClient,
    Purpose,
)
from flipcrate.teams.models import Member

FLOW_LIFETIME = timedelta(minutes=15)
CLIENTS: dict[str, OAuthClient] = {OAuthProvider.GOOGLE: google, OAuthProvider.MICROSOFT: microsoft}
ADMINISTRATOR_ERRORS = {"admin_policy_enforced", "consent_required"}


@dataclass(frozen=True)
class FlowRequest:
    provider: OAuthProvider
    redirect_uri: str
    client_address: str


@dataclass(frozen=True)
class StartedFlow:
    authorization_url: str
    flow_secret: str = field(repr=False)


class ExpiredFlowError(RequestError):
    def __init__(self) -> None:
        super().__init__("That sign-in has expired. Start again.", code="consent_expired")


def start_flow(
    *, request: FlowRequest, member: Member | None = None, expected_address: str = ""
) -> StartedFlow:
    """Start consent to read mail for `member`, or without `member` to sign in."""
    check_configured(request.provider)
    check_rate_limit(request.client_address)
    state = secrets.token_urlsafe()
    flow_secret = secrets.token_urlsafe()
    authorization = CLIENTS[request.provider].start_authorization(
        AuthorizationRequest(
            purpose=Purpose.READ_MAIL if member else Purpose.SIGN_IN,
            state=state,
            redirect_uri=request.redirect_uri,
            login_hint=expected_address or None,
        )
    )
    ConsentFlow.objects.create(
        provider=request.provider,
        member=member,
        expected_address=expected_address,
        client_address=request.client_address,
        state=state,
        secret_hash=hash_token(flow_secret),
        context=authorization.context,
    )
    return StartedFlow(authorization_url=authorization.url, flow_secret=flow_secret)


def record_callback(*, provider: str, state: str, code: str, error: str) -> str:
    """Store the provider's first answer for `state`, and return a new return code.

    For an unknown, expired or used `state`, that code matches no flow.
    """
    return_code = secrets.token_urlsafe()
    list_unexpired_flows().filter(provider=provider, state=state, return_code_hash="").update(
        authorization_response={"code": code, "error": error},
        return_code_hash=hash_token(return_code),
    )
    return return_code


def redeem_flow(*, flow_secret: str, return_code: str, member: Member | None) -> ConsentFlow:
    """Delete and return the flow that `member` started, or raise RequestError without consent."""
    matching_flows = list_unexpired_flows().filter(
        member=member, secret_hash=hash_token(flow_secret), return_code_hash=hash_token(return_code)
    )
    with transaction.atomic():
        flow = matching_flows.select_for_update().first()
        if flow is None:
            raise ExpiredFlowError
        flow.delete()
    check_consent(flow)
    return flow


def check_consent(flow: ConsentFlow) -> None:
    provider = OAuthProvider(flow.provider)
    error = flow.authorization_response["error"]
    if error == "access_denied":
        raise RequestError(
            f"{provider.label} access wasn’t allowed. Try again and allow it to continue.",
            code="consent_declined",
        )
    if error in ADMINISTRATOR_ERRORS:
        raise RequestError(
            "Your organization’s administrator has to approve Flipcrate first.",
            code="consent_needs_administrator",
        )
    if not flow.authorization_response["code"]:
        raise ConsentFailedError(provider)


def check_configured(provider: OAuthProvider) -> None:
    client_ids = {
        OAuthProvider.GOOGLE: settings.GOOGLE_CLIENT_ID,
        OAuthProvider.MICROSOFT: settings.MICROSOFT_CLIENT_ID,
    }
    if not client_ids[provider]:
        raise RequestError(
            f"{provider.label} sign-in isn’t set up on this server.", code="not_configured"
        )


def check_rate_limit(client_address: str) -> None:
    open_flow_count = list_unexpired_flows().filter(client_address=client_address).count()
    if open_flow_count >= settings.OPEN_CONSENT_FLOWS_PER_IP:
        raise RateLimitError("Too many sign-ins were started. Try again in 15 minutes.")


def list_unexpired_flows() -> QuerySet[ConsentFlow]:
    return ConsentFlow.objects.filter(created_at__gt=timezone.now() - FLOW_LIFETIME)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
