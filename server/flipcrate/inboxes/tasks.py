from uuid import UUID

from celery import shared_task
from django.utils import timezone

from flipcrate.inboxes.attempts import RATE_LIMIT_WINDOW
from flipcrate.inboxes.models import ConnectionAttempt, Inbox
from flipcrate.inboxes.removal import purge_next_batch
from flipcrate.inboxes.scanning.leases import filter_due_scans
from flipcrate.inboxes.scanning.runs import BACKFILL_RUN_SECONDS, NEW_MAIL_RUN_SECONDS, run_scan


@shared_task
def scan_new_mail(inbox_id: UUID) -> None:
    if run_scan(inbox_id=inbox_id, time_limit_seconds=NEW_MAIL_RUN_SECONDS, reads_past_mail=False):
        scan_all_mail.delay(inbox_id)


@shared_task
def scan_all_mail(inbox_id: UUID) -> None:
    """Routed to the `backfill` queue, which keeps the default queue free for new mail."""
    if run_scan(inbox_id=inbox_id, time_limit_seconds=BACKFILL_RUN_SECONDS, reads_past_mail=True):
        scan_all_mail.delay(inbox_id)


@shared_task
def queue_due_scans() -> None:
    """Queue the periodic scans and retries, and any scan whose task or worker was lost."""
    for inbox_id in filter_due_scans().values_list("inbox_id", flat=True):
        scan_all_mail.delay(inbox_id)


@shared_task
def purge_removed_inboxes() -> None:
    """Also runs on a schedule, in case the task that a removal queued was lost."""
    for inbox in Inbox.objects.filter(is_removed=True, team__owner__isnull=False):
        while purge_next_batch(team_id=inbox.team_id, inbox_id=inbox.id):
            pass


@shared_task
def delete_expired_attempts() -> None:
    ConnectionAttempt.objects.filter(created_at__lte=timezone.now() - RATE_LIMIT_WINDOW).delete()
