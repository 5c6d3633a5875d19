"""Sign-in without a code, for the preview panel and end-to-end tests."""

from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from flipcrate.accounts.serializers import SessionSerializer
from flipcrate.accounts.sessions import start_session
from flipcrate.api.fields import EmailAddressField
from flipcrate.api.serializers import CamelCaseSerializer, validate_input
from flipcrate.api.views import PublicView
from flipcrate.teams.models import Plan, Team

DEMO_TIME_ZONE = "America/New_York"
OWNER_EMAIL = "jordan@example.com"
HELPER_EMAIL = "priya@example.com"
PACKER_EMAIL = "sam@example.com"


class LoginSerializer(CamelCaseSerializer):
    email = EmailAddressField()
    plan = serializers.ChoiceField(Plan.choices, required=False)


class LoginView(PublicView):
    def post(self, request: Request) -> Response:
        fields = validate_input(LoginSerializer, request.data)
        session = start_session(email=fields["email"], time_zone=DEMO_TIME_ZONE)
        if "plan" in fields:
            Team.objects.filter(owner=session.user).update(plan=fields["plan"])
        return Response(SessionSerializer(session).data)
