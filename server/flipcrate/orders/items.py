"""Reconciles an order's items with its derived lines, keeping IDs and the user's edits."""

from collections.abc import Callable, Sequence

from flipcrate.inventory.models import InventoryItem
from flipcrate.orders.derivation.lines import Line, Product, find_matching_indexes
from flipcrate.orders.derivation.order import DerivedOrder
from flipcrate.orders.lots import delete_unused_lots
from flipcrate.orders.models import Order, OrderItem
from flipcrate.orders.write_buffer import WriteBuffer

Matcher = Callable[[Product, Sequence[Product]], Sequence[int]]


def build_source_line(product: Product) -> dict[str, str]:
    return {"title": product.title, "variant": product.variant, "sku": product.sku}


def get_source_product(item: OrderItem) -> Product:
    """Return `item` as its emails print it, whatever the user has renamed it to."""
    return Line(**item.source_line) if item.source_line else item


def reconcile_items(
    *, order: Order, derived: DerivedOrder, writes: WriteBuffer
) -> dict[OrderItem, int | None]:
    """Return each item that `order` then has, with its index in `derived.lines` if it has one."""
    items_by_line = pair_items(order=order, lines=derived.lines)
    line_indexes: dict[OrderItem, int | None] = {}
    for index, line in enumerate(derived.lines):
        if index not in items_by_line:
            items_by_line[index] = OrderItem(team_id=order.team_id, order=order)
        item = items_by_line[index]
        if item is None:
            continue
        writes.assign_values(
            item,
            **build_source_line(line),
            source_line=build_source_line(line),
            line_index=index,
            quantity=line.quantity,
            unit_price=line.unit_price,
        )
        canceled_quantity = min(derived.cancellation.unit_counts[index], item.quantity)
        writes.assign_values(item, canceled_quantity=canceled_quantity)
        line_indexes[item] = index

    for item in order.items.all():
        if item.manually_edited or not item.source_line:
            line_indexes.setdefault(item, None)
        elif item not in line_indexes:
            delete_unused_lots(InventoryItem.objects.filter(order_item=item))
            writes.delete_row(item)
    return line_indexes


def pair_items(*, order: Order, lines: Sequence[Line]) -> dict[int, OrderItem | None]:
    """Return the existing item of each line index, or None if the user deleted it."""
    items = sorted(order.items.all(), key=lambda item: item.line_index)
    candidates: list[OrderItem | None] = [*items, *(None for _ in order.deleted_lines)]
    products = [*map(get_source_product, items), *(Line(**line) for line in order.deleted_lines)]
    items_by_line = {
        line_index: candidates[product_index]
        for line_index, product_index in pair_products(lines, products).items()
    }

    # One line and one item left over are the same product, worded differently.
    unpaired_indexes = [index for index in range(len(lines)) if index not in items_by_line]
    unpaired_items = [item for item in items if item not in items_by_line.values()]
    if len(unpaired_indexes) == len(unpaired_items) == 1:
        items_by_line[unpaired_indexes[0]] = unpaired_items[0]
    return items_by_line


def pair_products(products: Sequence[Product], candidates: Sequence[Product]) -> dict[int, int]:
    """Map indexes of `products` to distinct indexes of `candidates`, identical ones first."""
    pairs: dict[int, int] = {}
    free_indexes = list(range(len(candidates)))
    matchers: list[Matcher] = [find_identical_indexes, find_matching_indexes]
    for find_indexes in matchers:
        for index, product in enumerate(products):
            if index in pairs:
                continue
            free_candidates = [candidates[free_index] for free_index in free_indexes]
            if matches := find_indexes(product, free_candidates):
                pairs[index] = free_indexes.pop(matches[0])
    return pairs


def find_identical_indexes(product: Product, candidates: Sequence[Product]) -> list[int]:
    source_line = build_source_line(product)
    return [
        index
        for index, candidate in enumerate(candidates)
        if build_source_line(candidate) == source_line
    ]
