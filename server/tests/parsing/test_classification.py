import pytest

from tests.parsing.messages import RECEIPT, UPS_NUMBER, parse_rows


@pytest.mark.parametrize(
    ("subject", "expected_kind"),
    [
        ("Thanks for your delivery order, Dana", "order"),
        ("Pre-order confirmation", "order"),
        ("Your Acme order #100245", "order"),
        ("Order received - we will let you know once it has shipped", "order"),
        ("Your order is confirmed! Arriving today", "order"),
        ('Ordered: "Canceled Plans Candle"', "order"),
        ("Your package will be delivered tomorrow", "shipping"),
        ("Your subscription order has shipped", "shipping"),
        ("2 packages are on the way", "shipping"),
        ("Items have arrived from order #100245!", "delivery"),
        ("Delivered! How did we do?", "delivery"),
        ("Your order was canceled and refunded", "cancel"),
        ("An item is no longer available", "cancel"),
        ("Your refund is on its way", "refund"),
        ("Your order of Canceled Plans Candle", "order"),
        ("Your receipt has arrived", "order"),
        ("Your order has left the warehouse", "shipping"),
        ("Your order was delivered to the carrier", "shipping"),
        ("Your package has arrived at your local facility", "shipping"),
        ("Your package was dropped off", "delivery"),
        ("Your order couldn't be completed", "cancel"),
        ("Order 100245 voided", "cancel"),
        ("An item in your order is sold out", "cancel"),
    ],
)
def test_subject_decides_kind(subject, expected_kind):
    assert parse_rows(RECEIPT, subject=subject).kind == expected_kind


@pytest.mark.parametrize(
    ("opening", "expected_kind"),
    [
        ("Ordered | Shipped | Delivered\nThanks for your order!", "order"),
        ("Need to cancel? We'll write when your order has shipped.", "order"),
        ("We are getting your order ready to be shipped.", "order"),
        ("Canceled orders are refunded in a week. Thanks for your order.", "order"),
        ("Part of your order is on the way.", "shipping"),
        (f"Tracking: {UPS_NUMBER}\nThis item has been removed from your order.", "shipping"),
        ("Your package was left at the front door.", "delivery"),
        ("Thank you for your order. We were unable to fulfill your order.", "cancel"),
        ("Your order has<br>been canceled", "cancel"),
    ],
)
def test_opening_lines_decide_kind_under_vague_subject(opening, expected_kind):
    assert parse_rows(f"{opening}\n{RECEIPT}", subject="Hello, Dana").kind == expected_kind


@pytest.mark.parametrize(
    ("subject", "opening"),
    [
        ("Action required", "Your order will be canceled unless you update your payment."),
        ("Your order will be canceled", "Update your card."),
        ("We received your cancellation request", "We will try."),
        ("We couldn't cancel your order", "It has already shipped."),
        ("Your order is delayed", "Your item is temporarily out of stock and hasn't shipped."),
        ("How are you liking your lamp?", "Your order was delivered last week."),
        ("Review your order", "Thanks for your order! Leave a review."),
        ("Your rewards are on the way", "Thanks for your purchase."),
        ("Did you forget something?", "Your cart is waiting."),
        ("You made the sale for Café Lamp", "Ship by Friday."),
        ("[Acme] Order #100245 placed by Sam Lee", "Sam Lee placed an order."),
        ("Your shipping label is ready", f"Tracking number: {UPS_NUMBER}"),
        ("Your item has been delivered to the buyer", "Funds are on the way."),
        ("Order confirmation", "Congratulations on your Acme sale!"),
        ("Your return of Café Lamp", "Your refund will be issued after drop-off."),
        ("Your return has been delivered", "We got it."),
        ("Re: Order #100245 confirmed", "We have looked into it."),
        ("Your receipt from Acme", "Plus plan, renews April 3."),
        ("Your Tuesday evening trip", "Thanks for riding."),
        ("Thank you for your gift", "It is tax-deductible."),
        ("Order confirmation", "Sam bought Café Lamp from you."),
        ("Your order has a new release date", "Thanks for your preorder."),
    ],
)
def test_mail_that_only_quotes_an_order_is_unknown(subject, opening):
    email = parse_rows(f"{opening}\n{RECEIPT}", subject=subject)

    assert (email.kind, email.orders) == ("unknown", ())


@pytest.mark.parametrize(
    ("sender", "subject", "rows"),
    [
        ("service@paypal.com", "Receipt for your purchase", RECEIPT),
        ("cards@bank.example", "Your new card has shipped", "Reference number: 99120031"),
        ("friend@gmail.com", "The package was delivered", "I think order 100245 came."),
        ("hello@acme.example", "Thank you for your purchase!", "We hope you love it."),
        ("Flipcrate <mail@host.example>", "Target order #100245 canceled", RECEIPT),
    ],
)
def test_mail_without_a_store_order_is_unknown(sender, subject, rows):
    assert parse_rows(rows, sender=sender, subject=subject).kind == "unknown"


def test_processed_return_is_a_refund():
    rows = "Your refund of $20.00 is on its way.\nOrder #100245"

    email = parse_rows(rows, subject="We've processed your return")

    assert (email.kind, str(email.orders[0].refund_amount)) == ("refund", "20.00")


@pytest.mark.parametrize(
    ("subject", "expected_kind", "expected_status"),
    [
        ("Your order is ready for pickup", "shipping", "out_for_delivery"),
        ("Your order is ready to be picked up", "shipping", "out_for_delivery"),
        ("Your order was picked up", "delivery", "delivered"),
    ],
)
def test_store_pickup(subject, expected_kind, expected_status):
    email = parse_rows(RECEIPT, subject=subject)

    assert email.is_store_pickup
    assert (email.kind, email.event.status) == (expected_kind, expected_status)


@pytest.mark.parametrize(
    "opening",
    [
        "Order by 2pm, delivered tomorrow",
        "Deals have arrived",
        "Get packages delivered to a locker.",
        "Prints are shipped within 30 days.",
        "Prices are subject to change. Items shipped abroad incur duties.",
    ],
)
def test_advertising_and_policy_text_announce_nothing(opening):
    rows = f"{opening}\nThanks for your order!\n{RECEIPT}"

    assert parse_rows(rows, subject="Hello, Dana").kind == "order"


@pytest.mark.parametrize(
    "opening",
    [
        "An item is currently out of stock.",
        "An item is out of stock and on backorder.",
        "Approve the new date to keep it from being canceled.",
        "Items not picked up by Friday are automatically canceled.",
    ],
)
def test_delay_notice_is_no_cancellation(opening):
    assert parse_rows(f"{opening}\n{RECEIPT}", subject="About your order").kind == "unknown"


@pytest.mark.parametrize(
    "opening",
    ["The restaurant has it.", "Delivery in 35-45 min", "Row 8, Seats 5-6", "Passenger: Dana"],
)
def test_meal_event_or_flight_with_a_delivery_fee_is_unknown(opening):
    rows = RECEIPT.replace("Total", "Delivery | $0.00\nTotal")

    assert parse_rows(f"{opening}\n{rows}").kind == "unknown"


def test_shipping_label_overrides_service_wording():
    rows = f"Loved at the restaurant.\n{RECEIPT}\nShipping address\n12 Oak St, Austin, TX 78701"

    assert parse_rows(rows, subject="Thanks for ordering Ticket to Ride").kind == "order"


@pytest.mark.parametrize(
    "rows",
    [
        "You left this in your cart.\n" + RECEIPT.replace("Order #", "Reference #"),
        "Thanks for your purchase! Leave a review.\nOrder #100245",
    ],
)
def test_cart_reminder_or_review_request_under_vague_subject_is_unknown(rows):
    assert parse_rows(rows, subject="Your order, Dana").kind == "unknown"


@pytest.mark.parametrize("subject", ["Order update", "An update about your order"])
@pytest.mark.parametrize(
    ("rows", "expected_kind"),
    [
        (f"Thanks for your order! If there is a problem, write to us.\n{RECEIPT}", "order"),
        (f"Your order is confirmed.\n{RECEIPT}", "order"),
        (f"Thanks for your order. It is delayed.\n{RECEIPT}", "unknown"),
        ("We are still working on your order.\nOrder #100245", "unknown"),
    ],
)
def test_body_decides_whether_an_update_is_a_confirmation(subject, rows, expected_kind):
    assert parse_rows(rows, subject=subject).kind == expected_kind


@pytest.mark.parametrize(
    ("status", "expected_kind"),
    [("Canceled", "cancel"), ("Refunded", "refund"), ("Canceled Reversal", "unknown")],
)
def test_order_status_on_the_line_after_its_label(status, expected_kind):
    email = parse_rows(f"Order ID: 57\nOrder status:<br>{status}", subject="Order update")

    assert email.kind == expected_kind
