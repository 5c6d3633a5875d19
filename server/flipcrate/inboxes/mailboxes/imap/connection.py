"""Opens a verified, signed-in IMAP connection, and words its failures for the user."""

import re
import socket
import ssl
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from functools import lru_cache
from typing import Any

from django.conf import settings
from imapclient import IMAPClient, SocketTimeout
from imapclient.exceptions import IMAPClientAbortError, IMAPClientError, LoginError

from flipcrate.inboxes.mailboxes.base import MailboxAccount
from flipcrate.inboxes.mailboxes.errors import CredentialRefusedError, MailboxUnavailableError
from flipcrate.inboxes.mailboxes.imap.addresses import resolve_host

STARTTLS_PORT = 143
# RFC 5530 response codes that mean "try again later".
TEMPORARY_FAILURE = re.compile(r"\[(UNAVAILABLE|INUSE|LIMIT|SERVERBUG)\]|too many", re.IGNORECASE)
ICLOUD_HOST = "imap.mail.me.com"
REFUSED_PASSWORD_MESSAGE = (
    "The server refused the password. Use an app password, not your usual one."
)
TIMEOUT_MESSAGE = "The server didn’t answer in time. Check the host and port."


class PinnedHostContext(ssl.SSLContext):
    """Verifies the certificate against `host`, although the client connects to an IP address."""

    host: str

    def wrap_socket(self, sock: socket.socket, *args: Any, **options: Any) -> ssl.SSLSocket:
        return super().wrap_socket(sock, server_hostname=self.host)


class UntracedClient(IMAPClient):
    """Turns off IMAPClient's protocol trace, which formats every mail body for the log."""

    def __init__(self, host: str, **options: Any) -> None:
        super().__init__(host, **options)
        self._imap.debug = 0
        self.normalise_times = False


@lru_cache(maxsize=32)
def get_tls_context(*, host: str, ca_file: str) -> ssl.SSLContext:
    context = PinnedHostContext(ssl.PROTOCOL_TLS_CLIENT)
    context.host = host
    context.load_default_certs()
    if ca_file:
        context.load_verify_locations(ca_file)
    return context


def open_client(account: MailboxAccount) -> IMAPClient:
    with translate_connection_errors():
        client = connect_to_host(host=account.imap_host, port=account.imap_port)
    try:
        with translate_session_errors():
            # The connection test ends with the sign-in, and the app waits only 15 seconds for it.
            client.socket().settimeout(settings.IMAP_CONNECT_TIMEOUT_SECONDS)
            sign_in(client=client, account=account)
            client.socket().settimeout(settings.IMAP_READ_TIMEOUT_SECONDS)
    except Exception:
        close_client(client)
        raise
    return client


def close_client(client: IMAPClient) -> None:
    # No LOGOUT: a read-only session has nothing to save, and a stalled one would block again.
    with suppress(OSError):
        client.shutdown()


def connect_to_host(*, host: str, port: int | None) -> IMAPClient:
    """Connect to a validated address, so that a second DNS answer cannot redirect the client."""
    context = get_tls_context(host=host, ca_file=settings.IMAP_CA_FILE)
    *addresses, last_address = resolve_host(host)
    for address in addresses:
        try:
            return connect_to_address(address=address, port=port, context=context)
        except (TimeoutError, ssl.SSLError):
            raise
        except OSError:
            continue
    return connect_to_address(address=last_address, port=port, context=context)


def connect_to_address(*, address: str, port: int | None, context: ssl.SSLContext) -> IMAPClient:
    timeout = SocketTimeout(
        connect=settings.IMAP_CONNECT_TIMEOUT_SECONDS, read=settings.IMAP_READ_TIMEOUT_SECONDS
    )
    if port != STARTTLS_PORT:
        return UntracedClient(address, port=port, ssl_context=context, timeout=timeout)
    client = UntracedClient(address, port=port, ssl=False, timeout=timeout)
    try:
        client.starttls(context)
    except Exception:
        close_client(client)
        raise
    return client


def sign_in(*, client: IMAPClient, account: MailboxAccount) -> None:
    user_name = get_user_name(account)
    try:
        # LOGIN carries only ASCII, and imaplib does not quote its user name.
        if re.fullmatch(r"[\w.@+-]+", user_name) and (user_name + account.secret).isascii():
            client.login(user_name, account.secret)
        else:
            client.plain_login(user_name, account.secret)
    except LoginError as error:
        # LoginError also wraps a dropped connection and a busy server.
        if is_temporary_error(error.__context__ or error):
            raise
        raise CredentialRefusedError(REFUSED_PASSWORD_MESSAGE) from error


def get_user_name(account: MailboxAccount) -> str:
    if account.imap_host == ICLOUD_HOST:
        return account.address.partition("@")[0]
    return account.address


def is_temporary_error(error: BaseException) -> bool:
    return isinstance(error, IMAPClientAbortError) or bool(TEMPORARY_FAILURE.search(str(error)))


@contextmanager
def translate_connection_errors() -> Iterator[None]:
    try:
        yield
    except TimeoutError as error:
        raise MailboxUnavailableError(
            TIMEOUT_MESSAGE,
            code="connection_timeout",
            field="imap_host",
        ) from error
    except ssl.SSLCertVerificationError as error:
        raise MailboxUnavailableError(
            "The server’s security certificate isn’t valid for this host name.",
            code="certificate_invalid",
            field="imap_host",
        ) from error
    except (ssl.SSLError, IMAPClientError) as error:
        raise MailboxUnavailableError(
            "The server didn’t open a secure IMAP connection on this port. It’s usually 993.",
            code="tls_failed",
            field="imap_port",
        ) from error
    except OSError as error:
        raise MailboxUnavailableError(
            "The server didn’t accept a connection on this port. It’s usually 993.",
            code="connection_failed",
            field="imap_port",
        ) from error


@contextmanager
def translate_session_errors() -> Iterator[None]:
    try:
        yield
    except TimeoutError as error:
        raise MailboxUnavailableError("The mail server stopped answering.") from error
    except (OSError, IMAPClientAbortError) as error:
        raise MailboxUnavailableError("The mail server dropped the connection.") from error
    except IMAPClientError as error:
        raise MailboxUnavailableError("The mail server is busy or having trouble.") from error
