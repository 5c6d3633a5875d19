"""Which source emails wait in Review, and why."""

from collections.abc import Sequence

from django.db import models

from flipcrate.inboxes.models import ReviewState, SourceEmail
from flipcrate.orders.derivation.messages import SHIPMENT_KINDS
from flipcrate.orders.models import Order
from flipcrate.orders.refunds import could_be_return
from flipcrate.parsing.results import EmailKind
from flipcrate.parsing.text import compile_pattern

ORDER_SUBJECT = compile_pattern(
    r"\byour (\S+ ){0,3}(pre-?)?(order|purchase)\b|\border (#|no\b|number|confirm|update|status)"
)
MARKETING_SUBJECT = compile_pattern(
    r"""\d ?%|\boff\b|\b(next|first) (order|purchase)|\b(complete|finish) your|\bhow (was|is|did)\b
    |\b(rate|review|feedback|survey|rewards?|points|sale|deals?|cart)\b"""
)


class EmailReviewReason(models.TextChoices):
    HELD = "held"
    NOT_UNDERSTOOD = "not_understood"
    REFUND = "refund"


def get_email_review_reason(
    *, source_email: SourceEmail, refunded_orders: Sequence[Order]
) -> EmailReviewReason | None:
    email = source_email.parsed_email
    if source_email.review_state == ReviewState.DISMISSED or is_irrelevant(source_email):
        return None
    if source_email.review_state == ReviewState.HELD:
        return EmailReviewReason.HELD
    if email.kind == EmailKind.REFUND:
        is_return = could_be_return(email=email, orders=refunded_orders)
        return EmailReviewReason.REFUND if is_return else None
    if source_email.order_links.all() or (email.kind in SHIPMENT_KINDS and email.shipments):
        return None
    return EmailReviewReason.NOT_UNDERSTOOD


def is_irrelevant(source_email: SourceEmail) -> bool:
    """Return True for marketing, and for other mail that cannot become an order or package."""
    email = source_email.parsed_email
    if email.is_carrier_notice:
        return email.kind not in SHIPMENT_KINDS or not email.shipments
    if email.kind != EmailKind.UNKNOWN:
        return False
    subject = source_email.subject
    could_be_order = source_email.read_error or ORDER_SUBJECT.search(subject)
    return not could_be_order or bool(MARKETING_SUBJECT.search(subject))
