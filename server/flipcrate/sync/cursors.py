"""A cursor is "<team epoch>.<role>.<version>". Clients treat it as opaque."""

import re

from flipcrate.teams.models import Member


def format_cursor(*, member: Member, version: int) -> str:
    return f"{member.team.sync_epoch.hex}.{member.role}.{version}"


def parse_cursor(*, member: Member, cursor: str) -> int | None:
    """Return the version in `cursor`, or None if it is not from this epoch and role."""
    match = re.fullmatch(rf"{member.team.sync_epoch.hex}\.{member.role}\.([0-9]{{1,18}})", cursor)
    if match is None or int(match[1]) > member.team.sync_version:
        return None
    return int(match[1])
