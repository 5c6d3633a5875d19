"""Splits a postal address into its parts."""

import re

from flipcrate.parsing.results import ParsedAddress
from flipcrate.parsing.text import clean_text

ADDRESS = re.compile(
    r"(?:(?P<street>.*), )?(?P<city>[^,]+?),? (?P<state>[A-Za-z]{2})\b,? ?(?P<postal_code>\d{5})?"
    r"(?:-\d{4})?"
)


def parse_address(text: str) -> ParsedAddress:
    text = clean_text(text)
    match = ADDRESS.fullmatch(text[:300])
    parts = match.groupdict("") if match else {}
    return ParsedAddress(text=text, **parts)
