from flipcrate.inboxes.models import Inbox
from flipcrate.inboxes.serializers import InboxSerializer
from flipcrate.sync.registry import Entity, grant_managers, register_entity


@register_entity
class InboxEntity(Entity[Inbox]):
    name = "inboxes"
    model = Inbox
    access = grant_managers(InboxSerializer)
