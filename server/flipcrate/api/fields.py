from functools import cache
from typing import Any
from zoneinfo import available_timezones

from rest_framework import serializers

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
