"""The interface of the label backend that settings.LABEL_BACKEND names."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Protocol
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string

from flipcrate.api.errors import RequestError, UnavailableError


class LabelRefusedError(RequestError):
    """The backend refused, and charged nothing. The form shows the message."""

    default_code = "label_refused"


class LabelUnreachableError(Exception):
    """The backend gave no answer, so a purchase may or may not have been charged."""


@dataclass(frozen=True, kw_only=True)
class Sender:
    name: str
    # A place's address, as the user typed it.
    address_text: str
    postal_code: str


@dataclass(frozen=True, kw_only=True)
class Recipient:
    name: str
    street: str
    city: str
    state: str
    postal_code: str


@dataclass(frozen=True, kw_only=True)
class Parcel:
    weight_pounds: Decimal
    length_inches: Decimal
    width_inches: Decimal
    height_inches: Decimal


@dataclass(frozen=True, kw_only=True)
class Shipment:
    sale_id: UUID
    sender: Sender
    recipient: Recipient
    parcel: Parcel
    ship_date: date
    # The team's currency, in which every cost must be given.
    currency: str


@dataclass(frozen=True, kw_only=True)
class Rate:
    # The backend's own identifier.
    id: str
    carrier: str
    service: str
    cost: Decimal
    eta: date | None = None


@dataclass(frozen=True, kw_only=True)
class CreatedLabel:
    tracking_number: str
    # Packers open it, so it must print no amount.
    pdf: bytes


class LabelBackend(Protocol):
    """Both methods may raise LabelRefusedError or LabelUnreachableError."""

    def list_rates(self, shipment: Shipment) -> list[Rate]: ...

    def create_label(self, shipment: Shipment, rate: Rate, idempotency_key: UUID) -> CreatedLabel:
        """Charge `rate.cost` once per `idempotency_key`.

        A repeated or concurrent call with the same key must return the same label.
        """


def create_label_backend() -> LabelBackend:
    if not settings.LABEL_BACKEND:
        raise UnavailableError("Buying labels isn’t available. Attach a label instead.")
    return import_string(settings.LABEL_BACKEND)()
