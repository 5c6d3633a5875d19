from collections import defaultdict
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from flipcrate.sync.cursors import format_cursor, parse_cursor
from flipcrate.sync.models import Change
from flipcrate.sync.registry import entities_by_name
from flipcrate.teams.models import Member

PAGE_SIZE = 1000


@dataclass(frozen=True)
class Page:
    changes: dict[str, list[Any]]
    deletions: dict[str, list[UUID]]
    cursor: str
    has_more: bool
    progress: float
    requires_full_sync: bool
    membership: Member


def pull_page(*, member: Member, cursor: str) -> Page:
    """Return the rows changed since `cursor`. An empty or unusable cursor starts from zero."""
    cursor_version = parse_cursor(member=member, cursor=cursor)
    team_version = member.team.sync_version
    log_entries = list(
        Change.objects.filter(
            team_id=member.team_id, version__gt=cursor_version or 0, version__lte=team_version
        )
        .order_by("version")
        .values("model_label", "row_id", "version")[:PAGE_SIZE]
    )
    last_version = log_entries[-1]["version"] if len(log_entries) == PAGE_SIZE else team_version

    row_ids_by_model = defaultdict(list)
    for entry in log_entries:
        row_ids_by_model[entry["model_label"]].append(entry["row_id"])

    changes, deletions = {}, {}
    for entity in entities_by_name.values():
        row_ids = row_ids_by_model[entity.model._meta.label]
        if row_ids and member.role in entity.access:
            rows_by_id = entity.serialize_rows(member=member, row_ids=row_ids)
            changes[entity.name] = list(rows_by_id.values())
            deletions[entity.name] = [row_id for row_id in row_ids if row_id not in rows_by_id]

    return Page(
        changes=changes,
        deletions=deletions,
        cursor=format_cursor(member=member, version=last_version),
        has_more=last_version < team_version,
        progress=last_version / team_version,
        requires_full_sync=bool(cursor) and cursor_version is None,
        membership=member,
    )
