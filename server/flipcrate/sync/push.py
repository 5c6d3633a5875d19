import json
import logging
from collections import defaultdict
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db import IntegrityError, OperationalError, models, transaction
from rest_framework.exceptions import APIException

from flipcrate.api.errors import ErrorBody, RequestError, build_error_body
from flipcrate.sync.models import MutationRecord
from flipcrate.sync.mutations import Mutation, apply_mutation
from flipcrate.sync.registry import entities_by_name
from flipcrate.sync.transactions import lock_team
from flipcrate.teams.models import Member

logger = logging.getLogger(__name__)

MAX_MUTATION_COUNT = 500


class MutationStatus(models.TextChoices):
    APPLIED = "applied"
    REPLAYED = "replayed"
    REJECTED = "rejected"


@dataclass(frozen=True)
class MutationResult:
    id: UUID
    status: MutationStatus
    error: ErrorBody | None
    row: Any


def push_mutations(*, member: Member, mutations: list[Mutation]) -> list[MutationResult]:
    """Apply `mutations` in order, once per ID. Each result carries the row's final state."""
    with lock_team(member.team_id):
        # The team's settings may have changed while this push waited for the lock.
        member.team.refresh_from_db(fields=["currency", "time_zone"])
        records = MutationRecord.objects.filter(
            team_id=member.team_id, mutation_id__in=[mutation.id for mutation in mutations]
        )
        errors_by_id = {record.mutation_id: json.loads(record.error_json) for record in records}
        replayed_ids = set(errors_by_id)
        for mutation in mutations:
            if mutation.id not in errors_by_id:
                errors_by_id[mutation.id] = attempt_mutation(member=member, mutation=mutation)
        MutationRecord.objects.bulk_create(
            MutationRecord(
                team_id=member.team_id, mutation_id=mutation_id, error_json=json.dumps(error)
            )
            for mutation_id, error in errors_by_id.items()
            if mutation_id not in replayed_ids
        )

    rows_by_entity = serialize_mutated_rows(member=member, mutations=mutations)
    return [
        MutationResult(
            id=mutation.id,
            status=get_status(
                error=errors_by_id[mutation.id], is_replay=mutation.id in replayed_ids
            ),
            error=errors_by_id[mutation.id],
            row=rows_by_entity[mutation.entity].get(mutation.entity_id),
        )
        for mutation in mutations
    ]


def attempt_mutation(*, member: Member, mutation: Mutation) -> ErrorBody | None:
    """Apply `mutation` in its own savepoint, and return the reason if it is rejected."""
    try:
        with transaction.atomic():
            apply_mutation(member=member, mutation=mutation)
    except APIException as error:
        return build_error_body(error)
    except IntegrityError:
        return build_error_body(RequestError("This already exists.", code="conflict"))
    except OperationalError:
        # Transient: the whole push fails, and the app sends it again.
        raise
    except Exception:
        # A defect must not block the mutations queued behind this one.
        logger.exception("Mutation failed: entity=%s action=%s", mutation.entity, mutation.action)
        return build_error_body(RequestError("Something went wrong on our side.", code="internal"))
    return None


def get_status(*, error: ErrorBody | None, is_replay: bool) -> MutationStatus:
    if error:
        return MutationStatus.REJECTED
    return MutationStatus.REPLAYED if is_replay else MutationStatus.APPLIED


def serialize_mutated_rows(
    *, member: Member, mutations: list[Mutation]
) -> dict[str, dict[UUID, Any]]:
    rows_by_entity: dict[str, dict[UUID, Any]] = defaultdict(dict)
    for name, entity in entities_by_name.items():
        row_ids = [mutation.entity_id for mutation in mutations if mutation.entity == name]
        if row_ids:
            rows_by_entity[name] = entity.serialize_rows(member=member, row_ids=row_ids)
    return rows_by_entity
