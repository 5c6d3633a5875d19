"""One time-limited run of a scan: acquire the lease, read, record the outcome."""

import logging
import time
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from django.utils import timezone

from flipcrate.alerts.models import AlertKind
from flipcrate.alerts.services import create_alert
from flipcrate.inboxes.mailboxes.backends import open_mailbox
from flipcrate.inboxes.mailboxes.errors import CredentialRefusedError, MailboxError
from flipcrate.inboxes.models import InboxStatus, ScanState
from flipcrate.inboxes.scanning.leases import Lease, LeaseLostError, acquire_lease, release_lease
from flipcrate.inboxes.scanning.scanner import Scanner
from flipcrate.logs import describe_error
from flipcrate.teams.models import Team

logger = logging.getLogger(__name__)

SCAN_INTERVAL = timedelta(minutes=15)
RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (1, 2, 4, 8, 15)]
# A longer scan goes to the back of the backfill queue, so that inboxes take turns.
NEW_MAIL_RUN_SECONDS = 5
BACKFILL_RUN_SECONDS = 60
UNEXPECTED_ERROR_MESSAGE = "Something went wrong while reading this inbox. We’ll try again soon."


def run_scan(*, inbox_id: UUID, time_limit_seconds: float, reads_past_mail: bool) -> bool:
    """Scan the inbox if it is due and has no worker. Return True if another run must follow."""
    lease = acquire_lease(inbox_id)
    if lease is None:
        return False
    # Whoever ended the lease or deleted the team has decided what happens next.
    with suppress(LeaseLostError, Team.DoesNotExist):
        try:
            read_mailbox(
                lease=lease, time_limit_seconds=time_limit_seconds, reads_past_mail=reads_past_mail
            )
        except CredentialRefusedError as error:
            record_revocation(lease=lease, message=str(error))
        except MailboxError as error:
            record_failure(lease=lease, message=str(error))
        except Exception as error:
            # Raises again, before anything is logged, if the cause was a lost lease.
            record_failure(lease=lease, message=UNEXPECTED_ERROR_MESSAGE)
            logger.error("Scan of inbox_id=%s failed with %s", inbox_id, describe_error(error))
        else:
            return record_success(lease)
    return False


def scan_until_done(inbox_id: UUID) -> None:
    """Run a due scan to its end in this process."""
    while run_scan(
        inbox_id=inbox_id, time_limit_seconds=BACKFILL_RUN_SECONDS, reads_past_mail=True
    ):
        pass


def read_mailbox(*, lease: Lease, time_limit_seconds: float, reads_past_mail: bool) -> None:
    with open_mailbox(lease.inbox, failure_count=lease.inbox.scan_state.failure_count) as mailbox:
        deadline = time.monotonic() + time_limit_seconds
        scanner = Scanner(lease=lease, mailbox=mailbox, deadline=deadline)
        scanner.read_new_mail()
        if reads_past_mail:
            scanner.read_past_mail()
        scanner.learn_senders()


def record_success(lease: Lease) -> bool:
    """Release `lease`, and return True if mail remains to be read."""
    with lease.lock_inbox() as inbox:
        release_lease(inbox)
        has_more_mail = inbox.scan_state.is_requested or inbox.backfills.exists()
        next_scan_at = timezone.now() + SCAN_INTERVAL
        ScanState.objects.filter(inbox=inbox).update(
            is_requested=has_more_mail, next_scan_at=next_scan_at, failure_count=0
        )
        if not has_more_mail:
            inbox.update_fields(is_scanning=False, scan_read_count=0, scan_total_count=0)
        return has_more_mail


def record_failure(*, lease: Lease, message: str) -> None:
    with lease.lock_inbox() as inbox:
        release_lease(inbox)
        inbox.update_fields(status=InboxStatus.ERROR, last_error=message, is_scanning=False)
        failure_count = inbox.scan_state.failure_count + 1
        retry_delay = RETRY_DELAYS[min(failure_count, len(RETRY_DELAYS)) - 1]
        ScanState.objects.filter(inbox=inbox).update(
            is_requested=False,
            next_scan_at=timezone.now() + retry_delay,
            failure_count=failure_count,
        )


def record_revocation(*, lease: Lease, message: str) -> None:
    with lease.lock_inbox() as inbox:
        release_lease(inbox)
        inbox.update_fields(status=InboxStatus.REVOKED, last_error=message, is_scanning=False)
        create_alert(
            team=inbox.team,
            kind=AlertKind.INBOX_REVOKED,
            event_key=str(inbox.credential_ref_id),
            inbox=inbox,
        )
