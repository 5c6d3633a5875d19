from typing import Any
from uuid import UUID

from flipcrate.places.models import Place
from flipcrate.places.serializers import PlaceSerializer
from flipcrate.places.services import rematch_places
from flipcrate.sync.registry import ALL_ACTIONS, Entity, grant_managers, register_entity
from flipcrate.teams.models import Member


@register_entity
class PlaceEntity(Entity[Place]):
    name = "places"
    model = Place
    access = grant_managers(PlaceSerializer, ALL_ACTIONS)

    def create_row(self, *, member: Member, row_id: UUID, fields: dict[str, Any]) -> None:
        super().create_row(member=member, row_id=row_id, fields=fields)
        rematch_places(team=member.team)

    def update_row(self, *, member: Member, row: Place, fields: dict[str, Any]) -> None:
        super().update_row(member=member, row=row, fields=fields)
        rematch_places(team=member.team)

    def delete_row(self, *, member: Member, row: Place) -> None:
        super().delete_row(member=member, row=row)
        rematch_places(team=member.team)
