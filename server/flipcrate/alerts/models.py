from django.db import models

from flipcrate.inboxes.models import Inbox
from flipcrate.orders.models import Order
from flipcrate.packages.models import Package
from flipcrate.sync.models import SyncedModel


class AlertKind(models.TextChoices):
    CANCELLATION = "cancellation"
    DELIVERY = "delivery"
    EXCEPTION = "exception"
    INBOX_REVOKED = "inbox_revoked"


class Alert(SyncedModel):
    kind = models.CharField(max_length=20, choices=AlertKind)
    # Identifies the event, so that it raises one alert however often it is seen.
    event_key = models.CharField(max_length=200)
    order = models.ForeignKey(Order, null=True, blank=True, on_delete=models.CASCADE)
    package = models.ForeignKey(Package, null=True, blank=True, on_delete=models.CASCADE)
    inbox = models.ForeignKey(Inbox, null=True, blank=True, on_delete=models.CASCADE)

    class Meta:
        default_related_name = "alerts"
        constraints = [
            models.UniqueConstraint(fields=["team", "kind", "event_key"], name="unique_alert")
        ]
