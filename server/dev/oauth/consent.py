"""The fake consent page of Google and Microsoft. Any address signs in, without a password."""

from typing import Any
from urllib.parse import parse_qsl, urlencode, urlsplit

from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.utils.deprecation import MiddlewareMixin
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST

from dev.models import FakeGrant
from flipcrate.oauth.flows import CLIENTS
from flipcrate.oauth.models import OAuthProvider
from flipcrate.oauth.providers.base import AuthorizationRequest, MailGrant, Purpose

MAIL_SCOPES = {"https://www.googleapis.com/auth/gmail.readonly", "Mail.Read"}


class FakeConsentMiddleware(MiddlewareMixin):
    """Points each authorization URL that the API returns at the fake consent page."""

    def process_template_response(self, request: HttpRequest, response: Any) -> Any:
        if isinstance(response.data, dict) and "authorizationUrl" in response.data:
            query = urlsplit(response.data["authorizationUrl"]).query
            consent_url = request.build_absolute_uri(f"/dev/oauth/consent?{query}")
            response.data["authorizationUrl"] = consent_url
        return response


@csrf_exempt
def show_consent_page(request: HttpRequest) -> HttpResponse:
    redirect_uri = request.GET["redirect_uri"]
    if request.method == "GET":
        context = {
            "provider_name": "Google" if "/google/" in redirect_uri else "Microsoft",
            "address": request.GET.get("login_hint", ""),
            "has_mail_scope": bool(MAIL_SCOPES & set(request.GET["scope"].split())),
        }
        return render(request, "dev/consent.html", context)
    fields = {"state": request.GET["state"], "error": "access_denied"}
    if "allow" in request.POST:
        fields = give_consent(
            request.get_full_path(),
            address=request.POST["address"].lower(),
            is_mail_allowed="mail" in request.POST,
        )
    if request.GET.get("response_mode") == "form_post":
        return render(request, "dev/form_post.html", {"action": redirect_uri, "fields": fields})
    return redirect(f"{redirect_uri}?{urlencode(fields)}")


def show_return_page(request: HttpRequest) -> HttpResponse:
    return render(request, "dev/return.html")


@csrf_exempt
@require_POST
def revoke_consent(request: HttpRequest, address: str) -> HttpResponse:
    FakeGrant.objects.filter(address=address).delete()
    return HttpResponse(status=204)


def give_consent(
    authorization_url: str, *, address: str, is_mail_allowed: bool = True, **claim_overrides: Any
) -> dict[str, str]:
    """Return the parameters that the provider sends to the redirect URI."""
    parameters = dict(parse_qsl(urlsplit(authorization_url).query))
    scopes = set(parameters["scope"].split())
    grant = FakeGrant.objects.create(
        address=address,
        scope=" ".join(scopes if is_mail_allowed else scopes - MAIL_SCOPES | {"openid"}),
        parameters=parameters,
        claim_overrides=claim_overrides,
    )
    return {"state": parameters["state"], "code": str(grant.id)}


def create_mail_grant(*, provider: OAuthProvider, address: str) -> MailGrant:
    """Return working tokens for the fake mailbox of `address`, without a browser."""
    client = CLIENTS[provider]
    authorization = client.start_authorization(
        AuthorizationRequest(
            purpose=Purpose.READ_MAIL,
            state="development",
            redirect_uri="https://flipcrate.example/callback",
            login_hint=None,
        )
    )
    code = give_consent(authorization.url, address=address)["code"]
    return client.fetch_mail_grant(context=authorization.context, code=code)
