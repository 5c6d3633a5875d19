from datetime import date

import pytest

from flipcrate.parsing.results import ParsedAddress
from tests.client import pull_rows
from tests.factories.places import PlaceFactory
from tests.order_mail import (
    ETB,
    HOME,
    build_confirmation,
    build_delivery,
    build_notice,
    build_shipping,
    create_inbox,
    get_time,
    list_alert_kinds,
    list_lots,
    scan_emails,
)


@pytest.fixture
def home(team):
    return PlaceFactory(team=team)


def test_carrier_emails_alone_deliver_a_package_and_alert(team, home):
    scan_emails(team, build_notice("in_transit", day=1, ship_to=HOME))

    scan_emails(team, build_notice("delivered"))

    package = team.packages.get()
    assert (package.carrier, package.status, package.place) == ("UPS", "delivered", home)
    assert list_alert_kinds(team) == ["delivery"]


def test_carrier_email_moves_the_order_and_its_lots(team):
    scan_emails(team, build_confirmation(), build_shipping())

    scan_emails(team, build_notice("delivered"))

    assert team.orders.get().status == "delivered"
    assert list_lots(team) == [(ETB.title, 2, "in_stock")]


def test_older_event_overrides_neither_status_nor_eta(team):
    scan_emails(team, build_notice("exception", day=3, eta=date(2026, 11, 23)))

    scan_emails(team, build_notice("in_transit", day=1, eta=date(2026, 11, 20)))

    package = team.packages.get()
    assert (package.status, package.eta) == ("exception", date(2026, 11, 23))
    assert package.last_event_at == get_time(3)


def test_late_shipping_email_does_not_undo_a_delivery(team):
    scan_emails(team, build_notice("delivered", day=3), build_shipping(day=4))

    assert team.packages.get().status == "delivered"


def test_package_out_for_delivery_is_due_that_day(team):
    scan_emails(team, build_shipping(eta=date(2026, 11, 25)), build_notice("out_for_delivery"))

    assert team.packages.get().eta == date(2026, 11, 19)


def test_timeline_is_newest_first_without_duplicates(team, owner):
    notice = build_notice("delivered")

    scan_emails(team, notice, build_shipping(), notice)

    [package] = pull_rows(owner, "packages")
    assert [event["code"] for event in package["events"]] == ["delivered", "in_transit"]


def test_delivery_reported_by_retailer_and_carrier_alerts_once(team, home):
    scan_emails(team, build_notice("delivered"), build_confirmation(), build_shipping())

    scan_emails(team, build_delivery())

    assert list_alert_kinds(team) == ["delivery"]


def test_delivery_to_another_address_raises_no_alert(team, home):
    address = ParsedAddress(text="9 Elm St, Dayton, OH 45402", postal_code="45402")

    scan_emails(team, build_confirmation(ship_to=address), build_delivery())

    assert list_alert_kinds(team) == []


def test_store_pickup_in_the_zip_code_of_a_place_is_not_delivered_to_it(team, home):
    scan_emails(team, build_confirmation(), build_delivery(is_store_pickup=True))

    package = team.packages.get()
    assert (package.is_store_pickup, package.place) == (True, None)
    assert list_alert_kinds(team) == []


@pytest.mark.parametrize("status", ["delivered", "exception"])
def test_mail_that_predates_the_link_raises_no_alert(team, home, status):
    inbox = create_inbox(team, linked_on_day=5)

    scan_emails(team, build_notice(status, ship_to=HOME), inbox=inbox)

    assert list_alert_kinds(team) == []


def test_exception_alerts_once_a_day(team):
    for day in (2, 2.1, 3):
        scan_emails(team, build_notice("exception", day=day))

    assert list_alert_kinds(team) == ["exception", "exception"]
