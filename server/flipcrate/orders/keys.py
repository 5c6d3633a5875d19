"""The key that matches emails to an order."""

from flipcrate.api.errors import RequestError
from flipcrate.orders.models import Order, OrderEmail, OrderKey
from flipcrate.parsing.order_numbers import normalize_order_number
from flipcrate.parsing.text import make_comparison_key
from flipcrate.teams.models import Team

MAX_PART_LENGTH = 99


def build_order_key(*, retailer: str, order_number: str) -> str:
    """Return "" if either part is missing."""
    parts = [make_comparison_key(retailer), normalize_order_number(order_number)]
    return ":".join(part[:MAX_PART_LENGTH] for part in parts) if all(parts) else ""


def claim_order_key(*, team: Team, order: Order) -> None:
    """Route to `order` the emails about the retailer and order number that the user entered."""
    value = build_order_key(retailer=order.retailer, order_number=order.order_number)
    if not value:
        return
    key, _ = team.order_keys.get_or_create(value=value)
    if key.order and key.order != order and is_key_in_use(value=value, order=key.order):
        raise RequestError(
            f"You already have {key.order.retailer} order {key.order.order_number}.",
            code="conflict",
            field="order_number",
        )
    key.order = order
    key.is_deleted = False
    key.save()
    link_unmatched_emails(team=team, keys=[key])


def is_key_in_use(*, value: str, order: Order) -> bool:
    """Return False for a key that only remains from a typo which the user has corrected."""
    current_value = build_order_key(retailer=order.retailer, order_number=order.order_number)
    return value == current_value or order.email_links.filter(order_key=value).exists()


def link_unmatched_emails(*, team: Team, keys: list[OrderKey]) -> None:
    """Link the emails that were read while `keys` had no order."""
    order_ids = {key.value: key.order_id for key in keys}
    links = OrderEmail.objects.filter(order=None, order_key__in=order_ids, source_email__team=team)
    for link in links:
        link.update_fields(order_id=order_ids[link.order_key])
