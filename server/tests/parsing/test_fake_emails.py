"""The development mailbox's emails must parse through the same rules as real ones."""

from datetime import date
from decimal import Decimal

import pytest

from dev.mail.compose import FakeEmail, FakeItem, compose_message
from tests.parsing.messages import UPS_NUMBER, describe_items, parse_message


def parse_fake_email(**fields):
    email = FakeEmail(
        order_number="100245",
        items=[FakeItem("Trainer Box", quantity=2), FakeItem("Trail Runner", variant="10")],
        tax=Decimal("8.00"),
        tracking_number=UPS_NUMBER,
        eta=date(2026, 3, 6),
        **fields,
    )
    return parse_message(compose_message(email=email, address="buyer@example.com"))


@pytest.mark.parametrize("kind", ["order", "shipping", "delivery", "cancel", "refund", "unknown"])
def test_kind(kind):
    assert parse_fake_email(kind=kind).kind == kind


@pytest.mark.parametrize("sender", ["Target", "UPS"])
@pytest.mark.parametrize("status", ["out_for_delivery", "exception"])
def test_tracking_status(sender, status):
    email = parse_fake_email(kind=status, sender=sender)

    assert (email.event.status, email.shipments[0].tracking_number) == (status, UPS_NUMBER)


@pytest.mark.parametrize("sender", ["Pokémon Center", "Barnes & Noble", "Corner Cards"])
def test_retailer(sender):
    assert parse_fake_email(kind="order", sender=sender).retailer == sender


def test_order_amounts():
    [order] = parse_fake_email(kind="order").orders

    assert (order.total, order.needs_review) == (Decimal("157.97"), False)
    assert describe_items(order.items) == [
        ("Trainer Box", 2, "49.99"),
        ("Trail Runner", 1, "49.99"),
    ]
