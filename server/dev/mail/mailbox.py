"""A mailbox that serves the FakeMessage rows of its address. A cursor is a row ID."""

from collections.abc import Iterator, Sequence
from datetime import datetime

from django.db.models import Q

from dev.models import FakeMessage, MailboxFault
from dev.models.mailbox_fault import FaultKind
from flipcrate.inboxes.mailboxes.base import (
    HeaderBatch,
    Mailbox,
    MailboxAccount,
    MessageQuery,
    MessageSummary,
)
from flipcrate.inboxes.mailboxes.errors import CredentialRefusedError, MailboxUnavailableError
from flipcrate.inboxes.mailboxes.imap.connection import REFUSED_PASSWORD_MESSAGE, TIMEOUT_MESSAGE
from flipcrate.inboxes.mailboxes.imap.mailbox import ImapMailbox

FAKE_IMAP_HOST = "imap.example.com"
REFUSED_PASSWORD = "wrong"
BATCH_SIZE = 50


def open_imap_mailbox(account: MailboxAccount) -> Mailbox:
    return FakeMailbox(account) if account.imap_host == FAKE_IMAP_HOST else ImapMailbox(account)


class FakeMailbox(Mailbox):
    def __init__(self, account: MailboxAccount) -> None:
        faults = MailboxFault.objects.filter(address=account.address)
        if faults.filter(kind=FaultKind.UNREACHABLE).exists():
            raise MailboxUnavailableError(
                TIMEOUT_MESSAGE, code="connection_timeout", field="imap_host"
            )
        if account.secret == REFUSED_PASSWORD or faults.filter(kind=FaultKind.REFUSED).exists():
            raise CredentialRefusedError(REFUSED_PASSWORD_MESSAGE)
        self.rows = FakeMessage.objects.filter(address=account.address)

    def read_current_cursor(self) -> str:
        return str(self.rows.order_by("id").values_list("id", flat=True).last() or 0)

    def read_new_headers(self, *, cursor: str, since: datetime) -> Iterator[HeaderBatch]:
        while rows := list(self.rows.filter(id__gt=int(cursor)).order_by("id")[:BATCH_SIZE]):
            cursor = str(rows[-1].id)
            messages = [build_summary(row) for row in rows if row.received_at >= since]
            yield HeaderBatch(messages=messages, cursor=cursor)

    def read_past_headers(self, *, query: MessageQuery, cursor: str) -> Iterator[HeaderBatch]:
        matches = self.rows.filter(build_query_filter(query)).order_by("-received_at", "-id")
        while rows := list(matches.filter(build_older_filter(cursor))[:BATCH_SIZE]):
            cursor = str(rows[-1].id)
            yield HeaderBatch(
                messages=[build_summary(row) for row in rows],
                cursor=cursor,
                remaining_count=matches.filter(build_older_filter(cursor)).count(),
            )

    def read_bodies(
        self, messages: Sequence[MessageSummary]
    ) -> Iterator[tuple[MessageSummary, bytes]]:
        rows = self.rows.in_bulk([int(message.key) for message in messages])
        for message in messages:
            if row := rows.get(int(message.key)):
                yield message, bytes(row.raw_message)

    def has_new_messages(self, cursor: str) -> bool:
        return self.rows.filter(id__gt=int(cursor)).exists()

    def close(self) -> None:
        """There is no connection."""


def build_summary(row: FakeMessage) -> MessageSummary:
    raw_message = bytes(row.raw_message)
    return MessageSummary(
        key=str(row.id),
        received_at=row.received_at,
        raw_headers=raw_message.replace(b"\r\n", b"\n").partition(b"\n\n")[0],
        byte_count=len(raw_message),
        is_junk=row.is_junk,
    )


def build_query_filter(query: MessageQuery) -> Q:
    condition = Q(received_at__gte=query.since)
    return condition & Q(received_at__lt=query.before) if query.before else condition


def build_older_filter(cursor: str) -> Q:
    if not cursor:
        return Q()
    row = FakeMessage.objects.get(id=int(cursor))
    return Q(received_at__lt=row.received_at) | Q(received_at=row.received_at, id__lt=row.id)
