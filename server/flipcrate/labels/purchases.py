"""Buying a label, at most once per sale.

A PendingPurchase is committed before the backend is called, and deleted with the outcome. Until
then every request for that sale, and the recovery task, repeats it with the same idempotency key.
"""

from contextlib import suppress

import msgspec

from flipcrate.api.errors import UnavailableError
from flipcrate.labels.backend import (
    LabelBackend,
    LabelRefusedError,
    LabelUnreachableError,
    create_label_backend,
)
from flipcrate.labels.models import Label, LabelSource, PendingPurchase
from flipcrate.labels.pdfs import store_pdf
from flipcrate.labels.rates import Quote
from flipcrate.labels.services import LabelExistsError, check_label_plan, get_sale, track_label
from flipcrate.packages.services import DuplicateTrackingNumberError
from flipcrate.sales.services import update_sale
from flipcrate.sync.transactions import lock_team
from flipcrate.teams.models import Team


def buy_label(*, team: Team, quote: Quote) -> Label:
    """Return the label of `quote`, which is bought by the first call."""
    check_label_plan(team)
    backend = create_label_backend()
    with lock_team(team.id):
        sale = get_sale(team=team, sale_id=quote.shipment.sale_id)
        if label := team.labels.filter(sale=sale).first():
            return require_quoted_label(label=label, quote=quote)
        purchase, _ = PendingPurchase.objects.get_or_create(
            sale=sale, defaults={"quote": msgspec.to_builtins(quote)}
        )
    try:
        label = complete_purchase(team=team, backend=backend, purchase=purchase)
    except LabelUnreachableError as error:
        raise UnavailableError(
            "The carrier hasn’t confirmed this label. We’ll keep trying, and you won’t pay twice."
        ) from error
    except LabelRefusedError:
        if purchase.quote["id"] == str(quote.id):
            raise
        # The refusal concerns an earlier quote, and has freed the sale for this one.
        return buy_label(team=team, quote=quote)
    return require_quoted_label(label=label, quote=quote)


def require_quoted_label(*, label: Label, quote: Quote) -> Label:
    """Another quote's label may have another address or service, so it is not a success."""
    if label.id != quote.id:
        raise LabelExistsError
    return label


def complete_purchase(*, team: Team, backend: LabelBackend, purchase: PendingPurchase) -> Label:
    """Call this outside `lock_team`. Concurrent calls for one `purchase` store one label."""
    quote = msgspec.convert(purchase.quote, Quote)
    try:
        created_label = backend.create_label(quote.shipment, quote.rate, idempotency_key=quote.id)
    except LabelRefusedError:
        purchase.delete()
        raise
    label = Label(
        id=quote.id,
        team=team,
        source=LabelSource.BOUGHT,
        carrier=quote.rate.carrier,
        service=quote.rate.service,
        cost=quote.rate.cost,
        tracking_number=created_label.tracking_number,
        is_shared_with_packers=True,
    )
    with store_pdf(label=label, content=created_label.pdf), lock_team(team.id):
        label.sale = get_sale(team=team, sale_id=purchase.sale_id)
        purchase.delete()
        if existing_label := team.labels.filter(sale=label.sale).first():
            return existing_label
        # Carriers reuse numbers. A paid label is kept even if an old package has its number.
        with suppress(DuplicateTrackingNumberError):
            track_label(label)
        label.save()
        update_sale(sale=label.sale, fields={"shipping_cost": label.cost})
    return label
