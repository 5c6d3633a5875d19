"""Tells mail about purchased goods from receipts and notices that only resemble it."""

from flipcrate.parsing.classification import NOTICE_SUBJECT
from flipcrate.parsing.layout import Layout
from flipcrate.parsing.results import EmailKind, ParsedEmail
from flipcrate.parsing.text import compile_pattern

SERVICE_WORDING = compile_pattern(r"""
    \b(?:renews|(?:auto-?|automatically )renew\w*|renew automatically|billing (?:period|cycle)
    |next (?:billing|payment) date|your subscription|(?:monthly|annual|yearly) (?:plan|subscription)
    |(?:trip|base) fare|check-in|boarding pass|general admission|your tickets|(?:driver|courier) tip)\b
""")
PICKUP_WORDING = compile_pattern(r"""
    (?m)^(?:(?:store |curbside |order )?pick ?up (?:location|person|details|store|address|instructions)
    |pick(?:ing)? ?(?:it )?up (?:at|from)\b)
""")
# A subject that is only "Your Acme order #123" heads a confirmation.
BARE_ORDER_SUBJECT = compile_pattern(r"^(?:your )?(?:\S+ ){0,3}order(?: of .*| ?#? ?\S*\d\S*)?\W?$")


def is_purchase(email: ParsedEmail, layout: Layout, *, is_announced: bool) -> bool:
    """`is_announced` is False if the kind of `email` is assumed, because no wording names one."""
    if email.kind is not EmailKind.ORDER or not email.orders:
        return bool(email.orders or email.shipments)
    order = email.orders[0]
    is_delivered = email.ship_to or email.eta or email.is_store_pickup or order.shipping is not None
    if not is_delivered and SERVICE_WORDING.search(layout.text):
        return False
    if is_announced:
        return True
    subject = email.headers.subject
    if order.total is None or NOTICE_SUBJECT.search(subject):
        return False
    return bool(BARE_ORDER_SUBJECT.match(subject)) or not order.needs_review


def is_pickup_order(email: ParsedEmail, layout: Layout) -> bool:
    is_unaddressed_order = email.kind is EmailKind.ORDER and not email.ship_to
    return is_unaddressed_order and bool(PICKUP_WORDING.search(layout.text))
