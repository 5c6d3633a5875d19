import pytest

from flipcrate.inboxes.models import InboxStatus
from tests.client import create_client
from tests.mail import ADDRESS, link_account

pytestmark = [pytest.mark.django_db(transaction=True), pytest.mark.urls("dev.mail.urls")]


def test_next_email_delivers_one_order_and_cancels_another_endlessly(team):
    link_account(team)
    statuses = []

    for _ in range(10):
        order_number = create_client().post(f"/{ADDRESS}/next-email").json()["orderNumber"]
        statuses.append(team.orders.get(order_number=order_number).status)

    assert statuses == ["confirmed", "shipped", "delivered", "confirmed", "canceled"] * 2


@pytest.mark.parametrize(("query", "expected_count"), [("", 1), ("?scan=false", 0)])
def test_posted_email_is_scanned_unless_declined(team, query, expected_count):
    link_account(team)

    create_client().post(f"/{ADDRESS}/emails{query}", {"kind": "order", "orderNumber": "1020030"})

    assert team.source_emails.count() == expected_count


def test_fault_reaches_the_inbox(team):
    link_account(team)

    create_client().post(f"/{ADDRESS}/fault", {"fault": "refused"})

    assert team.inboxes.get().status == InboxStatus.REVOKED
