"""Verifies the receipts of the app's fake store, dev/standIns/billing.js."""

import json

from rest_framework import serializers

from flipcrate.api.serializers import CamelCaseSerializer, validate_input
from flipcrate.teams.models import Plan, PlanPeriod
from flipcrate.teams.receipts import Entitlement


class FakeReceiptSerializer(CamelCaseSerializer):
    subscription_id = serializers.CharField()
    plan = serializers.ChoiceField(Plan.choices)
    period = serializers.ChoiceField(PlanPeriod.choices)
    expires_at = serializers.DateTimeField()


class FakeReceiptBackend:
    """Grants a receipt that is an entitlement in JSON, and refuses any other."""

    def verify_receipt(self, receipt: str) -> Entitlement | None:
        try:
            return Entitlement(**validate_input(FakeReceiptSerializer, json.loads(receipt)))
        except (json.JSONDecodeError, serializers.ValidationError):
            return None
