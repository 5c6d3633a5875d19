"""Token and failure handling that Gmail and Outlook have in common."""

from datetime import timedelta

import pytest
import requests
from django.http import HttpResponse, JsonResponse
from django.utils import timezone

from dev.models import FakeGrant, FakeMessage
from dev.oauth.routing import RefusedRequestError, handle_request
from flipcrate.inboxes.mailboxes.errors import MailboxUnavailableError
from tests.mailboxes.hosts import GmailHost, OutlookHost, list_subjects, list_summaries, read_past


@pytest.fixture(params=[GmailHost, OutlookHost])
def host(request, db, transport):
    oauth_host = request.param()
    oauth_host.deliver_message("Order")
    transport.requests.clear()
    return oauth_host


def test_expired_access_token_is_refreshed_and_saved(host, transport, time_machine):
    time_machine.move_to(timezone.now() + timedelta(hours=2))
    read_past(host.open_mailbox())

    assert list_subjects(read_past(host.open_mailbox())) == ["Order"]
    assert len(transport.list_requests("/token")) == 1


def test_rejected_access_token_is_refreshed(mailbox):
    FakeGrant.objects.update(access_token_version=1)

    assert list_subjects(read_past(mailbox)) == ["Order"]


def test_second_401_is_an_error_and_not_a_revocation(mailbox, transport):
    transport.answer_next("/me/messages", *[HttpResponse(status=401)] * 2)

    with pytest.raises(MailboxUnavailableError):
        read_past(mailbox)


def test_invalid_client_secret_is_an_error_and_not_a_revocation(mailbox, transport):
    FakeGrant.objects.update(access_token_version=1)
    transport.answer_next("/token", JsonResponse({"error": "invalid_client"}, status=401))

    with pytest.raises(MailboxUnavailableError):
        read_past(mailbox)


def test_stored_tokens_omit_the_client_secret(host, settings):
    assert settings.GOOGLE_CLIENT_SECRET not in host.account.secret
    assert settings.MICROSOFT_CLIENT_SECRET not in host.account.secret


@pytest.mark.parametrize("status", [429, 503])
def test_transient_status_is_retried_after_a_delay(mailbox, transport, sleep_durations, status):
    transport.answer_next("/me/messages", *[HttpResponse(status=status)] * 2)

    assert list_subjects(read_past(mailbox)) == ["Order"]
    assert len(sleep_durations) == 2


@pytest.mark.usefixtures("sleep_durations")
@pytest.mark.parametrize("outcome", [HttpResponse(status=503), requests.Timeout()])
def test_lasting_failure_is_unavailable(mailbox, transport, outcome):
    transport.answer_next("/me/messages", *[outcome] * 10)

    with pytest.raises(MailboxUnavailableError, match="isn’t answering"):
        read_past(mailbox)


def test_deleted_message_has_no_body(mailbox):
    summaries = list_summaries(read_past(mailbox))
    FakeMessage.objects.all().delete()

    assert list(mailbox.read_bodies(summaries)) == []


@pytest.mark.parametrize(
    ("method", "url"),
    [
        ("POST", "https://gmail.googleapis.com/gmail/v1/users/me/messages/1/modify"),
        ("DELETE", "https://gmail.googleapis.com/gmail/v1/users/me/messages/1"),
        ("PATCH", "https://graph.microsoft.com/v1.0/me/messages/1"),
        ("POST", "https://graph.microsoft.com/v1.0/me/messages"),
    ],
)
def test_fake_transport_refuses_mail_writes(method, url):
    with pytest.raises(RefusedRequestError):
        handle_request(method=method, url=url, headers={}, body="")
