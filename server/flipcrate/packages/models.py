from django.contrib.postgres.fields import ArrayField
from django.db import models

from flipcrate.orders.models import DerivedModel, Order
from flipcrate.parsing.results import TrackingStatus
from flipcrate.places.models import Place
from flipcrate.sales.models import Sale
from flipcrate.sync.models import EmbeddedModel

STATUS_CHOICES = {status.value: status.value for status in TrackingStatus}


class Direction(models.TextChoices):
    INBOUND = "inbound"
    OUTBOUND = "outbound"


class Package(DerivedModel):
    orders: "models.ManyToManyField[Order, PackageOrder]" = models.ManyToManyField(
        Order, through="PackageOrder"
    )
    sale = models.ForeignKey(Sale, null=True, blank=True, on_delete=models.SET_NULL)
    direction = models.CharField(max_length=20, choices=Direction, default=Direction.INBOUND)
    carrier = models.CharField(max_length=40, blank=True)
    # Upper case without spaces. Empty where the retailer prints none.
    tracking_number = models.CharField(max_length=60, blank=True)
    status = models.CharField(
        max_length=20, choices=STATUS_CHOICES, default=TrackingStatus.PENDING.value
    )
    eta = models.DateField(null=True, blank=True)
    place = models.ForeignKey(Place, null=True, blank=True, on_delete=models.SET_NULL)
    # The order's address, or else the one in the carrier's email.
    destination_text = models.CharField(max_length=300, blank=True)
    is_store_pickup = models.BooleanField(default=False)
    last_event_at = models.DateTimeField(null=True, blank=True)
    delivered_at = models.DateTimeField(null=True, blank=True)
    # The outcome of polling the tracking backend.
    last_polled_at = models.DateTimeField(null=True, blank=True)
    is_tracking_unreachable = models.BooleanField(default=False)

    class Meta:
        default_related_name = "packages"
        constraints = [
            models.UniqueConstraint(
                fields=["team", "tracking_number"],
                condition=~models.Q(tracking_number=""),
                name="unique_tracking_number",
            )
        ]


class PackageOrder(EmbeddedModel):
    """One order's share of a package."""

    synced_row_field = "package"

    package = models.ForeignKey(Package, on_delete=models.CASCADE, related_name="order_links")
    order = models.ForeignKey(Order, on_delete=models.CASCADE, related_name="package_links")
    # The lines that the package's emails name. Empty if they name none.
    order_item_ids = ArrayField(models.UUIDField(), default=list, blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["package", "order"], name="unique_package_order")
        ]


class TrackingEvent(EmbeddedModel):
    synced_row_field = "package"

    package = models.ForeignKey(Package, on_delete=models.CASCADE, related_name="events")
    at = models.DateTimeField()
    code = models.CharField(max_length=20, choices=STATUS_CHOICES)
    description = models.TextField(blank=True)
    location = models.TextField(blank=True)
