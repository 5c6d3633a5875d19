import re
from datetime import date
from typing import Any
from urllib.parse import urlsplit

from django.core.validators import MinValueValidator, RegexValidator
from django.utils import timezone
from rest_framework import serializers

from flipcrate.api.fields import EmailAddressField
from flipcrate.api.serializers import CamelCaseSerializer
from flipcrate.inboxes.models import Inbox, Provider
from flipcrate.sync.serializers import SyncedSerializer

IMAP_PROVIDERS = [Provider.GMAIL, Provider.YAHOO, Provider.IMAP]
IMAP_TLS_PORT = 993
EARLIEST_SCAN_DATE = date(2000, 1, 1)
HOST_PATTERN = re.compile(r"[a-z0-9_.:-]+")
PORT_MESSAGE = "Enter a port from 1 to 65535. It’s usually 993."

reject_control_characters = RegexValidator(
    r"[\x00-\x1f\x7f]", message="Type this on one line, without tabs.", inverse_match=True
)


def reject_future_date(value: date) -> None:
    if value > timezone.localdate():
        raise serializers.ValidationError("Choose a date in the past.")


class HostField(serializers.CharField):
    """A host name or IP address, without the spaces, capitals, scheme or port typed with it."""

    default_error_messages = {"invalid": "Enter a server name such as imap.example.com."}

    def to_internal_value(self, data: Any) -> str:
        text = "".join(super().to_internal_value(data).split())
        try:
            host = urlsplit(text if "://" in text else f"//{text}").hostname or ""
            host = host.rstrip(".").encode("idna").decode()
        except ValueError:
            self.fail("invalid")
        if "@" in text or not HOST_PATTERN.fullmatch(host):
            self.fail("invalid")
        return host


class UserNameField(serializers.CharField):
    """An email address, which is normalized, or another IMAP user name, which is kept as typed."""

    def to_internal_value(self, data: Any) -> str:
        text = super().to_internal_value(data)
        return EmailAddressField().to_internal_value(text) if "@" in text else text


class InboxSerializer(SyncedSerializer):
    class Meta:
        model = Inbox
        fields = [
            "id",
            "provider",
            "address",
            "imap_host",
            "imap_port",
            "status",
            "last_scan_at",
            "last_error",
            "scanned_since",
            "is_scanning",
            "scan_read_count",
            "scan_total_count",
            "is_paused_by_plan",
            "created_at",
        ]
        read_only_fields = fields


class LinkImapInboxSerializer(CamelCaseSerializer):
    provider = serializers.ChoiceField(IMAP_PROVIDERS)
    address = UserNameField(max_length=254, validators=[reject_control_characters])
    imap_host = HostField(max_length=253)
    imap_port = serializers.IntegerField(
        min_value=1,
        max_value=65535,
        default=IMAP_TLS_PORT,
        error_messages=dict.fromkeys(["invalid", "min_value", "max_value"], PORT_MESSAGE),
    )
    password = serializers.CharField(max_length=500, validators=[reject_control_characters])


class ScanInboxSerializer(CamelCaseSerializer):
    since = serializers.DateField(
        required=False,
        validators=[
            MinValueValidator(EARLIEST_SCAN_DATE, "Choose a date in 2000 or later."),
            reject_future_date,
        ],
    )


class RemoveInboxSerializer(CamelCaseSerializer):
    delete_orders = serializers.BooleanField(default=False)
