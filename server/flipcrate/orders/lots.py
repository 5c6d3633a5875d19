"""The inventory lots that order items create."""

from collections import Counter
from collections.abc import Collection
from typing import Any
from uuid import UUID

from django.db import models

from flipcrate.api.errors import RequestError
from flipcrate.inventory.models import InventoryItem, LotStatus
from flipcrate.orders.derivation.costs import calculate_unit_cost
from flipcrate.orders.models import LotPolicy, Order, OrderItem, OrderStatus, ReviewReason
from flipcrate.orders.write_buffer import WriteBuffer
from flipcrate.sales.models import Sale
from flipcrate.teams.models import Team


def count_used_units(lots: models.QuerySet[InventoryItem]) -> Counter[UUID]:
    """Return the units that sales and adjustments took from each of `lots` that has any."""
    used_counts: Counter[UUID] = Counter()
    for relation in InventoryItem._meta.related_objects:
        # A sale's units are counted through its allocations.
        if relation.on_delete is models.RESTRICT and relation.related_model is not Sale:
            rows = lots.filter(**{f"{relation.name}__isnull": False}).values_list("id")
            used_counts.update(dict(rows.annotate(models.Sum(f"{relation.name}__quantity"))))
    return used_counts


def delete_unused_lots(lots: models.QuerySet[InventoryItem]) -> None:
    lots.exclude(id__in=list(count_used_units(lots))).delete()


def reconcile_lots(
    *, team: Team, order: Order, used_counts: Counter[UUID], writes: WriteBuffer
) -> bool:
    """Give each item of `order` its lot. Return True if used units kept a lot from shrinking."""
    has_kept_units = False
    for item in order.items.all():
        lot: InventoryItem | None = getattr(item, "lot", None)
        values = derive_lot_values(team=team, order=order, item=item)
        is_status_edited = lot is not None and "status" in lot.edited_fields
        status = lot.status if lot and is_status_edited else values["status"]
        quantity = derive_lot_quantity(order=order, item=item, status=status)
        used_count = min(used_counts[lot.id], lot.purchased_quantity) if lot else 0
        has_kept_units = has_kept_units or used_count > quantity
        if lot and used_count and order.total is None:
            # The order lost its confirmation with an inbox; past profit must not lose its cost.
            del values["unit_cost"]
        if quantity:
            lot = lot or InventoryItem(team=team, order_item=item)
            writes.assign_values(lot, **values, purchased_quantity=max(quantity, used_count))
        elif lot and lot.id not in used_counts:
            writes.delete_row(lot)
    return has_kept_units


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


def list_delivered_item_ids(order: Order) -> Collection[UUID]:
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
    entered_fields = {name: value for name, value in fields.items() if value is not None}
    lot.apply_user_edits(**lot.select_changes(entered_fields))
    return lot


def record_lot_deletion(*, lot: InventoryItem) -> None:
    """Keep later emails from creating again the `lot` that the user is deleting."""
    if lot.order_item:
        lot.order_item.update_fields(lot_policy=LotPolicy.NEVER)
