from smtplib import SMTPRecipientsRefused, SMTPServerDisconnected
from unittest.mock import patch

import pytest
from django.core.mail import EmailMessage
from django.utils import timezone

from flipcrate.alerts.emails import BURST_DELAY, MIN_EMAIL_INTERVAL
from flipcrate.alerts.tasks import queue_due_emails
from flipcrate.parsing.headers import NOTIFICATION_HEADER
from flipcrate.parsing.parser import parse_email
from flipcrate.parsing.results import EmailKind
from flipcrate.sync.transactions import lock_team
from flipcrate.teams.models import Plan, Team
from tests.order_mail import apply_change, build_cancellation, build_notice, scan_emails


@pytest.fixture
def run_schedule(time_machine):
    """Return a function that advances the clock, then runs the periodic task."""
    time_machine.move_to(timezone.now(), tick=False)

    def run_after(delay=BURST_DELAY):
        time_machine.shift(delay)
        queue_due_emails()

    return run_after


def set_preferences(member, **fields):
    apply_change(member, "alertPreferences", "update", member.id, **fields)


@pytest.fixture
def subscriber(helper):
    set_preferences(helper, hasEmailCopy=True)
    return helper


def cancel_orders(team, numbers):
    scan_emails(
        team, *(build_cancellation(order_number=f"90200{number:04d}") for number in numbers)
    )


def list_subjects(mailoutbox):
    return [message.subject for message in mailoutbox]


def test_only_a_subscriber_gets_a_copy(subscriber, run_schedule, mailoutbox):
    cancel_orders(subscriber.team, [1])

    run_schedule()

    [message] = mailoutbox
    assert message.to == [subscriber.user.email]
    assert message.body.startswith("Order canceled: Target …0001\n")


def test_burst_across_scans_is_one_email(subscriber, run_schedule, mailoutbox):
    cancel_orders(subscriber.team, range(30))
    run_schedule(BURST_DELAY / 2)
    cancel_orders(subscriber.team, range(30, 60))
    run_schedule(BURST_DELAY / 2)
    run_schedule(MIN_EMAIL_INTERVAL)

    assert list_subjects(mailoutbox) == ["Flipcrate: 60 Target orders canceled"]
    assert "…and 10 more" in mailoutbox[0].body


def test_later_alerts_wait_for_the_interval(subscriber, run_schedule, mailoutbox):
    cancel_orders(subscriber.team, [1])
    run_schedule()
    cancel_orders(subscriber.team, [2])
    run_schedule()
    scan_emails(subscriber.team, build_notice("exception"))
    run_schedule(MIN_EMAIL_INTERVAL)

    assert list_subjects(mailoutbox) == ["Flipcrate: Order canceled", "Flipcrate: 2 new alerts"]


def test_smtp_failure_is_retried(subscriber, run_schedule, mailoutbox):
    cancel_orders(subscriber.team, [1])
    with patch.object(EmailMessage, "send", side_effect=SMTPServerDisconnected):
        run_schedule()

    run_schedule()

    assert list_subjects(mailoutbox) == ["Flipcrate: Order canceled"]


def test_refused_address_is_retried_only_after_the_interval(subscriber, run_schedule):
    cancel_orders(subscriber.team, [1])

    with patch.object(EmailMessage, "send", side_effect=SMTPRecipientsRefused({})) as send:
        run_schedule()
        run_schedule()
        run_schedule(MIN_EMAIL_INTERVAL)

    assert send.call_count == 2


def test_crash_while_sending_is_retried(subscriber, run_schedule, mailoutbox):
    cancel_orders(subscriber.team, [1])
    with patch.object(EmailMessage, "send", side_effect=RuntimeError), pytest.raises(RuntimeError):
        run_schedule()

    run_schedule()

    assert list_subjects(mailoutbox) == ["Flipcrate: Order canceled"]


def test_alert_before_the_subscription_is_not_sent(owner, run_schedule, mailoutbox):
    cancel_orders(owner.team, [1])
    set_preferences(owner, hasEmailCopy=True)

    run_schedule()

    assert mailoutbox == []


@pytest.mark.parametrize("fields", [{"hasEmailCopy": False}, {"mutedKinds": ["cancellation"]}])
def test_preference_stops_the_copy(subscriber, run_schedule, mailoutbox, fields):
    set_preferences(subscriber, **fields)
    cancel_orders(subscriber.team, [1])

    run_schedule()

    assert mailoutbox == []


@pytest.mark.parametrize("fields", [{"role": "packer"}, {"status": "removed"}])
def test_former_helper_gets_no_copy(subscriber, run_schedule, mailoutbox, fields):
    with lock_team(subscriber.team_id):
        subscriber.update_fields(**fields)
    cancel_orders(subscriber.team, [1])

    run_schedule()

    assert mailoutbox == []


def test_helper_without_a_seat_gets_no_copy(subscriber, run_schedule, mailoutbox):
    Team.objects.update(plan=Plan.FREE)
    cancel_orders(subscriber.team, [1])

    run_schedule()

    assert mailoutbox == []


def test_copy_is_not_parsed_as_an_order(subscriber, run_schedule, mailoutbox):
    cancel_orders(subscriber.team, [1])
    run_schedule()
    message = mailoutbox[0].message()

    parsed = parse_email(message.as_bytes())

    assert NOTIFICATION_HEADER in message
    assert (parsed.kind, parsed.orders) == (EmailKind.UNKNOWN, ())
