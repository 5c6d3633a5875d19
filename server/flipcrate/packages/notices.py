"""Applies the emails that name a tracking number and no order, such as a carrier's."""

from collections.abc import Sequence
from uuid import UUID

from flipcrate.inboxes.models import SourceEmail
from flipcrate.orders.derivation.messages import SHIPMENT_KINDS
from flipcrate.orders.emails import build_message, map_orders_by_key
from flipcrate.orders.write_buffer import WriteBuffer
from flipcrate.packages.events import build_email_event
from flipcrate.packages.lookup import find_package_ids
from flipcrate.packages.models import Package, TrackingEvent
from flipcrate.packages.timeline import record_tracking_events
from flipcrate.teams.models import Team


def apply_carrier_notices(*, team: Team, source_emails: Sequence[SourceEmail]) -> set[UUID]:
    """Record the notices among `source_emails`, and return the IDs of their packages."""
    former_package_ids = delete_former_events(source_emails)
    mentions = [
        (build_message(email), shipment)
        for email in source_emails
        if email.parsed_kind in SHIPMENT_KINDS and not map_orders_by_key(email.parsed_email)
        for shipment in email.parsed_email.shipments
    ]
    numbers = [shipment.tracking_number for _, shipment in mentions]
    package_ids = find_package_ids(team=team, tracking_numbers=numbers)
    packages = team.packages.in_bulk(list(filter(None, package_ids.values())))

    writes = WriteBuffer()
    events = []
    for message, shipment in mentions:
        number = shipment.tracking_number
        if number not in package_ids:
            package = Package(team=team)
            writes.assign_values(package, tracking_number=number)
            package_ids[number] = package.id
            packages[package.id] = package
        if package_id := package_ids[number]:
            package = packages[package_id]
            writes.assign_values(package, carrier=package.carrier or shipment.carrier)
            events.append(build_email_event(package_id=package_id, message=message))
    writes.flush_writes()
    record_tracking_events(team=team, events=events, changed_package_ids=former_package_ids)
    return set(packages)


def delete_former_events(source_emails: Sequence[SourceEmail]) -> set[UUID]:
    """Delete the events of an earlier parse, and return the IDs of their packages."""
    events = TrackingEvent.objects.filter(source_email__in=source_emails, source_order=None)
    package_ids = {event.package_id for event in events}
    if package_ids:
        events.delete()
    return package_ids
