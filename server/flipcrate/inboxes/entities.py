from django.db.models import QuerySet

from flipcrate.inboxes.models import Inbox
from flipcrate.inboxes.selectors import filter_linked_inboxes
from flipcrate.inboxes.serializers import InboxSerializer
from flipcrate.sync.registry import Entity, grant_managers, register_entity
from flipcrate.teams.models import Member


@register_entity
class InboxEntity(Entity[Inbox]):
    name = "inboxes"
    model = Inbox
    access = grant_managers(InboxSerializer)

    def get_queryset(self, member: Member) -> QuerySet[Inbox]:
        return filter_linked_inboxes(member.team_id)
