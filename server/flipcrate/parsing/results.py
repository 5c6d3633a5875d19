"""What the parser extracts. SourceEmail stores it as JSON, so a new field needs a default."""

from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum

# Increment when a parser change makes stored results worth replacing on a manual rescan.
PARSER_VERSION = 1


class EmailKind(StrEnum):
    ORDER = "order"
    SHIPPING = "shipping"
    DELIVERY = "delivery"
    CANCEL = "cancel"
    REFUND = "refund"
    UNKNOWN = "unknown"


class TrackingStatus(StrEnum):
    PENDING = "pending"
    IN_TRANSIT = "in_transit"
    OUT_FOR_DELIVERY = "out_for_delivery"
    DELIVERED = "delivered"
    EXCEPTION = "exception"


class Authentication(StrEnum):
    """The receiving provider's DMARC verdict."""

    PASSED = "passed"
    FAILED = "failed"
    UNKNOWN = "unknown"


@dataclass(frozen=True, kw_only=True)
class ParsedHeaders:
    # Empty if the message has no Message-ID header.
    message_id: str = ""
    # Lower-case addresses. `sender` is the original one, behind a relay or a forward.
    sender: str = ""
    recipient: str = ""
    subject: str = ""
    sent_at: datetime | None = None
    sender_name: str = ""
    reply_to: str = ""
    # True for a sign-in code, invitation or alert copy that Flipcrate itself sent.
    is_notification: bool = False


@dataclass(frozen=True, kw_only=True)
class ParsedItem:
    title: str
    variant: str = ""
    sku: str = ""
    quantity: int | None = None
    unit_price: Decimal | None = None


@dataclass(frozen=True, kw_only=True)
class ParsedOrder:
    order_number: str
    # The ordered, shipped, delivered, canceled or refunded lines, according to the email's kind.
    items: tuple[ParsedItem, ...] = ()
    # Canceled lines that an email of another kind lists.
    canceled_items: tuple[ParsedItem, ...] = ()
    # The order's cost before gift cards.
    total: Decimal | None = None
    currency: str | None = None
    subtotal: Decimal | None = None
    tax: Decimal | None = None
    shipping: Decimal | None = None
    discount: Decimal | None = None
    gift_card: Decimal | None = None
    refund_amount: Decimal | None = None
    needs_review: bool = False


@dataclass(frozen=True, kw_only=True)
class ParsedShipment:
    tracking_number: str
    # A display name such as "UPS", or empty.
    carrier: str = ""


@dataclass(frozen=True, kw_only=True)
class ParsedAddress:
    # The whole address on one line.
    text: str = ""
    street: str = ""
    city: str = ""
    state: str = ""
    postal_code: str = ""


@dataclass(frozen=True, kw_only=True)
class ParsedEvent:
    status: TrackingStatus
    # None if the email prints no time; its own date then applies.
    occurred_at: datetime | None = None
    description: str = ""
    location: str = ""


@dataclass(frozen=True, kw_only=True)
class ParsedEmail:
    kind: EmailKind
    headers: ParsedHeaders = ParsedHeaders()
    authentication: Authentication = Authentication.UNKNOWN
    retailer: str | None = None
    orders: tuple[ParsedOrder, ...] = ()
    shipments: tuple[ParsedShipment, ...] = ()
    # Set on every shipping and delivery email.
    event: ParsedEvent | None = None
    eta: date | None = None
    ship_to: ParsedAddress | None = None
    is_carrier_notice: bool = False
    is_store_pickup: bool = False
