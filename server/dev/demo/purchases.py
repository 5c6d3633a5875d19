"""Expands the demo's drops into single orders, and writes each order's emails."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import Decimal
from itertools import cycle
from random import Random
from typing import Any
from zoneinfo import ZoneInfo

from django.utils import timezone

from dev.demo.drops import PAST_DROPS, RECENT_DROPS, Drop, Outcome
from dev.logins import DEMO_TIME_ZONE
from dev.mail.compose import FakeEmail, FakeItem
from dev.tracking_numbers import build_tracking_number
from flipcrate.money import round_to_cent

ACCOUNTS = ["jordan@example.com", "drops@example.com", "jordan@example.com", "cards@example.com"]
TAX_RATE = Decimal("0.08")
RANDOM_SEED = 1


@dataclass(frozen=True)
class Purchase:
    drop: Drop
    outcome: Outcome
    account: str
    serial: int
    ordered_at: datetime

    @property
    def order_number(self) -> str:
        return self.drop.retailer.order_number_format.format(self.serial)

    def get_tracking_number(self, package_index: int = 0) -> str:
        carrier = self.drop.retailer.carrier
        return build_tracking_number(carrier=carrier, serial=self.serial + package_index)

    def build_email(self, kind: str, *, day: float, **fields: Any) -> FakeEmail:
        """`day` counts from the time of the order."""
        return FakeEmail(
            kind=kind,
            sender=self.drop.retailer.name,
            order_number=self.order_number,
            ship_to=self.drop.ship_to,
            carrier=self.drop.retailer.carrier,
            received_at=self.ordered_at + timedelta(days=day),
            **fields,
        )

    def build_package_email(
        self, kind: str, *, day: float, package_index: int = 0, **fields: Any
    ) -> FakeEmail:
        tracking_number = self.get_tracking_number(package_index)
        return self.build_email(kind, day=day, tracking_number=tracking_number, **fields)


def list_purchases() -> list[Purchase]:
    """Return the same numbers on every call, with times relative to now."""
    random = Random(RANDOM_SEED)
    accounts = cycle(ACCOUNTS)
    purchases = []
    for drop in [*RECENT_DROPS, *PAST_DROPS]:
        outcomes = [outcome for outcome, count in drop.order_counts.items() for _ in range(count)]
        random.shuffle(outcomes)
        for index, outcome in enumerate(outcomes):
            ordered_at = timezone.now() - timedelta(days=drop.days_ago, minutes=index)
            serial = random.randrange(10**6, 10**7)
            purchases.append(Purchase(drop, outcome, next(accounts), serial, ordered_at))
    return purchases


def get_date_in(day_count: int) -> date:
    return timezone.localdate(timezone=ZoneInfo(DEMO_TIME_ZONE)) + timedelta(days=day_count)


def build_emails(purchase: Purchase) -> list[FakeEmail]:
    """Return the emails that the mailbox holds before it is linked."""
    if purchase.outcome == Outcome.NOT_UNDERSTOOD:
        return [purchase.build_email("unknown", day=0)]
    subtotal = sum(item.quantity * item.unit_price for item in purchase.drop.items)
    confirmation = purchase.build_email(
        "order",
        day=0,
        items=purchase.drop.items,
        tax=round_to_cent(subtotal * TAX_RATE),
        total=subtotal + Decimal("71.42") if purchase.outcome == Outcome.WRONG_TOTAL else None,
        is_junk=purchase.outcome == Outcome.HELD,
    )
    return [confirmation, *build_later_emails(purchase)]


def build_later_emails(purchase: Purchase) -> list[FakeEmail]:
    items = purchase.drop.items
    age = purchase.drop.days_ago
    match purchase.outcome:
        case Outcome.CANCELED:
            return [purchase.build_email("cancel", day=0.3)]
        case Outcome.IN_TRANSIT:
            return [build_shipping_email(purchase, day=age - 0.5, eta=get_date_in(2))]
        case Outcome.ARRIVING_TODAY:
            return [build_shipping_email(purchase, day=age - 1.7, eta=get_date_in(0))]
        case Outcome.JUST_DELIVERED | Outcome.EXCEPTION:
            return [build_shipping_email(purchase, day=age - 2.5, eta=get_date_in(-1))]
        case Outcome.STALE:
            return [build_shipping_email(purchase, day=2)]
        case Outcome.DELIVERED | Outcome.PERSONAL:
            return build_delivery_emails(purchase, items)
        case Outcome.SPLIT:
            second_shipping = purchase.build_package_email(
                "shipping", day=age - 1, package_index=1, items=items[1:], eta=get_date_in(3)
            )
            return [*build_delivery_emails(purchase, items[:1]), second_shipping]
        case Outcome.PARTLY_CANCELED:
            cancellation = purchase.build_email("cancel", day=0.3, items=items[-1:])
            return [cancellation, *build_delivery_emails(purchase, items[:-1])]
        case Outcome.REFUNDED:
            unit = FakeItem(items[0].title, 1, items[0].unit_price)
            tax = round_to_cent(unit.unit_price * TAX_RATE)
            refund = purchase.build_email("refund", day=age - 1, items=[unit], tax=tax)
            return [*build_delivery_emails(purchase, items), refund]
        case _:
            return []


def build_shipping_email(purchase: Purchase, *, day: float, eta: date | None = None) -> FakeEmail:
    return purchase.build_package_email("shipping", day=day, items=purchase.drop.items, eta=eta)


def build_delivery_emails(purchase: Purchase, items: list[FakeItem]) -> list[FakeEmail]:
    delivery_day = min(3 + purchase.serial % 3, purchase.drop.days_ago - 1)
    return [
        purchase.build_package_email("shipping", day=0.8, items=items),
        purchase.build_package_email("delivery", day=delivery_day),
    ]
