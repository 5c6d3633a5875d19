import pytest

from flipcrate.places.matching import PlaceMatcher
from tests.client import get_cursor, pull_changes
from tests.factories.places import PlaceFactory
from tests.order_mail import (
    HOME,
    apply_change,
    build_confirmation,
    build_delivery,
    build_shipping,
    list_alert_kinds,
    scan_emails,
)

PLACES = [
    ("Home", "418 Alder Row, Columbus, OH 43215", "43215"),
    ("Office", "77 North High Street, Suite 4, Columbus, OH 43215", "43215"),
    ("Studio", "77 North High Street, Suite 9, Columbus, OH 43215", "43215"),
    ("Storage", "60 Depot Ln, Dublin, OH", "43017-1234"),
]


def add_home(member):
    return apply_change(
        member, "places", "create", label="Home", addressText=HOME.text, postalCode="43215"
    )


def get_place_ids(team):
    return (team.orders.get().ship_to_place_id, team.packages.get().place_id)


@pytest.mark.parametrize(
    ("address_text", "expected_label"),
    [
        ("1 Other Rd, Dublin, OH 43017-9999", "Storage"),
        ("43017", "Storage"),
        ("DUBLIN, OH", "Storage"),
        ("418 ALDER ROW, COLUMBUS, OH 43215", "Home"),
        ("77 N High St #9, Columbus, OH 43215", "Studio"),
        ("77 N. High St Ste 4, Columbus, OH", "Office"),
        ("Columbus, OH", None),
        ("60 Depot Ln, Dublin, OH 43016", None),
        ("Dublin, CA", None),
        ("", None),
    ],
)
def test_address_matches_by_zip_code_then_street_or_by_city(team, address_text, expected_label):
    labels = {
        PlaceFactory(team=team, label=label, address_text=text, postal_code=postal_code).id: label
        for label, text, postal_code in PLACES
    }

    assert labels.get(PlaceMatcher(team).find_place_id(address_text)) == expected_label


def test_new_place_picks_up_existing_orders_and_packages_without_an_alert(team, owner):
    scan_emails(team, build_confirmation(), build_delivery())
    cursor = get_cursor(owner)

    place = add_home(owner)

    changes = pull_changes(owner, cursor)["changes"]
    assert changes["orders"][0]["shipToPlaceId"] == changes["packages"][0]["placeId"] == place["id"]
    assert list_alert_kinds(team) == []


def test_new_place_leaves_another_teams_orders(owner, other_team):
    scan_emails(other_team, build_confirmation(), build_shipping())

    add_home(owner)

    assert get_place_ids(other_team) == (None, None)


def test_edited_place_releases_what_no_longer_matches(team, owner):
    place = PlaceFactory(team=team)
    scan_emails(team, build_confirmation(), build_shipping())

    apply_change(owner, "places", "update", place.id, postalCode="43017")

    assert get_place_ids(team) == (None, None)


def test_deleted_place_passes_its_rows_to_another_in_the_zip_code(team, owner):
    home = PlaceFactory(team=team)
    office = PlaceFactory(team=team, address_text="77 N High St, Columbus, OH 43215")
    scan_emails(team, build_confirmation(), build_shipping())

    apply_change(owner, "places", "delete", home.id)

    assert get_place_ids(team) == (office.id, office.id)


def test_place_chosen_by_the_user_remains_on_the_order_and_its_package(team, owner):
    storage = PlaceFactory(team=team, postal_code="43017")
    scan_emails(team, build_confirmation(), build_shipping())
    apply_change(owner, "orders", "update", team.orders.get().id, shipToPlaceId=str(storage.id))

    add_home(owner)

    assert get_place_ids(team) == (storage.id, storage.id)
