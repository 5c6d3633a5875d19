"""Assigns an order's shipping and delivery emails to its packages."""

from collections import Counter
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, field, replace
from datetime import datetime

from flipcrate.orders.derivation.lines import Line, find_matching_indexes, match_rows
from flipcrate.orders.derivation.messages import SHIPMENT_KINDS, Message
from flipcrate.parsing.results import ParsedItem, ParsedShipment, TrackingStatus


@dataclass(frozen=True)
class PackageFacts:
    """What sources other than the order's emails know about its packages."""

    # The tracking numbers that the user linked to the order.
    linked_numbers: Sequence[str] = ()
    # By tracking number.
    delivery_times: Mapping[str, datetime] = field(default_factory=dict)


@dataclass
class Shipment:
    tracking_number: str = ""
    carrier: str = ""
    # By line index. Empty if the contents are unknown.
    unit_counts: Counter[int] = field(default_factory=Counter)
    # `unit_counts` is spread over this package and others, in an unknown way.
    has_shared_contents: bool = False
    messages: list[Message] = field(default_factory=list)

    @property
    def named_unit_counts(self) -> Counter[int]:
        return Counter() if self.has_shared_contents else self.unit_counts

    @property
    def shipped_at(self) -> datetime | None:
        return min((message.event_at for message in self.messages), default=None)

    @property
    def delivered_at(self) -> datetime | None:
        deliveries = filter(is_delivery, self.messages)
        return min((message.event_at for message in deliveries), default=None)


@dataclass
class ShipmentPlan:
    """Built by `add_message`, oldest email first."""

    lines: Sequence[Line]
    # The units that were ordered and not canceled, by line index.
    expected_counts: Counter[int]
    facts: PackageFacts
    shipments: list[Shipment]
    # A delivery email fits several open packages, so it delivered none.
    has_ambiguous_delivery: bool = False

    def add_message(self, message: Message) -> None:
        unit_counts = count_shipped_units(message.order.items, self.lines)
        targets = [
            self.resolve_number(parsed, unit_counts, message.sent_at)
            for parsed in message.email.shipments
        ] or self.resolve_contents(message, unit_counts)
        if not targets and is_delivery(message):
            self.has_ambiguous_delivery = True

        for shipment in targets:
            shipment.messages.append(message)
            is_more_precise = shipment.has_shared_contents and len(targets) == 1
            if unit_counts and (is_more_precise or not shipment.unit_counts):
                shipment.unit_counts = unit_counts
                shipment.has_shared_contents = len(targets) > 1

    def resolve_number(
        self, parsed: ParsedShipment, unit_counts: Counter[int], sent_at: datetime
    ) -> Shipment:
        """Return the shipment with the number, one that was waiting for a number, or a new one."""
        matches = [
            shipment
            for shipment in self.shipments
            if shipment.tracking_number == parsed.tracking_number
        ] or [
            shipment
            for shipment in self.filter_by_contents(unit_counts)
            if not shipment.tracking_number and self.is_open(shipment, sent_at)
        ]
        shipment = matches[0] if matches else self.add_shipment()
        shipment.tracking_number = parsed.tracking_number
        shipment.carrier = shipment.carrier or parsed.carrier
        return shipment

    def resolve_contents(self, message: Message, unit_counts: Counter[int]) -> list[Shipment]:
        """Return the shipments that an email without a number is about; none if it is ambiguous."""
        matches = self.filter_by_contents(unit_counts)
        open_matches = [shipment for shipment in matches if self.is_open(shipment, message.sent_at)]
        if len(open_matches) == 1:
            return open_matches
        if open_matches:
            covered = [
                shipment
                for shipment in open_matches
                if Counter() < shipment.unit_counts <= unit_counts
            ]
            return covered if sum_named_units(covered) <= unit_counts else []
        if matches and self.is_restatement(message, unit_counts, matches[-1]):
            return matches[-1:]
        return [self.add_shipment()]

    def is_restatement(
        self, message: Message, unit_counts: Counter[int], delivered: Shipment
    ) -> bool:
        """Tell a late email about the `delivered` shipment from news of another package."""
        if unit_counts and delivered.unit_counts:
            return not unit_counts & (self.expected_counts - sum_listed_units(self.shipments))
        return message.event.status != TrackingStatus.IN_TRANSIT

    def filter_by_contents(self, unit_counts: Counter[int]) -> list[Shipment]:
        if not unit_counts:
            return self.shipments
        return [shipment for shipment in self.shipments if shipment.unit_counts & unit_counts] or [
            shipment for shipment in self.shipments if not shipment.unit_counts
        ]

    def is_open(self, shipment: Shipment, instant: datetime) -> bool:
        times = (shipment.delivered_at, self.facts.delivery_times.get(shipment.tracking_number))
        return not any(delivered_at and delivered_at <= instant for delivered_at in times)

    def add_shipment(self) -> Shipment:
        self.shipments.append(Shipment())
        return self.shipments[-1]


def derive_shipment_plan(
    *,
    messages: Sequence[Message],
    lines: Sequence[Line],
    expected_counts: Counter[int],
    facts: PackageFacts,
) -> ShipmentPlan:
    shipments = [Shipment(tracking_number=number) for number in facts.linked_numbers]
    plan = ShipmentPlan(lines, expected_counts, facts, shipments)
    for message in messages:
        if message.email.kind in SHIPMENT_KINDS:
            plan.add_message(message)
    return plan


def is_delivery(message: Message) -> bool:
    return message.event.status == TrackingStatus.DELIVERED


def count_shipped_units(rows: Sequence[ParsedItem], lines: Sequence[Line]) -> Counter[int]:
    """Return no units if a row is ambiguous. A row without a quantity means its whole line."""
    counted_rows = []
    for row in rows:
        line_quantity = sum(lines[index].quantity for index in find_matching_indexes(row, lines))
        counted_rows.append(replace(row, quantity=row.quantity or line_quantity))
    match = match_rows(counted_rows, lines)
    return Counter() if match.is_ambiguous else match.unit_counts


def sum_named_units(shipments: Iterable[Shipment]) -> Counter[int]:
    return sum((shipment.named_unit_counts for shipment in shipments), Counter())


def count_certain_units(shipments: Sequence[Shipment]) -> Counter[int]:
    """Return the lower bound of the units that the emails list as shipped."""
    unit_counts = sum_named_units(shipments)
    for shipment in shipments:
        unit_counts |= shipment.unit_counts
    return unit_counts


def sum_listed_units(shipments: Iterable[Shipment]) -> Counter[int]:
    """Return the upper bound of the units that the emails list as shipped."""
    return sum((shipment.unit_counts for shipment in shipments), Counter())
