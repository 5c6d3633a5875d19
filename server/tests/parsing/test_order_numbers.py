import pytest

from flipcrate.parsing.order_numbers import normalize_order_number
from tests.parsing.messages import parse_rows


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ("SP1002450", "#1002450"),
        ("2000123-45678901", "200012345678901"),
        ("BBY01-806900001111", "806900001111"),
        ("ab-12x9", " AB\u200b12X9"),
    ],
)
def test_spellings_of_one_number_share_a_key(first, second):
    assert normalize_order_number(first) == normalize_order_number(second)


@pytest.mark.parametrize(("first", "second"), [("A7K29Q", "B7K29Q"), ("1001A", "1001B")])
def test_letters_that_are_no_store_prefix_stay_in_the_key(first, second):
    assert normalize_order_number(first) != normalize_order_number(second)


@pytest.mark.parametrize(
    "rows",
    [
        "Order #\u202b100\u200c245",
        "Order date: 03-03-2026\nYour order number is: 100245.",
        "Order number | Order date\n100245 | 03/03/2026",
        "Order 100245\nTo change your order 1-800-555-0100 is open all day",
        "Confirmation #: 100245",
        "Ref: 100245",
        '<a href="https://r.example/?u=%2Fstatus%3ForderId%3D100245">View</a>',
    ],
)
def test_order_number_is_found(rows):
    assert [order.order_number for order in parse_rows(rows).orders] == ["100245"]


def test_order_number_printed_in_groups():
    assert parse_rows("Order 1012 3456 789").orders[0].order_number == "1012 3456 789"


def test_retailer_pattern_finds_unlabelled_number():
    email = parse_rows("112-0000001-0000002", sender="update@amazon.com")

    assert email.orders[0].order_number == "112-0000001-0000002"


@pytest.mark.parametrize(
    ("summary", "expected_totals"),
    [("Total | $35.00", [20, 15]), ("Shipping | $5.00\nTotal | $40.00", [None, None])],
)
def test_shared_total_is_divided_only_where_certain(summary, expected_totals):
    orders = parse_rows(f"""
        Desk Lamp<br>Qty: 1<br>$20.00<br>Order number: 100245
        Oak Tray<br>Qty: 1<br>$15.00<br>Order number: 100246
        {summary}
    """).orders

    assert [order.items[0].title for order in orders] == ["Desk Lamp", "Oak Tray"]
    assert [order.total for order in orders] == expected_totals


def test_order_reference_without_digits():
    assert parse_rows("Order: KQZWTMBRA").orders[0].order_number == "KQZWTMBRA"


@pytest.mark.parametrize("rows", ["Order: CONFIRMED", "Save with order code SPRING20"])
def test_status_or_promotion_code_is_no_order_number(rows):
    assert parse_rows(rows).orders == ()
