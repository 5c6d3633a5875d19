"""Derives everything that an order's emails say about it."""

from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace
from datetime import datetime

from flipcrate.orders.derivation.cancellations import (
    Cancellation,
    derive_cancellation,
    list_canceled_rows,
)
from flipcrate.orders.derivation.lines import (
    Line,
    build_lines,
    count_units,
    find_matching_indexes,
)
from flipcrate.orders.derivation.messages import SHIPMENT_KINDS, Message, sort_messages
from flipcrate.orders.derivation.shipments import (
    PackageFacts,
    Shipment,
    count_certain_units,
    derive_shipment_plan,
)
from flipcrate.parsing.results import EmailKind, ParsedOrder

NO_ORDER = ParsedOrder(order_number="")


@dataclass(frozen=True, kw_only=True)
class DerivedOrder:
    # Oldest first. Empty for an order that the user added and no email mentions.
    messages: list[Message]
    confirmation: Message | None
    # Supplies the total and its parts.
    amounts: ParsedOrder
    lines: list[Line]
    cancellation: Cancellation
    shipments: list[Shipment]
    has_ambiguous_delivery: bool
    ship_to_text: str

    @property
    def has_unlisted_units(self) -> bool:
        """No confirmation lists the lines, and a package of unknown contents was not canceled."""
        if self.confirmation and self.confirmation.order.items:
            return False
        return any(
            message.sent_at >= cancellation.sent_at
            for cancellation in self.cancellation.messages[-1:]
            for shipment in self.shipments
            if not shipment.unit_counts
            for message in shipment.messages
        )


def derive_order(
    *,
    messages: Iterable[Message],
    package_facts: PackageFacts,
    cancellations_undone_until: datetime | None,
) -> DerivedOrder:
    """Return the same state for every permutation and duplication of `messages`."""
    messages = sort_messages(messages)
    confirmation = select_confirmation(messages)
    confirmed_lines = build_lines(confirmation.order.items) if confirmation else []
    lines = confirmed_lines or infer_lines(messages)

    undone_until = cancellations_undone_until
    cancellation = derive_cancellation(
        [message for message in messages if not undone_until or message.sent_at > undone_until],
        lines,
    )
    plan = derive_shipment_plan(
        messages=messages,
        lines=lines,
        expected_counts=count_units(lines) - cancellation.unit_counts,
        facts=package_facts,
    )
    if not confirmed_lines:
        lines = raise_quantities(
            lines, count_certain_units(plan.shipments) + cancellation.unit_counts
        )

    return DerivedOrder(
        messages=messages,
        confirmation=confirmation,
        amounts=confirmation.order if confirmation else infer_amounts(messages, lines),
        lines=lines,
        cancellation=cancellation,
        shipments=plan.shipments,
        has_ambiguous_delivery=plan.has_ambiguous_delivery,
        ship_to_text=select_address(messages),
    )


def select_confirmation(messages: Sequence[Message]) -> Message | None:
    """Return the newest of the most complete confirmations."""
    return max(
        (message for message in reversed(messages) if message.email.kind == EmailKind.ORDER),
        key=lambda message: (
            bool(message.order.items),
            message.order.total is not None,
            not message.order.needs_review,
        ),
        default=None,
    )


def select_address(messages: Sequence[Message]) -> str:
    """Return the newest of the most complete addresses."""
    candidates = [
        (bool(address.postal_code), bool(address.street), index, message.address_text)
        for index, message in enumerate(messages)
        if (address := message.email.ship_to)
    ]
    return max(candidates)[-1] if candidates else ""


def infer_lines(messages: Sequence[Message]) -> list[Line]:
    """Return each line that an email lists, for an order whose confirmation lists none."""
    lines: list[Line] = []
    for message in messages:
        for rows in (message.order.items, list_canceled_rows(message)):
            lines += [line for line in build_lines(rows) if not find_matching_indexes(line, lines)]
    return lines


def raise_quantities(lines: Sequence[Line], unit_counts: Counter[int]) -> list[Line]:
    return [
        replace(line, quantity=max(line.quantity, unit_counts[index]))
        for index, line in enumerate(lines)
    ]


def infer_amounts(messages: Sequence[Message], lines: Sequence[Line]) -> ParsedOrder:
    """Trust a shipping or delivery email's total only if it lists every unit that is known."""
    unit_count = count_units(lines).total()
    orders = [message.order for message in messages if message.email.kind in SHIPMENT_KINDS]
    for order in orders:
        lists_every_unit = count_units(build_lines(order.items)).total() == unit_count
        if order.total is not None and lists_every_unit:
            return order
    return NO_ORDER
