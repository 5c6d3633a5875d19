"""One worker at a time scans an inbox. Its lease expires unless it keeps making progress."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from django.db.models import Q, QuerySet
from django.utils import timezone

from flipcrate.inboxes.models import SCANNABLE_STATUSES, Inbox, ScanState
from flipcrate.sync.transactions import lock_team

LEASE_DURATION = timedelta(minutes=3)
RENEWAL_INTERVAL = timedelta(seconds=15)


class LeaseLostError(Exception):
    """The inbox was paused, reconnected or removed, or another worker took over."""


@dataclass(kw_only=True)
class Lease:
    # The inbox as it was when the lease was acquired.
    inbox: Inbox
    token: UUID
    renewed_at: datetime

    def renew(self) -> None:
        self.renewed_at = timezone.now()
        held_state = ScanState.objects.filter(inbox=self.inbox, lease_token=self.token)
        if not held_state.update(lease_expires_at=self.renewed_at + LEASE_DURATION):
            raise LeaseLostError(f"inbox_id={self.inbox.id}")

    def renew_if_due(self) -> None:
        if timezone.now() - self.renewed_at > RENEWAL_INTERVAL:
            self.renew()

    @contextmanager
    def lock_inbox(self) -> Iterator[Inbox]:
        """Yield the current inbox inside `lock_team`, or raise LeaseLostError."""
        with lock_team(self.inbox.team_id):
            self.renew()
            yield Inbox.objects.select_related("team", "scan_state").get(id=self.inbox.id)


def filter_due_scans() -> QuerySet[ScanState]:
    """Select the inboxes that need a scan and have no worker."""
    now = timezone.now()
    return ScanState.objects.filter(
        Q(is_requested=True) | Q(next_scan_at__lte=now),
        Q(lease_expires_at=None) | Q(lease_expires_at__lte=now),
        # With a join, Django would move the lease condition of an UPDATE into a subquery, which
        # PostgreSQL does not check again after waiting for a competing worker.
        inbox__in=Inbox.objects.filter(status__in=SCANNABLE_STATUSES),
    )


def acquire_lease(inbox_id: UUID) -> Lease | None:
    """Return None if the inbox needs no scan or another worker holds its lease."""
    token = uuid4()
    now = timezone.now()
    filter_due_scans().filter(inbox_id=inbox_id).update(
        lease_token=token, lease_expires_at=now + LEASE_DURATION, next_scan_at=now
    )
    inboxes = Inbox.objects.select_related("credential_ref", "scan_state")
    inbox = inboxes.filter(id=inbox_id, scan_state__lease_token=token).first()
    return Lease(inbox=inbox, token=token, renewed_at=now) if inbox else None


def release_lease(inbox: Inbox) -> None:
    """Call inside `lock_team`. A scan that is still running writes nothing more."""
    ScanState.objects.filter(inbox=inbox).update(lease_token=None, lease_expires_at=None)
