"""Server refusals that Dovecot cannot be made to send."""

from unittest.mock import create_autospec

import pytest
from imapclient import IMAPClient
from imapclient.exceptions import IMAPClientError

from flipcrate.inboxes.mailboxes.imap.session import FolderStatus, ImapSession


@pytest.fixture
def client():
    client = create_autospec(IMAPClient, instance=True, host="mail.test")
    client.select_folder.return_value = {b"UIDVALIDITY": 1, b"UIDNEXT": 10, b"EXISTS": 9}
    return client


def fetch_with_refusals(client, refused_uids, reason):
    def fetch_messages(uids, items):
        if set(uids) & set(refused_uids):
            raise IMAPClientError(reason)
        return {uid: {} for uid in uids}

    client.fetch.side_effect = fetch_messages
    return list(
        ImapSession(client).fetch_messages(folder_name="INBOX", uids=[1, 2, 3, 4], items=[])
    )


def test_damaged_message_is_skipped(client):
    assert fetch_with_refusals(client, [2], "Some messages could not be FETCHed") == [1, 3, 4]


@pytest.mark.parametrize(
    ("refused_uids", "reason"), [([2], "[UNAVAILABLE] Failed"), ([1, 2, 3, 4], "Failed")]
)
def test_failing_server_skips_nothing(client, refused_uids, reason):
    with pytest.raises(IMAPClientError, match="Failed"):
        fetch_with_refusals(client, refused_uids, reason)


def test_forbidden_folder_is_skipped(client):
    client.select_folder.side_effect = IMAPClientError("[NOPERM] Access denied")

    assert ImapSession(client).examine_folder("Shared") is None


def test_search_windows_stay_within_the_message_limit(client):
    client.capabilities.return_value = (b"IMAP4REV1", b"MESSAGELIMIT=1000")
    status = FolderStatus(uid_validity=1, last_uid=900_000, message_count=2500)

    ImapSession(client).search_uids(status=status, criteria=[])

    windows = [call.args[0][0] for call in client.search.call_args_list]
    assert windows == ["1501:2500", "501:1500", "1:500"]
