from dataclasses import replace

import pytest

from flipcrate.parsing.results import ParsedItem
from tests.order_mail import (
    BUNDLE,
    ETB,
    FIRST_NUMBER,
    SECOND_NUMBER,
    apply_change,
    build_cancellation,
    build_confirmation,
    build_shipping,
    create_inbox,
    get_time,
    list_alert_kinds,
    list_lots,
    scan_emails,
)

SIZE_10 = replace(ETB, title="Air Max 270", variant="10", sku="AH8050-10", quantity=1)
SIZE_10_5 = replace(SIZE_10, variant="10.5", sku="AH8050-105")


def list_canceled_quantities(team):
    return list(team.order_items.order_by("line_index").values_list("canceled_quantity", flat=True))


def test_email_without_lines_cancels_the_order_removes_its_lots_and_alerts(team):
    scan_emails(team, build_confirmation())

    scan_emails(team, build_cancellation())

    order = team.orders.get()
    assert (order.status, order.canceled_at) == ("canceled", get_time(2))
    assert order.has_new_cancellation
    assert list_lots(team) == []
    assert list_alert_kinds(team) == ["cancellation"]


def test_partial_cancellation_shrinks_the_lot_and_keeps_its_cost(team):
    scan_emails(team, build_confirmation(BUNDLE), build_cancellation(replace(BUNDLE, quantity=1)))

    lot = team.inventory_items.get()
    assert (lot.purchased_quantity, str(lot.unit_cost)) == (3, "27.50")
    assert team.orders.get().status == "confirmed"


def test_order_is_canceled_when_no_unit_is_left(team):
    scan_emails(team, build_confirmation(ETB, BUNDLE), build_cancellation(ETB))

    scan_emails(team, build_cancellation(BUNDLE, day=3))

    assert team.orders.get().status == "canceled"
    assert list_alert_kinds(team) == ["cancellation", "cancellation"]


@pytest.mark.parametrize("quantity", [None, 0, 1])
def test_rows_in_one_email_add_up_and_count_at_least_one_unit(team, quantity):
    row = replace(BUNDLE, quantity=quantity)

    scan_emails(team, build_confirmation(BUNDLE), build_cancellation(row, row))

    assert list_canceled_quantities(team) == [2]


def test_restated_cancellation_adds_no_units_and_no_alert(team):
    row = replace(BUNDLE, quantity=1)
    scan_emails(team, build_confirmation(BUNDLE), build_cancellation(row))

    scan_emails(team, build_shipping(day=3, order={"canceled_items": (row,)}))

    assert list_canceled_quantities(team) == [1]
    assert list_alert_kinds(team) == ["cancellation"]


@pytest.mark.parametrize(
    "row",
    [
        ParsedItem(title="NIKE AM270 BLK", sku="ah8050 105"),
        ParsedItem(title="AIR MAX 270", variant="Size 10.5"),
        ParsedItem(title="Nike Air Max 270 Men's Shoes", variant="10.5"),
    ],
)
def test_row_matches_by_sku_then_title_and_variant(team, row):
    scan_emails(team, build_confirmation(SIZE_10, SIZE_10_5), build_cancellation(row))

    assert list_canceled_quantities(team) == [0, 1]


@pytest.mark.parametrize("title", ["Air Max 270", "Dunk Low"])
def test_row_that_fits_several_lines_or_none_cancels_nothing_and_needs_review(team, title):
    cancellation = build_cancellation(ParsedItem(title=title))

    scan_emails(team, build_confirmation(SIZE_10, SIZE_10_5), cancellation)

    assert list_canceled_quantities(team) == [0, 0]
    assert team.orders.get().needs_review
    assert list_alert_kinds(team) == ["cancellation"]


def test_partial_cancellation_with_unread_lines_cancels_nothing_and_needs_review(team):
    scan_emails(team, build_confirmation(), build_cancellation(needs_review=True))

    order = team.orders.get()
    assert (order.status, order.needs_review) == ("confirmed", True)
    assert list_alert_kinds(team) == ["cancellation"]


def test_rows_without_sizes_cancel_every_size_when_they_cover_all(team):
    row = ParsedItem(title="Air Max 270")

    scan_emails(team, build_confirmation(SIZE_10, SIZE_10_5), build_cancellation(row, row))

    assert team.orders.get().status == "canceled"


def test_cancellation_read_first_becomes_partial_with_the_confirmation(team):
    scan_emails(team, build_cancellation(ETB))
    assert team.orders.get().status == "canceled"

    scan_emails(team, build_confirmation(ETB, BUNDLE))

    assert team.orders.get().status == "confirmed"
    assert list_lots(team) == [(BUNDLE.title, 4, "incoming")]
    assert list_alert_kinds(team) == ["cancellation"]


@pytest.mark.parametrize("numbers", [[FIRST_NUMBER], [FIRST_NUMBER, SECOND_NUMBER]])
def test_shipped_and_canceled_units_of_one_line_add_up_without_a_confirmation(team, numbers):
    scan_emails(team, build_shipping(ETB, numbers=numbers, order={"canceled_items": (ETB,)}))

    assert team.order_items.values_list("quantity", "canceled_quantity").get() == (4, 2)
    assert team.orders.get().status == "shipped"


def test_later_shipment_shows_that_a_cancellation_without_a_confirmation_was_partial(team):
    scan_emails(team, build_cancellation(ETB, total=110), build_shipping(day=3))

    order = team.orders.get()
    assert (order.status, order.total, order.needs_review) == ("shipped", None, True)


def test_cancellation_that_predates_the_link_is_not_new(team):
    scan_emails(team, build_cancellation(), inbox=create_inbox(team, linked_on_day=5))

    assert not team.orders.get().has_new_cancellation
    assert list_alert_kinds(team) == []


def test_opened_cancellation_stays_cleared(team, owner):
    scan_emails(team, build_cancellation())
    apply_change(owner, "orders", "update", team.orders.get().id, hasNewCancellation=False)

    scan_emails(team, build_confirmation(), build_cancellation())

    assert not team.orders.get().has_new_cancellation


@pytest.mark.parametrize("rows", [(), (ETB,)])
def test_undone_cancellation_survives_a_rescan_and_the_order_moves_on(team, owner, rows):
    scan_emails(team, build_confirmation(), build_cancellation(*rows))
    apply_change(owner, "orders", "update", team.orders.get().id, status="confirmed")

    scan_emails(team, build_cancellation(*rows), build_shipping(day=3))

    assert team.orders.get().status == "shipped"
    assert list_lots(team) == [(ETB.title, 2, "incoming")]


def test_new_cancellation_applies_after_an_undo(team, owner):
    scan_emails(team, build_confirmation(), build_cancellation())
    apply_change(owner, "orders", "update", team.orders.get().id, status="confirmed")

    scan_emails(team, build_cancellation(day=3))

    assert team.orders.get().status == "canceled"
    assert list_alert_kinds(team) == ["cancellation", "cancellation"]


def test_undoing_the_users_cancellation_keeps_the_retailers_partial_one(team, owner):
    scan_emails(team, build_confirmation(ETB, BUNDLE), build_cancellation(ETB))
    apply_change(owner, "orders", "update", team.orders.get().id, status="canceled")

    apply_change(owner, "orders", "update", team.orders.get().id, status="confirmed")

    assert list_lots(team) == [(BUNDLE.title, 4, "incoming")]


def test_undoing_a_line_restores_its_lot_and_the_order(team, owner):
    scan_emails(team, build_confirmation(), build_cancellation(ETB))

    apply_change(owner, "orderItems", "update", team.order_items.get().id, canceledQuantity=0)

    assert team.orders.get().status == "confirmed"
    assert list_lots(team) == [(ETB.title, 2, "incoming")]
