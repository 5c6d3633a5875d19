"""Scans are acknowledged on receipt, since `queue_due_scans` repeats an interrupted one.

A Celery 5.7 worker that holds an unacknowledged task crashes when it loses Redis.
"""

from uuid import UUID

from celery import shared_task

from flipcrate.inboxes.scanning.leases import filter_due_scans
from flipcrate.inboxes.scanning.runs import BACKFILL_RUN_SECONDS, NEW_MAIL_RUN_SECONDS, run_scan


@shared_task(acks_late=False)
def scan_new_mail(inbox_id: UUID) -> None:
    if run_scan(inbox_id=inbox_id, time_limit_seconds=NEW_MAIL_RUN_SECONDS, reads_past_mail=False):
        scan_all_mail.delay(inbox_id)


@shared_task(acks_late=False)
def scan_all_mail(inbox_id: UUID) -> None:
    """Routed to the `backfill` queue, which keeps the default queue free for new mail."""
    if run_scan(inbox_id=inbox_id, time_limit_seconds=BACKFILL_RUN_SECONDS, reads_past_mail=True):
        scan_all_mail.delay(inbox_id)


@shared_task
def queue_due_scans() -> None:
    """Queue the periodic scans and retries, and any scan whose task or worker was lost."""
    for inbox_id in filter_due_scans().values_list("inbox_id", flat=True):
        scan_all_mail.delay(inbox_id)
