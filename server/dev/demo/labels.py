from decimal import Decimal

from dev.demo import drops
from dev.demo.sales import SHOE_PLATFORMS
from flipcrate.labels.backend import Parcel, Recipient, create_label_backend
from flipcrate.labels.models import Label
from flipcrate.labels.purchases import buy_label
from flipcrate.labels.rates import Quote, list_quotes
from flipcrate.labels.services import attach_label
from flipcrate.sales.models import Sale, ShipState
from flipcrate.sync.transactions import lock_team
from flipcrate.teams.models import Team

PARCEL = Parcel(
    weight_pounds=Decimal("3.5"),
    length_inches=Decimal(12),
    width_inches=Decimal(9),
    height_inches=Decimal(8),
)


def seed_labels(*, team: Team) -> None:
    """Give the sales that have a buyer a label, except one that is left for the user to buy."""
    sales = team.sales.exclude(buyer_street="").exclude(
        inventory_item__title=drops.PRISMATIC_ETB.title, ship_state=ShipState.TO_PACK
    )
    for sale in sales.order_by("sold_at"):
        usps_quote, ups_quote, *_ = list_sale_quotes(sale)
        if sale.platform in SHOE_PLATFORMS:
            label = attach_prepaid_label(team=team, quote=ups_quote)
        else:
            label = buy_label(team=team, quote=usps_quote)
        with lock_team(team.id):
            label.update_fields(created_at=sale.shipped_at or label.created_at)


def list_sale_quotes(sale: Sale) -> list[Quote]:
    recipient = Recipient(
        name=sale.buyer_name,
        street=sale.buyer_street,
        city=sale.buyer_city,
        state=sale.buyer_state,
        postal_code=sale.buyer_postal_code,
    )
    place = sale.team.places.get(label="Home")
    return list_quotes(sale=sale, place=place, recipient=recipient, parcel=PARCEL)


def attach_prepaid_label(*, team: Team, quote: Quote) -> Label:
    prepaid_label = create_label_backend().create_label(quote.shipment, quote.rate, quote.id)
    return attach_label(
        team=team,
        sale_id=quote.shipment.sale_id,
        tracking_number=prepaid_label.tracking_number,
        is_shared_with_packers=False,
        pdf=prepaid_label.pdf,
    )
