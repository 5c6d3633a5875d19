"""Who wrote a message: the address behind a relay, and the domain that owns it."""

import re
from functools import cache
from typing import NamedTuple

from publicsuffixlist import PublicSuffixList

# Hide My Email: orders_at_shop_example_com_<token>_<token>@icloud.com. DuckDuckGo and
# SimpleLogin write the same shape.
RELAY_ADDRESS = re.compile(
    r"(?P<local_part>.+)_at_(?P<encoded_domain>[^@]+)"
    r"@(?:icloud\.com|privaterelay\.appleid\.com|duck\.com|simplelogin\.co)"
)
EMAIL_ADDRESS = re.compile(r"[\w.+=%'-]{1,200}@[\w-]{1,63}(?:\.[\w-]{1,63})+")


class Sender(NamedTuple):
    name: str
    address: str


@cache
def load_suffix_list() -> PublicSuffixList:
    return PublicSuffixList(only_icann=True)


def parse_sender(text: str) -> Sender:
    """Split "Name <address>", as a header or a quoted forward writes it."""
    addresses = list(EMAIL_ADDRESS.finditer(text))
    if not addresses:
        return Sender(text.strip(' "'), "")
    name = re.split(r"<|\[mailto:", text[: addresses[-1].start()])[0]
    return Sender(name.replace("\\", "").strip(' "*'), undo_relay(addresses[-1][0].lower()))


def parse_first_address(text: str) -> str:
    match = EMAIL_ADDRESS.search(text)
    return match[0].lower() if match else ""


def undo_relay(address: str) -> str:
    match = RELAY_ADDRESS.fullmatch(address)
    if not match:
        return address
    labels = re.split(r"[_.]", match["encoded_domain"])
    # The relay appends one or more tokens, so the domain ends at the last known top-level domain.
    for label_count in range(len(labels) - 1, 1, -1):
        if load_suffix_list().publicsuffix(labels[label_count - 1], accept_unknown=False):
            return f"{match['local_part']}@{'.'.join(labels[:label_count])}"
    return address


def get_registered_domain(address_or_host: str) -> str:
    """Return "target.com" for "orders@oe.target.com"."""
    host = address_or_host.rpartition("@")[2]
    return load_suffix_list().privatesuffix(host) or host
