"""Messages to open WebSockets. They follow the commit; a Redis failure is only logged."""

from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import channel_layers
from django.db import transaction


def get_team_group(team_id: UUID) -> str:
    return f"team.{team_id}"


def get_member_group(member_id: UUID) -> str:
    return f"member.{member_id}"


def notify_team(team_id: UUID) -> None:
    """Tell the team's connected phones to pull."""
    send_after_commit(group=get_team_group(team_id), event_type="announce.changes")


def disconnect_member(member_id: UUID) -> None:
    send_after_commit(group=get_member_group(member_id), event_type="revoke.access")


def send_after_commit(*, group: str, event_type: str) -> None:
    def send_event() -> None:
        async_to_sync(channel_layers["default"].group_send)(group, {"type": event_type})

    transaction.on_commit(send_event, robust=True)
