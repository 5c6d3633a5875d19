"""Tracking number formats and their check digits."""

import re
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from itertools import cycle

SYMBOLOGY_PREFIX = "]C1"
USPS_ROUTING_PREFIX = "420"
POSTAL_CODE_LENGTHS = (5, 9)
S10_WEIGHTS = (8, 6, 4, 2, 3, 5, 9, 7)


def sum_weighted(characters: Iterable[str], weights: tuple[int, ...]) -> int:
    values = (
        int(character) if character.isdigit() else (ord(character) - 3) % 10
        for character in characters
    )
    return sum(value * weight for value, weight in zip(values, cycle(weights)))


def check_mod10(number: str) -> bool:
    return -sum_weighted(reversed(number[:-1]), (3, 1)) % 10 == int(number[-1])


def check_ups_serial(serial: str) -> bool:
    return -sum_weighted(serial[:-1], (1, 2)) % 10 == int(serial[-1])


def check_ups(number: str) -> bool:
    return check_ups_serial(number.removeprefix("1Z"))


def check_ontrac(number: str) -> bool:
    prefix = "4" if number[0] == "C" else "5"
    return check_ups_serial(prefix + number[1:].removeprefix(prefix))


def check_usps_legacy(number: str) -> bool:
    return check_mod10(number) or check_mod10("91" + number)


def check_fedex_express(number: str) -> bool:
    return sum_weighted(reversed(number[:-1]), (1, 3, 7)) % 11 % 10 == int(number[-1])


def check_dhl_express(number: str) -> bool:
    return int(number[:-1]) % 7 == int(number[-1])


def check_s10(number: str) -> bool:
    remainder = 11 - sum_weighted(number[2:10], S10_WEIGHTS) % 11
    return {10: 0, 11: 5}.get(remainder, remainder) == int(number[10])


@dataclass(frozen=True)
class NumberFormat:
    carrier: str
    pattern: str
    check: Callable[[str], bool] | None = None

    def accepts_number(self, number: str) -> bool:
        return bool(re.fullmatch(self.pattern, number)) and (not self.check or self.check(number))


NUMBER_FORMATS = (
    NumberFormat("UPS", r"1Z[A-Z0-9]{15}\d", check_ups),
    NumberFormat("USPS", r"9[1-5](\d{20}|\d{24})|94\d{28}", check_mod10),
    NumberFormat("USPS", r"\d{20}", check_usps_legacy),
    NumberFormat("USPS", r"[A-Z]{2}\d{9}US", check_s10),
    NumberFormat("Canada Post", r"[A-Z]{2}\d{9}CA", check_s10),
    NumberFormat("Royal Mail", r"[A-Z]{2}\d{9}GB", check_s10),
    NumberFormat("Australia Post", r"[A-Z]{2}\d{9}AU", check_s10),
    NumberFormat("International post", r"[A-Z]{2}\d{9}[A-Z]{2}", check_s10),
    NumberFormat("FedEx", r"\d{12}", check_fedex_express),
    NumberFormat("FedEx", r"\d{15}", check_mod10),
    NumberFormat("DHL", r"\d{10,11}", check_dhl_express),
    NumberFormat("DHL", r"GM\d[A-Z0-9]{15,19}|(JJD|JVGL)\d{10,18}"),
    NumberFormat("Amazon", r"TB[ACM]\d{12}"),
    NumberFormat("OnTrac", r"[CD]\d{14}", check_ontrac),
    NumberFormat("LaserShip", r"L[AIEHNX]\d{8}|1LS7\d{11,13}|1LSCX[A-Z0-9]{10}"),
    NumberFormat("GOFO", r"GFUS\d{14}"),
    NumberFormat("YunExpress", r"YT\d{16}"),
)


def normalize_tracking_number(text: str) -> str:
    """Return the number that `text` holds, whether typed, printed or read from a barcode."""
    number = re.sub(r"[^A-Z0-9]", "", text.strip().upper().removeprefix(SYMBOLOGY_PREFIX))
    for carrier, embedded_number in list_embedded_numbers(number):
        if match_carrier(embedded_number) == carrier:
            return embedded_number
    return number


def detect_carrier(tracking_number: str) -> str:
    """Return the carrier whose format and check digit `tracking_number` satisfies, or ""."""
    return match_carrier(normalize_tracking_number(tracking_number))


def match_carrier(number: str) -> str:
    return next(
        (
            number_format.carrier
            for number_format in NUMBER_FORMATS
            if number_format.accepts_number(number)
        ),
        "",
    )


def list_embedded_numbers(barcode: str) -> list[tuple[str, str]]:
    """Return the (carrier, number) readings of a label's barcode.

    USPS comes first, because its barcode can also pass as a FedEx one.
    """
    readings = []
    if barcode.startswith(USPS_ROUTING_PREFIX):
        routed_number = barcode.removeprefix(USPS_ROUTING_PREFIX)
        readings += [("USPS", routed_number[length:]) for length in POSTAL_CODE_LENGTHS]
    if len(barcode) == 34:
        readings.append(("FedEx", barcode[-12:]))
    if len(barcode) == 32:
        readings.append(("FedEx", barcode[16:28]))
    if len(barcode) == 22 and barcode.startswith("96"):
        readings.append(("FedEx", barcode[-15:]))
    return readings
