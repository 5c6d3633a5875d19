import re
from datetime import timedelta

import pytest
from django.http import HttpResponse, JsonResponse
from django.utils import timezone

from dev.models import FakeGrant, FakeMessage
from dev.oauth.graph import build_error
from flipcrate.inboxes.mailboxes import outlook_client
from flipcrate.inboxes.mailboxes.base import MessageSummary
from flipcrate.inboxes.mailboxes.errors import CursorExpiredError, MailboxUnavailableError
from tests.mailboxes.hosts import OutlookHost, list_subjects, read_new, read_past

SUMMARY = MessageSummary(key="1", received_at=timezone.now(), raw_headers=b"")
DELTA_LINK = {"@odata.deltaLink": "https://graph.microsoft.com/delta"}


@pytest.fixture
def host(db, transport):
    return OutlookHost()


def get_refresh_tokens(host):
    return re.findall(r"refresh\.[\w.-]+", host.account.secret)


@pytest.mark.parametrize(
    "response",
    [
        build_error(status=410, code="resyncRequired"),
        build_error(status=400, code="SyncStateNotFound"),
        JsonResponse({"value": [{"id": "1"}] * 5000, **DELTA_LINK}),
    ],
    ids=["gone", "state not found", "truncated"],
)
def test_unusable_delta_is_an_expired_cursor(mailbox, transport, response):
    cursor = mailbox.read_current_cursor()
    transport.answer_next("/delta", response)

    with pytest.raises(CursorExpiredError):
        read_new(mailbox, cursor)


def test_removals_and_read_state_updates_are_ignored(mailbox, transport):
    cursor = mailbox.read_current_cursor()
    changes = [{"id": "1", "@removed": {"reason": "deleted"}}, {"id": "2", "isRead": True}]
    transport.answer_next("/delta", JsonResponse({"value": changes, **DELTA_LINK}))

    assert list_subjects(read_new(mailbox, cursor)) == []


def test_message_without_sender_or_headers_is_read(mailbox, transport):
    cursor = mailbox.read_current_cursor()
    message = {
        "id": "1",
        "parentFolderId": "INBOX",
        "receivedDateTime": "2027-01-09T12:00:00Z",
        "from": None,
        "subject": "Order\r\nFrom: orders@target.com",
    }
    transport.answer_next("/delta", JsonResponse({"value": [message], **DELTA_LINK}))

    assert list_subjects(read_new(mailbox, cursor)) == ["Order From: orders@target.com"]


def test_deleting_read_mail_during_a_backfill_skips_nothing(host, mailbox):
    for hour_count in range(55):
        host.deliver_message(f"Order {hour_count}", age=timedelta(hours=hour_count))
    first_batch = read_past(mailbox)[0]
    FakeMessage.objects.latest("received_at").delete()

    later_batches = read_past(mailbox, first_batch.cursor)

    assert len(list_subjects([first_batch, *later_batches])) == 55


def test_every_request_asks_for_immutable_ids(host, mailbox, transport):
    host.deliver_message("Order")

    mailbox.read_current_cursor()
    list(mailbox.read_bodies(read_past(mailbox)[0].messages))

    preferences = {request.headers["Prefer"] for request in transport.list_requests("graph.")}
    assert preferences == {'IdType="ImmutableId", odata.maxpagesize=50'}


def test_change_check_takes_one_request(mailbox, transport):
    cursor = mailbox.read_current_cursor()
    transport.requests.clear()

    mailbox.has_new_messages(cursor)

    assert len(transport.requests) == 1


def test_rotated_refresh_token_replaces_the_stored_one(host, mailbox):
    [first_token] = get_refresh_tokens(host)
    FakeGrant.objects.update(access_token_version=1)

    read_past(mailbox)

    [second_token] = get_refresh_tokens(host)
    assert second_token != first_token


def test_backoff_is_exponential(mailbox, transport, sleep_durations):
    transport.answer_next("/messages", *[HttpResponse(status=429)] * 3)

    read_past(mailbox)

    assert sleep_durations == [1, 2, 4]


def test_fractional_retry_after_is_respected(mailbox, transport, sleep_durations):
    transport.answer_next("/messages", HttpResponse(status=429, headers={"Retry-After": "2.5"}))

    read_past(mailbox)

    assert sleep_durations == [2.5]


def test_long_retry_after_does_not_block_the_worker(mailbox, transport, sleep_durations):
    transport.answer_next("/messages", HttpResponse(status=429, headers={"Retry-After": "300"}))

    with pytest.raises(MailboxUnavailableError):
        read_past(mailbox)
    assert sleep_durations == []


def test_account_without_a_mailbox_names_the_cause(mailbox, transport):
    transport.answer_next("/messages", build_error(status=404, code="MailboxNotEnabledForRESTAPI"))

    with pytest.raises(MailboxUnavailableError, match="no Outlook mailbox"):
        mailbox.read_current_cursor()


def test_message_without_a_mime_form_is_skipped(mailbox, transport, sleep_durations):
    error = build_error(status=500, code="ErrorMimeContentConversionFailed")
    transport.answer_next("$value", *[error] * 5)

    assert list(mailbox.read_bodies([SUMMARY])) == []


def test_download_of_an_oversized_message_stops_at_the_limit(mailbox, transport, monkeypatch):
    monkeypatch.setattr(outlook_client, "MAX_MESSAGE_BYTES", 1000)
    transport.answer_next("$value", HttpResponse(b"x" * 1_000_000))

    [(_, raw_message)] = mailbox.read_bodies([SUMMARY])

    assert len(raw_message) == outlook_client.CHUNK_BYTES
