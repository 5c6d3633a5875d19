import pytest

from dev.mail.compose import FakeEmail, FakeItem
from dev.mail.delivery import deliver_email
from dev.models import FakeGrant
from dev.oauth.gmail import build_error
from flipcrate.inboxes.models import Credential, Inbox
from flipcrate.inboxes.scanning.runs import scan_until_done
from flipcrate.oauth.models import ConsentFlow
from flipcrate.sync.transactions import lock_team
from flipcrate.teams.models import Plan, Team
from tests.client import create_client
from tests.factories.inboxes import InboxFactory
from tests.oauth.browser import (
    approve_flow,
    complete_linking,
    complete_sign_in,
    get_parameters,
    start_linking,
)

ADDRESS = "drops@example.com"
ORDER_EMAIL = FakeEmail(kind="order", order_number="102001", items=[FakeItem("Booster Bundle")])
for_each_provider = pytest.mark.parametrize("provider", ["google", "microsoft"])


def link_inbox(owner, provider="google", *, inbox=None, address=ADDRESS, **consent):
    started_flow = start_linking(owner, provider, **({"inboxId": inbox["id"]} if inbox else {}))
    return complete_linking(owner, approve_flow(started_flow, address=address, **consent))


def rescan_inbox(owner, inbox):
    create_client(owner).post(f"/inboxes/{inbox['id']}/scan")
    scan_until_done(inbox["id"])


@pytest.mark.parametrize(
    ("provider", "expected_scopes"),
    [
        ("google", {"https://www.googleapis.com/auth/gmail.readonly"}),
        ("microsoft", {"Mail.Read", "openid", "profile", "email", "offline_access"}),
    ],
)
def test_only_read_scopes_are_requested(owner, provider, expected_scopes):
    assert set(get_parameters(start_linking(owner, provider))["scope"].split()) == expected_scopes


@pytest.mark.parametrize(
    ("provider", "inbox_provider"), [("google", "gmail"), ("microsoft", "outlook")]
)
def test_consent_links_the_account_address(owner, provider, inbox_provider):
    inbox = link_inbox(owner, provider, address="Drops@Example.com")

    assert (inbox["provider"], inbox["address"]) == (inbox_provider, ADDRESS)


@for_each_provider
def test_tokens_are_stored_encrypted(owner, provider):
    link_inbox(owner, provider)

    assert str(FakeGrant.objects.get().id) not in Credential.objects.get().ciphertext


@for_each_provider
def test_linking_twice_keeps_one_inbox(owner, provider):
    assert link_inbox(owner, provider)["id"] == link_inbox(owner, provider)["id"]


@for_each_provider
def test_partial_consent_links_nothing(owner, provider):
    assert link_inbox(owner, provider, is_mail_allowed=False)["code"] == "consent_partial"
    assert not Inbox.objects.exists()


def test_google_account_without_gmail_is_refused(owner, transport):
    transport.answer_next("/profile", build_error(status=400, reason="failedPrecondition"))

    assert link_inbox(owner)["code"] == "no_mailbox"


@for_each_provider
def test_withdrawn_consent_revokes_the_inbox(owner, provider):
    inbox = link_inbox(owner, provider)
    FakeGrant.objects.all().delete()

    rescan_inbox(owner, inbox)

    assert Inbox.objects.get().status == "revoked"


@for_each_provider
def test_reconnecting_keeps_the_inbox_and_its_orders(owner, provider):
    deliver_email(address=ADDRESS, email=ORDER_EMAIL)
    inbox = link_inbox(owner, provider)
    rescan_inbox(owner, inbox)
    order = owner.team.orders.get()
    FakeGrant.objects.all().delete()
    rescan_inbox(owner, inbox)

    rescan_inbox(owner, link_inbox(owner, provider, inbox=inbox))

    assert Inbox.objects.get(id=inbox["id"]).status == "active"
    assert owner.team.orders.get(inbox_id=inbox["id"]) == order


@for_each_provider
def test_reconnecting_suggests_the_inbox_address(owner, provider):
    started_flow = start_linking(owner, provider, inboxId=link_inbox(owner, provider)["id"])

    assert get_parameters(started_flow)["login_hint"] == ADDRESS


def test_reconnecting_with_another_account_is_refused(owner):
    result = link_inbox(owner, inbox=link_inbox(owner), address="other@example.com")

    assert result["code"] == "different_account"
    assert Inbox.objects.get().address == ADDRESS


def test_plan_limit_is_reported_before_consent(owner):
    link_inbox(owner)
    Team.objects.update(plan=Plan.FREE)

    assert start_linking(owner)["code"] == "plan_limit"


def test_reconnecting_is_allowed_at_the_plan_limit(owner):
    inbox = link_inbox(owner)
    Team.objects.update(plan=Plan.FREE)

    assert link_inbox(owner, inbox=inbox)["id"] == inbox["id"]


def test_helper_cannot_link(helper):
    assert start_linking(helper)["code"] == "not_allowed"


def test_inbox_of_another_team_cannot_be_reconnected(owner, other_team):
    assert start_linking(owner, inboxId=InboxFactory(team=other_team).id)["code"] == "not_found"


def test_another_owner_cannot_redeem(owner, other_team):
    body = approve_flow(start_linking(owner), address=ADDRESS)

    assert complete_linking(other_team.members.get(), body)["code"] == "consent_expired"


def test_inbox_flow_does_not_sign_in(owner):
    body = approve_flow(start_linking(owner, "microsoft"), address=ADDRESS)

    assert complete_sign_in(body)["code"] == "consent_expired"


def test_flow_is_deleted_with_its_team(owner):
    assert "flowSecret" in start_linking(owner)

    with lock_team(owner.team_id):
        owner.team.delete()

    assert not ConsentFlow.objects.exists()
