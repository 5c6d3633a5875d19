import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator
from rest_framework_simplejwt.tokens import AccessToken

from config.asgi import application
from flipcrate.sync.broadcast import disconnect_member
from tests.factories.places import PlaceFactory

pytestmark = pytest.mark.django_db(transaction=True)

ACCESS_DENIED = {"type": "websocket.close", "code": 4403}


@pytest.fixture
async def socket():
    communicator = WebsocketCommunicator(application, "/sync/changes")
    await communicator.connect(timeout=10)
    yield communicator
    await communicator.disconnect(timeout=10)


async def subscribe_member(socket, member):
    access_token = str(AccessToken.for_user(member.user))
    await socket.send_json_to({"accessToken": access_token, "teamId": str(member.team_id)})
    return await socket.receive_output(timeout=10)


async def test_write_is_announced_without_rows(socket, helper):
    await subscribe_member(socket, helper)

    await database_sync_to_async(PlaceFactory.create)(team=helper.team)

    assert await socket.receive_json_from(timeout=10) == {"type": "changesAvailable"}


async def test_another_teams_write_is_not_announced(socket, helper, other_team):
    await subscribe_member(socket, helper)

    await database_sync_to_async(PlaceFactory.create)(team=other_team)

    assert await socket.receive_nothing()


async def test_subscription_to_another_team_is_closed(socket, helper, other_team):
    helper.team_id = other_team.id

    assert await subscribe_member(socket, helper) == ACCESS_DENIED


async def test_invalid_token_is_closed(socket, team):
    await socket.send_json_to({"accessToken": "invalid", "teamId": str(team.id)})

    assert await socket.receive_output(timeout=10) == ACCESS_DENIED


async def test_disconnect_member_closes_the_socket(socket, helper):
    await subscribe_member(socket, helper)

    await database_sync_to_async(disconnect_member)(helper.id)

    assert await socket.receive_output(timeout=10) == ACCESS_DENIED
