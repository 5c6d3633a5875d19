"""Messages whose bodies a scan cannot read."""

from unittest.mock import patch

import pytest
from imapclient import IMAPClient

from dev.mail.mailbox import FakeMailbox
from flipcrate.inboxes.models import InboxStatus, ReadError, ReviewState
from flipcrate.inboxes.scanning import scanner
from flipcrate.inboxes.scheduling import rescan_inbox
from tests.client import pull_rows
from tests.mail import (
    DMARC_FAILED,
    add_fake_messages,
    build_message,
    build_messages,
    increment_parser_version,
    link_account,
    list_order_indexes,
    scan_inbox,
)


def withhold_bodies():
    return patch.object(FakeMailbox, "read_bodies", return_value=[])


def disconnect_on_fetch(*, uid, item):
    fetch = IMAPClient.fetch

    def fetch_or_disconnect(client, uids, items):
        if uid in uids and item in items:
            client.socket().sendall(b"tag LOGOUT\r\n")
        return fetch(client, uids, items)

    return patch.object(IMAPClient, "fetch", fetch_or_disconnect)


def rescan_manually(inbox):
    return scan_inbox(rescan_inbox(team=inbox.team, inbox_id=inbox.id))


def test_oversized_message_waits_in_review_with_the_reason(team, owner, monkeypatch):
    monkeypatch.setattr(scanner, "MAX_MESSAGE_BYTES", 100)
    add_fake_messages(build_message(headers={"Subject": "Shipped: Elite Trainer Box"}))

    scan_inbox(link_account(team))

    [email] = pull_rows(owner, "sourceEmails")
    assert email["reviewReason"] == "not_understood"
    assert "over 25 MB" in email["readError"]


def test_withheld_body_is_stored_with_the_reason(team):
    add_fake_messages(build_message())

    with withhold_bodies():
        scan_inbox(link_account(team))

    assert team.source_emails.get().read_error == ReadError.UNAVAILABLE


def test_manual_rescan_reads_a_withheld_body(team):
    add_fake_messages(build_message())
    with withhold_bodies():
        inbox = scan_inbox(link_account(team))

    rescan_manually(inbox)

    assert (list_order_indexes(team), team.source_emails.get().read_error) == ([0], "")


def test_withheld_body_is_held_once_it_fails_dmarc(team):
    add_fake_messages(build_message(headers=DMARC_FAILED))
    with withhold_bodies():
        inbox = scan_inbox(link_account(team))

    rescan_manually(inbox)

    assert team.source_emails.get().review_state == ReviewState.HELD
    assert not team.orders.exists()


def test_withheld_body_keeps_the_order_of_an_earlier_scan(team, monkeypatch):
    add_fake_messages(build_message())
    inbox = scan_inbox(link_account(team))
    increment_parser_version(monkeypatch)

    with withhold_bodies():
        rescan_manually(inbox)

    assert list_order_indexes(team) == [0]


@pytest.mark.parametrize("item", ["INTERNALDATE", "BODY.PEEK[]"])
def test_message_that_ends_every_connection_is_skipped_after_retries(team, imap_user, item):
    for raw_message in build_messages(3):
        imap_user.append_message(raw_message)
    inbox = link_account(team, imap_user.account)

    with disconnect_on_fetch(uid=2, item=item):
        statuses = [scan_inbox(inbox).status for _ in range(4)]

    assert statuses == [InboxStatus.ERROR] * 3 + [InboxStatus.ACTIVE]
    assert len(list_order_indexes(team)) == 2
