"""Which of an order's units its emails cancel."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field

from flipcrate.orders.derivation.lines import Line, count_units, match_rows
from flipcrate.orders.derivation.messages import Message
from flipcrate.parsing.results import EmailKind, ParsedItem


@dataclass
class Cancellation:
    # An email canceled the order without naming lines.
    is_whole_order: bool = False
    # By line index.
    unit_counts: Counter[int] = field(default_factory=Counter)
    # The rows of each email that could not be matched to lines with certainty.
    ambiguous_rows: set[tuple[ParsedItem, ...]] = field(default_factory=set)
    # The emails that canceled something which no earlier one had.
    messages: list[Message] = field(default_factory=list)


def list_canceled_rows(message: Message) -> tuple[ParsedItem, ...]:
    if message.email.kind == EmailKind.CANCEL:
        return message.order.items or message.order.canceled_items
    return message.order.canceled_items


def derive_cancellation(messages: Sequence[Message], lines: Sequence[Line]) -> Cancellation:
    cancellation = Cancellation()
    for message in messages:
        rows = list_canceled_rows(message)
        names_no_lines = not rows and message.email.kind == EmailKind.CANCEL
        # With `needs_review`, the email cancels only some lines and the parser could not read them.
        if names_no_lines and not message.order.needs_review:
            cancellation.is_whole_order = True
            cancellation.messages.append(message)
            break

        match = match_rows(rows, lines)
        is_ambiguous = names_no_lines or match.is_ambiguous
        has_new_ambiguity = is_ambiguous and rows not in cancellation.ambiguous_rows
        if has_new_ambiguity:
            cancellation.ambiguous_rows.add(rows)
        if has_new_ambiguity or match.unit_counts - cancellation.unit_counts:
            cancellation.messages.append(message)
        # The maximum, not the sum: a later email that restates a line adds nothing.
        cancellation.unit_counts |= match.unit_counts
        if lines and cancellation.unit_counts >= count_units(lines):
            break
    return cancellation
