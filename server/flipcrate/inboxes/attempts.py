"""Limits failed connection tests, so that linking an inbox cannot serve to guess passwords."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from django.conf import settings
from django.utils import timezone

from flipcrate.api.errors import RateLimitError
from flipcrate.inboxes.models import ConnectionAttempt
from flipcrate.teams.models import Team

RATE_LIMIT_WINDOW = timedelta(hours=1)


@contextmanager
def limit_failed_attempts(*, team: Team, client_address: str) -> Iterator[None]:
    """Raise RateLimitError over a limit. The block counts toward the limits only if it raises."""
    # The row is inserted before counting, so that concurrent requests count each other.
    attempt = ConnectionAttempt.objects.create(team=team, client_address=client_address)
    if is_over_limit(team=team, client_address=client_address):
        attempt.delete()
        raise RateLimitError("Too many connections failed. Check the details, and try in an hour.")
    yield
    attempt.delete()


def is_over_limit(*, team: Team, client_address: str) -> bool:
    attempts = ConnectionAttempt.objects.filter(created_at__gt=timezone.now() - RATE_LIMIT_WINDOW)
    team_count = attempts.filter(team=team).count()
    client_count = attempts.filter(client_address=client_address).count()
    return (
        team_count > settings.IMAP_FAILURES_PER_TEAM_PER_HOUR
        or client_count > settings.IMAP_FAILURES_PER_IP_PER_HOUR
    )
