"""Dates as mail prints them: absolute, without a year, or relative to the day it was sent."""

import re
from contextlib import suppress
from datetime import date, timedelta

from flipcrate.parsing.text import compile_pattern

MONTHS = ("jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec")
WEEKDAYS = ("mon", "tue", "wed", "thu", "fri", "sat", "sun")
DAY_OFFSETS = {"today": 0, "tonight": 0, "tomorrow": 1}

MONTH = r"""
    (?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?
    |sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\b
"""
WEEKDAY = r"(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?\b"
DAY_NAME = rf"(?:{WEEKDAY}|today|tonight|tomorrow)"
ORDINAL = r"(?:st|nd|rd|th)?\b"
WRITTEN_DATE = rf"""
    (?:(?P<month>{MONTH})\.? (?P<day>\d\d?){ORDINAL}
    |(?P<leading_day>\d\d?){ORDINAL}[ -](?P<trailing_month>{MONTH}))
    (?:[ ,-]{{1,3}}(?P<year>20\d\d)\b)?
"""
# With dots or dashes a date needs its year, or "3-5 days" would be one.
NUMERIC_DATE = r"""
    (?P<first>\d\d?)(?:/|[.-](?=\d\d?[.-]\d\d))(?P<second>\d\d?)
    (?:[/.-](?:20)?(?P<short_year>\d\d))?\b
"""
DATE = compile_pattern(rf"""
    (?a)\b(?:{DAY_NAME}[.,\s]{{1,3}}){{0,2}}
    (?:{WRITTEN_DATE}|(?P<iso>20\d\d-\d\d-\d\d)|{NUMERIC_DATE})
    |\b(?P<day_name>{DAY_NAME})
""")


def resolve_date(match: re.Match[str], today: date | None) -> date | None:
    """Convert a match of DATE. Of several readings, the one nearest to `today` is meant."""
    if match["day_name"]:
        return resolve_day_name(match["day_name"].lower(), today) if today else None
    readings = []
    for year, month, day in list_readings(match, today):
        with suppress(ValueError):
            readings.append(date(year, month, day))
    return min(readings, key=lambda day: abs(day - (today or day)), default=None)


def list_readings(match: re.Match[str], today: date | None) -> list[tuple[int, ...]]:
    """Return each (year, month, day) that `match` can mean: 03/04 is in March or in April."""
    if match["iso"]:
        return [tuple(map(int, match["iso"].split("-")))]
    if match["first"]:
        first, second = int(match["first"]), int(match["second"])
        months_and_days = [(first, second), (second, first)]
    else:
        month_name = (match["month"] or match["trailing_month"])[:3].casefold()
        months_and_days = [
            (MONTHS.index(month_name) + 1, int(match["day"] or match["leading_day"]))
        ]
    if printed_year := match["year"] or match["short_year"]:
        years = [2000 + int(printed_year) % 100]
    else:
        years = [today.year - 1, today.year, today.year + 1] if today else []
    return [(year, month, day) for year in years for month, day in months_and_days]


def resolve_day_name(day_name: str, today: date) -> date:
    if day_name in DAY_OFFSETS:
        return today + timedelta(days=DAY_OFFSETS[day_name])
    return today + timedelta(days=(WEEKDAYS.index(day_name[:3]) - today.weekday()) % 7)


def find_first_date(text: str) -> date | None:
    """Return the first date in `text` that has a year."""
    return next(filter(None, (resolve_date(match, None) for match in DATE.finditer(text))), None)
