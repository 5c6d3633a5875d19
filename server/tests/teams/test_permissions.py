from rest_framework.response import Response
from rest_framework.test import APIRequestFactory, force_authenticate
from rest_framework.views import APIView

from flipcrate.teams.models import MemberStatus
from tests.client import create_client
from tests.factories.teams import MemberFactory


class UndeclaredView(APIView):
    def get(self, request):
        return Response()


def test_view_without_allowed_roles_denies_the_owner(owner):
    request = APIRequestFactory().get("/", headers={"X-Team-Id": str(owner.team_id)})
    force_authenticate(request, owner.user)

    assert UndeclaredView.as_view()(request).status_code == 403


def test_request_without_a_token_answers_401():
    assert create_client().get("/sync").status_code == 401


def test_request_for_another_team_answers_403(owner, other_team):
    owner.team_id = other_team.id

    response = create_client(owner).get("/sync")

    assert (response.status_code, response.json()["code"]) == (403, "not_a_member")


def test_removed_member_is_refused(team):
    member = MemberFactory(team=team, status=MemberStatus.REMOVED)

    assert create_client(member).get("/sync").json()["code"] == "not_a_member"
