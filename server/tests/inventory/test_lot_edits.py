import pytest

from flipcrate.orders.models import LotPolicy
from tests.client import pull_rows, push_mutation
from tests.factories.inventory import InventoryAdjustmentFactory, InventoryItemFactory
from tests.factories.orders import OrderItemFactory
from tests.factories.sales import SaleFactory
from tests.sale_mutations import build_adjustment_fields, build_lot_fields


@pytest.fixture
def lot(team):
    return InventoryItemFactory(team=team, order_item=OrderItemFactory(team=team))


def test_edit_is_protected_from_later_scans(owner, lot):
    result = push_mutation(owner, "inventoryItems", "update", lot.id, unitCost="12.00")

    assert result["row"]["editedFields"] == ["unitCost"]


def test_adding_an_order_item_by_hand_does_not_double_its_lot(owner, lot):
    fields = build_lot_fields(orderItemId=str(lot.order_item_id))

    result = push_mutation(owner, "inventoryItems", "create", **fields)

    assert pull_rows(owner, "inventoryItems") == [result["row"]]


def test_lot_cannot_move_to_another_order(owner, team, lot):
    item = OrderItemFactory(team=team)

    result = push_mutation(owner, "inventoryItems", "update", lot.id, orderItemId=str(item.id))

    assert "orderItemId" in result["error"]["fields"]


def test_deleted_lot_is_not_derived_again(owner, team, lot):
    push_mutation(owner, "inventoryItems", "delete", lot.id)

    lot.order_item.refresh_from_db()
    assert lot.order_item.lot_policy == LotPolicy.NEVER


@pytest.mark.parametrize("factory_class", [SaleFactory, InventoryAdjustmentFactory])
def test_used_lot_cannot_be_deleted(owner, team, lot, factory_class):
    factory_class(team=team, inventory_item=lot)

    result = push_mutation(owner, "inventoryItems", "delete", lot.id)

    assert "has sales or returns" in result["error"]["message"]


@pytest.mark.parametrize("factory_class", [SaleFactory, InventoryAdjustmentFactory])
def test_quantity_cannot_drop_below_the_used_units(owner, team, lot, factory_class):
    factory_class(team=team, inventory_item=lot, quantity=2)

    result = push_mutation(owner, "inventoryItems", "update", lot.id, purchasedQuantity=1)

    assert result["error"]["fields"] == {
        "purchasedQuantity": "2 already sold or returned. Enter 2 or more."
    }


def test_sold_units_cannot_be_written_off(owner, team, lot):
    SaleFactory(team=team, inventory_item=lot)
    fields = build_adjustment_fields(lot, quantity=2)

    result = push_mutation(owner, "inventoryAdjustments", "create", **fields)

    assert result["error"]["code"] == "insufficient_stock"


def test_adjustment_cannot_grow_beyond_the_stock(owner, team, lot):
    adjustment = InventoryAdjustmentFactory(team=team, inventory_item=lot)

    result = push_mutation(owner, "inventoryAdjustments", "update", adjustment.id, quantity=3)

    assert result["error"]["code"] == "insufficient_stock"
