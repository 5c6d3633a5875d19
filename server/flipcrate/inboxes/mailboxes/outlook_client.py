"""GET requests to Microsoft Graph, with token refresh and backoff."""

import time
from collections.abc import Iterator
from contextlib import contextmanager
from functools import cached_property
from http import HTTPStatus
from typing import Any
from urllib.parse import quote, urlencode

import requests
from msal import ConfidentialClientApplication, SerializableTokenCache
from msal.exceptions import MsalServiceError

from flipcrate.inboxes.mailboxes.base import MAX_MESSAGE_BYTES, MailboxAccount
from flipcrate.inboxes.mailboxes.errors import (
    CredentialRefusedError,
    CursorExpiredError,
    MailboxUnavailableError,
)
from flipcrate.oauth.providers import microsoft
from flipcrate.oauth.transport import mount_adapter

USER_URL = "https://graph.microsoft.com/v1.0/me"
PAGE_SIZE = 50
CHUNK_BYTES = 64 * 1024
# Without ImmutableId, moving a message changes its ID.
PREFER_HEADER = f'IdType="ImmutableId", odata.maxpagesize={PAGE_SIZE}'
BACKOFF_SECONDS = (1, 2, 4, 8)
# A longer Retry-After is left to the scan's own retry, so that it does not block a worker.
MAX_DELAY_SECONDS = 30
REFUSED_TOKEN_ERRORS = {"invalid_grant", "interaction_required"}
UNAVAILABLE_MESSAGE = "Outlook isn’t answering right now. We’ll try again soon."


@contextmanager
def translate_errors() -> Iterator[None]:
    try:
        yield
    except (requests.RequestException, MsalServiceError) as error:
        raise MailboxUnavailableError(UNAVAILABLE_MESSAGE) from error


class GraphClient:
    def __init__(self, account: MailboxAccount) -> None:
        self.account = account
        self.session = mount_adapter(requests.Session())
        self.token_cache = SerializableTokenCache()
        self.token_cache.deserialize(account.secret)

    @cached_property
    def application(self) -> ConfidentialClientApplication:
        return microsoft.create_application(self.token_cache)

    @translate_errors()
    def fetch_json(self, url: str) -> dict[str, Any]:
        response = self.send_request(url)
        check_response(response)
        return response.json()

    @translate_errors()
    def fetch_content(self, url: str) -> bytes | None:
        """Return None if the resource does not exist, or is a message without a MIME form."""
        response = self.send_request(url)
        is_damaged = not response.ok and "ErrorMimeContentConversionFailed" in response.text
        if response.status_code == HTTPStatus.NOT_FOUND or is_damaged:
            return None
        check_response(response)
        return read_bounded_content(response)

    def close(self) -> None:
        self.session.close()

    def send_request(self, url: str) -> requests.Response:
        response = self.send_once(url)
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            response = self.send_once(url, force_refresh=True)
        for backoff_seconds in BACKOFF_SECONDS:
            delay_seconds = float(response.headers.get("Retry-After", backoff_seconds))
            if not is_retryable(response) or delay_seconds > MAX_DELAY_SECONDS:
                break
            time.sleep(delay_seconds)
            response = self.send_once(url)
        return response

    def send_once(self, url: str, *, force_refresh: bool = False) -> requests.Response:
        access_token = self.acquire_token(force_refresh=force_refresh)
        headers = {"Authorization": f"Bearer {access_token}", "Prefer": PREFER_HEADER}
        return self.session.get(url, headers=headers, stream=True)

    def acquire_token(self, *, force_refresh: bool) -> str:
        token = self.application.acquire_token_silent_with_error(
            [microsoft.MAIL_SCOPE], self.application.get_accounts()[0], force_refresh=force_refresh
        )
        if self.token_cache.has_state_changed:
            self.account.save_secret(self.token_cache.serialize())
        # None means that the cache holds no refresh token for the configured client.
        if token is None or token.get("error") in REFUSED_TOKEN_ERRORS:
            raise CredentialRefusedError("Microsoft signed Flipcrate out of this inbox.")
        if "error" in token:
            raise MailboxUnavailableError(UNAVAILABLE_MESSAGE)
        return token["access_token"]


def build_url(path: str, **options: str | int) -> str:
    """Return the URL of `path` under /me. `options` are OData query options, without the `$`."""
    query = urlencode({f"${name}": value for name, value in options.items()}, quote_via=quote)
    return f"{USER_URL}/{quote(path, safe='/$=')}?{query}"


def read_bounded_content(response: requests.Response) -> bytes:
    """Stop just past MAX_MESSAGE_BYTES, since Graph does not list a message's size."""
    content = bytearray()
    with response:
        for chunk in response.iter_content(CHUNK_BYTES):
            content += chunk
            if len(content) > MAX_MESSAGE_BYTES:
                break
    return bytes(content)


def is_retryable(response: requests.Response) -> bool:
    status = response.status_code
    return status == HTTPStatus.TOO_MANY_REQUESTS or status >= HTTPStatus.INTERNAL_SERVER_ERROR


def check_response(response: requests.Response) -> None:
    if response.ok:
        return
    if response.status_code == HTTPStatus.GONE or "syncstatenotfound" in response.text.lower():
        raise CursorExpiredError(f"Graph refused a sync state with status={response.status_code}")
    if "MailboxNotEnabledForRESTAPI" in response.text:
        raise MailboxUnavailableError("This Microsoft account has no Outlook mailbox to read.")
    raise MailboxUnavailableError(UNAVAILABLE_MESSAGE)
