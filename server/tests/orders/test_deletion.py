import pytest

from tests.factories.sales import SaleFactory
from tests.order_mail import (
    BUNDLE,
    ETB,
    FIRST_NUMBER,
    ORDER_NUMBER,
    SECOND_NUMBER,
    apply_change,
    build_cancellation,
    build_confirmation,
    build_delivery,
    build_notice,
    build_shipping,
    create_inbox,
    list_lots,
    scan_emails,
    unlink_inbox,
)


def count_rows(team):
    return [rows.count() for rows in (team.orders, team.packages, team.inventory_items)]


def test_deleted_order_stays_deleted_with_its_package_and_lots(team, owner):
    scan_emails(team, build_confirmation(), build_shipping())
    apply_change(owner, "orders", "delete", team.orders.get().id)

    scan_emails(team, build_confirmation(), build_delivery(), build_notice("delivered"))

    assert count_rows(team) == [0, 0, 0]


def test_deleted_order_keeps_a_lot_with_sales(team, owner):
    scan_emails(team, build_confirmation(ETB, BUNDLE))
    SaleFactory(team=team, inventory_item=team.inventory_items.get(title=ETB.title))

    apply_change(owner, "orders", "delete", team.orders.get().id)

    assert list_lots(team) == [(ETB.title, 2, "incoming")]


def test_deleted_order_keeps_a_package_that_holds_another(team, owner):
    scan_emails(team, build_shipping(), build_shipping(order={"order_number": "555001"}))

    apply_change(owner, "orders", "delete", team.orders.get(order_number=ORDER_NUMBER).id)

    assert team.packages.get().orders.get().order_number == "555001"


def test_deleted_order_added_again_by_hand_regains_its_emails(team, owner):
    scan_emails(team, build_confirmation())
    apply_change(owner, "orders", "delete", team.orders.get().id)
    fields = {"retailer": "Target", "orderNumber": ORDER_NUMBER, "orderedAt": "2026-11-16T15:00Z"}

    row = apply_change(owner, "orders", "create", **fields)

    assert row["total"] == "110.00"


def test_deleted_item_stays_deleted(team, owner):
    scan_emails(team, build_confirmation(ETB, BUNDLE))
    apply_change(owner, "orderItems", "delete", team.order_items.get(title=BUNDLE.title).id)

    scan_emails(team, build_shipping(ETB, BUNDLE))

    assert team.order_items.count() == 1
    assert list_lots(team) == [(ETB.title, 2, "incoming")]


@pytest.mark.parametrize("numbers", [[FIRST_NUMBER], []])
def test_deleted_package_stays_deleted_and_its_order_is_still_delivered(team, owner, numbers):
    scan_emails(team, build_confirmation(), build_shipping(numbers=numbers))
    apply_change(owner, "packages", "delete", team.packages.get().id)

    scan_emails(team, build_shipping(numbers=numbers), build_delivery(numbers=numbers))

    assert not team.packages.exists()
    assert team.orders.get().status == "delivered"


@pytest.mark.parametrize(("items", "status"), [([ETB], "delivered"), ([ETB, BUNDLE], "shipped")])
def test_deleting_a_delivered_package_keeps_its_lots_in_stock(team, owner, items, status):
    scan_emails(team, build_confirmation(*items), build_shipping(ETB), build_notice("delivered"))

    apply_change(owner, "packages", "delete", team.packages.get().id)

    assert team.orders.get().status == status
    assert list_lots(team)[0] == (ETB.title, 2, "in_stock")


def test_inbox_deletion_removes_its_emails_orders_packages_and_lots(team):
    notice = build_notice("in_transit", number=SECOND_NUMBER)
    scan_emails(team, build_confirmation(), build_shipping(), notice)

    unlink_inbox(team.inboxes.get())

    assert count_rows(team) == [0, 0, 0]
    assert not team.source_emails.exists()


def test_inbox_deletion_keeps_an_order_that_another_inbox_mentions(team):
    first_inbox, second_inbox = create_inbox(team), create_inbox(team)
    scan_emails(team, build_confirmation(), build_cancellation(), inbox=first_inbox)
    scan_emails(team, build_confirmation(), inbox=second_inbox)

    unlink_inbox(first_inbox)

    order = team.orders.get()
    assert (order.inbox, order.status) == (second_inbox, "confirmed")


def test_orders_return_with_the_inbox_and_take_back_their_sold_lots(team):
    scan_emails(team, build_confirmation(), build_shipping())
    lot = team.inventory_items.get()
    SaleFactory(team=team, inventory_item=lot)
    unlink_inbox(team.inboxes.get())

    scan_emails(team, build_confirmation(), build_shipping())

    assert count_rows(team) == [1, 1, 1]
    assert team.order_items.get().lot == lot


def test_sold_lot_keeps_its_cost_when_its_order_returns_without_a_total(team):
    scan_emails(team, build_confirmation())
    SaleFactory(team=team, inventory_item=team.inventory_items.get())
    unlink_inbox(team.inboxes.get())

    scan_emails(team, build_shipping(ETB))

    assert team.inventory_items.get().unit_cost == 55


def test_kept_orders_are_not_doubled_when_the_inbox_returns(team):
    emails = [build_confirmation(), build_shipping(numbers=[]), build_delivery()]
    scan_emails(team, *emails)
    unlink_inbox(team.inboxes.get(), delete_orders=False)

    scan_emails(team, *emails)

    assert count_rows(team) == [1, 1, 1]
    assert team.orders.get().inbox == team.inboxes.get()
