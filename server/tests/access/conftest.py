import pytest

from tests.factories.full_team import create_row_per_entity


@pytest.fixture
def row_ids(team, helper, packer):
    return {entity: str(row.id) for entity, row in create_row_per_entity(team).items()}


@pytest.fixture
def other_owner(other_team):
    return other_team.members.get()
