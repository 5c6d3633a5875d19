"""Calls to the Gmail API, with token refresh, quota pacing and backoff."""

import time
from collections.abc import Iterator, Sequence
from contextlib import contextmanager, suppress
from http import HTTPStatus
from typing import Any

import httplib2
import requests
from django.conf import settings
from google.auth.exceptions import RefreshError, TransportError
from google.auth.transport.requests import AuthorizedSession
from googleapiclient.discovery import build
from googleapiclient.errors import HttpError
from googleapiclient.http import HttpRequest

from flipcrate.inboxes.mailboxes.base import MailboxAccount
from flipcrate.inboxes.mailboxes.errors import (
    CredentialRefusedError,
    CursorExpiredError,
    MailboxUnavailableError,
)
from flipcrate.oauth.providers import google
from flipcrate.oauth.transport import mount_adapter

RETRY_COUNT = 5
MESSAGE_QUOTA_UNITS = 20
UNAVAILABLE_MESSAGE = "Gmail isn’t answering right now. We’ll try again soon."
MESSAGES_BY_REASON = {
    b"dailyLimitExceeded": "Gmail’s daily reading limit was reached. We’ll try again later.",
    b"domainPolicy": "Your Google Workspace administrator has blocked access to Gmail.",
}


class SessionHttp:
    """The httplib2 interface that googleapiclient calls, on a requests session.

    It hides the credentials, which a batch would refresh on its own connection without a timeout.
    """

    def __init__(self, session: requests.Session) -> None:
        self.session = session

    def request(
        self, uri: str, method: str, body: str | None, headers: dict[str, str]
    ) -> tuple[httplib2.Response, bytes]:
        response = self.session.request(method, uri, data=body, headers=headers)
        fields = {**response.headers, "status": str(response.status_code)}
        return httplib2.Response(fields), response.content


class QuotaLimiter:
    """A token bucket that uses five sixths of a minute's quota, leaving the rest for new mail."""

    def __init__(self, units_per_minute: int) -> None:
        self.capacity = units_per_minute / 3
        self.units_per_second = units_per_minute / 2 / 60
        self.available_units = self.capacity
        self.updated_at = time.monotonic()

    def acquire_units(self, unit_count: int) -> None:
        now = time.monotonic()
        refilled_units = (now - self.updated_at) * self.units_per_second
        self.available_units = min(self.available_units + refilled_units, self.capacity)
        self.available_units -= unit_count
        self.updated_at = now
        if self.available_units < 0:
            time.sleep(-self.available_units / self.units_per_second)


class GmailClient:
    def __init__(self, account: MailboxAccount) -> None:
        self.account = account
        self.credentials = google.deserialize_credentials(account.secret)
        self.session = AuthorizedSession(
            self.credentials, auth_request=google.create_auth_request(), max_refresh_attempts=1
        )
        self.service = build("gmail", "v1", http=SessionHttp(mount_adapter(self.session)))
        self.users = self.service.users()
        self.messages = self.users.messages()
        self.quota_limiter = QuotaLimiter(settings.GMAIL_QUOTA_UNITS_PER_MINUTE)

    def get_history_id(self) -> str:
        return self.execute_request(self.users.getProfile(userId="me"))["historyId"]

    def list_history(self, **parameters: Any) -> dict[str, Any]:
        request = self.users.history().list(userId="me", **parameters)
        return self.execute_request(request, expired_status=HTTPStatus.NOT_FOUND)

    def list_messages(self, *, page_token: str, **parameters: Any) -> dict[str, Any]:
        request = self.messages.list(
            userId="me", includeSpamTrash=True, pageToken=page_token or None, **parameters
        )
        expired_status = HTTPStatus.BAD_REQUEST if page_token else None
        return self.execute_request(request, expired_status=expired_status)

    def fetch_messages(
        self, message_ids: Sequence[str], *, batch_size: int, **parameters: Any
    ) -> Iterator[dict[str, Any]]:
        """Yield the messages that still exist, in the order of `message_ids`."""
        for start_index in range(0, len(message_ids), batch_size):
            requests_by_id = {
                message_id: self.messages.get(userId="me", id=message_id, **parameters)
                for message_id in message_ids[start_index : start_index + batch_size]
            }
            self.quota_limiter.acquire_units(len(requests_by_id) * MESSAGE_QUOTA_UNITS)
            with translate_errors(), self.save_refreshed_tokens():
                messages = self.execute_batch(requests_by_id)
            yield from filter(None, messages)

    def close(self) -> None:
        self.session.close()

    def execute_request(
        self, request: HttpRequest, *, expired_status: HTTPStatus | None = None
    ) -> dict[str, Any]:
        with translate_errors(), self.save_refreshed_tokens():
            response = execute_with_backoff(request, missing_status=expired_status)
        if response is None:
            raise CursorExpiredError(f"{request.methodId} returned status={expired_status}")
        return response

    def execute_batch(self, requests_by_id: dict[str, HttpRequest]) -> list[dict[str, Any] | None]:
        """A batch has no backoff, so each request that fails in it is repeated alone."""
        responses: dict[str, dict[str, Any] | None] = {}
        batch = self.service.new_batch_http_request(
            lambda request_id, response, error: responses.update({request_id: response})
        )
        for request_id, request in requests_by_id.items():
            batch.add(request, request_id=request_id)
        with suppress(HttpError):
            batch.execute()
        return [
            responses.get(request_id)
            or execute_with_backoff(request, missing_status=HTTPStatus.NOT_FOUND)
            for request_id, request in requests_by_id.items()
        ]

    @contextmanager
    def save_refreshed_tokens(self) -> Iterator[None]:
        previous_token = self.credentials.token
        try:
            yield
        finally:
            if self.credentials.token != previous_token:
                self.account.save_secret(google.serialize_credentials(self.credentials))


def execute_with_backoff(
    request: HttpRequest, *, missing_status: HTTPStatus | None
) -> dict[str, Any] | None:
    """Return None for `missing_status`. googleapiclient retries 429, 5xx and rate-limit 403s."""
    try:
        return request.execute(num_retries=RETRY_COUNT)
    except HttpError as error:
        if error.status_code == missing_status:
            return None
        raise


@contextmanager
def translate_errors() -> Iterator[None]:
    try:
        yield
    except RefreshError as error:
        if "invalid_grant" in str(error):
            raise CredentialRefusedError("Google signed Flipcrate out of this inbox.") from error
        raise MailboxUnavailableError(UNAVAILABLE_MESSAGE) from error
    except HttpError as error:
        messages = (text for reason, text in MESSAGES_BY_REASON.items() if reason in error.content)
        raise MailboxUnavailableError(next(messages, UNAVAILABLE_MESSAGE)) from error
    except (requests.RequestException, TransportError) as error:
        raise MailboxUnavailableError(UNAVAILABLE_MESSAGE) from error
