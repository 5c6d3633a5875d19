from uuid import UUID

from django.db import transaction

from flipcrate.inboxes.credentials import update_secret
from flipcrate.inboxes.limits import apply_inbox_limit, check_plan_covers
from flipcrate.inboxes.models import Inbox, InboxStatus
from flipcrate.inboxes.removal import purge_next_batch
from flipcrate.inboxes.scheduling import start_scanning, stop_scanning
from flipcrate.inboxes.selectors import get_inbox
from flipcrate.inboxes.tasks import purge_removed_inboxes
from flipcrate.sync.transactions import lock_team
from flipcrate.teams.models import Team


def pause_inbox(*, team: Team, inbox_id: UUID) -> Inbox:
    with lock_team(team.id):
        inbox = get_inbox(team_id=team.id, inbox_id=inbox_id)
        stop_scanning(inbox=inbox, is_paused_by_plan=False)
    return inbox


def resume_inbox(*, team: Team, inbox_id: UUID) -> Inbox:
    with lock_team(team.id):
        inbox = get_inbox(team_id=team.id, inbox_id=inbox_id)
        if inbox.status == InboxStatus.PAUSED:
            check_plan_covers(team=team, inbox=inbox)
            start_scanning(inbox)
    return inbox


def remove_inbox(*, team: Team, inbox_id: UUID, delete_orders: bool) -> None:
    """Hide the inbox and erase its secret. A task purges the rows beyond the first batch."""
    with lock_team(team.id):
        inbox = get_inbox(team_id=team.id, inbox_id=inbox_id)
        stop_scanning(inbox=inbox, is_paused_by_plan=False)
        inbox.update_fields(is_removed=True, deletes_orders=delete_orders)
        update_secret(inbox.credential_ref_id, "")
        apply_inbox_limit(team=team)
        if purge_next_batch(team_id=team.id, inbox_id=inbox.id):
            transaction.on_commit(purge_removed_inboxes.delay, robust=True)
