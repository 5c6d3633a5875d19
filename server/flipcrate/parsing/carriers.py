"""The carriers, as mail names them and links to them."""

import re
from dataclasses import dataclass

from flipcrate.parsing.senders import get_registered_domain


@dataclass(frozen=True)
class Carrier:
    name: str
    domains: tuple[str, ...]
    # Matches the spellings of the name in text, where there is more than one.
    name_pattern: str = ""


CARRIERS = (
    Carrier("UPS", ("ups.com",), r"(?<!-)UPS|United Parcel Service"),
    Carrier("FedEx", ("fedex.com",), r"Fed ?Ex|Federal Express"),
    Carrier("USPS", ("usps.com",), r"USPS|(?:U\.?S\.?|United States) Postal Service"),
    Carrier("DHL", ("dhl.com", "dhl.de", "dhl.co.uk", "dhlecs.com", "dhlglobalmail.com")),
    Carrier("OnTrac", ("ontrac.com",)),
    Carrier("LaserShip", ("lasership.com",)),
    Carrier("Amazon", (), r"Amazon (?:Logistics|Shipping)|AMZL"),
    Carrier("Australia Post", ("auspost.com.au",), r"Australia Post|AusPost"),
    Carrier("Canada Post", ("canadapost.ca", "canadapost-postescanada.ca", "postescanada.ca")),
    Carrier("DPD", ("dpd.com", "dpd.co.uk", "dpd.de", "dpd.com.pl", "dpdlocal.co.uk")),
    Carrier("Evri", ("evri.com", "myhermes.co.uk", "hermes-europe.co.uk")),
    Carrier("GLS", ("gls-group.eu", "gls-group.com", "gls-us.com")),
    Carrier("GOFO", ("gofoexpress.com", "gofo.com")),
    Carrier("Intelcom", ("intelcom.ca", "intelcomexpress.com")),
    Carrier("Parcelforce", ("parcelforce.com", "parcelforce.co.uk")),
    Carrier("Purolator", ("purolator.com",)),
    Carrier("Royal Mail", ("royalmail.com",)),
    Carrier("UniUni", ("uniuni.com",)),
    Carrier("Veho", ("shipveho.com",)),
    Carrier("YunExpress", ("yunexpress.com", "yuntrack.com")),
)
CARRIER_NAMES_BY_DOMAIN = {
    domain: carrier.name for carrier in CARRIERS for domain in carrier.domains
}
# Group N matches CARRIERS[N - 1].
CARRIER_NAME = re.compile(
    rf"\b(?:{'|'.join(f'({carrier.name_pattern or carrier.name})' for carrier in CARRIERS)})\b",
    re.IGNORECASE,
)


def get_carrier_by_domain(address_or_host: str) -> str:
    return CARRIER_NAMES_BY_DOMAIN.get(get_registered_domain(address_or_host), "")


def find_carrier_name(text: str) -> str:
    match = CARRIER_NAME.search(text)
    return CARRIERS[match.lastindex - 1].name if match and match.lastindex else ""
