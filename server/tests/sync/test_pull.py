from concurrent.futures import ThreadPoolExecutor

import pytest
from django.core.management import call_command
from django.db import connection

from flipcrate.places.models import Place
from flipcrate.sync.pull import PAGE_SIZE
from flipcrate.sync.transactions import lock_team
from flipcrate.teams.models import Role
from tests.client import get_cursor, pull_changes, pull_rows
from tests.factories.places import PlaceFactory


def get_place_ids(page):
    return {row["id"] for row in page["changes"].get("places", [])}


def test_rows_have_camel_case_keys(owner):
    place = PlaceFactory(team=owner.team)

    assert pull_rows(owner, "places") == [
        {
            "id": str(place.id),
            "label": "Home",
            "addressText": "418 Alder Row, Columbus, OH 43215",
            "postalCode": "43215",
        }
    ]


def test_pull_without_new_writes_is_empty(owner):
    PlaceFactory(team=owner.team)

    page = pull_changes(owner, get_cursor(owner))

    assert (page["changes"], page["deletions"], page["hasMore"]) == ({}, {}, False)


def test_pages_cover_a_transaction_larger_than_one_page(owner):
    with lock_team(owner.team_id):
        Place.objects.bulk_create(PlaceFactory.build_batch(PAGE_SIZE + 5, team=owner.team))

    first_page = pull_changes(owner)
    second_page = pull_changes(owner, first_page["cursor"])

    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)
    assert len(get_place_ids(first_page) | get_place_ids(second_page)) == PAGE_SIZE + 5


def test_pull_omits_another_teams_rows(owner, other_team):
    PlaceFactory(team=other_team)

    assert pull_rows(owner, "places") == []


def test_pull_omits_entities_that_the_role_cannot_read(packer):
    PlaceFactory(team=packer.team)

    page = pull_changes(packer)

    assert "places" not in page["changes"] | page["deletions"]


def test_role_change_requires_a_full_sync(helper):
    cursor = get_cursor(helper)
    with lock_team(helper.team_id):
        helper.update_fields(role=Role.PACKER)

    assert pull_changes(helper, cursor)["requiresFullSync"] is True


def test_reset_sync_requires_a_full_sync(owner):
    cursor = get_cursor(owner)
    call_command("reset_sync")

    assert pull_changes(owner, cursor)["requiresFullSync"] is True


def test_unusable_cursor_returns_the_first_page(owner):
    place = PlaceFactory(team=owner.team)

    assert get_place_ids(pull_changes(owner, "not-a-cursor")) == {str(place.id)}


@pytest.mark.django_db(transaction=True)
def test_reader_misses_no_row_of_concurrent_writers(owner):
    def create_places():
        PlaceFactory.create_batch(25, team=owner.team)
        connection.close()

    place_ids, cursor, is_writing = set(), "", True
    with ThreadPoolExecutor() as executor:
        writers = [executor.submit(create_places) for _ in range(4)]
        while is_writing:
            is_writing = not all(writer.done() for writer in writers)
            page = pull_changes(owner, cursor)
            place_ids |= get_place_ids(page)
            cursor = page["cursor"]

    assert len(place_ids) == 100
