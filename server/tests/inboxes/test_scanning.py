"""What a scan stores, on the fake mailbox."""

from unittest.mock import Mock

import pytest
from django.db import ProgrammingError

from flipcrate.inboxes.models import InboxStatus, ReviewState
from flipcrate.inboxes.scanning import scanner, storage
from flipcrate.inboxes.scheduling import rescan_inbox
from flipcrate.parsing.results import PARSER_VERSION, EmailKind
from flipcrate.sync.transactions import lock_team
from tests.factories.inboxes import InboxFactory
from tests.mail import (
    ADDRESS,
    DMARC_FAILED,
    add_fake_messages,
    build_message,
    build_messages,
    increment_parser_version,
    link_account,
    list_order_indexes,
    scan_inbox,
    subtract_days,
)

DMARC_PASSED = {"Authentication-Results": "mx.example.com; dmarc=pass header.from=target.com"}
UNLISTED_SENDER = {"From": "Corner Cards <maya@cornercards.com>"}
VAGUE_HEADERS = {**UNLISTED_SENDER, "Subject": "Hello Jordan"}


def list_kinds(team):
    return sorted(team.source_emails.values_list("parsed_kind", flat=True))


def test_first_scan_covers_90_days(team):
    add_fake_messages(build_message(0), received_at=subtract_days(92))
    add_fake_messages(build_message(1), received_at=subtract_days(89))

    scan_inbox(link_account(team))

    assert list_order_indexes(team) == [1]


def test_finished_scan_leaves_the_inbox_active(team):
    inbox = scan_inbox(link_account(team))

    assert (inbox.status, inbox.is_scanning) == (InboxStatus.ACTIVE, False)
    assert inbox.last_scan_at >= inbox.created_at


def test_source_email_holds_headers_and_parser_version(team):
    add_fake_messages(build_message(recipient="jordan+7@example.com"))

    scan_inbox(link_account(team))

    email = team.source_emails.get()
    assert (email.sender, email.recipient) == ("orders@target.com", "jordan+7@example.com")
    assert (email.parsed_kind, email.parser_version) == (EmailKind.ORDER, PARSER_VERSION)


def test_nothing_is_stored_for_a_non_candidate(team):
    add_fake_messages(build_message(headers={"From": "mom@example.org", "Subject": "Dinner?"}))

    scan_inbox(link_account(team))

    assert list_kinds(team) == []


@pytest.mark.parametrize("message_id", ["<1@target.com>", None, f"<{'x' * 600}@target.com>"])
def test_copies_of_a_message_are_stored_once(team, message_id):
    raw_message = build_message(headers={"Message-ID": message_id})
    add_fake_messages(raw_message, raw_message)
    inbox = scan_inbox(link_account(team))
    add_fake_messages(raw_message)

    scan_inbox(inbox)

    assert list_kinds(team) == [EmailKind.ORDER]


def test_different_messages_without_message_id_are_all_stored(team):
    add_fake_messages(*(build_message(index, headers={"Message-ID": None}) for index in range(2)))

    scan_inbox(link_account(team))

    assert list_order_indexes(team) == [0, 1]


@pytest.mark.parametrize(
    ("headers", "is_junk", "expected_state"),
    [
        ({}, False, ReviewState.ACCEPTED),
        (DMARC_FAILED, False, ReviewState.HELD),
        ({}, True, ReviewState.HELD),
        (DMARC_PASSED, True, ReviewState.ACCEPTED),
    ],
)
def test_unverified_mail_waits_in_review(team, headers, is_junk, expected_state):
    add_fake_messages(build_message(headers=headers), is_junk=is_junk)

    scan_inbox(link_account(team))

    assert team.source_emails.get().review_state == expected_state
    assert team.orders.exists() == (expected_state == ReviewState.ACCEPTED)


def test_oversized_message_is_stored_unread(team, monkeypatch):
    monkeypatch.setattr(scanner, "MAX_MESSAGE_BYTES", 10_000)
    add_fake_messages(build_message(0) + b" " * 10_000, build_message(1))

    scan_inbox(link_account(team))

    assert list_order_indexes(team) == [1]
    assert list_kinds(team) == [EmailKind.ORDER, EmailKind.UNKNOWN]


def test_ingestion_error_affects_one_message_and_logs_no_mail(team, monkeypatch, caplog):
    apply_source_emails = storage.apply_source_emails

    def fail_on_second_order(**arguments):
        apply_source_emails(**arguments)
        if 1 in list_order_indexes(team):
            raise ValueError(arguments["source_emails"][0].parse_result)

    monkeypatch.setattr(storage, "apply_source_emails", fail_on_second_order)
    add_fake_messages(*build_messages(3))

    scan_inbox(link_account(team))

    assert list_order_indexes(team) == [0, 2]
    assert list_kinds(team) == [EmailKind.ORDER, EmailKind.ORDER, EmailKind.UNKNOWN]
    assert "ValueError" in caplog.text
    assert "Prismatic" not in caplog.text


@pytest.mark.parametrize(
    ("error_class", "expected_status"),
    [(ValueError, InboxStatus.ACTIVE), (ProgrammingError, InboxStatus.ERROR)],
)
def test_rescan_recovers_mail_that_failed_to_apply(team, monkeypatch, error_class, expected_status):
    add_fake_messages(build_message())
    with monkeypatch.context() as patch:
        patch.setattr(storage, "apply_source_emails", Mock(side_effect=error_class))
        inbox = scan_inbox(link_account(team))
    assert inbox.status == expected_status

    scan_inbox(rescan_inbox(team=team, inbox_id=inbox.id))

    assert list_order_indexes(team) == [0]


def test_learned_senders_earlier_mail_is_read_again(team):
    add_fake_messages(build_message(0, headers=VAGUE_HEADERS))
    inbox = scan_inbox(link_account(team))
    assert not team.source_emails.exists()
    add_fake_messages(build_message(1, headers=UNLISTED_SENDER))

    scan_inbox(inbox)

    assert team.source_emails.filter(subject="Hello Jordan").exists()


def test_sender_learned_in_one_inbox_applies_to_the_others(team):
    add_fake_messages(build_message(0, headers=VAGUE_HEADERS))
    inbox = scan_inbox(link_account(team))
    other_inbox = scan_inbox(InboxFactory(team=team))
    add_fake_messages(build_message(1, headers=UNLISTED_SENDER), address=other_inbox.address)
    scan_inbox(other_inbox)

    scan_inbox(inbox)

    assert team.source_emails.get(subject="Hello Jordan").inbox.address == ADDRESS


def test_manual_rescan_rereads_what_an_older_parser_read(team, monkeypatch):
    add_fake_messages(build_message())
    inbox = scan_inbox(link_account(team))
    email_id = team.source_emails.get().id
    increment_parser_version(monkeypatch)

    scan_inbox(rescan_inbox(team=team, inbox_id=inbox.id))

    assert team.source_emails.get(id=email_id).parser_version == PARSER_VERSION + 1
    assert list_order_indexes(team) == [0]


def test_rereading_keeps_the_review_decision(team, monkeypatch):
    add_fake_messages(build_message(), is_junk=True)
    inbox = scan_inbox(link_account(team))
    with lock_team(team.id):
        team.source_emails.update(review_state=ReviewState.DISMISSED)
    increment_parser_version(monkeypatch)

    scan_inbox(rescan_inbox(team=team, inbox_id=inbox.id))

    assert team.source_emails.get().review_state == ReviewState.DISMISSED
