"""The read-only interface to a mail provider."""

from abc import ABC, abstractmethod
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from threading import Event

MAX_MESSAGE_BYTES = 25 * 1024 * 1024


def discard_secret(secret: str) -> None:
    """An account that is not linked yet has no credential to update."""


@dataclass(frozen=True, kw_only=True)
class MailboxAccount:
    address: str
    # An app password, or OAuth tokens serialized by the mailbox class that reads them.
    secret: str = field(repr=False)
    # Stores rotated tokens.
    save_secret: Callable[[str], None] = discard_secret
    imap_host: str = ""
    imap_port: int | None = None
    # How many scans in a row have failed.
    failure_count: int = 0


@dataclass(frozen=True, kw_only=True)
class MessageSummary:
    # Whatever `read_bodies` needs to find the message again.
    key: str
    received_at: datetime
    # An RFC 5322 header block with at least the HEADER_NAMES that the message has.
    raw_headers: bytes = field(repr=False)
    # 0 if the provider does not report it.
    byte_count: int = 0
    is_junk: bool = False


@dataclass(frozen=True, kw_only=True)
class HeaderBatch:
    messages: Sequence[MessageSummary]
    # Given to the method that yielded this batch, it resumes after the batch, in any process.
    cursor: str
    # An estimate of the messages in later batches, for the progress bar.
    remaining_count: int = 0


@dataclass(frozen=True, kw_only=True)
class MessageQuery:
    """Selects past messages. A mailbox may return more than it selects, but never fewer."""

    since: datetime
    before: datetime | None = None
    # Empty selects every sender.
    senders: Sequence[str] = ()


class Mailbox(ABC):
    """Covers received, archived and junk mail, but not sent mail, drafts or trash.

    A subclass is constructed with one MailboxAccount. The constructor and every method may raise
    MailboxError. A message may be returned twice, and other methods may be called between batches.
    """

    @abstractmethod
    def read_current_cursor(self) -> str:
        """Return the cursor for the mail that arrives from now on."""

    @abstractmethod
    def read_new_headers(self, *, cursor: str, since: datetime) -> Iterator[HeaderBatch]:
        """Yield what arrived after `cursor`, or raise CursorExpiredError.

        Mail received before `since` may be left out, such as old mail that the user has moved.
        """

    @abstractmethod
    def read_past_headers(self, *, query: MessageQuery, cursor: str) -> Iterator[HeaderBatch]:
        """Yield the matches of `query`, newest first. `cursor` is empty on the first call."""

    @abstractmethod
    def read_bodies(
        self, messages: Sequence[MessageSummary]
    ) -> Iterator[tuple[MessageSummary, bytes]]:
        """Yield `messages`, all from one batch, with their MIME source, unless gone or damaged."""

    @abstractmethod
    def has_new_messages(self, cursor: str) -> bool:
        """Check cheaply whether `read_new_headers` has work. True if `cursor` has expired."""

    def wait_for_messages(self, *, timeout_seconds: float, stop_event: Event) -> None:
        """Block until the timeout, `stop_event`, or the provider's announcement of new mail."""
        stop_event.wait(timeout_seconds)

    @abstractmethod
    def close(self) -> None:
        """Release the connection. Never raises MailboxError."""
