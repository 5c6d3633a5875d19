"""Assembles the orders of an email from its order numbers, listings and cost summaries."""

from bisect import bisect_right
from dataclasses import dataclass, replace
from decimal import Decimal
from itertools import pairwise

from flipcrate.parsing.body.layout import Layout
from flipcrate.parsing.order_numbers import OrderMention, normalize_order_number
from flipcrate.parsing.receipt.blocks import OTHER_PRICE_LABEL, list_blocks
from flipcrate.parsing.receipt.listings import Listing, read_listing
from flipcrate.parsing.receipt.reconciliation import (
    Reconciliation,
    reconcile_items,
    select_likely_listings,
    sum_items,
)
from flipcrate.parsing.receipt.row_titles import mark_row_titles
from flipcrate.parsing.receipt.sections import Section
from flipcrate.parsing.receipt.summaries import Summary, read_summary
from flipcrate.parsing.receipt.tokens import Token, split_tokens
from flipcrate.parsing.results import EmailKind, ParsedOrder
from flipcrate.parsing.schema_org import MarkupOrder
from flipcrate.parsing.text import compile_pattern

# A subject truncates a long title.
SUBJECT_TITLE_LENGTH = 15
CREDIT_NOTE = compile_pattern(r"\bcredit (?:memo|note|slip)\b")


@dataclass(frozen=True, kw_only=True)
class OrderContext:
    kind: EmailKind
    subject: str
    # True if the email says that it cancels only some of the order's lines.
    is_partial: bool
    # The currency of an amount that names none.
    default_currency: str
    prints_unit_prices: bool
    # By normalized order number.
    markup_orders: dict[str, MarkupOrder]


def extract_orders(
    layout: Layout, mentions: list[OrderMention], context: OrderContext
) -> tuple[ParsedOrder, ...]:
    order_numbers = {mention.order_number for mention in mentions}
    if not order_numbers:
        return ()
    tokens = mark_row_titles(split_tokens(layout.lines))
    if len(order_numbers) == 1:
        return (read_order(mentions[0].order_number, tokens, context),)
    summary = read_summary(tokens)
    starts = find_order_starts(mentions, select_likely_listings(read_listings(tokens, summary)))
    orders = read_each_order(tokens, starts, context)
    if sum(order.total is not None for order in orders) != 1:
        return orders
    item_tokens = [
        token for index, token in enumerate(tokens) if index not in summary.token_indexes
    ]
    return divide_shared_total(read_each_order(item_tokens, starts, context), summary)


def find_order_starts(mentions: list[OrderMention], listings: list[Listing]) -> list[OrderMention]:
    """Move each mention up to its item's title, if the email prints numbers below their items."""
    title_indexes = [listing.line_index for listing in listings]
    if not title_indexes or mentions[0].line_index <= title_indexes[0]:
        return mentions
    return [
        OrderMention(order_number, title_indexes[bisect_right(title_indexes, line_index) - 1])
        for order_number, line_index in mentions
    ]


def read_each_order(
    tokens: list[Token], starts: list[OrderMention], context: OrderContext
) -> tuple[ParsedOrder, ...]:
    tokens_by_number: dict[str, list[Token]] = {start.order_number: [] for start in starts}
    start_indexes = [start.line_index for start in starts]
    for token in tokens:
        start = starts[max(bisect_right(start_indexes, token.line_index) - 1, 0)]
        tokens_by_number[start.order_number].append(token)
    return tuple(
        read_order(number, order_tokens, context)
        for number, order_tokens in tokens_by_number.items()
    )


def divide_shared_total(
    orders: tuple[ParsedOrder, ...], summary: Summary
) -> tuple[ParsedOrder, ...]:
    """Each order's part of one payment is certain only if nothing was added to the lines."""
    line_sums = [sum_items(order.items) for order in orders]
    if not all(line_sums) or sum(line_sums) != summary.total:
        return orders
    return tuple(
        replace(order, total=line_sum, subtotal=line_sum, needs_review=False)
        for order, line_sum in zip(orders, line_sums, strict=True)
    )


def read_listings(tokens: list[Token], summary: Summary) -> list[Listing]:
    listings = map(read_listing, list_blocks(tokens, summary.token_indexes))
    # No advertisement has a quantity, so a quantity outweighs a heading such as "Top picks".
    return [
        listing
        for listing in listings
        if listing.section is not Section.RECOMMENDED or listing.quantity
    ]


def split_listings(listings: list[Listing], kind: EmailKind) -> tuple[list[Listing], list[Listing]]:
    """Return the listings that an email of `kind` is about, and its other, canceled listings."""
    canceled = [listing for listing in listings if listing.section is Section.CANCELED]
    active = [listing for listing in listings if listing.section is not Section.CANCELED]
    if kind is not EmailKind.ORDER:
        active = [listing for listing in active if listing.section is not Section.REMAINING]
    if kind in (EmailKind.CANCEL, EmailKind.REFUND):
        return canceled or active, []
    return [listing for listing in active if listing.quantity != 0], canceled


def read_order(order_number: str, tokens: list[Token], context: OrderContext) -> ParsedOrder:
    summary = read_summary(tokens)
    markup = context.markup_orders.get(normalize_order_number(order_number))
    if markup:
        summary = apply_markup(summary, markup)
    listings, canceled_listings = split_listings(read_listings(tokens, summary), context.kind)
    if context.kind is EmailKind.ORDER:
        listings = price_only_listing(listings, summary)
    elif context.kind is EmailKind.REFUND and restates_order(summary):
        listings = [listing for listing in listings if listing.section is Section.CANCELED]
    reconciliation = reconcile_listings(listings, tokens, summary, context)
    # The markup of later emails repeats the whole order, whichever lines they ship or cancel.
    if markup and markup.listings and context.kind is EmailKind.ORDER:
        reconciliation = prefer_markup_items(reconciliation, markup, summary)
    items, is_consistent = reconciliation
    canceled_items, _ = reconcile_items(canceled_listings, Summary(), context.prints_unit_prices)
    # An unexplained total of zero was paid with a gift card or points that the email omits.
    total = summary.total if summary.total or summary.explains_total(summary.total) else None
    is_total_explained = summary.subtotal is None or summary.explains_total(total)
    is_certain = is_consistent and total is not None and is_total_explained
    needs_review_by_kind = {
        EmailKind.ORDER: not is_certain,
        EmailKind.CANCEL: context.is_partial and not items,
    }
    return ParsedOrder(
        order_number=order_number,
        items=items,
        canceled_items=canceled_items,
        total=total,
        currency=summary.currency or find_currency(tokens, context.default_currency),
        subtotal=summary.subtotal,
        tax=summary.tax,
        shipping=summary.shipping,
        discount=summary.discount,
        gift_card=summary.gift_card,
        refund_amount=get_refund_amount(summary, context),
        needs_review=needs_review_by_kind.get(context.kind, False),
    )


def reconcile_listings(
    listings: list[Listing], tokens: list[Token], summary: Summary, context: OrderContext
) -> Reconciliation:
    amounts = list_amounts(tokens[: summary.token_indexes.start or None])
    reconciliation = reconcile_items(listings, summary, context.prints_unit_prices, amounts)
    if reconciliation.is_consistent or context.kind is not EmailKind.CANCEL or context.is_partial:
        return reconciliation
    # An item limits a whole cancellation to that line, so an image and a price do not suffice.
    canceled_listings = [
        listing
        for listing in listings
        if listing.is_itemized
        or listing.section is Section.CANCELED
        or listing.title[:SUBJECT_TITLE_LENGTH] in context.subject
    ]
    return reconcile_items(canceled_listings, summary, context.prints_unit_prices, amounts)


def list_amounts(tokens: list[Token]) -> list[Decimal]:
    """Return the amounts that could be a line's price, unlike list prices and savings."""
    return [
        token.amount.value
        for label, token in pairwise(tokens)
        if token.amount
        and not token.amount.is_negative
        and not OTHER_PRICE_LABEL.fullmatch(label.text)
    ]


def restates_order(summary: Summary) -> bool:
    """A total that the refund reduces belongs to all the order's lines, refunded or not."""
    if not summary.refund or summary.total is None:
        return False
    return summary.explains_total(summary.total + summary.refund)


def get_refund_amount(summary: Summary, context: OrderContext) -> Decimal | None:
    if context.kind is not EmailKind.REFUND:
        return None
    return summary.refund or (summary.total if CREDIT_NOTE.search(context.subject) else None)


def price_only_listing(listings: list[Listing], summary: Summary) -> list[Listing]:
    """A marketplace prints the price of an order's single item only as the subtotal."""
    if len(listings) != 1 or listings[0].prices or not summary.subtotal:
        return listings
    [listing] = listings
    return [replace(listing, prices=(summary.subtotal,))] if listing.is_itemized else listings


def apply_markup(summary: Summary, markup: MarkupOrder) -> Summary:
    # Markup does not say whether its price is before or after a gift card.
    total = summary.total if summary.gift_card else markup.total or summary.total
    return replace(summary, total=total, currency=markup.currency or summary.currency)


def prefer_markup_items(
    printed: Reconciliation, markup: MarkupOrder, summary: Summary
) -> Reconciliation:
    marked_up = reconcile_items(markup.listings, summary, prints_unit_prices=False)
    # Markup rarely has the sizes that tell two lines with one title apart.
    loses_variants = any(item.variant for item in printed.items) and not any(
        item.variant for item in marked_up.items
    )
    is_worse = loses_variants or not marked_up.is_consistent
    return printed if printed.is_consistent and is_worse else marked_up


def find_currency(tokens: list[Token], default_currency: str) -> str | None:
    currencies = [token.amount.currency for token in tokens if token.amount]
    return next(filter(None, currencies), default_currency) if currencies else None
