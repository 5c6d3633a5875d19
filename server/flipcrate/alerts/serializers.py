from typing import Any

from rest_framework import serializers

from flipcrate.alerts.models import Alert, AlertPreferences, Reminder
from flipcrate.alerts.selectors import get_preferences
from flipcrate.sync.serializers import SyncedSerializer
from flipcrate.teams.models import Member


class AlertSerializer(SyncedSerializer):
    is_read = serializers.BooleanField()

    class Meta:
        model = Alert
        read_only_fields = [
            "kind",
            "order",
            "package",
            "inbox",
            "title",
            "body",
            "group_title",
            "created_at",
        ]
        fields = ["id", "is_read", *read_only_fields]


class AlertPreferencesSerializer(SyncedSerializer):
    id = serializers.UUIDField(source="member_id", read_only=True)

    class Meta:
        model = AlertPreferences
        fields = ["id", "muted_kinds", "has_pickup_reminders", "has_email_copy", "read_until"]

    def to_representation(self, instance: Member) -> dict[str, Any]:
        return super().to_representation(get_preferences(instance))


class ReminderSerializer(SyncedSerializer):
    class Meta:
        model = Reminder
        fields = ["id", "package", "remind_at", "done", "created_at"]
        # Without the unique validator, since a new reminder replaces its package's former one.
        extra_kwargs: dict[str, Any] = {"package": {"validators": []}}
