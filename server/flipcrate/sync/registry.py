"""Each Django app registers its synced entities in its `entities.py`."""

from dataclasses import dataclass
from typing import Any, ClassVar, Generic, TypeVar
from uuid import UUID

from django.db import models
from rest_framework.serializers import Serializer

from flipcrate.api.serializers import get_output_serializer
from flipcrate.sync.models import SyncedModel
from flipcrate.teams.models import MANAGER_ROLES, Member

Row = TypeVar("Row", bound=SyncedModel)


class Action(models.TextChoices):
    CREATE = "create"
    UPDATE = "update"
    DELETE = "delete"


ALL_ACTIONS = (Action.CREATE, Action.UPDATE, Action.DELETE)


@dataclass(frozen=True)
class Access:
    """A role reads the fields of `serializer_class`, and sets the writable ones by `actions`."""

    serializer_class: type[Serializer]
    actions: tuple[Action, ...] = ()


def grant_managers(
    serializer_class: type[Serializer], actions: tuple[Action, ...] = ()
) -> dict[str, Access]:
    return dict.fromkeys(MANAGER_ROLES, Access(serializer_class, actions))


class Entity(Generic[Row]):
    """A model as the sync protocol exposes it. The write methods run inside `lock_team`.

    Override one to call a service; raise RequestError there to reject the mutation.
    """

    name: ClassVar[str]
    model: type[Row]
    # By role. A role that is not listed receives nothing.
    access: ClassVar[dict[str, Access]]

    def get_queryset(self, member: Member) -> models.QuerySet[Row]:
        """Return the rows that `member` may see. Any other row is pulled as a deletion."""
        manager: models.Manager[Any] = self.model.objects
        return manager.filter(team_id=member.team_id)

    def create_row(self, *, member: Member, row_id: UUID, fields: dict[str, Any]) -> None:
        self.model.objects.create(id=row_id, team=member.team, **fields)

    def update_row(self, *, member: Member, row: Row, fields: dict[str, Any]) -> None:
        row.update_fields(**fields)

    def delete_row(self, *, member: Member, row: Row) -> None:
        row.delete()

    def serialize_rows(self, *, member: Member, row_ids: list[UUID]) -> dict[UUID, Any]:
        """Return the JSON of those `row_ids` that exist and that `member` may see, by ID."""
        if member.role not in self.access:
            return {}
        serializer = get_output_serializer(self.access[member.role].serializer_class)
        rows = self.get_queryset(member).filter(id__in=row_ids)
        return {row.id: serializer.to_representation(row) for row in rows}


entities_by_name: dict[str, Entity[Any]] = {}

EntityClass = TypeVar("EntityClass", bound=type[Entity[Any]])


def register_entity(entity_class: EntityClass) -> EntityClass:
    entities_by_name[entity_class.name] = entity_class()
    return entity_class
