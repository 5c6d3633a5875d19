"""The interface of the store receipt verifier that settings.RECEIPT_BACKEND names."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string

from flipcrate.teams.models import Plan, PlanPeriod


class StoreUnreachableError(Exception):
    """The store gave no answer, so the receipt is neither valid nor refused."""


@dataclass(frozen=True, kw_only=True)
class Entitlement:
    # The store's identifier, which stays the same across renewals.
    subscription_id: str
    plan: Plan
    period: PlanPeriod
    expires_at: datetime


class ReceiptBackend(Protocol):
    def verify_receipt(self, receipt: str) -> Entitlement | None:
        """Return the current state of the subscription of `receipt`, or None if it is invalid.

        May raise StoreUnreachableError.
        """


def fetch_entitlement(receipt: str) -> Entitlement | None:
    """Without a backend, every receipt is invalid."""
    if not settings.RECEIPT_BACKEND:
        return None
    backend: ReceiptBackend = import_string(settings.RECEIPT_BACKEND)()
    return backend.verify_receipt(receipt)
