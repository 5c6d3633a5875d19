"""Rebuilds orders from all their emails, their packages and the user's edits."""

from collections.abc import Collection
from uuid import UUID

from django.db.models import Prefetch

from flipcrate.alerts.models import AlertKind
from flipcrate.alerts.services import create_alert
from flipcrate.orders.derivation.order import DerivedOrder, derive_order
from flipcrate.orders.detached_lots import reattach_lots
from flipcrate.orders.details import assign_details
from flipcrate.orders.emails import list_order_messages
from flipcrate.orders.items import reconcile_items
from flipcrate.orders.models import Order, OrderEmail
from flipcrate.orders.progress import assign_shipping_times, refresh_order_progress
from flipcrate.orders.write_buffer import WriteBuffer
from flipcrate.packages.reconciliation import PackageReconciler
from flipcrate.packages.timeline import record_tracking_events
from flipcrate.places.matching import PlaceMatcher
from flipcrate.teams.models import Team


def rebuild_order(*, team: Team, order: Order) -> None:
    rebuild_orders(team=team, order_ids=[order.id])


def rebuild_orders(*, team: Team, order_ids: Collection[UUID]) -> None:
    """Update the orders with their items, packages and lots, in a fixed number of queries."""
    if not order_ids:
        return
    messages = {order: list_order_messages(order) for order in load_orders(team, order_ids)}
    writes = WriteBuffer()
    packages = PackageReconciler(team=team, messages_by_order=messages, writes=writes)
    places = PlaceMatcher(team)
    alert_keys = {}
    order_ids_without_packages = []

    for order in messages:
        derived = derive_order(
            messages=messages[order],
            package_facts=packages.collect_facts(order, messages[order]),
            cancellations_undone_until=order.cancellations_undone_until,
        )
        line_indexes = reconcile_items(order=order, derived=derived, writes=writes)
        assign_details(order=order, derived=derived, line_indexes=line_indexes, writes=writes)
        place_id = None if order.is_store_pickup else places.find_place_id(order.ship_to_text)
        writes.assign_values(order, ship_to_place_id=place_id)
        if not packages.reconcile_order(order, derived.shipments, line_indexes):
            # Its emails still move an order whose packages the user deleted.
            assign_shipping_times(order=order, packages=derived.shipments, writes=writes)
            order_ids_without_packages.append(order.id)
        if alert_key := flag_new_cancellation(order=order, derived=derived, writes=writes):
            alert_keys[order] = alert_key

    writes.flush_writes()
    reattach_lots(order_ids)
    record_tracking_events(
        team=team, events=packages.new_events, changed_package_ids=list(packages.packages_by_id)
    )
    refresh_order_progress(team=team, order_ids=order_ids_without_packages)
    for order in team.orders.filter(id__in=[order.id for order in alert_keys]):
        create_alert(
            team=team, kind=AlertKind.CANCELLATION, event_key=alert_keys[order], order=order
        )


def load_orders(team: Team, order_ids: Collection[UUID]) -> list[Order]:
    # Of an email's copies, the derivation keeps the first, so new copies change no row.
    email_links = OrderEmail.objects.select_related("source_email").order_by(
        "source_email__created_at"
    )
    return list(
        team.orders.filter(id__in=order_ids).prefetch_related(
            Prefetch("email_links", email_links),
            "email_links__source_email__inbox",
            "items",
            "package_links",
            "tracking_events",
        )
    )


def flag_new_cancellation(*, order: Order, derived: DerivedOrder, writes: WriteBuffer) -> str:
    """Return the alert key of a cancellation that the user has not been told of, or ""."""
    messages = [message for message in derived.cancellation.messages if message.can_alert]
    is_new = len(messages) > order.alerted_cancellation_count
    writes.assign_values(
        order,
        alerted_cancellation_count=len(messages),
        has_new_cancellation=order.has_new_cancellation or is_new,
    )
    return f"{order.id}:{messages[-1].sent_at.timestamp()}:{len(messages)}" if is_new else ""
