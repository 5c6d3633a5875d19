"""Recognizes, by its position in a row, a title that reads like receipt text: "Charge 6"."""

from dataclasses import replace
from itertools import takewhile

from flipcrate.parsing.receipt.blocks import is_quantity
from flipcrate.parsing.receipt.sections import match_heading
from flipcrate.parsing.receipt.summary_rows import PRODUCT_SUFFIX, Charge, classify_label
from flipcrate.parsing.receipt.titles import is_part_of_item
from flipcrate.parsing.receipt.tokens import COLUMN_HEADING, Token, TokenType
from flipcrate.parsing.receipt.wording import ORDER_FIELD, PERSONAL_WORD, is_variant, list_words
from flipcrate.parsing.text import compile_pattern

# The most tokens between an item's title and its quantity.
MAX_TITLE_DISTANCE = 12
LABEL_OR_STATUS = compile_pattern(rf"""
    ^(?:{ORDER_FIELD})|:$|\b(?:items?|qty|quantity|price|size|details|stock|sold|ships?|arriv\w+
    |deliver\w*|pick ?up|(?:order|backorder|shipp|cancell?|refund|return|fulfill)ed)\b
""")


def mark_row_titles(tokens: list[Token]) -> list[Token]:
    """Retype as NAME each NOTE that starts the row of a quantity that no other name claims."""
    marked_tokens = list(tokens)
    previous_quantity_index = -1
    for index in range(len(tokens)):
        if not is_item_quantity(tokens, index):
            continue
        start = max(previous_quantity_index + 1, index - MAX_TITLE_DISTANCE)
        previous_quantity_index = index
        title_index = find_row_start(tokens, start, index)
        if title_index is None or not can_be_row_title(title := tokens[title_index]):
            continue
        if title.line.image_text == title.text or not ends_inside_item(tokens[start:title_index]):
            marked_tokens[title_index] = replace(title, type=TokenType.NAME)
    return marked_tokens


def is_item_quantity(tokens: list[Token], index: int) -> bool:
    """An unlabelled number counts only beside a price."""
    if not is_quantity(tokens[index]):
        return False
    has_price = any(token.amount for token in tokens[max(index - 1, 0) : index + 2])
    return has_price or tokens[index].type is TokenType.QUANTITY


def find_row_start(tokens: list[Token], start: int, quantity_index: int) -> int | None:
    """Return the index of the NOTE that starts a container with the quantity and no name."""
    quantity_line = tokens[quantity_index].line
    depth = quantity_line.shared_depth
    for index in reversed(range(start, quantity_index)):
        token = tokens[index]
        if token.type is TokenType.NAME and not is_variant(token.text):
            return None
        starts_container = token.line is quantity_line or token.line.shared_depth < depth
        if starts_container and token.type is TokenType.NOTE:
            return index
        depth = min(depth, token.line.shared_depth)
    return None


def can_be_row_title(token: Token) -> bool:
    text = token.text
    if " " not in text or not list_words(text) or match_heading(text):
        return False
    if LABEL_OR_STATUS.search(text) or COLUMN_HEADING.fullmatch(text) or PERSONAL_WORD.search(text):
        return False
    return classify_label(token) is Charge.UNKNOWN or bool(PRODUCT_SUFFIX.search(text))


def ends_inside_item(tokens: list[Token]) -> bool:
    """Return whether `tokens` end inside an item that has a name and no quantity yet."""
    item_tokens = takewhile(is_part_of_item, reversed(tokens))
    return any(token.type is TokenType.NAME and not is_variant(token.text) for token in item_tokens)
