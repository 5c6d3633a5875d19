from dataclasses import replace

from tests.order_mail import (
    BUNDLE,
    ETB,
    FIRST_NUMBER,
    SECOND_NUMBER,
    build_cancellation,
    build_confirmation,
    build_delivery,
    build_notice,
    build_shipping,
    get_time,
    list_lots,
    scan_emails,
)


def list_package_states(team):
    return list(team.packages.order_by("shipped_at").values_list("tracking_number", "status"))


def scan_two_packages_of_unknown_contents(team):
    second = build_shipping(day=2, numbers=[SECOND_NUMBER])
    scan_emails(team, build_confirmation(), build_shipping(), second)


def test_delivery_email_delivers_the_only_open_package_and_stocks_the_order(team):
    scan_emails(team, build_confirmation(), build_shipping(), build_delivery())

    order = team.orders.get()
    assert (order.status, order.delivered_at) == ("delivered", get_time(4))
    assert list_package_states(team) == [(FIRST_NUMBER, "delivered")]
    assert list_lots(team) == [(ETB.title, 2, "in_stock")]


def test_delivered_package_of_a_split_shipment_stocks_only_its_lots(team):
    second = build_shipping(BUNDLE, day=2, numbers=[SECOND_NUMBER])
    scan_emails(team, build_confirmation(ETB, BUNDLE), build_shipping(ETB), second)

    scan_emails(team, build_delivery(BUNDLE))

    assert team.orders.get().status == "shipped"
    assert list_package_states(team) == [(FIRST_NUMBER, "in_transit"), (SECOND_NUMBER, "delivered")]
    assert list_lots(team) == [(ETB.title, 2, "incoming"), (BUNDLE.title, 4, "in_stock")]


def test_order_with_units_still_to_ship_is_not_delivered(team):
    scan_emails(team, build_confirmation(ETB, BUNDLE), build_shipping(ETB), build_delivery())

    assert team.orders.get().status == "shipped"


def test_canceling_the_unshipped_units_delivers_the_order(team):
    scan_emails(team, build_confirmation(ETB, BUNDLE), build_shipping(ETB), build_delivery())

    scan_emails(team, build_cancellation(BUNDLE, day=6))

    assert team.orders.get().status == "delivered"


def test_shipped_row_without_a_quantity_means_the_whole_line(team):
    shipping = build_shipping(replace(ETB, quantity=None))

    scan_emails(team, build_confirmation(), shipping, build_delivery())

    assert team.orders.get().status == "delivered"


def test_email_with_two_numbers_names_the_contents_of_neither_package(team):
    shipping = build_shipping(ETB, numbers=[FIRST_NUMBER, SECOND_NUMBER])

    scan_emails(team, build_confirmation(), shipping, build_notice("delivered"))

    assert team.packages.count() == 2
    assert list_lots(team) == [(ETB.title, 2, "incoming")]


def test_delivery_that_lists_everything_delivers_every_package(team):
    second = build_shipping(BUNDLE, day=2, numbers=[SECOND_NUMBER])
    scan_emails(team, build_confirmation(ETB, BUNDLE), build_shipping(ETB), second)

    scan_emails(team, build_delivery(ETB, BUNDLE))

    assert team.orders.get().status == "delivered"


def test_delivery_that_fits_two_open_packages_delivers_neither_and_needs_review(team):
    scan_two_packages_of_unknown_contents(team)

    scan_emails(team, build_delivery())

    assert not team.packages.filter(status="delivered").exists()
    assert team.orders.get().needs_review


def test_second_package_read_late_makes_the_delivery_ambiguous(team):
    scan_emails(team, build_confirmation(), build_shipping(), build_delivery())

    scan_emails(team, build_shipping(day=2, numbers=[SECOND_NUMBER]))

    order = team.orders.get()
    assert (order.status, order.needs_review) == ("shipped", True)


def test_earlier_carrier_delivery_leaves_one_open_package_for_the_delivery_email(team):
    scan_two_packages_of_unknown_contents(team)
    scan_emails(team, build_delivery(day=5))

    scan_emails(team, build_notice("delivered", day=3))

    order = team.orders.get()
    assert (order.status, order.needs_review) == ("delivered", False)


def test_emails_without_numbers_create_a_package_for_each_set_of_lines(team):
    first, second = build_shipping(ETB, numbers=[]), build_shipping(BUNDLE, day=2, numbers=[])

    scan_emails(team, build_confirmation(ETB, BUNDLE), first, second, build_delivery(ETB))

    assert list_package_states(team) == [("", "delivered"), ("", "in_transit")]


def test_later_email_supplies_the_number_of_the_same_package(team):
    scan_emails(team, build_confirmation(), build_shipping(numbers=[]))
    package_id = team.packages.get().id

    scan_emails(team, build_delivery(numbers=[FIRST_NUMBER]))

    assert team.packages.get().id == package_id
    assert list_package_states(team) == [(FIRST_NUMBER, "delivered")]


def test_repeated_delivery_email_creates_no_package(team):
    scan_emails(team, build_confirmation(), build_delivery(ETB), build_delivery(ETB, day=5))

    assert team.packages.get().delivered_at == get_time(4)


def test_rest_of_a_line_arrives_in_a_second_package(team):
    half = replace(ETB, quantity=1)

    scan_emails(team, build_confirmation(), build_delivery(half), build_delivery(half, day=5))

    assert list_package_states(team) == [("", "delivered"), ("", "delivered")]
    assert team.orders.get().status == "delivered"


def test_package_that_holds_two_orders_delivers_both(team):
    scan_emails(team, build_shipping(), build_shipping(order={"order_number": "555001"}))

    scan_emails(team, build_delivery())

    assert team.packages.count() == 1
    assert list(team.orders.values_list("status", flat=True)) == ["delivered", "delivered"]
