from uuid import UUID

from celery import shared_task
from django.conf import settings
from django.db.models import F
from django.utils import timezone

from flipcrate.packages.polling import poll_package, select_due_packages

# The beat interval of queue_due_polls, which queues again a poll that expired in a backlog.
POLL_EXPIRY_SECONDS = 60
# Keeps polls from delaying new mail, which shares their queue.
MAX_QUEUED_POLL_COUNT = 200


@shared_task
def queue_due_polls() -> None:
    if not settings.TRACKING_BACKEND:
        return
    longest_waiting = F("last_poll_attempt_at").asc(nulls_first=True)
    packages = select_due_packages(timezone.now()).order_by(longest_waiting)
    for package_id in packages.values_list("id", flat=True)[:MAX_QUEUED_POLL_COUNT]:
        run_poll.apply_async((package_id,), expires=POLL_EXPIRY_SECONDS)


@shared_task
def run_poll(package_id: UUID) -> None:
    poll_package(package_id)
