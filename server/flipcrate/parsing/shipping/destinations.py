"""Finds the address that an order ships to, among billing, origin and footer addresses."""

import re
from collections.abc import Iterator, Sequence

from flipcrate.parsing.addresses import (
    ADDRESS_LINE,
    MAX_ADDRESS_LENGTH,
    POSTAL_CODE,
    STREET_START,
    parse_address,
)
from flipcrate.parsing.body.layout import Layout
from flipcrate.parsing.regions import STATE, STATE_CODE
from flipcrate.parsing.results import ParsedAddress
from flipcrate.parsing.text import compile_pattern

MAX_ADDRESS_LINE_COUNT = 8
DESTINATION_LABEL = compile_pattern(r"""
    ^(?:.{0,40}\ )??(?:(?:shipping|delivery|ship[ -]to|recipient) address
    |(?:ship(?:s|ped|ping)?|deliver(?:s|ed|ing|y)?|dispatched|be sent|sending|going|headed
    |on (?:its|the) way)[ -]to(?! (?-i:an?|the|your?)\b))\b[ :]*
    |^(?:to|destination|recipient|sent to)(?: ?: ?|$)
""")
# Headings that have the destination below them when no label names it.
SECTION_LABEL = compile_pattern(r"""
    ^(?:(?:shipping|shipment|delivery|customer)(?: (?:info|information|details|contact))?|address)
    (?: ?: ?|$)
""")
OTHER_LABEL = compile_pattern(r"""
    ^(?:bill|sold)(?:ing|ed)?\b(?:$|[ -](?:to|address|info|details|contact))
    |^(?:payment|order|from|origin|seller|tracking|items?|qty|quantity|sku|subtotal)\b
    |\bmethod\b|[$£€©]
""")
NON_ADDRESS_LINE = compile_pattern(r"""
    @|^\W*$|^(?:t|tel|phone) ?:|^\+?[\d ().-]{11,}$|^\d{10}$
    |\b(?:estimated|expected|arriv\w+|days|delivery|shipping)\b
""")
STATE_LINE = compile_pattern(STATE)
# "Lena - BOERNE, TX"
NAME_AND_CITY = re.compile(rf"(?m)^[^\d\n]{{1,40}} [-–] ([A-Z][A-Za-z .'-]{{1,30}}, {STATE_CODE})$")


def find_destination(layout: Layout) -> ParsedAddress | None:
    texts = [line.text[:MAX_ADDRESS_LENGTH] for line in layout.lines]
    labelled_addresses = list(read_labelled_addresses(texts, DESTINATION_LABEL))
    for addresses in (labelled_addresses, read_labelled_addresses(texts, SECTION_LABEL)):
        if complete_address := next(
            (address for address in addresses if address.postal_code), None
        ):
            return complete_address
    if match := NAME_AND_CITY.search(layout.text):
        return parse_address(match[1])
    return next(iter(labelled_addresses), None)


def read_labelled_addresses(texts: list[str], label: re.Pattern[str]) -> Iterator[ParsedAddress]:
    for index, text in enumerate(texts):
        if not (match := label.match(text)):
            continue
        following_texts = texts[index + 1 : index + MAX_ADDRESS_LINE_COUNT]
        if address := read_address([text[match.end() :], *following_texts]):
            yield address


def read_address(texts: Sequence[str]) -> ParsedAddress | None:
    values = [DESTINATION_LABEL.sub("", text) for text in texts[: count_address_lines(texts)]]
    text = ", ".join(value.strip(" ,") for value in values if not NON_ADDRESS_LINE.search(value))
    street_start = STREET_START.search(text)
    return parse_address(text[street_start.start() if street_start else 0 :]) if text else None


def count_address_lines(texts: Sequence[str]) -> int:
    """Count the lines through the postal code or, without one, through the state or the street."""
    line_count = 0
    for index, text in enumerate(texts[:MAX_ADDRESS_LINE_COUNT]):
        if OTHER_LABEL.search(text):
            break
        if POSTAL_CODE.search(text):
            is_state_next = any(map(STATE_LINE.fullmatch, texts[index + 1 : index + 2]))
            return index + 1 + is_state_next
        if ADDRESS_LINE.search(text):
            line_count = index + 1
    return line_count
