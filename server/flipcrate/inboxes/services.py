from uuid import UUID

from django.shortcuts import get_object_or_404

from flipcrate.inboxes.limits import apply_inbox_limit, check_plan_covers
from flipcrate.inboxes.models import Inbox, InboxStatus
from flipcrate.inboxes.scheduling import start_scanning, stop_scanning
from flipcrate.orders.services import delete_inbox_orders
from flipcrate.sync.transactions import lock_team
from flipcrate.teams.models import Team


def pause_inbox(*, team: Team, inbox_id: UUID) -> Inbox:
    with lock_team(team.id):
        inbox = get_object_or_404(team.inboxes, id=inbox_id)
        stop_scanning(inbox=inbox, is_paused_by_plan=False)
    return inbox


def resume_inbox(*, team: Team, inbox_id: UUID) -> Inbox:
    with lock_team(team.id):
        inbox = get_object_or_404(team.inboxes, id=inbox_id)
        if inbox.status == InboxStatus.PAUSED:
            check_plan_covers(team=team, inbox=inbox)
            start_scanning(inbox)
    return inbox


def remove_inbox(*, team: Team, inbox_id: UUID, delete_orders: bool) -> None:
    with lock_team(team.id):
        inbox = get_object_or_404(team.inboxes, id=inbox_id)
        if delete_orders:
            delete_inbox_orders(inbox=inbox)
        credential = inbox.credential_ref
        inbox.delete()
        credential.delete()
        apply_inbox_limit(team=team)
