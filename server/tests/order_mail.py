"""Builds parsed emails about one order, and applies them as a scan does."""

from datetime import UTC, datetime, timedelta
from decimal import Decimal

from flipcrate.inboxes.services import remove_inbox
from flipcrate.orders.ingestion import apply_source_emails
from flipcrate.parsing.results import (
    EmailKind,
    ParsedAddress,
    ParsedEmail,
    ParsedEvent,
    ParsedHeaders,
    ParsedItem,
    ParsedOrder,
    ParsedShipment,
    TrackingStatus,
)
from flipcrate.sync.transactions import lock_team
from tests.client import push_mutation
from tests.factories.inboxes import InboxFactory, SourceEmailFactory

ORDERED_AT = datetime(2026, 11, 16, 15, tzinfo=UTC)
ORDER_NUMBER = "102003418827"
FIRST_NUMBER = "1Z84F2W90391574821"
SECOND_NUMBER = "1Z84F2W90391579047"
HOME = ParsedAddress(
    text="418 Alder Row, Columbus, OH 43215",
    street="418 Alder Row",
    city="Columbus",
    state="OH",
    postal_code="43215",
)
ETB = ParsedItem(title="Prismatic Evolutions ETB", quantity=2, unit_price=Decimal("50.00"))
BUNDLE = ParsedItem(title="151 Booster Bundle", quantity=4, unit_price=Decimal("25.00"))


def get_time(day):
    return ORDERED_AT + timedelta(days=day)


def build_email(kind, *, day, order=None, retailer="Target", **fields):
    parsed_order = ParsedOrder(**{"order_number": ORDER_NUMBER, **(order or {})})
    return ParsedEmail(
        kind=kind,
        headers=ParsedHeaders(sent_at=get_time(day)),
        retailer=retailer,
        orders=(parsed_order,) if retailer else (),
        **fields,
    )


def build_confirmation(*items, day=0, retailer="Target", ship_to=HOME, **order):
    """The total defaults to the items plus 10% tax."""
    items = items or (ETB,)
    subtotal = sum(item.quantity * (item.unit_price or 0) for item in items)
    order = {"items": items, "total": subtotal * Decimal("1.1"), "currency": "USD", **order}
    return build_email(EmailKind.ORDER, day=day, order=order, retailer=retailer, ship_to=ship_to)


def build_shipping(
    *items, day=1, numbers=(FIRST_NUMBER,), status="in_transit", order=None, **fields
):
    return build_email(
        EmailKind.DELIVERY if status == "delivered" else EmailKind.SHIPPING,
        day=day,
        order={"items": items, **(order or {})},
        shipments=tuple(
            ParsedShipment(tracking_number=number, carrier="UPS") for number in numbers
        ),
        event=ParsedEvent(status=TrackingStatus(status)),
        **fields,
    )


def build_delivery(*items, day=4, numbers=(), **fields):
    return build_shipping(*items, day=day, numbers=numbers, status="delivered", **fields)


def build_notice(status, *, day=3, number=FIRST_NUMBER, **fields):
    return build_shipping(
        day=day, numbers=[number], status=status, retailer=None, is_carrier_notice=True, **fields
    )


def build_cancellation(*items, day=2, **order):
    return build_email(EmailKind.CANCEL, day=day, order={"items": items, **order})


def build_refund(*items, day=9, **order):
    return build_email(EmailKind.REFUND, day=day, order={"items": items, **order})


def create_inbox(team, *, linked_on_day=-1):
    return InboxFactory(team=team, created_at=get_time(linked_on_day))


def unlink_inbox(inbox, *, delete_orders=True):
    remove_inbox(team=inbox.team, inbox_id=inbox.id, delete_orders=delete_orders)


def scan_emails(team, *parsed_emails, inbox=None, **fields):
    """Store `parsed_emails` as one batch, by default in the team's first inbox."""
    inbox = inbox or team.inboxes.order_by("created_at").first() or create_inbox(team)
    with lock_team(team.id):
        source_emails = [
            SourceEmailFactory(
                team=team, inbox=inbox, parsed=parsed, received_at=parsed.headers.sent_at, **fields
            )
            for parsed in parsed_emails
        ]
        apply_source_emails(team=team, source_emails=source_emails)
    return source_emails


def apply_change(member, entity, action, entity_id=None, /, **changed_fields):
    """Push a mutation that must succeed, and return its row."""
    result = push_mutation(member, entity, action, entity_id, **changed_fields)
    assert result["status"] == "applied", result["error"]
    return result["row"]


def list_lots(team):
    """Return the (title, quantity, status) of each lot, in the order of its line."""
    lots = team.inventory_items.order_by("order_item__line_index")
    return list(lots.values_list("title", "purchased_quantity", "status"))


def list_alert_kinds(team):
    return sorted(team.alerts.values_list("kind", flat=True))
