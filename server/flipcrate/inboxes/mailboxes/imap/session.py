"""The IMAP commands of a scan. Only EXAMINE and BODY.PEEK touch mail, so no flag ever changes."""

import logging
import time
from collections.abc import Callable, Sequence
from threading import Event
from typing import Any, NamedTuple

from imapclient import IMAPClient
from imapclient.exceptions import IMAPClientAbortError, IMAPClientError

from flipcrate.inboxes.mailboxes.imap.connection import close_client, is_temporary_error
from flipcrate.inboxes.mailboxes.imap.folders import INBOX, Folder, select_folders

logger = logging.getLogger(__name__)

# Keeps a SEARCH response below imaplib's line limit on a server without MESSAGELIMIT.
DEFAULT_MESSAGE_LIMIT = 50_000
# More refused messages than this in one FETCH mean a failing server, not damaged messages.
MAX_SKIPPED_MESSAGE_COUNT = 3
FETCH_ATTEMPT_COUNT = 2
STOP_CHECK_SECONDS = 1

FetchedItems = dict[bytes, Any]


class FolderStatus(NamedTuple):
    uid_validity: int
    last_uid: int
    message_count: int


class ImapSession:
    """With `reopen_client`, a message on which the server disconnects counts as damaged."""

    def __init__(
        self, client: IMAPClient, *, reopen_client: Callable[[], IMAPClient] | None = None
    ) -> None:
        self.client = client
        self.reopen_client = reopen_client
        self.examined_name = ""
        self.uid_validities: dict[str, int] = {}

    def get_message_limit(self) -> int:
        """Return how many messages one command may cover. Beyond it, results are partial."""
        for capability in self.client.capabilities():
            name, _, value = capability.partition(b"=")
            if name == b"MESSAGELIMIT":
                return int(value)
        return DEFAULT_MESSAGE_LIMIT

    def list_folders(self) -> list[Folder]:
        has_labels = self.client.has_capability("X-GM-EXT-1")
        return select_folders(self.client.list_folders(), has_labels=has_labels)

    def examine_folder(self, name: str) -> FolderStatus | None:
        """Open a folder read-only. Return None if it is gone or the account may not read it."""
        self.examined_name = ""
        try:
            response = self.client.select_folder(name, readonly=True)
        except IMAPClientError as error:
            if is_temporary_error(error) or name.upper() == INBOX:
                raise
            return None
        self.examined_name = name
        uid_validity = response[b"UIDVALIDITY"]
        if self.uid_validities.setdefault(name, uid_validity) != uid_validity:
            raise IMAPClientAbortError("UIDVALIDITY changed during the session")
        next_uid = response.get(b"UIDNEXT") or self.client.folder_status(name)[b"UIDNEXT"]
        return FolderStatus(uid_validity, last_uid=next_uid - 1, message_count=response[b"EXISTS"])

    def search_uids(
        self, *, status: FolderStatus, criteria: list[Any], after_uid: int = 0
    ) -> list[int]:
        """Return the matching UIDs above `after_uid` in the examined folder, ascending."""
        limit = self.get_message_limit()
        first_number = max(1, status.message_count - (status.last_uid - after_uid) + 1)
        uids = set()
        # Windows of sequence numbers, because UIDs can be sparse. They descend, because a
        # concurrent deletion only lowers a message's number.
        for end_number in range(status.message_count, first_number - 1, -limit):
            start_number = max(first_number, end_number - limit + 1)
            uids.update(self.client.search([f"{start_number}:{end_number}", *criteria]))
        return sorted(uid for uid in uids if uid > after_uid)

    def fetch_messages(
        self, *, folder_name: str, uids: Sequence[int], items: list[str]
    ) -> dict[int, FetchedItems]:
        """Return `items` by UID, without the messages that are gone or damaged."""
        if self.examined_name != folder_name and not self.examine_folder(folder_name):
            return {}
        try:
            return self.send_fetch(uids=uids, items=items)
        except IMAPClientError as error:
            if is_temporary_error(error):
                raise
        return self.fetch_individually(uids=uids, items=items)

    def fetch_individually(
        self, *, uids: Sequence[int], items: list[str]
    ) -> dict[int, FetchedItems]:
        messages = {}
        skipped_count = 0
        for uid in uids:
            try:
                messages.update(self.send_fetch(uids=[uid], items=items))
            except IMAPClientError as error:
                skipped_count += 1
                if is_temporary_error(error) or skipped_count > MAX_SKIPPED_MESSAGE_COUNT:
                    raise
                logger.warning("IMAP server %s refused to return uid=%d", self.client.host, uid)
        return messages

    def send_fetch(self, *, uids: Sequence[int], items: list[str]) -> dict[int, FetchedItems]:
        """With `reopen_client`, report a FETCH that ends every connection as refused."""
        for _ in range(FETCH_ATTEMPT_COUNT):
            try:
                return self.client.fetch(uids, items)
            except (IMAPClientAbortError, ConnectionError):
                if self.reopen_client is None:
                    raise
                self.replace_client(self.reopen_client())
        raise IMAPClientError(f"FETCH ended the connection {FETCH_ATTEMPT_COUNT} times")

    def replace_client(self, client: IMAPClient) -> None:
        close_client(self.client)
        self.client = client
        self.examine_folder(self.examined_name)

    def wait_for_arrival(self, *, timeout_seconds: float, stop_event: Event) -> None:
        """Hold IDLE until the examined folder grows, the timeout passes or `stop_event` is set."""
        deadline = time.monotonic() + timeout_seconds
        self.client.idle()
        while time.monotonic() < deadline and not stop_event.is_set():
            responses = self.client.idle_check(timeout=STOP_CHECK_SECONDS)
            if any(b"EXISTS" in response for response in responses):
                break
        self.client.idle_done()
