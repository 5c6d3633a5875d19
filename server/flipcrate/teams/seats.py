"""A plan's seats go to the owner, then to the oldest members, then to invitations."""

from uuid import UUID

from django.db.models import QuerySet

from flipcrate.api.errors import PlanLimitError
from flipcrate.teams.models import Member, MemberStatus, Role, Team
from flipcrate.teams.plans import PLAN_LIMITS, get_current_plan


def filter_current_members(team_id: UUID) -> QuerySet[Member]:
    """Return the active and invited members of `team_id`."""
    return Member.objects.filter(team_id=team_id).exclude(status=MemberStatus.REMOVED)


def is_over_seat_limit(member: Member) -> bool:
    if member.role == Role.OWNER:
        return False
    seat_count = PLAN_LIMITS[get_current_plan(member.team)].seat_count
    # An invitation has no `joined_at`, and PostgreSQL sorts nulls last.
    teammates = (
        filter_current_members(member.team_id)
        .exclude(role=Role.OWNER)
        .order_by("joined_at", "created_at", "id")
    )
    return member.id not in teammates.values_list("id", flat=True)[: seat_count - 1]


def check_free_seat(team: Team) -> None:
    """Raise PlanLimitError if every seat is taken. `team` must be read inside `lock_team`."""
    plan = get_current_plan(team)
    limit = PLAN_LIMITS[plan].seat_count
    if filter_current_members(team.id).count() >= limit:
        noun = "seat" if limit == 1 else "seats"
        raise PlanLimitError(
            f"The {plan.label} plan includes {limit} {noun}. Upgrade to invite more."
        )
