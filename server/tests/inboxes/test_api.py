import pytest

from dev.models import MailboxFault
from flipcrate.inboxes.credentials import decrypt_secret
from flipcrate.inboxes.models import InboxStatus
from tests.client import create_client, pull_rows
from tests.factories.inboxes import InboxFactory
from tests.mail import (
    ADDRESS,
    IMAP_FORM,
    add_fake_messages,
    build_message,
    link_account,
    list_order_indexes,
    scan_inbox,
    subtract_days,
)

# Tasks start after a real commit.
pytestmark = pytest.mark.django_db(transaction=True)

INBOX_ROUTES = [("post", "/scan"), ("post", "/pause"), ("post", "/resume"), ("delete", "")]


@pytest.fixture
def client(owner):
    return create_client(owner)


@pytest.fixture
def inbox(team):
    add_fake_messages(build_message(0))
    return scan_inbox(link_account(team))


def test_link_answers_with_the_inbox_and_scans_it(team, client):
    add_fake_messages(build_message())

    response = client.post("/inboxes", IMAP_FORM)

    assert response.status_code == 201
    assert (response.json()["status"], response.json()["isScanning"]) == ("connecting", True)
    assert list_order_indexes(team) == [0]


def test_failed_connection_test_stores_nothing(team, client):
    response = client.post("/inboxes", {**IMAP_FORM, "password": "wrong"})

    assert response.json()["code"] == "credential_refused"
    assert (team.inboxes.count(), team.credentials.count()) == (0, 0)


@pytest.mark.parametrize(
    "typed_host",
    [
        " IMAP.Example.com ",
        "imaps://imap.example.com/",
        "imap.example.com:993",
        "imap. example.com.",
    ],
)
def test_host_is_normalized(client, typed_host):
    response = client.post("/inboxes", {**IMAP_FORM, "imapHost": typed_host})

    assert response.json()["imapHost"] == "imap.example.com"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("provider", "outlook"),
        ("imapHost", "imap..example.com"),
        ("imapHost", "imap,example.com"),
        ("imapHost", "https://"),
        ("imapHost", "jordan@imap.example.com"),
        ("imapPort", 70000),
        ("address", "jordan\r\nA1 DELETE INBOX"),
        ("password", "secret\r\nA1 DELETE INBOX"),
        ("password", "  "),
    ],
)
def test_invalid_input_names_its_field(client, field, value):
    response = client.post("/inboxes", {**IMAP_FORM, field: value})

    assert (response.json()["code"], list(response.json()["fields"])) == ("invalid", [field])


def test_linking_again_reconnects_a_revoked_inbox(team, client, inbox):
    fault = MailboxFault.objects.create(address=ADDRESS, kind="refused")
    scan_inbox(inbox)
    fault.delete()
    add_fake_messages(build_message(1))

    client.post("/inboxes", {**IMAP_FORM, "address": " Jordan@Example.com", "password": "new"})

    assert team.inboxes.get() == inbox
    assert team.inboxes.get().status == InboxStatus.ACTIVE
    assert decrypt_secret(team.credentials.get().ciphertext) == "new"
    assert list_order_indexes(team) == [0, 1]


def test_reconnecting_to_another_server_loses_no_mail(team, inbox, imap_user, dovecot):
    user = dovecot.create_user(ADDRESS)
    user.append_message(build_message(1))

    assert link_account(team, user.account) == inbox
    assert list_order_indexes(team) == [0, 1]


def test_user_name_on_another_host_is_another_inbox(team, client):
    InboxFactory(team=team, address="orders", imap_host="mail.test")

    client.post("/inboxes", {**IMAP_FORM, "address": "orders"})

    assert team.inboxes.count() == 2


def test_scan_since_reads_older_mail(team, client, inbox):
    add_fake_messages(build_message(1), received_at=subtract_days(200))
    since = subtract_days(365).date().isoformat()

    response = client.post(f"/inboxes/{inbox.id}/scan", {"since": since})

    assert response.json()["scannedSince"].startswith(since)
    assert list_order_indexes(team) == [0, 1]


@pytest.mark.parametrize("since", ["0001-01-01", "2999-01-01"])
def test_scan_refuses_an_impossible_start_date(client, inbox, since):
    response = client.post(f"/inboxes/{inbox.id}/scan", {"since": since})

    assert list(response.json()["fields"]) == ["since"]


@pytest.mark.parametrize("status", ["paused", "revoked"])
def test_scan_says_why_an_inbox_cannot_be_scanned(team, client, status):
    response = client.post(f"/inboxes/{InboxFactory(team=team, status=status).id}/scan")

    assert response.json()["code"] == f"inbox_{status}"


def test_scan_all_skips_paused_inboxes(team, client, inbox):
    paused_inbox = scan_inbox(InboxFactory(team=team))
    client.post(f"/inboxes/{paused_inbox.id}/pause")
    add_fake_messages(build_message(1))
    add_fake_messages(build_message(2), address=paused_inbox.address)

    client.post("/inboxes/scan")

    assert list_order_indexes(team) == [0, 1]


def test_removal_keeps_orders_by_default(team, client, inbox):
    client.delete(f"/inboxes/{inbox.id}")

    assert (team.inboxes.count(), team.credentials.count()) == (0, 0)
    assert team.orders.get().source_emails.count() == 1


def test_removal_can_delete_orders(team, client, inbox):
    client.delete(f"/inboxes/{inbox.id}?deleteOrders=true")

    assert (team.orders.count(), team.source_emails.count()) == (0, 0)


@pytest.mark.parametrize("delete_orders", ["true", "false"])
def test_linking_a_removed_inbox_again_yields_each_order_once(team, client, inbox, delete_orders):
    client.delete(f"/inboxes/{inbox.id}?deleteOrders={delete_orders}")

    new_inbox = link_account(team)

    assert team.source_emails.get().inbox == new_inbox
    assert team.orders.get().inbox == new_inbox


def test_helper_reads_inboxes_without_secrets(helper, packer, inbox):
    [row] = pull_rows(helper, "inboxes")

    assert row["address"] == ADDRESS
    assert not {"credentialRef", "credentialRefId", "cursor"} & row.keys()
    assert pull_rows(packer, "inboxes") == []


@pytest.mark.parametrize(("method", "suffix"), INBOX_ROUTES)
def test_helper_cannot_manage_an_inbox(team, helper, method, suffix):
    send_request = getattr(create_client(helper), method)

    assert send_request(f"/inboxes/{InboxFactory(team=team).id}{suffix}").status_code == 403


@pytest.mark.parametrize(("method", "suffix"), INBOX_ROUTES)
def test_another_teams_inbox_is_not_found(client, other_team, method, suffix):
    send_request = getattr(client, method)

    assert send_request(f"/inboxes/{InboxFactory(team=other_team).id}{suffix}").status_code == 404
