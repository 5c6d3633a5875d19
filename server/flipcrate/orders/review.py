"""Why an order needs the user's review."""

from flipcrate.orders.models import Order, ReviewReason
from flipcrate.orders.write_buffer import WriteBuffer


def assign_review_reasons(
    *, order: Order, findings: dict[ReviewReason, bool], writes: WriteBuffer
) -> None:
    """Add or remove the reasons in `findings`. Only a new one reopens a reviewed order."""
    reasons = [
        reason.value
        for reason in ReviewReason
        if findings.get(reason, reason in order.review_reasons) and is_relevant(reason, order)
    ]
    if reasons != order.review_reasons:
        has_new_reason = not set(reasons) <= set(order.review_reasons)
        needs_review = has_new_reason or (order.needs_review and bool(reasons))
        writes.assign_values(order, review_reasons=reasons, needs_review=needs_review)


def is_relevant(reason: ReviewReason, order: Order) -> bool:
    if order.canceled_at:
        return reason == ReviewReason.SOLD_ITEMS
    concerns_cost = reason in (ReviewReason.AMOUNTS, ReviewReason.NO_CONFIRMATION)
    return not (concerns_cost and order.is_personal)
