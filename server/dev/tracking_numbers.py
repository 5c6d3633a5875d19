from flipcrate.parsing.tracking_numbers import detect_carrier

# A number without its check digit, by carrier.
NUMBER_FORMATS = {"UPS": "1Z84F2W903{:07d}", "FedEx": "7749{:07d}", "USPS": "94001118992234{:07d}"}


def build_tracking_number(*, carrier: str, serial: int) -> str:
    """Return a number with a valid check digit."""
    prefix = NUMBER_FORMATS[carrier].format(serial % 10**7)
    numbers = (f"{prefix}{digit}" for digit in range(10))
    return next(number for number in numbers if detect_carrier(number) == carrier)
