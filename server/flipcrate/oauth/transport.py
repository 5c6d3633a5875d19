"""The HTTP transport of every request to Google and Microsoft."""

from typing import Any, TypeVar

import requests
from django.conf import settings
from django.utils.module_loading import import_string
from requests.adapters import HTTPAdapter

TIMEOUT_SECONDS = 30

HttpSession = TypeVar("HttpSession", bound=requests.Session)


class TimeoutAdapter(HTTPAdapter):
    """Sets the timeout, which neither msal nor oauthlib passes to a supplied session."""

    def send(self, request: requests.PreparedRequest, *args: Any, **options: Any) -> Any:
        options["timeout"] = TIMEOUT_SECONDS
        return super().send(request, *args, **options)


def mount_adapter(session: HttpSession) -> HttpSession:
    session.mount("https://", import_string(settings.OAUTH_HTTP_ADAPTER)())
    return session
