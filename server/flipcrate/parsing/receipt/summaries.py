"""Reads an order's cost summary: subtotal, tax, shipping, discounts, gift cards and total."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from decimal import Decimal
from itertools import product

from flipcrate.parsing.amounts import AMOUNT, ZERO, read_amount
from flipcrate.parsing.receipt.summary_rows import PRODUCT_SUFFIX, Charge, Row, list_rows
from flipcrate.parsing.receipt.tokens import Token, TokenType
from flipcrate.parsing.text import compile_pattern

# Tokens from one row's amount to the next row's label, as with "Payment method: PayPal" between.
MAX_GAP = 4
MAX_GAP_AFTER_SUBTOTAL = 7
# The most rows of one kind that are tried as alternatives.
MAX_ROW_COUNT = 20
# From the least to the most certain name for what the order cost.
TOTAL_CHARGES = (Charge.PAYMENT, Charge.TOTAL, Charge.GRAND_TOTAL)
ITEM_TOKEN_TYPES = (TokenType.QUANTITY, TokenType.SKU, TokenType.VARIANT)
STATED_TOTAL = compile_pattern(r"\b(?:order|your|a) total (?:is|was|of|comes to) ")
STATED_REFUND = compile_pattern(r"""
    \b(?:refund(?:ed)?|credited)(?: you| of| for| totaling| in the amount of)?
    \ (?=(?-i:[A-Z]{0,3}) ?[$£€\d])
    |(?=[$£€][\d.,]{1,12} (?:[a-z]+ ){0,3}(?:refund|credited))
""")


@dataclass(frozen=True, kw_only=True)
class Summary:
    subtotal: Decimal | None = None
    tax: Decimal | None = None
    shipping: Decimal | None = None
    fees: Decimal | None = None
    discount: Decimal | None = None
    discount_parts: tuple[Decimal, ...] = ()
    gift_card: Decimal | None = None
    # Before gift cards.
    total: Decimal | None = None
    refund: Decimal | None = None
    currency: str | None = None
    token_indexes: range = range(0)

    def list_discount_readings(self) -> set[Decimal]:
        """Any one discount may be the only one that applies, or be included in another figure."""
        parts = {ZERO, *self.discount_parts}
        return parts | {sum(self.discount_parts) - part for part in parts}

    def list_adjustments(self) -> set[Decimal]:
        """Return what the total may add to the lines, whose prices can include tax or discounts."""
        charges = (self.shipping or ZERO) + (self.fees or ZERO)
        options = product({self.tax or ZERO, ZERO}, self.list_discount_readings())
        return {charges + tax - discount for tax, discount in options}

    def explains_total(self, total: Decimal | None) -> bool:
        if total is None or self.subtotal is None:
            return False
        return total - self.subtotal in self.list_adjustments()


def read_summary(tokens: Sequence[Token]) -> Summary:
    rows = list(list_rows(tokens))
    table = max(reversed(group_tables(rows, tokens)), key=rank_table, default=[])
    total_rows = list_totals(table) or list_totals(rows)
    readings = [(explain_total(table, total_row), total_row) for total_row in total_rows]
    summary = max(readings, key=rank_reading)[0] if readings else summarize_table(table, None)
    stated_total = find_stated_amount(tokens, STATED_TOTAL) if summary.total is None else None
    return replace(
        summary,
        total=stated_total or summary.total,
        refund=find_refund(rows, tokens),
    )


def find_refund(rows: list[Row], tokens: Sequence[Token]) -> Decimal | None:
    """A refund can be printed per line, per payment method and in all: the largest is the sum."""
    return max(list_values(rows, Charge.REFUND), default=None) or find_stated_amount(
        tokens, STATED_REFUND
    )


def find_stated_amount(tokens: Sequence[Token], statement: re.Pattern[str]) -> Decimal | None:
    """Find an amount inside a sentence. A match of `statement` ends where the amount starts."""
    for token in tokens:
        statement_match = statement.search(token.text)
        if statement_match and (match := AMOUNT.match(token.text, statement_match.end())):
            return read_amount(match).value
    return None


def list_totals(rows: list[Row]) -> list[Row]:
    return [row for row in rows if row.charge in TOTAL_CHARGES][:MAX_ROW_COUNT]


def group_tables(rows: list[Row], tokens: Sequence[Token]) -> list[list[Row]]:
    tables: list[list[Row]] = []
    for row in rows:
        if tables and continues_table(tables[-1], row, tokens):
            tables[-1].append(row)
        elif starts_table(row, tokens):
            tables.append([row])
    return tables


def starts_table(row: Row, tokens: Sequence[Token]) -> bool:
    label, amount = tokens[row.label_index], tokens[row.amount_index]
    # Outside a table, "Nintendo Gift Card" is a product, and "Free delivery" a remark below one.
    is_label = label.type is TokenType.NOTE and label.line.shared_depth <= amount.line.shared_depth
    is_certain = row.charge in (Charge.SUBTOTAL, *TOTAL_CHARGES) or row.amount.is_negative
    # A "Gift card" that starts the table may be the last item, unless it leaves nothing to pay.
    next_row = tokens[row.amount_index + 1 : row.amount_index + 3]
    leaves_zero = any(token.amount and not token.amount.value for token in next_row)
    is_likely = is_label and (leaves_zero or not PRODUCT_SUFFIX.search(label.text))
    return row.charge is not Charge.UNKNOWN and (is_certain or is_likely)


def continues_table(table: list[Row], row: Row, tokens: Sequence[Token]) -> bool:
    gap = tokens[table[-1].amount_index + 1 : row.label_index + 1]
    # Rows before a subtotal belong to the last item, except for an order discount.
    if row.charge is Charge.SUBTOTAL:
        is_adjacent = not any(token.amount for token in gap)
        return is_adjacent and get_effective_charge(table[-1]) is Charge.DISCOUNT
    has_subtotal = any(table_row.charge is Charge.SUBTOTAL for table_row in table)
    if row.charge is Charge.UNKNOWN and not (has_subtotal or row.amount.is_negative):
        return False
    is_near = len(gap) <= (MAX_GAP_AFTER_SUBTOTAL if has_subtotal else MAX_GAP)
    return is_near and not any(token.type in ITEM_TOKEN_TYPES for token in gap)


def rank_table(table: list[Row]) -> tuple[int, bool, bool]:
    charges = {row.charge for row in table} - {Charge.UNKNOWN, Charge.INFORMATION}
    return len(charges), Charge.GRAND_TOTAL in charges, Charge.TOTAL in charges


def rank_reading(reading: tuple[Summary, Row]) -> tuple[bool, bool, int]:
    summary, total_row = reading
    is_explained = summary.explains_total(summary.total)
    # A running total above the tax and shipping rows adds up too.
    includes_charges = is_explained and bool(summary.tax or summary.shipping)
    return is_explained, includes_charges, TOTAL_CHARGES.index(total_row.charge)


def explain_total(table: list[Row], total_row: Row) -> Summary:
    """Summarize the first reading of `table` that adds up to `total_row`, else the literal one."""
    summaries = (summarize_table(rows, total_row) for rows in list_table_readings(table, total_row))
    explained_summaries = (
        summary for summary in summaries if summary.explains_total(summary.total)
    )
    return next(explained_summaries, None) or summarize_table(table, total_row)


def list_table_readings(table: list[Row], total_row: Row) -> Iterator[list[Row]]:
    yield table
    if len(table) > MAX_ROW_COUNT:
        return
    for index, row in enumerate(table):
        if row is not total_row and (alternative := reinterpret_row(row, table[index + 1 :])):
            yield [*table[:index], alternative, *table[index + 1 :]]


def reinterpret_row(row: Row, next_rows: list[Row]) -> Row | None:
    """A discount can lack its minus sign, and a subtotal can be labelled "Order total"."""
    if row.charge is Charge.UNKNOWN:
        return replace(row, charge=Charge.DISCOUNT)
    precedes_charge = any(
        next_row.charge in (Charge.TAX, Charge.SHIPPING) for next_row in next_rows
    )
    is_subtotal = row.charge in TOTAL_CHARGES and precedes_charge
    return replace(row, charge=Charge.SUBTOTAL) if is_subtotal else None


def summarize_table(table: list[Row], total_row: Row | None) -> Summary:
    # Rows below the total describe the payment, unless the total heads the table.
    charge_rows = table[: table.index(total_row)] if total_row in table[1:] else table
    subtotals = [row.amount.value for row in charge_rows if row.charge is Charge.SUBTOTAL]
    deducted_gift_card = sum_rows(charge_rows, Charge.GIFT_CARD)
    summary = Summary(
        subtotal=subtotals[0] if subtotals else None,
        tax=sum_rows(charge_rows, Charge.TAX),
        shipping=sum_rows(charge_rows, Charge.SHIPPING),
        fees=sum_rows(charge_rows, Charge.FEE),
        discount=sum_rows(charge_rows, Charge.DISCOUNT),
        discount_parts=tuple(list_values(charge_rows, Charge.DISCOUNT)[:MAX_ROW_COUNT]),
        gift_card=deducted_gift_card or sum_rows(table, Charge.GIFT_CARD),
        total=total_row.amount.value if total_row else None,
        currency=total_row.amount.currency if total_row else None,
        token_indexes=get_token_indexes(table),
    )
    return restore_gift_card(summary) if deducted_gift_card else summary


def get_token_indexes(table: list[Row]) -> range:
    return range(table[0].label_index, table[-1].amount_index + 1) if table else range(0)


def restore_gift_card(summary: Summary) -> Summary:
    """A gift card pays for an order without making it cheaper, so the total must include it."""
    if summary.total is None or summary.gift_card is None:
        return summary
    full_total = summary.total + summary.gift_card
    was_deducted = not summary.total or summary.explains_total(full_total)
    return replace(summary, total=full_total) if was_deducted else summary


def list_values(rows: list[Row], charge: Charge) -> list[Decimal]:
    return [row.amount.value for row in rows if get_effective_charge(row) is charge]


def sum_rows(rows: list[Row], charge: Charge) -> Decimal | None:
    values = list_values(rows, charge)
    if not values:
        return None
    # A table can print both a sum and its parts, or a discount and then its code.
    can_restate = len(values) > 2 or charge is Charge.DISCOUNT
    return max(values) if can_restate and 2 * max(values) == sum(values) else sum(values, ZERO)


def get_effective_charge(row: Row) -> Charge:
    if row.amount.is_negative and row.charge in (Charge.UNKNOWN, Charge.SHIPPING, Charge.FEE):
        return Charge.DISCOUNT
    return Charge.FEE if row.charge is Charge.UNKNOWN else row.charge
