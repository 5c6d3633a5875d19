import json
from datetime import date

import pytest

from tests.parsing.messages import RECEIPT, UPS_NUMBER, describe_items, parse_rows


def render_json_ld(markup):
    content = json.dumps({"@context": "https://schema.org", **markup})
    return f'<script type="application/ld+json">{content}</script>'


def test_order_markup_takes_precedence_over_layout():
    offer = {
        "itemOffered": {"name": "Café Lamp with Dimmer"},
        "price": 20.0,
        "eligibleQuantity": {"value": 2},
    }
    markup = {"@type": "Order", "orderNumber": 100245, "priceCurrency": "CAD", "price": "40.00"}

    [order] = parse_rows(render_json_ld({**markup, "acceptedOffer": [offer]}) + RECEIPT).orders

    assert describe_items(order.items) == [("Café Lamp with Dimmer", 2, "20.00")]
    assert (order.total, order.currency, order.needs_review) == (40, "CAD", False)


def test_parcel_markup_needs_no_visible_text():
    markup = {
        "@type": "ParcelDelivery",
        "trackingNumber": UPS_NUMBER,
        "expectedArrivalUntil": "2026-03-12T12:00:00-08:00",
        "partOfOrder": {"@type": "Order", "orderNumber": "100245"},
        "deliveryAddress": {
            "streetAddress": "9 Elm St",
            "addressLocality": "Bend",
            "addressRegion": "OR",
            "postalCode": "97701",
        },
    }

    email = parse_rows(render_json_ld(markup), subject="Hello")

    assert (email.kind, email.orders[0].order_number) == ("shipping", "100245")
    assert (email.shipments[0].carrier, email.eta) == ("UPS", date(2026, 3, 12))
    assert email.ship_to.postal_code == "97701"


def test_microdata():
    rows = (
        '<div itemscope itemtype="http://schema.org/Order">'
        '<meta itemprop="orderNumber" content="100245"><meta itemprop="price" content="20.00">'
        '<div itemprop="acceptedOffer" itemscope itemtype="http://schema.org/Offer">'
        '<div itemprop="itemOffered" itemscope itemtype="http://schema.org/Product">'
        '<meta itemprop="name" content="Desk Lamp"></div>'
        '<meta itemprop="price" content="20.00"></div></div>'
    )

    [order] = parse_rows(rows).orders

    assert (order.total, describe_items(order.items)) == (20, [("Desk Lamp", 1, "20.00")])


@pytest.mark.parametrize(
    "script",
    [
        '<script type="application/ld+json">{"@context": "schema.org",}</script>',
        render_json_ld({"@type": "Order", "orderNumber": "100245", "acceptedOffer": [None, 7]}),
    ],
)
def test_broken_markup_leaves_the_layout_result(script):
    assert parse_rows(script + RECEIPT).orders == parse_rows(RECEIPT).orders
