"""Polls the tracking backend for open packages."""

import logging
from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import Q, QuerySet
from django.db.models.functions import Coalesce
from django.utils import timezone

from flipcrate.packages.events import DEFAULT_DESCRIPTIONS, sort_events
from flipcrate.packages.models import EventSource, Package, TrackingEvent
from flipcrate.packages.timeline import record_tracking_events
from flipcrate.packages.tracking import (
    CarrierEvent,
    TrackingReport,
    TrackingUnreachableError,
    create_tracking_backend,
)
from flipcrate.parsing.results import TrackingStatus
from flipcrate.sync.transactions import lock_team

logger = logging.getLogger(__name__)

OUT_FOR_DELIVERY_INTERVAL = timedelta(minutes=15)
DUE_SOON_INTERVAL = timedelta(hours=1)
DEFAULT_INTERVAL = timedelta(hours=4)
STALE_AGE = timedelta(days=30)
# An event this much older than its package is history, and raises no alert.
ALERT_WINDOW = timedelta(days=1)


def select_due_packages(now: datetime) -> QuerySet[Package]:
    """A stale package is still polled once, since a first scan finds many that have arrived."""
    is_due_soon = Q(eta__lte=now.date() + timedelta(days=1)) | Q(is_tracking_unreachable=True)
    is_due = (
        Q(last_poll_attempt_at__lte=now - DEFAULT_INTERVAL)
        | Q(is_due_soon, last_poll_attempt_at__lte=now - DUE_SOON_INTERVAL)
        | Q(
            status=TrackingStatus.OUT_FOR_DELIVERY,
            last_poll_attempt_at__lte=now - OUT_FOR_DELIVERY_INTERVAL,
        )
    )
    return (
        Package.objects.exclude(status=TrackingStatus.DELIVERED)
        .exclude(tracking_number="")
        .alias(last_active_at=Coalesce("last_event_at", "created_at"))
        .filter(Q(last_poll_attempt_at=None) | Q(is_due, last_active_at__gt=now - STALE_AGE))
    )


def poll_package(package_id: UUID) -> None:
    packages = Package.objects.filter(id=package_id).select_related("team")
    package = packages.first()
    if package is None:
        return
    report, is_unreachable = None, True
    try:
        report = create_tracking_backend().track(package.carrier, package.tracking_number)
        is_unreachable = False
    except TrackingUnreachableError:
        logger.info("The tracking backend is unreachable for package_id=%s", package_id)
    except Exception:
        # Without a recorded attempt, the package would stay at the head of every batch.
        logger.exception("The tracking backend failed for package_id=%s", package_id)

    with lock_team(package.team_id):
        # The user may have deleted or renumbered the package during the call.
        package = packages.filter(tracking_number=package.tracking_number).first()
        if package is None:
            return
        package.update_fields(
            last_poll_attempt_at=timezone.now(), is_tracking_unreachable=is_unreachable
        )
        if report:
            package.update_fields(last_polled_at=timezone.now(), polled_eta=report.eta)
            record_tracking_events(
                team=package.team,
                events=build_new_events(package, report),
                changed_package_ids=[package.id],
            )


def build_new_events(package: Package, report: TrackingReport) -> list[TrackingEvent]:
    stored_events = sort_events(package.events.filter(source=EventSource.CARRIER))
    stored_keys = {(event.at, event.code) for event in stored_events}
    events = [event for event in report.events if (event.at, event.status) not in stored_keys]

    known_statuses = [event.code for event in stored_events[-1:]]
    known_statuses += [event.status for event in report.events]
    if report.status not in known_statuses:
        events.append(CarrierEvent(at=timezone.now(), status=report.status))

    return [
        TrackingEvent(
            package=package,
            at=event.at,
            code=event.status,
            description=event.description or DEFAULT_DESCRIPTIONS[event.status],
            location=event.location,
            source=EventSource.CARRIER,
            can_alert=event.at >= package.created_at - ALERT_WINDOW,
        )
        for event in events
    ]
