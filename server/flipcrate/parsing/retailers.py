"""Names the store that sent a message."""

from flipcrate.parsing.results import ParsedHeaders
from flipcrate.parsing.retailer_table import RETAILERS, Retailer
from flipcrate.parsing.senders import get_registered_domain

RETAILERS_BY_DOMAIN = {domain: retailer for retailer in RETAILERS for domain in retailer.domains}


def get_listed_retailer(address: str) -> Retailer | None:
    return RETAILERS_BY_DOMAIN.get(get_registered_domain(address))


def identify_retailer(headers: ParsedHeaders) -> Retailer | None:
    return get_listed_retailer(headers.sender) or Retailer(headers.sender_name, ())
