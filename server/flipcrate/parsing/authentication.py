"""Reads the receiving provider's DMARC verdict (RFC 8601)."""

import re
from email.message import Message
from itertools import takewhile

from flipcrate.parsing.headers import list_headers
from flipcrate.parsing.results import Authentication
from flipcrate.parsing.senders import get_registered_domain

# Comments and quoted strings can repeat an earlier hop's verdict, or text that the sender chose.
COMMENT_OR_QUOTE = re.compile(r'\([^()]*\)|"[^"]*"')
DMARC_RESULT = re.compile(r"(?:^|;) ?dmarc ?= ?(\w+)")
VERDICTS = {"pass": Authentication.PASSED, "fail": Authentication.FAILED}
# These write one header per check. Any other provider writes a single header.
MULTI_HEADER_PROVIDERS = {"icloud.com", "messagingengine.com", "protonmail.ch"}


def extract_authentication(message: Message) -> Authentication:
    """Trust only the topmost headers of one provider: a sender can write any header below them."""
    values = [
        COMMENT_OR_QUOTE.sub("", value.lower())
        for value in list_headers(message, "Authentication-Results")
    ]
    for value in takewhile(lambda value: get_provider(value) == get_provider(values[0]), values):
        if match := DMARC_RESULT.search(value):
            return VERDICTS.get(match[1], Authentication.UNKNOWN)
        if get_provider(value) not in MULTI_HEADER_PROVIDERS:
            break
    return Authentication.UNKNOWN


def get_provider(value: str) -> str:
    """Return the domain of the header's authserv-id. Microsoft omits it, which gives ""."""
    identifier = value.partition(";")[0].strip()
    return "" if "=" in identifier else get_registered_domain(identifier)
