"""An order's lines, and the matching of later emails' rows to them."""

import re
from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace
from decimal import Decimal
from typing import Protocol

from flipcrate.parsing.results import ParsedItem
from flipcrate.parsing.text import make_comparison_key

# Keeps a decimal whole, so that size 10 differs from size 10.5.
WORD = re.compile(r"\d+\.\d+|\w+")
MIN_TITLE_PREFIX_LENGTH = 12
MIN_TITLE_WORD_COUNT = 2


class Product(Protocol):
    @property
    def title(self) -> str: ...

    @property
    def variant(self) -> str: ...

    @property
    def sku(self) -> str: ...


@dataclass(frozen=True, kw_only=True)
class Line:
    title: str
    variant: str = ""
    sku: str = ""
    quantity: int = 1
    unit_price: Decimal | None = None


@dataclass(frozen=True)
class RowMatch:
    # By line index.
    unit_counts: Counter[int]
    # A row matches no line, or only some units of several lines. Its units are not counted.
    is_ambiguous: bool


def build_lines(rows: Iterable[ParsedItem]) -> list[Line]:
    """Return one email's `rows` as lines. Rows that differ only in quantity add up."""
    quantities: Counter[Line] = Counter()
    for row in rows:
        line = Line(title=row.title, variant=row.variant, sku=row.sku, unit_price=row.unit_price)
        quantities[line] += row.quantity or 1
    return [replace(line, quantity=quantity) for line, quantity in quantities.items()]


def match_rows(rows: Iterable[ParsedItem], lines: Sequence[Line]) -> RowMatch:
    """Count the units of each line that one email's `rows` name."""
    quantities: Counter[tuple[int, ...]] = Counter()
    for row in rows:
        quantities[find_matching_indexes(row, lines)] += row.quantity or 1

    unit_counts: Counter[int] = Counter()
    is_ambiguous = False
    for indexes, quantity in quantities.items():
        if len(indexes) == 1:
            unit_counts[indexes[0]] += quantity
        elif indexes and quantity >= sum(lines[index].quantity for index in indexes):
            unit_counts.update({index: lines[index].quantity for index in indexes})
        else:
            is_ambiguous = True
    return RowMatch(unit_counts, is_ambiguous)


def count_units(lines: Sequence[Line]) -> Counter[int]:
    return Counter({index: line.quantity for index, line in enumerate(lines)})


def find_matching_indexes(product: Product, candidates: Sequence[Product]) -> tuple[int, ...]:
    """Return the indexes of the `candidates` that `product` may be: by SKU, then by title."""
    indexes = range(len(candidates))
    sku = make_comparison_key(product.sku)
    same_sku = [index for index in indexes if sku == make_comparison_key(candidates[index].sku)]
    if sku and same_sku:
        return filter_by_variant(product, candidates, same_sku) or tuple(same_sku)

    for is_match in (is_same_title, is_similar_title):
        same_title = [index for index in indexes if is_match(product, candidates[index])]
        if same_title:
            return filter_by_variant(product, candidates, same_title)
    return ()


def filter_by_variant(
    product: Product, candidates: Sequence[Product], indexes: list[int]
) -> tuple[int, ...]:
    """Prefer an equal variant, then one that prints more or less: "10" and "Black / 10"."""
    words = split_words(product.variant)
    variants = {index: split_words(candidates[index].variant) for index in indexes}
    return tuple(index for index, other in variants.items() if words == other) or tuple(
        index for index, other in variants.items() if words <= other or other <= words
    )


def is_same_title(first: Product, second: Product) -> bool:
    return make_comparison_key(first.title) == make_comparison_key(second.title)


def is_similar_title(first: Product, second: Product) -> bool:
    """Accept a truncated title, or one that lacks some words, such as the brand."""
    titles = (first.title, second.title)
    short_key, long_key = sorted(map(make_comparison_key, titles), key=len)
    if len(short_key) >= MIN_TITLE_PREFIX_LENGTH and long_key.startswith(short_key):
        return True
    fewer_words, more_words = sorted(map(split_words, titles), key=len)
    return len(fewer_words) >= MIN_TITLE_WORD_COUNT and fewer_words <= more_words


def split_words(text: str) -> set[str]:
    return {make_comparison_key(word) for word in WORD.findall(text)}
