"""Tells mail about purchased goods from receipts and notices that only resemble it."""

from flipcrate.parsing.body.layout import Layout
from flipcrate.parsing.candidates import is_marketing
from flipcrate.parsing.kinds.subjects import (
    ABANDONED_CART,
    BARE_ORDER_SUBJECT,
    NOTICE_SUBJECT,
    REVIEW_REQUEST,
    UPDATE_SUBJECT,
)
from flipcrate.parsing.order_numbers import ORDER_LABEL
from flipcrate.parsing.results import EmailKind, ParsedEmail
from flipcrate.parsing.retailers import is_listed_retailer, is_listed_sender, is_personal_address
from flipcrate.parsing.text import compile_pattern

# Banks, clinics and software vendors print reference numbers too, but do not write like this.
STORE_WORDING = compile_pattern(r"""
    \b(?:your (?:\S+ ){0,3}(?:(?:pre-?)?order|purchase|items?|package|parcel)
    |you (?:purchased|bought|ordered)|for (?:shopping|ordering)|order (?:confirm\w+|summary))\b
""")
SERVICE_WORDING = compile_pattern(r"""
    (?m)\b(?:renews|(?:auto-?|automatically )renew\w*|renew automatically|(?:domain|plan) renewal
    |(?<!manage )(?<!update )your subscription
    |tax[ -]deductible|\d+ shares of|billed (?:monthly|annually)|until you cancel
    |billing (?:period|cycle)|next (?:billing|payment) date|(?:monthly|annual) (?:plan|subscription)
    |(?:trip|base) fare|check-in|boarding pass|general admission|your tickets)\b|^tip$
""")
# Meals, events and flights, whose mail can have an address, an arrival time or a delivery fee too.
DELIVERED_SERVICE_WORDING = compile_pattern(r"""
    (?m)\b(?:the restaurant|your (?:food|meal)|carry-?out|ready (?:today )?at \d\d?:\d\d
    |(?:delivery|arriv\w+)\D{1,12}\d\d ?[-–] ?\d\d min(?:ute)?s?
    |row:? \w{1,3},?\sseats?|auditorium|airfare|passengers?(?=:)|flight number)\b|^tip$
""")
SHIPPING_WORDING = compile_pattern(r"\b(?:ship(?:s|ped|ping|ment)?|dispatch\w*|postage|sku)\b")
CART_WORDING = compile_pattern(rf"\b(?:{ABANDONED_CART}|your (?:cart|bag|basket) is)\b")
REVIEW_WORDING = compile_pattern(rf"\b(?:{REVIEW_REQUEST})")
# A marketplace words its subjects alike for buyer and seller.
SELLER_WORDING = compile_pattern(r"""
    \b(?:congrat\w+ on (?:your|the) (?:\w+ )?sale|your buyer\b(?! protection)|your earnings
    |(?:purchased|bought|ordered) [^.\n]{0,80}(?<!hear )(?<!hearing )from you\b
    |(?:total|your) payout)
""")
PICKUP_WORDING = compile_pattern(r"""
    (?m)^(?:store |curbside |order )?pick ?up (?:location|person|details|store|address|instructions)
    |^pick(?:ing)? ?(?:it )?up (?:at|from)\b
""")


def is_purchase(email: ParsedEmail, layout: Layout, *, is_announced: bool) -> bool:
    """`is_announced` is False if no wording names a kind, so that `order` is only assumed."""
    if SELLER_WORDING.search(layout.text):
        return False
    if email.shipments:
        return True
    if not email.orders or not is_from_store(email, layout):
        return False
    if email.kind is not EmailKind.ORDER:
        return True
    if is_service(email, layout) or is_review_request(email, layout):
        return False
    if UPDATE_SUBJECT.search(email.headers.subject):
        return is_announced and any(order.items or order.total for order in email.orders)
    return is_announced or is_plain_receipt(email)


def is_from_store(email: ParsedEmail, layout: Layout) -> bool:
    sender, subject = email.headers.sender, email.headers.subject
    # A friend or an advertisement can mention an order, but does not itemize it.
    if is_personal_address(sender) or (email.kind is EmailKind.ORDER and is_marketing(subject)):
        return any(order.items or order.total for order in email.orders)
    text = f"{subject}\n{layout.text}"
    if ORDER_LABEL.search(text):
        return True
    if email.kind is EmailKind.ORDER and not email.ship_to and CART_WORDING.search(text):
        return False
    return is_listed_sender(sender) or bool(STORE_WORDING.search(text))


def is_service(email: ParsedEmail, layout: Layout) -> bool:
    sells_goods = is_listed_retailer(email.headers.sender) or SHIPPING_WORDING.search(layout.text)
    if not sells_goods and DELIVERED_SERVICE_WORDING.search(layout.text):
        return True
    has_shipping_charge = email.orders[0].shipping is not None
    has_goods = email.ship_to or email.eta or email.is_store_pickup or has_shipping_charge
    return not has_goods and bool(SERVICE_WORDING.search(layout.text))


def is_review_request(email: ParsedEmail, layout: Layout) -> bool:
    order = email.orders[0]
    has_details = order.items or order.currency or email.ship_to
    return not has_details and bool(REVIEW_WORDING.search(layout.text))


def is_plain_receipt(email: ParsedEmail) -> bool:
    order, subject = email.orders[0], email.headers.subject
    if order.total is None or NOTICE_SUBJECT.search(subject):
        return False
    return bool(BARE_ORDER_SUBJECT.match(subject)) or not order.needs_review


def is_pickup_order(email: ParsedEmail, layout: Layout) -> bool:
    is_unaddressed_order = email.kind is EmailKind.ORDER and not email.ship_to
    return is_unaddressed_order and bool(PICKUP_WORDING.search(layout.text))
