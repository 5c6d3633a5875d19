"""Requests scans. The request is a row, so `queue_due_scans` honors it after a Redis outage."""

from datetime import date, datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db import transaction

from flipcrate.api.errors import RequestError
from flipcrate.inboxes.models import SCANNABLE_STATUSES, Inbox, InboxStatus, ScanState
from flipcrate.inboxes.scanning.leases import release_lease
from flipcrate.inboxes.selectors import get_inbox
from flipcrate.inboxes.tasks import scan_all_mail, scan_new_mail
from flipcrate.parsing.results import PARSER_VERSION
from flipcrate.sync.transactions import lock_team
from flipcrate.teams.models import Team


def request_scans(*, team_id: UUID, inboxes: list[Inbox]) -> None:
    def queue_tasks() -> None:
        for inbox in inboxes:
            task = scan_new_mail if inbox.cursor else scan_all_mail
            task.delay(inbox.id)

    # The lock orders this request with the end of a running scan, which checks `is_requested`.
    with lock_team(team_id):
        ScanState.objects.filter(inbox__in=inboxes).update(is_requested=True)
        transaction.on_commit(queue_tasks, robust=True)


def rescan_inbox(*, team: Team, inbox_id: UUID, since: date | None = None) -> Inbox:
    """Scan at the user's request. `since` extends the scanned period into the past."""
    with lock_team(team.id):
        inbox = get_inbox(team_id=team.id, inbox_id=inbox_id)
        if inbox.status == InboxStatus.PAUSED:
            raise RequestError("Resume this inbox to scan it.", code="inbox_paused")
        if inbox.status == InboxStatus.REVOKED:
            raise RequestError("Reconnect this inbox to scan it.", code="inbox_revoked")
        if since:
            extend_scanned_period(inbox=inbox, since=since)
        start_manual_scans(team=team, inboxes=[inbox])
    return inbox


def rescan_all_inboxes(*, team: Team) -> None:
    with lock_team(team.id):
        inboxes = list(team.inboxes.filter(status__in=SCANNABLE_STATUSES))
        start_manual_scans(team=team, inboxes=inboxes)


def start_manual_scans(*, team: Team, inboxes: list[Inbox]) -> None:
    """Show `inboxes` as scanning, and read again what an older parser version read."""
    for inbox in inboxes:
        inbox.update_fields(is_scanning=True)
        outdated_state = ScanState.objects.filter(inbox=inbox, parser_version__lt=PARSER_VERSION)
        if outdated_state.update(parser_version=PARSER_VERSION):
            inbox.backfills.create(since=inbox.scanned_since)
    request_scans(team_id=team.id, inboxes=inboxes)


def extend_scanned_period(*, inbox: Inbox, since: date) -> None:
    start = datetime.combine(since, time.min, ZoneInfo(inbox.team.time_zone))
    if start < inbox.scanned_since:
        inbox.backfills.create(since=start, before=inbox.scanned_since)
        inbox.update_fields(scanned_since=start)


def start_scanning(inbox: Inbox) -> None:
    """Activate a linked, reconnected or resumed inbox. Call inside `lock_team`."""
    inbox.update_fields(status=InboxStatus.CONNECTING, last_error="", is_paused_by_plan=False)
    start_manual_scans(team=inbox.team, inboxes=[inbox])


def stop_scanning(*, inbox: Inbox, is_paused_by_plan: bool) -> None:
    """Pause `inbox`; a running scan later resumes from its cursor. Call inside `lock_team`."""
    release_lease(inbox)
    inbox.update_fields(
        status=InboxStatus.PAUSED,
        last_error="",
        is_scanning=False,
        is_paused_by_plan=is_paused_by_plan,
    )
