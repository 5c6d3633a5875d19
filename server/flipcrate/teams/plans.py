"""What each plan allows. Call the checks inside `lock_team`, so that they are race-free."""

import math
from dataclasses import dataclass

from django.utils import timezone

from flipcrate.api.errors import PlanLimitError
from flipcrate.teams.models import Plan, Team


@dataclass(frozen=True)
class PlanLimits:
    inbox_count: float
    seat_count: int


PLAN_LIMITS = {
    Plan.FREE: PlanLimits(inbox_count=1, seat_count=1),
    Plan.BASIC: PlanLimits(inbox_count=3, seat_count=1),
    Plan.PRO: PlanLimits(inbox_count=25, seat_count=3),
    Plan.BUSINESS: PlanLimits(inbox_count=math.inf, seat_count=10),
}


def get_current_plan(team: Team) -> Plan:
    has_expired = team.plan_expires_at is not None and team.plan_expires_at <= timezone.now()
    return Plan.FREE if has_expired else Plan(team.plan)


def check_inbox_limit(*, team: Team, inbox_count: int) -> None:
    """Raise PlanLimitError unless the plan of `team` allows `inbox_count` inboxes."""
    plan = get_current_plan(team)
    limit = PLAN_LIMITS[plan].inbox_count
    if inbox_count > limit:
        noun = "inbox" if limit == 1 else "inboxes"
        raise PlanLimitError(
            f"The {plan.label} plan includes {limit} {noun}. Upgrade to link more."
        )


def check_paid_plan(*, team: Team, feature_name: str) -> None:
    """Raise PlanLimitError, naming `feature_name`, if `team` is on the free plan."""
    if get_current_plan(team) == Plan.FREE:
        raise PlanLimitError(
            f"The Free plan doesn’t include {feature_name}. Upgrade to Basic or higher."
        )
