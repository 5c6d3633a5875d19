"""Groups tokens into blocks: text that may name a product, and the details printed after it."""

from bisect import bisect
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field, replace
from itertools import pairwise, zip_longest

from flipcrate.parsing.receipt.sections import CANCELED_STATUS, ITEMS, Section, get_next_section
from flipcrate.parsing.receipt.summary_rows import Charge, classify_label
from flipcrate.parsing.receipt.tokens import COLUMN_HEADING, Token, TokenType
from flipcrate.parsing.receipt.wording import can_be_itemized_title
from flipcrate.parsing.text import compile_pattern

MAX_CONSECUTIVE_NOTES = 5
# One nested table: table, tbody, tr and td.
MAX_DEPTH_DIFFERENCE = 4
TEXT_TYPES = (TokenType.NAME, TokenType.NOTE)
# An item's own "Total" or "Refunded" is its price. Its shipping or discount is not.
PRICE_CHARGES = (Charge.UNKNOWN, Charge.SUBTOTAL, Charge.TOTAL, Charge.REFUND)
ITEM_COLUMN = compile_pattern(ITEMS)
OTHER_COLUMN = compile_pattern(rf"{COLUMN_HEADING.pattern}|ordered|shipped")
BARE_SKU = compile_pattern(r"[a-z]{2,4}-?\d{5,}")
OTHER_PRICE_LABEL = compile_pattern(r"""
    (?:was|reg\.?|regular(?:ly)?|list|msrp|rrp|orig\.?|original(?:ly)?|retail|typical
    |(?:you )?saved?|comp(?:\.|are|arable)? (?:at|value))(?: price)?:?
""")


@dataclass
class Block:
    section: Section
    # The tokens before the first detail, among which is the title.
    head: list[Token] = field(default_factory=list)
    # The first detail and every token after it.
    details: list[Token] = field(default_factory=list)

    def list_details(self, token_type: TokenType) -> list[Token]:
        return [token for token in self.details if token.type is token_type]

    def list_detail_types(self) -> set[TokenType]:
        return {token.type for token in self.details if is_detail(token)}


def is_detail(token: Token) -> bool:
    if token.type is TokenType.NUMBER:
        return token.line.is_next_cell
    return token.type not in TEXT_TYPES


def is_quantity(token: Token) -> bool:
    return token.type is TokenType.QUANTITY or (token.type is TokenType.NUMBER and is_detail(token))


def list_blocks(tokens: Sequence[Token], summary_indexes: range) -> list[Block]:
    blocks = []
    for section, run in split_runs(tokens, summary_indexes):
        item_tokens = move_leading_quantities(remove_other_amounts(run))
        run_blocks = merge_split_blocks(split_blocks(item_tokens, section))
        mark_canceled_blocks(run_blocks, run)
        blocks += run_blocks
    return blocks


def split_runs(
    tokens: Sequence[Token], summary_indexes: range
) -> Iterator[tuple[Section, list[Token]]]:
    """Split at whatever no item spans: a heading, an address, the summary or a passage of notes."""
    section = Section.UNTITLED
    run: list[Token] = []
    note_count = 0
    for index, token in enumerate(tokens):
        heading = find_heading(section, tokens, index) if token.type in TEXT_TYPES else None
        note_count = note_count + 1 if token.type is TokenType.NOTE else 0
        if index not in summary_indexes and is_itemized_title(tokens, index):
            run.append(replace(token, type=TokenType.NAME))
        elif heading or token.type is TokenType.ADDRESS or index in summary_indexes:
            yield section, run
            section, run = heading or section, []
        elif note_count > MAX_CONSECUTIVE_NOTES:
            yield section, run
            run = [token]
        else:
            run.append(token)
    yield section, run


def find_heading(section: Section, tokens: Sequence[Token], index: int) -> Section | None:
    """A heading can also be the two cells of a header row, as in "Product | Canceled"."""
    token, previous_token = tokens[index], tokens[max(index - 1, 0)]
    ends_row = not any(cell.line.is_next_cell for cell in tokens[index + 1 : index + 2])
    if token.line.is_next_cell and ends_row and ITEM_COLUMN.fullmatch(previous_token.text):
        return get_next_section(section, f"{previous_token.text} {token.text}")
    return get_next_section(section, token.text)


def is_itemized_title(tokens: Sequence[Token], index: int) -> bool:
    """Return whether tokens[index] is text that starts a container and has a quantity next."""
    if index + 1 == len(tokens) or tokens[index].type not in (*TEXT_TYPES, TokenType.ADDRESS):
        return False
    token, next_token = tokens[index : index + 2]
    line, next_line = token.line, next_token.line
    is_nested = line is next_line or line.shared_depth < next_line.shared_depth
    return is_quantity(next_token) and is_nested and can_be_itemized_title(token.text)


def remove_other_amounts(run: list[Token]) -> list[Token]:
    """Remove list prices, savings and charges, together with their labels."""
    kept_tokens: list[Token] = []
    for token in run:
        label = kept_tokens[-1] if kept_tokens else None
        if not token.amount or not label:
            kept_tokens.append(token)
        elif labels_other_amount(label, token):
            kept_tokens.pop()
        elif not token.amount.is_negative:
            kept_tokens.append(token)
        elif label.line is token.line and label.type in TEXT_TYPES:
            kept_tokens.pop()
    return kept_tokens


def labels_other_amount(label: Token, amount: Token) -> bool:
    if OTHER_PRICE_LABEL.fullmatch(label.text):
        return True
    # "Free shipping" below a title labels nothing, even though the item's price comes next.
    is_paired = (
        label.line is amount.line
        or label.text.endswith(":")
        or amount.line.shared_depth > label.line.shared_depth
    )
    return is_paired and label.type is TokenType.NOTE and classify_label(label) not in PRICE_CHARGES


def move_leading_quantities(run: list[Token]) -> list[Token]:
    """Move a quantity that is printed between an item's image and its title behind the title."""
    tokens = list(run)
    for index, (token, next_token) in enumerate(pairwise(run)):
        follows_image = token.type is TokenType.QUANTITY and token.line.image_text is not None
        is_alone = index == 0 or run[index - 1].line is not token.line
        if follows_image and is_alone and next_token.type is TokenType.NAME:
            tokens[index : index + 2] = next_token, token
    return tokens


def split_blocks(run: list[Token], section: Section) -> list[Block]:
    blocks = [Block(section)]
    for index, token in enumerate(run):
        is_new_name = token.type is TokenType.NAME and not is_subtitle(blocks[-1], run, index)
        if blocks[-1].details and (is_new_name or starts_row(run, index)):
            blocks.append(Block(section))
        block = blocks[-1]
        (block.details if block.details or is_detail(token) else block.head).append(token)
    return [
        block
        for block in blocks
        if block.details and any(token.type is TokenType.NAME for token in block.head)
    ]


def is_subtitle(block: Block, run: list[Token], index: int) -> bool:
    """Return whether run[index] is a whole line nested below a line such as "Title x 2"."""
    if not block.head or [token.type for token in block.details] != [TokenType.QUANTITY]:
        return False
    title_line, line = block.head[-1].line, run[index].line
    is_whole_line = all(token.line is not line for token in run[index + 1 : index + 2])
    is_nested = line.shared_depth > title_line.shared_depth
    return block.details[0].line is title_line and is_whole_line and is_nested


def starts_row(run: list[Token], index: int) -> bool:
    """Return whether run[index] is a quantity in the column before the title."""
    token, next_tokens = run[index], run[index + 1 : index + 2]
    return (
        token.type is TokenType.NUMBER
        and not token.line.is_next_cell
        and any(
            next_token.type is TokenType.NAME and next_token.line.is_next_cell
            for next_token in next_tokens
        )
    )


def merge_split_blocks(blocks: list[Block]) -> list[Block]:
    """Rejoin an item that unlabelled text, such as a color between price and quantity, split."""
    merged_blocks: list[Block] = []
    for block in blocks:
        if merged_blocks and continues_block(merged_blocks[-1], block):
            merged_blocks[-1].details += block.head + block.details
        else:
            merged_blocks.append(block)
    return merged_blocks


def continues_block(previous: Block, block: Block) -> bool:
    has_own_image = any(token.line.matches_image for token in block.head)
    if has_own_image or len(block.head) > MAX_CONSECUTIVE_NOTES:
        return False
    if {token.text for token in previous.head} & {token.text for token in block.head}:
        return False
    # An unlabelled SKU can separate the line total from the quantity and unit price.
    if all(BARE_SKU.fullmatch(token.text) for token in block.head):
        return not previous.list_details(TokenType.QUANTITY)
    inner_depth = min(token.line.shared_depth for token in previous.details if is_detail(token))
    is_in_same_container = block.head[0].line.shared_depth >= inner_depth - MAX_DEPTH_DIFFERENCE
    return is_in_same_container and not previous.list_detail_types() & block.list_detail_types()


def is_canceled_status(run: list[Token], index: int) -> bool:
    """The "Canceled" of "Ordered | Canceled" heads a column and marks no item."""
    token = run[index]
    if token.type is not TokenType.NOTE or not CANCELED_STATUS.fullmatch(token.text):
        return False
    return not (index and token.line.is_next_cell and OTHER_COLUMN.fullmatch(run[index - 1].text))


def mark_canceled_blocks(blocks: list[Block], run: list[Token]) -> None:
    """Apply each "Canceled" status to the item before or after it, whichever it is nested with."""
    detail_line_indexes = [block.details[0].line_index for block in blocks]
    for index, (token, next_token) in enumerate(zip_longest(run, run[1:])):
        if not is_canceled_status(run, index):
            continue
        next_index = bisect(detail_line_indexes, token.line_index)
        has_next_block = next_index < len(blocks)
        is_nested_with_next = (
            next_token
            and not is_detail(next_token)
            and next_token.line.shared_depth >= token.line.shared_depth
        )
        if has_next_block and (is_nested_with_next or token in blocks[next_index].head):
            blocks[next_index].section = Section.CANCELED
        elif next_index:
            blocks[next_index - 1].section = Section.CANCELED
