from django.db import models


class FaultKind(models.TextChoices):
    REFUSED = "refused"
    UNREACHABLE = "unreachable"


class MailboxFault(models.Model):
    """Makes every connection to the fake mailbox of `address` fail, unless `kind` is empty."""

    address = models.CharField(max_length=254, unique=True)
    kind = models.CharField(max_length=20, choices=FaultKind, blank=True)
