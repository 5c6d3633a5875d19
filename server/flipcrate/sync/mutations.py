from dataclasses import dataclass
from typing import Any
from uuid import UUID

from flipcrate.api.errors import NotAllowedError, RequestError
from flipcrate.sync.models import SyncedModel
from flipcrate.sync.registry import Access, Action, entities_by_name
from flipcrate.teams.models import Member


@dataclass(frozen=True)
class Mutation:
    id: UUID
    entity: str
    entity_id: UUID
    action: Action
    changed_fields: dict[str, Any]


def apply_mutation(*, member: Member, mutation: Mutation) -> None:
    """Authorize, validate and apply `mutation`, or raise an APIException."""
    entity = entities_by_name.get(mutation.entity)
    access = entity.access.get(member.role) if entity else None
    if entity is None or access is None or mutation.action not in access.actions:
        raise NotAllowedError("You’re not allowed to make this change.")

    if mutation.action == Action.CREATE:
        fields = validate_fields(member=member, access=access, mutation=mutation, row=None)
        entity.create_row(member=member, row_id=mutation.entity_id, fields=fields)
        return

    row = entity.get_queryset(member).filter(id=mutation.entity_id).first()
    if mutation.action == Action.DELETE:
        if row is not None:
            entity.delete_row(member=member, row=row)
        return

    if row is None:
        raise RequestError("What you edited no longer exists.", code="not_found")
    fields = validate_fields(member=member, access=access, mutation=mutation, row=row)
    entity.update_row(member=member, row=row, fields=fields)


def validate_fields(
    *, member: Member, access: Access, mutation: Mutation, row: SyncedModel | None
) -> dict[str, Any]:
    serializer = access.serializer_class(
        row, data=mutation.changed_fields, partial=row is not None, context={"member": member}
    )
    writable_names = {name for name, field in serializer.fields.items() if not field.read_only}
    if not writable_names.issuperset(mutation.changed_fields):
        raise NotAllowedError("You’re not allowed to change one of these fields.")
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data
