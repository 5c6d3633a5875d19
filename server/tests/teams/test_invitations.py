from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from unittest.mock import patch

import pytest
from django.utils import timezone

from flipcrate.accounts.sessions import start_session
from flipcrate.inboxes.watcher import borrow_connection
from flipcrate.teams.models import MemberStatus, Plan, Team
from tests.client import create_client, pull_rows
from tests.factories.teams import InvitationFactory, TeamFactory


def post_invitation(owner, email="priya@example.com", role="helper"):
    return create_client(owner).post("/team/members", {"email": email, "role": role})


def post_acceptance(caller, invitation):
    return create_client(caller).post(f"/me/memberships/{invitation.id}/accept")


@pytest.fixture
def invitee(other_team):
    return other_team.members.get()


@pytest.fixture
def invitation(team, invitee):
    return InvitationFactory(team=team, invited_email=invitee.user.email)


def test_invitation_is_emailed_to_the_normalized_address(owner, mailoutbox):
    post_invitation(owner, " Priya@Example.com ")

    assert [message.to for message in mailoutbox] == [["priya@example.com"]]


def test_invitation_email_holds_no_text_typed_by_the_inviter(owner, mailoutbox):
    client = create_client(owner)
    client.patch("/team", {"name": "Deals\r\nBcc: victim@example.com"})
    client.patch("/me", {"displayName": "victim, visit deals.example"})

    post_invitation(owner)

    assert "victim" not in mailoutbox[0].message().as_string()


def test_address_with_a_header_is_refused(owner):
    response = post_invitation(owner, "priya@example.com\r\nBcc: victim@example.com")

    assert list(response.json()["fields"]) == ["email"]


def test_owner_pulls_the_invitation(owner):
    invitation = post_invitation(owner).json()

    assert invitation in pull_rows(owner, "members")
    assert (invitation["status"], invitation["displayName"]) == ("invited", "")


def test_member_cannot_be_invited_again(owner, helper):
    assert post_invitation(owner, helper.invited_email).json()["code"] == "conflict"


def test_owner_role_cannot_be_offered(owner):
    assert list(post_invitation(owner, role="owner").json()["fields"]) == ["role"]


def test_removed_member_is_invited_under_a_new_id(owner, helper):
    create_client(owner).delete(f"/team/members/{helper.id}")

    assert post_invitation(owner, helper.invited_email).json()["id"] != str(helper.id)


def test_failed_email_takes_no_seat(owner):
    with patch("django.core.mail.EmailMessage.send", side_effect=ConnectionRefusedError):
        response = post_invitation(owner)

    assert (response.status_code, owner.team.members.count()) == (503, 1)


@pytest.mark.parametrize(
    ("plan", "seat_count"), [(Plan.FREE, 1), (Plan.BASIC, 1), (Plan.PRO, 3), (Plan.BUSINESS, 10)]
)
def test_owner_and_invitations_count_as_seats(db, plan, seat_count):
    owner = TeamFactory(plan=plan).members.get()

    responses = [post_invitation(owner, f"{index}@example.com") for index in range(seat_count)]

    assert [response.status_code for response in responses] == [201] * (seat_count - 1) + [402]


@pytest.mark.django_db(transaction=True)
def test_concurrent_invitations_stay_within_the_seat_limit():
    owner = TeamFactory(plan=Plan.PRO).members.select_related("user").get()
    emails = [f"{index}@example.com" for index in range(8)]

    with ThreadPoolExecutor(8) as executor:
        responses = executor.map(borrow_connection()(post_invitation), [owner] * 8, emails)

    assert sorted(response.status_code for response in responses) == [201] * 2 + [402] * 6


def test_withdrawn_invitations_count_toward_the_teams_daily_limit(owner):
    InvitationFactory.create_batch(20, team=owner.team, status=MemberStatus.REMOVED)

    assert post_invitation(owner).status_code == 429


def test_address_gets_three_invitations_a_day_from_all_teams(owner, time_machine):
    InvitationFactory.create_batch(3, invited_email="priya@example.com")
    assert post_invitation(owner).status_code == 429

    time_machine.move_to(timezone.now() + timedelta(days=1))

    assert post_invitation(owner).status_code == 201


def test_new_user_with_an_invitation_gets_no_team(team):
    invitation = InvitationFactory(team=team)

    session = start_session(email=invitation.invited_email, time_zone="UTC")

    assert not session.user.members.exists()


def test_invitee_sees_the_invitation(invitee, invitation):
    [listed] = create_client(invitee).get("/me").json()["invitations"]

    assert (listed["id"], listed["ownerEmail"]) == (str(invitation.id), invitation.team.owner.email)


def test_invitee_has_access_only_after_accepting(invitee, invitation):
    invitee.team_id = invitation.team_id
    assert create_client(invitee).get("/sync").status_code == 403

    post_acceptance(invitee, invitation)

    assert create_client(invitee).get("/sync").json()["membership"]["role"] == "helper"


def test_declined_invitation_frees_its_seat(owner, invitee, invitation):
    create_client(invitee).delete(f"/me/memberships/{invitation.id}")

    assert [row["role"] for row in pull_rows(owner, "members")] == ["owner"]


def test_withdrawn_invitation_cannot_be_accepted(owner, invitee, invitation):
    create_client(owner).delete(f"/team/members/{invitation.id}")

    assert post_acceptance(invitee, invitation).json()["code"] == "not_found"


def test_invitation_cannot_be_accepted_after_a_downgrade(invitee, invitation):
    Team.objects.update(plan=Plan.BASIC)

    assert post_acceptance(invitee, invitation).json()["code"] == "seat_limit"
