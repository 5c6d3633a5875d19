from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.db import models

from flipcrate.inboxes.models import SourceEmail
from flipcrate.orders.models import DerivedModel, Order
from flipcrate.parsing.results import TrackingStatus
from flipcrate.places.models import Place
from flipcrate.sales.models import Sale
from flipcrate.sync.models import EmbeddedModel

STATUS_CHOICES = {status.value: status.value for status in TrackingStatus}


class Direction(models.TextChoices):
    INBOUND = "inbound"
    OUTBOUND = "outbound"


class EventSource(models.TextChoices):
    EMAIL = "email"
    # The tracking backend.
    CARRIER = "carrier"
    USER = "user"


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
    # The time of the first event or, without one, of the package's creation.
    shipped_at = models.DateTimeField(null=True, blank=True)
    last_event_at = models.DateTimeField(null=True, blank=True)
    delivered_at = models.DateTimeField(null=True, blank=True)
    # The user added the package, so it exists without emails.
    is_manual = models.BooleanField(default=False)
    # The orders that the user removed from the package.
    unlinked_order_ids = ArrayField(models.UUIDField(), default=list)
    # The tracking backend's latest answer.
    last_polled_at = models.DateTimeField(null=True, blank=True)
    polled_eta = models.DateField(null=True, blank=True)
    last_poll_attempt_at = models.DateTimeField(null=True, blank=True)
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
        indexes = [
            models.Index(
                fields=["last_poll_attempt_at"],
                condition=~models.Q(status=TrackingStatus.DELIVERED.value),
                name="undelivered_package",
            )
        ]

    @property
    def order_item_ids(self) -> list[UUID]:
        return [item_id for link in self.order_links.all() for item_id in link.order_item_ids]


class FormerTrackingNumber(models.Model):
    """A number that the user replaced or, if `package` is null, deleted. It never syncs."""

    team = models.ForeignKey("teams.Team", on_delete=models.CASCADE, db_index=False)
    tracking_number = models.CharField(max_length=60)
    package = models.ForeignKey(Package, null=True, on_delete=models.CASCADE)

    class Meta:
        default_related_name = "former_tracking_numbers"
        constraints = [
            models.UniqueConstraint(
                fields=["team", "tracking_number"], name="unique_former_tracking_number"
            )
        ]


class PackageOrder(EmbeddedModel):
    """One order's share of a package."""

    synced_row_field = "package"

    package = models.ForeignKey(Package, on_delete=models.CASCADE, related_name="order_links")
    order = models.ForeignKey(Order, on_delete=models.CASCADE, related_name="package_links")
    # The lines that the package's emails name. Empty if they name none.
    order_item_ids = ArrayField(models.UUIDField(), default=list, blank=True)
    # The user made the link, so it exists without emails.
    is_manual = models.BooleanField(default=False)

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
    source = models.CharField(max_length=20, choices=EventSource, default=EventSource.EMAIL)
    source_email = models.ForeignKey(
        SourceEmail, null=True, on_delete=models.CASCADE, related_name="tracking_events"
    )
    # The order whose rebuild assigned the email to this package.
    source_order = models.ForeignKey(
        Order, null=True, on_delete=models.SET_NULL, related_name="tracking_events"
    )
    eta = models.DateField(null=True, blank=True)
    destination_text = models.TextField(blank=True)
    # False for history and for the user's own changes.
    can_alert = models.BooleanField(default=False)
