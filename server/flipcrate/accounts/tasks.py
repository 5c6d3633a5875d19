from celery import shared_task
from django.core.management import call_command
from django.utils import timezone

from flipcrate.accounts.codes import RATE_LIMIT_WINDOW
from flipcrate.accounts.models import SignInCode


@shared_task
def delete_expired_credentials() -> None:
    SignInCode.objects.filter(created_at__lt=timezone.now() - RATE_LIMIT_WINDOW).delete()
    call_command("flushexpiredtokens")
