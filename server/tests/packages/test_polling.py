from datetime import date, timedelta

import pytest
from django.utils import timezone

from flipcrate.packages.polling import poll_package, select_due_packages
from flipcrate.packages.tasks import queue_due_polls
from flipcrate.packages.tracking import TrackingReport
from tests.factories.packages import PackageFactory
from tests.factories.places import PlaceFactory
from tests.fakes.tracking import FakeTrackingBackend, build_report
from tests.order_mail import (
    ETB,
    FIRST_NUMBER,
    build_confirmation,
    build_shipping,
    get_time,
    list_alert_kinds,
    list_lots,
    scan_emails,
)


@pytest.fixture
def backend(settings, monkeypatch):
    settings.TRACKING_BACKEND = "tests.fakes.tracking.FakeTrackingBackend"
    monkeypatch.setattr(FakeTrackingBackend, "reports_by_number", {})
    monkeypatch.setattr(FakeTrackingBackend, "is_unreachable", False)
    return FakeTrackingBackend


@pytest.fixture
def package(team):
    PlaceFactory(team=team)
    scan_emails(team, build_confirmation(), build_shipping(eta=date(2026, 11, 20)))
    return team.packages.get()


def test_reported_delivery_stocks_the_order_and_alerts(team, backend, package):
    backend.reports_by_number[FIRST_NUMBER] = build_report("delivered")

    queue_due_polls()

    assert team.orders.get().status == "delivered"
    assert list_lots(team) == [(ETB.title, 2, "in_stock")]
    assert list_alert_kinds(team) == ["delivery"]


def test_delivery_long_before_the_package_was_found_raises_no_alert(team, backend, package):
    backend.reports_by_number[FIRST_NUMBER] = build_report("delivered", last_event_at=get_time(4))

    poll_package(package.id)

    assert team.packages.get().status == "delivered"
    assert list_alert_kinds(team) == []


def test_repeated_timeline_updates_the_eta_and_adds_no_event(team, backend, package):
    for eta in (date(2026, 11, 21), date(2026, 11, 23)):
        report = build_report("in_transit", last_event_at=get_time(2), eta=eta)
        backend.reports_by_number[FIRST_NUMBER] = report
        poll_package(package.id)

    assert team.packages.get().eta == date(2026, 11, 23)
    assert package.events.filter(source="carrier").count() == len(report.events)


def test_status_without_events_enters_the_timeline_once(team, backend, package):
    backend.reports_by_number[FIRST_NUMBER] = TrackingReport(status="exception")

    poll_package(package.id)
    poll_package(package.id)

    assert package.events.get(source="carrier").code == "exception"
    assert list_alert_kinds(team) == ["exception"]


def test_unreachable_backend_keeps_the_state_and_flags_it_until_it_answers(team, backend, package):
    states = team.packages.values_list("status", "eta", "is_tracking_unreachable")
    backend.is_unreachable = True
    poll_package(package.id)
    assert states.get() == ("in_transit", date(2026, 11, 20), True)

    backend.is_unreachable = False
    poll_package(package.id)

    assert states.get() == ("in_transit", date(2026, 11, 20), False)


def test_backend_defect_does_not_leave_the_package_due(backend, package):
    backend.reports_by_number = None

    poll_package(package.id)

    assert not select_due_packages(timezone.now()).exists()


@pytest.mark.urls("dev.urls")
def test_development_endpoint_sets_the_report_and_polls_at_once(team, client, settings, package):
    settings.TRACKING_BACKEND = "dev.tracking.StoredTrackingBackend"

    for body in ({"status": "exception", "eta": "2027-03-01"}, {"isUnreachable": True}):
        client.post(f"/dev/tracking/{FIRST_NUMBER}", body, content_type="application/json")

    states = team.packages.values_list("status", "eta", "is_tracking_unreachable")
    assert states.get() == ("exception", date(2027, 3, 1), True)


def test_nothing_is_polled_without_a_backend(team, settings, package):
    settings.TRACKING_BACKEND = ""

    queue_due_polls()

    assert team.packages.get().last_poll_attempt_at is None


@pytest.mark.parametrize(
    ("status", "days_to_eta", "minutes_since_poll", "is_due"),
    [
        ("out_for_delivery", 0, 10, False),
        ("out_for_delivery", 0, 15, True),
        ("in_transit", 1, 30, False),
        ("in_transit", 1, 60, True),
        ("in_transit", 5, 180, False),
        ("in_transit", 5, 240, True),
        ("delivered", 0, 600, False),
    ],
)
def test_packages_are_polled_more_often_near_delivery(
    team, status, days_to_eta, minutes_since_poll, is_due
):
    now = timezone.now()
    PackageFactory(
        team=team,
        status=status,
        eta=now.date() + timedelta(days=days_to_eta),
        last_poll_attempt_at=now - timedelta(minutes=minutes_since_poll),
    )

    assert select_due_packages(now).exists() == is_due


def test_stale_package_is_polled_only_once(team, backend):
    now = timezone.now()
    package = PackageFactory(team=team, last_event_at=now - timedelta(days=31))
    assert select_due_packages(now).exists()

    poll_package(package.id)

    assert not select_due_packages(now + timedelta(days=1)).exists()


def test_package_without_a_number_is_not_polled(team):
    PackageFactory(team=team, tracking_number="")

    assert not select_due_packages(timezone.now()).exists()
