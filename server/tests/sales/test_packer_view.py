import pytest

from tests.client import get_cursor, pull_changes, pull_rows, push_mutation
from tests.factories.orders import OrderItemFactory
from tests.factories.sales import SaleFactory


@pytest.fixture
def sale(team):
    return SaleFactory(team=team)


def test_packer_receives_only_the_allowlist(packer, sale):
    [row] = pull_rows(packer, "sales")

    assert row.keys() == {
        "id",
        "title",
        "variant",
        "barcode",
        "quantity",
        "platform",
        "soldAt",
        "buyerCity",
        "buyerState",
        "shipState",
        "shippedAt",
        "createdAt",
    }


def test_packer_marks_a_sale_shipped(owner, packer, sale):
    push_mutation(packer, "sales", "update", sale.id, shipState="shipped")

    [row] = pull_rows(owner, "sales")
    assert row["shipState"] == "shipped"
    assert row["shippedAt"] is not None


def test_undoing_shipped_clears_its_time(packer, sale):
    push_mutation(packer, "sales", "update", sale.id, shipState="shipped")

    result = push_mutation(packer, "sales", "update", sale.id, shipState="packed")

    assert result["row"]["shippedAt"] is None


@pytest.mark.parametrize("fields", [{"price": "1.00"}, {"quantity": 2}, {"buyerCity": "Reno"}])
def test_packer_cannot_edit_other_fields(packer, sale, fields):
    result = push_mutation(packer, "sales", "update", sale.id, **fields)

    assert result["error"]["code"] == "not_allowed"
    assert "price" not in result["row"]


def test_packer_cannot_delete_a_sale(packer, sale):
    assert push_mutation(packer, "sales", "delete", sale.id)["error"]["code"] == "not_allowed"


@pytest.mark.parametrize("name", ["title", "variant", "barcode"])
def test_edit_of_a_lot_reaches_packers(owner, packer, sale, name):
    cursor = get_cursor(packer)

    push_mutation(owner, "inventoryItems", "update", sale.inventory_item_id, **{name: "12345"})

    [row] = pull_changes(packer, cursor)["changes"]["sales"]
    assert row[name] == "12345"


def test_title_that_a_lot_takes_from_its_order_item_reaches_packers(owner, packer, team):
    item = OrderItemFactory(team=team)
    SaleFactory(team=team, inventory_item__order_item=item)
    cursor = get_cursor(packer)

    push_mutation(owner, "orderItems", "update", item.id, title="Kobe 6 Protro")

    [row] = pull_changes(packer, cursor)["changes"]["sales"]
    assert row["title"] == "Kobe 6 Protro"
