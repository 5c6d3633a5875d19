"""The user's status changes. Each edits a timestamp, so later events still move the order on."""

from django.utils import timezone

from flipcrate.orders.emails import list_order_messages
from flipcrate.orders.models import Order, OrderStatus
from flipcrate.orders.rebuild import rebuild_order
from flipcrate.packages.services import set_package_status
from flipcrate.parsing.results import TrackingStatus
from flipcrate.teams.models import Team


def set_order_status(*, team: Team, order: Order, status: str) -> None:
    """Record the change from `order.status` to `status`. The caller refreshes its progress."""
    now = timezone.now()
    if status == OrderStatus.CANCELED:
        order.apply_user_edits(canceled_at=now)
    elif order.status == OrderStatus.CANCELED:
        undo_cancellation(team=team, order=order)
    elif order.status == OrderStatus.DELIVERED:
        order.discard_user_edits(delivered_at=None)
        move_packages(team=team, order=order, status=TrackingStatus.IN_TRANSIT)
    elif status == OrderStatus.CONFIRMED and "shipped_at" in order.edited_fields:
        order.discard_user_edits(shipped_at=None)
    elif status == OrderStatus.CONFIRMED:
        order.apply_user_edits(shipped_at=None)

    if status == OrderStatus.SHIPPED and not order.shipped_at:
        order.apply_user_edits(shipped_at=now)
    if status == OrderStatus.DELIVERED and not order.delivered_at:
        order.apply_user_edits(delivered_at=now)
        move_packages(team=team, order=order, status=TrackingStatus.DELIVERED)


def undo_cancellation(*, team: Team, order: Order) -> None:
    """Undo the user's own cancellation and, if the order stays canceled, the emails' too."""
    order.discard_user_edits(canceled_at=None)
    rebuild_order(team=team, order=order)
    order.refresh_from_db()
    if order.status != OrderStatus.CANCELED:
        return
    sent_times = [message.sent_at for message in list_order_messages(order)]
    order.update_fields(
        cancellations_undone_until=max(sent_times, default=None), has_new_cancellation=False
    )
    for item in order.items.all():
        item.discard_user_edits(canceled_quantity=0)
    rebuild_order(team=team, order=order)


def move_packages(*, team: Team, order: Order, status: TrackingStatus) -> None:
    set_package_status(team=team, packages=order.packages.exclude(status=status), status=status)
