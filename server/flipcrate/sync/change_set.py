from collections.abc import Iterable
from contextvars import ContextVar
from dataclasses import dataclass, field
from uuid import UUID


@dataclass
class ChangeSet:
    """The rows that the open `lock_team` transaction has written."""

    team_id: UUID
    # An ordered set of (model label, row ID).
    row_keys: dict[tuple[str, str], None] = field(default_factory=dict)

    def add_rows(self, *, model_label: str, row_ids: Iterable[UUID]) -> None:
        self.row_keys.update({(model_label, str(row_id)): None for row_id in row_ids})


current_change_set: ContextVar[ChangeSet | None] = ContextVar("current_change_set", default=None)


def get_change_set() -> ChangeSet:
    change_set = current_change_set.get()
    if change_set is None:
        raise RuntimeError("A synced row was written outside lock_team(team_id)")
    return change_set
