from uuid import uuid4

from django.db import models


class FakeGrant(models.Model):
    """Consent given on a fake consent page. Deleting it revokes its tokens."""

    # Also the authorization code.
    id = models.UUIDField(primary_key=True, default=uuid4)
    address = models.CharField(max_length=254, db_index=True)
    scope = models.TextField()
    # The query parameters of the authorization request.
    parameters = models.JSONField()
    claim_overrides = models.JSONField(default=dict)
    is_code_used = models.BooleanField(default=False)
    # Incrementing it invalidates the access tokens before they expire.
    access_token_version = models.PositiveIntegerField(default=0)
