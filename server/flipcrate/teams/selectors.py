from uuid import UUID

from django.db.models import QuerySet

from flipcrate.api.errors import NotAllowedError
from flipcrate.teams.models import Member, MemberStatus
from flipcrate.teams.seats import is_over_seat_limit


def list_memberships(*, user_id: UUID) -> QuerySet[Member]:
    """Return the active memberships of `user_id`. The app opens the first one after sign-in."""
    memberships = Member.objects.filter(user_id=user_id, status=MemberStatus.ACTIVE)
    return memberships.select_related("team").order_by("-created_at")


def list_invitations(*, email: str) -> QuerySet[Member]:
    invitations = Member.objects.filter(invited_email=email, status=MemberStatus.INVITED)
    return invitations.select_related("team__owner").order_by("created_at")


def get_active_member(*, user_id: UUID, team_id: UUID) -> Member:
    """Return the membership that admits `user_id` to `team_id`, or raise NotAllowedError."""
    member = list_memberships(user_id=user_id).filter(team_id=team_id).first()
    if member is None:
        raise NotAllowedError("You’re no longer on this team.", code="not_a_member")
    if is_over_seat_limit(member):
        raise NotAllowedError(
            "This team’s plan no longer has a seat for you. Ask its owner to upgrade.",
            code="seat_limit",
        )
    return member
