from datetime import timedelta

import pytest
from django.utils import timezone

from flipcrate.inboxes.models import ConnectionAttempt
from flipcrate.inboxes.tasks import delete_expired_attempts
from tests.client import create_client
from tests.mail import IMAP_FORM


@pytest.fixture(autouse=True)
def lower_limits(settings):
    settings.IMAP_FAILURES_PER_TEAM_PER_HOUR = 1
    settings.IMAP_FAILURES_PER_IP_PER_HOUR = 1


def post_password(member, password="app-password", client_address="192.0.2.1"):
    form = {**IMAP_FORM, "password": password}
    return create_client(member).post("/inboxes", form, REMOTE_ADDR=client_address).status_code


def test_failures_limit_their_team_on_any_ip_address(owner):
    post_password(owner, "wrong")

    assert post_password(owner, client_address="192.0.2.2") == 429


def test_failures_limit_their_ip_address_in_any_team(owner, other_team):
    post_password(owner, "wrong")

    assert post_password(other_team.members.get()) == 429


def test_successes_do_not_count(owner):
    assert [post_password(owner) for _ in range(3)] == [201, 201, 201]


def test_limit_ends_after_an_hour(owner, time_machine):
    post_password(owner, "wrong")

    time_machine.move_to(timezone.now() + timedelta(minutes=61))

    assert post_password(owner) == 201


def test_expired_attempts_are_deleted(owner, time_machine):
    post_password(owner, "wrong")
    time_machine.move_to(timezone.now() + timedelta(minutes=61))
    post_password(owner, "wrong")

    delete_expired_attempts()

    assert ConnectionAttempt.objects.count() == 1
