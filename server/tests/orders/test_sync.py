"""What the order, package and place entities send, and to whom."""

import pytest

from tests.client import get_cursor, pull_changes, pull_rows, push_mutation
from tests.factories.inboxes import SourceEmailFactory
from tests.factories.orders import OrderFactory, OrderItemFactory, RetailerRuleFactory
from tests.factories.packages import PackageFactory
from tests.factories.places import PlaceFactory
from tests.order_mail import (
    ETB,
    FIRST_NUMBER,
    apply_change,
    build_confirmation,
    build_shipping,
    scan_emails,
)

FACTORIES = {
    "orders": OrderFactory,
    "orderItems": OrderItemFactory,
    "sourceEmails": SourceEmailFactory,
    "retailerRules": RetailerRuleFactory,
    "packages": PackageFactory,
    "places": PlaceFactory,
}
UPDATES = {
    "orders": {"retailer": "Nike"},
    "orderItems": {"title": "Kobe 6 Protro"},
    "sourceEmails": {"reviewState": "dismissed"},
    "packages": {"carrier": "FedEx"},
    "places": {"label": "Office"},
}
DELETABLE_ENTITIES = [entity for entity in FACTORIES if entity != "sourceEmails"]


@pytest.mark.parametrize("entity", UPDATES)
def test_next_pull_returns_an_update(team, owner, helper, entity):
    row = FACTORIES[entity](team=team)
    cursor = get_cursor(owner)

    apply_change(helper, entity, "update", row.id, **UPDATES[entity])

    [pulled_row] = pull_changes(owner, cursor)["changes"][entity]
    assert pulled_row.items() >= UPDATES[entity].items()


@pytest.mark.parametrize("entity", DELETABLE_ENTITIES)
def test_next_pull_returns_a_deletion(team, owner, entity):
    row = FACTORIES[entity](team=team)
    cursor = get_cursor(owner)

    apply_change(owner, entity, "delete", row.id)

    assert pull_changes(owner, cursor)["deletions"][entity] == [str(row.id)]


def test_next_pull_returns_what_a_scan_changed(team, owner):
    scan_emails(team, build_confirmation())
    cursor = get_cursor(owner)

    scan_emails(team, build_shipping(ETB))

    changes = pull_changes(owner, cursor)["changes"]
    [order], [package], [email] = changes["orders"], changes["packages"], changes["sourceEmails"]
    assert order["status"] == "shipped"
    assert package["orderIds"] == email["orderIds"] == [order["id"]]
    assert package["orderItemIds"] == [str(team.order_items.get().id)]


def test_next_pull_returns_the_cascade_of_an_order_deletion(team, owner):
    scan_emails(team, build_shipping(ETB))
    item, package = team.order_items.get(), team.packages.get()
    lot = team.inventory_items.get()
    cursor = get_cursor(owner)

    apply_change(owner, "orders", "delete", item.order_id)

    page = pull_changes(owner, cursor)
    assert page["deletions"]["orderItems"] == [str(item.id)]
    assert page["deletions"]["inventoryItems"] == [str(lot.id)]
    assert page["deletions"]["packages"] == [str(package.id)]
    assert page["changes"]["sourceEmails"][0]["orderIds"] == []


@pytest.mark.parametrize("entity", FACTORIES)
def test_team_reads_only_its_own_rows(team, owner, other_team, entity):
    own_row = FACTORIES[entity](team=team)
    FACTORIES[entity](team=other_team)

    assert [row["id"] for row in pull_rows(owner, entity)] == [str(own_row.id)]


@pytest.mark.parametrize("entity", UPDATES)
def test_team_cannot_update_anothers_row(owner, other_team, entity):
    row = FACTORIES[entity](team=other_team)

    result = push_mutation(owner, entity, "update", row.id, **UPDATES[entity])

    assert (result["error"]["code"], result["row"]) == ("not_found", None)


@pytest.mark.parametrize("entity", DELETABLE_ENTITIES)
def test_team_cannot_delete_anothers_row(owner, other_team, entity):
    row = FACTORIES[entity](team=other_team)

    push_mutation(owner, entity, "delete", row.id)

    assert type(row).objects.filter(id=row.id).exists()


@pytest.mark.parametrize(
    ("entity", "fields"),
    [
        ("orders", {"retailer": "Nike", "orderedAt": "2026-11-16T15:00:00Z"}),
        ("packages", {"trackingNumber": FIRST_NUMBER}),
        ("retailerRules", {"retailer": "Nike"}),
    ],
)
def test_team_cannot_take_anothers_row_by_creating_its_id(owner, other_team, entity, fields):
    row = FACTORIES[entity](team=other_team)

    result = push_mutation(owner, entity, "create", row.id, **fields)

    row.refresh_from_db()
    assert (result["status"], row.team) == ("rejected", other_team)


@pytest.mark.parametrize(
    ("entity", "field", "referenced_entity"),
    [
        ("orders", "shipToPlaceId", "places"),
        ("packages", "placeId", "places"),
        ("packages", "orderIds", "orders"),
        ("sourceEmails", "orderIds", "orders"),
    ],
)
def test_team_cannot_reference_anothers_row(
    team, owner, other_team, entity, field, referenced_entity
):
    row = FACTORIES[entity](team=team)
    referenced_id = str(FACTORIES[referenced_entity](team=other_team).id)
    value = [referenced_id] if field == "orderIds" else referenced_id

    result = push_mutation(owner, entity, "update", row.id, **{field: value})

    assert list(result["error"]["fields"]) == [field]


def test_team_cannot_add_an_item_to_anothers_order(owner, other_team):
    order = OrderFactory(team=other_team)

    result = push_mutation(
        owner, "orderItems", "create", orderId=str(order.id), title="Box", quantity=1
    )

    assert list(result["error"]["fields"]) == ["orderId"]


def test_packer_gets_packages_without_orders_or_addresses(team, packer):
    scan_emails(team, build_confirmation(), build_shipping())

    changes = pull_changes(packer)["changes"]

    assert changes.keys() & FACTORIES.keys() == {"packages"}
    assert not changes["packages"][0].keys() & {"destinationText", "orderIds", "events", "placeId"}


def test_packer_cannot_change_a_package(team, packer):
    result = push_mutation(
        packer, "packages", "update", PackageFactory(team=team).id, status="delivered"
    )

    assert result["error"]["code"] == "not_allowed"
