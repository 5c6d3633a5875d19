"""What the demo reseller bought in the past year."""

from dataclasses import dataclass
from decimal import Decimal
from enum import Enum, auto

from dev.demo.places import HOME_ADDRESS, STORAGE_ADDRESS
from dev.mail.compose import FakeItem


class Outcome(Enum):
    CONFIRMED = auto()
    IN_TRANSIT = auto()
    ARRIVING_TODAY = auto()
    DELIVERED = auto()
    # Only the tracking backend reports the delivery.
    JUST_DELIVERED = auto()
    EXCEPTION = auto()
    # Shipped, with no event since.
    STALE = auto()
    # The first line is delivered; the others are in transit.
    SPLIT = auto()
    CANCELED = auto()
    # Canceled after the inbox was linked.
    JUST_CANCELED = auto()
    # The last line is canceled; the others are delivered.
    PARTLY_CANCELED = auto()
    REFUNDED = auto()
    # The confirmation's total does not match its lines.
    WRONG_TOTAL = auto()
    # The confirmation is in Junk.
    HELD = auto()
    NOT_UNDERSTOOD = auto()
    PERSONAL = auto()


@dataclass(frozen=True)
class Retailer:
    name: str
    order_number_format: str
    carrier: str


@dataclass(frozen=True)
class Drop:
    days_ago: float
    retailer: Retailer
    items: list[FakeItem]
    order_counts: dict[Outcome, int]
    ship_to: str = HOME_ADDRESS


TARGET = Retailer("Target", "10200{:07d}", "UPS")
WALMART = Retailer("Walmart", "2000148-3{:07d}", "FedEx")
BEST_BUY = Retailer("Best Buy", "BBY01-80712{:07d}", "UPS")
NIKE = Retailer("Nike", "C0158{:07d}", "FedEx")
POKEMON_CENTER = Retailer("Pokémon Center", "P003{:07d}", "USPS")

PRISMATIC_ETB = FakeItem("Prismatic Evolutions ETB", 2, Decimal("59.99"))
RIVALS_ETB = FakeItem("Destined Rivals ETB", 2, Decimal("54.99"))
BUNDLE_151 = FakeItem("151 Booster Bundle", 2, Decimal("28.99"))
SPARKS_BOX = FakeItem("Surging Sparks Booster Box", 1, Decimal("161.64"))
CHARIZARD_UPC = FakeItem("Charizard ex UPC", 1, Decimal("119.99"))
SWITCH_2 = FakeItem("Switch 2 Bundle", 1, Decimal("499.99"))
PS5_PRO = FakeItem("PlayStation 5 Pro", 1, Decimal("749.99"))
RTX_5080 = FakeItem("GeForce RTX 5080", 1, Decimal("999.99"))
LEGO_GAME_BOY = FakeItem("LEGO Game Boy", 2, Decimal("59.99"))
KOBE_6 = FakeItem("Kobe 6 Protro", 1, Decimal("190.00"), "10")
JORDAN_4 = FakeItem("Air Jordan 4 Black Cat", 1, Decimal("220.00"), "10.5")
JORDAN_11 = FakeItem("Air Jordan 11 Gamma", 1, Decimal("235.00"), "11")
AIR_FRYER = FakeItem("Ninja Air Fryer", 1, Decimal("89.00"))

RECENT_DROPS = [
    Drop(0.04, BEST_BUY, [RTX_5080], {Outcome.CONFIRMED: 1}),
    Drop(1, WALMART, [SWITCH_2], {Outcome.JUST_CANCELED: 2, Outcome.IN_TRANSIT: 1}),
    Drop(1.5, POKEMON_CENTER, [SPARKS_BOX], {Outcome.HELD: 1}),
    Drop(2, BEST_BUY, [], {Outcome.NOT_UNDERSTOOD: 1}),
    Drop(3, TARGET, [PRISMATIC_ETB, BUNDLE_151], {Outcome.ARRIVING_TODAY: 1}),
    Drop(3.01, NIKE, [KOBE_6], {Outcome.JUST_DELIVERED: 1}, STORAGE_ADDRESS),
    Drop(3.02, NIKE, [JORDAN_4], {Outcome.ARRIVING_TODAY: 1}),
    Drop(
        3.03,
        TARGET,
        [PRISMATIC_ETB],
        {Outcome.DELIVERED: 3, Outcome.IN_TRANSIT: 3, Outcome.CONFIRMED: 2, Outcome.CANCELED: 3},
    ),
    Drop(4, BEST_BUY, [PS5_PRO], {Outcome.EXCEPTION: 1}),
    Drop(5, WALMART, [LEGO_GAME_BOY, BUNDLE_151], {Outcome.SPLIT: 1}),
    Drop(6, WALMART, [RIVALS_ETB], {Outcome.WRONG_TOTAL: 1}),
    Drop(
        7,
        POKEMON_CENTER,
        [CHARIZARD_UPC],
        {
            Outcome.DELIVERED: 5,
            Outcome.ARRIVING_TODAY: 1,
            Outcome.IN_TRANSIT: 1,
            Outcome.CANCELED: 1,
        },
        STORAGE_ADDRESS,
    ),
    Drop(9, TARGET, [RIVALS_ETB, BUNDLE_151], {Outcome.PARTLY_CANCELED: 1}),
    Drop(11, WALMART, [AIR_FRYER], {Outcome.PERSONAL: 1}),
    Drop(13, TARGET, [LEGO_GAME_BOY], {Outcome.REFUNDED: 1}),
    Drop(16, POKEMON_CENTER, [SPARKS_BOX], {Outcome.STALE: 1}),
]

# Days ago, retailer, item, orders delivered, orders canceled, address.
PAST_DROP_ROWS = [
    (22, NIKE, JORDAN_11, 4, 1, HOME_ADDRESS),
    (34, TARGET, PRISMATIC_ETB, 7, 2, HOME_ADDRESS),
    (47, WALMART, SWITCH_2, 4, 2, STORAGE_ADDRESS),
    (61, POKEMON_CENTER, CHARIZARD_UPC, 6, 1, STORAGE_ADDRESS),
    (78, BEST_BUY, RTX_5080, 2, 1, HOME_ADDRESS),
    (95, TARGET, BUNDLE_151, 6, 2, HOME_ADDRESS),
    (112, NIKE, KOBE_6, 4, 0, HOME_ADDRESS),
    (131, POKEMON_CENTER, SPARKS_BOX, 5, 1, STORAGE_ADDRESS),
    (149, TARGET, RIVALS_ETB, 6, 2, HOME_ADDRESS),
    (168, WALMART, SWITCH_2, 3, 2, HOME_ADDRESS),
    (187, NIKE, JORDAN_4, 4, 1, HOME_ADDRESS),
    (205, TARGET, PRISMATIC_ETB, 6, 3, STORAGE_ADDRESS),
    (226, BEST_BUY, PS5_PRO, 3, 0, HOME_ADDRESS),
    (248, POKEMON_CENTER, CHARIZARD_UPC, 5, 1, HOME_ADDRESS),
    (271, WALMART, BUNDLE_151, 5, 1, HOME_ADDRESS),
    (293, BEST_BUY, RTX_5080, 2, 1, HOME_ADDRESS),
    (318, NIKE, KOBE_6, 3, 1, HOME_ADDRESS),
    (349, TARGET, PRISMATIC_ETB, 6, 2, HOME_ADDRESS),
]
PAST_DROPS = [
    Drop(
        days, retailer, [item], {Outcome.DELIVERED: delivered, Outcome.CANCELED: canceled}, address
    )
    for days, retailer, item, delivered, canceled, address in PAST_DROP_ROWS
]
