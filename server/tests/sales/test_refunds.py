import pytest

from tests.client import get_cursor, pull_changes, push_mutation
from tests.factories.inventory import InventoryItemFactory
from tests.factories.sales import SaleFactory
from tests.sale_mutations import build_portion, push_refund, push_sale

EMPTY_REFUND = {"amount": "0", "returnedFees": "0", "restocks": []}


@pytest.fixture
def sale(team):
    """The sale of a lot's only unit."""
    return SaleFactory(team=team, inventory_item__purchased_quantity=1)


def test_restocked_unit_can_be_sold_again(owner, sale):
    push_refund(owner, sale)

    assert push_sale(owner, sale.inventory_item)["status"] == "applied"


def test_refund_without_restock_leaves_the_unit_sold(owner, sale):
    push_refund(owner, sale, restocks=[])

    assert push_sale(owner, sale.inventory_item)["error"]["code"] == "insufficient_stock"


@pytest.mark.parametrize("name", EMPTY_REFUND)
def test_refunds_together_cannot_exceed_the_sale(owner, sale, name):
    push_refund(owner, sale)
    excess = [build_portion(sale.inventory_item)] if name == "restocks" else "0.01"

    result = push_refund(owner, sale, **EMPTY_REFUND | {name: excess})

    assert list(result["error"]["fields"]) == [name]


def test_refund_cannot_predate_its_sale(owner, sale):
    assert "refundedOn" in push_refund(owner, sale, refundedOn="2026-11-18")["error"]["fields"]


def test_refund_restocks_only_the_lots_of_its_sale(owner, team, sale):
    result = push_refund(owner, sale, restocks=[build_portion(InventoryItemFactory(team=team))])

    assert "restocks" in result["error"]["fields"]


def test_refund_cannot_move_to_another_sale(owner, team, sale):
    refund = push_refund(owner, sale)["row"]
    other_sale = SaleFactory(team=team)

    result = push_mutation(owner, "refunds", "update", refund["id"], saleId=str(other_sale.id))

    assert "saleId" in result["error"]["fields"]


@pytest.mark.parametrize(("action", "fields"), [("delete", {}), ("update", {"restocks": []})])
def test_restock_that_was_sold_again_cannot_be_undone(owner, sale, action, fields):
    refund = push_refund(owner, sale)["row"]
    push_sale(owner, sale.inventory_item)

    result = push_mutation(owner, "refunds", action, refund["id"], **fields)

    assert result["error"]["code"] == "insufficient_stock"
    assert result["row"] == refund


def test_price_cannot_drop_below_the_refunded_amount(owner, sale):
    push_refund(owner, sale)

    result = push_mutation(owner, "sales", "update", sale.id, price="29.99")

    assert result["error"]["message"] == "Refunds can’t add up to more than the sale price."


def test_deleting_a_sale_deletes_its_refunds(owner, sale):
    refund = push_refund(owner, sale)["row"]
    cursor = get_cursor(owner)

    push_mutation(owner, "sales", "delete", sale.id)

    assert pull_changes(owner, cursor)["deletions"]["refunds"] == [refund["id"]]


@pytest.mark.parametrize(
    ("ship_state", "amount", "expected_state"),
    [
        ("packed", "30.00", "refunded"),
        ("packed", "29.99", "packed"),
        ("shipped", "30.00", "shipped"),
    ],
)
def test_only_a_full_refund_stops_an_unshipped_sale(owner, ship_state, amount, expected_state):
    sale = SaleFactory(team=owner.team, ship_state=ship_state)

    push_refund(owner, sale, amount=amount)

    assert owner.team.sales.get().ship_state == expected_state


def test_deleting_a_full_refund_returns_the_sale_to_packers(owner, sale):
    refund = push_refund(owner, sale)["row"]

    push_mutation(owner, "refunds", "delete", refund["id"])

    assert owner.team.sales.get().ship_state == "to_pack"
