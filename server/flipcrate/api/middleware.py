from collections.abc import Callable

from django.http import HttpRequest, HttpResponse
from django.views.decorators.cache import never_cache

Handler = Callable[[HttpRequest], HttpResponse]


def prevent_caching(get_response: Handler) -> Handler:
    """A phone's HTTP cache would otherwise keep synced rows after sign-out."""
    return never_cache(get_response)
