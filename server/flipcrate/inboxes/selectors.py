from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from flipcrate.inboxes.models import Inbox


def filter_linked_inboxes(team_id: UUID) -> QuerySet[Inbox]:
    return Inbox.objects.filter(team_id=team_id, is_removed=False)


def get_inbox(*, team_id: UUID, inbox_id: UUID) -> Inbox:
    return get_object_or_404(filter_linked_inboxes(team_id), id=inbox_id)
