from dataclasses import replace

import pytest

from tests.client import push_mutation
from tests.order_mail import (
    BUNDLE,
    ETB,
    ORDER_NUMBER,
    apply_change,
    build_cancellation,
    build_confirmation,
    build_delivery,
    build_shipping,
    list_alert_kinds,
    list_lots,
    scan_emails,
)


@pytest.fixture
def order(team):
    scan_emails(team, build_confirmation())
    return team.orders.get()


def add_order(member, **fields):
    fields = {"retailer": "target", "orderedAt": "2026-11-16T15:00:00Z", **fields}
    return apply_change(member, "orders", "create", **fields)


def add_item(member, order_id, **fields):
    fields = {"title": "Trainer box", "quantity": 2, "unitPrice": "49.99", **fields}
    return apply_change(member, "orderItems", "create", orderId=str(order_id), **fields)


def test_order_added_by_hand_gets_a_total_and_lots(team, owner):
    row = add_order(owner, tax="8.00", shipping="6.00")

    add_item(owner, row["id"])

    assert (str(team.orders.get().total), row["currency"]) == ("113.98", "USD")
    assert str(team.inventory_items.get().unit_cost) == "56.99"


def test_order_added_as_delivered_is_in_stock(team, owner):
    add_item(owner, add_order(owner, status="delivered")["id"])

    assert list_lots(team) == [("Trainer box", 2, "in_stock")]


def test_emails_join_an_order_added_by_hand_without_doubling_its_item(team, owner):
    row = add_order(owner, orderNumber=f"#{ORDER_NUMBER}", status="confirmed", total=None)
    add_item(owner, row["id"], canceledQuantity=0)

    scan_emails(team, build_confirmation(), build_cancellation(replace(ETB, quantity=1)))

    assert team.orders.get().total == 110
    assert list_lots(team) == [("Trainer box", 1, "incoming")]


def test_duplicate_order_number_is_rejected(owner, order):
    fields = {"retailer": "TARGET", "orderNumber": ORDER_NUMBER, "orderedAt": "2026-11-16T15:00Z"}

    result = push_mutation(owner, "orders", "create", **fields)

    assert result["error"]["fields"] == {
        "orderNumber": f"You already have Target order {ORDER_NUMBER}."
    }
    assert result["row"] is None


def test_number_of_a_corrected_typo_is_free_for_another_order(team, owner):
    row = add_order(owner, orderNumber="555001")
    apply_change(owner, "orders", "update", row["id"], orderNumber="555002")

    add_order(owner, orderNumber="555001")

    assert team.orders.count() == 2


def test_edited_field_survives_later_emails_while_others_update(team, owner, order):
    row = apply_change(owner, "orders", "update", order.id, total="90.00", retailer="Target")

    scan_emails(team, build_confirmation(day=1, tax=7))

    order.refresh_from_db()
    assert (order.total, order.tax, team.inventory_items.get().unit_cost) == (90, 7, 45)
    assert (row["editedFields"], row["manuallyEdited"]) == (["total"], True)


@pytest.mark.parametrize(
    ("retailer", "number"), [("Target", ORDER_NUMBER), ("Target Plus", "5001")]
)
def test_edited_retailer_and_number_match_mail_under_either(team, owner, order, retailer, number):
    apply_change(owner, "orders", "update", order.id, retailer="Target Plus", orderNumber="5001")

    scan_emails(team, build_shipping(retailer=retailer, order={"order_number": number}))

    assert list(team.orders.values_list("order_number", "status")) == [("5001", "shipped")]


def test_renamed_item_still_matches_its_cancellation(team, owner):
    scan_emails(team, build_confirmation(ETB, BUNDLE))
    item = team.order_items.get(title=ETB.title)
    apply_change(owner, "orderItems", "update", item.id, title="Eevee box")

    scan_emails(team, build_cancellation(replace(ETB, quantity=1)))

    assert list_lots(team) == [("Eevee box", 1, "incoming"), (BUNDLE.title, 4, "incoming")]


def test_added_item_survives_later_emails(team, owner, order):
    add_item(owner, order.id, title="Sleeves", lineIndex=1)

    scan_emails(team, build_shipping(ETB), build_delivery())

    assert list_lots(team) == [(ETB.title, 2, "in_stock"), ("Sleeves", 2, "in_stock")]


@pytest.mark.parametrize("fields", [{"quantity": 0}, {"canceledQuantity": 3}, {"unitPrice": "-1"}])
def test_invalid_item_is_rejected_by_field(owner, order, fields):
    result = push_mutation(owner, "orderItems", "update", order.items.get().id, **fields)

    assert list(result["error"]["fields"]) == list(fields)


def test_order_marked_canceled_stays_canceled(team, owner, order):
    apply_change(owner, "orders", "update", order.id, status="canceled")

    scan_emails(team, build_shipping())

    assert team.orders.get().status == "canceled"
    assert (list_lots(team), list_alert_kinds(team)) == ([], [])


def test_marking_delivered_delivers_the_packages_and_stocks_the_lots(team, owner, order):
    scan_emails(team, build_shipping())

    apply_change(owner, "orders", "update", order.id, status="delivered")

    assert team.packages.get().status == "delivered"
    assert list_lots(team) == [(ETB.title, 2, "in_stock")]


def test_undoing_delivered_reopens_the_packages_and_lots(team, owner, order):
    scan_emails(team, build_shipping())
    apply_change(owner, "orders", "update", order.id, status="delivered")

    row = apply_change(owner, "orders", "update", order.id, status="shipped")

    assert (row["status"], team.packages.get().status) == ("shipped", "in_transit")
    assert list_lots(team) == [(ETB.title, 2, "incoming")]


def test_order_marked_shipped_is_still_delivered_by_an_email(team, owner, order):
    assert (
        apply_change(owner, "orders", "update", order.id, status="shipped")["status"] == "shipped"
    )

    scan_emails(team, build_delivery())

    assert team.orders.get().status == "delivered"


def test_reviewed_order_reopens_only_for_a_new_reason(team, owner):
    scan_emails(team, build_confirmation(needs_review=True))
    apply_change(owner, "orders", "update", team.orders.get().id, needsReview=False)

    scan_emails(team, build_shipping())
    assert not team.orders.get().needs_review

    scan_emails(team, build_cancellation(BUNDLE))
    assert team.orders.get().needs_review


@pytest.mark.parametrize(
    ("change", "undo"),
    [
        ({"status": "canceled"}, {"status": "confirmed"}),
        ({"isPersonal": True}, {"isPersonal": False}),
    ],
)
def test_canceled_or_personal_order_leaves_review_until_that_is_undone(team, owner, change, undo):
    scan_emails(team, build_confirmation(needs_review=True))
    order_id = team.orders.get().id

    assert not apply_change(owner, "orders", "update", order_id, **change)["needsReview"]
    assert apply_change(owner, "orders", "update", order_id, **undo)["needsReview"]


def test_retailer_rule_makes_only_that_retailers_later_orders_personal(team, owner, order):
    apply_change(owner, "retailerRules", "create", retailer="TARGET")

    later_order = build_confirmation(order_number="555001")
    scan_emails(team, build_shipping(), later_order, build_confirmation(retailer="Nike"))

    assert team.orders.get(is_personal=True).order_number == "555001"


def test_second_rule_for_a_retailer_replaces_the_first(team, owner):
    apply_change(owner, "retailerRules", "create", retailer="Target")

    row = apply_change(owner, "retailerRules", "create", retailer="target")

    assert str(team.retailer_rules.get().id) == row["id"]
