"""The connection test of POST /inboxes, against Dovecot."""

import socket
from dataclasses import replace

import pytest
from imapclient.exceptions import IMAPClientAbortError, IMAPClientError

from flipcrate.inboxes.credentials import decrypt_secret
from flipcrate.inboxes.mailboxes.base import MailboxAccount
from flipcrate.inboxes.mailboxes.imap import connection
from tests.client import create_client
from tests.network import LOOPBACK_ADDRESS, reserve_closed_port, run_proxy


def post_account(owner, account, **changes):
    account = replace(account, **changes)
    body = {
        "provider": "imap",
        "address": account.address,
        "password": account.secret,
        "imapHost": account.imap_host,
        "imapPort": account.imap_port,
    }
    return create_client(owner).post("/inboxes", body)


def get_failure(response):
    return response.status_code, response.json()["code"], list(response.json()["fields"])


def test_wrong_password_names_the_password(owner, imap_user):
    response = post_account(owner, imap_user.account, secret="another password")

    assert get_failure(response) == (400, "credential_refused", ["password"])


def test_untrusted_certificate_is_refused(owner, imap_user, settings):
    settings.IMAP_CA_FILE = ""

    response = post_account(owner, imap_user.account)

    assert get_failure(response) == (400, "certificate_invalid", ["imapHost"])


def test_certificate_of_another_host_is_refused(owner, imap_user, settings):
    settings.IMAP_ALLOWED_HOSTS = [LOOPBACK_ADDRESS]

    response = post_account(owner, imap_user.account, imap_host=LOOPBACK_ADDRESS)

    assert get_failure(response) == (400, "certificate_invalid", ["imapHost"])


def test_private_host_is_refused_by_default(owner, imap_user, settings):
    settings.IMAP_ALLOWED_HOSTS = []

    response = post_account(owner, imap_user.account)

    assert get_failure(response) == (400, "host_not_allowed", ["imapHost"])


def test_closed_port_names_the_port(owner, imap_user):
    with reserve_closed_port() as port:
        response = post_account(owner, imap_user.account, imap_port=port)

    assert get_failure(response) == (400, "connection_failed", ["imapPort"])


def test_port_without_tls_names_the_port(owner, imap_user, dovecot):
    response = post_account(owner, imap_user.account, imap_port=dovecot.starttls_port)

    assert get_failure(response) == (400, "tls_failed", ["imapPort"])


def test_silent_server_times_out(owner, imap_user, dovecot, settings):
    settings.IMAP_CONNECT_TIMEOUT_SECONDS = 0.2

    with run_proxy(dovecot.port, stall_after_bytes=0) as link:
        response = post_account(owner, imap_user.account, imap_port=link.port)

    assert get_failure(response) == (400, "connection_timeout", ["imapHost"])


def test_starttls_port_is_upgraded(owner, imap_user, dovecot, monkeypatch):
    monkeypatch.setattr(connection, "STARTTLS_PORT", dovecot.starttls_port)

    assert (
        post_account(owner, imap_user.account, imap_port=dovecot.starttls_port).status_code == 201
    )


def test_starttls_verifies_the_certificate(owner, imap_user, dovecot, monkeypatch, settings):
    monkeypatch.setattr(connection, "STARTTLS_PORT", dovecot.starttls_port)
    settings.IMAP_CA_FILE = ""

    response = post_account(owner, imap_user.account, imap_port=dovecot.starttls_port)

    assert get_failure(response) == (400, "certificate_invalid", ["imapHost"])


def test_host_name_is_resolved_only_once(imap_user, monkeypatch):
    queried_hosts = []
    get_address_info = socket.getaddrinfo

    def record_query(host, *args, **options):
        queried_hosts.append(host)
        return get_address_info(host, *args, **options)

    monkeypatch.setattr(socket, "getaddrinfo", record_query)

    connection.close_client(connection.open_client(imap_user.account))

    assert queried_hosts.count(imap_user.account.imap_host) == 1


@pytest.mark.parametrize(
    ("password", "typed_password"),
    [
        ("abcdefghijklmnop", " abcd efgh\u00a0ijkl mnop\n"),
        ("blue fish jump high", "blue fish jump high"),
        ('pass"word\\(1)', 'pass"word\\(1)'),
        ("contraseña", "contraseña"),
    ],
)
@pytest.mark.usefixtures("imap_user")
def test_password_is_stored_as_the_server_accepts_it(owner, dovecot, password, typed_password):
    user = dovecot.create_user(password=password)

    post_account(owner, user.account, secret=typed_password)

    assert decrypt_secret(owner.team.credentials.get().ciphertext) == password


@pytest.mark.parametrize("user_name", ["jordan", "jordan reyes", "shop\\jordan"])
@pytest.mark.usefixtures("imap_user")
def test_user_name_need_not_be_an_email_address(owner, dovecot, user_name):
    response = post_account(owner, dovecot.create_user(user_name).account)

    assert response.json()["address"] == user_name


def test_icloud_user_name_is_the_local_part():
    account = MailboxAccount(address="jordan@icloud.com", secret="", imap_host="imap.mail.me.com")

    assert connection.get_user_name(account) == "jordan"


@pytest.mark.parametrize(
    ("error", "expected"),
    [
        (IMAPClientError("[AUTHENTICATIONFAILED] Invalid credentials"), False),
        (IMAPClientError("[EXPIRED] Password expired"), False),
        (IMAPClientError("[LIMIT] Rate limit hit"), True),
        (IMAPClientError("[UNAVAILABLE] Try again later"), True),
        (IMAPClientError("[ALERT] Too many simultaneous connections"), True),
        (IMAPClientAbortError("socket error: EOF"), True),
    ],
)
def test_busy_server_differs_from_refused_password(error, expected):
    assert connection.is_temporary_error(error) is expected


def test_sign_in_has_the_connect_timeout(owner, imap_user, settings, monkeypatch):
    timeouts = []
    monkeypatch.setattr(
        connection, "sign_in", lambda client, account: timeouts.append(client.socket().gettimeout())
    )

    post_account(owner, imap_user.account)

    assert timeouts == [settings.IMAP_CONNECT_TIMEOUT_SECONDS]
