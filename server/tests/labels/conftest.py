from unittest.mock import Mock

import pytest

from dev.labels.backend import FakeLabelBackend
from tests.factories.sales import SaleFactory


@pytest.fixture
def sale(team):
    return SaleFactory(team=team, buyer_city="Portland", buyer_state="OR")


@pytest.fixture
def create_label(settings, monkeypatch):
    """Configure the fake backend, and return a spy on its `create_label`."""
    settings.LABEL_BACKEND = "dev.labels.backend.FakeLabelBackend"
    spy = Mock(wraps=FakeLabelBackend().create_label)
    monkeypatch.setattr(FakeLabelBackend, "create_label", spy)
    return spy
