"""Chooses an item's title among the lines of text that precede its details."""

from collections.abc import Sequence

from flipcrate.parsing.receipt.tokens import Token, TokenType
from flipcrate.parsing.receipt.wording import MAX_TITLE_LENGTH, is_sentence, is_variant, list_words
from flipcrate.parsing.text import compile_pattern

ORDER_WORDING = compile_pattern(r"\b(?:order|tracking|items|qty|quantity|description|total)\b")
ELLIPSES = ("...", "…")
MAX_CANDIDATE_COUNT = 6
# More words than this make a line no more likely to be the title.
TYPICAL_TITLE_WORD_COUNT = 5


def find_title_index(head: Sequence[Token], first_detail: Token) -> int:
    """Return the index of the title in `head`, which holds at least one NAME token."""
    indexes = [index for index, token in enumerate(head) if token.type is TokenType.NAME]
    indexes = [index for index in indexes if not is_variant(head[index].text)] or indexes
    nearest_index = indexes[-1]
    if head[nearest_index].line is first_detail.line:
        return nearest_index
    # The item's container is the smallest one around its first detail and the nearest name.
    depths = [token.line.shared_depth for token in (*head, first_detail)]
    container_depth = min(depths[nearest_index + 1 :])
    start = nearest_index
    while start > 0 and depths[start] >= container_depth and is_part_of_item(head[start - 1]):
        start -= 1
    candidates = [
        index
        for index in indexes[-MAX_CANDIDATE_COUNT:]
        if index >= start or head[index].line.matches_image
    ]
    scores = {index: score_title(head[index], index - 1 not in candidates) for index in candidates}
    return max(reversed(candidates), key=scores.__getitem__)


def is_part_of_item(token: Token) -> bool:
    return token.type is not TokenType.NOTE or not (
        is_sentence(token.text) or ORDER_WORDING.search(token.text)
    )


def score_title(token: Token, is_first: bool) -> float:
    line = token.line
    word_count = min(len(token.text.split()), TYPICAL_TITLE_WORD_COUNT)
    is_single_word = len(list_words(token.text)) < 2
    emphasis = 2 * line.is_link + 1.5 * line.is_bold + 1.5 * is_first
    return 10 * line.matches_image + word_count + emphasis - 2 * is_single_word


def read_title(head: Sequence[Token], title_index: int) -> str:
    """Return the whole title: unwrapped in plain text, and completed from its image in HTML."""
    start = end = title_index
    while start > 0 and is_wrapped(head[start - 1], head[start]):
        start -= 1
    while end + 1 < len(head) and is_wrapped(head[end], head[end + 1]):
        end += 1
    token = head[title_index]
    if token.text.endswith(ELLIPSES) and token.line.matches_image:
        return str(token.line.image_text)[:MAX_TITLE_LENGTH]
    return " ".join(part.text for part in head[start : end + 1])[:MAX_TITLE_LENGTH]


def is_wrapped(token: Token, next_token: Token) -> bool:
    return (
        next_token.line.is_continuation
        and token.type is next_token.type is TokenType.NAME
        and next_token.text not in token.text
        and (token.text.count("(") > token.text.count(")") or not is_variant(next_token.text))
    )
