"""Scans of a real IMAP server."""

import logging
from contextlib import closing

import pytest

from flipcrate.inboxes.mailboxes.base import MessageQuery
from flipcrate.inboxes.mailboxes.imap.mailbox import ImapMailbox
from flipcrate.inboxes.models import ReviewState
from flipcrate.inboxes.scanning.runs import run_scan
from flipcrate.inboxes.scheduling import rescan_inbox
from flipcrate.parsing.headers import parse_headers
from tests.dovecot import run_dovecot
from tests.mail import (
    build_message,
    build_messages,
    link_account,
    list_order_indexes,
    scan_inbox,
    subtract_days,
)


def read_server_state(imap_user):
    state = {}
    with imap_user.open_client() as client:
        for _, _, name in client.list_folders():
            client.select_folder(name, readonly=True)
            state[name] = client.fetch(client.search(), ["FLAGS", "INTERNALDATE", "BODY.PEEK[]"])
    return state


def read_past_batches(account, **query_fields):
    query = MessageQuery(since=subtract_days(90), **query_fields)
    with closing(ImapMailbox(account)) as mailbox:
        return list(mailbox.read_past_headers(query=query, cursor=""))


def test_scan_leaves_messages_and_flags_unchanged(team, imap_user):
    imap_user.append_messages(build_messages(3))
    imap_user.append_message(build_message(3), "Archive")
    state_before = read_server_state(imap_user)

    scan_inbox(link_account(team, imap_user.account))

    assert list_order_indexes(team) == [0, 1, 2, 3]
    assert state_before["INBOX"][1][b"FLAGS"] == (rb"\Recent",)
    assert read_server_state(imap_user) == state_before


@pytest.mark.parametrize("folder", ["Archive", "Drops/Pokémon & more", 'Say "hi": 2027', "2027"])
def test_archive_and_user_folders_are_read(team, imap_user, folder):
    imap_user.append_message(build_message(), folder)

    scan_inbox(link_account(team, imap_user.account))

    assert list_order_indexes(team) == [0]


def test_sent_drafts_and_trash_are_skipped(team, imap_user):
    for index, folder in enumerate(["INBOX", "Sent", "Drafts", "Trash"]):
        imap_user.append_message(build_message(index), folder)

    scan_inbox(link_account(team, imap_user.account))

    assert list_order_indexes(team) == [0]


def test_junk_is_held(team, imap_user):
    imap_user.append_message(build_message(), "Junk")

    scan_inbox(link_account(team, imap_user.account))

    assert team.source_emails.get().review_state == ReviewState.HELD


def test_next_scan_reads_new_mail_in_old_and_new_folders(team, imap_user):
    imap_user.append_message(build_message(0))
    inbox = scan_inbox(link_account(team, imap_user.account))
    imap_user.append_message(build_message(1))
    imap_user.append_message(build_message(2), "Drops")

    scan_inbox(inbox)

    assert list_order_indexes(team) == [0, 1, 2]


def test_new_mail_is_found_after_deletions(team, imap_user):
    imap_user.append_messages(build_messages(3))
    inbox = scan_inbox(link_account(team, imap_user.account))
    imap_user.append_messages([build_message(3), build_message(4)])
    with imap_user.open_client() as client:
        client.select_folder("INBOX")
        client.move([1, 2, 5], "Trash")

    scan_inbox(inbox)

    assert list_order_indexes(team) == [0, 1, 2, 3]


def test_older_mail_is_read_only_on_request(team, imap_user):
    for index, age_days in enumerate([400, 200, 89]):
        imap_user.append_message(build_message(index), received_at=subtract_days(age_days))
    inbox = scan_inbox(link_account(team, imap_user.account))
    assert list_order_indexes(team) == [2]

    scan_inbox(rescan_inbox(team=team, inbox_id=inbox.id, since=subtract_days(365).date()))

    assert list_order_indexes(team) == [1, 2]


def test_first_batch_holds_the_newest_mail(team, imap_user):
    imap_user.append_messages(build_messages(53))
    inbox = link_account(team, imap_user.account)

    run_scan(inbox_id=inbox.id, time_limit_seconds=0, reads_past_mail=True)

    inbox.refresh_from_db()
    assert list_order_indexes(team) == list(range(3, 53))
    assert (inbox.scan_read_count, inbox.scan_total_count) == (50, 53)


def test_sender_query_finds_direct_and_relayed_mail(imap_user):
    senders = [
        "hi@cardshop.com",
        "hi_at_cardshop_com_x1y2@icloud.com",
        "a@kicks.com",
        "b@other.com",
    ]
    imap_user.append_messages(
        [build_message(headers={"From": sender, "Subject": sender}) for sender in senders]
    )

    [batch] = read_past_batches(imap_user.account, senders=["hi@cardshop.com", "a@kicks.com"])

    assert {parse_headers(message.raw_headers).subject for message in batch.messages} == set(
        senders[:3]
    )


def test_commands_stay_within_the_message_limit(settings):
    with run_dovecot("MESSAGELIMIT=4") as server:
        server.allow_connections(settings)
        user = server.create_user()
        user.append_messages(build_messages(10))

        batches = read_past_batches(user.account)

    assert [len(batch.messages) for batch in batches] == [4, 4, 2]


def test_all_mail_folder_is_read_without_its_sent_mail(settings):
    with run_dovecot("X-GM-EXT-1") as server:
        server.allow_connections(settings)
        user = server.create_user("me@example.com")
        sent = {"From": "me@example.com", "To": "friend@example.com", "Subject": "sent"}
        forwarded = {"From": "me@example.com", "To": "me@example.com", "Subject": "forwarded"}
        for headers in [sent, forwarded, {"Subject": "received"}]:
            user.append_message(build_message(headers=headers), "All Mail")

        [batch] = read_past_batches(user.account)

    subjects = [parse_headers(message.raw_headers).subject for message in batch.messages]
    assert subjects == ["received", "forwarded"]


def test_debug_log_holds_no_password_or_body(team, imap_user, caplog):
    imap_user.append_message(build_message())

    with caplog.at_level(logging.DEBUG):
        scan_inbox(link_account(team, imap_user.account))

    assert list_order_indexes(team) == [0]
    assert imap_user.account.secret not in caplog.text
    assert "Prismatic" not in caplog.text
