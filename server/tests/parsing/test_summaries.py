from decimal import Decimal

import pytest

from tests.parsing.messages import parse_order


def parse_summary(rows, **options):
    return parse_order(f"Desk Lamp | Qty: 1 | $100.00\nSubtotal | $100.00\n{rows}", **options)


def test_cost_breakdown():
    order = parse_summary("""
        SPRING10 | -$10.00
        Shipping | $6.00
        State tax | $4.00
        County tax | $4.00
        Total | $104.00
    """)

    amounts = (order.subtotal, order.discount, order.shipping, order.tax, order.total)
    assert amounts == (100, 10, 6, 8, 104)
    assert not order.needs_review


@pytest.mark.parametrize(
    ("rows", "expected_gift_card"),
    [
        ("Gift card | -$108.00\nTotal | $0.00", 108),
        ("Gift card | -$25.00\nGift card | -$25.00\nTotal | $58.00", 50),
        ("Gift card | $50.00\nTotal | $108.00", 50),
        ("Total | $108.00\nGift card | $50.00\nAmount charged | $58.00", 50),
    ],
)
def test_total_is_before_gift_cards(rows, expected_gift_card):
    order = parse_summary(f"Tax | $8.00\n{rows}")

    assert (order.total, order.gift_card) == (108, expected_gift_card)


def test_unexplained_zero_total_is_unknown():
    order = parse_summary("Total | $0.00")

    assert (order.total, order.needs_review) == (None, True)


def test_total_that_the_charges_do_not_explain_needs_review():
    order = parse_summary("Tax | $8.00\nTotal | $150.00")

    assert (order.total, order.needs_review) == (150, True)


def test_subtotal_and_savings_are_not_the_total():
    assert parse_summary("Total before tax | $100.00\nTotal savings | $5.00").total is None


@pytest.mark.parametrize(
    ("sender", "printed_total", "expected_currency"),
    [
        ("a@acme.com", "$1,234.50", "USD"),
        ("a@acme.ca", "$1,234.50", "CAD"),
        ("a@acme.ca", "US $1234.50", "USD"),
        ("a@acme.com", "$1,234.50 AUD", "AUD"),
        ("a@acme.com", "£1,234.5", "GBP"),
        ("a@acme.com", "1.234,50 €", "EUR"),
        ("a@acme.com", "1 234,50 €", "EUR"),
        ("a@acme.ca", "1 234,50 $", "CAD"),
        ("a@acme.com", "S$1,234.50", "SGD"),
    ],
)
def test_currency(sender, printed_total, expected_currency):
    order = parse_order(f"Total | {printed_total}", sender=sender)

    assert (order.total, order.currency) == (Decimal("1234.50"), expected_currency)


def test_refund_has_its_own_amount_and_lines():
    rows = """
        Desk Lamp × 1<br>Refunded | $20.00
        Oak Tray × 1 | $15.00
        Subtotal | $35.00
        Total | $37.80
        Refund | -$21.60
    """

    order = parse_order(rows, subject="Refund notification")

    assert order.refund_amount == Decimal("21.60")
    assert [item.title for item in order.items] == ["Desk Lamp"]


@pytest.mark.parametrize(
    "row",
    [
        "Refunded to Visa | $21.60",
        "We credited $21.60 back to your card.",
        "A refund in the amount of USD 21.60 is on its way.",
    ],
)
def test_refund_amount_formats(row):
    assert parse_order(row, subject="Credit memo").refund_amount == Decimal("21.60")


@pytest.mark.parametrize("label", ["Total payable", "Total purchase", "Charged to card"])
def test_total_labels(label):
    assert parse_summary(f"Tax | $8.00\n{label} | $108.00").total == 108


def test_arithmetic_identifies_unsigned_discount():
    order = parse_summary("Acme Cash | $10.00\nTax | $8.00\nTotal | $98.00")

    assert (order.discount, order.needs_review) == (10, False)


def test_running_total_is_not_the_total():
    assert (
        parse_summary("Coupon | -$10.00\nTotal | $90.00\nTax | $7.00\nTotal | $97.00").total == 97
    )


def test_order_total_above_the_charges_is_the_subtotal():
    order = parse_order("Order total | $100.00\nTax | $8.00\nTotal charged | $108.00")

    assert (order.subtotal, order.total) == (100, 108)


def test_waived_shipping_is_zero():
    order = parse_summary("Shipping | $6.95 FREE\nTotal | $100.00")

    assert (order.shipping, order.needs_review) == (0, False)


@pytest.mark.parametrize("label", ["Refund:", "Order partially refunded."])
def test_refund_that_reprints_the_order_names_no_lines(label):
    rows = f"Desk Lamp | 2 | $40.00\nSubtotal | $40.00\n{label} | -$15.00\nTotal | $25.00"

    order = parse_order(rows, subject="Your order was partially refunded")

    assert (order.items, order.refund_amount) == ((), 15)


def test_total_of_a_credit_memo_is_its_refund():
    assert parse_order("Grand total | $21.60", subject="Credit memo").refund_amount == Decimal(
        "21.60"
    )


def test_gift_card_that_pays_for_everything_needs_no_subtotal():
    order = parse_order("Desk Lamp | Qty: 2 | $20.00\nGift card | $40.00\nTotal | $0.00")

    assert (order.total, order.needs_review) == (40, False)
