"""A team is closed within the request, and purged by a task, since a large one takes minutes."""

from typing import Any
from uuid import UUID

from flipcrate.inboxes.credentials import encrypt_secret
from flipcrate.inboxes.models import SourceEmail
from flipcrate.inboxes.scheduling import stop_scanning
from flipcrate.inventory.models import InventoryAdjustment, InventoryItem
from flipcrate.orders.models import Order
from flipcrate.packages.models import Package
from flipcrate.sales.models import Sale
from flipcrate.sync.broadcast import disconnect_member
from flipcrate.sync.transactions import lock_team
from flipcrate.teams.models import Subscription, Team

BATCH_SIZE = 500
# The models with unbounded row counts, each before those that it references.
BATCHED_MODELS: list[Any] = [Sale, InventoryAdjustment, InventoryItem, Package, Order, SourceEmail]


def close_team(team: Team) -> None:
    """End all access to `team` and to its mailboxes, and mark it for `purge_team`."""
    with lock_team(team.id):
        for member_id in team.members.values_list("id", flat=True):
            disconnect_member(member_id)
        team.members.all().delete()
        for inbox in team.inboxes.all():
            stop_scanning(inbox=inbox, is_paused_by_plan=False)
        team.credentials.update(ciphertext=encrypt_secret(""))
        Subscription.objects.filter(team=team).delete()
        Team.objects.filter(id=team.id).update(owner=None)


def purge_team(team_id: UUID) -> None:
    """Delete a closed team. The ORM sends post_delete, whose receivers delete stored files."""
    for model in BATCHED_MODELS:
        rows = model.objects.filter(team_id=team_id)
        while row_ids := list(rows.values_list("id", flat=True)[:BATCH_SIZE]):
            with lock_team(team_id):
                rows.filter(id__in=row_ids).delete()
    with lock_team(team_id):
        Team.objects.filter(id=team_id).delete()
