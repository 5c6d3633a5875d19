"""The endless run of emails behind the preview panel's "deliver the next fake email"."""

from datetime import timedelta
from decimal import Decimal
from zlib import crc32

from django.utils import timezone

from dev.mail.compose import FakeEmail, FakeItem
from dev.models import FakeMessage
from dev.tracking_numbers import build_tracking_number

ORDER_NUMBER_PREFIX = "77042"
# One cycle: the first order is delivered and the second is canceled.
CYCLE_STEPS = [(0, "order"), (0, "shipping"), (0, "delivery"), (1, "order"), (1, "cancel")]
PURCHASES = [
    ("Target", FakeItem("Pokemon 151 Booster Bundle", 2, Decimal("29.99"))),
    ("Walmart", FakeItem("PlayStation 5 Pro Console", 1, Decimal("699.00"))),
    ("Nike", FakeItem("Air Jordan 11 Retro Gamma", 1, Decimal("235.00"), "10.5")),
    ("Best Buy", FakeItem("GeForce RTX 5080 Founders Edition", 1, Decimal("999.99"))),
    ("GameStop", FakeItem("Destined Rivals Elite Trainer Box", 2, Decimal("59.99"))),
]


def build_next_email(address: str) -> FakeEmail:
    raw_messages = FakeMessage.objects.filter(address=address).values_list("raw_message", flat=True)
    marker = f"#{ORDER_NUMBER_PREFIX}".encode()
    delivered_count = sum(marker in bytes(raw_message) for raw_message in raw_messages)
    cycle_index, step_index = divmod(delivered_count, len(CYCLE_STEPS))
    order_offset, kind = CYCLE_STEPS[step_index]
    order_index = 2 * cycle_index + order_offset
    sender, item = PURCHASES[order_index % len(PURCHASES)]
    # Each address has its own range, so that two inboxes of one team share no order.
    serial = crc32(address.encode()) % 1000 * 10_000 + order_index
    tracking_number = build_tracking_number(carrier="UPS", serial=serial)
    return FakeEmail(
        kind=kind,
        sender=sender,
        order_number=f"{ORDER_NUMBER_PREFIX}{serial:07}",
        items=[item],
        tracking_number=tracking_number if kind in ("shipping", "delivery") else "",
        eta=timezone.localdate() + timedelta(days=2) if kind == "shipping" else None,
    )
