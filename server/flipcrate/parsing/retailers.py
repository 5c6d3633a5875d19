"""Names the store that sent a message."""

from itertools import combinations

from flipcrate.parsing.results import ParsedHeaders
from flipcrate.parsing.retailer_table import (
    NON_STORE_DOMAINS,
    PERSONAL_DOMAINS,
    PLATFORM_DOMAINS,
    RETAILERS,
    STOREFRONT_SUFFIXES,
    Retailer,
)
from flipcrate.parsing.senders import get_registered_domain
from flipcrate.parsing.text import compile_pattern, make_comparison_key

MAX_NAME_LENGTH = 80
RETAILERS_BY_DOMAIN = {domain: retailer for retailer in RETAILERS for domain in retailer.domains}
RETAILERS_BY_NAME = {make_comparison_key(retailer.name): retailer for retailer in RETAILERS}

# The parts of a display name that differ between the emails of one store.
SENDER_ROLE = compile_pattern(r"""
    \S*@\S+|\.com\b|\ \(?via .*|^(?:team|\w+ (?:from|at)) (?=\w)|,? (?:inc|llc|ltd)\b\.?
    |(?:^|\ )(?:customer (?:service|care|support)|orders?|confirmations?|updates?|notifications?
    |shipping|tracking|receipts?|support|sales|team|info|(?:do[ -]?not|no)[ -]?reply)\b
""")
STORE_IN_SUBJECT = compile_pattern(r"""
    \b(?:order|package|shipment|delivery) from (?!order\b|your\b)(.{2,40}?)
    (?: (?:is|has|was|will)\b|[!(#]|\.?$)
    |\byour (.{2,40}?) (?:order|package|shipment)\b
""")


def is_listed_retailer(address: str) -> bool:
    return get_registered_domain(address) in RETAILERS_BY_DOMAIN


def is_listed_sender(address: str) -> bool:
    return is_listed_retailer(address) or get_registered_domain(address) in PLATFORM_DOMAINS


def is_non_store(address: str) -> bool:
    return get_registered_domain(address) in NON_STORE_DOMAINS


def is_personal_address(address: str) -> bool:
    return get_registered_domain(address) in PERSONAL_DOMAINS


def identify_retailer(headers: ParsedHeaders) -> Retailer:
    domain = get_registered_domain(headers.sender)
    if domain in RETAILERS_BY_DOMAIN:
        return RETAILERS_BY_DOMAIN[domain]
    display_name = SENDER_ROLE.sub("", headers.sender_name[:MAX_NAME_LENGTH]).strip(" -|:,®™")
    if domain in PLATFORM_DOMAINS or not domain:
        name = name_store_on_platform(headers, display_name, domain)
        return RETAILERS_BY_NAME.get(make_comparison_key(name), Retailer(name))
    name = name_store_by_domain(display_name, domain)
    key = make_comparison_key(name)
    if key not in RETAILERS_BY_NAME:
        return Retailer(name)
    # Any sender can call itself Target, and must not reach Target's orders by doing so.
    is_national_site = domain.removeprefix(f"{key}.") in STOREFRONT_SUFFIXES
    return RETAILERS_BY_NAME[key] if is_national_site else Retailer(domain)


def name_store_by_domain(display_name: str, domain: str) -> str:
    """Prefer the words of `display_name` that spell `domain`, which all the store's mail shares."""
    domain_label = domain.partition(".")[0]
    words = display_name.split()
    for start, end in combinations(range(len(words) + 1), 2):
        phrase = " ".join(words[start:end])
        if make_comparison_key(phrase) == make_comparison_key(domain_label):
            return phrase
    return display_name or domain_label.replace("-", " ").title()


def name_store_on_platform(headers: ParsedHeaders, display_name: str, domain: str) -> str:
    names_platform = make_comparison_key(domain).startswith(make_comparison_key(display_name))
    if not names_platform:
        return display_name
    if match := STORE_IN_SUBJECT.search(headers.subject):
        return (match[1] or match[2]).strip()
    return name_store_by_domain("", get_registered_domain(headers.reply_to) or domain)
