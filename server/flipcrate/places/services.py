"""Keeps existing orders and packages matched to the team's places."""

from collections import defaultdict
from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from flipcrate.packages.models import Direction
from flipcrate.places.matching import PlaceMatcher
from flipcrate.teams.models import Team


def rematch_places(*, team: Team) -> None:
    """Call it inside `lock_team` after a place changes. Places chosen by the user remain."""
    matcher = PlaceMatcher(team)
    orders_with_chosen_place = team.orders.filter(edited_fields__contains=["ship_to_place"])
    packages = team.packages.filter(direction=Direction.INBOUND).exclude(
        orders__in=orders_with_chosen_place
    )
    update_places(team.orders.all(), matcher, text_field="ship_to_text", field="ship_to_place")
    update_places(packages, matcher, text_field="destination_text", field="place")


def update_places(
    rows: QuerySet[Any], matcher: PlaceMatcher, *, text_field: str, field: str
) -> None:
    """Match each distinct address once, and run one update for each place that gains rows."""
    rows = rows.filter(is_store_pickup=False).exclude(edited_fields__contains=[field])
    texts_by_place_id: dict[UUID | None, list[str]] = defaultdict(list)
    for text, stored_place_id in rows.values_list(text_field, field).distinct():
        place_id = matcher.find_place_id(text)
        if place_id != stored_place_id:
            texts_by_place_id[place_id].append(text)
    for place_id, texts in texts_by_place_id.items():
        rows.filter(**{f"{text_field}__in": texts}).update(**{field: place_id})
