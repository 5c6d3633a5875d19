"""The input of the derivation, in an order that does not depend on arrival."""

from collections.abc import Hashable, Iterable
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from flipcrate.parsing.results import (
    EmailKind,
    ParsedEmail,
    ParsedEvent,
    ParsedOrder,
    TrackingStatus,
)

SHIPMENT_KINDS = (EmailKind.SHIPPING, EmailKind.DELIVERY)
# The order of statuses that carry the same time.
STATUS_SEQUENCE = (
    TrackingStatus.PENDING,
    TrackingStatus.IN_TRANSIT,
    TrackingStatus.OUT_FOR_DELIVERY,
    TrackingStatus.EXCEPTION,
    TrackingStatus.DELIVERED,
)


@dataclass(frozen=True, kw_only=True)
class Message:
    """What one email says about one order. A carrier's notice has an empty `order`."""

    source_email_id: UUID
    sent_at: datetime
    # False for mail that predates its inbox's link.
    can_alert: bool
    email: ParsedEmail
    order: ParsedOrder

    @property
    def event(self) -> ParsedEvent:
        is_delivery = self.email.kind == EmailKind.DELIVERY
        status = TrackingStatus.DELIVERED if is_delivery else TrackingStatus.IN_TRANSIT
        return self.email.event or ParsedEvent(status=status)

    @property
    def event_at(self) -> datetime:
        return min(self.event.occurred_at or self.sent_at, self.sent_at)

    @property
    def address_text(self) -> str:
        address = self.email.ship_to
        if address is None:
            return ""
        region = f"{address.state} {address.postal_code}".strip()
        return address.text or ", ".join(filter(None, [address.street, address.city, region]))


def sort_messages(messages: Iterable[Message]) -> list[Message]:
    """Return `messages` oldest first, with one copy of an email that was stored twice."""
    messages_by_content: dict[Hashable, Message] = {}
    for message in sorted(messages, key=build_sort_key):
        messages_by_content.setdefault(build_content_key(message), message)
    return list(messages_by_content.values())


def build_sort_key(message: Message) -> tuple[datetime, int, int, str]:
    return (
        message.sent_at,
        list(EmailKind).index(message.email.kind),
        STATUS_SEQUENCE.index(message.event.status),
        repr(build_content_key(message)),
    )


def build_content_key(message: Message) -> Hashable:
    email = message.email
    return (
        email.headers.sent_at,
        email.kind,
        message.order,
        email.shipments,
        email.event,
        email.eta,
        email.ship_to,
    )
