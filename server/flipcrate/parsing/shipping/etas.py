"""Finds the estimated delivery date."""

from contextlib import suppress
from datetime import date

from flipcrate.parsing.shipping.dates import DATE, resolve_date
from flipcrate.parsing.text import compile_pattern

ETA_PHRASE = r"""
    (?:estimated|est\.?|expected|scheduled|guaranteed|anticipated|new|for) delivery
    |delivery(?= date| estimate| by| on| is| to you|:)
    |arriv(?:es?|ing|al)|eta|expected|get it|be delivered|be with you|to deliver|delivers
"""
# The words between the phrase and its date, as in "delivery date is on or before".
FILLER = r"""
    date|day|estimate|window|time|is|by|on|or|before|between|around|for|of|the|to you
    |end of day|your (?:order|package|item)
"""
ETA_LABEL = compile_pattern(
    rf"\b(?:{ETA_PHRASE})\b(?:[\s:,-]{{1,3}}(?:{FILLER})\b){{0,6}}[\s:,-]{{1,4}}"
)
RANGE_SEPARATOR = compile_pattern(r" ?(?:[-–—]|to|and|through) ?")
# The "14" of "March 10 - 14".
LAST_DAY = compile_pattern(r"\d\d?\b(?![:/]| ?[ap]\.?m)")


def find_eta(text: str, today: date | None) -> date | None:
    """Return the first estimate in `text`. For a range of days, return its last day."""
    for label in ETA_LABEL.finditer(text):
        match = DATE.match(text, label.end())
        if match and (first_day := resolve_date(match, today)):
            return find_range_end(text, match.end(), first_day) or first_day
    return None


def find_range_end(text: str, offset: int, first_day: date) -> date | None:
    separator = RANGE_SEPARATOR.match(text, offset)
    if not separator:
        return None
    if match := DATE.match(text, separator.end()):
        return resolve_date(match, first_day)
    if match := LAST_DAY.match(text, separator.end()):
        with suppress(ValueError):
            return max(first_day, first_day.replace(day=int(match[0])))
    return None
