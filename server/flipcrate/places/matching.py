"""Matches a delivery address to one of a team's places."""

import re
from dataclasses import replace
from difflib import SequenceMatcher
from functools import cached_property
from uuid import UUID

from flipcrate.parsing.addresses import parse_address
from flipcrate.parsing.results import ParsedAddress
from flipcrate.parsing.text import make_comparison_key
from flipcrate.teams.models import Team

ZIP_PLUS_FOUR = re.compile(r"^(\d{5})\d{4}$")
STREET_ABBREVIATIONS = {
    "apartment": "",
    "apt": "",
    "suite": "",
    "ste": "",
    "unit": "",
    "avenue": "ave",
    "boulevard": "blvd",
    "court": "ct",
    "drive": "dr",
    "lane": "ln",
    "road": "rd",
    "street": "st",
    "north": "n",
    "east": "e",
    "south": "s",
    "west": "w",
}


class PlaceMatcher:
    """Loads the team's places once, and matches each distinct address once."""

    def __init__(self, team: Team) -> None:
        self.team = team
        self.place_ids_by_text: dict[str, UUID | None] = {"": None}

    @cached_property
    def addresses_by_place_id(self) -> dict[UUID, ParsedAddress]:
        return {
            place.id: replace(parse_address(place.address_text), postal_code=place.postal_code)
            for place in self.team.places.order_by("created_at")
        }

    def find_place_id(self, address_text: str) -> UUID | None:
        if address_text not in self.place_ids_by_text:
            place_id = match_address(parse_address(address_text), self.addresses_by_place_id)
            self.place_ids_by_text[address_text] = place_id
        return self.place_ids_by_text[address_text]


def match_address(address: ParsedAddress, places: dict[UUID, ParsedAddress]) -> UUID | None:
    """Compare postal codes or, without one, city and state; then choose the closest street."""
    place_ids = [place_id for place_id, place in places.items() if is_same_area(address, place)]
    if len(place_ids) == 1:
        return place_ids[0]
    if not address.postal_code and not address.street:
        return None
    return max(
        place_ids, key=lambda place_id: compare_streets(address, places[place_id]), default=None
    )


def is_same_area(address: ParsedAddress, place: ParsedAddress) -> bool:
    if address.postal_code:
        return normalize_postal_code(address) == normalize_postal_code(place)
    return bool(address.city) and normalize_city(address) == normalize_city(place)


def compare_streets(first: ParsedAddress, second: ParsedAddress) -> float:
    return SequenceMatcher(a=normalize_street(first), b=normalize_street(second)).ratio()


def normalize_postal_code(address: ParsedAddress) -> str:
    return ZIP_PLUS_FOUR.sub(r"\1", make_comparison_key(address.postal_code))


def normalize_city(address: ParsedAddress) -> str:
    return make_comparison_key(address.city + address.state)


def normalize_street(address: ParsedAddress) -> str:
    words = map(make_comparison_key, (address.street or address.text).split())
    return "".join(STREET_ABBREVIATIONS.get(word, word) for word in words)
