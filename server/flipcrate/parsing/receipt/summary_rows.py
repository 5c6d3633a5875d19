"""Pairs the labels of a cost summary with their amounts."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from enum import Enum, auto
from itertools import groupby

from flipcrate.parsing.amounts import FREE, ZERO, Amount
from flipcrate.parsing.receipt.tokens import Token, TokenType
from flipcrate.parsing.receipt.wording import list_words
from flipcrate.parsing.text import compile_pattern

MAX_LABEL_LENGTH = 70
# A remark such as "(3 items)" or "Based on 11364" can separate a label from its amount.
MAX_REMARK_COUNT = 2


class Charge(Enum):
    SUBTOTAL = auto()
    TAX = auto()
    SHIPPING = auto()
    FEE = auto()
    DISCOUNT = auto()
    GIFT_CARD = auto()
    GRAND_TOTAL = auto()
    TOTAL = auto()
    PAYMENT = auto()
    REFUND = auto()
    # A figure that repeats or previews others, such as "Total before tax".
    INFORMATION = auto()
    UNKNOWN = auto()


# The first match decides. Labels are reduced to their lower-case words, without parentheses.
CHARGE_LABELS = {
    Charge.INFORMATION: r"""
        ^(?:grand |order )?total (?:before|exc|net)|remaining|^you sa|^(?:includes|including)\b
    """,
    Charge.REFUND: r"""
        ^(?:(?:total|estimated|amount|your) )*refund(?:ed)?(?: total| amount| issued)?(?:$| to\b)
        |^order \w+ refunded$
    """,
    Charge.GIFT_CARD: r"gift ?(?:card|certificate)|shop card|(?:store|merchandise|account) credit",
    Charge.SUBTOTAL: r"""
        \bsub ?total|^(?:items?|merchandise|products?|goods|cart|basket) (?:total|value)$
        |^(?:total )?(?:items|merchandise|products)$|^order value$
    """,
    Charge.GRAND_TOTAL: r"""
        ^(?:(?:your|estimated|est|new|final) )?(?:(?:grand|order|purchase|invoice) total
        |total (?:for (?:this )?)?(?:order|purchase|transaction)|order amount)
        (?: amount| value| cost| is| inc\w* \w+)?$
    """,
    Charge.TOTAL: r"""
        ^(?:(?:your|estimated|est|new|final|shipment) )?total
        (?: amount| cost| price| due| is| to pay| gross| [a-z]{2}[dpr]| (?:inc\w*|with) .*)?$
        |^gesamt(?:summe|betrag)?$
    """,
    Charge.PAYMENT: r"""
        ^(?:(?:total|amount) )+(?:paid|charge[ds]?|billed|due|payment|payable)\b|^you pa(?:y|id)$
        |^payment (?:total|amount)$|^balance due$|^(?:paid|charged)\b
    """,
    Charge.DISCOUNT: r"discount|saving|coupon|promo|voucher|reward|\bapplied\b",
    Charge.TAX: r"\b(?:tax|taxes|vat|[ghpq]st|duty|duties)\b",
    Charge.SHIPPING: r"\b(?:shipping|delivery|postage|freight|handling)\b",
    Charge.FEE: r"\b(?:fees?|surcharge|tip)\b",
}
CHARGE_PATTERNS = {charge: compile_pattern(label) for charge, label in CHARGE_LABELS.items()}
# Tells "Total 90" and "Promo Card" from the charges "Total" and "Promo".
PRODUCT_SUFFIX = compile_pattern(r" (?:\d{1,4}|cards?)$")
PARENTHESES = compile_pattern(r"\((?!exc)[^()]*\)")


@dataclass(frozen=True)
class Row:
    charge: Charge
    amount: Amount
    # Token indexes.
    label_index: int
    amount_index: int


def classify_label(token: Token) -> Charge:
    if token.type not in (TokenType.NAME, TokenType.NOTE) or len(token.text) > MAX_LABEL_LENGTH:
        return Charge.UNKNOWN
    label = normalize_label(token.text)
    charges = (charge for charge, pattern in CHARGE_PATTERNS.items() if pattern.search(label))
    return next(charges, Charge.UNKNOWN)


def normalize_label(text: str) -> str:
    return " ".join(
        list_words(PARENTHESES.sub("", text.replace("(s)", "s").replace("S&H", "shipping")))
    )


def get_amount(token: Token) -> Amount | None:
    return Amount(ZERO) if FREE.fullmatch(token.text) else token.amount


def list_rows(tokens: Sequence[Token]) -> Iterator[Row]:
    amounts = {index: amount for index, token in enumerate(tokens) if (amount := get_amount(token))}
    text_indexes: list[int] = []
    for is_amount, group in groupby(range(len(tokens)), key=amounts.__contains__):
        indexes = list(group)
        if not is_amount:
            text_indexes = indexes
        elif text_indexes:
            label_indexes = find_stacked_labels(tokens, text_indexes, len(indexes))
            label_indexes = label_indexes or [find_nearest_label(tokens, text_indexes)]
            for label_index, amount_index in zip(label_indexes, indexes, strict=False):
                charge = classify_label(tokens[label_index])
                is_waived = charge is Charge.SHIPPING and precedes_zero(tokens, amount_index)
                paid_index = amount_index + is_waived
                yield Row(charge, amounts[paid_index], label_index, paid_index)


def precedes_zero(tokens: Sequence[Token], index: int) -> bool:
    """Return whether tokens[index] is the first amount of a line such as "$6.95 FREE"."""
    return any(
        token.line is tokens[index].line and (amount := get_amount(token)) and not amount.value
        for token in tokens[index + 1 : index + 2]
    )


def find_stacked_labels(
    tokens: Sequence[Token], text_indexes: list[int], amount_count: int
) -> list[int]:
    """Find the labels of a table that has them all in one cell, and their amounts in the next."""
    if amount_count == 1:
        return []
    indexes = [index for index in text_indexes if normalize_label(tokens[index].text)]
    indexes = indexes[-amount_count:]
    known_count = sum(classify_label(tokens[index]) is not Charge.UNKNOWN for index in indexes)
    is_table = len(indexes) == amount_count and known_count >= max(2, amount_count - 1)
    return indexes if is_table else []


def find_nearest_label(tokens: Sequence[Token], text_indexes: list[int]) -> int:
    amount_line = tokens[text_indexes[-1] + 1].line
    for index in reversed(text_indexes[-1 - MAX_REMARK_COUNT :]):
        token = tokens[index]
        charge = classify_label(token)
        if charge not in (Charge.UNKNOWN, Charge.INFORMATION):
            return index
        is_remark = token.type is TokenType.NOTE or charge is Charge.INFORMATION
        is_in_label_cell = token.line.shared_depth > amount_line.shared_depth
        if not is_remark and not is_in_label_cell:
            break
    return text_indexes[-1]
