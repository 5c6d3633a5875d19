from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import pytest

from flipcrate.api.errors import PlanLimitError
from flipcrate.inboxes.limits import apply_inbox_limit
from flipcrate.inboxes.services import pause_inbox, remove_inbox, resume_inbox
from flipcrate.inboxes.watcher import borrow_connection
from flipcrate.teams.models import Plan, Team
from tests.factories.inboxes import InboxFactory
from tests.mail import FAKE_ACCOUNT, link_account


def change_plan(team, plan):
    Team.objects.filter(id=team.id).update(plan=plan)
    apply_inbox_limit(team=team)


def list_statuses(team):
    return list(team.inboxes.order_by("created_at").values_list("status", flat=True))


def test_free_plan_refuses_a_second_inbox(team):
    change_plan(team, Plan.FREE)
    InboxFactory(team=team)

    with pytest.raises(PlanLimitError, match="includes 1 inbox"):
        link_account(team)


def test_reconnecting_needs_no_further_allowance(team):
    change_plan(team, Plan.FREE)

    assert link_account(team) == link_account(team)


@pytest.mark.django_db(transaction=True)
def test_concurrent_links_stay_within_the_limit(team):
    change_plan(team, Plan.BASIC)
    accounts = [replace(FAKE_ACCOUNT, address=f"{index}@example.com") for index in range(6)]

    with ThreadPoolExecutor(len(accounts)) as executor:
        futures = [
            executor.submit(borrow_connection()(link_account), team, account)
            for account in accounts
        ]

    assert sum(isinstance(future.exception(), PlanLimitError) for future in futures) == 3
    assert team.inboxes.count() == 3


def test_downgrade_pauses_the_newest_inboxes(team):
    InboxFactory.create_batch(3, team=team)

    change_plan(team, Plan.FREE)

    assert list_statuses(team) == ["active", "paused", "paused"]


def test_upgrade_resumes_only_what_the_plan_paused(team):
    inboxes = InboxFactory.create_batch(3, team=team)
    pause_inbox(team=team, inbox_id=inboxes[1].id)
    change_plan(team, Plan.FREE)

    change_plan(team, Plan.PRO)

    assert list_statuses(team) == ["active", "paused", "connecting"]


def test_inbox_over_the_limit_can_be_neither_resumed_nor_reconnected(team):
    InboxFactory(team=team)
    newest_inbox = link_account(team)
    change_plan(team, Plan.FREE)

    with pytest.raises(PlanLimitError):
        resume_inbox(team=team, inbox_id=newest_inbox.id)
    with pytest.raises(PlanLimitError):
        link_account(team)


def test_removing_an_inbox_resumes_the_next_one(team):
    inboxes = InboxFactory.create_batch(3, team=team)
    change_plan(team, Plan.FREE)

    remove_inbox(team=team, inbox_id=inboxes[0].id, delete_orders=False)

    assert list_statuses(team) == ["connecting", "paused"]
