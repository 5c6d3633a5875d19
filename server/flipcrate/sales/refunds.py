"""Writes to refunds. Call these functions inside `lock_team`; an error rolls the write back."""

from typing import Any
from uuid import UUID

from django.db.models import Sum

from flipcrate.api.errors import RequestError
from flipcrate.inventory.models import InventoryItem
from flipcrate.inventory.stock import validate_stock
from flipcrate.sales.models import Refund, Restock, Sale, SaleAllocation, ShipState
from flipcrate.teams.models import Team


def create_refund(*, team: Team, refund_id: UUID, fields: dict[str, Any]) -> None:
    restocks = fields.pop("restocks")
    refund = team.refunds.create(id=refund_id, **fields)
    replace_restocks(refund=refund, restocks=restocks)
    validate_refunds(refund.sale)
    update_refunded_state(refund.sale)


def update_refund(*, refund: Refund, fields: dict[str, Any]) -> None:
    if fields.get("sale", refund.sale) != refund.sale:
        raise RequestError("A refund can’t move to another sale.", field="sale_id")
    if "restocks" in fields:
        replace_restocks(refund=refund, restocks=fields.pop("restocks"))
    refund.update_fields(**fields)
    validate_refunds(refund.sale)
    update_refunded_state(refund.sale)


def delete_refund(*, refund: Refund) -> None:
    replace_restocks(refund=refund, restocks=[])
    refund.delete()
    update_refunded_state(refund.sale)


def update_refunded_state(sale: Sale) -> None:
    """Take an unshipped `sale` off the to-ship list while it is refunded in full."""
    is_fully_refunded = 0 < sale.price == sum(refund.amount for refund in sale.refunds.all())
    if is_fully_refunded and sale.ship_state != ShipState.SHIPPED:
        sale.update_fields(ship_state=ShipState.REFUNDED)
    elif sale.ship_state == ShipState.REFUNDED:
        sale.update_fields(ship_state=ShipState.TO_PACK)


def replace_restocks(*, refund: Refund, restocks: list[dict[str, Any]]) -> None:
    Restock.objects.filter(refund=refund).delete()
    Restock.objects.bulk_create(Restock(refund=refund, **entry) for entry in restocks)
    # A unit that is no longer restocked may have been sold again.
    validate_stock(InventoryItem.objects.filter(allocations__sale=refund.sale))


def validate_refunds(sale: Sale) -> None:
    """Refuse refunds that together exceed the price, fees or units of `sale`, or predate it."""
    refunds = list(sale.refunds.all())
    if sum(refund.amount for refund in refunds) > sale.price:
        raise RequestError("Refunds can’t add up to more than the sale price.", field="amount")
    if sum(refund.returned_fees for refund in refunds) > sale.fees:
        raise RequestError(
            "Fees returned can’t add up to more than the sale’s fees.", field="returned_fees"
        )
    if any(refund.refunded_on < sale.sold_at for refund in refunds):
        raise RequestError("A refund can’t be dated before its sale.", field="refunded_on")

    allocations = SaleAllocation.objects.filter(sale=sale)
    sold_counts = dict(allocations.values_list("inventory_item", "quantity"))
    restocks = Restock.objects.filter(refund__sale=sale).values_list("inventory_item")
    for lot_id, restocked_count in restocks.annotate(Sum("quantity")):
        if restocked_count > sold_counts.get(lot_id, 0):
            raise RequestError("Refunds can’t restock more units than were sold.", field="restocks")
