"""Reads a block as a listing: a product as printed, before arithmetic confirms it as an item."""

from dataclasses import dataclass
from decimal import Decimal
from itertools import permutations

from flipcrate.parsing.amounts import FREE, ZERO
from flipcrate.parsing.receipt.blocks import Block, is_detail
from flipcrate.parsing.receipt.sections import Section
from flipcrate.parsing.receipt.titles import find_title_index, read_title
from flipcrate.parsing.receipt.tokens import (
    COUNT_UNIT,
    QUANTITY_LABEL,
    UNIT_COUNT,
    Token,
    TokenType,
    can_be_pack_size,
)
from flipcrate.parsing.receipt.wording import MAX_TITLE_LENGTH, is_variant
from flipcrate.parsing.text import compile_pattern

MAX_VARIANT_LENGTH = 100
MAX_SKU_LENGTH = 64
MAX_PRICE_COUNT = 6
UNIT_PRICE_PREFIX = compile_pattern(r"(?:unit (?:price|cost)|price (?:each|per \w+)|each):?|[x×@]")
UNIT_PRICE_SUFFIX = compile_pattern(r"(?:ea|each|per (?:item|unit))\b(?!:)")
QUANTITY_WORD = compile_pattern(QUANTITY_LABEL)
SIZE = compile_pattern(r"(?:[a-z]{1,2} ?)?\d{1,2}(?:\.\d)?(?: ?[a-z]{1,2})?|\d?x*[sml]")
PRODUCT_CODE = compile_pattern(r"^(?=\S*\d)[\w.-]{6,}$|\d{5}")
# A quantity printed like an amount: "3.00".
DECIMAL_COUNT = compile_pattern(r"\d{1,3}\.00$")
TRAILING_COUNT = compile_pattern(rf" (\d{{1,4}})(?:{COUNT_UNIT})?$")


@dataclass(frozen=True, kw_only=True)
class Listing:
    title: str
    variant: str
    sku: str
    quantity: int | None
    # Every price printed: unit price, line total or list price.
    prices: tuple[Decimal, ...]
    # Set if the listing itself proves which price is the unit price.
    unit_price: Decimal | None = None
    section: Section = Section.MAIN
    has_properties: bool = False
    has_image: bool = False
    # True if `quantity` comes from a line such as "50 pcs", which can also describe one pack.
    can_be_pack: bool = False
    line_index: int = 0

    @property
    def is_itemized(self) -> bool:
        """An advertisement has a title and a price, but no quantity, size or SKU."""
        return self.quantity is not None or self.has_properties


def read_listing(block: Block) -> Listing:
    title_index = find_title_index(block.head, block.details[0])
    title = read_title(block.head, title_index)
    prices = list_prices(block)
    quantity = find_quantity(block, title_index, prices)
    if quantity is None:
        title, quantity = split_trailing_quantity(title, prices)
    elif lot_count := find_lot_count(block, title_index, prices):
        title, quantity = block.head[title_index].line.text[:MAX_TITLE_LENGTH], lot_count
    property_types = {TokenType.VARIANT, TokenType.SKU, TokenType.PROPERTY}
    return Listing(
        title=title,
        variant=read_variant(block, title, title_index),
        sku=read_sku(block),
        quantity=quantity,
        prices=prices,
        unit_price=find_unit_price(prices, quantity) or find_labelled_unit_price(block),
        section=block.section,
        has_properties=bool(block.list_detail_types() & property_types),
        has_image=block.head[title_index].line.matches_image,
        can_be_pack=any(
            can_be_pack_size(token.line) and int(token.text) == quantity
            for token in block.list_details(TokenType.QUANTITY)
        ),
        line_index=block.head[title_index].line_index,
    )


def list_prices(block: Block) -> tuple[Decimal, ...]:
    prices = tuple(token.amount.value for token in block.details if token.amount)
    is_free = any(FREE.fullmatch(token.text) for token in (*block.head[-1:], *block.details))
    is_gift = is_free and not prices and block.list_details(TokenType.QUANTITY)
    return (ZERO,) if is_gift else prices[:MAX_PRICE_COUNT]


def find_quantity(block: Block, title_index: int, prices: tuple[Decimal, ...]) -> int | None:
    quantities = block.list_details(TokenType.QUANTITY)
    # Beside any other quantity, a line such as "50 pcs" is the size of a pack.
    for token in quantities:
        if not UNIT_COUNT.fullmatch(token.line.text):
            return int(token.text)
    column_quantity = find_column_quantity(block, title_index, prices)
    return int(quantities[0].text) if quantities and column_quantity is None else column_quantity


def find_column_quantity(block: Block, title_index: int, prices: tuple[Decimal, ...]) -> int | None:
    cells = [token for token in block.details if token.line.is_next_cell]
    if block.head[title_index].line.is_next_cell:
        cells = block.head[:title_index][-2:] + cells
    numbers = [int(Decimal(token.text)) for token in cells if token.type is TokenType.NUMBER]
    decimal_numbers = [
        int(Decimal(token.text)) for token in cells if DECIMAL_COUNT.match(token.text)
    ]
    # Of "Size | Qty" or "Ordered | Shipped", the last column counts, unless the prices prove one.
    proven_numbers = [
        number for number in decimal_numbers + numbers if find_unit_price(prices, number)
    ]
    return next(reversed(proven_numbers or numbers), None)


def find_lot_count(block: Block, title_index: int, prices: tuple[Decimal, ...]) -> int | None:
    """Return the 2 of "Toploaders x25" above "Qty: 2", where the 25 is part of the title."""
    quantities = block.list_details(TokenType.QUANTITY)
    title_line = block.head[title_index].line
    if not quantities or quantities[0].line is not title_line or has_quantity_label(quantities[0]):
        return None
    if len(quantities) == 2 and has_quantity_label(quantities[1]):
        lot_count: int | None = int(quantities[1].text)
    else:
        column_quantity = find_column_quantity(block, title_index, prices)
        lot_count = column_quantity if find_unit_price(prices, column_quantity) else None
    return None if lot_count == int(quantities[0].text) else lot_count


def has_quantity_label(token: Token) -> bool:
    return bool(QUANTITY_WORD.search(token.line.text))


def split_trailing_quantity(title: str, prices: tuple[Decimal, ...]) -> tuple[str, int | None]:
    """Split a table row that lost its columns, such as "Booster Box 2 $10.00 $20.00"."""
    match = TRAILING_COUNT.search(title)
    if match and find_unit_price(prices, int(match[1])):
        return title[: match.start()], int(match[1])
    return title, None


def find_unit_price(prices: tuple[Decimal, ...], quantity: int | None) -> Decimal | None:
    """Return the lowest price that, times `quantity`, gives another of `prices`."""
    pairs = permutations(prices, 2)
    return min(
        (unit for unit, total in pairs if quantity and unit * quantity == total), default=None
    )


def find_labelled_unit_price(block: Block) -> Decimal | None:
    tokens = [block.head[-1], *block.details]
    texts = ["", *(token.text for token in tokens), ""]
    for token, previous_text, next_text in zip(tokens, texts, texts[2:], strict=False):
        if token.amount and (
            UNIT_PRICE_PREFIX.fullmatch(previous_text) or UNIT_PRICE_SUFFIX.match(next_text)
        ):
            return token.amount.value
    return None


def read_variant(block: Block, title: str, title_index: int) -> str:
    """Join the labelled sizes and colors or, without any, the short lines below the title."""
    values = [
        token.text for token in block.list_details(TokenType.VARIANT) if title not in token.text
    ]
    if values:
        names = [
            token.text for token in block.head[title_index + 1 :] if token.type is TokenType.NAME
        ]
        values = [*filter(is_variant, names), *values]
    else:
        last_line_index = max(token.line_index for token in block.details if is_detail(token))
        if not block.list_details(TokenType.AMOUNT):
            last_line_index += 1
        values = [
            token.text
            for token in (*block.head[title_index + 1 :], *block.details)
            if token.line_index <= last_line_index and is_unlabelled_variant(token, title)
        ]
    return " / ".join(dict.fromkeys(values))[:MAX_VARIANT_LENGTH]


def is_unlabelled_variant(token: Token, title: str) -> bool:
    if token.type is TokenType.NAME:
        is_new_text = token.text not in title or is_variant(token.text)
        return is_new_text and not PRODUCT_CODE.search(token.text)
    return not is_detail(token) and all(map(SIZE.fullmatch, token.text.split(" / ")))


def read_sku(block: Block) -> str:
    codes = (token.text for token in block.list_details(TokenType.SKU) if " " not in token.text)
    return next(codes, "")[:MAX_SKU_LENGTH]
