"""When scans run, and how they share an inbox."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.utils import timezone

from dev.mail.mailbox import FakeMailbox
from dev.models import MailboxFault
from flipcrate.alerts.models import AlertKind
from flipcrate.inboxes.mailboxes.errors import CursorExpiredError
from flipcrate.inboxes.models import InboxStatus
from flipcrate.inboxes.scanning.leases import LEASE_DURATION, LeaseLostError, acquire_lease
from flipcrate.inboxes.scanning.runs import run_scan, scan_until_done
from flipcrate.inboxes.scheduling import request_scans
from flipcrate.inboxes.services import pause_inbox, remove_inbox, resume_inbox
from flipcrate.inboxes.tasks import queue_due_scans
from flipcrate.inboxes.watcher import borrow_connection
from tests.mail import (
    ADDRESS,
    add_fake_messages,
    build_message,
    build_messages,
    get_order_number,
    link_account,
    list_order_indexes,
    scan_inbox,
)


@pytest.fixture
def inbox(team):
    return scan_inbox(link_account(team))


@pytest.fixture
def run_scheduler_after(time_machine):
    def run_scheduler(**duration):
        time_machine.move_to(timezone.now() + timedelta(**duration))
        queue_due_scans()

    return run_scheduler


@pytest.fixture
def interrupt_next_batch(monkeypatch):
    """Return a function that schedules an action for the middle of the next one-message batch."""
    actions = []
    read_bodies = FakeMailbox.read_bodies

    def read_bodies_after_actions(mailbox, messages):
        while messages and actions:
            actions.pop(0)()
        return read_bodies(mailbox, messages)

    monkeypatch.setattr("dev.mail.mailbox.BATCH_SIZE", 1)
    monkeypatch.setattr(FakeMailbox, "read_bodies", read_bodies_after_actions)
    return actions.append


def announce_order(inbox, order_index):
    add_fake_messages(build_message(order_index))
    request_scans(team_id=inbox.team_id, inboxes=[inbox])


def test_scheduler_scans_every_15_minutes(team, inbox, run_scheduler_after):
    add_fake_messages(build_message())

    run_scheduler_after(minutes=14)
    assert list_order_indexes(team) == []

    run_scheduler_after(minutes=1)
    assert list_order_indexes(team) == [0]


def test_paused_inbox_catches_up_when_resumed(team, inbox, run_scheduler_after):
    pause_inbox(team=team, inbox_id=inbox.id)
    announce_order(inbox, 0)
    run_scheduler_after(hours=1)
    assert list_order_indexes(team) == []

    scan_until_done(resume_inbox(team=team, inbox_id=inbox.id).id)

    assert list_order_indexes(team) == [0]


def test_unreachable_mailbox_is_an_error_until_a_retry_succeeds(inbox, run_scheduler_after):
    fault = MailboxFault.objects.create(address=ADDRESS, kind="unreachable")
    scan_inbox(inbox)
    assert inbox.status == InboxStatus.ERROR
    assert "didn’t answer" in inbox.last_error
    fault.delete()

    run_scheduler_after(minutes=1)

    inbox.refresh_from_db()
    assert (inbox.status, inbox.last_error) == (InboxStatus.ACTIVE, "")


def test_refused_credential_revokes_the_inbox_with_one_alert(team, inbox, run_scheduler_after):
    MailboxFault.objects.create(address=ADDRESS, kind="refused")

    scan_inbox(inbox)
    run_scheduler_after(hours=1)

    assert inbox.status == InboxStatus.REVOKED
    assert team.alerts.get(kind=AlertKind.INBOX_REVOKED).inbox == inbox


def test_unexpected_error_is_shown_and_retried(team, inbox, monkeypatch, run_scheduler_after):
    add_fake_messages(build_message())
    with monkeypatch.context() as patch:
        patch.setattr(FakeMailbox, "read_bodies", Mock(side_effect=KeyError))
        assert scan_inbox(inbox).status == InboxStatus.ERROR

    run_scheduler_after(minutes=1)

    assert list_order_indexes(team) == [0]


def test_expired_cursor_loses_no_mail(team, inbox, monkeypatch):
    add_fake_messages(build_message())
    monkeypatch.setattr(FakeMailbox, "read_new_headers", Mock(side_effect=[CursorExpiredError, []]))

    scan_inbox(inbox)

    assert list_order_indexes(team) == [0]


@pytest.mark.django_db(transaction=True)
def test_one_of_several_workers_gets_the_lease(inbox, time_machine):
    time_machine.move_to(timezone.now() + timedelta(hours=1))

    with ThreadPoolExecutor(8) as executor:
        leases = list(executor.map(borrow_connection()(acquire_lease), [inbox.id] * 8))

    assert len([lease for lease in leases if lease]) == 1


def test_worker_whose_lease_was_taken_over_cannot_write(team, time_machine):
    inbox = link_account(team)
    expired_lease = acquire_lease(inbox.id)
    time_machine.move_to(timezone.now() + LEASE_DURATION)
    assert acquire_lease(inbox.id)

    with pytest.raises(LeaseLostError), expired_lease.lock_inbox():
        pass


def test_request_during_a_scan_is_not_lost(team, inbox, monkeypatch):
    pending_indexes = [0]

    def announce_while_closing(mailbox):
        if pending_indexes:
            announce_order(inbox, pending_indexes.pop())

    monkeypatch.setattr(FakeMailbox, "close", announce_while_closing)

    scan_inbox(inbox)

    assert list_order_indexes(team) == [0]


def test_new_mail_overtakes_a_first_scan(team, interrupt_next_batch):
    add_fake_messages(*build_messages(3))
    inbox = link_account(team)
    interrupt_next_batch(lambda: announce_order(inbox, 9))

    scan_inbox(inbox)

    order_numbers = team.orders.order_by("created_at").values_list("order_number", flat=True)
    assert list(order_numbers) == [get_order_number(index) for index in (2, 9, 1, 0)]


def test_new_mail_run_leaves_past_mail_to_another_run(team):
    add_fake_messages(build_message())
    inbox = link_account(team)

    needs_another_run = run_scan(inbox_id=inbox.id, time_limit_seconds=60, reads_past_mail=False)

    assert needs_another_run
    assert list_order_indexes(team) == []


def test_pause_stops_a_running_scan(team, interrupt_next_batch):
    add_fake_messages(*build_messages(2))
    inbox = link_account(team)
    interrupt_next_batch(lambda: pause_inbox(team=team, inbox_id=inbox.id))

    scan_inbox(inbox)

    assert inbox.status == InboxStatus.PAUSED
    assert list_order_indexes(team) == []


def test_removal_stops_a_running_scan(team, interrupt_next_batch, caplog):
    add_fake_messages(*build_messages(2))
    inbox = link_account(team)
    interrupt_next_batch(lambda: remove_inbox(team=team, inbox_id=inbox.id, delete_orders=True))

    scan_until_done(inbox.id)

    assert list_order_indexes(team) == []
    assert caplog.records == []
