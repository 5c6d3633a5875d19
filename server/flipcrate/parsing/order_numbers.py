"""Finds order numbers, and reduces them to a matching key."""

import re
from itertools import islice, pairwise
from typing import NamedTuple

from flipcrate.parsing.body.layout import Layout
from flipcrate.parsing.receipt.wording import TEMPLATE_WORDS
from flipcrate.parsing.retailer_table import Retailer
from flipcrate.parsing.text import compile_pattern, make_comparison_key

MAX_MENTION_COUNT = 200
MAX_MODEL_NUMBER_LENGTH = 5
MAX_WORD_LENGTH = 30
# A store prefix such as "SP" or "BBY01" that only some of an order's emails print.
STORE_PREFIX = re.compile(r"^(?:[A-Z]{3}\d\d(?=\d{12}$)|[A-Z]+(?=\d{4,}$))")

DATE_OR_PHONE = r"\d\d?-\d\d?-\d{2,4}|\d{4}-\d\d-\d\d|(?:1-)?\d{3}-\d{3}-\d{4}"
NUMERAL = r"\d+(?-i:s|st|nd|rd|th)"
# Follows a short order number, unlike the rest of "12 March" or "12 Oak St".
SHORT_NUMBER_END = r"(?! (?!(?:has|is|was|from|on|\w+ed|confirmation)\b)\w)"
# Has a digit, and is not the start of an amount, a time or a truncated number.
NUMBER = rf"""
    (?!(?:{DATE_OR_PHONE}|{NUMERAL})(?![\w-]))(?=[a-z_-]{{0,20}}\d)
    (?P<number>\d{{3,4}}(?: \d{{3,4}}){{2,4}}|[a-z0-9][a-z0-9_-]{{1,38}}[a-z0-9]
    |\d\d{SHORT_NUMBER_END})
    (?![\w%-]|[/.,:]\d|\.\.\.|…)
"""
NUMBER_WORD = r"(?:number|num\b|nr\b|no\b|n[°º]|id\b|ref(?:erence)?(?: number)?|code(?=:|\n| is)|#)"
SEPARATOR = r"(?: is)?[\s:#.(\[-]{0,6}"
# Without "number" or "#", it must be longer, and not start a name such as "2024 Topps Chrome".
UNMARKED_NUMBER_START = r"(?=[a-z-]{0,12}\d[\w-]{3})(?!\d{1,5} (?-i:[A-Z]))"
ORDER_LABEL = compile_pattern(rf"""
    \b(?<!purchase )(?:pre-?)?order(?: confirmation| confirmed)?
    (?: ?{NUMBER_WORD}{SEPARATOR}|[\s:(\[-]{{1,3}}(?:#\s?|{UNMARKED_NUMBER_START})){NUMBER}
""")
# Two or three digits without "number" or "#", but not those of "Minimum order: 25".
SHORT_LABEL = compile_pattern(rf"""
    (?m)(?:^|- |\byour (?:\S+ ){{0,2}})order(?: |:\s?)(?=\d{{2,3}}\b{SHORT_NUMBER_END}){NUMBER}
""")
SECONDARY_LABEL = compile_pattern(rf"""
    \b(?:(?:confirmation|receipt|invoice|purchase(?: order)?|transaction|reference) ?{NUMBER_WORD}
    |(?:(?<=\n)id|invoice|receipt|confirmation|ref|reference)(?=\.? ?[:#])
    |bestellnummer|numéro de commande|número de pedido){SEPARATOR}{NUMBER}
""")
# A reference without digits, unlike a status such as "CONFIRMED".
LETTER_CODE = compile_pattern(rf"""
    \border(?: ?{NUMBER_WORD})?(?:: ?|(?<=#) ?| (?:with (?:the )?)?reference\s)
    (?P<number>(?-i:[A-Z]{{8,12}}))\b
    (?<!ed)(?<!ing)(?<!ion)(?<!complete)
""")
HASH_NUMBER = compile_pattern(rf"\# ?(?!\d\d(?![\w-])){NUMBER}")
URL_PARAMETER = compile_pattern(rf"[?&]order_?(?:id|number|num|no)={NUMBER}")
NUMBER_MARK = compile_pattern(NUMBER_WORD)
TITLE_WORD = re.compile(r"(?:\b[A-Z][a-z]+|&|\band) $")
# Words that precede "Order" in a label rather than in a title.
LABEL_PREFIXES = (TEMPLATE_WORDS | {"web"}) - {"and", "new", "the"}
# These can also label each item or payment of one order.
ITEM_LABEL = compile_pattern(r"id|transaction|ref(?!erence n)")
TOTAL_LINE = compile_pattern(r"\n(?:order |grand )?total\b")


class OrderMention(NamedTuple):
    order_number: str
    line_index: int = 0


def normalize_order_number(text: str) -> str:
    """Return a key that is equal for "SP1893166" and "#1893166", or "012-7135" and "0127135"."""
    return STORE_PREFIX.sub("", make_comparison_key(text).upper())


def find_order_mentions(subject: str, layout: Layout, retailer: Retailer) -> list[OrderMention]:
    """Return every labelled order number of the body or, without one, the best other number."""
    if matches := list_order_labels(layout.text, retailer):
        return keep_similar_numbers(create_mentions(matches, layout), subject)
    order_number = find_other_number(subject, layout, retailer)
    if not order_number:
        return []
    mentions = create_mentions(list_label_repetitions(order_number, layout), layout)
    return keep_similar_numbers(mentions or [OrderMention(order_number)], subject)


def list_order_labels(text: str, retailer: Retailer) -> list[re.Match[str]]:
    matches = islice(ORDER_LABEL.finditer(text), MAX_MENTION_COUNT)
    return [match for match in matches if not can_be_in_title(match, retailer)]


def can_be_in_title(match: re.Match[str], retailer: Retailer) -> bool:
    """Tell "The Order 1886" and "Order confirmed: 990v6" from "Acme Order 1886"."""
    if NUMBER_MARK.search(get_label(match)):
        return False
    if "confirm" in get_label(match):
        return len(match["number"]) <= MAX_MODEL_NUMBER_LENGTH
    start = max(match.start() - MAX_WORD_LENGTH, 0)
    previous_word = TITLE_WORD.search(match.string, start, match.start())
    if not previous_word:
        return False
    key = make_comparison_key(previous_word[0].replace("&", "and"))
    return key not in LABEL_PREFIXES and key not in make_comparison_key(retailer.name)


def get_label(match: re.Match[str]) -> str:
    return match.string[match.start() : match.start("number")].lower()


def create_mentions(matches: list[re.Match[str]], layout: Layout) -> list[OrderMention]:
    spellings: dict[str, str] = {}
    return [
        OrderMention(
            spellings.setdefault(normalize_order_number(match["number"]), match["number"]),
            layout.get_line_index(match.start()),
        )
        for match in matches
    ]


def keep_similar_numbers(mentions: list[OrderMention], subject: str) -> list[OrderMention]:
    """One store's order numbers are equally long. Another length is another kind of reference."""
    primary = max(
        mentions,
        key=lambda mention: (len(mention.order_number) > 2, mention.order_number in subject),
    )
    return [
        mention for mention in mentions if len(mention.order_number) == len(primary.order_number)
    ]


def find_other_number(subject: str, layout: Layout, retailer: Retailer) -> str:
    if subject_matches := list_order_labels(subject, retailer):
        return subject_matches[0]["number"]
    visible_text = f"{subject}\n{layout.text}"
    urls = "\n".join(layout.decoded_urls)
    searches = []
    if retailer.order_number_pattern:
        pattern = re.compile(rf"\b(?P<number>{retailer.order_number_pattern})\b")
        searches += [(pattern, visible_text), (pattern, urls)]
    searches += [(LETTER_CODE, visible_text), (SECONDARY_LABEL, visible_text)]
    searches += [(HASH_NUMBER, subject), (URL_PARAMETER, urls)]
    searches += [(ORDER_LABEL, layout.text), (ORDER_LABEL, subject), (SHORT_LABEL, visible_text)]
    matches = (pattern.search(text) for pattern, text in searches)
    return next((match["number"] for match in matches if match), "")


def list_label_repetitions(order_number: str, layout: Layout) -> list[re.Match[str]]:
    """Return every use in the body of the label, such as "Receipt #", that `order_number` has."""
    pattern = LETTER_CODE if order_number.isalpha() else SECONDARY_LABEL
    matches = list(islice(pattern.finditer(layout.text), MAX_MENTION_COUNT))
    labels = {get_label(match) for match in matches if match["number"] == order_number}
    repetitions = [match for match in matches if get_label(match) in labels]
    has_own_totals = all(
        TOTAL_LINE.search(layout.text, match.end(), next_match.start())
        for match, next_match in pairwise(repetitions)
        if match["number"] != next_match["number"]
    )
    return repetitions if has_own_totals or not any(map(ITEM_LABEL.match, labels)) else []
