"""Encrypts app passwords and OAuth tokens with CREDENTIAL_KEYS."""

from uuid import UUID

from cryptography.fernet import Fernet, MultiFernet
from django.conf import settings
from django.db import transaction

from flipcrate.inboxes.models import Credential
from flipcrate.teams.models import Team


def build_cipher() -> MultiFernet:
    return MultiFernet([Fernet(key) for key in settings.CREDENTIAL_KEYS])


def encrypt_secret(secret: str) -> str:
    return build_cipher().encrypt(secret.encode()).decode()


def decrypt_secret(ciphertext: str) -> str:
    return build_cipher().decrypt(ciphertext).decode()


def create_credential(*, team: Team, secret: str) -> Credential:
    return Credential.objects.create(team=team, ciphertext=encrypt_secret(secret))


def update_secret(credential_id: UUID, secret: str) -> None:
    """Store rotated tokens. A reconnect replaces the row, so a stale scan updates nothing."""
    Credential.objects.filter(id=credential_id).update(ciphertext=encrypt_secret(secret))


@transaction.atomic
def rotate_credentials() -> int:
    """Encrypt every credential with the first key, and return their count."""
    cipher = build_cipher()
    credentials = Credential.objects.select_for_update(no_key=True)
    for credential in credentials.iterator():
        credential.ciphertext = cipher.rotate(credential.ciphertext).decode()
        credential.save(update_fields=["ciphertext"])
    return credentials.count()
