from django.db import models


class FakeTracking(models.Model):
    """What the development tracking backend answers for one number."""

    tracking_number = models.CharField(max_length=60, primary_key=True)
    # A TrackingReport, or null if the carrier does not know the number.
    report = models.JSONField(null=True)
    is_unreachable = models.BooleanField(default=False)
