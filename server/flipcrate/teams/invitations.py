"""An invitation is a Member row that waits for its user."""

import logging
from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.core.mail import send_mail
from django.shortcuts import get_object_or_404
from django.utils import timezone

from flipcrate.accounts.models import User
from flipcrate.api.errors import NotAllowedError, RateLimitError, RequestError, UnavailableError
from flipcrate.sync.transactions import lock_team
from flipcrate.teams.models import Member, MemberStatus, Role, Team
from flipcrate.teams.seats import check_free_seat, filter_current_members, is_over_seat_limit
from flipcrate.teams.selectors import list_invitations

logger = logging.getLogger(__name__)

RATE_LIMIT_WINDOW = timedelta(days=1)


def invite_member(*, team_id: UUID, inviter: User, email: str, role: Role) -> Member:
    with lock_team(team_id):
        if filter_current_members(team_id).filter(invited_email=email).exists():
            raise RequestError(
                "This person is already invited or on your team.", code="conflict", field="email"
            )
        team = Team.objects.get(id=team_id)
        check_free_seat(team)
        check_rate_limits(team=team, email=email)
        invitation = Member.objects.create(
            team=team, role=role, invited_email=email, status=MemberStatus.INVITED
        )
    try:
        send_invitation_email(invitation=invitation, inviter=inviter)
    except OSError as error:
        logger.warning("Sending an invitation failed: error=%s", type(error).__name__)
        with lock_team(team_id):
            invitation.delete()
        raise UnavailableError(
            "We couldn’t send the invite. Check the address, then try again."
        ) from error
    return invitation


def accept_invitation(*, user: User, member_id: UUID) -> None:
    invitations = list_invitations(email=user.email).filter(id=member_id)
    with lock_team(get_object_or_404(invitations).team_id):
        invitation = get_object_or_404(invitations)
        if is_over_seat_limit(invitation):
            raise NotAllowedError(
                "This team has no free seat. Ask its owner to upgrade.", code="seat_limit"
            )
        invitation.update_fields(user=user, status=MemberStatus.ACTIVE, joined_at=timezone.now())


def check_rate_limits(*, team: Team, email: str) -> None:
    """Canceled and declined invitations count too, since each one sent an email."""
    invitations = Member.objects.filter(created_at__gt=timezone.now() - RATE_LIMIT_WINDOW).exclude(
        role=Role.OWNER
    )
    if invitations.filter(team=team).count() >= settings.INVITATIONS_PER_TEAM_PER_DAY:
        raise RateLimitError("You’ve sent a lot of invites today. Try again tomorrow.")
    if invitations.filter(invited_email=email).count() >= settings.INVITATIONS_PER_ADDRESS_PER_DAY:
        raise RateLimitError(
            "This address got several invites today. Try again tomorrow.", field="email"
        )


def send_invitation_email(*, invitation: Member, inviter: User) -> None:
    # The recipient has not asked for this mail, so it holds no free text: no team or display name.
    send_mail(
        subject="You’re invited to a team on Flipcrate",
        message=(
            f"{inviter.email} invited you to join their team as a {invitation.role}.\n\n"
            f"To accept or decline, open the Flipcrate app and sign in as "
            f"{invitation.invited_email}.\n\n"
            "If you don’t know them, you can ignore this email."
        ),
        from_email=None,
        recipient_list=[invitation.invited_email],
    )
