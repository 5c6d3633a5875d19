import pytest
from django.http import HttpResponse, JsonResponse

from dev.models import FakeMessage
from dev.oauth.gmail import build_error
from flipcrate.inboxes.mailboxes.errors import CursorExpiredError, MailboxUnavailableError
from flipcrate.inboxes.mailboxes.gmail import is_received_mail
from flipcrate.inboxes.mailboxes.gmail_client import QuotaLimiter
from tests.mailboxes.hosts import GmailHost, list_subjects, read_new, read_past


@pytest.fixture
def host(db, transport):
    gmail_host = GmailHost()
    gmail_host.deliver_message("Order")
    return gmail_host


def test_expired_history_id_is_reported(mailbox, transport):
    transport.answer_next("/history", build_error(status=404, reason="notFound"))

    with pytest.raises(CursorExpiredError):
        read_new(mailbox, "1")


def test_expired_history_id_counts_as_a_change(mailbox, transport):
    transport.answer_next("/history", build_error(status=404, reason="notFound"))

    assert mailbox.has_new_messages(mailbox.read_current_cursor())


def test_stale_page_token_is_an_expired_cursor(mailbox, transport):
    transport.answer_next("pageToken", build_error(status=400, reason="invalidArgument"))

    with pytest.raises(CursorExpiredError):
        read_past(mailbox, '{"page_token": "50", "remaining_count": 1}')


@pytest.mark.parametrize(("label", "expected_subjects"), [("TRASH", ["Order"]), ("UNREAD", [])])
def test_only_a_restoring_label_change_is_new_mail(mailbox, transport, label, expected_subjects):
    change = {"message": {"id": str(FakeMessage.objects.get().id)}, "labelIds": [label]}
    page = {"history": [{"id": "2", "labelsRemoved": [change]}], "historyId": "2"}
    transport.answer_next("/history", JsonResponse(page))

    assert list_subjects(read_new(mailbox, "1")) == expected_subjects


def test_mail_forwarded_to_oneself_is_received_mail():
    assert is_received_mail({"labelIds": ["SENT", "INBOX"]})


def test_headers_are_fetched_in_one_batch_request(host, mailbox, transport):
    host.deliver_message("Second order")

    read_past(mailbox)

    assert len(transport.list_requests("/batch")) == 1
    assert transport.list_requests("format=metadata") == []


def test_failed_batch_loses_no_message(mailbox, transport):
    transport.answer_next("/batch", HttpResponse(status=503))

    assert list_subjects(read_past(mailbox)) == ["Order"]


@pytest.mark.usefixtures("sleep_durations")
@pytest.mark.parametrize("reason", ["rateLimitExceeded", "userRateLimitExceeded"])
def test_rate_limit_is_retried(mailbox, transport, reason):
    transport.answer_next("/messages", build_error(status=403, reason=reason))

    assert list_subjects(read_past(mailbox)) == ["Order"]


@pytest.mark.parametrize(
    ("reason", "expected_text"),
    [("dailyLimitExceeded", "daily reading limit"), ("domainPolicy", "administrator")],
)
def test_other_403_names_its_cause(mailbox, transport, reason, expected_text):
    transport.answer_next("/messages", build_error(status=403, reason=reason))

    with pytest.raises(MailboxUnavailableError, match=expected_text):
        read_past(mailbox)


def test_quota_limiter_spreads_5000_of_6000_units_over_a_minute(monkeypatch, sleep_durations):
    monkeypatch.setattr("time.monotonic", lambda: sum(sleep_durations))
    limiter = QuotaLimiter(units_per_minute=6000)

    for _ in range(5):
        limiter.acquire_units(1000)

    assert sleep_durations == [20, 20, 20]
