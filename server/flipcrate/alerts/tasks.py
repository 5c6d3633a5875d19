from uuid import UUID

from celery import shared_task

from flipcrate.alerts.emails import select_due_cursors, send_unsent_alerts

# queue_due_emails queues again an email that expired in a backlog.
EMAIL_EXPIRY_SECONDS = 60


@shared_task
def queue_due_emails() -> None:
    for member_id in select_due_cursors().values_list("member_id", flat=True):
        send_alert_email.apply_async((member_id,), expires=EMAIL_EXPIRY_SECONDS)


@shared_task
def send_alert_email(member_id: UUID) -> None:
    send_unsent_alerts(member_id)
