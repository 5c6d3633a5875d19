import asyncio
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from rest_framework import serializers
from rest_framework.exceptions import APIException
from rest_framework_simplejwt.authentication import JWTAuthentication

from flipcrate.api.serializers import CamelCaseSerializer, validate_input
from flipcrate.sync.broadcast import get_member_group, get_team_group
from flipcrate.teams.models import Member
from flipcrate.teams.selectors import get_active_member

ACCESS_DENIED_CLOSE_CODE = 4403
SUBSCRIPTION_TIMEOUT_SECONDS = 10


class SubscriptionSerializer(CamelCaseSerializer):
    access_token = serializers.CharField()
    team_id = serializers.UUIDField()


@database_sync_to_async
def authenticate_subscription(message: Any) -> Member:
    fields = validate_input(SubscriptionSerializer, message)
    token = JWTAuthentication().get_validated_token(fields["access_token"])
    return get_active_member(user_id=token["user_id"], team_id=fields["team_id"])


class ChangesConsumer(AsyncJsonWebsocketConsumer):
    """Tells a phone when to pull. It carries no rows.

    The client's first message is {accessToken, teamId}, which keeps the token out of URLs and logs.
    """

    async def connect(self) -> None:
        await self.accept()
        self.timeout_task = asyncio.create_task(self.close_after_timeout())

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(SUBSCRIPTION_TIMEOUT_SECONDS)
        await self.close(ACCESS_DENIED_CLOSE_CODE)

    async def disconnect(self, code: int) -> None:
        self.timeout_task.cancel()

    async def receive_json(self, content: Any, **kwargs: Any) -> None:
        if self.groups:
            return
        try:
            member = await authenticate_subscription(content)
        except APIException:
            await self.close(ACCESS_DENIED_CLOSE_CODE)
            return
        self.timeout_task.cancel()
        # Channels leaves `self.groups` on disconnect.
        self.groups = [get_team_group(member.team_id), get_member_group(member.id)]
        for group in self.groups:
            await self.channel_layer.group_add(group, self.channel_name)
        # Covers whatever changed while the client was not subscribed.
        await self.announce_changes({})

    async def announce_changes(self, event: dict[str, str]) -> None:
        await self.send_json({"type": "changesAvailable"})

    async def revoke_access(self, event: dict[str, str]) -> None:
        await self.close(ACCESS_DENIED_CLOSE_CODE)
