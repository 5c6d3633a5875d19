import json
from datetime import UTC, datetime, timedelta
from unittest.mock import patch

import pytest
from django.core.management import CommandError, call_command

from dev.billing import FakeReceiptBackend
from flipcrate.api.errors import PlanLimitError
from flipcrate.teams.models import Plan, PlanPeriod
from flipcrate.teams.plans import check_paid_plan, get_current_plan
from flipcrate.teams.receipts import Entitlement, StoreUnreachableError
from flipcrate.teams.tasks import refresh_plans
from tests.client import create_client
from tests.factories.inboxes import InboxFactory
from tests.factories.teams import TeamFactory

EXPIRES_AT = datetime(2100, 1, 1, tzinfo=UTC)
RENEWED_ENTITLEMENT = Entitlement(
    subscription_id="1",
    plan=Plan.PRO,
    period=PlanPeriod.YEAR,
    expires_at=EXPIRES_AT + timedelta(days=365),
)


@pytest.fixture
def team(db, settings):
    settings.RECEIPT_BACKEND = "dev.billing.FakeReceiptBackend"
    return TeamFactory(plan=Plan.FREE)


def post_receipt(owner, **fields):
    receipt = {"subscriptionId": "1", "plan": "pro", "period": "year", "expiresAt": str(EXPIRES_AT)}
    return create_client(owner).post("/plan/verify", {"receipt": json.dumps(receipt | fields)})


def read_plan(team):
    team.refresh_from_db()
    return get_current_plan(team)


def patch_store(**behavior):
    return patch.object(FakeReceiptBackend, "verify_receipt", **behavior)


def list_paused_flags(team):
    return list(team.inboxes.order_by("created_at").values_list("is_paused_by_plan", flat=True))


def test_receipt_sets_the_plan_period_and_expiry(owner):
    team = post_receipt(owner).json()

    assert (team["plan"], team["planPeriod"]) == ("pro", "year")
    assert team["planExpiresAt"] == "2100-01-01T00:00:00Z"


@pytest.mark.parametrize(
    ("fields", "code"),
    [
        ({"plan": "gold"}, "receipt_refused"),
        ({"expiresAt": "2020-01-01T00:00Z"}, "receipt_expired"),
    ],
)
def test_unusable_receipt_changes_nothing(owner, fields, code):
    assert post_receipt(owner, **fields).json()["code"] == code
    assert read_plan(owner.team) == Plan.FREE


def test_every_receipt_is_refused_without_a_backend(owner, settings):
    settings.RECEIPT_BACKEND = ""

    assert post_receipt(owner).json()["code"] == "receipt_refused"


def test_unreachable_store_answers_503(owner):
    with patch_store(side_effect=StoreUnreachableError):
        assert post_receipt(owner).status_code == 503


def test_team_can_restore_its_own_receipt(owner):
    post_receipt(owner)

    assert post_receipt(owner).status_code == 200


def test_receipt_serves_one_team(owner, other_team):
    post_receipt(other_team.members.get())

    assert post_receipt(owner).json()["code"] == "receipt_in_use"
    assert read_plan(owner.team) == Plan.FREE


def test_receipt_of_a_deleted_account_can_be_restored(owner, other_team):
    previous_owner = other_team.members.get()
    post_receipt(previous_owner)

    create_client(previous_owner).delete("/me")

    assert post_receipt(owner).status_code == 200


def test_expiry_pauses_the_newest_inboxes_without_a_request(owner, time_machine):
    post_receipt(owner)
    InboxFactory.create_batch(3, team=owner.team)
    time_machine.move_to(EXPIRES_AT)

    refresh_plans()

    assert list_paused_flags(owner.team) == [False, True, True]


def test_upgrade_resumes_the_inboxes_that_a_downgrade_paused(owner):
    InboxFactory.create_batch(4, team=owner.team)
    post_receipt(owner, plan="basic")
    assert list_paused_flags(owner.team) == [False, False, False, True]

    post_receipt(owner, plan="pro")

    assert not any(list_paused_flags(owner.team))


def test_renewal_extends_the_plan_before_it_expires(owner, time_machine):
    post_receipt(owner)
    time_machine.move_to(EXPIRES_AT - timedelta(minutes=30))

    with patch_store(return_value=RENEWED_ENTITLEMENT):
        refresh_plans()

    time_machine.move_to(EXPIRES_AT)
    assert read_plan(owner.team) == Plan.PRO


def test_renewal_after_a_store_outage_restores_the_plan(owner, time_machine):
    post_receipt(owner)
    time_machine.move_to(EXPIRES_AT)
    with patch_store(side_effect=StoreUnreachableError):
        refresh_plans()

    with patch_store(return_value=RENEWED_ENTITLEMENT):
        refresh_plans()

    assert read_plan(owner.team) == Plan.PRO


def test_backend_defect_does_not_stop_downgrades(team, owner, time_machine):
    post_receipt(owner)
    time_machine.move_to(EXPIRES_AT)

    with patch_store(side_effect=KeyError):
        refresh_plans()

    team.refresh_from_db()
    assert team.plan == Plan.FREE


def test_paid_feature_is_refused_from_the_expiry(db, time_machine):
    team = TeamFactory(plan=Plan.BASIC, plan_expires_at=EXPIRES_AT)
    check_paid_plan(team=team, feature_name="shipping labels")

    time_machine.move_to(EXPIRES_AT)

    with pytest.raises(PlanLimitError, match="shipping labels"):
        check_paid_plan(team=team, feature_name="shipping labels")


def test_set_plan_command_finds_the_team_by_its_owner(team):
    call_command("set_plan", team.owner.email.upper(), "Business", "--expires", "2100-01-01")

    assert (read_plan(team), team.plan_expires_at) == (Plan.BUSINESS, EXPIRES_AT)


def test_set_plan_command_names_an_unknown_address(db):
    with pytest.raises(CommandError, match="email=nobody@"):
        call_command("set_plan", "nobody@example.com", "pro")


def test_set_plan_command_refuses_a_past_expiry(team):
    with pytest.raises(CommandError, match="expires=2020-01-01"):
        call_command("set_plan", team.owner.email, "pro", "--expires", "2020-01-01")
