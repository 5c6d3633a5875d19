from typing import Any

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


class ReviewReason(models.TextChoices):
    AMOUNTS = "amounts", "We couldn’t read every item and amount. Check them against the email."
    NO_CONFIRMATION = (
        "no_confirmation",
        "We haven’t found the confirmation email, so items or the total may be missing.",
    )
    CANCELLATION = "cancellation", "We couldn’t tell which items were canceled."
    DELIVERY = "delivery", "A package arrived, but we couldn’t tell which one."
    SOLD_ITEMS = (
        "sold_items",
        "Some items were already sold or returned, so they stay in inventory.",
    )


class LotPolicy(models.TextChoices):
    # The item has a lot unless it is canceled or personal.
    AUTOMATIC = "automatic"
    # The user added the lot of a canceled or personal item.
    ALWAYS = "always"
    # The user deleted the lot.
    NEVER = "never"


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

    def discard_user_edits(self, **values: object) -> None:
        """Reset fields to `values`, and let scans derive them again."""
        self.update_fields(**values, edited_fields=sorted(set(self.edited_fields) - set(values)))

    def select_changes(self, values: dict[str, Any]) -> dict[str, Any]:
        """Return the `values` that differ from the row's."""
        return {name: value for name, value in values.items() if getattr(self, name) != value}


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
    is_store_pickup = models.BooleanField(default=False)
    # Set by each new entry of `review_reasons`; cleared by the user.
    needs_review = models.BooleanField(default=False)
    review_reasons = ArrayField(models.CharField(max_length=20, choices=ReviewReason), default=list)
    # Set by a cancel email; cleared when the user opens the new cancellations.
    has_new_cancellation = models.BooleanField(default=False)
    is_personal = models.BooleanField(default=False)
    # The user added the order, so it exists without emails.
    is_manual = models.BooleanField(default=False)
    # The shipping emails list fewer units than were ordered.
    has_unshipped_units = models.BooleanField(default=False)
    # A delivery email fits several open packages.
    has_ambiguous_delivery = models.BooleanField(default=False)
    alerted_cancellation_count = models.PositiveIntegerField(default=0)
    # The user undid the cancellations in emails sent up to this time.
    cancellations_undone_until = models.DateTimeField(null=True, blank=True)
    # The `source_line` of each item that the user deleted.
    deleted_lines = models.JSONField(default=list)
    # The first email of each package without a tracking number that the user deleted.
    deleted_package_email_ids = ArrayField(models.UUIDField(), default=list)

    class Meta:
        default_related_name = "orders"

    @property
    def review_reason(self) -> str:
        return " ".join(str(ReviewReason(reason).label) for reason in self.review_reasons)


class OrderKey(models.Model):
    """Routes the emails about one retailer and order number to an order. It never syncs.

    An edit of either field adds a key. A key outlives its order.
    """

    team = models.ForeignKey(
        "teams.Team", on_delete=models.CASCADE, db_index=False, related_name="order_keys"
    )
    value = models.CharField(max_length=200)
    order = models.ForeignKey(Order, null=True, on_delete=models.SET_NULL, related_name="keys")
    # The user deleted the order, so no email creates it again.
    is_deleted = models.BooleanField(default=False)
    # The source line of each lot that outlived the order, by lot ID.
    detached_lots = models.JSONField(default=dict)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["team", "value"], name="unique_order_key")]


class OrderEmail(EmbeddedModel):
    """Links an email to an order that it mentions. A source email carries its `orderIds`."""

    synced_row_field = "source_email"

    # Null while no order has `order_key`, as when a refund email is read first.
    order = models.ForeignKey(
        Order, null=True, on_delete=models.SET_NULL, related_name="email_links"
    )
    # Empty if the user made the link.
    order_key = models.CharField(max_length=200, blank=True)
    source_email = models.ForeignKey(
        SourceEmail, on_delete=models.CASCADE, related_name="order_links"
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["order", "source_email"], name="unique_order_email")
        ]
        indexes = [
            models.Index(
                fields=["order_key"], condition=models.Q(order=None), name="unmatched_order_email"
            )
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
    # The title, variant and SKU that the emails print. Empty if none mentions the item.
    source_line = models.JSONField(default=dict)
    lot_policy = models.CharField(max_length=20, choices=LotPolicy, default=LotPolicy.AUTOMATIC)

    class Meta:
        default_related_name = "order_items"

    @property
    def remaining_quantity(self) -> int:
        return max(self.quantity - self.canceled_quantity, 0)


class RetailerRule(SyncedModel):
    """Makes personal every order that a later scan finds from `retailer`."""

    retailer = models.CharField(max_length=120)

    class Meta:
        default_related_name = "retailer_rules"
