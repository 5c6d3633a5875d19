from django.db import models


class FakeMessage(models.Model):
    """A message in the fake mailbox of `address`. IDs ascend in delivery order."""

    address = models.CharField(max_length=254, db_index=True)
    message_id = models.CharField(max_length=500)
    received_at = models.DateTimeField()
    raw_message = models.BinaryField()
    is_junk = models.BooleanField(default=False)
