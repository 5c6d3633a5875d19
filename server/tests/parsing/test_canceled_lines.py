import pytest

from tests.parsing.messages import describe_items, parse_order


def test_shipping_email_separates_shipped_canceled_and_remaining_lines():
    rows = """
        Desk Lamp | Qty: 1
        Canceled items
        Oak Tray | Qty: 2
        Other items in your order
        Wool Rug | Qty: 3
    """

    order = parse_order(rows, subject="Your order has shipped")

    assert describe_items(order.items) == [("Desk Lamp", 1, None)]
    assert describe_items(order.canceled_items) == [("Oak Tray", 2, None)]


@pytest.mark.parametrize("row", ["Canceled<br>Oak Tray | Qty: 2", "Oak Tray | Qty: 2 | Canceled"])
def test_canceled_status_marks_the_item_in_its_row(row):
    rows = f"Desk Lamp | Qty: 1\n{row}\nWool Rug | Qty: 3"

    order = parse_order(rows, subject="An item was canceled")

    assert describe_items(order.items) == [("Oak Tray", 2, None)]


@pytest.mark.parametrize(
    ("subject", "expected"), [("An item was canceled", True), ("Your order was canceled", False)]
)
def test_cancellation_without_lines_needs_review_only_if_partial(subject, expected):
    assert parse_order("We are sorry.", subject=subject).needs_review is expected


def test_cancellation_that_mentions_the_rest_of_the_order_is_partial():
    order = parse_order("The rest of your order will ship.", subject="Cancellation notice")

    assert order.needs_review


@pytest.mark.parametrize("heading", ["What's still coming", "Shipping separately"])
def test_cancellation_excludes_remaining_lines(heading):
    rows = f"Oak Tray | Qty: 2\n{heading}\nWool Rug | Qty: 3"

    order = parse_order(rows, subject="An item was canceled")

    assert describe_items(order.items) == [("Oak Tray", 2, None)]


@pytest.mark.parametrize(
    ("subject", "heading", "expected_titles"),
    [
        ("Your order was canceled", "Fans are also into", []),
        ("Your order was canceled", "Order details\nFans are also into", []),
        ("Cancellation notice", "We had to cancel the following item.", ["Walnut Tray"]),
        ("Canceled: Walnut Tray", "We are sorry.", ["Walnut Tray"]),
    ],
)
def test_product_without_quantity_is_canceled_only_if_the_email_says_so(
    subject, heading, expected_titles
):
    order = parse_order(f'{heading}\n<img alt="Walnut Tray">Walnut Tray<br>$24.99', subject=subject)

    assert [item.title for item in order.items] == expected_titles
    assert not order.needs_review


@pytest.mark.parametrize(
    ("header", "cells"), [("Product | Cancelled", "2"), ("Item | Ordered | Canceled", "3 | 2")]
)
def test_canceled_column_applies_to_every_row(header, cells):
    rows = f"{header}\nDesk Lamp | {cells}\nOak Tray | {cells}"

    order = parse_order(rows, subject="Some items were canceled")

    assert describe_items(order.items) == [("Desk Lamp", 2, None), ("Oak Tray", 2, None)]
