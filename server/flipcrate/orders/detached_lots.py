"""A lot with sales outlives its order. If the order returns, it takes the lot back."""

from collections.abc import Collection
from uuid import UUID

from django.db.models import QuerySet

from flipcrate.inventory.models import InventoryItem
from flipcrate.orders.derivation.lines import Line
from flipcrate.orders.items import build_source_line, get_source_product, pair_products
from flipcrate.orders.lots import delete_unused_lots
from flipcrate.orders.models import Order, OrderItem, OrderKey


def detach_lots(orders: QuerySet[Order]) -> None:
    """Before `orders` are deleted, delete their unused lots and note the others on their keys."""
    delete_unused_lots(InventoryItem.objects.filter(order_item__order__in=orders))
    keys = OrderKey.objects.filter(order__in=orders, order__items__lot__isnull=False).distinct()
    for key in keys:
        items = OrderItem.objects.filter(order__keys=key, lot__isnull=False).select_related("lot")
        for item in items:
            key.detached_lots[str(item.lot.id)] = build_source_line(get_source_product(item))
        key.save()


def reattach_lots(order_ids: Collection[UUID]) -> None:
    for key in OrderKey.objects.filter(order__in=order_ids).exclude(detached_lots={}):
        items = list(OrderItem.objects.filter(order__keys=key, lot=None))
        lot_ids = list(key.detached_lots)
        pairs = pair_products(
            [Line(**source_line) for source_line in key.detached_lots.values()],
            [get_source_product(item) for item in items],
        )
        for lot_index, item_index in pairs.items():
            InventoryItem.objects.filter(id=lot_ids[lot_index]).update(order_item=items[item_index])
            del key.detached_lots[lot_ids[lot_index]]
        key.save()
