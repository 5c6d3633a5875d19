"""Reads one open mailbox into the database: new mail first, then past mail."""

import time
from collections.abc import Iterator
from contextlib import contextmanager

from django.utils import timezone

from flipcrate.inboxes.mailboxes.base import MAX_MESSAGE_BYTES, HeaderBatch, Mailbox, MessageQuery
from flipcrate.inboxes.mailboxes.errors import CursorExpiredError
from flipcrate.inboxes.models import Backfill, Inbox, InboxStatus, ReadError, ScanState
from flipcrate.inboxes.scanning.leases import Lease
from flipcrate.inboxes.scanning.messages import (
    ScannedEmail,
    build_unread_email,
    parse_message,
    select_candidates,
)
from flipcrate.inboxes.scanning.senders import add_sender_backfills, get_learned_senders
from flipcrate.inboxes.scanning.storage import store_emails

# Bounds how long a scan holds the team lock, for which edits and other scans wait.
EMAILS_PER_TRANSACTION = 50


class Scanner:
    """Each read stops after the first batch that ends past `deadline`, a `time.monotonic` value."""

    def __init__(self, *, lease: Lease, mailbox: Mailbox, deadline: float) -> None:
        self.lease = lease
        self.mailbox = mailbox
        self.deadline = deadline
        self.learned_senders = get_learned_senders(lease.inbox.team_id)
        self.scan_states = ScanState.objects.filter(inbox=lease.inbox)

    def read_new_mail(self) -> None:
        self.scan_states.update(is_requested=False)
        started_at = timezone.now()
        for batch in self.read_new_batches():
            with self.commit_batch(batch) as inbox:
                inbox.update_fields(cursor=batch.cursor)
            if batch.messages and self.is_past_deadline():
                self.scan_states.update(is_requested=True)
                return
        with self.lease.lock_inbox() as inbox:
            inbox.update_fields(status=InboxStatus.ACTIVE, last_error="", last_scan_at=started_at)

    def read_new_batches(self) -> Iterator[HeaderBatch]:
        """Without a usable cursor, start from now and leave earlier mail to a backfill."""
        with self.lease.lock_inbox() as inbox:
            cursor, since = inbox.cursor, inbox.scanned_since
        try:
            if cursor:
                yield from self.mailbox.read_new_headers(cursor=cursor, since=since)
                return
        except CursorExpiredError:
            with self.lease.lock_inbox() as inbox:
                inbox.discard_cursor()
        yield HeaderBatch(messages=[], cursor=self.mailbox.read_current_cursor())

    def read_past_mail(self) -> None:
        while backfill := self.lease.inbox.backfills.order_by("id").first():
            try:
                self.read_backfill(backfill)
            except CursorExpiredError:
                if not backfill.cursor:
                    raise
                Backfill.objects.filter(id=backfill.id).update(cursor="")
            if self.is_past_deadline():
                return

    def read_backfill(self, backfill: Backfill) -> None:
        query = MessageQuery(since=backfill.since, before=backfill.before, senders=backfill.senders)
        for batch in self.mailbox.read_past_headers(query=query, cursor=backfill.cursor):
            with self.commit_batch(batch) as inbox:
                Backfill.objects.filter(id=backfill.id).update(cursor=batch.cursor)
                read_count = inbox.scan_read_count + len(batch.messages)
                inbox.update_fields(
                    is_scanning=inbox.is_scanning or not backfill.senders,
                    scan_read_count=read_count,
                    scan_total_count=read_count + batch.remaining_count,
                )
            if self.is_past_deadline():
                return
            if self.scan_states.filter(is_requested=True).exists():
                self.read_new_mail()
        with self.lease.lock_inbox():
            backfill.delete()

    def learn_senders(self) -> None:
        learned_senders = get_learned_senders(self.lease.inbox.team_id)
        with self.lease.lock_inbox() as inbox:
            add_sender_backfills(inbox=inbox, learned_senders=learned_senders)

    @contextmanager
    def commit_batch(self, batch: HeaderBatch) -> Iterator[Inbox]:
        """Store the emails of `batch`, and yield inside the last transaction to save its cursor."""
        emails = []
        for email in self.read_emails(batch):
            emails.append(email)
            if len(emails) == EMAILS_PER_TRANSACTION:
                with self.lease.lock_inbox() as inbox:
                    store_emails(inbox=inbox, emails=emails)
                emails = []
        with self.lease.lock_inbox() as inbox:
            store_emails(inbox=inbox, emails=emails)
            yield inbox

    def read_emails(self, batch: HeaderBatch) -> Iterator[ScannedEmail]:
        candidates = select_candidates(
            inbox=self.lease.inbox, messages=batch.messages, learned_senders=self.learned_senders
        )
        messages = [message for message in candidates if message.byte_count <= MAX_MESSAGE_BYTES]
        unread_candidates = dict(candidates)
        for message, raw_message in self.mailbox.read_bodies(messages):
            self.lease.renew_if_due()
            unread_candidates.pop(message, None)
            yield parse_message(
                message=message, headers=candidates[message], raw_message=raw_message
            )
        for message, headers in unread_candidates.items():
            is_too_large = message.byte_count > MAX_MESSAGE_BYTES
            error = ReadError.TOO_LARGE if is_too_large else ReadError.UNAVAILABLE
            yield build_unread_email(message=message, headers=headers, error=error)

    def is_past_deadline(self) -> bool:
        return time.monotonic() >= self.deadline
