import re
from functools import cache
from typing import Any
from zoneinfo import available_timezones

from rest_framework import serializers

MAX_QUANTITY = 99_999

get_time_zone_names = cache(available_timezones)


class EmailAddressField(serializers.EmailField):
    """An email address, normalized to lower case without whitespace."""

    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=254, **options)

    def to_internal_value(self, data: Any) -> str:
        return "".join(super().to_internal_value(data).split()).lower()


class TimeZoneField(serializers.CharField):
    """An IANA time zone name."""

    def to_internal_value(self, data: Any) -> str:
        name = super().to_internal_value(data)
        if name not in get_time_zone_names():
            raise serializers.ValidationError("Choose a time zone such as America/New_York.")
        return name


class CurrencyField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        code = super().to_internal_value(data).upper()
        if not re.fullmatch("[A-Z]{3}", code):
            raise serializers.ValidationError("Enter a three-letter currency, such as USD.")
        return code


class NameField(serializers.CharField):
    """One line of text. Each run of whitespace becomes a space."""

    def to_internal_value(self, data: Any) -> str:
        return " ".join(super().to_internal_value(data).split())


class QuantityField(serializers.IntegerField):
    default_error_messages = {
        "min_value": "Enter 1 or more.",
        "max_value": "That quantity is too large.",
    }

    def __init__(self, **options: Any) -> None:
        super().__init__(min_value=1, max_value=MAX_QUANTITY, **options)
