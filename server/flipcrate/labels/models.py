from typing import Any

from django.db import models, transaction
from django.db.models.signals import post_delete
from django.dispatch import receiver
from django.utils import timezone

from flipcrate.money import AMOUNT_OPTIONS
from flipcrate.packages.models import Package
from flipcrate.sales.models import Sale
from flipcrate.sync.models import SyncedModel


class LabelSource(models.TextChoices):
    BOUGHT = "bought"
    # A marketplace's prepaid label.
    ATTACHED = "attached"


class Label(SyncedModel):
    sale = models.OneToOneField(Sale, on_delete=models.CASCADE, related_name="label")
    package = models.ForeignKey(Package, null=True, blank=True, on_delete=models.SET_NULL)
    source = models.CharField(max_length=20, choices=LabelSource)
    carrier = models.CharField(max_length=40, blank=True)
    service = models.CharField(max_length=120, blank=True)
    tracking_number = models.CharField(max_length=60)
    # Null for an attached label.
    cost = models.DecimalField(null=True, blank=True, **AMOUNT_OPTIONS)
    pdf = models.FileField(upload_to="labels")
    is_shared_with_packers = models.BooleanField(default=False)

    class Meta:
        default_related_name = "labels"


class PendingPurchase(models.Model):
    """A purchase that the backend may have charged, and whose label is not stored yet."""

    sale = models.OneToOneField(Sale, on_delete=models.CASCADE)
    # A rates.Quote.
    quote = models.JSONField()
    created_at = models.DateTimeField(default=timezone.now)


@receiver(post_delete, sender=Label)
def delete_pdf_after_commit(instance: Label, **kwargs: Any) -> None:
    transaction.on_commit(lambda: instance.pdf.delete(save=False), robust=True)
