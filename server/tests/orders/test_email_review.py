from dataclasses import replace
from decimal import Decimal

import pytest

from flipcrate.parsing.results import EmailKind
from tests.client import get_cursor, pull_changes, pull_rows, push_mutation
from tests.factories.orders import OrderFactory
from tests.order_mail import (
    BUNDLE,
    ETB,
    apply_change,
    build_cancellation,
    build_confirmation,
    build_email,
    build_notice,
    build_refund,
    scan_emails,
)

UNKNOWN_EMAIL = build_email(EmailKind.UNKNOWN, day=0)


def pull_email(member, source_email):
    rows = pull_rows(member, "sourceEmails")
    return next(row for row in rows if row["id"] == str(source_email.id))


@pytest.mark.parametrize(
    ("subject", "expected_reason"),
    [
        ("A note about your order", "not_understood"),
        ("Order #55012 update", "not_understood"),
        ("Take 20% off your order", None),
        ("How was your recent purchase?", None),
        ("New arrivals: order now", None),
    ],
)
def test_unknown_email_is_in_review_only_if_it_is_about_an_order(
    team, owner, subject, expected_reason
):
    [email] = scan_emails(team, UNKNOWN_EMAIL, subject=subject)

    assert pull_email(owner, email)["reviewReason"] == expected_reason


def test_held_marketing_is_not_in_review(team, owner):
    [email] = scan_emails(team, UNKNOWN_EMAIL, subject="Weekend deals", review_state="held")

    assert pull_email(owner, email)["reviewReason"] is None


def test_confirmation_without_an_order_number_is_not_understood(team, owner):
    [email] = scan_emails(team, build_confirmation(order_number=""))

    assert pull_email(owner, email)["reviewReason"] == "not_understood"


def test_applied_emails_are_not_in_review(team, owner):
    scan_emails(team, build_confirmation(), build_notice("in_transit"))

    assert [row["reviewReason"] for row in pull_rows(owner, "sourceEmails")] == [None, None]


def test_accepting_a_held_email_applies_it(team, owner):
    [email] = scan_emails(team, build_confirmation(), review_state="held")
    assert pull_email(owner, email)["reviewReason"] == "held"

    row = apply_change(owner, "sourceEmails", "update", email.id, reviewState="accepted")

    assert (row["orderIds"], row["reviewReason"]) == ([str(team.orders.get().id)], None)


def test_dismissing_a_held_email_applies_nothing(team, owner):
    [email] = scan_emails(team, build_confirmation(), review_state="held")

    row = apply_change(owner, "sourceEmails", "update", email.id, reviewState="dismissed")

    assert row["reviewReason"] is None
    assert not team.orders.exists()


def test_order_started_from_an_email_takes_its_inbox_and_account(team, owner):
    [email] = scan_emails(team, UNKNOWN_EMAIL)
    order = OrderFactory(team=team)

    row = apply_change(owner, "sourceEmails", "update", email.id, orderIds=[str(order.id)])

    order.refresh_from_db()
    assert (order.inbox, order.account_email) == (email.inbox, email.recipient)
    assert (row["orderIds"], row["reviewReason"]) == ([str(order.id)], None)


def test_refund_read_before_its_order_prefills_a_return(team, owner):
    refund = build_refund(replace(ETB, quantity=1), refund_amount=Decimal(55))
    [email] = scan_emails(team, refund)

    scan_emails(team, build_confirmation())

    row = pull_email(owner, email)
    assert (row["reviewReason"], row["refundAmount"]) == ("refund", "55.00")
    assert row["orderIds"] == [str(team.orders.get().id)]
    assert row["refundItems"] == [
        {
            "title": ETB.title,
            "variant": "",
            "sku": "",
            "quantity": 1,
            "unitPrice": "50.00",
            "orderItemId": str(team.order_items.get().id),
        }
    ]


@pytest.mark.parametrize("canceled_rows", [(), (ETB,)])
def test_refund_for_a_cancellation_leaves_review(team, owner, canceled_rows):
    scan_emails(team, build_confirmation(ETB, BUNDLE), build_refund(ETB))
    cursor = get_cursor(owner)

    scan_emails(team, build_cancellation(*canceled_rows))

    rows = pull_changes(owner, cursor)["changes"]["sourceEmails"]
    assert {row["parsedKind"]: row["reviewReason"] for row in rows} == {
        "cancel": None,
        "refund": None,
    }


@pytest.mark.parametrize("fields", [{"status": "canceled"}, {"isPersonal": True}])
def test_refund_leaves_review_when_the_user_takes_its_order_out_of_inventory(team, owner, fields):
    scan_emails(team, build_confirmation(ETB), build_refund(ETB))
    cursor = get_cursor(owner)

    push_mutation(owner, "orders", "update", team.orders.get().id, **fields)

    [row] = pull_changes(owner, cursor)["changes"]["sourceEmails"]
    assert (row["parsedKind"], row["reviewReason"]) == ("refund", None)
