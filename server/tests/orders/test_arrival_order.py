"""Every permutation, duplication and batching of an order's emails gives the same rows."""

from dataclasses import replace
from datetime import date

import pytest
from hypothesis import Phase, given, settings
from hypothesis import strategies as st

from tests.factories.places import PlaceFactory
from tests.factories.teams import TeamFactory
from tests.order_mail import (
    BUNDLE,
    ETB,
    SECOND_NUMBER,
    build_cancellation,
    build_confirmation,
    build_delivery,
    build_notice,
    build_refund,
    build_shipping,
    scan_emails,
)

ONE_BUNDLE = replace(BUNDLE, quantity=1)
EMAILS = [
    build_confirmation(ETB, BUNDLE),
    build_cancellation(ONE_BUNDLE, day=0.5),
    build_shipping(numbers=[], day=0.8),
    build_shipping(replace(ETB, title="Prismatic Evolut..."), eta=date(2026, 11, 21)),
    build_shipping(
        replace(BUNDLE, quantity=3),
        day=2,
        numbers=[SECOND_NUMBER],
        order={"canceled_items": (ONE_BUNDLE,)},
    ),
    build_notice("exception", day=2.5, eta=date(2026, 11, 22)),
    build_notice("delivered", day=3),
    build_delivery(day=4),
    build_delivery(BUNDLE, day=5),
    build_cancellation(day=6),
    build_refund(ONE_BUNDLE),
]
ORDER_FIELDS = ["status", "ordered_at", "shipped_at", "delivered_at", "canceled_at", "total"]
ITEM_FIELDS = ["line_index", "title", "quantity", "canceled_quantity", "unit_price"]
LOT_FIELDS = ["title", "purchased_quantity", "purchased_on", "unit_cost", "status"]


@st.composite
def draw_batches(draw):
    emails = draw(st.lists(st.sampled_from(EMAILS), min_size=3, max_size=10))
    size = draw(st.integers(1, 3))
    return [emails[index : index + size] for index in range(0, len(emails), size)]


def describe_package(package):
    titles = package.team.order_items.filter(id__in=package.order_item_ids).values_list("title")
    return (
        package.tracking_number,
        sorted(set(package.events.values_list("at", "code"))),
        sorted(titles),
        (package.status, package.eta, package.delivered_at, package.place is None),
        package.orders.count(),
    )


def scan_batches(batches):
    team = TeamFactory()
    PlaceFactory(team=team)
    for batch in batches:
        scan_emails(team, *batch)
    return {
        "orders": list(team.orders.values(*ORDER_FIELDS, "needs_review", "review_reasons")),
        "items": list(team.order_items.order_by("line_index").values(*ITEM_FIELDS)),
        "lots": list(team.inventory_items.order_by("title").values(*LOT_FIELDS)),
        "packages": sorted(map(describe_package, team.packages.all()), key=repr),
    }


@pytest.mark.django_db
@settings(derandomize=True, deadline=None, database=None, max_examples=25, phases=[Phase.generate])
@given(batches=draw_batches())
def test_arrival_order_and_duplicates_do_not_matter(batches):
    chronological_emails = [email for email in EMAILS if any(email in batch for batch in batches)]

    assert scan_batches(batches) == scan_batches([chronological_emails])
