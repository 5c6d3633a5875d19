"""Every way in which a team's plan changes."""

import logging
from datetime import datetime, timedelta
from uuid import UUID

from django.db import IntegrityError
from django.db.models import QuerySet
from django.utils import timezone

from flipcrate.api.errors import RequestError, UnavailableError
from flipcrate.inboxes.limits import apply_inbox_limit
from flipcrate.logs import describe_error
from flipcrate.sync.transactions import lock_team
from flipcrate.teams.members import resend_members
from flipcrate.teams.models import Plan, PlanPeriod, Subscription, Team
from flipcrate.teams.receipts import Entitlement, StoreUnreachableError, fetch_entitlement

logger = logging.getLogger(__name__)

# Stores charge shortly before the expiry, and retry a failed charge for days after it.
RENEWAL_LEAD_TIME = timedelta(hours=1)
RENEWAL_RETRY_PERIOD = timedelta(days=3)


def set_plan(*, team_id: UUID, plan: Plan, period: PlanPeriod, expires_at: datetime | None) -> Team:
    with lock_team(team_id):
        teams = Team.objects.filter(id=team_id)
        teams.update(plan=plan, plan_period=period, plan_expires_at=expires_at)
        team = teams.get()
        apply_inbox_limit(team=team)
        resend_members(team_id)
    return team


def apply_entitlement(*, team_id: UUID, entitlement: Entitlement) -> Team:
    return set_plan(
        team_id=team_id,
        plan=entitlement.plan,
        period=entitlement.period,
        expires_at=entitlement.expires_at,
    )


def redeem_receipt(*, team_id: UUID, receipt: str) -> Team:
    entitlement = fetch_active_entitlement(receipt)
    with lock_team(team_id):
        try:
            Subscription.objects.update_or_create(
                team_id=team_id,
                defaults={"store_id": entitlement.subscription_id, "receipt": receipt},
            )
        except IntegrityError as error:
            raise RequestError(
                "This subscription already pays for another team.", code="receipt_in_use"
            ) from error
        return apply_entitlement(team_id=team_id, entitlement=entitlement)


def fetch_active_entitlement(receipt: str) -> Entitlement:
    try:
        entitlement = fetch_entitlement(receipt)
    except StoreUnreachableError as error:
        raise UnavailableError("The store didn’t answer. Try Restore in a minute.") from error
    if entitlement is None:
        raise RequestError(
            "We couldn’t confirm that purchase. Your plan hasn’t changed.", code="receipt_refused"
        )
    if entitlement.expires_at <= timezone.now():
        raise RequestError("That subscription has ended.", code="receipt_expired")
    return entitlement


def filter_due_subscriptions() -> QuerySet[Subscription]:
    now = timezone.now()
    return Subscription.objects.filter(
        team__plan_expires_at__range=(now - RENEWAL_RETRY_PERIOD, now + RENEWAL_LEAD_TIME)
    )


def renew_subscription(subscription: Subscription) -> None:
    """Extend the team's plan if the store has renewed `subscription`."""
    try:
        entitlement = fetch_entitlement(subscription.receipt)
    except StoreUnreachableError:
        logger.warning("The store is unreachable: team_id=%s", subscription.team_id)
        return
    except Exception as error:
        # One receipt must not keep the other teams from renewing.
        logger.error(
            "Renewal of team_id=%s failed with %s", subscription.team_id, describe_error(error)
        )
        return
    if entitlement is None:
        return
    with lock_team(subscription.team_id):
        # The owner may have bought another plan during the store's request.
        is_renewed = Subscription.objects.filter(
            team_id=subscription.team_id,
            receipt=subscription.receipt,
            team__plan_expires_at__lt=entitlement.expires_at,
        ).exists()
        if is_renewed:
            apply_entitlement(team_id=subscription.team_id, entitlement=entitlement)


def downgrade_expired_teams() -> None:
    """Pause the inboxes that expired plans covered. Requests check the expiry themselves."""
    expired_teams = Team.objects.filter(plan_expires_at__lte=timezone.now()).exclude(plan=Plan.FREE)
    for team_id in expired_teams.values_list("id", flat=True):
        with lock_team(team_id):
            if team := expired_teams.filter(id=team_id).first():
                set_plan(
                    team_id=team_id,
                    plan=Plan.FREE,
                    period=PlanPeriod(team.plan_period),
                    expires_at=team.plan_expires_at,
                )
