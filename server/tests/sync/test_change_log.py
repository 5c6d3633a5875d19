import pytest
from django.db import transaction

from flipcrate.places.models import Place
from flipcrate.sync.models import Change
from flipcrate.sync.transactions import lock_team
from tests.client import get_cursor, pull_changes
from tests.factories.places import PlaceFactory


def save_label(place):
    place.update_fields(label="Garage")


def update_label(place):
    Place.objects.filter(id=place.id).update(label="Garage")


def bulk_update_label(place):
    place.label = "Garage"
    Place.objects.bulk_update([place], ["label"])


def bulk_create_place(place):
    Place.objects.bulk_create([PlaceFactory.build(team=place.team, label="Garage")])


WRITES = [save_label, update_label, bulk_update_label, bulk_create_place]


@pytest.mark.parametrize("write_place", WRITES)
def test_write_reaches_the_next_pull(owner, write_place):
    place = PlaceFactory(team=owner.team)
    cursor = get_cursor(owner)

    with lock_team(owner.team_id):
        write_place(place)

    assert [row["label"] for row in pull_changes(owner, cursor)["changes"]["places"]] == ["Garage"]


@pytest.mark.parametrize("write_place", WRITES)
def test_write_outside_lock_team_raises(team, write_place):
    place = PlaceFactory(team=team)

    with pytest.raises(RuntimeError, match="outside lock_team"):
        write_place(place)


def test_bulk_deletion_reaches_the_next_pull(owner):
    place = PlaceFactory(team=owner.team)
    cursor = get_cursor(owner)

    with lock_team(owner.team_id):
        owner.team.places.all().delete()

    assert pull_changes(owner, cursor)["deletions"]["places"] == [str(place.id)]


def test_unchanged_value_takes_no_version(owner):
    place = PlaceFactory(team=owner.team, label="Garage")
    cursor = get_cursor(owner)

    with lock_team(owner.team_id):
        save_label(place)

    assert get_cursor(owner) == cursor


def test_each_row_of_a_transaction_takes_its_own_version(team):
    with lock_team(team.id):
        PlaceFactory.create_batch(3, team=team)

    versions = (
        Change.objects.filter(team=team).order_by("version").values_list("version", flat=True)
    )
    assert list(versions) == [1, 2, 3, 4]


def test_locking_a_second_team_raises(team, other_team):
    with lock_team(team.id), pytest.raises(RuntimeError, match="is locked"):
        PlaceFactory(team=other_team)


@pytest.mark.django_db(transaction=True)
def test_write_in_an_on_commit_callback_enters_the_change_log(team):
    with lock_team(team.id):
        transaction.on_commit(lambda: PlaceFactory(team=team))

    assert Change.objects.filter(row_id=team.places.get().id).exists()
