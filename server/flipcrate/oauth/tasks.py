from celery import shared_task
from django.utils import timezone

from flipcrate.oauth.flows import FLOW_LIFETIME
from flipcrate.oauth.models import ConsentFlow


@shared_task
def delete_expired_flows() -> None:
    ConsentFlow.objects.filter(created_at__lte=timezone.now() - FLOW_LIFETIME).delete()
