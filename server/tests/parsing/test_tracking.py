from datetime import UTC, date, datetime

import pytest

from flipcrate.parsing.parser import parse_email
from flipcrate.parsing.tracking_numbers import detect_carrier, normalize_tracking_number
from tests.parsing.messages import (
    FEDEX_NUMBER,
    UPS_NUMBER,
    USPS_NUMBER,
    create_html_message,
    parse_rows,
)


def parse_shipping_email(rows, subject="Your order has shipped", **options):
    return parse_rows(f"Order #100245\n{rows}", subject=subject, **options)


def list_shipments(email):
    return [(shipment.carrier, shipment.tracking_number) for shipment in email.shipments]


@pytest.mark.parametrize(
    ("number", "expected_carrier"),
    [
        (UPS_NUMBER, "UPS"),
        (USPS_NUMBER, "USPS"),
        ("EC000000014US", "USPS"),
        (FEDEX_NUMBER, "FedEx"),
        ("100000000000009", "FedEx"),
        ("7000000011", "DHL"),
        ("TBA123456789012", "Amazon"),
        ("C10000000000004", "OnTrac"),
        ("1LS712345678901", "LaserShip"),
        ("1Z999AA10123456785", ""),
        ("123456789013", ""),
        ("", ""),
    ],
)
def test_detect_carrier(number, expected_carrier):
    assert detect_carrier(number) == expected_carrier


@pytest.mark.parametrize(
    ("text", "expected_number"),
    [
        (" 1z 999 aa1-01 2345 6784\n", UPS_NUMBER),
        (f"]C142043215\x1d{USPS_NUMBER}", USPS_NUMBER),
        (f"420432151234{USPS_NUMBER}", USPS_NUMBER),
        (f"9622001900000000000000{FEDEX_NUMBER}", FEDEX_NUMBER),
        ("9611020100000000000009", "100000000000009"),
        ("420123456789", "420123456789"),
    ],
)
def test_normalize_tracking_number(text, expected_number):
    assert normalize_tracking_number(text) == expected_number


@pytest.mark.parametrize(
    ("rows", "expected_shipments"),
    [
        (UPS_NUMBER, [("UPS", UPS_NUMBER)]),
        (FEDEX_NUMBER, []),
        (f"FedEx Ground - {FEDEX_NUMBER}", [("FedEx", FEDEX_NUMBER)]),
        (f"FedEx Ground\nUPC: {FEDEX_NUMBER}", []),
        ("FedEx tracking number: 123456789013", [("FedEx", "123456789013")]),
        (f'<a href="https://fedex.com/t?trknbr={FEDEX_NUMBER}">Go</a>', [("FedEx", FEDEX_NUMBER)]),
        (
            f"Tracking numbers: {UPS_NUMBER}, {USPS_NUMBER}",
            [("UPS", UPS_NUMBER), ("USPS", USPS_NUMBER)],
        ),
    ],
)
def test_tracking_numbers_in_store_email(rows, expected_shipments):
    assert list_shipments(parse_shipping_email(rows)) == expected_shipments


def test_delivery_email_omits_the_other_packages_of_its_order():
    rows = f"Tracking: {UPS_NUMBER}\nOther items in your order\nTracking: {USPS_NUMBER}"

    email = parse_shipping_email(rows, subject="Your package was delivered")

    assert list_shipments(email) == [("UPS", UPS_NUMBER)]


@pytest.mark.parametrize(
    ("subject", "expected_status"),
    [
        ("Shipping label created", "pending"),
        ("Your package was picked up", "in_transit"),
        ("Your package arrived at our facility", "in_transit"),
        ("Package scheduled for delivery today", "out_for_delivery"),
        ("Your package could not be delivered", "exception"),
        ("Your package was delivered", "delivered"),
    ],
)
def test_carrier_notice_status(subject, expected_status):
    email = parse_rows(UPS_NUMBER, sender="mcinfo@ups.com", subject=subject)

    assert email.is_carrier_notice
    assert (email.event.status, email.retailer) == (expected_status, None)


def test_delivery_time_is_local_to_its_location():
    report = "Your item was delivered to a locker at 11:02 am on March 3, 2026 in BEND, OR 97701."

    email = parse_rows(f"{report}\n{USPS_NUMBER}", sender="a@usps.com", subject="Item delivered")

    assert email.event.occurred_at == datetime(2026, 3, 3, 19, 2, tzinfo=UTC)
    assert (email.event.location, email.ship_to.postal_code) == ("BEND, OR 97701", "97701")


@pytest.mark.parametrize(
    ("rows", "expected_eta"),
    [
        ("Arriving tomorrow", date(2026, 3, 4)),
        ("Arriving Monday", date(2026, 3, 9)),
        ("Scheduled delivery\nFriday 03/06/2026", date(2026, 3, 6)),
        ("Estimated delivery: 06.03.2026", date(2026, 3, 6)),
        ("Get it by 6th March", date(2026, 3, 6)),
        ("Est. delivery: Fri, Mar 6 - Tue, Mar 10", date(2026, 3, 10)),
        ("Arrives March 6 - 10", date(2026, 3, 10)),
        ("Delivery: 3-5 business days", None),
        ("Arrives February 30", None),
    ],
)
def test_eta(rows, expected_eta):
    assert parse_shipping_email(rows).eta == expected_eta


def test_eta_without_year_can_be_next_year():
    email = parse_shipping_email("Arrives Jan 2", headers={"Date": "29 Dec 2026 10:00 -0500"})

    assert email.eta == date(2027, 1, 2)


def test_tomorrow_is_relative_to_the_day_at_the_destination():
    rows = "Arriving tomorrow\nDana - BEND, OR"

    email = parse_shipping_email(rows, headers={"Date": "04 Mar 2026 03:00 +0000"})

    assert email.eta == date(2026, 3, 4)


def test_received_at_replaces_missing_date_header():
    message = create_html_message("Order #100245\nArriving today", headers={"Date": None})

    email = parse_email(message.as_bytes(), received_at=datetime(2026, 5, 1, 12, tzinfo=UTC))

    assert email.eta == date(2026, 5, 1)
