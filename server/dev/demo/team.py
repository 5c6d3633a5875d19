from django.utils import timezone

from dev.logins import HELPER_EMAIL, PACKER_EMAIL
from flipcrate.accounts.models import User
from flipcrate.sync.transactions import lock_team
from flipcrate.teams.models import Member, MemberStatus, Role, Team

MEMBERS = [
    (Role.HELPER, HELPER_EMAIL, "Priya Nair"),
    (Role.PACKER, PACKER_EMAIL, "Sam Okafor"),
]


def seed_members(*, team: Team) -> None:
    with lock_team(team.id):
        team.name = "Reyes Resale"
        team.save(update_fields=["name"])
        for role, email, display_name in MEMBERS:
            user, _ = User.objects.update_or_create(
                email=email, defaults={"display_name": display_name}
            )
            Member.objects.create(
                team=team,
                user=user,
                role=role,
                invited_email=email,
                status=MemberStatus.ACTIVE,
                joined_at=timezone.now(),
            )
