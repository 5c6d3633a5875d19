from uuid import uuid4

import pytest

from flipcrate.teams.models import Role
from tests.factories.teams import MemberFactory, TeamFactory

pytest_plugins = ["tests.dovecot", "tests.oauth.transport"]


@pytest.fixture(autouse=True)
def isolate_media_root(settings, tmp_path_factory):
    # The storage creates the directory, so only tests that store a file pay for it.
    settings.MEDIA_ROOT = tmp_path_factory.getbasetemp() / f"media-{uuid4()}"


@pytest.fixture
def team(db):
    return TeamFactory()


@pytest.fixture
def owner(team):
    return team.members.get(role=Role.OWNER)


@pytest.fixture
def helper(team):
    return MemberFactory(team=team, role=Role.HELPER)


@pytest.fixture
def packer(team):
    return MemberFactory(team=team, role=Role.PACKER)


@pytest.fixture
def other_team(db):
    return TeamFactory()
