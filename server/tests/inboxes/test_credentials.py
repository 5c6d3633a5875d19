import pytest
from cryptography.fernet import Fernet
from django.core.management import CommandError, call_command

from flipcrate.inboxes.credentials import create_credential, decrypt_secret, update_secret
from tests.mail import FAKE_ACCOUNT, link_account


def read_secret(team):
    return decrypt_secret(team.credentials.get().ciphertext)


def test_secret_is_stored_encrypted(team):
    credential = create_credential(team=team, secret="app-password")

    assert "app-password" not in credential.ciphertext
    assert read_secret(team) == "app-password"


def test_rotated_token_replaces_the_secret(team):
    update_secret(link_account(team).credential_ref_id, "rotated")

    assert read_secret(team) == "rotated"


def test_token_rotated_by_an_old_scan_does_not_undo_a_reconnect(team):
    old_credential_id = link_account(team).credential_ref_id
    link_account(team)

    update_secret(old_credential_id, "rotated")

    assert read_secret(team) == FAKE_ACCOUNT.secret


def test_rotation_makes_the_old_key_unnecessary(team, settings):
    create_credential(team=team, secret="app-password")
    new_key = Fernet.generate_key()
    settings.CREDENTIAL_KEYS = [new_key, *settings.CREDENTIAL_KEYS]

    call_command("rotate_credentials")

    settings.CREDENTIAL_KEYS = [new_key]
    assert read_secret(team) == "app-password"


def test_rotation_without_the_old_key_names_the_setting(team, settings):
    create_credential(team=team, secret="app-password")
    settings.CREDENTIAL_KEYS = [Fernet.generate_key()]

    with pytest.raises(CommandError, match="CREDENTIAL_KEYS"):
        call_command("rotate_credentials")
