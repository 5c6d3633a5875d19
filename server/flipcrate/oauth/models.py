from django.db import models
from django.utils import timezone

from flipcrate.accounts.models import User
from flipcrate.teams.models import Member


class OAuthProvider(models.TextChoices):
    GOOGLE = "google"
    MICROSOFT = "microsoft"


class ConsentFlow(models.Model):
    """One visit to a provider's consent page. Redeeming it deletes it."""

    provider = models.CharField(max_length=20, choices=OAuthProvider)
    # The owner who links an inbox, or null for a sign-in.
    member = models.ForeignKey(Member, null=True, blank=True, on_delete=models.CASCADE)
    # The address of the inbox to reconnect, or empty.
    expected_address = models.CharField(max_length=254, blank=True)
    client_address = models.TextField(db_index=True)
    state = models.CharField(max_length=64, unique=True)
    secret_hash = models.CharField(max_length=64, unique=True)
    # What the provider's library needs for the token request: PKCE verifier, nonce, redirect URI.
    context = models.JSONField()
    # Both are empty until the provider calls back.
    authorization_response = models.JSONField(default=dict)
    return_code_hash = models.CharField(max_length=64, blank=True)
    created_at = models.DateTimeField(default=timezone.now)


class Identity(models.Model):
    """A Google or Microsoft account that signs in as `user`."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="identities")
    provider = models.CharField(max_length=20, choices=OAuthProvider)
    subject = models.CharField(max_length=255)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["provider", "subject"], name="unique_identity")
        ]
