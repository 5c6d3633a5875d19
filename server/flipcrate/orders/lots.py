"""The inventory lots that order items create."""

from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet

from flipcrate.api.errors import RequestError
from flipcrate.inventory.models import InventoryItem, LotStatus
from flipcrate.inventory.stock import count_removed_units
from flipcrate.orders.derivation.costs import calculate_unit_cost
from flipcrate.orders.models import LotPolicy, Order, OrderItem, OrderStatus, ReviewReason
from flipcrate.orders.write_buffer import WriteBuffer
from flipcrate.sales.services import resend_lot_sales
from flipcrate.teams.models import Team


def find_used_lot_ids(lots: QuerySet[InventoryItem]) -> set[UUID]:
    """Return the IDs of the `lots` with sales or adjustments. Those are never deleted."""
    used_lots = lots.filter(Q(allocations__isnull=False) | Q(adjustments__isnull=False))
    return set(used_lots.values_list("id", flat=True))


def delete_unused_lots(lots: QuerySet[InventoryItem]) -> None:
    lots.exclude(id__in=find_used_lot_ids(lots)).delete()


def reconcile_lots(
    *, team: Team, order: Order, used_lot_ids: set[UUID], writes: WriteBuffer
) -> bool:
    """Give each item of `order` its lot. Return True if sales kept a lot from shrinking."""
    has_kept_units = False
    for item in order.items.all():
        lot: InventoryItem | None = getattr(item, "lot", None)
        values = derive_lot_values(team=team, order=order, item=item)
        status = lot.status if lot and "status" in lot.edited_fields else values["status"]
        quantity = derive_lot_quantity(order=order, item=item, status=status)
        if lot and lot.id in used_lot_ids:
            if order.total is None:
                # The order returned without its confirmation. Past sales keep their cost.
                del values["unit_cost"]
            has_kept_units |= update_used_lot(lot, values, quantity=quantity, writes=writes)
        elif quantity:
            lot = lot or InventoryItem(team=team, order_item=item)
            writes.assign_values(lot, **values, purchased_quantity=quantity)
        elif lot:
            writes.delete_row(lot)
    return has_kept_units


def update_used_lot(
    lot: InventoryItem, values: dict[str, Any], *, quantity: int, writes: WriteBuffer
) -> bool:
    """Return True if `lot` keeps more than `quantity` units."""
    if quantity == 0:
        return True
    removed_count = count_removed_units(lot) if quantity < lot.purchased_quantity else 0
    names = writes.assign_values(lot, **values, purchased_quantity=max(quantity, removed_count))
    resend_lot_sales(lot=lot, changed_names=names)
    return removed_count > quantity


def derive_lot_quantity(*, order: Order, item: OrderItem, status: str) -> int:
    if item.lot_policy == LotPolicy.ALWAYS:
        return item.remaining_quantity or item.quantity
    is_canceled = order.status == OrderStatus.CANCELED and status == LotStatus.INCOMING
    if item.lot_policy == LotPolicy.NEVER or order.is_personal or is_canceled:
        return 0
    return item.remaining_quantity


def derive_lot_values(*, team: Team, order: Order, item: OrderItem) -> dict[str, Any]:
    # A total that may cover unread lines would overstate the cost of the others.
    is_total_uncertain = order.needs_review and ReviewReason.AMOUNTS in order.review_reasons
    total = None if is_total_uncertain or order.currency != team.currency else order.total
    has_arrived = order.delivered_at is not None or item.id in list_delivered_item_ids(order)
    return {
        "title": item.title,
        "variant": item.variant,
        "purchased_on": team.get_local_date(order.ordered_at),
        "unit_cost": calculate_unit_cost(line=item, lines=list(order.items.all()), total=total),
        "status": LotStatus.IN_STOCK if has_arrived else LotStatus.INCOMING,
    }


def list_delivered_item_ids(order: Order) -> list[UUID]:
    links = [link for link in order.package_links.all() if link.package.delivered_at]
    return [item_id for link in links for item_id in link.order_item_ids]


def add_order_lot(*, order_item: OrderItem, lot_id: UUID, fields: dict[str, Any]) -> InventoryItem:
    """Create the lot of `order_item` that the user added by hand.

    An offline phone may not know of the automatic lot, so an untouched one is replaced.
    """
    lots = InventoryItem.objects.filter(order_item=order_item)
    delete_unused_lots(lots.filter(edited_fields=[]))
    if lots.exists():
        raise RequestError("This item is already in your inventory.", code="conflict")

    order = order_item.order
    values = derive_lot_values(team=order.team, order=order, item=order_item)
    order_item.update_fields(lot_policy=LotPolicy.AUTOMATIC)
    if not derive_lot_quantity(order=order, item=order_item, status=values["status"]):
        order_item.update_fields(lot_policy=LotPolicy.ALWAYS)
    lot = InventoryItem.objects.create(
        id=lot_id,
        team=order.team,
        order_item=order_item,
        purchased_quantity=order_item.remaining_quantity or order_item.quantity,
        **values,
    )
    # These are the app's defaults, and must not stop the lot from following its order.
    defaults = [("unit_cost", None), ("status", LotStatus.INCOMING)]
    entered_fields = dict(entry for entry in fields.items() if entry not in defaults)
    lot.apply_user_edits(**lot.select_changes(entered_fields))
    return lot


def record_lot_deletion(*, lot: InventoryItem) -> None:
    """Keep later emails from creating again the `lot` that the user is deleting."""
    if lot.order_item:
        lot.order_item.update_fields(lot_policy=LotPolicy.NEVER)
