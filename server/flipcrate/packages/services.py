"""The user's changes to packages. Call these inside `lock_team`."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from django.utils import timezone

from flipcrate.api.errors import RequestError
from flipcrate.orders.models import Order
from flipcrate.orders.rebuild import rebuild_orders
from flipcrate.packages.events import DEFAULT_DESCRIPTIONS
from flipcrate.packages.models import Direction, EventSource, Package, TrackingEvent
from flipcrate.packages.timeline import record_tracking_events, refresh_packages
from flipcrate.parsing.results import TrackingStatus
from flipcrate.parsing.tracking_numbers import detect_carrier, normalize_tracking_number
from flipcrate.sales.models import Sale
from flipcrate.teams.models import Team


class DuplicateTrackingNumberError(RequestError):
    def __init__(self) -> None:
        super().__init__(
            "You’re already tracking this number.", code="conflict", field="tracking_number"
        )


def create_package(*, team: Team, package_id: UUID, fields: dict[str, Any]) -> None:
    tracking_number = fields["tracking_number"]
    if team.packages.filter(tracking_number=tracking_number).exists():
        raise DuplicateTrackingNumberError
    package = team.packages.create(id=package_id, tracking_number=tracking_number, is_manual=True)
    update_package(team=team, package=package, fields=fields)


def create_outbound_package(
    *, sale: Sale, carrier: str, tracking_number: str, destination_text: str = ""
) -> Package:
    """Track a sale's label. The carrier's email may already have created its package."""
    tracking_number = normalize_tracking_number(tracking_number)
    package, _ = sale.team.packages.get_or_create(tracking_number=tracking_number)
    if package.sale_id not in (None, sale.id) or package.order_links.exists():
        raise DuplicateTrackingNumberError
    package.update_fields(
        sale=sale,
        direction=Direction.OUTBOUND,
        carrier=carrier or package.carrier or detect_carrier(tracking_number),
        destination_text=destination_text,
        place=None,
        is_manual=True,
    )
    return package


def update_package(*, team: Team, package: Package, fields: dict[str, Any]) -> None:
    orders = fields.pop("orders", None)
    changes = package.select_changes(fields)
    status = changes.pop("status", None)
    order_ids: set[UUID] = set()
    if "tracking_number" in changes:
        free_tracking_number(team=team, package=package, new_number=changes["tracking_number"])
        order_ids.update(package.order_links.values_list("order_id", flat=True))
    package.apply_user_edits(**changes)
    if orders is not None:
        order_ids.update(set_package_orders(package=package, orders=orders))

    rebuild_orders(team=team, order_ids=order_ids)
    if status:
        set_package_status(team=team, packages=team.packages.filter(id=package.id), status=status)
    else:
        refresh_packages(team=team, package_ids=[package.id])


def free_tracking_number(*, team: Team, package: Package, new_number: str) -> None:
    """Prepare for `package` to take `new_number`, while its former number keeps matching."""
    duplicate = team.packages.filter(tracking_number=new_number).first()
    if duplicate and (package.tracking_number or duplicate.direction == Direction.OUTBOUND):
        raise DuplicateTrackingNumberError
    if duplicate:
        # The retailer printed no number, so the carrier's emails made a second package.
        duplicate.events.update(package=package)
        duplicate.order_links.exclude(order__in=package.orders.all()).update(package=package)
        if not team.reminders.filter(package=package).exists():
            team.reminders.filter(package=duplicate).update(package=package)
        duplicate.delete()
    if package.tracking_number:
        team.former_tracking_numbers.update_or_create(
            tracking_number=package.tracking_number, defaults={"package": package}
        )


def set_package_orders(*, package: Package, orders: list[Order]) -> set[UUID]:
    """Link `package` to exactly `orders`, and return the IDs of the orders added or removed."""
    order_ids = {order.id for order in orders}
    linked_ids = set(package.order_links.values_list("order_id", flat=True))
    package.order_links.exclude(order__in=order_ids).delete()
    for order_id in order_ids - linked_ids:
        package.order_links.create(order_id=order_id, is_manual=True)
    unlinked_ids = {*package.unlinked_order_ids, *linked_ids} - order_ids
    package.update_fields(unlinked_order_ids=sorted(unlinked_ids))
    return order_ids ^ linked_ids


def set_package_status(*, team: Team, packages: Iterable[Package], status: str) -> None:
    events = [
        TrackingEvent(
            package=package,
            at=timezone.now(),
            code=status,
            description=f"Marked {DEFAULT_DESCRIPTIONS[status].lower()}",
            source=EventSource.USER,
        )
        for package in packages
    ]
    if status != TrackingStatus.DELIVERED:
        for order in team.orders.filter(packages__in=[event.package for event in events]):
            order.discard_user_edits(delivered_at=None)
    record_tracking_events(team=team, events=events)


def delete_package(*, team: Team, package: Package) -> None:
    """Delete `package` so that no email brings it back. What it delivered stays delivered."""
    orders = list(package.orders.all())
    for order in orders:
        if order.delivered_at:
            order.apply_user_edits(delivered_at=order.delivered_at)
    if package.delivered_at:
        for lot in team.inventory_items.filter(order_item__in=package.order_item_ids):
            lot.apply_user_edits(status=lot.status)
    record_package_deletion(team=team, package=package)
    package.delete()
    rebuild_orders(team=team, order_ids=[order.id for order in orders])


def record_package_deletion(*, team: Team, package: Package) -> None:
    package.former_tracking_numbers.update(package=None)
    if package.tracking_number:
        team.former_tracking_numbers.update_or_create(
            tracking_number=package.tracking_number, defaults={"package": None}
        )
    event = package.events.exclude(source_order=None).order_by("at").first()
    order, email = (event.source_order, event.source_email) if event else (None, None)
    if order and email and not email.parsed_email.shipments:
        order.update_fields(deleted_package_email_ids=[*order.deleted_package_email_ids, email.id])
