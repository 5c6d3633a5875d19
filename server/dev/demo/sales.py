"""A year of sales from the demo's delivered lots."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from decimal import Decimal
from itertools import cycle
from random import Random
from typing import Any
from uuid import uuid4

from dev.demo import drops
from dev.demo.purchases import RANDOM_SEED, get_date_in
from flipcrate.inventory.models import AdjustmentKind, InventoryItem, LotStatus
from flipcrate.inventory.stock import count_removed_units
from flipcrate.money import round_to_cent
from flipcrate.sales.models import Sale, ShipState
from flipcrate.sales.refunds import create_refund
from flipcrate.sales.services import create_sale
from flipcrate.sync.transactions import lock_team
from flipcrate.teams.models import Team


@dataclass(frozen=True)
class Listing:
    unit_price: int
    shipping_cost: str
    platforms: list[str]
    max_quantity: int = 1


CARD_PLATFORMS = ["eBay", "TCGplayer", "eBay", "Whatnot"]
SHOE_PLATFORMS = ["StockX", "GOAT"]
LISTINGS = {
    drops.PRISMATIC_ETB.title: Listing(140, "11.20", CARD_PLATFORMS, max_quantity=3),
    drops.RIVALS_ETB.title: Listing(118, "11.20", CARD_PLATFORMS, max_quantity=3),
    drops.BUNDLE_151.title: Listing(68, "6.45", CARD_PLATFORMS, max_quantity=4),
    drops.SPARKS_BOX.title: Listing(275, "9.80", CARD_PLATFORMS),
    drops.CHARIZARD_UPC.title: Listing(264, "13.85", CARD_PLATFORMS),
    drops.SWITCH_2.title: Listing(715, "18.40", ["eBay", "Mercari", "Local"]),
    # Sells at a loss.
    drops.PS5_PRO.title: Listing(850, "24.10", ["eBay"]),
    drops.RTX_5080.title: Listing(1520, "28.75", ["eBay", "Local"]),
    drops.KOBE_6.title: Listing(412, "14.50", SHOE_PLATFORMS),
    drops.JORDAN_4.title: Listing(385, "14.50", SHOE_PLATFORMS),
    drops.JORDAN_11.title: Listing(365, "14.50", SHOE_PLATFORMS),
}
# The share of the price that each platform kept.
FEE_RATES = {
    "eBay": "0.134",
    "StockX": "0.12",
    "GOAT": "0.108",
    "Whatnot": "0.11",
    "Mercari": "0.1",
    "TCGplayer": "0.133",
    "Local": "0",
}

BUYER_FIELDS = ["buyer_name", "buyer_street", "buyer_city", "buyer_state", "buyer_postal_code"]
BUYERS = [
    ["Maya Okafor", "2214 Larch Terrace", "Portland", "OR", "97211"],
    ["Devin Marsh", "87 Copperleaf Lane", "Austin", "TX", "78745"],
    ["Priya Nair", "930 Harbor Court", "Tampa", "FL", "33606"],
    ["Luis Ferrer", "1508 Juniper Way", "Denver", "CO", "80210"],
]

# Days ago, item, quantity, ship state.
RECENT_SALES = [
    (8, drops.JORDAN_11, 1, ShipState.SHIPPED),
    (5, drops.RIVALS_ETB, 2, ShipState.SHIPPED),
    (3, drops.RTX_5080, 1, ShipState.SHIPPED),
    (3, drops.JORDAN_11, 1, ShipState.SHIPPED),
    (2, drops.BUNDLE_151, 4, ShipState.SHIPPED),
    (2, drops.PS5_PRO, 1, ShipState.SHIPPED),
    (1, drops.CHARIZARD_UPC, 1, ShipState.PACKED),
    (1, drops.SPARKS_BOX, 1, ShipState.TO_PACK),
    (0, drops.JORDAN_4, 1, ShipState.TO_PACK),
    (0, drops.PRISMATIC_ETB, 2, ShipState.TO_PACK),
]

BARCODES = {drops.PRISMATIC_ETB.title: "012345678905", drops.CHARIZARD_UPC.title: "012345678912"}
# Lots older than this are sold out.
SELL_OUT_DAY_COUNT = 30
MAX_DAYS_TO_SELL = 45


def seed_sales(*, team: Team) -> None:
    random = Random(RANDOM_SEED)
    with lock_team(team.id):
        for title, barcode in BARCODES.items():
            team.inventory_items.filter(title=title).update(barcode=barcode)
        seed_write_off(team)
        seed_recent_sales(team)
        seed_past_sales(team, random)
        seed_refund(team)


def list_units(team: Team, **lot_filters: Any) -> list[InventoryItem]:
    """Return each matching in-stock lot once per remaining unit, oldest first."""
    lots = team.inventory_items.filter(status=LotStatus.IN_STOCK, **lot_filters)
    return [
        lot
        for lot in lots.order_by("purchased_on", "title")
        for _ in range(lot.purchased_quantity - count_removed_units(lot))
    ]


def sell_units(
    units: list[InventoryItem], *, unit_price: int, platform: str, **fields: Any
) -> Sale:
    price = (unit_price - Decimal("0.01")) * len(units)
    shipping_cost = "0" if platform == "Local" else LISTINGS[units[0].title].shipping_cost
    fields |= {
        "inventory_item": units[0],
        "allocations": [
            {"inventory_item": lot, "quantity": units.count(lot)} for lot in set(units)
        ],
        "quantity": len(units),
        "price": price,
        "platform": platform,
        "fees": round_to_cent(price * Decimal(FEE_RATES[platform])),
        "shipping_cost": Decimal(shipping_cost),
    }
    return create_sale(team=units[0].team, sale_id=uuid4(), fields=fields)


def seed_write_off(team: Team) -> None:
    lot = list_units(team, title=drops.BUNDLE_151.title)[0]
    team.adjustments.create(
        inventory_item=lot,
        kind=AdjustmentKind.WRITE_OFF,
        quantity=1,
        adjusted_on=lot.purchased_on + timedelta(days=6),
        recovered_amount=0,
    )


def seed_past_sales(team: Team, random: Random) -> None:
    units_by_drop = defaultdict(list)
    for lot in list_units(team, purchased_on__lt=get_date_in(-SELL_OUT_DAY_COUNT)):
        units_by_drop[lot.purchased_on, lot.title].append(lot)
    for (purchased_on, title), units in units_by_drop.items():
        listing = LISTINGS[title]
        max_day_count = min(MAX_DAYS_TO_SELL, (get_date_in(-2) - purchased_on).days)
        while units:
            quantity = random.randint(1, listing.max_quantity)
            sold_at = purchased_on + timedelta(days=random.randint(6, max_day_count))
            sell_units(
                units[:quantity],
                unit_price=round(listing.unit_price * random.uniform(0.94, 1.06)),
                platform=random.choice(listing.platforms),
                **build_progress(sold_at, ShipState.SHIPPED),
            )
            del units[:quantity]


def seed_recent_sales(team: Team) -> None:
    for (days_ago, item, quantity, ship_state), buyer in zip(RECENT_SALES, cycle(BUYERS)):
        listing = LISTINGS[item.title]
        sell_units(
            list_units(team, title=item.title)[-quantity:],
            unit_price=listing.unit_price,
            platform=listing.platforms[0],
            **build_progress(get_date_in(-days_ago), ship_state),
            **dict(zip(BUYER_FIELDS, buyer, strict=True)),
        )


def build_progress(sold_at: date, ship_state: ShipState) -> dict[str, Any]:
    """A shipped sale left the day after `sold_at`."""
    shipped_at = datetime.combine(sold_at + timedelta(days=1), time(18), UTC)
    return {"sold_at": sold_at, "ship_state": ship_state, "shipped_at": shipped_at}


def seed_refund(team: Team) -> None:
    sale = team.sales.filter(inventory_item__title=drops.SWITCH_2.title).latest("sold_at")
    fields = {
        "sale": sale,
        "amount": sale.price,
        "returned_fees": sale.fees,
        "refunded_on": min(sale.sold_at + timedelta(days=12), get_date_in(-1)),
        "restocks": [{"inventory_item": sale.inventory_item, "quantity": 1}],
    }
    create_refund(team=team, refund_id=uuid4(), fields=fields)
