"""Reads schema.org Order and ParcelDelivery objects, which take precedence over the layout."""

import re
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from html import unescape
from typing import Any

from flipcrate.parsing.addresses import parse_address
from flipcrate.parsing.amounts import NUMBER, parse_number
from flipcrate.parsing.carriers import find_carrier_name
from flipcrate.parsing.kinds.topics import Topic
from flipcrate.parsing.receipt.listings import MAX_SKU_LENGTH, MAX_VARIANT_LENGTH, Listing
from flipcrate.parsing.receipt.wording import MAX_TITLE_LENGTH
from flipcrate.parsing.results import ParsedAddress, ParsedShipment
from flipcrate.parsing.shipping.dates import find_first_date
from flipcrate.parsing.text import clean_text
from flipcrate.parsing.tracking_numbers import detect_carrier, normalize_tracking_number

MAX_IDENTIFIER_LENGTH = 40
ADDRESS_KEYS = ("streetAddress", "addressLocality", "addressRegion", "postalCode")
CARRIER_PATHS = (("carrier",), ("carrier", "name"), ("provider", "name"))
TOPICS_BY_ORDER_STATUS = {
    "OrderProcessing": Topic.ORDERED,
    "OrderInTransit": Topic.SHIPPED,
    "OrderPickupAvailable": Topic.READY_FOR_PICKUP,
    "OrderDelivered": Topic.DELIVERED,
    "OrderCancelled": Topic.CANCELED,
}


@dataclass(frozen=True, kw_only=True)
class MarkupOrder:
    order_number: str
    listings: list[Listing]
    total: Decimal | None
    currency: str | None


@dataclass(frozen=True, kw_only=True)
class Markup:
    topic: Topic | None
    orders: list[MarkupOrder]
    shipments: tuple[ParsedShipment, ...]
    eta: date | None
    ship_to: ParsedAddress | None


def interpret_markup(objects: tuple[Any, ...]) -> Markup:
    nodes = [*objects, *list_values(objects, "@graph")]
    parcels = [node for node in nodes if get_text(node, "@type") == "ParcelDelivery"]
    orders = [node for node in nodes if get_text(node, "@type") == "Order"]
    default_topic = Topic.SHIPPED if parcels else None
    parcels, orders = (
        parcels + list_values(orders, "orderDelivery"),
        orders + list_values(parcels, "partOfOrder"),
    )
    status = get_text(orders, "orderStatus").rpartition("/")[2]
    address_parts = [get_text(parcels, "deliveryAddress", key) for key in ADDRESS_KEYS]
    return Markup(
        topic=TOPICS_BY_ORDER_STATUS.get(status, default_topic),
        orders=[read_order(order) for order in orders if get_text(order, "orderNumber")],
        shipments=tuple(filter(None, map(read_shipment, parcels))),
        eta=find_first_date(get_text(parcels, "expectedArrivalUntil")),
        ship_to=parse_address(", ".join(address_parts)) if all(address_parts) else None,
    )


def list_values(nodes: Any, *path: str) -> list[Any]:
    """Follow `path` from `nodes`. Any property may hold one value, a list or the wrong type."""
    values = wrap_in_list(nodes)
    for key in path:
        children = (value.get(key, []) for value in values if isinstance(value, dict))
        values = [value for child in children for value in wrap_in_list(child)]
    return values


def wrap_in_list(value: Any) -> list[Any]:
    return list(value) if isinstance(value, list | tuple) else [value]


def get_text(nodes: Any, *path: str) -> str:
    texts = (value for value in list_values(nodes, *path) if isinstance(value, str))
    return clean_text(unescape(next(texts, "")[:MAX_TITLE_LENGTH]))


def get_price(node: Any) -> Decimal | None:
    text = get_text(node, "price") or get_text(node, "totalPaymentDue", "price")
    # schema.org prescribes a decimal point, so "19.990" has surplus zeros and no thousands.
    match = re.search(NUMBER, re.sub(r"(?<=\.\d\d)0+$", "", text))
    return parse_number(match[0]) if match else None


def read_order(order: Any) -> MarkupOrder:
    currency = get_text(order, "priceCurrency").upper()
    offers = list_values(order, "acceptedOffer")
    return MarkupOrder(
        order_number=get_text(order, "orderNumber").lstrip("#")[:MAX_IDENTIFIER_LENGTH],
        listings=[read_offer(offer) for offer in offers if get_text(offer, "itemOffered", "name")],
        total=get_price(order),
        currency=currency if re.fullmatch(r"[A-Z]{3}", currency) else None,
    )


def read_offer(offer: Any) -> Listing:
    price = get_price(offer)
    quantity = re.match(r"\d{1,4}", get_text(offer, "eligibleQuantity", "value"))
    variants = (get_text(offer, "itemOffered", key) for key in ("color", "size"))
    return Listing(
        title=get_text(offer, "itemOffered", "name"),
        variant=" / ".join(filter(None, variants))[:MAX_VARIANT_LENGTH],
        sku=get_text(offer, "itemOffered", "sku")[:MAX_SKU_LENGTH],
        quantity=int(quantity[0]) if quantity else 1,
        prices=() if price is None else (price,),
    )


def read_shipment(parcel: Any) -> ParsedShipment | None:
    number = normalize_tracking_number(get_text(parcel, "trackingNumber"))[:MAX_IDENTIFIER_LENGTH]
    names = (get_text(parcel, *path) for path in CARRIER_PATHS)
    carrier = find_carrier_name(" ".join(names)) or detect_carrier(number)
    return ParsedShipment(tracking_number=number, carrier=carrier) if number else None
