from typing import Any

from cryptography.fernet import InvalidToken
from django.core.management import BaseCommand, CommandError

from flipcrate.inboxes.credentials import rotate_credentials


class Command(BaseCommand):
    help = "Encrypt every mail credential with the first of CREDENTIAL_KEYS."

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            credential_count = rotate_credentials()
        except InvalidToken as error:
            raise CommandError(
                "A credential matches none of CREDENTIAL_KEYS, so none was rotated. "
                "List the old keys after the new one."
            ) from error
        self.stdout.write(f"Rotated {credential_count} credentials.")
