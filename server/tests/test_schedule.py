from django.conf import settings

from config import celery_app


def test_every_scheduled_or_routed_task_exists():
    celery_app.autodiscover_tasks(force=True)

    assert {*settings.CELERY_BEAT_SCHEDULE, *settings.CELERY_TASK_ROUTES} <= set(celery_app.tasks)
