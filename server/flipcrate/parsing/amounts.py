"""Amounts of money as mail prints them."""

import re
from decimal import Decimal
from typing import NamedTuple

from flipcrate.parsing.text import compile_pattern

ZERO = Decimal("0.00")
CURRENCIES_BY_SYMBOL = {
    "US$": "USD",
    "CA$": "CAD",
    "CDN$": "CAD",
    "C$": "CAD",
    "AU$": "AUD",
    "A$": "AUD",
    "NZ$": "NZD",
    "HK$": "HKD",
    "MX$": "MXN",
    "S$": "SGD",
    "R$": "BRL",
    "£": "GBP",
    "€": "EUR",
    "¥": "JPY",
    "￥": "JPY",
    "₹": "INR",
}
DOLLAR_CURRENCIES_BY_COUNTRY = {"ca": "CAD", "au": "AUD", "nz": "NZD", "mx": "MXN", "sg": "SGD"}

CODE = r"(?-i:USD|CAD|AUD|NZD|GBP|EUR|JPY|CHF|SEK|DKK|NOK|PLN|MXN|HKD|SGD|INR|CNY)"
SYMBOL = r"(?:\b(?-i:US ?|CA|CDN|C ?|AU ?|A|NZ|HK|MX|S|R))?\$|[£€¥￥₹]"
NUMBER = r"(?<![\d.,])(?:\d{1,3}(?:[,.]\d{3}){1,2}|\d{1,8})(?:[.,]\d\d?)?(?![.,]?\d)"
SPACED_NUMBER = r"\b\d{1,3} \d{3},\d\d"
MINUS = r"[-−–]"
# In "Title - $5.00" the dash is a separator. A minus sign touches the amount or starts the text.
AMOUNT = compile_pattern(rf"""
    (?P<sign>^{MINUS} ?|(?<=: ){MINUS} |{MINUS}|^\((?=\S+\)$))?
    (?:(?P<prefix>\b{CODE} ?[$£€]?|{SYMBOL}) ?(?P<inner_sign>{MINUS})?(?P<number>{NUMBER})
    (?: ?(?P<code>{CODE})\b)?
    |(?P<leading_number>{SPACED_NUMBER}|{NUMBER}) ?
    (?P<suffix>{CODE}\b|€|(?<=[.,]\d\d)\$|(?<=,\d\d )\$)(?! ?[$£€]?\d)
    |(?:^|(?<=: )|(?<=^{MINUS}))(?P<bare_number>\d{{1,3}}(?:,?\d{{3}})?\.\d\d)$)
""")
FREE = compile_pattern(r"free!?|included")


class Amount(NamedTuple):
    # Never negative.
    value: Decimal
    # None for a bare "$" or a bare number.
    currency: str | None = None
    is_negative: bool = False


def read_amount(match: re.Match[str]) -> Amount:
    """Convert a match of AMOUNT."""
    unit = (match["code"] or match["prefix"] or match["suffix"] or "").replace(" ", "")
    return Amount(
        value=parse_number(match["number"] or match["leading_number"] or match["bare_number"]),
        currency=CURRENCIES_BY_SYMBOL.get(unit) or unit.rstrip("$£€") or None,
        is_negative=bool(match["sign"] or match["inner_sign"]),
    )


def parse_number(text: str) -> Decimal:
    """Read "1,234.50" and "1.234,50" alike: only a last group of under three digits is cents."""
    *groups, last_group = re.split(r"[., ]", text)
    if groups and len(last_group) < 3:
        return Decimal(f"{''.join(groups)}.{last_group:0<2}")
    return Decimal(f"{''.join(groups)}{last_group}.00")


def get_dollar_currency(sender: str) -> str:
    """Return the currency that a bare "$" means in mail from `sender`."""
    return DOLLAR_CURRENCIES_BY_COUNTRY.get(sender.rpartition(".")[2], "USD")
