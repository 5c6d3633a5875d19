from datetime import UTC, datetime

import pytest

from flipcrate.parsing.candidates import is_candidate
from flipcrate.parsing.headers import NOTIFICATION_HEADER, parse_headers
from flipcrate.parsing.parser import parse_email
from tests.parsing.messages import RECEIPT, create_message, parse_rows


def create_headers(**options):
    return parse_headers(create_message(**options).as_bytes())


def test_headers_are_decoded():
    headers = parse_headers(
        "From: =?utf-8?q?Caf=C3=A9=2C_Inc?= <Orders@Cafe.example>\r\n"
        "To: Dana <Dana+1@example.com>, sam@example.com\r\n"
        "Subject: Pokémon\r\n order\r\n"
        "Date: 3 Mar 2026 15:00 -0000\r\n".encode()
    )

    assert (headers.sender_name, headers.sender) == ("Café, Inc", "orders@cafe.example")
    assert (headers.recipient, headers.subject) == ("dana+1@example.com", "Pokémon order")
    assert headers.sent_at == datetime(2026, 3, 3, 15, tzinfo=UTC)


@pytest.mark.parametrize("value", [b"soon", b"31 Feb 2026 10:00 +0000", b"3 Mar 2026 10:00 +9999"])
def test_invalid_date_is_none(value):
    assert parse_headers(b"Date: " + value).sent_at is None


@pytest.mark.parametrize(
    ("address", "expected_sender"),
    [
        ("orders_at_oe_target_com_k3x9q2_8f2a1b@icloud.com", "orders@oe.target.com"),
        ("no_reply_at_acme_co_uk_k3x9q2@privaterelay.appleid.com", "no_reply@acme.co.uk"),
        ("orders_at_acme.com_dana@duck.com", "orders@acme.com"),
        ("dana_at_home@icloud.com", "dana_at_home@icloud.com"),
    ],
)
def test_relay_address_is_undone(address, expected_sender):
    assert create_headers(sender=address).sender == expected_sender


def test_relay_header_names_sender_and_alias():
    relay = "p=alias@icloud.com; d=; f=dana@example.com; r=to; s=orders@card-cellar.example"

    headers = create_headers(headers={"X-ICLOUD-HME": relay})

    assert (headers.sender, headers.recipient) == ("orders@card-cellar.example", "alias@icloud.com")


@pytest.mark.parametrize(
    ("sender", "subject", "expected"),
    [
        ("hello@acme.example", "Your order has shipped", True),
        ("orders@acme.example", "Good choice", True),
        ("hello@oe.target.com", "We like your style", True),
        ("hello@oe.target.com", "Your Black Friday order is confirmed", True),
        ("digest@usps.com", "Your daily digest", True),
        ("hello@oe.target.com", "30% off toys", False),
        ("hello@acme.example", "Free shipping on all orders", False),
        ("hello@acme.example", "Good choice", False),
        ("receipts@uber.com", "Your receipt", False),
        ("hello@acme.example", "Dana invited you to track orders on Flipcrate", False),
    ],
)
def test_is_candidate(sender, subject, expected):
    assert is_candidate(create_headers(sender=sender, subject=subject)) is expected


def test_learned_sender_is_candidate():
    headers = create_headers(subject="Good choice")

    assert is_candidate(headers, learned_senders={headers.sender})


def test_alert_copy_is_neither_candidate_nor_order():
    email = parse_rows(
        RECEIPT, subject="12 Target orders canceled", headers={NOTIFICATION_HEADER: "1"}
    )

    assert email.kind == "unknown"
    assert not is_candidate(email.headers, learned_senders={email.headers.sender})


@pytest.mark.parametrize(
    ("sender", "expected_retailer"),
    [
        ("Guest Services <orders@oe.target.com>", "Target"),
        ("Sam at Card Cellar <sam@mail.cardcellar.co.uk>", "Card Cellar"),
        ("no-reply@card-cellar.com", "Card Cellar"),
        ("Lace Lab Orders <store+1@t.shopifyemail.com>", "Lace Lab"),
        ("FOOTLOCKER <tracking@narvar.com>", "Foot Locker"),
        ("Target <orders@target-help.example>", "target-help.example"),
        ("Target <orders@target.xyz>", "target.xyz"),
    ],
)
def test_retailer_comes_from_sender(sender, expected_retailer):
    assert parse_rows(RECEIPT, sender=sender).retailer == expected_retailer


@pytest.mark.parametrize(
    ("results", "expected"),
    [
        ([], "unknown"),
        (["mx.google.com; spf=pass; dmarc=pass (p=REJECT) header.from=acme.example"], "passed"),
        (["spf=fail smtp.mailfrom=acme.example;dmarc=fail action=quarantine"], "failed"),
        (["bimi.icloud.com; bimi=none", "dmarc.icloud.com; dmarc=pass"], "passed"),
        (["mx.google.com; dmarc=fail", "mx.google.com; dmarc=pass"], "failed"),
        (["mx.google.com; spf=none", "mx.google.com; dmarc=pass"], "unknown"),
        (["bimi.icloud.com; bimi=none", "mx.acme.example; dmarc=pass"], "unknown"),
        (["mx.google.com; arc=pass (i=1; dmarc=pass); dmarc=fail"], "failed"),
    ],
)
def test_only_the_receiving_provider_decides_authentication(results, expected):
    raw_message = "".join(f"Authentication-Results: {result}\r\n" for result in results).encode()

    assert parse_email(raw_message).authentication == expected
