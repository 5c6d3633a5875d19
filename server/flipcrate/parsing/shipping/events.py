"""Builds the tracking event that a shipping or delivery email reports."""

import re
from datetime import datetime, time, tzinfo

from flipcrate.parsing.addresses import parse_address
from flipcrate.parsing.regions import STATE_CODE, get_time_zone
from flipcrate.parsing.results import ParsedEvent, TrackingStatus
from flipcrate.parsing.shipping.dates import DATE, resolve_date
from flipcrate.parsing.text import compile_pattern

MAX_DESCRIPTION_LENGTH = 200
# The text that says when and where something happened, as opposed to when it is expected.
REPORT = compile_pattern(r"""
    (?m)(?:\b(?:was|been) delivered|^delivered|^delivery (?:date|time)|\bis out for delivery on
    |\battempted to deliver|\b(?:arrived at|departed))\b.{0,200}(?:\n.{0,40}$){0,3}
""")
CLOCK_TIME = compile_pattern(
    r"\b(?P<hour>1[0-2]|0?[1-9]):(?P<minute>[0-5]\d) ?(?P<period>[ap])\.?m"
)
LOCATION = re.compile(rf"\bin ((?:[A-Z][A-Za-z.'-]* ?){{1,4}}+, {STATE_CODE}\b(?: \d{{5}})?)")


def extract_event(
    text: str, *, status: TrackingStatus, description: str, local_sent_at: datetime | None
) -> ParsedEvent:
    report = match[0] if (match := REPORT.search(text)) else ""
    location = match[1] if (match := LOCATION.search(report)) else ""
    time_zone = get_time_zone(parse_address(location).state)
    return ParsedEvent(
        status=status,
        occurred_at=find_time(report, local_sent_at, time_zone) if local_sent_at else None,
        description=description[:MAX_DESCRIPTION_LENGTH],
        location=location,
    )


def find_time(report: str, local_sent_at: datetime, time_zone: tzinfo | None) -> datetime | None:
    """A printed time is local. Without a known time zone, the email's own date is more exact."""
    time_match, date_match = CLOCK_TIME.search(report), DATE.search(report)
    day = resolve_date(date_match, local_sent_at.date()) if date_match else None
    if not time_match or not day or not (time_zone or local_sent_at.utcoffset()):
        return None
    hour = int(time_match["hour"]) % 12 + (12 if time_match["period"] in "pP" else 0)
    clock_time = time(hour, int(time_match["minute"]))
    occurred_at = datetime.combine(day, clock_time, time_zone or local_sent_at.tzinfo)
    return occurred_at if occurred_at <= local_sent_at else None
