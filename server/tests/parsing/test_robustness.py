from email.policy import SMTP, default

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from flipcrate.parsing.addresses import parse_address
from flipcrate.parsing.headers import HEADER_NAMES
from flipcrate.parsing.order_numbers import normalize_order_number
from flipcrate.parsing.parser import interpret_message, parse_email
from flipcrate.parsing.tracking_numbers import normalize_tracking_number
from tests.parsing.messages import (
    RECEIPT,
    UPS_NUMBER,
    create_message,
    describe_items,
    parse_message,
    parse_order,
    parse_rows,
    render_table,
)

SEEDED = settings(derandomize=True, database=None, deadline=None, max_examples=100)
SUBJECTS = ("Order confirmed", "It has shipped", "Order canceled", "Your refund", "Fwd: Hello")
FRAGMENTS = (
    *("\n", " | ", "<br>", "<sup>", "<table>", "</td>", "<pre>", '<img alt="Desk Lamp">'),
    *("Desk Lamp", "Qty: 0", "Qty", "2", "× 3", "Size:", "$20.00", "-$5.00", "0.00", "Free"),
    *("Subtotal", "Tax", "Total", "Gift card", "Canceled", "Other items", "Order #100246"),
    *("Ship to", "9 Elm St", "Bend, OR 97701", "Arriving", "13/13", "Monday", "From:", "Date:"),
    *("Tracking number", UPS_NUMBER, "was delivered at 1:02 pm"),
)


@pytest.mark.parametrize("charset", ["utf-8", "iso-8859-1", "utf-16"])
@pytest.mark.parametrize("transfer_encoding", ["base64", "quoted-printable"])
@pytest.mark.parametrize("policy", [default, SMTP], ids=["lf", "crlf"])
def test_encoding_does_not_change_the_result(charset, transfer_encoding, policy):
    message = create_message()
    body = render_table(RECEIPT).encode(charset)
    message.set_content(body, "text", "html", cte=transfer_encoding, params={"charset": charset})

    assert parse_email(message.as_bytes(policy=policy)) == parse_rows(RECEIPT)


def test_text_part_wins_where_it_says_more():
    message = create_message()
    message.set_content(RECEIPT)
    message.add_alternative("<p>Order #100245</p>", subtype="html")

    assert describe_items(parse_message(message).orders[0].items) == [("Café Lamp", 2, "20.00")]


@pytest.mark.parametrize("filler", ["a", "$1.00 ", "<div>"])
def test_oversized_content_after_the_receipt_is_harmless(filler):
    headers = b"From: a@acme.example\nSubject: Order confirmed\nContent-Type: text/html\n\n"
    body = render_table(RECEIPT) + filler * (5_000_000 // len(filler))

    assert parse_email(headers + body.encode()).orders[0].total == 40


def test_deeply_nested_mime_keeps_its_headers():
    part = "Content-Type: multipart/mixed; boundary={0}\n\n--{0}\n"
    raw_message = "Subject: Order confirmed\n" + "".join(map(part.format, range(5000)))

    email = interpret_message(raw_message.encode(), None)

    assert (email.kind, email.headers.subject) == ("unknown", "Order confirmed")


def test_failure_gives_unknown_and_logs_nothing_from_the_message(caplog):
    email = parse_email(b"Subject: Order\nContent-Type: text/plain; charset=private\n\nprivate")

    assert (email.kind, email.headers.subject) == ("unknown", "Order")
    assert "LookupError" in caplog.text
    assert "private" not in caplog.text


@SEEDED
@given(st.dictionaries(st.sampled_from(HEADER_NAMES), st.binary()), st.binary())
def test_arbitrary_bytes_give_no_order(headers, body):
    header_lines = [b"%s: %s\n" % (name.encode(), value) for name, value in headers.items()]

    assert interpret_message(b"".join(header_lines) + b"\n" + body, None).orders == ()


@SEEDED
@given(st.sampled_from(SUBJECTS), st.lists(st.sampled_from(FRAGMENTS), min_size=10, max_size=60))
def test_shuffled_receipt_fragments_give_valid_items(subject, fragments):
    email = parse_rows("Order #100245\n" + " ".join(fragments), subject=subject)

    items = [item for order in email.orders for item in order.items]
    assert all(item.title and (item.unit_price or 0) >= 0 for item in items)


@SEEDED
@given(
    st.lists(st.tuples(st.integers(1, 50), st.decimals("0.01", "2000", places=2)), min_size=1),
    st.booleans(),
)
def test_unit_prices_are_recovered_from_either_kind_of_price(lines, prints_line_totals):
    subtotal = sum(quantity * price for quantity, price in lines)
    rows = [
        f"Desk Lamp | Qty: {quantity} | ${price * (quantity if prints_line_totals else 1):,}"
        for quantity, price in lines
    ]

    order = parse_order("\n".join([*rows, f"Subtotal | ${subtotal:,}"]))

    assert [(item.quantity, item.unit_price) for item in order.items] == lines


@SEEDED
@given(st.sampled_from([normalize_order_number, normalize_tracking_number]), st.text())
def test_normalizing_twice_changes_nothing(normalize_number, text):
    assert normalize_number(normalize_number(text)) == normalize_number(text)


@SEEDED
@given(st.text())
def test_postal_code_comes_from_the_address(text):
    address = parse_address(text)

    assert address.postal_code in address.text.upper()
