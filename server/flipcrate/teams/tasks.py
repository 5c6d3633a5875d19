from contextlib import suppress
from uuid import UUID

from celery import shared_task

from flipcrate.orders.models import Order
from flipcrate.orders.rebuild import rebuild_orders
from flipcrate.sync.transactions import lock_team
from flipcrate.teams.deletion import purge_team
from flipcrate.teams.models import Team
from flipcrate.teams.subscriptions import (
    downgrade_expired_teams,
    filter_due_subscriptions,
    renew_subscription,
)

REBUILD_BATCH_SIZE = 200


@shared_task
def refresh_plans() -> None:
    for subscription in filter_due_subscriptions():
        renew_subscription(subscription)
    downgrade_expired_teams()


@shared_task
def purge_closed_teams() -> None:
    """Also runs on a schedule, in case the task that a deletion queued was lost."""
    for team_id in Team.objects.filter(owner=None).values_list("id", flat=True):
        # A concurrent run may finish the same team first.
        with suppress(Team.DoesNotExist):
            purge_team(team_id)


@shared_task
def rebuild_stale_orders() -> None:
    """Also runs on a schedule, in case the task that a settings change queued was lost."""
    for team in Team.objects.exclude(orders_stale_since=None):
        rebuild_team_orders(team.id)
        # A change during the rebuild keeps the team stale.
        unchanged_team = Team.objects.filter(id=team.id, orders_stale_since=team.orders_stale_since)
        unchanged_team.update(orders_stale_since=None)


def rebuild_team_orders(team_id: UUID) -> None:
    """Derive lot costs and dates again, after the team's currency or time zone changed."""
    order_ids = list(Order.objects.filter(team_id=team_id).values_list("id", flat=True))
    for index in range(0, len(order_ids), REBUILD_BATCH_SIZE):
        with lock_team(team_id):
            team = Team.objects.get(id=team_id)
            rebuild_orders(team=team, order_ids=order_ids[index : index + REBUILD_BATCH_SIZE])
