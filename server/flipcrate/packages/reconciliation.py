"""Reconciles packages with the shipments derived from orders' emails, keeping their IDs."""

from collections.abc import Hashable, Mapping, Sequence
from datetime import datetime
from uuid import UUID

from flipcrate.orders.derivation.messages import Message
from flipcrate.orders.derivation.shipments import PackageFacts, Shipment
from flipcrate.orders.models import Order, OrderItem
from flipcrate.orders.write_buffer import WriteBuffer
from flipcrate.packages.events import build_email_event, find_current_event
from flipcrate.packages.lookup import find_package_ids
from flipcrate.packages.models import Package, PackageOrder, TrackingEvent
from flipcrate.parsing.results import TrackingStatus
from flipcrate.teams.models import Team


class PackageReconciler:
    """Loads the packages of a batch of orders once. The caller records `new_events`."""

    def __init__(
        self, *, team: Team, messages_by_order: Mapping[Order, list[Message]], writes: WriteBuffer
    ) -> None:
        self.team = team
        self.writes = writes
        self.new_events: list[TrackingEvent] = []
        numbers = {
            number for messages in messages_by_order.values() for number in list_numbers(messages)
        }
        self.ids_by_number = find_package_ids(team=team, tracking_numbers=numbers)

        package_ids = set(filter(None, self.ids_by_number.values()))
        for order in messages_by_order:
            package_ids.update(link.package_id for link in order.package_links.all())
            package_ids.update(event.package_id for event in order.tracking_events.all())
        self.packages_by_id = team.packages.prefetch_related("events").in_bulk(package_ids)
        self.stored_events = {
            package.id: list(package.events.all()) for package in self.packages_by_id.values()
        }
        for package in self.packages_by_id.values():
            if package.tracking_number:
                self.ids_by_number[package.tracking_number] = package.id

    def collect_facts(self, order: Order, messages: Sequence[Message]) -> PackageFacts:
        manual_links = [link for link in order.package_links.all() if link.is_manual]
        linked_packages = [self.packages_by_id[link.package_id] for link in manual_links]
        linked_numbers = sorted(
            filter(None, (package.tracking_number for package in linked_packages))
        )

        own_email_ids = {message.source_email_id for message in messages}
        delivery_times: dict[str, datetime] = {}
        for number in [*linked_numbers, *list_numbers(messages)]:
            package_id = self.ids_by_number.get(number)
            events = self.stored_events.get(package_id, []) if package_id else []
            event = find_current_event(
                event for event in events if event.source_email_id not in own_email_ids
            )
            if event and event.code == TrackingStatus.DELIVERED:
                delivery_times[number] = event.at
        return PackageFacts(linked_numbers, delivery_times)

    def reconcile_order(
        self, order: Order, shipments: Sequence[Shipment], line_indexes: dict[OrderItem, int | None]
    ) -> list[PackageOrder]:
        """Give each shipment its package, link and events, and return the order's links."""
        claimed_ids = {self.ids_by_number.get(shipment.tracking_number) for shipment in shipments}
        item_ids_by_package: dict[Package, list[UUID]] = {}
        events = []
        for shipment in shipments:
            package = self.resolve_package(order, shipment, claimed_ids)
            if package is None:
                continue
            claimed_ids.add(package.id)
            self.assign_shipment(order, package, shipment)
            item_ids_by_package[package] = [
                item.id
                for item, index in line_indexes.items()
                if index in shipment.named_unit_counts
            ]
            events += [
                build_email_event(package_id=package.id, message=message, source_order_id=order.id)
                for message in shipment.messages
            ]
        self.reconcile_events(order, events)
        return self.reconcile_links(order, item_ids_by_package)

    def resolve_package(
        self, order: Order, shipment: Shipment, claimed_ids: set[UUID | None]
    ) -> Package | None:
        """Return the existing or new package of `shipment`, or None if the user deleted it."""
        if shipment.tracking_number in self.ids_by_number:
            package_id = self.ids_by_number[shipment.tracking_number]
            return self.packages_by_id[package_id] if package_id else None

        # A package that got no number from an email is identified by its emails.
        email_ids = {message.source_email_id for message in shipment.messages}
        if email_ids & set(order.deleted_package_email_ids):
            return None
        for event in sorted(order.tracking_events.all(), key=lambda event: event.at):
            package = self.packages_by_id[event.package_id]
            is_available = package.id not in claimed_ids and not has_emailed_number(package)
            if is_available and event.source_email_id in email_ids:
                return package
        return Package(team=self.team)

    def assign_shipment(self, order: Order, package: Package, shipment: Shipment) -> None:
        self.packages_by_id[package.id] = package
        if shipment.tracking_number:
            self.ids_by_number[shipment.tracking_number] = package.id
        is_store_pickup = any(message.email.is_store_pickup for message in shipment.messages) or (
            order.is_store_pickup and not shipment.tracking_number
        )
        self.writes.assign_values(
            package,
            tracking_number=package.tracking_number or shipment.tracking_number,
            carrier=shipment.carrier or package.carrier,
            is_store_pickup=is_store_pickup,
        )

    def reconcile_events(self, order: Order, events: Sequence[TrackingEvent]) -> None:
        stale_events = {build_event_key(event): event for event in order.tracking_events.all()}
        for event in events:
            if not stale_events.pop(build_event_key(event), None):
                self.new_events.append(event)
        for event in stale_events.values():
            self.writes.delete_row(event)

    def reconcile_links(
        self, order: Order, item_ids_by_package: dict[Package, list[UUID]]
    ) -> list[PackageOrder]:
        stale_links = {link.package_id: link for link in order.package_links.all()}
        links = []
        for package, item_ids in item_ids_by_package.items():
            if order.id not in package.unlinked_order_ids:
                link = stale_links.pop(package.id, None) or PackageOrder(
                    package=package, order=order
                )
                self.writes.assign_values(link, order_item_ids=item_ids)
                links.append(link)
        for link in stale_links.values():
            if link.is_manual:
                links.append(link)
            else:
                self.writes.delete_row(link)
        return links


def has_emailed_number(package: Package) -> bool:
    return bool(package.tracking_number) and "tracking_number" not in package.edited_fields


def list_numbers(messages: Sequence[Message]) -> list[str]:
    return [
        shipment.tracking_number for message in messages for shipment in message.email.shipments
    ]


def build_event_key(event: TrackingEvent) -> Hashable:
    return (
        event.package_id,
        event.source_email_id,
        event.at,
        event.code,
        event.description,
        event.location,
        event.eta,
        event.destination_text,
    )
