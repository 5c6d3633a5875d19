import math
import threading
from dataclasses import replace

import pytest

from dev.models import MailboxFault
from flipcrate.inboxes import watcher
from flipcrate.inboxes.models import InboxStatus
from flipcrate.inboxes.services import pause_inbox
from tests.factories.inboxes import InboxFactory
from tests.mail import ADDRESS, add_fake_messages, build_message, link_account, list_order_indexes
from tests.network import run_proxy
from tests.polling import wait_until

pytestmark = pytest.mark.django_db(transaction=True)


def list_watcher_threads():
    return [thread for thread in threading.enumerate() if isinstance(thread, watcher.InboxWatcher)]


@pytest.fixture(autouse=True)
def run_watcher(team, settings, monkeypatch):
    monkeypatch.setattr(watcher, "REFRESH_INTERVAL_SECONDS", 0.05)
    monkeypatch.setattr(watcher, "FIRST_RETRY_SECONDS", 0.05)
    # Unless a test shortens this, only IDLE can announce mail in time.
    monkeypatch.setattr(watcher, "CHECK_INTERVAL_SECONDS", 600)
    stop_event = threading.Event()
    supervisor = threading.Thread(target=watcher.watch_inboxes, args=(stop_event,))
    supervisor.start()
    yield
    stop_event.set()
    supervisor.join()
    wait_until(lambda: not list_watcher_threads())


def test_idle_announces_each_new_message(team, imap_user):
    link_account(team, imap_user.account)

    for index in range(3):
        imap_user.append_message(build_message(index))
        wait_until(lambda index=index: index in list_order_indexes(team))

    assert list_order_indexes(team) == [0, 1, 2]


def test_mail_that_arrived_while_disconnected_is_found(team, imap_user, caplog):
    with run_proxy(imap_user.server.port) as link:
        link_account(team, replace(imap_user.account, imap_port=link.port))
        imap_user.append_message(build_message(0))
        wait_until(team.orders.exists)
        link.cut_after_bytes = 0
        imap_user.append_message(build_message(1))
        wait_until(lambda: "Cannot watch" in caplog.text)

        link.cut_after_bytes = math.inf
        wait_until(lambda: team.orders.count() == 2)

    assert list_order_indexes(team) == [0, 1]


def test_more_inboxes_than_database_connections_are_polled(team, settings, monkeypatch):
    monkeypatch.setattr(watcher, "CHECK_INTERVAL_SECONDS", 1)
    inbox_count = settings.DATABASES["default"]["OPTIONS"]["pool"]["max_size"] + 4
    inboxes = InboxFactory.create_batch(inbox_count, team=team, cursor="0")
    wait_until(lambda: len(list_watcher_threads()) == inbox_count)

    for index, inbox in enumerate(inboxes):
        add_fake_messages(build_message(index), address=inbox.address)
    wait_until(lambda: team.orders.count() == inbox_count)

    assert list_order_indexes(team) == list(range(inbox_count))


def test_paused_inbox_is_no_longer_watched(team):
    paused_inbox, active_inbox = InboxFactory.create_batch(2, team=team, cursor="0")
    wait_until(lambda: len(list_watcher_threads()) == 2)

    pause_inbox(team=team, inbox_id=paused_inbox.id)
    wait_until(lambda: len(list_watcher_threads()) == 1)

    assert list_watcher_threads()[0].inbox == active_inbox


def test_refused_credential_is_reported_without_waiting_for_the_schedule(team):
    MailboxFault.objects.create(address=ADDRESS, kind="refused")

    InboxFactory(team=team, address=ADDRESS, cursor="0")
    wait_until(team.alerts.exists)

    assert team.inboxes.get().status == InboxStatus.REVOKED
