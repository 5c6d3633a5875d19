import pytest

from flipcrate.api.errors import RequestError
from flipcrate.packages.services import create_outbound_package
from flipcrate.sync.transactions import lock_team
from tests.client import push_mutation
from tests.factories.packages import PackageFactory
from tests.factories.places import PlaceFactory
from tests.factories.sales import SaleFactory
from tests.order_mail import (
    ETB,
    FIRST_NUMBER,
    HOME,
    SECOND_NUMBER,
    apply_change,
    build_confirmation,
    build_delivery,
    build_notice,
    build_shipping,
    list_alert_kinds,
    list_lots,
    scan_emails,
)


def add_package(member, **fields):
    return apply_change(member, "packages", "create", **{"trackingNumber": FIRST_NUMBER, **fields})


def add_outbound_package(team):
    with lock_team(team.id):
        sale = SaleFactory(team=team)
        return create_outbound_package(sale=sale, carrier="UPS", tracking_number=FIRST_NUMBER)


def test_added_package_has_a_normalized_number_and_a_detected_carrier(owner):
    row = add_package(owner, trackingNumber=" 1z 999 aa1 01 2345 6784 ", carrier="")

    assert (row["trackingNumber"], row["carrier"]) == ("1Z999AA10123456784", "UPS")
    assert (row["status"], row["events"]) == ("pending", [])


@pytest.mark.parametrize("number", [FIRST_NUMBER.lower(), " - "])
def test_duplicate_or_empty_number_is_rejected(owner, number):
    add_package(owner)

    result = push_mutation(owner, "packages", "create", trackingNumber=number)

    assert list(result["error"]["fields"]) == ["trackingNumber"]


def test_linked_package_ships_the_order_and_inherits_its_address(team, owner):
    scan_emails(team, build_confirmation())

    row = add_package(owner, orderIds=[str(team.orders.get().id)])

    assert (team.orders.get().status, row["destinationText"]) == ("shipped", HOME.text)


def test_unlinking_a_package_added_by_hand_restores_the_order(team, owner):
    scan_emails(team, build_confirmation())
    row = add_package(owner, orderIds=[str(team.orders.get().id)])

    apply_change(owner, "packages", "update", row["id"], orderIds=[])

    assert team.orders.get().status == "confirmed"


def test_unlinked_order_stays_unlinked(team, owner):
    scan_emails(team, build_shipping())
    apply_change(owner, "packages", "update", team.packages.get().id, orderIds=[])

    scan_emails(team, build_shipping(day=2))

    assert not team.packages.get().orders.exists()


def test_scanned_package_replaces_the_orders_package_without_a_number(team, owner):
    scan_emails(team, build_confirmation(), build_shipping(numbers=[]))

    add_package(owner, orderIds=[str(team.orders.get().id)], status="delivered")

    assert team.packages.get().tracking_number == FIRST_NUMBER
    assert list_lots(team) == [(ETB.title, 2, "in_stock")]


def test_number_given_to_a_package_merges_the_carriers_package_into_it(team, owner):
    scan_emails(team, build_shipping(numbers=[]), build_notice("delivered"))
    package = team.packages.get(tracking_number="")

    row = apply_change(owner, "packages", "update", package.id, trackingNumber=FIRST_NUMBER)

    assert team.packages.get() == package
    assert (row["status"], team.orders.get().status) == ("delivered", "delivered")


@pytest.mark.parametrize("number", [FIRST_NUMBER, SECOND_NUMBER])
def test_edited_number_matches_mail_under_either(team, owner, number):
    scan_emails(team, build_shipping())
    apply_change(owner, "packages", "update", team.packages.get().id, trackingNumber=SECOND_NUMBER)

    scan_emails(team, build_notice("delivered", number=number), build_delivery(numbers=[number]))

    package = team.packages.get()
    assert (package.tracking_number, package.status) == (SECOND_NUMBER, "delivered")


def test_marking_delivered_stocks_the_order_without_an_alert(team, owner):
    PlaceFactory(team=team)
    scan_emails(team, build_confirmation(), build_shipping())

    row = apply_change(owner, "packages", "update", team.packages.get().id, status="delivered")

    assert row["events"][0]["description"] == "Marked delivered"
    assert list_lots(team) == [(ETB.title, 2, "in_stock")]
    assert list_alert_kinds(team) == []


def test_user_can_undo_a_delivery(team, owner):
    scan_emails(team, build_confirmation(), build_shipping(), build_delivery())

    row = apply_change(owner, "packages", "update", team.packages.get().id, status="in_transit")

    assert (row["status"], row["deliveredAt"]) == ("in_transit", None)
    assert list_lots(team) == [(ETB.title, 2, "incoming")]


def test_deleted_number_can_be_added_and_tracked_again(team, owner):
    apply_change(owner, "packages", "delete", add_package(owner)["id"])
    add_package(owner)

    scan_emails(team, build_notice("delivered"))

    assert team.packages.get().status == "delivered"


def test_outbound_package_is_tracked_without_a_delivery_alert(team):
    PlaceFactory(team=team)
    add_outbound_package(team)

    scan_emails(team, build_notice("delivered", ship_to=HOME))

    assert team.packages.get().status == "delivered"
    assert list_alert_kinds(team) == []


def test_label_takes_over_the_package_that_a_carrier_email_created(team):
    scan_emails(team, build_notice("in_transit"))

    add_outbound_package(team)

    assert list(team.packages.values_list("direction", "status")) == [("outbound", "in_transit")]


def test_label_cannot_take_an_orders_number(team):
    scan_emails(team, build_shipping())

    with pytest.raises(RequestError, match="already tracking"):
        add_outbound_package(team)


def test_merged_package_keeps_the_reminder_of_its_duplicate(owner):
    package = PackageFactory(team=owner.team, tracking_number="", is_manual=True)
    duplicate = PackageFactory(team=owner.team)
    apply_change(owner, "reminders", "create", packageId=str(duplicate.id))

    apply_change(owner, "packages", "update", package.id, trackingNumber=duplicate.tracking_number)

    assert owner.team.reminders.get().package == package
