from dataclasses import replace
from datetime import date
from decimal import Decimal
from uuid import uuid4

import pytest

from flipcrate.api.errors import RequestError
from flipcrate.orders.lots import add_order_lot, record_lot_deletion
from flipcrate.sync.transactions import lock_team
from tests.client import get_cursor, pull_changes
from tests.factories.sales import SaleFactory
from tests.order_mail import (
    BUNDLE,
    ETB,
    apply_change,
    build_cancellation,
    build_confirmation,
    build_delivery,
    build_shipping,
    list_lots,
    scan_emails,
)


def list_unit_costs(team):
    lots = team.inventory_items.order_by("order_item__line_index")
    return [lot.unit_cost and str(lot.unit_cost) for lot in lots]


def sell_units(team, quantity):
    SaleFactory(team=team, inventory_item=team.inventory_items.get(), quantity=quantity)


def add_lot(team, **fields):
    with lock_team(team.id):
        return add_order_lot(order_item=team.order_items.get(), lot_id=uuid4(), fields=fields)


def delete_lot(team):
    with lock_team(team.id):
        lot = team.inventory_items.get()
        record_lot_deletion(lot=lot)
        lot.delete()


def test_unit_cost_includes_tax_and_shipping(team):
    item = replace(ETB, unit_price=Decimal("49.99"))

    scan_emails(team, build_confirmation(item, total=Decimal("113.98")))

    assert list_unit_costs(team) == ["56.99"]


def test_total_is_allocated_by_value_and_rounded_half_up(team):
    amounts = {"total": Decimal("200.02"), "discount": Decimal(15), "gift_card": Decimal(50)}

    scan_emails(team, build_confirmation(ETB, BUNDLE, **amounts))

    assert list_unit_costs(team) == ["50.01", "25.00"]


def test_line_without_a_price_leaves_every_cost_unknown(team):
    scan_emails(team, build_confirmation(ETB, replace(BUNDLE, unit_price=None)))

    assert list_unit_costs(team) == [None, None]


def test_order_in_another_currency_keeps_it_and_has_no_cost(team):
    scan_emails(team, build_confirmation(currency="CAD"))

    assert team.orders.get().currency == "CAD"
    assert list_unit_costs(team) == [None]


def test_uncertain_amounts_give_a_cost_only_once_reviewed(team, owner):
    scan_emails(team, build_confirmation(needs_review=True))
    assert list_unit_costs(team) == [None]

    apply_change(owner, "orders", "update", team.orders.get().id, needsReview=False)

    assert list_unit_costs(team) == ["55.00"]


def test_purchase_date_is_in_the_teams_time_zone(team):
    team.time_zone = "America/Los_Angeles"

    scan_emails(team, build_confirmation(day=0.5))

    assert team.inventory_items.get().purchased_on == date(2026, 11, 16)


def test_edited_cost_survives_later_emails(team):
    scan_emails(team, build_confirmation())
    with lock_team(team.id):
        team.inventory_items.get().apply_user_edits(unit_cost=Decimal("41.00"))

    scan_emails(team, build_delivery())

    assert list_unit_costs(team) == ["41.00"]
    assert list_lots(team) == [(ETB.title, 2, "in_stock")]


def test_cancellation_keeps_a_lot_with_sales_and_warns(team):
    scan_emails(team, build_confirmation())
    sell_units(team, 1)

    scan_emails(team, build_cancellation())

    order = team.orders.get()
    assert (order.status, order.needs_review) == ("canceled", True)
    assert "already sold" in order.review_reason
    assert list_lots(team) == [(ETB.title, 2, "incoming")]


def test_partial_cancellation_keeps_the_units_that_were_sold(team):
    scan_emails(team, build_confirmation(BUNDLE))
    sell_units(team, 2)

    scan_emails(team, build_cancellation(replace(BUNDLE, quantity=3)))

    assert list_lots(team) == [(BUNDLE.title, 2, "incoming")]
    assert team.orders.get().needs_review


def test_cancellation_keeps_a_lot_with_a_write_off(team, owner):
    scan_emails(team, build_confirmation())
    fields = {
        "kind": "write_off",
        "quantity": 1,
        "adjustedOn": "2026-11-17",
        "recoveredAmount": "0",
    }
    lot_id = str(team.inventory_items.get().id)
    apply_change(owner, "inventoryAdjustments", "create", inventoryItemId=lot_id, **fields)

    scan_emails(team, build_cancellation())

    assert list_lots(team) == [(ETB.title, 2, "incoming")]


def test_sale_is_sent_again_when_an_email_completes_its_lots_title(team, owner):
    scan_emails(team, build_shipping(replace(ETB, title="Prismatic Evolut...")))
    sell_units(team, 1)
    cursor = get_cursor(owner)

    scan_emails(team, build_confirmation())

    assert pull_changes(owner, cursor)["changes"]["sales"][0]["title"] == ETB.title


def test_cancellation_of_the_order_keeps_lots_that_have_arrived(team):
    scan_emails(team, build_confirmation(ETB, BUNDLE), build_shipping(ETB), build_delivery())

    scan_emails(team, build_cancellation(day=6))

    assert list_lots(team) == [(ETB.title, 2, "in_stock")]


def test_personal_order_has_a_package_and_no_lots(team, owner):
    scan_emails(team, build_confirmation())
    apply_change(owner, "orders", "update", team.orders.get().id, isPersonal=True)

    scan_emails(team, build_shipping())

    assert team.packages.count() == 1
    assert list_lots(team) == []


def test_deleted_lot_stays_deleted(team):
    scan_emails(team, build_confirmation())
    delete_lot(team)

    scan_emails(team, build_delivery())

    assert list_lots(team) == []


def test_lot_added_again_follows_its_order(team):
    scan_emails(team, build_confirmation())
    delete_lot(team)
    add_lot(team, title=ETB.title, purchased_quantity=2, status="incoming", unit_cost=None)

    scan_emails(team, build_delivery())

    assert list_lots(team) == [(ETB.title, 2, "in_stock")]
    assert list_unit_costs(team) == ["55.00"]


def test_lot_added_to_a_personal_order_remains(team, owner):
    scan_emails(team, build_confirmation())
    apply_change(owner, "orders", "update", team.orders.get().id, isPersonal=True)
    add_lot(team)

    scan_emails(team, build_delivery())

    assert list_lots(team) == [(ETB.title, 2, "in_stock")]


def test_added_lot_replaces_an_untouched_automatic_one(team):
    scan_emails(team, build_confirmation())

    lot = add_lot(team)

    assert team.inventory_items.get() == lot


def test_added_lot_does_not_double_one_with_sales(team):
    scan_emails(team, build_confirmation())
    sell_units(team, 1)

    with pytest.raises(RequestError, match="already in your inventory"):
        add_lot(team)
