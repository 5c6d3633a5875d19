"""Finds the tracking numbers of an email: labelled, recognizable by format, or in a link."""

import re
from collections.abc import Collection, Iterator
from itertools import islice

from flipcrate.parsing.body.layout import Layout, Line
from flipcrate.parsing.carriers import find_carrier_name
from flipcrate.parsing.results import ParsedShipment
from flipcrate.parsing.text import compile_pattern
from flipcrate.parsing.tracking_numbers import detect_carrier, normalize_tracking_number

MAX_SHIPMENT_COUNT = 100
MAX_CANDIDATE_COUNT = 500
NEARBY_LINE_COUNT = 2
# Other carriers hand parcels to USPS, and print its number beside their own name.
FINAL_MILE_CARRIER = "USPS"

COMPACT_NUMBER = r"(?=(?:[a-z]{0,12}\d){4})[a-z0-9]{8,34}\b"
SPACED_NUMBER = r"\d{4}(?: \d{4}){2,7}(?: \d\d)?\b|1Z(?: ?[a-z0-9]){16}\b"
NUMBER = compile_pattern(rf"\b(?:{SPACED_NUMBER}|{COMPACT_NUMBER})")
LABELLED_NUMBERS = compile_pattern(rf"""
    (?<!return )\b(?:tracking|track (?:your |my )?(?:package|parcel|shipment)(?=:)
    |waybill|consignment|(?:parcel|article)(?= (?:number|no|id)\b))
    (?: ?(?:numbers?|no\b|id\b|code|info(?:rmation)?|reference|\#|\(s\)|is\b|are\b)){{0,3}}
    [\s:#.-]{{1,5}}(?:\(?(?:ups|usps|fedex|dhl)\)?[\s:#-]{{1,3}})?
    (?P<numbers>{NUMBER.pattern}(?:(?:, ?|\s| and ){NUMBER.pattern}){{0,20}})
""")
# Follows "Your parcel", or is alone on its line and has more digits than a promotion code.
PROMINENT_NUMBER = compile_pattern(rf"""
    (?m)\b(?:parcel|package|shipment|item)[ ,:#(]{{1,3}}({NUMBER.pattern})
    |^(?=(?:[a-z ]{{0,12}}\d){{9}})({NUMBER.pattern})$
""")
URL_PARAMETER = compile_pattern(rf"""
    [?&](?:track(?:ing)?[_-]?(?:numbers?|nums?|no|code)|trknbr|(?:qtc_)?tlabels1?|awb
    |inquirynumber1?|piececode)=({COMPACT_NUMBER})
""")
URL_VALUE = compile_pattern(rf"[=/]({COMPACT_NUMBER})(?=$|[&/?#])")
OTHER_NUMBER_LABEL = compile_pattern(r"\b(?:order|invoice|reference|phone|call|sku|upc|account)\b")


def find_shipments(
    subject: str, body: Layout, *, sender_carrier: str, order_numbers: Collection[str]
) -> tuple[ParsedShipment, ...]:
    """`sender_carrier` is the carrier that sent the email, or "" for a store's email."""
    layout = Layout(lines=(Line(subject), *body.lines))
    findings = [
        *find_labelled_numbers(layout),
        *find_recognizable_numbers(layout, sender_carrier),
        *find_linked_numbers(body),
    ]
    if sender_carrier and not findings:
        findings = [(number, sender_carrier) for number in find_prominent_numbers(layout)]
    excluded_numbers = set(map(normalize_tracking_number, order_numbers))
    carriers_by_number: dict[str, str] = {}
    for number, carrier in findings:
        if number not in excluded_numbers:
            carriers_by_number[number] = sender_carrier or carriers_by_number.get(number) or carrier
    return tuple(
        ParsedShipment(tracking_number=number, carrier=carrier)
        for number, carrier in carriers_by_number.items()
    )[:MAX_SHIPMENT_COUNT]


def find_labelled_numbers(layout: Layout) -> Iterator[tuple[str, str]]:
    """A label is trusted even where the check digit fails."""
    for match in islice(LABELLED_NUMBERS.finditer(layout.text), MAX_SHIPMENT_COUNT):
        line_index = layout.get_line_index(match.start())
        numbers = list(map(normalize_tracking_number, NUMBER.findall(match["numbers"])))
        for number in numbers:
            if len(number) == len(numbers[0]) or detect_carrier(number):
                yield number, choose_carrier(number, layout, line_index)


def choose_carrier(number: str, layout: Layout, line_index: int) -> str:
    return (
        find_carrier_name(layout.lines[line_index].text)
        or detect_carrier(number)
        or next(iter(list_nearby_carriers(layout, line_index)), "")
    )


def list_nearby_carriers(layout: Layout, line_index: int) -> list[str]:
    start = max(line_index - NEARBY_LINE_COUNT, 0)
    lines = layout.lines[start : line_index + NEARBY_LINE_COUNT + 1]
    return [carrier for line in lines if (carrier := find_carrier_name(line.text))]


def find_recognizable_numbers(layout: Layout, sender_carrier: str) -> Iterator[tuple[str, str]]:
    """One random number in ten passes a check digit, so digits alone need their carrier's name."""
    for match in islice(NUMBER.finditer(layout.text), MAX_CANDIDATE_COUNT):
        number = normalize_tracking_number(match[0])
        carrier = detect_carrier(number)
        if not carrier and is_ups_shaped(number):
            carrier = "UPS"
        line_index = layout.get_line_index(match.start())
        if carrier and (
            not number.isdigit() or is_beside_carrier(carrier, layout, line_index, sender_carrier)
        ):
            yield number, carrier


def is_ups_shaped(number: str) -> bool:
    """Nothing else in an email looks like "1Z" and 16 characters, so the prefix acts as a label."""
    return bool(re.fullmatch(r"1Z\w{16}", number))


def is_beside_carrier(carrier: str, layout: Layout, line_index: int, sender_carrier: str) -> bool:
    if has_other_label(layout, line_index):
        return False
    named_carriers = {sender_carrier, *list_nearby_carriers(layout, line_index)} - {""}
    return carrier in named_carriers or (carrier == FINAL_MILE_CARRIER and bool(named_carriers))


def has_other_label(layout: Layout, line_index: int) -> bool:
    is_alone = NUMBER.fullmatch(layout.lines[line_index].text)
    label = layout.lines[line_index - 1 if is_alone else line_index].text
    return bool(OTHER_NUMBER_LABEL.search(label)) and not find_carrier_name(label)


def find_prominent_numbers(layout: Layout) -> Iterator[str]:
    """In a carrier's own email, a number needs no known format if its position identifies it."""
    yield from map(normalize_tracking_number, NUMBER.findall(layout.lines[0].text))
    for match in islice(PROMINENT_NUMBER.finditer(layout.text), MAX_SHIPMENT_COUNT):
        if not has_other_label(layout, layout.get_line_index(match.start())):
            yield normalize_tracking_number(match[1] or match[2])


def find_linked_numbers(layout: Layout) -> Iterator[tuple[str, str]]:
    for url in layout.decoded_urls:
        if match := URL_PARAMETER.search(url):
            number = normalize_tracking_number(match[1])
            # Stores also call their analytics parameters "tracking_code".
            if carrier := find_carrier_name(url) or detect_carrier(number):
                yield number, carrier
        elif "track" in url.lower():
            for number in map(normalize_tracking_number, URL_VALUE.findall(url)):
                carrier = detect_carrier(number)
                if carrier and (not number.isdigit() or carrier == find_carrier_name(url)):
                    yield number, carrier
