"""Splits lines into the typed pieces that items and totals are made of."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from enum import Enum, auto
from itertools import dropwhile, islice

from flipcrate.parsing.addresses import ADDRESS_LINE
from flipcrate.parsing.amounts import AMOUNT, Amount, read_amount
from flipcrate.parsing.body.layout import Line
from flipcrate.parsing.receipt.wording import can_be_title, is_sentence, is_template_text
from flipcrate.parsing.text import compile_pattern


class TokenType(Enum):
    # Text that may name a product.
    NAME = auto()
    # Any other text.
    NOTE = auto()
    ADDRESS = auto()
    AMOUNT = auto()
    QUANTITY = auto()
    # A small number alone: a quantity or a size, according to its column.
    NUMBER = auto()
    VARIANT = auto()
    SKU = auto()
    # Another labelled property of a product, such as "Condition: New".
    PROPERTY = auto()


@dataclass(frozen=True, slots=True)
class Token:
    type: TokenType
    # For a labelled field, its value.
    text: str
    line: Line
    line_index: int
    amount: Amount | None = None


MAX_TOKEN_COUNT = 3000
# From this count up, "50 pcs" is as likely to be the size of a pack as a quantity.
MIN_PACK_SIZE = 10
QUANTITY_LABEL = r"""
    (?<!total )(?:qty|quantit\w{1,3}|units(?=:))\.?
    (?: (?:ordered|purchased|shipped|delivered|cancell?ed|returned|refunded))?
"""
COUNT_UNIT = r" ?(?:pcs?|pieces?|units?|ea|each)\b\.?"
UNIT_COUNT = compile_pattern(rf"(\d{{1,3}}){COUNT_UNIT}")
FIELD_LABELS = {
    TokenType.VARIANT: r"(?:shoe |product |item )?(?:size|colou?r|width|variant|variation|flavor)",
    TokenType.SKU: r"""
        (?:sku|upc|asin|isbn|dpci|style|model
        |(?:item|product|article|part)(?= ?(?:#|n[ou]|id|code)))
        (?: ?(?:\#|number|no\b\.?|id\b|code))?
    """,
    TokenType.PROPERTY: r"(?:brand|condition|platform|edition|format|material|gender|fit)",
}
ANY_FIELD_LABEL = "|".join(
    f"(?P<{token_type.name}>{label})" for token_type, label in FIELD_LABELS.items()
)
LONE_LABEL = compile_pattern(rf"(?:{ANY_FIELD_LABEL}|{QUANTITY_LABEL}) ?:?")
COLUMN_HEADING = compile_pattern(rf"""
    {LONE_LABEL.pattern}|(?:\w+ )?(?:price|total|subtotal|amount|cost|description|status|each|name)
    |items?|products?
""")
# The "XL" of "Size XL Tall", but not the "Up" of "Size Up Hoodie".
SHORT_VALUE = r"(?:x*[sml]|one)\b|\w{1,3}\b(?! [a-z]{4,} ?$)"
# Inside a line, a label needs punctuation: "King Size Sheets" has no field.
FIELD = compile_pattern(rf"""
    (?-i:(?<![a-z]))(?:{ANY_FIELD_LABEL})
    (?: ?[:=] ?|(?<=[#.]) ?|(?:(?<=^size)|(?<=^sku)|(?<=^style)) (?=\S*\d|{SHORT_VALUE}))
""")
# After a word, these labels continue a title, as in "Special Edition: Tin". A color does not if
# another field follows, nor a model or style whose value is a code.
TITLE_WORD_LABEL = compile_pattern(r"""
    (?<=[\w'®™:] )(?:(?:edition|format|platform|brand|material|fit|flavor|variant):
    |colou?r:(?!.*:)|(?:model|style):(?! ?(?=\S*\d)\S{5}))
""")
QUANTITY = compile_pattern(rf"""
    \(?\b(?:{QUANTITY_LABEL}) ?[:=-]? ?[(x]?(\d{{1,4}})(?:\.0+)?(?![.,]?\d)
    (?:(?! each){COUNT_UNIT})?\)?
    |^(\d\d?){COUNT_UNIT}(?=$| [$£€])|(?<![\w.,$£€])(\d{{1,3}}){COUNT_UNIT} (?=(?:[x×@]|at) ?[$£€])
    |× ?(\d{{1,4}})(?: of \d+)?(?=$| ?[=$£€(]| -)
    |(?:^|(?<=\D )|\((?=x ?\d+\)))(?-i:x) ?(\d{{1,3}})\)?$
    |^x (\d{{1,3}})$|^(\d{{1,3}}) ?(?-i:[x×])$
    |\bx ?(\d{{1,3}})(?= ?(?:[=@-] ?)?[$£€])
    |(?<![\w.,$£€])\(?(\d{{1,3}})\)? ?(?=[x×@] ?\(?[$£€])|^(\d{{1,3}}) (?=at [$£€])
""")
LEADING_QUANTITY = compile_pattern(r"(\d{1,3})(?: ?[x×]| of:?) (?=[^\d$£€])")
# Cheap tests that spare most lines the full patterns.
DIGIT = re.compile(r"\d")
FIELD_HINT = compile_pattern(r"[:=#.]|^(?:size|sku|style) ")
ADDRESS_HINT = re.compile(r"[\d,]")

SMALL_NUMBER = re.compile(r"(\d{1,3})(?:\.0)?")
# A title's own label, or the parentheses of an adjacent amount.
TITLE_AFFIX = compile_pattern(r"^(?:(?:item|product)(?: name| title)?|description): |^\)|\($")
SAVINGS_SUFFIX = compile_pattern(r" (?:off|(?:\w+ )?(?:savings?|discount|value))\b")
SEPARATORS = " /|;,-–—=•·"

Piece = tuple[TokenType, str, Amount | None]


def split_tokens(lines: Sequence[Line]) -> list[Token]:
    tokens = (
        Token(token_type, text, line, line_index, amount)
        for line_index, line in join_lone_labels(remove_column_units(lines))
        for token_type, text, amount in split_line(line)
    )
    return list(islice(tokens, MAX_TOKEN_COUNT))


def remove_column_units(lines: Sequence[Line]) -> list[Line]:
    """Reduce a table cell such as "2 pcs" to its number, before or after the title's cell."""
    plain_lines = list(lines)
    for index, line in enumerate(lines):
        if not (match := UNIT_COUNT.fullmatch(line.text)):
            continue
        adjacent_texts = [cell.text for cell in lines[max(index - 1, 0) : index + 2]]
        if can_be_pack_size(line) and any(map(SMALL_NUMBER.fullmatch, adjacent_texts)):
            continue
        next_lines = lines[index + 1 : index + 2]
        precedes_title = any(cell.is_next_cell and can_be_title(cell.text) for cell in next_lines)
        if line.is_next_cell or precedes_title:
            plain_lines[index] = replace(line, text=match[1])
    return plain_lines


def can_be_pack_size(line: Line) -> bool:
    match = UNIT_COUNT.fullmatch(line.text)
    return bool(match and int(match[1]) >= MIN_PACK_SIZE)


def join_lone_labels(lines: Sequence[Line]) -> Iterator[tuple[int, Line]]:
    """Yield the lines with their indexes, joining "Qty" or "Size:" to the value after it."""
    index = 0
    while index < len(lines):
        line = lines[index]
        if has_value_on_next_line(lines, index):
            yield index, replace(line, text=f"{line.text.rstrip(' :')}: {lines[index + 1].text}")
            index += 2
        else:
            yield index, line
            index += 1


def has_value_on_next_line(lines: Sequence[Line], index: int) -> bool:
    if index + 1 == len(lines) or not LONE_LABEL.fullmatch(lines[index].text):
        return False
    previous_text, next_text = lines[max(index - 1, 0)].text, lines[index + 1].text
    is_heading = COLUMN_HEADING.fullmatch(previous_text) or COLUMN_HEADING.fullmatch(next_text)
    return not is_heading and not next_text.endswith(":")


def split_line(line: Line) -> Iterator[Piece]:
    text = line.text
    if SMALL_NUMBER.fullmatch(text):
        yield TokenType.NUMBER, text, None
    elif line.matches_image and not is_template_text(text):
        yield TokenType.NAME, text, None
    elif match := find_quantity_match(line):
        pieces = [*split_amounts(text[: match.start()]), *split_amounts(text[match.end() :])]
        # The title comes first and the quantity last, wherever the line prints them.
        yield from sorted(pieces, key=lambda piece: piece[0] is not TokenType.NAME)
        yield TokenType.QUANTITY, match[match.lastindex or 0], None
    elif is_sentence(text) and not ends_with_amount(text):
        yield TokenType.NOTE, text, None
    else:
        yield from split_amounts(text)


def find_quantity_match(line: Line) -> re.Match[str] | None:
    if not DIGIT.search(line.text):
        return None
    # A link holds only the title, so the "10 x" of a linked "10 x Card Sleeves" is part of it.
    leading_match = None if line.is_link else LEADING_QUANTITY.match(line.text)
    return QUANTITY.search(line.text) or leading_match


def list_amount_matches(text: str) -> list[re.Match[str]]:
    return list(AMOUNT.finditer(text)) if DIGIT.search(text) else []


def ends_with_amount(text: str) -> bool:
    return any(match.end() == len(text) for match in list_amount_matches(text))


def split_amounts(text: str) -> Iterator[Piece]:
    offset = 0
    for match in list_amount_matches(text):
        if is_separate_amount(text, match):
            yield from split_fields(text[offset : match.start()])
            yield TokenType.AMOUNT, match[0], read_amount(match)
            offset = match.end()
    yield from split_fields(text[offset:])


def is_separate_amount(text: str, match: re.Match[str]) -> bool:
    """The amounts of "eShop $50 Gift Card" and "Includes $4.00 savings" are part of the text."""
    has_cents = re.search(r"[.,]\d", match[0])
    if has_cents:
        return not SAVINGS_SUFFIX.match(text, match.end())
    return match.end() == len(text) and not can_be_title(text[: match.start()])


def split_fields(text: str) -> Iterator[Piece]:
    matches = list(FIELD.finditer(text)) if FIELD_HINT.search(text) else []
    matches = list(dropwhile(continues_title, matches))
    starts = [*(match.start() for match in matches), len(text)]
    if leading_text := TITLE_AFFIX.sub("", text[: starts[0]]).strip(SEPARATORS):
        yield classify_text(leading_text), leading_text, None
    for match, end in zip(matches, starts[1:], strict=True):
        if value := text[match.end() : end].strip(SEPARATORS + "#()"):
            yield TokenType[str(match.lastgroup)], value, None


def continues_title(field_match: re.Match[str]) -> bool:
    return bool(TITLE_WORD_LABEL.match(field_match.string, field_match.start()))


def classify_text(text: str) -> TokenType:
    if not can_be_title(text):
        return TokenType.NOTE
    is_address = ADDRESS_HINT.search(text) and ADDRESS_LINE.search(text)
    return TokenType.ADDRESS if is_address else TokenType.NAME
