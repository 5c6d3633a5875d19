import logging
from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from flipcrate.labels.backend import LabelRefusedError, LabelUnreachableError, create_label_backend
from flipcrate.labels.models import PendingPurchase
from flipcrate.labels.purchases import complete_purchase

logger = logging.getLogger(__name__)

# Until then, the request that started a purchase may still be running.
RECOVERY_DELAY = timedelta(minutes=1)


@shared_task
def queue_interrupted_purchases() -> None:
    purchases = PendingPurchase.objects.filter(
        created_at__lt=timezone.now() - RECOVERY_DELAY, sale__team__owner__isnull=False
    )
    for purchase_id in purchases.values_list("id", flat=True):
        recover_purchase.delay(purchase_id)


@shared_task
def recover_purchase(purchase_id: int) -> None:
    """Finish a purchase that a crash or a timeout interrupted, so that no paid label is lost."""
    purchase = PendingPurchase.objects.select_related("sale__team").filter(id=purchase_id).first()
    if purchase is None:
        return
    try:
        complete_purchase(
            team=purchase.sale.team, backend=create_label_backend(), purchase=purchase
        )
    except (LabelRefusedError, LabelUnreachableError) as error:
        logger.warning("purchase_id=%s raised %s", purchase_id, type(error).__name__)
