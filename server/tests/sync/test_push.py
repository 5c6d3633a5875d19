from uuid import uuid4

import pytest

from flipcrate.places.models import Place
from flipcrate.sync import push
from flipcrate.sync.mutations import Mutation
from flipcrate.teams.models import Team
from tests.client import build_mutation, create_client, push_mutation, push_mutations
from tests.factories.places import PlaceFactory

PLACE_FIELDS = {"label": "Garage", "addressText": "1 Main St, Dublin, OH", "postalCode": "43017"}


def test_create_returns_the_row_under_the_client_id(owner):
    place_id = str(uuid4())

    result = push_mutation(owner, "places", "create", place_id, **PLACE_FIELDS)

    assert (result["status"], result["row"]) == ("applied", {"id": place_id, **PLACE_FIELDS})


def test_updates_to_different_fields_merge(owner, helper):
    place = PlaceFactory(team=owner.team)
    push_mutation(owner, "places", "update", place.id, label="Garage")

    row = push_mutation(helper, "places", "update", place.id, postalCode="43017")["row"]

    assert (row["label"], row["postalCode"]) == ("Garage", "43017")


def test_replayed_mutation_is_not_applied_again(owner):
    place = PlaceFactory(team=owner.team)
    mutation = build_mutation("places", "update", place.id, label="First")
    push_mutations(owner, [mutation])
    push_mutation(owner, "places", "update", place.id, label="Second")

    [result] = push_mutations(owner, [mutation])

    assert (result["status"], result["row"]["label"]) == ("replayed", "Second")


def test_replayed_rejection_keeps_its_reason(owner):
    mutation = build_mutation("places", "create", label="Garage")
    first_results = push_mutations(owner, [mutation])

    assert push_mutations(owner, [mutation]) == first_results


def test_rejection_does_not_stop_later_mutations(owner):
    mutations = [
        build_mutation("places", "create", label=""),
        build_mutation("places", "create", **PLACE_FIELDS),
    ]

    results = push_mutations(owner, mutations)

    assert [result["status"] for result in results] == ["rejected", "applied"]


def test_rejection_names_the_field(owner):
    result = push_mutation(owner, "places", "create", **PLACE_FIELDS | {"postalCode": ""})

    assert list(result["error"]["fields"]) == ["postalCode"]


def test_rejection_carries_the_current_row(owner):
    place = PlaceFactory(team=owner.team, label="Home")

    result = push_mutation(owner, "places", "update", place.id, label="")

    assert result["row"]["label"] == "Home"


def test_deletion_wins_over_an_update(owner):
    place = PlaceFactory(team=owner.team)
    push_mutation(owner, "places", "delete", place.id)

    result = push_mutation(owner, "places", "update", place.id, label="Garage")

    assert (result["error"]["code"], result["row"]) == ("not_found", None)


def test_deleting_a_missing_row_succeeds(owner):
    assert push_mutation(owner, "places", "delete")["status"] == "applied"


def test_unknown_entity_is_rejected(owner):
    assert push_mutation(owner, "credentials", "create")["error"]["code"] == "not_allowed"


def test_role_without_access_is_rejected(packer):
    result = push_mutation(packer, "places", "create", **PLACE_FIELDS)

    assert result["error"]["code"] == "not_allowed"


def test_field_that_is_not_writable_is_rejected(owner, other_team):
    result = push_mutation(owner, "places", "create", **PLACE_FIELDS, teamId=str(other_team.id))

    assert result["error"]["code"] == "not_allowed"


@pytest.mark.parametrize("action", ["create", "update", "delete"])
def test_another_teams_row_is_neither_changed_nor_returned(owner, other_team, action):
    place = PlaceFactory(team=other_team, label="Home")

    result = push_mutation(owner, "places", action, place.id, **PLACE_FIELDS)

    assert result["row"] is None
    assert Place.objects.filter(team=other_team, label="Home").exists()


def test_push_above_500_mutations_is_refused(owner):
    mutations = [build_mutation("places", "delete") for _ in range(501)]

    response = create_client(owner).post("/sync", {"mutations": mutations})

    assert response.json()["message"] == "A push holds at most 500 mutations."


def test_request_above_5_mb_is_refused(owner):
    mutation = build_mutation("places", "create", label="x" * 5 * 1024 * 1024)

    assert create_client(owner).post("/sync", {"mutations": [mutation]}).status_code == 413


def test_push_uses_the_currency_set_while_it_waited_for_the_lock(owner):
    fields = {"retailer": "Target", "orderedAt": "2026-01-02T15:00:00Z"}
    Team.objects.filter(id=owner.team.id).update(currency="EUR")

    [result] = push.push_mutations(
        member=owner, mutations=[Mutation(uuid4(), "orders", uuid4(), "create", fields)]
    )

    assert result.row["currency"] == "EUR"
