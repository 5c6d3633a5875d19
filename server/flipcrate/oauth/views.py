from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.urls import reverse
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_http_methods
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from flipcrate.accounts.serializers import SessionSerializer
from flipcrate.api.serializers import validate_input
from flipcrate.api.views import OwnerView, PublicView, TeamRequest, get_client_address
from flipcrate.inboxes.serializers import InboxSerializer
from flipcrate.oauth.flows import FlowRequest, record_callback, start_flow
from flipcrate.oauth.linking import complete_inbox_flow, start_inbox_flow
from flipcrate.oauth.models import OAuthProvider
from flipcrate.oauth.serializers import (
    CallbackSerializer,
    CompleteFlowSerializer,
    CompleteSignInSerializer,
    SignInResultSerializer,
    StartedFlowSerializer,
    StartFlowSerializer,
    StartInboxFlowSerializer,
    VerifyIdentitySerializer,
)
from flipcrate.oauth.sign_in import complete_sign_in, verify_identity


class StartSignInView(PublicView):
    @extend_schema(request=StartFlowSerializer, responses=StartedFlowSerializer)
    def post(self, request: Request) -> Response:
        """Start signing in with Google or Microsoft."""
        fields = validate_input(StartFlowSerializer, request.data)
        started_flow = start_flow(request=build_flow_request(request, fields["provider"]))
        return Response(StartedFlowSerializer(started_flow).data)


class CompleteSignInView(PublicView):
    @extend_schema(request=CompleteSignInSerializer, responses=SignInResultSerializer)
    def post(self, request: Request) -> Response:
        """Redeem a sign-in for a session, or for an identity that needs an emailed code."""
        result = complete_sign_in(**validate_input(CompleteSignInSerializer, request.data))
        return Response(SignInResultSerializer(result).data)


class VerifyIdentityView(PublicView):
    @extend_schema(request=VerifyIdentitySerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        """Exchange a pending identity and a code from /auth/code for a session."""
        session = verify_identity(**validate_input(VerifyIdentitySerializer, request.data))
        return Response(SessionSerializer(session).data)


class StartInboxFlowView(OwnerView):
    @extend_schema(request=StartInboxFlowSerializer, responses=StartedFlowSerializer)
    def post(self, request: TeamRequest) -> Response:
        """Start linking or reconnecting a Gmail or Outlook inbox."""
        fields = validate_input(StartInboxFlowSerializer, request.data)
        started_flow = start_inbox_flow(
            request=build_flow_request(request, fields["provider"]),
            member=request.member,
            inbox_id=fields.get("inbox_id"),
        )
        return Response(StartedFlowSerializer(started_flow).data)


class CompleteInboxFlowView(OwnerView):
    @extend_schema(request=CompleteFlowSerializer, responses=InboxSerializer)
    def post(self, request: TeamRequest) -> Response:
        """Redeem the consent, link or reconnect its inbox, and start a scan."""
        fields = validate_input(CompleteFlowSerializer, request.data)
        return Response(InboxSerializer(complete_inbox_flow(member=request.member, **fields)).data)


# Microsoft posts the form from its own origin; `state` protects against forgery.
@csrf_exempt
@require_http_methods(["GET", "POST"])
def handle_callback(request: HttpRequest, provider: str) -> HttpResponse:
    """Receive the provider's answer in the browser, and return to the app, which reports errors."""
    serializer = CallbackSerializer(data=request.POST or request.GET)
    return_code = ""
    if serializer.is_valid():
        return_code = record_callback(provider=provider, **serializer.validated_data)
    # A page with a link, because browsers may block a redirect to an app without a tap.
    return_url = f"{settings.OAUTH_RETURN_URL}?returnCode={return_code}"
    return render(request, "oauth/return_to_app.html", {"return_url": return_url})


def build_flow_request(request: Request, provider: str) -> FlowRequest:
    return FlowRequest(
        provider=OAuthProvider(provider),
        redirect_uri=request.build_absolute_uri(reverse("oauth-callback", args=[provider])),
        client_address=get_client_address(request),
    )
