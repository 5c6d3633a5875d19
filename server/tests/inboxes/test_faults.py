"""Each fault strikes a scan of Dovecot at a seeded point. Recovery must lose and double nothing."""

import math
import os
import random
import signal
import subprocess
import sys
from dataclasses import replace
from datetime import timedelta

import pytest
from django.conf import settings
from django.db import connection
from django.test import override_settings
from django.utils import timezone

from flipcrate.alerts.models import AlertKind
from flipcrate.inboxes.models import InboxStatus
from flipcrate.inboxes.scanning.runs import UNEXPECTED_ERROR_MESSAGE, run_scan
from flipcrate.inboxes.scheduling import request_scans
from flipcrate.inboxes.tasks import queue_due_scans
from tests.mail import build_message, build_messages, link_account, list_order_indexes, scan_inbox
from tests.network import reserve_closed_port, run_proxy

ORDER_COUNT = 45
CANCELED_COUNT = 15
MESSAGE_COUNT = ORDER_COUNT + CANCELED_COUNT


@pytest.fixture(params=[1, 2, 3])
def generator(request):
    return random.Random(request.param)


def append_mail(imap_user, generator, folder="INBOX"):
    """Append shuffled confirmations and cancellations, dated so that they raise alerts."""
    cancellations = [build_message(index, kind="cancel") for index in range(CANCELED_COUNT)]
    raw_messages = generator.sample(build_messages(ORDER_COUNT) + cancellations, MESSAGE_COUNT)
    imap_user.append_messages(raw_messages, folder, timezone.now() + timedelta(minutes=2))
    return raw_messages


def assert_scheduler_recovers(inbox, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=4))
    queue_due_scans()

    inbox.refresh_from_db()
    assert (inbox.status, inbox.is_scanning) == (InboxStatus.ACTIVE, False)
    assert inbox.source_emails.count() == MESSAGE_COUNT
    assert list_order_indexes(inbox.team) == list(range(ORDER_COUNT))
    assert inbox.team.alerts.filter(kind=AlertKind.CANCELLATION).count() == CANCELED_COUNT


@pytest.mark.parametrize("is_first_scan", [True, False])
@pytest.mark.parametrize("fault", ["cut_after_bytes", "stall_after_bytes"])
def test_broken_connection(team, imap_user, generator, time_machine, fault, is_first_scan):
    with run_proxy(imap_user.server.port) as link:
        inbox = link_account(team, replace(imap_user.account, imap_port=link.port))
        if not is_first_scan:
            scan_inbox(inbox)
        byte_count = sum(map(len, append_mail(imap_user, generator)))
        setattr(link, fault, generator.randrange(byte_count))
        with override_settings(IMAP_CONNECT_TIMEOUT_SECONDS=0.5, IMAP_READ_TIMEOUT_SECONDS=0.5):
            assert scan_inbox(inbox).status == InboxStatus.ERROR
        assert inbox.last_error != UNEXPECTED_ERROR_MESSAGE
        setattr(link, fault, math.inf)

        assert_scheduler_recovers(inbox, time_machine)


@pytest.mark.parametrize(
    "time_limit_seconds", [0, 60], ids=["during_first_scan", "after_first_scan"]
)
def test_changed_uid_validity(team, imap_user, generator, time_machine, time_limit_seconds):
    raw_messages = append_mail(imap_user, generator, "Orders")
    with imap_user.open_client() as client:
        client.select_folder("Orders")
        client.move(generator.sample(client.search(), 5), "Trash")
    inbox = link_account(team, imap_user.account)
    run_scan(inbox_id=inbox.id, time_limit_seconds=time_limit_seconds, reads_past_mail=True)

    with imap_user.open_client() as client:
        client.delete_folder("Orders")
    generator.shuffle(raw_messages)
    imap_user.append_messages(raw_messages, "Orders", timezone.now() + timedelta(minutes=2))
    request_scans(team_id=team.id, inboxes=[inbox])

    assert_scheduler_recovers(inbox, time_machine)


def run_faulty_process(*arguments, **environment):
    command = [sys.executable, "-m", "tests.faulty_process", connection.settings_dict["NAME"]]
    return subprocess.run(
        [*command, *map(str, arguments)], cwd=settings.BASE_DIR, env={**os.environ, **environment}
    ).returncode


@pytest.mark.django_db(transaction=True)
def test_killed_worker(team, imap_user, generator, time_machine):
    inbox = link_account(team, imap_user.account)
    append_mail(imap_user, generator)

    exit_code = run_faulty_process(
        "scan_until_killed",
        inbox.id,
        generator.randrange(MESSAGE_COUNT),
        IMAP_ALLOWED_HOSTS=inbox.imap_host,
        IMAP_CA_FILE=imap_user.server.ca_file,
    )

    assert exit_code == -signal.SIGKILL
    assert_scheduler_recovers(inbox, time_machine)


@pytest.mark.django_db(transaction=True)
def test_redis_down(team, imap_user, time_machine):
    inbox = link_account(team, imap_user.account)
    append_mail(imap_user, random.Random(1))

    with reserve_closed_port() as port:
        exit_code = run_faulty_process(
            "edit_and_rescan", inbox.id, REDIS_URL=f"redis://127.0.0.1:{port}/0"
        )

    assert exit_code == 0
    assert team.places.get().label == "Home"
    assert list_order_indexes(team) == []
    assert_scheduler_recovers(inbox, time_machine)
