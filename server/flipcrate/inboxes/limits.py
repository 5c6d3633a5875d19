"""A plan covers a team's oldest inboxes."""

from flipcrate.inboxes.models import SCANNABLE_STATUSES, Inbox
from flipcrate.inboxes.scheduling import start_scanning, stop_scanning
from flipcrate.inboxes.selectors import filter_linked_inboxes
from flipcrate.sync.transactions import lock_team
from flipcrate.teams.models import Team
from flipcrate.teams.plans import PLAN_LIMITS, check_inbox_limit, get_current_plan


def check_plan_covers(*, team: Team, inbox: Inbox | None) -> None:
    """Raise PlanLimitError unless the plan covers `inbox`, or one more inbox if it is None."""
    inboxes = list_oldest_first(team)
    index = inboxes.index(inbox) if inbox in inboxes else len(inboxes)
    check_inbox_limit(team=Team.objects.get(id=team.id), inbox_count=index + 1)


def apply_inbox_limit(*, team: Team) -> None:
    """Pause the newest inboxes over the plan's limit, and resume those that fit again."""
    with lock_team(team.id):
        limit = PLAN_LIMITS[get_current_plan(Team.objects.get(id=team.id))].inbox_count
        for index, inbox in enumerate(list_oldest_first(team)):
            if index >= limit and inbox.status in SCANNABLE_STATUSES:
                stop_scanning(inbox=inbox, is_paused_by_plan=True)
            elif index < limit and inbox.is_paused_by_plan:
                start_scanning(inbox)


def list_oldest_first(team: Team) -> list[Inbox]:
    return list(filter_linked_inboxes(team.id).order_by("created_at", "id"))
