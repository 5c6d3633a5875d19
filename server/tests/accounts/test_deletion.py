import pytest
from django.apps import apps

from flipcrate.accounts.models import User
from flipcrate.accounts.sessions import start_session
from flipcrate.inboxes.credentials import decrypt_secret
from flipcrate.inboxes.models import InboxStatus
from flipcrate.teams.models import Team
from flipcrate.teams.tasks import purge_closed_teams
from tests.client import create_client, get_cursor, pull_changes
from tests.factories.full_team import create_row_per_entity
from tests.factories.inboxes import InboxFactory
from tests.factories.orders import OrderFactory
from tests.factories.teams import TeamFactory


@pytest.fixture
def delete_account(django_capture_on_commit_callbacks):
    """Also runs the tasks that the request queues."""

    def send_request(member):
        with django_capture_on_commit_callbacks(execute=True):
            assert create_client(member).delete("/me").status_code == 204

    return send_request


def count_rows():
    return {model._meta.label: model._base_manager.count() for model in apps.get_models()}


def test_owners_deletion_removes_every_row_of_only_their_team(other_team, delete_account):
    create_row_per_entity(other_team)
    expected_counts = count_rows()
    team = TeamFactory()
    owner = team.members.get()
    create_row_per_entity(team)
    start_session(email=team.owner.email, time_zone="UTC")

    delete_account(owner)

    assert count_rows() == expected_counts


def test_members_deletion_removes_only_that_member(helper, delete_account):
    create_row_per_entity(helper.team)
    expected_counts = count_rows()
    expected_counts["accounts.User"] -= 1
    expected_counts["teams.Member"] -= 1

    delete_account(helper)

    assert count_rows() == expected_counts


def test_owner_pulls_a_deleted_member_as_a_deletion(owner, helper, delete_account):
    cursor = get_cursor(owner)

    delete_account(helper)

    assert pull_changes(owner, cursor)["deletions"]["members"] == [str(helper.id)]


def test_teammate_loses_access_before_the_purge_and_keeps_their_account(owner, helper):
    create_client(owner).delete("/me")

    assert create_client(helper).get("/sync").json()["code"] == "not_a_member"
    assert list(User.objects.all()) == [helper.user]


def test_mail_access_ends_before_the_purge(owner):
    InboxFactory(team=owner.team)

    create_client(owner).delete("/me")

    inbox = owner.team.inboxes.get()
    assert inbox.status == InboxStatus.PAUSED
    assert decrypt_secret(inbox.credential_ref.ciphertext) == ""


def test_scheduled_purge_deletes_a_team_of_several_batches(owner, monkeypatch):
    monkeypatch.setattr("flipcrate.teams.deletion.BATCH_SIZE", 2)
    OrderFactory.create_batch(5, team=owner.team)
    create_client(owner).delete("/me")

    purge_closed_teams()

    assert not Team.objects.exists()


def test_refresh_tells_other_phones_that_the_account_was_deleted(owner, delete_account):
    tokens = start_session(email=owner.user.email, time_zone="UTC").tokens
    delete_account(owner)

    response = create_client().post("/auth/refresh", {"refreshToken": tokens.refresh_token})

    assert (response.status_code, response.json()["code"]) == (401, "account_deleted")
