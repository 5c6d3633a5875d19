from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from flipcrate.accounts.models import User
from flipcrate.sync.broadcast import notify_team
from flipcrate.sync.transactions import lock_team
from flipcrate.teams.models import Member, MemberStatus, Plan, Role, Team
from flipcrate.teams.tasks import rebuild_stale_orders


@transaction.atomic
def create_team(*, owner: User, time_zone: str) -> Team:
    """Create the team of `owner`, or return the one that they already own."""
    team, is_new = Team.objects.get_or_create(
        owner=owner,
        defaults={
            "name": f"{owner.display_name}’s team",
            "plan": Plan(settings.DEFAULT_PLAN),
            "time_zone": time_zone,
        },
    )
    if not is_new:
        return team
    with lock_team(team.id):
        Member.objects.create(
            team=team,
            user=owner,
            role=Role.OWNER,
            invited_email=owner.email,
            status=MemberStatus.ACTIVE,
        )
    return team


def update_team(*, team_id: UUID, fields: dict[str, str]) -> Team:
    teams = Team.objects.filter(id=team_id)
    with lock_team(team_id):
        previous = teams.get()
        teams.update(**fields)
        team = teams.get()
        if (team.currency, team.time_zone) != (previous.currency, previous.time_zone):
            teams.update(orders_stale_since=timezone.now())
            transaction.on_commit(rebuild_stale_orders.delay, robust=True)
        notify_team(team_id)
    return team
