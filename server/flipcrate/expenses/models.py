from django.db import models

from flipcrate.money import AMOUNT_OPTIONS
from flipcrate.sync.models import SyncedModel


class Expense(SyncedModel):
    """A business cost that belongs to no sale or lot."""

    category = models.CharField(max_length=60)
    amount = models.DecimalField(**AMOUNT_OPTIONS)
    date = models.DateField()
    note = models.CharField(max_length=200, blank=True)

    class Meta:
        default_related_name = "expenses"
