"""An alert's text. It reaches lock screens and email, so it has no amount or street address."""

from dataclasses import dataclass

from django.db.models import F
from django.utils.text import Truncator

from flipcrate.inboxes.models import Inbox, Provider
from flipcrate.orders.models import Order, OrderItem, OrderStatus
from flipcrate.packages.models import Direction, Package
from flipcrate.parsing.addresses import STREET_START
from flipcrate.parsing.amounts import AMOUNT
from flipcrate.parsing.text import clean_text

MAX_DETAIL_LENGTH = 80


@dataclass(frozen=True, kw_only=True)
class AlertText:
    title: str
    body: str
    group_title: str


def describe_cancellation(order: Order) -> AlertText:
    outcome = "canceled" if order.status == OrderStatus.CANCELED else "partly canceled"
    item = order.items.order_by("-canceled_quantity", "line_index").first()
    return AlertText(
        title=f"Order {outcome}",
        body=join_details(f"{order.retailer} {abbreviate_number(order.order_number)}", item),
        group_title=f"{order.retailer} orders {outcome}",
    )


def describe_delivery(package: Package) -> AlertText:
    label = package.place.label if package.place else ""
    # People name a place after its street.
    destination = label if label and not STREET_START.search(label) else "your place"
    return AlertText(
        title=f"Delivered to {destination}",
        body=describe_package(package),
        group_title=f"packages delivered to {destination}",
    )


def describe_exception(package: Package) -> AlertText:
    is_outbound = package.direction == Direction.OUTBOUND
    return AlertText(
        title="Problem with a buyer’s package" if is_outbound else "Delivery problem",
        body=describe_package(package),
        group_title="packages have a delivery problem",
    )


def describe_revocation(inbox: Inbox) -> AlertText:
    name = "your inbox" if inbox.provider == Provider.IMAP else inbox.get_provider_display()
    return AlertText(
        title=f"Reconnect {name}", body=inbox.address, group_title="inboxes need reconnecting"
    )


def describe_package(package: Package) -> str:
    link = package.order_links.select_related("order").order_by("order__ordered_at").first()
    if link is None:
        return f"{package.carrier or 'Package'} {abbreviate_number(package.tracking_number)}"
    items = link.order.items.filter(quantity__gt=F("canceled_quantity")).order_by("line_index")
    if link.order_item_ids:
        items = items.filter(id__in=link.order_item_ids)
    return join_details(link.order.retailer, items.first())


def join_details(sender: str, item: OrderItem | None) -> str:
    details = [clean_text(text) for text in (sender, AMOUNT.sub("", item.title) if item else "")]
    return " · ".join(Truncator(text).chars(MAX_DETAIL_LENGTH) for text in details if text)


def abbreviate_number(number: str) -> str:
    return f"…{number[-4:]}" if len(number) > 5 else number
