from datetime import date, datetime
from uuid import uuid4
from zoneinfo import ZoneInfo

from django.db import models
from django.utils import timezone

from flipcrate.accounts.models import User
from flipcrate.sync.models import SyncedModel


class Plan(models.TextChoices):
    FREE = "free"
    BASIC = "basic"
    PRO = "pro"
    BUSINESS = "business"


class PlanPeriod(models.TextChoices):
    MONTH = "month"
    YEAR = "year"


class Role(models.TextChoices):
    OWNER = "owner"
    HELPER = "helper"
    PACKER = "packer"


ALL_ROLES = (Role.OWNER, Role.HELPER, Role.PACKER)
# The roles that see orders, inventory and amounts.
MANAGER_ROLES = (Role.OWNER, Role.HELPER)


class MemberStatus(models.TextChoices):
    INVITED = "invited"
    ACTIVE = "active"
    REMOVED = "removed"


class Team(models.Model):
    """Save with `update_fields`: a full save would write back a stale `sync_version`."""

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    # Null from the deletion of the owner's account until the team's rows are purged.
    owner = models.OneToOneField(
        User, null=True, on_delete=models.PROTECT, related_name="owned_team"
    )
    name = models.CharField(max_length=100)
    plan = models.CharField(max_length=20, choices=Plan, default=Plan.FREE)
    plan_period = models.CharField(max_length=20, choices=PlanPeriod, default=PlanPeriod.MONTH)
    plan_expires_at = models.DateTimeField(null=True, blank=True)
    currency = models.CharField(max_length=3, default="USD")
    time_zone = models.CharField(max_length=64)
    # Set from a change of currency or time zone until every order is rebuilt.
    orders_stale_since = models.DateTimeField(null=True, blank=True)
    sync_version = models.BigIntegerField(default=0)
    sync_epoch = models.UUIDField(default=uuid4)

    def get_local_date(self, instant: datetime) -> date:
        return timezone.localdate(instant, ZoneInfo(self.time_zone))


class Member(SyncedModel):
    user = models.ForeignKey(User, null=True, blank=True, on_delete=models.CASCADE)
    role = models.CharField(max_length=20, choices=Role)
    invited_email = models.EmailField(db_index=True)
    status = models.CharField(max_length=20, choices=MemberStatus)
    # When the invitation was accepted.
    joined_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        default_related_name = "members"
        constraints = [
            # A second invitation is a new row, so its phones start with a new database.
            models.UniqueConstraint(
                fields=["team", "invited_email"],
                condition=~models.Q(status=MemberStatus.REMOVED),
                name="unique_member_email",
            )
        ]


class Subscription(models.Model):
    """The store subscription that pays for a team. `receipt` is verified again at renewal."""

    team = models.OneToOneField(Team, primary_key=True, on_delete=models.CASCADE)
    store_id = models.TextField(unique=True)
    receipt = models.TextField()
