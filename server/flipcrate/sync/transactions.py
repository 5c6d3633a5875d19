from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from django.db import connection, transaction

from flipcrate.sync.broadcast import notify_team
from flipcrate.sync.change_set import ChangeSet, current_change_set
from flipcrate.sync.models import Change
from flipcrate.teams.models import Team

# One write can change 50,000 rows, for which bulk_create holds the team lock three times as long.
UPSERT_CHANGES = f"""
    INSERT INTO {Change._meta.db_table} (team_id, version, model_label, row_id)
    SELECT %s, %s + position, model_label, row_id
    FROM unnest(%s::text[], %s::uuid[]) WITH ORDINALITY AS row_keys (model_label, row_id, position)
    ON CONFLICT (team_id, model_label, row_id) DO UPDATE SET version = excluded.version
"""


@contextmanager
def lock_team(team_id: UUID) -> Iterator[None]:
    """Open a write transaction on one team's rows. A nested call joins the open one.

    The row lock makes version order equal commit order. It also blocks the team's other writers,
    so read the rows to change inside the block, and do no network I/O or parsing there.
    """
    open_change_set = current_change_set.get()
    if open_change_set is not None:
        if open_change_set.team_id != team_id:
            raise RuntimeError(
                f"Cannot lock team_id={team_id} while team_id={open_change_set.team_id} is locked"
            )
        yield
        return

    change_set = ChangeSet(team_id=team_id)
    with transaction.atomic():
        team = Team.objects.select_for_update(no_key=True).get(id=team_id)
        token = current_change_set.set(change_set)
        try:
            yield
        finally:
            # Before the commit, so that an on_commit callback cannot join a finished transaction.
            current_change_set.reset(token)
        write_change_log(change_set=change_set, last_version=team.sync_version)


def write_change_log(*, change_set: ChangeSet, last_version: int) -> None:
    """Give each row of `change_set` its own version after `last_version`."""
    if not change_set.row_keys:
        return
    team_id = change_set.team_id
    next_version = last_version + len(change_set.row_keys)
    team_exists = Team.objects.filter(id=team_id).update(sync_version=next_version)
    if not team_exists:
        return
    model_labels, row_ids = map(list, zip(*change_set.row_keys, strict=True))
    with connection.cursor() as cursor:
        cursor.execute(UPSERT_CHANGES, [team_id, last_version, model_labels, row_ids])
    notify_team(team_id)
