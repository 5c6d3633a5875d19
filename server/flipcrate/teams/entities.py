from django.db.models import QuerySet

from flipcrate.sync.registry import Access, Entity, register_entity
from flipcrate.teams.models import Member, Role
from flipcrate.teams.seats import filter_current_members
from flipcrate.teams.serializers import MemberSerializer


@register_entity
class MemberEntity(Entity[Member]):
    name = "members"
    model = Member
    access = {Role.OWNER: Access(MemberSerializer)}

    def get_queryset(self, member: Member) -> QuerySet[Member]:
        return filter_current_members(member.team_id).select_related("team", "user")
