import pytest

from flipcrate.parsing.addresses import parse_address
from tests.parsing.messages import parse_rows

SHIPPING = "Dana Reyes<br>418 Alder Row<br>Columbus, OH 43215"
BILLING = "Dana Reyes<br>9 Elm St<br>Dayton, OH 45402"


@pytest.mark.parametrize(
    ("text", "expected_parts"),
    [
        ("418 Alder Row, Columbus, OH 43215", ("418 Alder Row", "Columbus", "OH", "43215")),
        ("418 alder row columbus oh 43215", ("418 alder row", "columbus", "OH", "43215")),
        ("9 Elm St\nApt 4\nBend, Oregon 97701-1234", ("9 Elm St Apt 4", "Bend", "OR", "97701")),
        ("Dana, 12345 Elm St, Bend, OR, US, 97701", ("12345 Elm St", "Bend", "OR", "97701")),
        ("9 Elm St, New York, 10069 NY, United States", ("9 Elm St", "New York", "NY", "10069")),
        ("9 Elm St, Elkins, West Virginia 26241", ("9 Elm St", "Elkins", "WV", "26241")),
        ("PO Box 12345, Bend, OR", ("PO Box 12345", "Bend", "OR", "")),
        ("12345 Elm Ct", ("12345 Elm Ct", "", "", "")),
        ("Bend, OR", ("", "Bend", "OR", "")),
        ("97701", ("", "", "", "97701")),
        ("12 King St, Toronto ON m5h 1a1", ("12 King St", "Toronto", "ON", "M5H 1A1")),
        ("4 Mill Lane, Leeds, LS1 4AB", ("4 Mill Lane", "Leeds", "", "LS1 4AB")),
        ("", ("", "", "", "")),
    ],
)
def test_parse_address(text, expected_parts):
    address = parse_address(text)

    assert (address.street, address.city, address.state, address.postal_code) == expected_parts


@pytest.mark.parametrize(
    "rows",
    [
        f"Billing address<br>{BILLING} | Shipping address<br>{SHIPPING}",
        f"Bill to | Ship to\n{BILLING} | {SHIPPING}",
        f"Ship to | Bill to\n{SHIPPING} | {BILLING}",
        f"From | {BILLING}\nTo | {SHIPPING}",
        f"Delivery details<br>Estimated delivery: 9 March 2026<br>{SHIPPING}",
        "Delivers to: Dana Reyes, 418 Alder Row, Columbus, OH 43215",
    ],
)
def test_destination_is_found_among_other_addresses(rows):
    ship_to = parse_rows(f"Order #100245\n{rows}").ship_to

    assert ship_to.text == "418 Alder Row, Columbus, OH 43215"


def test_billing_and_footer_addresses_are_no_destination():
    rows = f"""
        Order #100245
        Customer information
        Billing address<br>{BILLING}
        Our mailing address is: 1 Depot Rd, Reno, NV 89501
    """

    assert parse_rows(rows).ship_to is None
