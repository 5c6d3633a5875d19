from django.db import transaction
from rest_framework_simplejwt.token_blacklist.models import OutstandingToken

from flipcrate.accounts.models import User
from flipcrate.sync.broadcast import disconnect_member
from flipcrate.sync.transactions import lock_team
from flipcrate.teams.deletion import close_team
from flipcrate.teams.members import resend_members
from flipcrate.teams.models import Member, Role
from flipcrate.teams.selectors import list_memberships
from flipcrate.teams.tasks import purge_closed_teams


def rename_user(*, user: User, display_name: str) -> None:
    user.display_name = display_name
    user.save(update_fields=["display_name"])
    for member in list_memberships(user_id=user.id):
        resend_members(member.team_id)


@transaction.atomic
def delete_account(*, user: User) -> None:
    """Delete `user` and the team that they own. Their work in other teams stays."""
    # Locking teams in ID order keeps two deletions from deadlocking.
    for member in Member.objects.filter(invited_email=user.email).order_by("team_id"):
        if member.role == Role.OWNER:
            close_team(member.team)
            transaction.on_commit(purge_closed_teams.delay, robust=True)
        else:
            delete_member(member)
    OutstandingToken.objects.filter(user=user).delete()
    user.delete()


def delete_member(member: Member) -> None:
    with lock_team(member.team_id):
        disconnect_member(member.id)
        member.delete()
        resend_members(member.team_id)
