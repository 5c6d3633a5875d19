import pytest

from tests.client import pull_rows, push_mutation
from tests.factories.inventory import InventoryAdjustmentFactory, InventoryItemFactory
from tests.factories.sales import SaleFactory
from tests.sale_mutations import build_portion, push_sale


@pytest.fixture
def lot(team):
    return InventoryItemFactory(team=team, purchased_quantity=2)


def test_sale_takes_ten_units_from_five_lots(owner, team):
    lots = InventoryItemFactory.create_batch(5, team=team)

    result = push_sale(owner, lots[0], 10, allocations=[build_portion(lot, 2) for lot in lots])

    assert [entry["quantity"] for entry in result["row"]["allocations"]] == [2] * 5


def test_second_sale_of_the_last_units_is_rejected(owner, helper, lot):
    first_sale = push_sale(owner, lot, 2)["row"]

    result = push_sale(helper, lot)

    assert result["error"]["code"] == "insufficient_stock"
    assert pull_rows(owner, "sales") == [first_sale]


def test_returned_units_cannot_be_sold(owner, team, lot):
    InventoryAdjustmentFactory(team=team, inventory_item=lot)

    assert push_sale(owner, lot, 2)["error"]["code"] == "insufficient_stock"


def test_deleting_a_sale_releases_its_units(owner, lot):
    sale = push_sale(owner, lot, 2)["row"]

    push_mutation(owner, "sales", "delete", sale["id"])

    assert push_sale(owner, lot, 2)["status"] == "applied"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("quantity", 0),
        ("price", "-0.01"),
        ("price", "1.005"),
        ("fees", "-1"),
        ("shippingCost", "-1"),
        ("soldAt", "2026-02-30"),
        ("platform", ""),
        ("allocations", "all"),
    ],
)
def test_invalid_value_is_rejected_at_its_field(owner, lot, name, value):
    assert name in push_sale(owner, lot, **{name: value})["error"]["fields"]


def test_allocations_must_add_up_to_the_quantity(owner, lot):
    result = push_sale(owner, lot, 2, allocations=[build_portion(lot, 1)])

    assert "doesn’t match" in result["error"]["fields"]["quantity"]


def test_allocations_must_include_the_sales_own_lot(owner, team, lot):
    result = push_sale(owner, lot, allocations=[build_portion(InventoryItemFactory(team=team))])

    assert "doesn’t match" in result["error"]["fields"]["quantity"]


def test_allocations_cannot_repeat_a_lot(owner, lot):
    result = push_sale(owner, lot, 2, allocations=[build_portion(lot)] * 2)

    assert result["error"]["fields"] == {"allocations": "List each purchase only once."}


def test_edit_with_an_incomplete_allocation_is_rejected(owner, team):
    sale = SaleFactory(team=team)

    result = push_mutation(owner, "sales", "update", sale.id, allocations=[{"quantity": 1}])

    assert "allocations" in result["error"]["fields"]


@pytest.mark.parametrize(("quantity", "expected_quantity"), [(2, 2), (3, 1)])
def test_edit_applies_only_within_the_stock(owner, team, lot, quantity, expected_quantity):
    sale = SaleFactory(team=team, inventory_item=lot)
    fields = {"quantity": quantity, "allocations": [build_portion(lot, quantity)]}

    row = push_mutation(owner, "sales", "update", sale.id, **fields)["row"]

    assert row["quantity"] == expected_quantity
    assert row["allocations"] == [build_portion(lot, expected_quantity)]
