import json

import pytest

from flipcrate.sync.registry import entities_by_name
from tests.access.matrix import ALL_ACTIONS, AMOUNT_PATTERN, ENTITIES
from tests.client import pull_changes, pull_rows, push_mutation

each_entity = pytest.mark.parametrize("entity", ENTITIES)


def pull_row(member, entity, row_ids):
    return next((row for row in pull_rows(member, entity) if row["id"] == row_ids[entity]), {})


def list_allowed_actions(member, entity):
    """A mutation is authorized before it is validated, so an empty one shows the permission."""
    errors = {action: push_mutation(member, entity, action)["error"] for action in ALL_ACTIONS}
    return tuple(
        action for action, error in errors.items() if not error or error["code"] != "not_allowed"
    )


def test_matrix_and_factory_cover_every_entity(row_ids):
    assert set(ENTITIES) == set(row_ids) == set(entities_by_name)


@each_entity
def test_each_role_pulls_what_is_listed(entity, row_ids, owner, helper, packer):
    access = ENTITIES[entity]

    assert pull_row(owner, entity, row_ids)
    assert bool(pull_row(helper, entity, row_ids)) == access.is_shared_with_helpers
    assert set(pull_row(packer, entity, row_ids)) == set(access.packer_fields.split())


@each_entity
def test_each_role_has_the_listed_actions(entity, owner, helper, packer):
    access = ENTITIES[entity]

    actions = [list_allowed_actions(member, entity) for member in (owner, helper, packer)]

    assert actions == [access.actions, access.actions, access.packer_actions]


def test_another_team_pulls_none_of_the_rows(row_ids, other_owner):
    page = json.dumps(pull_changes(other_owner))

    assert [entity for entity, row_id in row_ids.items() if row_id in page] == []


@each_entity
def test_another_team_neither_changes_nor_receives_a_row(entity, row_ids, owner, other_owner):
    expected_row = pull_row(owner, entity, row_ids)

    results = [
        push_mutation(other_owner, entity, action, row_ids[entity]) for action in ALL_ACTIONS
    ]

    assert [result["row"] for result in results] == [None, None, None]
    assert pull_row(owner, entity, row_ids) == expected_row


def test_no_push_result_gives_a_packer_an_amount(row_ids, packer):
    results = [
        push_mutation(packer, entity, action, row_id)
        for entity, row_id in row_ids.items()
        for action in ALL_ACTIONS
    ]

    assert AMOUNT_PATTERN.findall(json.dumps(results)) == []


def test_packer_can_set_no_amount(row_ids, owner, packer):
    results = [
        push_mutation(packer, entity, "update", row["id"], **{name: "1.00"})
        for entity, rows in pull_changes(owner)["changes"].items()
        for row in rows
        for name, value in row.items()
        if AMOUNT_PATTERN.search(str(value))
    ]

    assert {result["error"]["code"] for result in results} == {"not_allowed"}
