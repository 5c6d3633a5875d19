"""Builds tracking events, and reads a package's state from them."""

from collections.abc import Iterable
from uuid import UUID

from flipcrate.orders.derivation.messages import STATUS_SEQUENCE, Message
from flipcrate.packages.models import EventSource, TrackingEvent
from flipcrate.parsing.results import TrackingStatus

DEFAULT_DESCRIPTIONS: dict[str, str] = {
    TrackingStatus.PENDING: "Label created",
    TrackingStatus.IN_TRANSIT: "On the way",
    TrackingStatus.OUT_FOR_DELIVERY: "Out for delivery",
    TrackingStatus.EXCEPTION: "Delivery problem",
    TrackingStatus.DELIVERED: "Delivered",
}


def build_email_event(
    *, package_id: UUID, message: Message, source_order_id: UUID | None = None
) -> TrackingEvent:
    event = message.event
    return TrackingEvent(
        package_id=package_id,
        at=message.event_at,
        code=event.status.value,
        description=event.description or DEFAULT_DESCRIPTIONS[event.status],
        location=event.location,
        source=EventSource.EMAIL,
        source_email_id=message.source_email_id,
        source_order_id=source_order_id,
        eta=message.email.eta,
        destination_text=message.address_text,
        can_alert=message.can_alert,
    )


def sort_events(events: Iterable[TrackingEvent]) -> list[TrackingEvent]:
    """Return `events` oldest first, whatever the order in which they were recorded."""
    return sorted(
        events,
        key=lambda event: (
            event.at,
            STATUS_SEQUENCE.index(event.code),
            event.description,
            str(event.eta),
        ),
    )


def list_timeline(events: Iterable[TrackingEvent]) -> list[TrackingEvent]:
    """Return `events` newest first, with one entry for an email that several orders share."""
    entries = {(event.at, event.code, event.description): event for event in sort_events(events)}
    return list(reversed(entries.values()))


def find_current_event(events: Iterable[TrackingEvent]) -> TrackingEvent | None:
    """Return the event that sets the status: the newest, but only the user undoes a delivery."""
    current_event = None
    for event in sort_events(events):
        is_delivered = current_event is not None and current_event.code == TrackingStatus.DELIVERED
        is_undo = event.source == EventSource.USER and event.code != TrackingStatus.DELIVERED
        if is_undo or not is_delivered:
            current_event = event
    return current_event
