"""Finds order numbers, and reduces them to a matching key."""

import re
from itertools import islice
from typing import NamedTuple

from flipcrate.parsing.body.layout import Layout
from flipcrate.parsing.text import compile_pattern, make_comparison_key

MAX_MENTION_COUNT = 200
# A store prefix such as "SP" or "BBY01" that only some of an order's emails print.
STORE_PREFIX = re.compile(r"^(?:[A-Z]{3}\d\d(?=\d{12}$)|[A-Z]+(?=\d{4,}$))")

DATE_OR_PHONE = r"\d\d?-\d\d?-\d{2,4}|\d{4}-\d\d-\d\d|(?:1-)?\d{3}-\d{3}-\d{4}"
NUMERAL = r"\d+(?-i:s|st|nd|rd|th)"
# Has a digit, and is not the start of an amount, a time or a truncated number.
NUMBER = rf"""
    (?!(?:{DATE_OR_PHONE}|{NUMERAL})(?![\w-]))(?=[a-z_-]{{0,20}}\d)
    (?P<number>\d{{3,4}}(?: \d{{3,4}}){{2,4}}|[a-z0-9][a-z0-9_-]{{1,38}}[a-z0-9])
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
SECONDARY_LABEL = compile_pattern(rf"""
    \b(?:(?:confirmation|receipt|invoice|purchase(?: order)?|transaction|reference) ?{NUMBER_WORD}
    |(?:(?<=\n)id|invoice|receipt|confirmation|ref|reference)(?=\.? ?[:#])
    |bestellnummer|numéro de commande|número de pedido){SEPARATOR}{NUMBER}
""")
# A reference without digits, unlike a status such as "CONFIRMED".
LETTER_CODE = compile_pattern(rf"""
    \border(?: ?{NUMBER_WORD})?(?:: ?|(?<=#) ?)(?P<number>(?-i:[A-Z]{{8,12}}))\b
    (?<!ed)(?<!ing)(?<!ion)(?<!complete)
""")
HASH_NUMBER = compile_pattern(rf"\# ?{NUMBER}")
URL_PARAMETER = compile_pattern(rf"[?&]order_?(?:id|number|num|no)={NUMBER}")


class OrderMention(NamedTuple):
    order_number: str
    line_index: int = 0


def normalize_order_number(text: str) -> str:
    """Return a key that is equal for "SP1893166" and "#1893166", or "012-7135" and "0127135"."""
    return STORE_PREFIX.sub("", make_comparison_key(text).upper())


def find_order_mentions(subject: str, layout: Layout, retailer_pattern: str) -> list[OrderMention]:
    """Return every labelled order number of the body or, without one, the best other number."""
    spellings: dict[str, str] = {}
    mentions = [
        OrderMention(
            spellings.setdefault(normalize_order_number(match["number"]), match["number"]),
            layout.get_line_index(match.start()),
        )
        for match in islice(ORDER_LABEL.finditer(layout.text), MAX_MENTION_COUNT)
    ]
    if mentions:
        return keep_similar_numbers(mentions, subject)
    order_number = find_unlabelled_number(subject, layout, retailer_pattern)
    return [OrderMention(order_number)] if order_number else []


def keep_similar_numbers(mentions: list[OrderMention], subject: str) -> list[OrderMention]:
    """One store's order numbers are equally long. Another length is another kind of reference."""
    primary = next(
        (mention for mention in mentions if mention.order_number in subject), mentions[0]
    )
    return [
        mention for mention in mentions if len(mention.order_number) == len(primary.order_number)
    ]


def find_unlabelled_number(subject: str, layout: Layout, retailer_pattern: str) -> str:
    visible_text = f"{subject}\n{layout.text}"
    urls = "\n".join(layout.decoded_urls)
    searches = [(ORDER_LABEL, subject)]
    if retailer_pattern:
        pattern = re.compile(rf"\b(?P<number>{retailer_pattern})\b")
        searches += [(pattern, visible_text), (pattern, urls)]
    searches += [(LETTER_CODE, visible_text), (SECONDARY_LABEL, visible_text)]
    searches += [(HASH_NUMBER, subject), (URL_PARAMETER, urls)]
    matches = (pattern.search(text) for pattern, text in searches)
    return next((match["number"] for match in matches if match), "")
