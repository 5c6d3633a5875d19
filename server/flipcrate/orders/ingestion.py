"""Turns a scan's source emails into orders and packages."""

from collections.abc import Sequence
from uuid import UUID

from flipcrate.inboxes.models import ReviewState, SourceEmail
from flipcrate.orders.deletion import delete_orders, filter_orders_without_emails
from flipcrate.orders.emails import map_orders_by_key
from flipcrate.orders.keys import link_unmatched_emails
from flipcrate.orders.models import Order, OrderEmail, OrderKey
from flipcrate.orders.rebuild import rebuild_orders
from flipcrate.packages.notices import apply_carrier_notices
from flipcrate.parsing.results import EmailKind
from flipcrate.parsing.text import make_comparison_key
from flipcrate.teams.models import Team


def apply_source_emails(*, team: Team, source_emails: Sequence[SourceEmail]) -> None:
    """Apply saved emails, new or parsed again. Call it inside `lock_team`."""
    emails = [email for email in source_emails if email.review_state == ReviewState.ACCEPTED]
    former_order_ids = unlink_emails(emails)
    order_ids = link_emails(team=team, emails=emails)
    if misread_ids := former_order_ids - order_ids:
        misread_orders = team.orders.filter(id__in=misread_ids, edited_fields=[])
        delete_orders(team=team, orders=filter_orders_without_emails(misread_orders))
    rebuild_orders(team=team, order_ids=order_ids | former_order_ids)

    package_ids = apply_carrier_notices(team=team, source_emails=emails)
    # A notice can tell which package an ambiguous delivery email was not about.
    ambiguous_orders = team.orders.filter(packages__in=package_ids, has_ambiguous_delivery=True)
    rebuild_orders(team=team, order_ids=set(ambiguous_orders.values_list("id", flat=True)))


def unlink_emails(emails: Sequence[SourceEmail]) -> set[UUID]:
    """Remove the links of an earlier parse, and return the IDs of their orders."""
    links = OrderEmail.objects.filter(source_email__in=emails).exclude(order_key="")
    order_ids = {link.order_id for link in links if link.order_id}
    if links:
        links.delete()
    return order_ids


def link_emails(*, team: Team, emails: Sequence[SourceEmail]) -> set[UUID]:
    """Link `emails` to the orders that they mention, and return the IDs of those orders."""
    mentions = [(email, key) for email in emails for key in map_orders_by_key(email.parsed_email)]
    stored_keys = team.order_keys.filter(value__in=[value for _, value in mentions])
    keys = {value: OrderKey(team=team, value=value) for _, value in mentions}
    keys.update({key.value: key for key in stored_keys})
    create_missing_orders(team=team, mentions=[(email, keys[value]) for email, value in mentions])
    OrderEmail.objects.bulk_create(
        (
            OrderEmail(source_email=email, order_key=value, order_id=keys[value].order_id)
            for email, value in mentions
        ),
        ignore_conflicts=True,
    )
    return {key.order_id for key in keys.values() if key.order_id}


def create_missing_orders(*, team: Team, mentions: Sequence[tuple[SourceEmail, OrderKey]]) -> None:
    """Create an order for each key that has none. The rebuild fills in its fields."""
    personal_retailers = {make_comparison_key(rule.retailer) for rule in team.retailer_rules.all()}
    orders, keys = [], []
    for email, key in mentions:
        if key.order_id or key.is_deleted or email.parsed_kind == EmailKind.REFUND:
            continue
        retailer_key = make_comparison_key(email.parsed_email.retailer or "")
        key.order = Order(
            team=team, ordered_at=email.received_at, is_personal=retailer_key in personal_retailers
        )
        orders.append(key.order)
        keys.append(key)
    Order.objects.bulk_create(orders)
    OrderKey.objects.bulk_create(
        keys, update_conflicts=True, unique_fields=["team", "value"], update_fields=["order"]
    )
    link_unmatched_emails(team=team, keys=keys)
