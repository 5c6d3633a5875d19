"""The interface of the carrier tracking backend that settings.TRACKING_BACKEND names."""

from dataclasses import dataclass
from datetime import date, datetime
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string

from flipcrate.parsing.results import TrackingStatus


class TrackingUnreachableError(Exception):
    """The backend gave no answer. The package keeps its state and is polled again."""


@dataclass(frozen=True, kw_only=True)
class CarrierEvent:
    at: datetime
    status: TrackingStatus
    description: str = ""
    location: str = ""


@dataclass(frozen=True, kw_only=True)
class TrackingReport:
    status: TrackingStatus
    eta: date | None = None
    # The whole timeline, in any order.
    events: tuple[CarrierEvent, ...] = ()


class TrackingBackend(Protocol):
    def track(self, carrier: str, number: str) -> TrackingReport | None:
        """Return None for an unknown `number`, or raise TrackingUnreachableError."""


def create_tracking_backend() -> TrackingBackend:
    return import_string(settings.TRACKING_BACKEND)()
