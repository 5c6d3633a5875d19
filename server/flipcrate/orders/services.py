"""The user's changes to orders, items and source emails. Call these inside `lock_team`."""

from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from flipcrate.inboxes.models import ReviewState, SourceEmail
from flipcrate.inventory.models import InventoryItem
from flipcrate.orders.deletion import delete_orders, filter_orders_without_emails
from flipcrate.orders.ingestion import apply_source_emails
from flipcrate.orders.keys import claim_order_key
from flipcrate.orders.lots import delete_unused_lots
from flipcrate.orders.models import Order, OrderItem
from flipcrate.orders.progress import refresh_order_progress
from flipcrate.orders.rebuild import rebuild_order, rebuild_orders
from flipcrate.orders.status import set_order_status
from flipcrate.packages.services import record_package_deletion
from flipcrate.packages.timeline import refresh_packages
from flipcrate.parsing.text import make_comparison_key
from flipcrate.teams.models import Team

# The user sets these freely; they do not count as edits of what an email said.
FLAG_NAMES = ("needs_review", "has_new_cancellation", "is_personal")
# Like a status change, these need nothing from the emails. Bulk actions push hundreds of them.
PROGRESS_CHANGES = {("is_personal", True), ("needs_review", False)}


def create_order(*, team: Team, order_id: UUID, fields: dict[str, Any]) -> None:
    order = Order(id=order_id, team=team, currency=team.currency, is_manual=True)
    entered_fields = order.select_changes(fields)
    order.ordered_at = fields["ordered_at"]
    order.save(force_insert=True)
    apply_order_changes(team=team, order=order, changes=entered_fields)


def update_order(*, team: Team, order: Order, fields: dict[str, Any]) -> None:
    changes = order.select_changes(fields)
    if changes.keys() <= {"has_new_cancellation"}:
        order.update_fields(**changes)
    else:
        apply_order_changes(team=team, order=order, changes=changes)


def apply_order_changes(*, team: Team, order: Order, changes: dict[str, Any]) -> None:
    status = changes.pop("status", None)
    needs_rebuild = not changes.items() <= PROGRESS_CHANGES
    order.update_fields(**{name: changes.pop(name) for name in FLAG_NAMES if name in changes})
    order.apply_user_edits(**changes)
    if changes.keys() & {"retailer", "order_number"}:
        claim_order_key(team=team, order=order)
    if status:
        set_order_status(team=team, order=order, status=status)
    if needs_rebuild:
        rebuild_order(team=team, order=order)
    else:
        refresh_order_progress(team=team, order_ids=[order.id])


def delete_order(*, team: Team, order: Order) -> None:
    """Delete `order` and the packages that hold no other order. No email brings them back."""
    for package in order.packages.all():
        if package.order_links.count() == 1:
            record_package_deletion(team=team, package=package)
            package.delete()
    order.keys.update(is_deleted=True)
    delete_orders(team=team, orders=team.orders.filter(id=order.id))


def delete_source_emails(*, team: Team, emails: QuerySet[SourceEmail]) -> None:
    """Delete `emails`, and the orders and packages that have no other email."""
    order_ids = set(team.orders.filter(source_emails__in=emails).values_list("id", flat=True))
    packages = team.packages.filter(events__source_email__in=emails)
    package_ids = set(packages.values_list("id", flat=True))

    emails.delete()
    orders = team.orders.filter(id__in=order_ids)
    delete_orders(team=team, orders=filter_orders_without_emails(orders))
    rebuild_orders(team=team, order_ids=set(orders.values_list("id", flat=True)))
    refresh_packages(team=team, package_ids=package_ids)


def create_order_item(*, team: Team, item_id: UUID, fields: dict[str, Any]) -> None:
    item = OrderItem(id=item_id, team=team, order=fields.pop("order"))
    entered_fields = item.select_changes(fields)
    item.quantity = fields["quantity"]
    item.save(force_insert=True)
    item.apply_user_edits(**entered_fields)
    rebuild_order(team=team, order=item.order)


def update_order_item(*, team: Team, item: OrderItem, fields: dict[str, Any]) -> None:
    item.apply_user_edits(**item.select_changes(fields))
    item.update_fields(canceled_quantity=min(item.canceled_quantity, item.quantity))
    rebuild_order(team=team, order=item.order)


def delete_order_item(*, team: Team, item: OrderItem) -> None:
    order = item.order
    if item.source_line:
        order.update_fields(deleted_lines=[*order.deleted_lines, item.source_line])
    delete_unused_lots(InventoryItem.objects.filter(order_item=item))
    item.delete()
    rebuild_order(team=team, order=order)


def set_review_state(*, team: Team, source_email: SourceEmail, review_state: str) -> None:
    has_changed = source_email.update_fields(review_state=review_state)
    if has_changed and review_state == ReviewState.ACCEPTED:
        apply_source_emails(team=team, source_emails=[source_email])


def link_source_email(*, team: Team, source_email: SourceEmail, orders: list[Order]) -> None:
    """Set the orders that the user links to `source_email`. The parser's links remain."""
    source_email.order_links.filter(order_key="").exclude(order__in=orders).delete()
    for order in orders:
        source_email.order_links.get_or_create(order=order)
    rebuild_orders(team=team, order_ids=[order.id for order in orders])


def create_retailer_rule(*, team: Team, rule_id: UUID, retailer: str) -> None:
    """Create the rule, replacing one that another phone made for the same retailer."""
    for rule in team.retailer_rules.all():
        if make_comparison_key(rule.retailer) == make_comparison_key(retailer):
            rule.delete()
    team.retailer_rules.create(id=rule_id, retailer=retailer)
