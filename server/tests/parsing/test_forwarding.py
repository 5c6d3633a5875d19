from datetime import date

import pytest

from tests.parsing.messages import create_html_message, create_message, parse_message

FORWARD = {
    "sender": "Sam <sam@gmail.com>",
    "subject": "Fwd: Order confirmed",
    "headers": {"Date": "20 Mar 2026 09:00 -0500", "Message-ID": "<forward@example.com>"},
}
GMAIL_QUOTE = """\
---------- Forwarded message ---------
From: Acme <hello@acme.example>
Date: Tue, Mar 3, 2026 at 3:00 PM
Subject: Order confirmed
To: <account7@example.com>

Order #100245
Arriving Monday
"""
APPLE_QUOTE = """\
> Begin forwarded message:
>
> From: "Acme" <hello@acme.example>
> Subject: Order confirmed
> Date: March 3, 2026 at 3:00:00 PM EST
> To: account7@example.com
>
> Order #100245
> Arriving Monday
"""
OUTLOOK_QUOTE = """\
This one was canceled, I think.
________________________________
From: Acme [mailto:hello@acme.example]
Sent: Tuesday, March 3, 2026 3:00 PM
To: Dana <account7@example.com>
Subject: Order confirmed

Order #100245
Arriving Monday
"""


def assert_is_original(email):
    assert (email.kind, email.retailer, email.eta) == ("order", "Acme", date(2026, 3, 9))
    assert email.headers.sender == "hello@acme.example"
    assert email.headers.recipient == "account7@example.com"
    assert email.headers.message_id == "<forward@example.com>"


@pytest.mark.parametrize("quote", [GMAIL_QUOTE, APPLE_QUOTE, OUTLOOK_QUOTE])
def test_inline_forward_is_read_as_its_original(quote):
    message = create_message(**FORWARD)
    message.set_content(quote)

    assert_is_original(parse_message(message))


def test_attached_forward_is_read_as_its_original():
    message = create_html_message("See the attachment.", **FORWARD)
    rows = "Order #100245\nArriving Monday"
    message.add_attachment(create_html_message(rows, headers={"To": "account7@example.com"}))

    assert_is_original(parse_message(message))
