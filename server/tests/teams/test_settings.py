from datetime import date
from decimal import Decimal

import pytest

from flipcrate.teams.tasks import rebuild_stale_orders
from tests.client import create_client, pull_changes
from tests.factories.sales import SaleFactory
from tests.order_mail import build_confirmation, scan_emails


@pytest.fixture
def patch_team(owner, django_capture_on_commit_callbacks):
    def send_request(**fields):
        with django_capture_on_commit_callbacks(execute=True):
            return create_client(owner).patch("/team", fields)

    return send_request


def test_teammates_pull_the_new_settings(helper, patch_team):
    patch_team(name=" Reyes\n& Co ", currency="cad", timeZone="Asia/Tokyo")

    team = pull_changes(helper)["membership"]["team"]
    assert (team["name"], team["currency"], team["timeZone"]) == ("Reyes & Co", "CAD", "Asia/Tokyo")


def test_each_invalid_setting_is_refused_by_name(patch_team):
    response = patch_team(name=" ", currency="$", timeZone="Eastern")

    assert set(response.json()["fields"]) == {"name", "currency", "timeZone"}


def test_lot_has_a_cost_only_while_its_order_is_in_the_teams_currency(team, patch_team):
    scan_emails(team, build_confirmation(currency="USD"))

    patch_team(currency="CAD")
    assert team.inventory_items.get().unit_cost is None

    patch_team(currency="USD")
    assert team.inventory_items.get().unit_cost == Decimal("55.00")


def test_currency_change_keeps_typed_amounts(team, patch_team):
    SaleFactory(team=team, price=Decimal("30.00"), inventory_item__unit_cost=Decimal("10.00"))

    patch_team(currency="CAD")

    assert (team.sales.get().price, team.inventory_items.get().unit_cost) == (30, 10)


def test_time_zone_change_moves_a_purchase_date(team, patch_team):
    scan_emails(team, build_confirmation())

    patch_team(timeZone="Pacific/Auckland")

    assert team.inventory_items.get().purchased_on == date(2026, 11, 17)


def test_scheduled_task_rebuilds_orders_whose_queued_task_was_lost(owner):
    scan_emails(owner.team, build_confirmation(currency="USD"))
    # Outside `patch_team`, the on-commit callback that queues the task never runs.
    create_client(owner).patch("/team", {"currency": "CAD"})

    rebuild_stale_orders()

    assert owner.team.inventory_items.get().unit_cost is None
