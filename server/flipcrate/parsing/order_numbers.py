"""Finds order numbers, and reduces them to a matching key."""

import re

from flipcrate.parsing.text import make_comparison_key

# A store prefix such as "SP" or "BBY01-" that only some of an order's emails print.
STORE_PREFIX = re.compile(r"^\W*(?:[A-Z]{2,4}\d\d-?(?=\d{12}$)|[A-Z]+(?=(?:\W?\d){4,}$))")


def normalize_order_number(text: str) -> str:
    """Return a key that is equal for "SP1893166" and "#1893166", or "012-7135" and "0127135"."""
    return STORE_PREFIX.sub("", make_comparison_key(text).upper())
