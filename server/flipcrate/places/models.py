from django.db import models

from flipcrate.sync.models import SyncedModel


class Place(SyncedModel):
    """One of the team's delivery addresses."""

    label = models.CharField(max_length=60)
    address_text = models.CharField(max_length=300)
    postal_code = models.CharField(max_length=12)

    class Meta:
        default_related_name = "places"
