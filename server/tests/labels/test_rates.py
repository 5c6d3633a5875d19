from unittest.mock import Mock

import pytest

from dev.labels.backend import FakeLabelBackend
from flipcrate.labels.backend import LabelUnreachableError
from tests.factories.sales import SaleFactory
from tests.labels.api import list_rates, request_rates

pytestmark = pytest.mark.usefixtures("create_label")


def test_rates_are_listed_cheapest_first(owner, sale):
    costs = [rate["cost"] for rate in list_rates(owner, sale)]

    assert costs == ["11.20", "14.86", "19.45", "58.30"]


def test_refusal_gives_its_reason(owner, sale):
    error = request_rates(owner, sale, weight="151").json()

    assert (error["code"], error["message"]) == (
        "label_refused",
        "No carrier takes a box over 150 lb.",
    )


@pytest.mark.parametrize("weight", ["0", "-1", "NaN", "1000", ""])
def test_invalid_weight_is_rejected(owner, sale, weight):
    assert list(request_rates(owner, sale, weight=weight).json()["fields"]) == ["parcel"]


def test_another_teams_sale_gets_no_rates(owner, other_team):
    assert list(request_rates(owner, SaleFactory(team=other_team)).json()["fields"]) == ["saleId"]


def test_unreachable_backend_answers_503(owner, sale, monkeypatch):
    monkeypatch.setattr(FakeLabelBackend, "list_rates", Mock(side_effect=LabelUnreachableError))

    assert request_rates(owner, sale).status_code == 503


def test_server_without_a_backend_suggests_attaching(owner, sale, settings):
    settings.LABEL_BACKEND = ""

    assert "Attach a label" in request_rates(owner, sale).json()["message"]
