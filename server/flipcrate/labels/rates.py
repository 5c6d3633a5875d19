"""A quote travels to the app as a signed token, so a purchase is exactly what was quoted."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

import msgspec
from django.core import signing
from django.utils import timezone

from flipcrate.api.errors import UnavailableError
from flipcrate.labels.backend import (
    LabelRefusedError,
    LabelUnreachableError,
    Parcel,
    Rate,
    Recipient,
    Sender,
    Shipment,
    create_label_backend,
)
from flipcrate.labels.services import check_label_plan
from flipcrate.places.models import Place
from flipcrate.sales.models import Sale

QUOTE_LIFETIME = timedelta(hours=1)
SIGNING_SALT = "flipcrate.labels.quote"


@dataclass(frozen=True, kw_only=True)
class Quote:
    # The purchase's idempotency key, and the ID of its label.
    id: UUID
    shipment: Shipment
    rate: Rate

    @property
    def token(self) -> str:
        return signing.dumps(msgspec.to_builtins(self), salt=SIGNING_SALT, compress=True)


def read_quote(token: str) -> Quote:
    try:
        fields = signing.loads(token, salt=SIGNING_SALT, max_age=QUOTE_LIFETIME)
    except signing.BadSignature as error:
        raise LabelRefusedError("That rate has expired. Check the price and try again.") from error
    return msgspec.convert(fields, Quote)


def list_quotes(*, sale: Sale, place: Place, recipient: Recipient, parcel: Parcel) -> list[Quote]:
    """Return a quote for each of the backend's rates, cheapest first."""
    team = sale.team
    check_label_plan(team)
    shipment = Shipment(
        sale_id=sale.id,
        sender=Sender(
            name=team.name, address_text=place.address_text, postal_code=place.postal_code
        ),
        recipient=recipient,
        parcel=parcel,
        ship_date=team.get_local_date(timezone.now()),
        currency=team.currency,
    )
    try:
        rates = create_label_backend().list_rates(shipment)
    except LabelUnreachableError as error:
        raise UnavailableError("The carriers didn’t answer. Try again in a moment.") from error
    return [
        Quote(id=uuid4(), shipment=shipment, rate=rate)
        for rate in sorted(rates, key=lambda rate: rate.cost)
    ]
