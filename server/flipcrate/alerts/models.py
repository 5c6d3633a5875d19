from django.contrib.postgres.fields import ArrayField
from django.db import models

from flipcrate.inboxes.models import Inbox
from flipcrate.orders.models import Order
from flipcrate.packages.models import Package
from flipcrate.sync.models import EmbeddedModel, SyncedModel
from flipcrate.teams.models import Member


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
    title = models.TextField(default="")
    body = models.TextField(default="")
    # Follows a count to title a burst of similar alerts: "12 Target orders canceled".
    group_title = models.TextField(default="")
    # The team's `sync_version` at creation. Unlike `created_at`, it follows commit order.
    team_version = models.BigIntegerField(default=0)
    # The members who opened the alert.
    reader_ids = ArrayField(models.UUIDField(), default=list)

    class Meta:
        default_related_name = "alerts"
        constraints = [
            models.UniqueConstraint(fields=["team", "kind", "event_key"], name="unique_alert")
        ]
        indexes = [models.Index(fields=["team", "team_version"])]


class AlertPreferences(EmbeddedModel):
    """A member without a row has the defaults."""

    synced_row_field = "member"

    member = models.OneToOneField(Member, on_delete=models.CASCADE)
    muted_kinds = ArrayField(
        models.CharField(max_length=20, choices=AlertKind), default=list, blank=True
    )
    has_pickup_reminders = models.BooleanField(default=True)
    has_email_copy = models.BooleanField(default=False)
    # The member marked as read every alert created up to this second.
    read_until = models.DateTimeField(null=True, blank=True)


class EmailCursor(models.Model):
    """Which alerts a member with `has_email_copy` has been sent. It never syncs."""

    member = models.OneToOneField(Member, primary_key=True, on_delete=models.CASCADE)
    # The lowest `team_version` that has not been sent.
    next_version = models.BigIntegerField()
    last_sent_at = models.DateTimeField(null=True)


class Reminder(SyncedModel):
    package = models.OneToOneField(Package, on_delete=models.CASCADE, related_name="reminder")
    # Null for the default time, which each phone derives from the package's delivery day.
    remind_at = models.DateTimeField(null=True, blank=True)
    done = models.BooleanField(default=False)

    class Meta:
        default_related_name = "reminders"
