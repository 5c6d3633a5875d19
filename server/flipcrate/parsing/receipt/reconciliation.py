"""Uses arithmetic to tell items from advertisements, and unit prices from line totals."""

from collections import Counter
from collections.abc import Callable, Iterator, Sequence
from decimal import ROUND_HALF_UP, Decimal
from itertools import product
from operator import itemgetter
from typing import NamedTuple

from flipcrate.parsing.amounts import ZERO
from flipcrate.parsing.receipt.listings import Listing
from flipcrate.parsing.receipt.sections import Section
from flipcrate.parsing.receipt.summaries import Summary
from flipcrate.parsing.results import ParsedItem

PriceSelector = Callable[[tuple[Decimal, ...]], Decimal]

# The most that sales tax adds to the lines of an email that prints a total and no tax.
MAX_UNPRINTED_TAX_RATE = Decimal("0.15")
# The most listings without a quantity that arithmetic may discard from each end of a list.
MAX_LEADING_ADVERTISEMENTS = 3
MAX_TRAILING_ADVERTISEMENTS = 12
# Of a listing's several prices, the one paid is most often the lowest, then the last printed.
PRICE_SELECTORS: tuple[PriceSelector, ...] = (min, itemgetter(-1), itemgetter(0), max)


class Reconciliation(NamedTuple):
    items: tuple[ParsedItem, ...]
    # Whether the items add up to the summary.
    is_consistent: bool


class PriceReading(NamedTuple):
    """One way to read the prices of all listings: a store is consistent within an email."""

    select_price: PriceSelector
    is_unit_price: bool

    def can_price(self, listing: Listing) -> bool:
        """A line total adds up with any quantity, so it cannot confirm an uncertain one."""
        proves_quantity = self.is_unit_price or listing.unit_price is not None
        return bool(listing.prices) and (proves_quantity or not listing.can_be_pack)

    def compute_line_total(self, listing: Listing) -> Decimal:
        quantity = listing.quantity or 1
        if listing.unit_price is not None:
            return listing.unit_price * quantity
        return self.select_price(listing.prices) * (quantity if self.is_unit_price else 1)


def reconcile_items(
    listings: list[Listing],
    summary: Summary,
    prints_unit_prices: bool,
    printed_amounts: Sequence[Decimal] = (),
) -> Reconciliation:
    """`printed_amounts` holds every amount above the summary, whether or not a listing has it."""
    meanings = (True,) if prints_unit_prices else (True, False)
    readings = [PriceReading(*options) for options in product(PRICE_SELECTORS, meanings)]
    likely_listings = select_likely_listings(listings)
    searches = (
        (matches_exactly, list_selections(listings)),
        (matches_before_tax, [likely_listings or listings]),
    )
    for matches_summary, selections in searches:
        for selection, reading in product(selections, readings):
            if not selection or not all(map(reading.can_price, selection)):
                continue
            line_totals = [reading.compute_line_total(listing) for listing in selection]
            if not matches_summary(sum(line_totals, ZERO), summary):
                continue
            unused_amounts = list_unused_amounts(printed_amounts, listings, selection, reading)
            alternative = reading._replace(is_unit_price=prints_unit_prices)
            if has_missing_line(
                map(alternative.compute_line_total, selection), unused_amounts, summary
            ):
                return keep_certain_prices(likely_listings, prints_unit_prices)
            return Reconciliation(tuple(map(create_item, selection, line_totals)), True)
    return keep_certain_prices(likely_listings, prints_unit_prices)


def keep_certain_prices(listings: list[Listing], prints_unit_prices: bool) -> Reconciliation:
    line_totals = [find_certain_line_total(listing, prints_unit_prices) for listing in listings]
    return Reconciliation(tuple(map(create_item, listings, line_totals)), False)


def list_unused_amounts(
    printed_amounts: Sequence[Decimal],
    listings: list[Listing],
    selection: list[Listing],
    reading: PriceReading,
) -> list[Decimal]:
    """Return `printed_amounts` without the prices of `selection` and of its responsive copies."""
    titles = {listing.title for listing in selection}
    amount_counts = Counter(printed_amounts)
    for listing in listings:
        if listing.prices and listing.title in titles:
            prices = {reading.select_price(listing.prices)}
            amount_counts.subtract(prices if listing.unit_price is None else listing.prices)
    return list(amount_counts.elements())


def has_missing_line(
    line_totals: Iterator[Decimal], unused_amounts: list[Decimal], summary: Summary
) -> bool:
    """Return whether one or all of `unused_amounts` are exactly what `line_totals` lack."""
    line_sum = sum(line_totals, ZERO)
    return not matches_exactly(line_sum, summary) and any(
        matches_exactly(line_sum + amount, summary)
        for amount in {*unused_amounts, sum(unused_amounts, ZERO)}
    )


def matches_exactly(line_sum: Decimal, summary: Summary) -> bool:
    # The lines and the subtotal can each be printed before or after a discount.
    if summary.subtotal and abs(line_sum - summary.subtotal) in summary.list_discount_readings():
        return True
    return summary.total is not None and summary.total - line_sum in summary.list_adjustments()


def matches_before_tax(line_sum: Decimal, summary: Summary) -> bool:
    if summary.total is None or summary.subtotal is not None or summary.tax is not None:
        return False
    return any(
        ZERO <= summary.total - adjustment - line_sum <= line_sum * MAX_UNPRINTED_TAX_RATE
        for adjustment in summary.list_adjustments()
    )


def select_likely_listings(listings: list[Listing]) -> list[Listing]:
    """Select by appearance alone, for an email whose amounts prove nothing."""
    itemized_listings = remove_partial_copies(
        [listing for listing in listings if listing.is_itemized]
    )
    return itemized_listings or [
        listing
        for listing in listings
        if listing.prices and (listing.has_image or listing.section is Section.MAIN)
    ]


def remove_partial_copies(listings: list[Listing]) -> list[Listing]:
    """Remove a listing without figures if another with the same title has them."""
    complete_titles = {listing.title for listing in listings if listing.prices or listing.quantity}
    return [
        listing
        for listing in listings
        if listing.prices or listing.quantity or listing.title not in complete_titles
    ]


def list_selections(listings: list[Listing]) -> Iterator[list[Listing]]:
    """Yield the subsets of `listings` that may be the order's lines, the most likely first."""
    priced_listings = [listing for listing in listings if listing.prices]
    for selection in (select_likely_listings(listings), priced_listings):
        yield selection
        # A responsive template prints each line, or the whole list, twice.
        half_count = len(selection) // 2
        titles = [listing.title for listing in selection]
        if titles[::2] == titles[1::2]:
            yield selection[::2]
        if titles[:half_count] == titles[half_count:]:
            yield selection[:half_count]
    trims = product(range(MAX_LEADING_ADVERTISEMENTS + 1), range(MAX_TRAILING_ADVERTISEMENTS + 1))
    for start, trailing_count in trims:
        end = max(len(priced_listings) - trailing_count, start)
        if not any(
            listing.is_itemized for listing in priced_listings[:start] + priced_listings[end:]
        ):
            yield priced_listings[start:end]


def find_certain_line_total(listing: Listing, prints_unit_prices: bool) -> Decimal | None:
    quantity = listing.quantity or 1
    if listing.unit_price is not None:
        return listing.unit_price * quantity
    is_unambiguous = len(set(listing.prices)) == 1 and (quantity == 1 or prints_unit_prices)
    return listing.prices[0] * quantity if is_unambiguous else None


def create_item(listing: Listing, line_total: Decimal | None) -> ParsedItem:
    quantity, unit_price = listing.quantity, None
    if line_total is not None:
        quantity = 1 if quantity is None else quantity
        unit_price = (line_total / (quantity or 1)).quantize(ZERO, ROUND_HALF_UP)
    return ParsedItem(
        title=listing.title,
        variant=listing.variant,
        sku=listing.sku,
        quantity=quantity,
        unit_price=unit_price,
    )


def sum_items(items: tuple[ParsedItem, ...]) -> Decimal:
    return sum(((item.unit_price or ZERO) * (item.quantity or 1) for item in items), ZERO)
