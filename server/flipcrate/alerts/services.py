"""Call these inside `lock_team`."""

from collections.abc import Callable
from dataclasses import asdict
from typing import Any

from flipcrate.alerts import wording
from flipcrate.alerts.models import Alert, AlertKind, AlertPreferences, EmailCursor
from flipcrate.inboxes.models import Inbox
from flipcrate.orders.models import Order
from flipcrate.packages.events import find_current_event
from flipcrate.packages.models import Package
from flipcrate.parsing.results import TrackingStatus
from flipcrate.teams.models import Member, Team

DESCRIBERS_BY_KIND: dict[AlertKind, Callable[[Any], wording.AlertText]] = {
    AlertKind.CANCELLATION: wording.describe_cancellation,
    AlertKind.DELIVERY: wording.describe_delivery,
    AlertKind.EXCEPTION: wording.describe_exception,
    AlertKind.INBOX_REVOKED: wording.describe_revocation,
}


def create_alert(
    *,
    team: Team,
    kind: AlertKind,
    event_key: str,
    order: Order | None = None,
    package: Package | None = None,
    inbox: Inbox | None = None,
) -> None:
    """Create one alert per `kind` and `event_key`. Call it in the transaction that caused it."""
    if team.alerts.filter(kind=kind, event_key=event_key).exists():
        return
    team.alerts.create(
        kind=kind,
        event_key=event_key,
        order=order,
        package=package,
        inbox=inbox,
        team_version=read_team_version(team),
        **asdict(DESCRIBERS_BY_KIND[kind](order or package or inbox)),
    )


def read_team_version(team: Team) -> int:
    """Return the version under the lock; `team.sync_version` may predate it."""
    return Team.objects.values_list("sync_version", flat=True).get(id=team.id)


def set_alert_read(*, alert: Alert, member: Member, is_read: bool) -> None:
    other_ids = [reader_id for reader_id in alert.reader_ids if reader_id != member.id]
    alert.update_fields(reader_ids=[*other_ids, member.id] if is_read else other_ids)


def update_preferences(*, member: Member, fields: dict[str, Any]) -> None:
    preferences, _ = AlertPreferences.objects.get_or_create(member=member)
    if "has_email_copy" not in preferences.update_fields(**fields):
        return
    if preferences.has_email_copy:
        EmailCursor.objects.create(member=member, next_version=read_team_version(member.team))
    else:
        EmailCursor.objects.filter(member=member).delete()


def update_pickup_reminder(*, team: Team, package: Package) -> None:
    """Start a store pickup's reminder when it becomes ready, and finish it once it is collected."""
    event = find_current_event(package.events.all())
    if package.status == TrackingStatus.DELIVERED:
        team.reminders.filter(package=package).update(done=True)
    elif package.status == TrackingStatus.OUT_FOR_DELIVERY and event and event.can_alert:
        team.reminders.get_or_create(package=package)
