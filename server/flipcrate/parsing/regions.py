"""US states and Canadian provinces, with the time zone in which most of each one's people live."""

from zoneinfo import ZoneInfo

REGIONS_BY_TIME_ZONE = {
    "America/St_Johns": "NL Newfoundland and Labrador",
    "America/Halifax": "NB New Brunswick, NS Nova Scotia, PE Prince Edward Island",
    "America/Puerto_Rico": "PR Puerto Rico",
    "America/New_York": (
        "CT Connecticut, DC District of Columbia, DE Delaware, FL Florida, GA Georgia, IN Indiana, "
        "KY Kentucky, MA Massachusetts, MD Maryland, ME Maine, MI Michigan, NC North Carolina, "
        "NH New Hampshire, NJ New Jersey, NY New York, OH Ohio, ON Ontario, PA Pennsylvania, "
        "QC Quebec, RI Rhode Island, SC South Carolina, VA Virginia, VT Vermont, WV West Virginia"
    ),
    "America/Chicago": (
        "AL Alabama, AR Arkansas, IA Iowa, IL Illinois, KS Kansas, LA Louisiana, MB Manitoba, "
        "MN Minnesota, MO Missouri, MS Mississippi, ND North Dakota, NE Nebraska, OK Oklahoma, "
        "SD South Dakota, TN Tennessee, TX Texas, WI Wisconsin"
    ),
    "America/Regina": "SK Saskatchewan",
    "America/Denver": (
        "AB Alberta, CO Colorado, ID Idaho, MT Montana, NM New Mexico, UT Utah, WY Wyoming"
    ),
    "America/Phoenix": "AZ Arizona",
    "America/Los_Angeles": (
        "BC British Columbia, CA California, NV Nevada, OR Oregon, WA Washington"
    ),
    "America/Anchorage": "AK Alaska",
    "Pacific/Honolulu": "HI Hawaii",
}
REGIONS = [
    (region[:2], region[3:], time_zone)
    for time_zone, regions in REGIONS_BY_TIME_ZONE.items()
    for region in regions.split(", ")
]
STATE_CODES_BY_NAME = {name.lower(): code for code, name, _ in REGIONS}
TIME_ZONES_BY_STATE = {code: time_zone for code, _, time_zone in REGIONS}

STATE_CODE = f"(?:{'|'.join(TIME_ZONES_BY_STATE)})"
STATE = f"(?:{STATE_CODE}|{'|'.join(STATE_CODES_BY_NAME)})"


def get_state_code(name_or_code: str) -> str:
    return STATE_CODES_BY_NAME.get(name_or_code.lower(), name_or_code.upper())


def get_time_zone(state_code: str) -> ZoneInfo | None:
    name = TIME_ZONES_BY_STATE.get(state_code)
    return ZoneInfo(name) if name else None
