from django.contrib.postgres.fields import ArrayField
from django.db import models

from flipcrate.inboxes.models import Inbox, SourceEmail
from flipcrate.money import AMOUNT_OPTIONS
from flipcrate.places.models import Place
from flipcrate.sync.models import EmbeddedModel, SyncedModel


class OrderStatus(models.TextChoices):
    CONFIRMED = "confirmed"
    SHIPPED = "shipped"
    DELIVERED = "delivered"
    CANCELED = "canceled"


class DerivedModel(SyncedModel):
    """A row that scans derive and users edit. A scan never overwrites `edited_fields`."""

    edited_fields = ArrayField(models.CharField(max_length=40), default=list, editable=False)

    class Meta(SyncedModel.Meta):
        abstract = True

    @property
    def manually_edited(self) -> bool:
        return bool(self.edited_fields)

    def apply_user_edits(self, **values: object) -> list[str]:
        """Save `values`, protect them from later scans, and return the changed names."""
        return self.update_fields(**values, edited_fields=sorted({*self.edited_fields, *values}))

    def apply_derived_values(self, **values: object) -> list[str]:
        """Save the `values` that the user has not edited, and return the changed names."""
        return self.update_fields(
            **{name: value for name, value in values.items() if name not in self.edited_fields}
        )


class Order(DerivedModel):
    inbox = models.ForeignKey(Inbox, null=True, blank=True, on_delete=models.SET_NULL)
    source_emails: "models.ManyToManyField[SourceEmail, OrderEmail]" = models.ManyToManyField(
        SourceEmail, through="OrderEmail"
    )
    retailer = models.CharField(max_length=120)
    order_number = models.CharField(max_length=80, blank=True)
    # The address that the order's emails went to.
    account_email = models.CharField(max_length=254, blank=True)
    status = models.CharField(max_length=20, choices=OrderStatus, default=OrderStatus.CONFIRMED)
    ordered_at = models.DateTimeField()
    shipped_at = models.DateTimeField(null=True, blank=True)
    delivered_at = models.DateTimeField(null=True, blank=True)
    canceled_at = models.DateTimeField(null=True, blank=True)
    # Before gift cards. Null if unknown.
    total = models.DecimalField(null=True, blank=True, **AMOUNT_OPTIONS)
    currency = models.CharField(max_length=3)
    tax = models.DecimalField(null=True, blank=True, **AMOUNT_OPTIONS)
    shipping = models.DecimalField(null=True, blank=True, **AMOUNT_OPTIONS)
    discount = models.DecimalField(null=True, blank=True, **AMOUNT_OPTIONS)
    gift_card = models.DecimalField(null=True, blank=True, **AMOUNT_OPTIONS)
    ship_to_place = models.ForeignKey(Place, null=True, blank=True, on_delete=models.SET_NULL)
    ship_to_text = models.CharField(max_length=300, blank=True)
    needs_review = models.BooleanField(default=False)
    # Why the order needs review, worded for the user.
    review_reason = models.TextField(blank=True)
    # Set by a cancel email; cleared when the user opens the new cancellations.
    has_new_cancellation = models.BooleanField(default=False)
    is_personal = models.BooleanField(default=False)

    class Meta:
        default_related_name = "orders"


class OrderEmail(EmbeddedModel):
    """Links an email to an order that it mentions. A source email carries its `orderIds`."""

    synced_row_field = "source_email"

    order = models.ForeignKey(Order, on_delete=models.CASCADE, related_name="email_links")
    source_email = models.ForeignKey(
        SourceEmail, on_delete=models.CASCADE, related_name="order_links"
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["order", "source_email"], name="unique_order_email")
        ]


class OrderItem(DerivedModel):
    order = models.ForeignKey(Order, on_delete=models.CASCADE, related_name="items")
    line_index = models.PositiveIntegerField(default=0)
    title = models.CharField(max_length=300)
    variant = models.CharField(max_length=120, blank=True)
    sku = models.CharField(max_length=80, blank=True)
    quantity = models.PositiveIntegerField()
    canceled_quantity = models.PositiveIntegerField(default=0)
    unit_price = models.DecimalField(null=True, blank=True, **AMOUNT_OPTIONS)

    class Meta:
        default_related_name = "order_items"
