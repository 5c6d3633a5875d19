"""Long and failing scans use the backfill queue, which keeps the default one free for new mail."""

from uuid import UUID

from celery import shared_task
from django.db.models import Exists, OuterRef

from flipcrate.inboxes.models import Backfill
from flipcrate.inboxes.scanning.leases import filter_due_scans
from flipcrate.inboxes.scanning.runs import BACKFILL_RUN_SECONDS, NEW_MAIL_RUN_SECONDS, run_scan

BACKFILL_QUEUE = "backfill"


@shared_task
def scan_new_mail(inbox_id: UUID) -> None:
    if run_scan(inbox_id=inbox_id, time_limit_seconds=NEW_MAIL_RUN_SECONDS, reads_past_mail=False):
        scan_all_mail.delay(inbox_id)


@shared_task(queue=BACKFILL_QUEUE)
def scan_all_mail(inbox_id: UUID) -> None:
    if run_scan(inbox_id=inbox_id, time_limit_seconds=BACKFILL_RUN_SECONDS, reads_past_mail=True):
        scan_all_mail.delay(inbox_id)


@shared_task
def queue_due_scans() -> None:
    """Queue the periodic scans and retries, and any scan whose task or worker was lost."""
    backfills = Backfill.objects.filter(inbox=OuterRef("inbox"))
    for state in filter_due_scans().annotate(has_backfill=Exists(backfills)):
        task = scan_all_mail if state.has_backfill or state.failure_count else scan_new_mail
        task.delay(state.inbox_id)
