from dataclasses import replace
from decimal import Decimal

import msgspec
from django.db import connection
from django.test.utils import CaptureQueriesContext

from flipcrate.orders.ingestion import apply_source_emails
from flipcrate.parsing.results import EmailKind
from flipcrate.sync.transactions import lock_team
from tests.client import get_cursor, pull_changes
from tests.factories.inboxes import SourceEmailFactory
from tests.order_mail import (
    BUNDLE,
    ETB,
    FIRST_NUMBER,
    HOME,
    ORDER_NUMBER,
    ORDERED_AT,
    SECOND_NUMBER,
    build_cancellation,
    build_confirmation,
    build_delivery,
    build_email,
    build_notice,
    build_refund,
    build_shipping,
    create_inbox,
    get_time,
    list_lots,
    scan_emails,
)


def parse_again(team, source_email, parsed):
    with lock_team(team.id):
        emails = team.source_emails.filter(id=source_email.id)
        emails.update(parse_result=msgspec.to_builtins(parsed), parsed_kind=parsed.kind)
        apply_source_emails(team=team, source_emails=list(emails))


def count_scan_queries(team, order_count):
    inbox = create_inbox(team, linked_on_day=30)
    emails = []
    for number in map(str, range(5000, 5000 + order_count)):
        parsed_emails = [
            build_confirmation(ETB, BUNDLE, order_number=number),
            build_shipping(numbers=[f"1Z{number}"], order={"order_number": number}),
            build_notice("delivered", number=f"1Z{number}"),
        ]
        emails += [
            SourceEmailFactory(team=team, inbox=inbox, parsed=parsed) for parsed in parsed_emails
        ]
    with CaptureQueriesContext(connection) as queries, lock_team(team.id):
        apply_source_emails(team=team, source_emails=emails)
    return len(queries)


def test_confirmation_creates_a_confirmed_order(team):
    scan_emails(team, build_confirmation(ETB, BUNDLE), recipient="alias@example.com")

    order = team.orders.get()
    assert (order.retailer, order.order_number, order.status) == (
        "Target",
        ORDER_NUMBER,
        "confirmed",
    )
    assert (order.total, order.ordered_at, order.ship_to_text) == (220, ORDERED_AT, HOME.text)
    assert (order.inbox, order.account_email) == (team.inboxes.get(), "alias@example.com")
    assert not order.needs_review


def test_confirmation_creates_incoming_lots(team):
    scan_emails(team, build_confirmation(ETB, BUNDLE))

    assert list_lots(team) == [(ETB.title, 2, "incoming"), (BUNDLE.title, 4, "incoming")]


def test_shipping_email_ships_the_same_order_in_one_package(team):
    scan_emails(team, build_confirmation())

    scan_emails(team, build_shipping(order={"order_number": "#1020034-18827"}))

    order = team.orders.get()
    assert (order.status, order.shipped_at) == ("shipped", get_time(1))
    assert order.packages.get().tracking_number == FIRST_NUMBER


def test_same_number_at_another_retailer_is_another_order(team):
    scan_emails(team, build_confirmation(), build_confirmation(retailer="Walmart"))

    assert team.orders.count() == 2


def test_same_order_in_another_team_is_another_order(team, other_team):
    scan_emails(team, build_confirmation(), build_shipping())

    scan_emails(other_team, build_cancellation(), build_notice("delivered"))

    assert team.orders.get().status == "shipped"


def test_one_email_creates_each_order_that_it_holds(team):
    first, second = build_confirmation(ETB), build_confirmation(BUNDLE, order_number="555001")

    scan_emails(team, replace(first, orders=first.orders + second.orders))

    assert sorted(team.order_items.values_list("order__order_number", "title")) == [
        (ORDER_NUMBER, ETB.title),
        ("555001", BUNDLE.title),
    ]


def test_unknown_and_refund_emails_create_no_order(team):
    scan_emails(team, build_email(EmailKind.UNKNOWN, day=0), build_refund(ETB))

    assert not team.orders.exists()


def test_held_emails_change_nothing(team):
    scan_emails(team, build_confirmation())

    scan_emails(team, build_cancellation(), build_notice("delivered"), review_state="held")

    assert team.orders.get().status == "confirmed"
    assert not team.packages.exists()


def test_shipping_email_without_confirmation_creates_an_order_to_review(team):
    scan_emails(team, build_shipping(ETB))

    order = team.orders.get()
    assert (order.status, order.total, order.needs_review) == ("shipped", None, True)
    assert team.inventory_items.get().unit_cost is None


def test_late_confirmation_completes_the_order_and_keeps_item_and_lot_ids(team):
    scan_emails(team, build_shipping(replace(ETB, title="Prismatic Evolut...")))
    lot = team.inventory_items.get()

    scan_emails(team, build_confirmation(BUNDLE, ETB))

    item = team.order_items.get(title=ETB.title)
    assert (item.id, item.lot.id, item.lot.unit_cost) == (lot.order_item_id, lot.id, 55)
    assert not team.orders.get().needs_review


def test_total_of_one_shipment_is_not_taken_for_the_whole_order(team):
    scan_emails(
        team,
        build_shipping(ETB, order={"total": Decimal(110)}),
        build_shipping(BUNDLE, numbers=[SECOND_NUMBER]),
    )

    assert team.orders.get().total is None


def test_later_confirmation_without_items_keeps_the_complete_one(team):
    scan_emails(team, build_confirmation(), build_email(EmailKind.ORDER, day=1))

    assert team.orders.get().total == 110


def test_values_that_overflow_their_columns_do_not_fail_the_batch(team):
    item = replace(ETB, title="x" * 400, quantity=10**12)

    scan_emails(team, build_confirmation(item, tax=Decimal(-1)))

    order = team.orders.get()
    assert (order.total, order.tax, order.needs_review) == (None, None, True)
    assert len(order.items.get().title) == 300


def test_applying_emails_again_sends_no_order_item_or_package(team, owner):
    emails = scan_emails(team, build_confirmation(), build_shipping(ETB), build_delivery())
    cursor = get_cursor(owner)

    with lock_team(team.id):
        apply_source_emails(team=team, source_emails=emails)

    assert list(pull_changes(owner, cursor)["changes"]) == ["sourceEmails"]


def test_newer_parse_replaces_a_misread_order(team):
    [email] = scan_emails(team, build_shipping(ETB, order={"order_number": "8827"}))

    parse_again(team, email, build_shipping(ETB))

    assert team.orders.get().order_number == ORDER_NUMBER
    assert team.packages.get().events.count() == 1
    assert len(list_lots(team)) == 1


def test_newer_parse_removes_a_misread_item(team):
    [email] = scan_emails(team, build_confirmation(ETB, BUNDLE))

    parse_again(team, email, build_confirmation(ETB))

    assert team.order_items.count() == 1
    assert list_lots(team) == [(ETB.title, 2, "incoming")]


def test_newer_parse_replaces_a_misread_tracking_number(team):
    [email] = scan_emails(team, build_notice("in_transit"))

    parse_again(team, email, build_notice("in_transit", number=SECOND_NUMBER))

    assert team.packages.get().tracking_number == SECOND_NUMBER


def test_query_count_does_not_grow_with_the_batch(team, other_team):
    assert count_scan_queries(team, order_count=20) == count_scan_queries(other_team, order_count=1)
