"""Splits a one-line postal address into its parts."""

import re

from flipcrate.parsing.regions import STATE, STATE_CODE, get_state_code
from flipcrate.parsing.results import ParsedAddress
from flipcrate.parsing.text import clean_text, compile_pattern

MAX_ADDRESS_LENGTH = 300
COUNTRY = r"(?:united states(?: of america)?|u\.?s\.?a?\.?|canada|united kingdom|uk|gb|australia)"
AUSTRALIAN_STATE = r"(?-i:ACT|NSW|NT|QLD|SA|TAS|VIC|WA)"
STREET_TYPE = r"""
    (?:st|street|ave|avenue|rd|road|ln|lane|dr|drive|blvd|boulevard|ct|court|pl|place|way|row
    |cir|circle|ter|terrace|pkwy|parkway|hwy|highway|trl|trail|loop|sq|square)\b\.?
    (?: [ns][ew]\b)?
"""
UNIT = r"(?:(?:apt|apartment|suite|ste|unit|floor|fl|bldg)\b\.? ?#?|#) ?[\w-]+"

# Five digits before a street name are a house number, so only a state or a country may follow.
US_POSTAL_CODE = rf"""
    (?<![\w#-])(?<!box )(?P<us>\d{{5}})(?:[- ]?\d{{4}})?
    (?=\.?$| ?,| (?:{STATE}|{COUNTRY})(?:$|,| {COUNTRY}))
"""
CANADIAN_POSTAL_CODE = r"[a-z]\d[a-z] ?\d[a-z]\d"
UK_POSTAL_CODE = r"[a-z]{1,2}\d[a-z\d]? \d(?!(?-i:st|nd|rd|th))[a-z]{2}"
POSTAL_CODE = compile_pattern(rf"""
    {US_POSTAL_CODE}|\b(?P<canada_or_uk>{CANADIAN_POSTAL_CODE}|{UK_POSTAL_CODE})\b
    |\b(?P<australian_state>{AUSTRALIAN_STATE}),? (?P<australia>\d{{4}})\b
""")
TRAILING_COUNTRY = compile_pattern(rf"(?:^|[ ,]){COUNTRY}$")
TRAILING_STATE = compile_pattern(rf"(?:^|[ ,])({STATE})\.?$")
STREET_START = compile_pattern(r"\b(?:\d[\w-]* [\w.']|p\.? ?o\.? box)")
STREET_AND_CITY = compile_pattern(rf"""
    (?P<street>\S+ .+? {STREET_TYPE}(?: {UNIT}| \S*\d\S*(?: (?:floor|flr?)\b)?)*|.*\bbox \d+|{UNIT})
    (?: (?P<city>\D+))?
""")
# A street line, or a city line with its state.
ADDRESS_LINE = compile_pattern(rf"""
    ^\d[\w-]* (?:[\w.']+ ){{1,4}}{STREET_TYPE}(?:$|,| {UNIT}|(?<=\.) )
    |, ?(?-i:{STATE_CODE})$|[ ,]{STATE},? \d{{5}}(?:-\d{{4}})?(?:,? {COUNTRY})?$
""")


def parse_address(text: str) -> ParsedAddress:
    """`state` is a two-letter code and a US `postal_code` has five digits. Missing parts are ""."""
    text = clean_text(re.sub(r",? *[\r\n]+", ", ", text.strip()[:MAX_ADDRESS_LENGTH]))
    remainder, postal_code, state = text, "", ""
    if matches := list(POSTAL_CODE.finditer(text)):
        match = matches[-1]
        postal_code = (match["us"] or match["canada_or_uk"] or match["australia"]).upper()
        state = match["australian_state"] or ""
        remainder = text[: match.start()] + text[match.end() :]
    remainder = TRAILING_COUNTRY.sub("", remainder.strip(" ,.")).strip(" ,")
    if state_match := find_state(remainder):
        state = get_state_code(state_match[1])
        remainder = remainder[: state_match.start()]
    street, city = split_street_and_city(remainder)
    return ParsedAddress(text=text, street=street, city=city, state=state, postal_code=postal_code)


def find_state(text: str) -> re.Match[str] | None:
    """Find the state that ends `text`, unless it is the "Ct" or "NE" that ends a bare street."""
    street_match = None if "," in text else STREET_AND_CITY.fullmatch(text)
    return None if street_match and not street_match["city"] else TRAILING_STATE.search(text)


def split_street_and_city(text: str) -> tuple[str, str]:
    street_start = STREET_START.search(text)
    # What precedes the house number is the recipient's name.
    without_name = text[street_start.start() :] if street_start else text
    parts = [part.strip() for part in without_name.split(",") if part.strip()]
    if not street_start:
        return "", parts[-1] if parts else ""
    if match := STREET_AND_CITY.fullmatch(parts[-1]):
        return " ".join([*parts[:-1], match["street"]]), match["city"] or ""
    if len(parts) == 1:
        return parts[0], ""
    return " ".join(parts[:-1]), parts[-1]
