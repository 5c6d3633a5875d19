"""Requests a scan as soon as mail arrives. The scheduled scan covers whatever it misses."""

import logging
import time
from collections.abc import Iterator
from contextlib import contextmanager
from threading import Event, Thread
from uuid import UUID

from django.db import DatabaseError, connection

from flipcrate.inboxes.mailboxes.backends import open_mailbox
from flipcrate.inboxes.mailboxes.base import Mailbox
from flipcrate.inboxes.mailboxes.errors import CredentialRefusedError, MailboxError
from flipcrate.inboxes.models import SCANNABLE_STATUSES, Inbox
from flipcrate.inboxes.scheduling import request_scans
from flipcrate.logs import describe_error

logger = logging.getLogger(__name__)

REFRESH_INTERVAL_SECONDS = 2
CHECK_INTERVAL_SECONDS = 60
FIRST_RETRY_SECONDS = 2
MAX_RETRY_SECONDS = 300


@contextmanager
def borrow_connection() -> Iterator[None]:
    """Return this thread's database connection to the pool, which has fewer than the threads."""
    try:
        yield
    finally:
        connection.close()


class InboxWatcher(Thread):
    def __init__(self, inbox: Inbox) -> None:
        super().__init__(name=f"inbox-{inbox.id}", daemon=True)
        self.inbox = inbox
        self.stop_event = Event()

    def run(self) -> None:
        retry_seconds = FIRST_RETRY_SECONDS
        while not self.stop_event.is_set():
            started_at = time.monotonic()
            try:
                self.watch_mailbox()
            except MailboxError as error:
                logger.warning("Cannot watch inbox_id=%s: code=%s", self.inbox.id, error.code)
            except Inbox.DoesNotExist:
                return
            except Exception as error:
                logger.error(
                    "Watcher of inbox_id=%s failed with %s", self.inbox.id, describe_error(error)
                )
            if time.monotonic() - started_at > CHECK_INTERVAL_SECONDS:
                retry_seconds = FIRST_RETRY_SECONDS
            self.stop_event.wait(retry_seconds)
            retry_seconds = min(2 * retry_seconds, MAX_RETRY_SECONDS)

    @borrow_connection()
    def watch_mailbox(self) -> None:
        self.reload_inbox()
        try:
            with open_mailbox(self.inbox) as mailbox:
                while not self.stop_event.is_set():
                    self.check_mailbox(mailbox)
                    mailbox.wait_for_messages(
                        timeout_seconds=CHECK_INTERVAL_SECONDS, stop_event=self.stop_event
                    )
        except CredentialRefusedError:
            # The scan confirms the refusal and marks the inbox revoked.
            request_scans(team_id=self.inbox.team_id, inboxes=[self.inbox])
            raise

    @borrow_connection()
    def check_mailbox(self, mailbox: Mailbox) -> None:
        self.reload_inbox()
        if not self.inbox.cursor or mailbox.has_new_messages(self.inbox.cursor):
            request_scans(team_id=self.inbox.team_id, inboxes=[self.inbox])

    @borrow_connection()
    def reload_inbox(self) -> None:
        self.inbox = Inbox.objects.select_related("credential_ref").get(id=self.inbox.id)


def watch_inboxes(stop_event: Event) -> None:
    """Keep one thread on each inbox that can be scanned, until `stop_event` is set."""
    watchers: dict[UUID, InboxWatcher] = {}
    while not stop_event.is_set():
        try:
            update_watchers(watchers=watchers, inboxes=list_watched_inboxes())
        except DatabaseError:
            logger.exception("Cannot list the inboxes to watch")
        stop_event.wait(REFRESH_INTERVAL_SECONDS)
    update_watchers(watchers=watchers, inboxes=[])


@borrow_connection()
def list_watched_inboxes() -> list[Inbox]:
    inboxes = Inbox.objects.filter(status__in=SCANNABLE_STATUSES).exclude(cursor="")
    return list(inboxes.only("credential_ref"))


def update_watchers(*, watchers: dict[UUID, InboxWatcher], inboxes: list[Inbox]) -> None:
    """`watchers` is keyed by credential, so that a reconnected inbox gets a new thread."""
    inboxes_by_credential = {inbox.credential_ref_id: inbox for inbox in inboxes}
    for credential_id in watchers.keys() - inboxes_by_credential.keys():
        watchers.pop(credential_id).stop_event.set()
    for credential_id in inboxes_by_credential.keys() - watchers.keys():
        watchers[credential_id] = InboxWatcher(inboxes_by_credential[credential_id])
        watchers[credential_id].start()
