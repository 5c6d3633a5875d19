import asyncio
from datetime import timedelta

import pytest
from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.utils import timezone

from flipcrate.sync.broadcast import get_member_group
from flipcrate.teams.models import Plan, Team
from tests.client import create_client, get_cursor, pull_changes
from tests.factories.teams import InvitationFactory, MemberFactory


def list_sync_statuses(*members):
    return [create_client(member).get("/sync").status_code for member in members]


def test_role_change_makes_the_next_pull_a_full_sync(owner, helper):
    cursor = get_cursor(helper)

    create_client(owner).patch(f"/team/members/{helper.id}", {"role": "packer"})

    page = pull_changes(helper, cursor)
    assert (page["requiresFullSync"], page["membership"]["role"]) == (True, "packer")


def test_removal_refuses_the_next_request(owner, helper):
    create_client(owner).delete(f"/team/members/{helper.id}")

    assert create_client(helper).get("/sync").json()["code"] == "not_a_member"


def test_member_who_leaves_is_pulled_as_a_deletion(owner, helper):
    cursor = get_cursor(owner)

    create_client(helper).delete(f"/me/memberships/{helper.id}")

    assert pull_changes(owner, cursor)["deletions"]["members"] == [str(helper.id)]


@pytest.mark.parametrize("method", ["patch", "delete"])
def test_role_change_and_removal_close_the_socket(
    owner, helper, method, django_capture_on_commit_callbacks
):
    layer = get_channel_layer()
    async_to_sync(layer.group_add)(get_member_group(helper.id), "socket")

    with django_capture_on_commit_callbacks(execute=True):
        getattr(create_client(owner), method)(f"/team/members/{helper.id}", {"role": "packer"})

    assert asyncio.run(asyncio.wait_for(layer.receive("socket"), 10)) == {"type": "revoke.access"}


@pytest.mark.parametrize(
    ("method", "path"),
    [("patch", "/team/members"), ("delete", "/team/members"), ("delete", "/me/memberships")],
)
def test_owner_cannot_be_demoted_or_removed(owner, method, path):
    response = getattr(create_client(owner), method)(f"{path}/{owner.id}", {"role": "helper"})

    assert response.json()["message"] == "A team’s owner can’t be changed or removed."


def test_downgrade_refuses_only_the_newest_members(owner):
    members = MemberFactory.create_batch(3, team=owner.team)

    Team.objects.update(plan=Plan.PRO)

    assert list_sync_statuses(owner, *members) == [200, 200, 200, 403]


def test_older_invitations_take_no_seat_from_a_member(team):
    InvitationFactory.create_batch(2, team=team)
    member = MemberFactory(team=team)

    Team.objects.update(plan=Plan.PRO)

    assert list_sync_statuses(member) == [200]


def test_expiry_refuses_a_member_with_the_reason(helper):
    Team.objects.update(plan_expires_at=timezone.now() - timedelta(seconds=1))
    client = create_client(helper)

    assert client.get("/sync").json()["code"] == "seat_limit"
    assert client.get("/me").json()["memberships"][0]["isOverSeatLimit"]


def test_removal_gives_the_seat_to_the_next_member(owner):
    oldest, _, newest = MemberFactory.create_batch(3, team=owner.team)
    Team.objects.update(plan=Plan.PRO)
    cursor = get_cursor(owner)

    create_client(owner).delete(f"/team/members/{oldest.id}")

    rows_by_id = {row["id"]: row for row in pull_changes(owner, cursor)["changes"]["members"]}
    assert rows_by_id[str(newest.id)]["isOverSeatLimit"] is False


def test_owner_pulls_a_members_new_name(owner, helper):
    cursor = get_cursor(owner)

    create_client(helper).patch("/me", {"displayName": " Priya\n Nair "})

    rows = pull_changes(owner, cursor)["changes"]["members"]
    assert "Priya Nair" in [row["displayName"] for row in rows]


def test_repeated_request_creates_one_own_team(helper):
    client = create_client(helper)

    client.post("/me/team", {"timeZone": "Europe/Berlin"})
    user = client.post("/me/team", {"timeZone": "Europe/Berlin"}).json()

    assert [membership["role"] for membership in user["memberships"]] == ["owner", "helper"]
