"""A year of the demo team's operating costs."""

from collections.abc import Iterator
from datetime import date
from decimal import Decimal
from random import Random

from dev.demo.purchases import RANDOM_SEED, get_date_in
from flipcrate.money import CENT
from flipcrate.sync.transactions import lock_team
from flipcrate.teams.models import Team

DAY_COUNT = 365

# Day of the month, category, note, amount.
MONTHLY_BILLS = [
    (1, "Storage", "Unit 114 rent", "89.00"),
    (5, "Software", "Listing software", "29.00"),
]
# Days between purchases, category, note, typical cents.
REPEAT_PURCHASES = [
    (37, "Supplies", "Boxes and bubble wrap", 5800),
    (61, "Supplies", "Thermal labels", 2400),
]
# Days ago, category, note, amount.
SINGLE_PURCHASES = [
    (34, "Contract labor", "Weekend packing help", "120.00"),
    (52, "Advertising", "Promoted listings", "45.00"),
    (140, "Memberships", "Walmart+ for a year", "98.00"),
    (205, "Postage", "Return postage", "18.65"),
    (290, "Equipment", "Label printer and scale", "214.98"),
]

PICKUP_INTERVAL_DAYS = 26
MILEAGE_RATE = Decimal("0.70")


def seed_expenses(*, team: Team) -> None:
    with lock_team(team.id):
        for day, category, note, amount in generate_expenses(Random(RANDOM_SEED)):
            team.expenses.create(date=day, category=category, note=note, amount=amount)


def generate_expenses(random: Random) -> Iterator[tuple[date, str, str, Decimal]]:
    recent_days = [get_date_in(-days_ago) for days_ago in range(DAY_COUNT)]
    for day_of_month, category, note, amount in MONTHLY_BILLS:
        for day in recent_days:
            if day.day == day_of_month:
                yield day, category, note, Decimal(amount)
    for interval_days, category, note, cents in REPEAT_PURCHASES:
        for day in recent_days[random.randint(1, 6) :: interval_days]:
            yield day, category, note, round(cents * random.uniform(0.8, 1.2)) * CENT
    for days_ago, category, note, amount in SINGLE_PURCHASES:
        yield recent_days[days_ago], category, note, Decimal(amount)
    for day in recent_days[2::PICKUP_INTERVAL_DAYS]:
        mile_count = random.randint(20, 70)
        yield day, "Mileage", f"Store pickups, {mile_count} mi", mile_count * MILEAGE_RATE
