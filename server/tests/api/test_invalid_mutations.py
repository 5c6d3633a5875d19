"""openapi.yaml leaves `changedFields` open, so its values are varied here."""

import pytest

from flipcrate.sync.registry import Action, entities_by_name
from flipcrate.teams.models import Role
from tests.client import build_mutation, push_mutations
from tests.factories.full_team import create_row_per_entity

UNUSUAL_VALUES = [
    None,
    True,
    -1,
    0,
    2**31 - 1,
    10**30,
    "",
    "\x00",
    "\ud800",
    "x" * 5000,
    "9999999999.99",
    "0001-01-01",
    "0001-01-01T00:00:00Z",
    "9999-12-31",
    "9999-12-31T23:59:59Z",
    [],
    [None],
    [{}],
    {},
]

UPDATABLE_ENTITIES = [
    name
    for name, entity in entities_by_name.items()
    if Action.UPDATE in entity.access[Role.OWNER].actions
]


@pytest.mark.parametrize("entity", UPDATABLE_ENTITIES)
def test_unusual_value_is_applied_or_refused_with_a_reason(owner, entity):
    row = create_row_per_entity(owner.team)[entity]
    fields = entities_by_name[entity].access[Role.OWNER].serializer_class().fields
    mutations = [
        build_mutation(entity, "update", row.id, **{name: value})
        for name, field in fields.items()
        for value in UNUSUAL_VALUES
        if not field.read_only
    ]

    results = push_mutations(owner, mutations)

    assert [
        mutation["changedFields"]
        for mutation, result in zip(mutations, results, strict=True)
        if result["error"] and result["error"]["code"] == "internal"
    ] == []
