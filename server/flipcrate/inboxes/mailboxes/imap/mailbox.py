"""The IMAP mailbox. A cursor is JSON: for each folder, its UIDVALIDITY and the last UID read."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import partial
from threading import Event

import msgspec

from flipcrate.inboxes.mailboxes.base import (
    HeaderBatch,
    Mailbox,
    MailboxAccount,
    MessageQuery,
    MessageSummary,
)
from flipcrate.inboxes.mailboxes.imap.connection import (
    close_client,
    open_client,
    translate_session_errors,
)
from flipcrate.inboxes.mailboxes.imap.folders import Folder
from flipcrate.inboxes.mailboxes.imap.messages import build_criteria, fetch_bodies, fetch_summaries
from flipcrate.inboxes.mailboxes.imap.session import FolderStatus, ImapSession

# Batches start small, so that the first order appears early, and double to save round trips.
FIRST_BATCH_SIZE = 50
MAX_BATCH_SIZE = 800
# Up to this many failed scans, a dropped connection is attributed to the network, not to a message.
MAX_TRANSIENT_FAILURE_COUNT = 2
LATEST_DATETIME = datetime.max.replace(tzinfo=UTC)


class Cursor:
    def __init__(self, text: str) -> None:
        self.positions = msgspec.json.decode(text or "{}", type=dict[str, tuple[int, int]])

    def get_uid(self, folder: Folder, status: FolderStatus) -> int | None:
        """Return None for a new folder, and for one whose UIDs the server has reassigned."""
        uid_validity, uid = self.positions.get(folder.name, (None, None))
        return uid if uid_validity == status.uid_validity else None

    def set_uid(self, folder: Folder, status: FolderStatus, uid: int) -> None:
        self.positions[folder.name] = (status.uid_validity, uid)

    def __str__(self) -> str:
        return msgspec.json.encode(self.positions).decode()


@dataclass(kw_only=True)
class FolderBacklog:
    folder: Folder
    status: FolderStatus
    # The past messages still to read, ascending.
    uids: list[int]
    read_back_to: datetime = LATEST_DATETIME


class ImapMailbox(Mailbox):
    def __init__(self, account: MailboxAccount) -> None:
        self.address = account.address
        is_stuck = account.failure_count > MAX_TRANSIENT_FAILURE_COUNT
        self.session = ImapSession(
            open_client(account), reopen_client=partial(open_client, account) if is_stuck else None
        )
        self.watched_status: FolderStatus | None = None

    @translate_session_errors()
    def read_current_cursor(self) -> str:
        position = Cursor("")
        for folder, status in self.examine_folders():
            position.set_uid(folder, status, status.last_uid)
        return str(position)

    def read_new_headers(self, *, cursor: str, since: datetime) -> Iterator[HeaderBatch]:
        position = Cursor(cursor)
        with translate_session_errors():
            for folder, status in self.examine_folders():
                if position.get_uid(folder, status) != status.last_uid:
                    yield from self.read_new_in_folder(
                        folder, status, position=position, since=since
                    )

    def read_new_in_folder(
        self, folder: Folder, status: FolderStatus, *, position: Cursor, since: datetime
    ) -> Iterator[HeaderBatch]:
        criteria = build_criteria(
            query=MessageQuery(since=since), folder=folder, own_address=self.address
        )
        after_uid = position.get_uid(folder, status) or 0
        uids = self.session.search_uids(status=status, criteria=criteria, after_uid=after_uid)
        for batch_size in self.generate_batch_sizes():
            batch_uids, uids = uids[:batch_size], uids[batch_size:]
            messages = fetch_summaries(session=self.session, folder=folder, uids=batch_uids)
            position.set_uid(folder, status, batch_uids[-1] if uids else status.last_uid)
            yield HeaderBatch(messages=messages, cursor=str(position), remaining_count=len(uids))
            if not uids:
                return

    def read_past_headers(self, *, query: MessageQuery, cursor: str) -> Iterator[HeaderBatch]:
        position = Cursor(cursor)
        with translate_session_errors():
            backlogs = list(self.search_folders(query=query, position=position))
            batch_sizes = self.generate_batch_sizes()
            while backlogs := [backlog for backlog in backlogs if backlog.uids]:
                newest = max(backlogs, key=lambda backlog: backlog.read_back_to)
                batch_size = next(batch_sizes)
                newest.uids, uids = newest.uids[:-batch_size], newest.uids[-batch_size:]
                messages = fetch_summaries(session=self.session, folder=newest.folder, uids=uids)
                if messages:
                    newest.read_back_to = messages[-1].received_at
                position.set_uid(newest.folder, newest.status, uids[0])
                remaining_count = sum(len(backlog.uids) for backlog in backlogs)
                yield HeaderBatch(
                    messages=messages, cursor=str(position), remaining_count=remaining_count
                )

    def search_folders(self, *, query: MessageQuery, position: Cursor) -> Iterator[FolderBacklog]:
        for folder, status in self.examine_folders():
            criteria = build_criteria(query=query, folder=folder, own_address=self.address)
            uids = self.session.search_uids(status=status, criteria=criteria)
            before_uid = position.get_uid(folder, status) or status.last_uid + 1
            yield FolderBacklog(
                folder=folder, status=status, uids=[uid for uid in uids if uid < before_uid]
            )

    def read_bodies(
        self, messages: Sequence[MessageSummary]
    ) -> Iterator[tuple[MessageSummary, bytes]]:
        with translate_session_errors():
            yield from fetch_bodies(session=self.session, messages=messages)

    @translate_session_errors()
    def has_new_messages(self, cursor: str) -> bool:
        position = Cursor(cursor)
        return any(
            position.get_uid(folder, status) != status.last_uid
            for folder, status in self.examine_folders()
        )

    @translate_session_errors()
    def wait_for_messages(self, *, timeout_seconds: float, stop_event: Event) -> None:
        if not self.session.client.has_capability("IDLE"):
            super().wait_for_messages(timeout_seconds=timeout_seconds, stop_event=stop_event)
            return
        folder_name = self.session.list_folders()[0].name
        # IDLE would not announce mail that has arrived since the previous wait.
        if self.session.examine_folder(folder_name) == self.watched_status:
            self.session.wait_for_arrival(timeout_seconds=timeout_seconds, stop_event=stop_event)
        self.watched_status = self.session.examine_folder(folder_name)

    def close(self) -> None:
        close_client(self.session.client)

    def examine_folders(self) -> Iterator[tuple[Folder, FolderStatus]]:
        for folder in self.session.list_folders():
            if status := self.session.examine_folder(folder.name):
                yield folder, status

    def generate_batch_sizes(self) -> Iterator[int]:
        max_size = min(MAX_BATCH_SIZE, self.session.get_message_limit())
        batch_size = FIRST_BATCH_SIZE
        while True:
            batch_size = min(batch_size, max_size)
            yield batch_size
            batch_size *= 2
