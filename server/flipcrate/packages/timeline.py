"""The one way in which events enter a package's timeline and move package, order and lots."""

from collections.abc import Collection, Sequence
from datetime import date
from typing import Any
from uuid import UUID

from django.db.models import Prefetch

from flipcrate.alerts.models import AlertKind
from flipcrate.alerts.services import create_alert, update_pickup_reminder
from flipcrate.orders.progress import refresh_order_progress
from flipcrate.orders.write_buffer import WriteBuffer
from flipcrate.packages.events import find_current_event, sort_events
from flipcrate.packages.models import Direction, Package, PackageOrder, TrackingEvent
from flipcrate.parsing.results import TrackingStatus
from flipcrate.parsing.tracking_numbers import detect_carrier
from flipcrate.places.matching import PlaceMatcher
from flipcrate.teams.models import Team


def record_tracking_events(
    *, team: Team, events: Sequence[TrackingEvent], changed_package_ids: Collection[UUID] = ()
) -> None:
    """Save `events` from emails, the tracking backend or the user. Call it inside `lock_team`.

    `changed_package_ids` are packages that changed in another way, to refresh in the same pass.
    """
    TrackingEvent.objects.bulk_create(events)
    package_ids = {*changed_package_ids, *(event.package_id for event in events)}
    refresh_packages(team=team, package_ids=package_ids)


def refresh_packages(*, team: Team, package_ids: Collection[UUID]) -> None:
    """Derive each package from its events and orders, then move those orders and raise alerts."""
    order_links = PackageOrder.objects.select_related("order").order_by("order__ordered_at")
    packages = team.packages.filter(id__in=package_ids).prefetch_related(
        "events", Prefetch("order_links", order_links)
    )
    places = PlaceMatcher(team)
    writes = WriteBuffer()
    changed_names = {}
    for package in packages:
        if is_orphaned(package):
            writes.delete_row(package)
            continue
        changed_names[package] = writes.assign_values(
            package,
            **derive_progress(team=team, package=package),
            **derive_destination(package=package, places=places),
            carrier=package.carrier or detect_carrier(package.tracking_number),
        )
    writes.flush_writes()

    order_ids = {link.order_id for package in packages for link in package.order_links.all()}
    refresh_order_progress(team=team, order_ids=order_ids)
    for package, names in changed_names.items():
        raise_package_alert(team=team, package=package, changed_names=names)
        if package.is_store_pickup and "status" in names:
            update_pickup_reminder(team=team, package=package)


def is_orphaned(package: Package) -> bool:
    """Return True for a package whose emails are gone, or now belong to another package."""
    has_emails = any(event.source_email_id for event in package.events.all())
    is_kept_by_user = package.tracking_number and (package.is_manual or package.manually_edited)
    return not (has_emails or is_kept_by_user or package.order_links.all())


def derive_progress(*, team: Team, package: Package) -> dict[str, Any]:
    events = sort_events(package.events.all())
    current_event = find_current_event(events)
    if current_event is None:
        return {"shipped_at": package.created_at}
    is_delivered = current_event.code == TrackingStatus.DELIVERED
    return {
        "status": current_event.code,
        "shipped_at": events[0].at,
        "last_event_at": events[-1].at,
        "delivered_at": current_event.at if is_delivered else None,
        "eta": derive_eta(team=team, package=package, events=events),
    }


def derive_eta(*, team: Team, package: Package, events: Sequence[TrackingEvent]) -> date | None:
    """Return the newest estimate. A package that is out for delivery is due that day."""
    estimates = {}
    for event in events:
        if event.eta:
            estimates[event.at] = event.eta
        elif event.code == TrackingStatus.OUT_FOR_DELIVERY:
            estimates[event.at] = team.get_local_date(event.at)
    if package.last_polled_at and package.polled_eta:
        estimates[package.last_polled_at] = package.polled_eta
    return estimates[max(estimates)] if estimates else None


def derive_destination(*, package: Package, places: PlaceMatcher) -> dict[str, Any]:
    """An inbound package inherits its order's address and place, or else uses its emails'."""
    if package.direction == Direction.OUTBOUND:
        return {}
    orders = [link.order for link in package.order_links.all()]
    order = next((order for order in orders if order.ship_to_place_id or order.ship_to_text), None)
    if order:
        text, place_id = order.ship_to_text, order.ship_to_place_id
    else:
        texts = [event.destination_text for event in sort_events(package.events.all())]
        text = max(texts, key=len, default="")
        place_id = places.find_place_id(text)
    return {"destination_text": text, "place_id": None if package.is_store_pickup else place_id}


def raise_package_alert(*, team: Team, package: Package, changed_names: list[str]) -> None:
    event = find_current_event(package.events.all())
    if event is None or not event.can_alert:
        return
    if event.code == TrackingStatus.DELIVERED and "status" in changed_names and package.place_id:
        create_alert(team=team, kind=AlertKind.DELIVERY, event_key=str(package.id), package=package)
    if event.code == TrackingStatus.EXCEPTION and {"status", "last_event_at"} & {*changed_names}:
        # The retailer, the carrier's email and the backend each report the same exception.
        event_key = f"{package.id}:{team.get_local_date(event.at)}"
        create_alert(team=team, kind=AlertKind.EXCEPTION, event_key=event_key, package=package)
