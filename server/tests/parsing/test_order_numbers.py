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


@pytest.mark.parametrize("label", ["Order:", "Your order with the reference"])
def test_order_reference_without_digits(label):
    assert parse_rows(f"{label} KQZWTMBRA").orders[0].order_number == "KQZWTMBRA"


@pytest.mark.parametrize("rows", ["Order: CONFIRMED", "Save with order code SPRING20"])
def test_status_or_promotion_code_is_no_order_number(rows):
    assert parse_rows(rows).orders == ()


@pytest.mark.parametrize("label", ["Order #", "Confirmation #"])
@pytest.mark.parametrize("title", ["The Order 1886", "Law & Order 1990", "990v6"])
def test_number_in_a_title_is_no_order_number(title, label):
    email = parse_rows(f"{title} | Qty: 1\n{label}100245", subject=f"Order confirmed: {title}")

    assert [order.order_number for order in email.orders] == ["100245"]


def test_store_name_before_the_label_is_no_title():
    email = parse_rows("Transaction ID: 99120031", subject="Acme Order 1886 confirmed")

    assert email.orders[0].order_number == "1886"


@pytest.mark.parametrize("order_number", ["57", "572"])
@pytest.mark.parametrize("rows", ["Order #{}", "Order ID: {}", "Order: {}", "Your order {} is in."])
def test_short_order_number(rows, order_number):
    assert parse_rows(rows.format(order_number)).orders[0].order_number == order_number


@pytest.mark.parametrize("rows", ["Minimum order: 25", "Order 12 or more", "Order #\n12 March"])
def test_count_or_day_is_no_order_number(rows):
    assert parse_rows(rows).orders == ()


@pytest.mark.parametrize("label", ["Confirmation #", "Invoice no. ", "Purchase ID: ", "Ref: "])
def test_two_orders_under_another_label(label):
    orders = parse_rows(f"""
        {label}100245
        Desk Lamp | Qty: 1 | $20.00
        Total | $20.00
        {label}100246
        Oak Tray | Qty: 1 | $15.00
        Total | $15.00
    """).orders

    assert [(order.order_number, order.items[0].title, order.total) for order in orders] == [
        ("100245", "Desk Lamp", 20),
        ("100246", "Oak Tray", 15),
    ]


def test_transaction_id_per_item_is_one_order():
    [order] = parse_rows("""
        Thanks for your order.
        Desk Lamp<br>Transaction ID: 100245 | Qty: 1 | $20.00
        Oak Tray<br>Transaction ID: 100246 | Qty: 1 | $15.00
        Total | $35.00
    """).orders

    assert (len(order.items), order.total) == (2, 35)
