"""What a scan relies on, for the fake mailbox, IMAP, Gmail and Outlook alike."""

from contextlib import closing
from datetime import timedelta

import pytest

from flipcrate.inboxes.mailboxes.errors import CredentialRefusedError
from flipcrate.parsing.headers import parse_headers
from tests.mailboxes.hosts import (
    GmailHost,
    Host,
    ImapHost,
    OutlookHost,
    get_instant,
    list_subjects,
    list_summaries,
    read_new,
    read_past,
)

# More than one batch of the fake mailbox, Gmail and Outlook.
MESSAGE_COUNT = 60


@pytest.fixture(params=["fake", "imap", "gmail", "outlook"])
def host(request, db):
    if request.param == "imap":
        return ImapHost(request.getfixturevalue("imap_user"))
    return {"fake": Host, "gmail": GmailHost, "outlook": OutlookHost}[request.param]()


def deliver_many(host, *, interval):
    """Return the subjects, newest first."""
    subjects = [f"Order {index}" for index in range(MESSAGE_COUNT)]
    for index in reversed(range(MESSAGE_COUNT)):
        host.deliver_message(subjects[index], age=index * interval)
    return subjects


def read_only_summary(mailbox):
    [summary] = list_summaries(read_past(mailbox))
    return summary


def test_empty_mailbox_has_no_past_mail(mailbox):
    assert list_subjects(read_past(mailbox)) == []


def test_past_mail_is_newest_first(host, mailbox):
    expected_subjects = deliver_many(host, interval=timedelta(hours=1))

    assert list_subjects(read_past(mailbox)) == expected_subjects


def test_past_mail_of_one_second_is_complete(host, mailbox, time_machine):
    time_machine.move_to(get_instant(days_ago=0), tick=False)
    expected_subjects = deliver_many(host, interval=timedelta(0))

    assert set(list_subjects(read_past(mailbox))) == set(expected_subjects)


def test_past_mail_is_limited_to_the_date_range(host, mailbox):
    for day_count in (100, 50, 5):
        host.deliver_message(f"{day_count} days old", age=timedelta(days=day_count))

    assert list_subjects(read_past(mailbox, before=get_instant(days_ago=10))) == ["50 days old"]


def test_past_mail_includes_every_selected_sender(host, mailbox):
    senders = ["o'brien@shop.example", "orders@cards.example"]
    for sender in senders:
        host.deliver_message(sender, headers={"From": sender})

    assert set(list_subjects(read_past(mailbox, senders=senders))) == set(senders)


def test_past_mail_resumes_on_a_new_connection(host, mailbox):
    expected_subjects = deliver_many(host, interval=timedelta(hours=1))
    first_batch = read_past(mailbox)[0]

    with closing(host.open_mailbox()) as new_mailbox:
        later_batches = read_past(new_mailbox, first_batch.cursor)

    assert list_subjects([first_batch, *later_batches]) == expected_subjects


def test_past_mail_ends_after_its_last_cursor(host, mailbox):
    host.deliver_message("Order")

    assert list_subjects(read_past(mailbox, read_past(mailbox)[-1].cursor)) == []


def test_first_batch_reports_the_remaining_count(host, mailbox):
    deliver_many(host, interval=timedelta(hours=1))

    first_batch = read_past(mailbox)[0]

    assert len(first_batch.messages) + first_batch.remaining_count == MESSAGE_COUNT


def test_headers_survive_encoding(host, mailbox):
    sent_headers = {
        "From": '"Pokémon Center, Inc." <orders@pokemoncenter.com>',
        "To": "jordan+drop@example.com",
        "Message-ID": "<1@pokemoncenter.com>",
    }
    host.deliver_message("Your Pokémon order", headers=sent_headers)

    headers = parse_headers(read_only_summary(mailbox).raw_headers)

    assert headers.message_id == "<1@pokemoncenter.com>"
    assert headers.subject == "Your Pokémon order"
    assert headers.sender == "orders@pokemoncenter.com"
    assert headers.sender_name == "Pokémon Center, Inc."
    assert headers.recipient == "jordan+drop@example.com"


def test_headers_include_the_relayed_sender(host, mailbox):
    host.deliver_message("Order", headers={"X-ICLOUD-HME": "s=orders@nike.com"})

    assert parse_headers(read_only_summary(mailbox).raw_headers).sender == "orders@nike.com"


def test_summary_has_the_time_of_receipt(host, mailbox):
    host.deliver_message("Order", age=timedelta(days=3))

    difference = read_only_summary(mailbox).received_at - get_instant(days_ago=3)

    assert abs(difference) < timedelta(minutes=10)


def test_body_is_the_original_mime_source(host, mailbox):
    raw_message = host.deliver_message("Your Pokémon order")
    summary = read_only_summary(mailbox)

    assert list(mailbox.read_bodies([summary])) == [(summary, raw_message)]


@pytest.mark.parametrize(("folder", "is_junk"), [("Archive", False), ("Junk", True)])
def test_archive_and_junk_are_read(host, mailbox, folder, is_junk):
    cursor = mailbox.read_current_cursor()
    host.deliver_message("Order", folder=folder)

    [new_summary] = list_summaries(read_new(mailbox, cursor))

    assert new_summary.is_junk is is_junk
    assert read_only_summary(mailbox).is_junk is is_junk


@pytest.mark.parametrize("host", ["imap", "gmail", "outlook"], indirect=True)
def test_sent_mail_drafts_and_trash_are_skipped(host, mailbox):
    cursor = mailbox.read_current_cursor()
    for folder in ("Sent", "Drafts", "Trash", "INBOX"):
        host.deliver_message(folder, folder=folder)

    assert list_subjects(read_past(mailbox)) == ["INBOX"]
    assert list_subjects(read_new(mailbox, cursor)) == ["INBOX"]


def test_new_mail_starts_at_the_cursor(host, mailbox):
    host.deliver_message("Before")
    cursor = mailbox.read_current_cursor()
    host.deliver_message("After")

    assert list_subjects(read_new(mailbox, cursor)) == ["After"]


def test_new_mail_resumes_on_a_new_connection(host, mailbox):
    cursor = mailbox.read_current_cursor()
    expected_subjects = deliver_many(host, interval=timedelta(0))
    first_batch = read_new(mailbox, cursor)[0]

    with closing(host.open_mailbox()) as new_mailbox:
        later_batches = read_new(new_mailbox, first_batch.cursor)

    assert set(list_subjects([first_batch, *later_batches])) == set(expected_subjects)


def test_change_check_is_true_until_new_mail_is_read(host, mailbox):
    host.deliver_message("Before")
    cursor = mailbox.read_current_cursor()
    assert not mailbox.has_new_messages(cursor)

    host.deliver_message("After")

    assert mailbox.has_new_messages(cursor)
    assert not mailbox.has_new_messages(read_new(mailbox, cursor)[-1].cursor)


def test_revoked_access_is_a_refused_credential(host):
    host.revoke_access()

    with pytest.raises(CredentialRefusedError):
        host.open_mailbox().read_current_cursor()
