"""Runs the extractors over one body of a message and combines what they find."""

from dataclasses import replace
from datetime import datetime

from flipcrate.parsing.addresses import parse_address
from flipcrate.parsing.amounts import get_dollar_currency
from flipcrate.parsing.body.layout import Layout
from flipcrate.parsing.carriers import get_carrier_by_domain
from flipcrate.parsing.kinds.classification import Announcement, find_announcement
from flipcrate.parsing.kinds.purchases import is_pickup_order, is_purchase
from flipcrate.parsing.kinds.topics import Topic
from flipcrate.parsing.order_numbers import (
    OrderMention,
    find_order_mentions,
    normalize_order_number,
)
from flipcrate.parsing.receipt.orders import OrderContext, extract_orders
from flipcrate.parsing.receipt.sections import remove_remaining_items
from flipcrate.parsing.regions import get_time_zone
from flipcrate.parsing.results import EmailKind, ParsedEmail, ParsedHeaders, TrackingStatus
from flipcrate.parsing.retailers import identify_retailer, is_non_store
from flipcrate.parsing.schema_org import Markup, interpret_markup
from flipcrate.parsing.shipping.dates import find_first_date
from flipcrate.parsing.shipping.destinations import find_destination
from flipcrate.parsing.shipping.etas import find_eta
from flipcrate.parsing.shipping.events import extract_event
from flipcrate.parsing.shipping.shipments import find_shipments

# A carrier reports these from the destination's town.
LOCAL_STATUSES = (TrackingStatus.OUT_FOR_DELIVERY, TrackingStatus.DELIVERED)
# A carrier picks a parcel up from its shipper, and cancels a shipment rather than an order.
CARRIER_TOPICS = {Topic.PICKED_UP: Topic.SHIPPED, Topic.CANCELED: Topic.DELIVERY_PROBLEM}


def interpret_layout(
    layout: Layout, headers: ParsedHeaders, received_at: datetime | None
) -> ParsedEmail:
    unknown_email = ParsedEmail(kind=EmailKind.UNKNOWN, headers=headers)
    if headers.is_notification or is_non_store(headers.sender):
        return unknown_email
    carrier = get_carrier_by_domain(headers.sender)
    markup = interpret_markup(layout.markup)
    announcement = find_announcement(headers.subject, layout)
    topic = choose_topic(announcement, markup, is_carrier_notice=bool(carrier))
    if topic is Topic.UNRELATED:
        return unknown_email

    email = ParsedEmail(
        kind=topic.kind,
        headers=headers,
        ship_to=markup.ship_to or find_destination(layout),
        is_carrier_notice=bool(carrier),
    )
    if not carrier:
        is_cancellation = topic is Topic.CANCELED
        is_partial = bool(is_cancellation and announcement and announcement.is_partial(layout))
        email = add_orders(email, layout, markup, is_partial)
        email = replace(email, is_store_pickup=topic.is_pickup or is_pickup_order(email, layout))
    sent_at = headers.sent_at or received_at
    if topic.status:
        email = add_shipments(email, layout, markup, topic.status)
        description = announcement.sentence if announcement else headers.subject
        email = add_event(email, layout, topic.status, description, sent_at)
    if topic.kind in (EmailKind.ORDER, EmailKind.SHIPPING):
        email = add_eta(email, layout, markup, sent_at)

    is_announced = bool(announcement or markup.topic)
    return email if is_purchase(email, layout, is_announced=is_announced) else unknown_email


def choose_topic(
    announcement: Announcement | None, markup: Markup, *, is_carrier_notice: bool
) -> Topic:
    """Wording comes first: templates often hard-code one orderStatus for all their emails."""
    topic = announcement.topic if announcement else markup.topic
    if not is_carrier_notice:
        return topic or Topic.ORDERED
    return CARRIER_TOPICS.get(topic, topic) if topic else Topic.SHIPPED


def add_orders(email: ParsedEmail, layout: Layout, markup: Markup, is_partial: bool) -> ParsedEmail:
    retailer = identify_retailer(email.headers)
    if not retailer.name:
        return email
    markup_orders = {normalize_order_number(order.order_number): order for order in markup.orders}
    mentions = find_order_mentions(email.headers.subject, layout, retailer)
    mentioned_keys = {normalize_order_number(mention.order_number) for mention in mentions}
    if not mentioned_keys.issuperset(markup_orders):
        mentions = [OrderMention(order.order_number) for order in markup_orders.values()]
    context = OrderContext(
        kind=email.kind,
        subject=email.headers.subject,
        is_partial=is_partial,
        default_currency=get_dollar_currency(email.headers.sender),
        prints_unit_prices=retailer.prints_unit_prices,
        markup_orders=markup_orders,
    )
    return replace(email, retailer=retailer.name, orders=extract_orders(layout, mentions, context))


def add_shipments(
    email: ParsedEmail, layout: Layout, markup: Markup, status: TrackingStatus
) -> ParsedEmail:
    # An order's other packages have shipped too, but are not delivered because this one is.
    is_shipping_notice = status in (TrackingStatus.PENDING, TrackingStatus.IN_TRANSIT)
    printed_shipments = find_shipments(
        email.headers.subject,
        layout if is_shipping_notice else remove_remaining_items(layout),
        sender_carrier=get_carrier_by_domain(email.headers.sender),
        order_numbers=[order.order_number for order in email.orders],
    )
    shipments = {
        shipment.tracking_number: shipment for shipment in (*printed_shipments, *markup.shipments)
    }
    return replace(email, shipments=tuple(shipments.values()))


def add_event(
    email: ParsedEmail,
    layout: Layout,
    status: TrackingStatus,
    description: str,
    sent_at: datetime | None,
) -> ParsedEmail:
    event = extract_event(
        layout.text,
        status=status,
        description=description,
        local_sent_at=convert_to_local_time(sent_at, email),
    )
    if not email.ship_to and event.location and status in LOCAL_STATUSES:
        email = replace(email, ship_to=parse_address(event.location))
    return replace(email, event=event)


def add_eta(
    email: ParsedEmail, layout: Layout, markup: Markup, sent_at: datetime | None
) -> ParsedEmail:
    local_sent_at = convert_to_local_time(sent_at, email)
    today = local_sent_at.date() if local_sent_at else find_first_date(layout.text)
    printed_eta = find_eta(layout.text, today) or find_eta(email.headers.subject, today)
    return replace(email, eta=markup.eta or printed_eta)


def convert_to_local_time(sent_at: datetime | None, email: ParsedEmail) -> datetime | None:
    """Mail is often dated in UTC, while its "today" is the day at the destination."""
    time_zone = get_time_zone(email.ship_to.state) if email.ship_to else None
    return sent_at.astimezone(time_zone) if sent_at and time_zone else sent_at
