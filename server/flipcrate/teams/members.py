"""Changing and ending memberships."""

from uuid import UUID

from django.shortcuts import get_object_or_404

from flipcrate.accounts.models import User
from flipcrate.api.errors import RequestError
from flipcrate.sync.broadcast import disconnect_member
from flipcrate.sync.transactions import lock_team
from flipcrate.teams.models import Member, MemberStatus, Role
from flipcrate.teams.seats import filter_current_members


def change_role(*, team_id: UUID, member_id: UUID, role: Role) -> Member:
    with lock_team(team_id):
        member = get_teammate(team_id=team_id, member_id=member_id)
        if member.update_fields(role=role):
            disconnect_member(member.id)
    return member


def remove_member(*, team_id: UUID, member_id: UUID) -> None:
    """End a membership, or cancel an invitation."""
    with lock_team(team_id):
        member = get_teammate(team_id=team_id, member_id=member_id)
        member.update_fields(status=MemberStatus.REMOVED)
        disconnect_member(member.id)
        resend_members(team_id)


def leave_team(*, user: User, member_id: UUID) -> None:
    """End a membership of `user`, or decline an invitation to them."""
    member = get_object_or_404(Member, id=member_id, invited_email=user.email)
    remove_member(team_id=member.team_id, member_id=member.id)


def resend_members(team_id: UUID) -> None:
    """A member's JSON also depends on the plan, the other members and the user's name."""
    with lock_team(team_id):
        Member.record_changes(filter_current_members(team_id).values_list("id", flat=True))


def get_teammate(*, team_id: UUID, member_id: UUID) -> Member:
    member = get_object_or_404(filter_current_members(team_id), id=member_id)
    if member.role == Role.OWNER:
        raise RequestError("A team’s owner can’t be changed or removed.")
    return member
