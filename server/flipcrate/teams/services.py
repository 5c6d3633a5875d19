from django.conf import settings
from django.db import transaction

from flipcrate.accounts.models import User
from flipcrate.sync.transactions import lock_team
from flipcrate.teams.models import Member, MemberStatus, Plan, Role, Team


@transaction.atomic
def create_team(*, owner: User, time_zone: str) -> Team:
    team = Team.objects.create(
        owner=owner,
        name=f"{owner.display_name}’s team",
        plan=Plan(settings.DEFAULT_PLAN),
        time_zone=time_zone,
    )
    with lock_team(team.id):
        Member.objects.create(
            team=team,
            user=owner,
            role=Role.OWNER,
            invited_email=owner.email,
            status=MemberStatus.ACTIVE,
        )
    return team
