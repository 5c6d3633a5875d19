"""Moves orders and their lots according to their packages."""

from collections.abc import Collection, Sequence
from uuid import UUID

from django.db.models import Prefetch

from flipcrate.inboxes.models import SourceEmail
from flipcrate.inventory.models import InventoryItem
from flipcrate.orders.derivation.shipments import Shipment
from flipcrate.orders.lots import find_used_lot_ids, reconcile_lots
from flipcrate.orders.models import Order, OrderItem, OrderStatus, ReviewReason
from flipcrate.orders.review import assign_review_reasons
from flipcrate.orders.write_buffer import WriteBuffer
from flipcrate.packages.models import Package
from flipcrate.parsing.results import EmailKind
from flipcrate.teams.models import Team


def refresh_order_progress(*, team: Team, order_ids: Collection[UUID]) -> None:
    if not order_ids:
        return
    orders = team.orders.filter(id__in=order_ids).prefetch_related(
        Prefetch("items", OrderItem.objects.select_related("lot")),
        "package_links__package",
    )
    used_lot_ids = find_used_lot_ids(InventoryItem.objects.filter(order_item__order__in=order_ids))
    writes = WriteBuffer()
    for order in orders:
        if packages := [link.package for link in order.package_links.all()]:
            assign_shipping_times(order=order, packages=packages, writes=writes)
        writes.assign_values(order, status=derive_status(order))
        has_kept_units = reconcile_lots(
            team=team, order=order, used_lot_ids=used_lot_ids, writes=writes
        )
        findings = {
            ReviewReason.DELIVERY: order.has_ambiguous_delivery and not order.delivered_at,
            ReviewReason.SOLD_ITEMS: has_kept_units,
        }
        assign_review_reasons(order=order, findings=findings, writes=writes)
    writes.flush_writes()
    resend_refund_emails(order_ids)


def resend_refund_emails(order_ids: Collection[UUID]) -> None:
    """A refund email's JSON depends on its order's status, `is_personal` and items."""
    emails = SourceEmail.objects.filter(
        order_links__order__in=order_ids, parsed_kind=EmailKind.REFUND
    )
    SourceEmail.record_changes(emails.values_list("id", flat=True))


def assign_shipping_times(
    *, order: Order, packages: Sequence[Package | Shipment], writes: WriteBuffer
) -> None:
    shipping_times = [package.shipped_at for package in packages if package.shipped_at]
    delivery_times = [package.delivered_at for package in packages if package.delivered_at]
    is_delivered = len(delivery_times) == len(packages) and not order.has_unshipped_units
    writes.assign_values(
        order,
        shipped_at=min(shipping_times, default=None),
        delivered_at=max(delivery_times, default=None) if is_delivered else None,
    )


def derive_status(order: Order) -> OrderStatus:
    if order.canceled_at:
        return OrderStatus.CANCELED
    if order.delivered_at:
        return OrderStatus.DELIVERED
    return OrderStatus.SHIPPED if order.shipped_at else OrderStatus.CONFIRMED
