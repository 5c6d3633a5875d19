"""What holds for every inventory and sales entity."""

import pytest

from tests.client import get_cursor, pull_changes, pull_rows, push_mutation
from tests.factories.inventory import InventoryItemFactory
from tests.factories.orders import OrderItemFactory
from tests.factories.sales import SaleFactory
from tests.sale_mutations import (
    build_adjustment_fields,
    build_lot_fields,
    build_portion,
    build_refund_fields,
    build_sale_fields,
)

FIELD_BUILDERS = {
    "inventoryItems": lambda team: build_lot_fields(),
    "inventoryAdjustments": lambda team: build_adjustment_fields(InventoryItemFactory(team=team)),
    "productMerges": lambda team: {"sourceKey": "kobe vi|10", "targetKey": "kobe 6|10"},
    "sales": lambda team: build_sale_fields(InventoryItemFactory(team=team)),
    "refunds": lambda team: build_refund_fields(SaleFactory(team=team)),
    "feeRules": lambda team: {"platform": "eBay", "basisPoints": 1235, "fixedAmount": "0.40"},
}

EDITS = {
    "inventoryItems": {"unitCost": None},
    "inventoryAdjustments": {"quantity": 2},
    "sales": {"price": "31.50"},
    "refunds": {"restocks": []},
    "feeRules": {"basisPoints": 800},
}


def create_row(member, entity):
    fields = FIELD_BUILDERS[entity](member.team)
    return push_mutation(member, entity, "create", **fields)["row"]


@pytest.mark.parametrize("entity", FIELD_BUILDERS)
def test_next_pull_returns_a_created_row(owner, helper, entity):
    fields = FIELD_BUILDERS[entity](owner.team)
    cursor = get_cursor(owner)

    push_mutation(helper, entity, "create", **fields)

    [row] = pull_changes(owner, cursor)["changes"][entity]
    assert {name: row[name] for name in fields} == fields


@pytest.mark.parametrize("entity", EDITS)
def test_next_pull_returns_an_edit(owner, entity):
    row = create_row(owner, entity)
    cursor = get_cursor(owner)

    push_mutation(owner, entity, "update", row["id"], **EDITS[entity])

    [edited_row] = pull_changes(owner, cursor)["changes"][entity]
    assert {name: edited_row[name] for name in EDITS[entity]} == EDITS[entity]


@pytest.mark.parametrize("entity", FIELD_BUILDERS)
def test_next_pull_returns_a_deletion(owner, entity):
    row = create_row(owner, entity)
    cursor = get_cursor(owner)

    push_mutation(owner, entity, "delete", row["id"])

    assert pull_changes(owner, cursor)["deletions"][entity] == [row["id"]]


@pytest.mark.parametrize("entity", FIELD_BUILDERS)
def test_another_team_neither_reads_nor_deletes_a_row(owner, other_team, entity):
    row = create_row(owner, entity)
    other_owner = other_team.members.get()

    push_mutation(other_owner, entity, "delete", row["id"])

    assert pull_rows(other_owner, entity) == []
    assert pull_rows(owner, entity) == [row]


@pytest.mark.parametrize(
    ("entity", "field_name"),
    [
        ("inventoryItems", "orderItemId"),
        ("inventoryAdjustments", "inventoryItemId"),
        ("sales", "inventoryItemId"),
        ("sales", "allocations"),
        ("refunds", "saleId"),
        ("refunds", "restocks"),
    ],
)
def test_reference_to_another_teams_row_is_rejected(owner, other_team, entity, field_name):
    other_sale = SaleFactory(team=other_team)
    references = {
        "orderItemId": str(OrderItemFactory(team=other_team).id),
        "inventoryItemId": str(other_sale.inventory_item_id),
        "saleId": str(other_sale.id),
        "allocations": [build_portion(other_sale.inventory_item)],
        "restocks": [build_portion(other_sale.inventory_item)],
    }
    fields = FIELD_BUILDERS[entity](owner.team) | {field_name: references[field_name]}

    result = push_mutation(owner, entity, "create", **fields)

    assert result["error"]["fields"] == {
        field_name: "This refers to something that no longer exists."
    }


@pytest.mark.parametrize("entity", FIELD_BUILDERS)
def test_packer_cannot_create_a_row(packer, entity):
    result = push_mutation(packer, entity, "create", **FIELD_BUILDERS[entity](packer.team))

    assert result["error"]["code"] == "not_allowed"


def test_packer_receives_only_sales(owner, packer):
    for entity in FIELD_BUILDERS:
        create_row(owner, entity)

    assert pull_changes(packer)["changes"].keys() & FIELD_BUILDERS.keys() == {"sales"}


def test_second_fee_rule_of_a_platform_replaces_the_first(owner):
    create_row(owner, "feeRules")

    second_rule = create_row(owner, "feeRules")

    assert pull_rows(owner, "feeRules") == [second_rule]
