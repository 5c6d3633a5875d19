"""Gmail through its API. The cursor for new mail is a history ID."""

from collections.abc import Iterator, Sequence
from datetime import UTC, datetime
from functools import partial
from typing import Any

from django.utils.http import urlsafe_base64_decode

from flipcrate.inboxes.mailboxes.base import (
    HeaderBatch,
    Mailbox,
    MailboxAccount,
    MessageQuery,
    MessageSummary,
)
from flipcrate.inboxes.mailboxes.errors import CursorExpiredError
from flipcrate.inboxes.mailboxes.gmail_client import GmailClient
from flipcrate.inboxes.mailboxes.pagination import Page, read_pages
from flipcrate.inboxes.mailboxes.raw_headers import build_raw_headers
from flipcrate.parsing.headers import HEADER_NAMES

HEADER_BATCH_SIZE = 50
# A batch response is held in memory, and a body may have 25 MB.
BODY_BATCH_SIZE = 10
MAX_PAGE_SIZE = 500


class GmailMailbox(Mailbox):
    def __init__(self, account: MailboxAccount) -> None:
        self.client = GmailClient(account)

    def read_current_cursor(self) -> str:
        return self.client.get_history_id()

    def read_new_headers(self, *, cursor: str, since: datetime) -> Iterator[HeaderBatch]:
        has_more = True
        while has_more:
            page = self.fetch_history(cursor)
            has_more = "nextPageToken" in page
            # `historyId` is the mailbox's latest, so only the last page may store it.
            cursor = page["history"][-1]["id"] if has_more else page["historyId"]
            yield HeaderBatch(messages=self.fetch_summaries(list_added_ids(page)), cursor=cursor)

    def read_past_headers(self, *, query: MessageQuery, cursor: str) -> Iterator[HeaderBatch]:
        search = build_search(query)
        return read_pages(
            cursor=cursor,
            count_messages=partial(self.count_messages, search),
            fetch_page=partial(self.fetch_page, search),
        )

    def read_bodies(
        self, messages: Sequence[MessageSummary]
    ) -> Iterator[tuple[MessageSummary, bytes]]:
        summaries = {summary.key: summary for summary in messages}
        for message in self.client.fetch_messages(
            list(summaries), batch_size=BODY_BATCH_SIZE, format="raw"
        ):
            yield summaries[message["id"]], urlsafe_base64_decode(message["raw"])

    def has_new_messages(self, cursor: str) -> bool:
        try:
            page = self.fetch_history(cursor)
        except CursorExpiredError:
            return True
        return bool(list_added_ids(page)) or "nextPageToken" in page

    def close(self) -> None:
        self.client.close()

    def fetch_history(self, history_id: str) -> dict[str, Any]:
        """Return the first page after `history_id` that has records, or else the last page."""
        list_history = partial(
            self.client.list_history,
            startHistoryId=history_id,
            historyTypes=["messageAdded", "labelRemoved"],
            maxResults=HEADER_BATCH_SIZE,
        )
        page = list_history()
        while "nextPageToken" in page and not page.get("history"):
            page = list_history(pageToken=page["nextPageToken"])
        return page

    def count_messages(self, search: str) -> int:
        """Count by listing, since `resultSizeEstimate` is too rough for a progress bar."""
        message_count = 0
        page_token: str | None = ""
        while page_token is not None:
            page = self.client.list_messages(
                q=search, page_token=page_token, maxResults=MAX_PAGE_SIZE
            )
            message_count += len(page.get("messages", []))
            page_token = page.get("nextPageToken")
        return message_count

    def fetch_page(self, search: str, page_token: str) -> Page:
        page = self.client.list_messages(
            q=search, page_token=page_token, maxResults=HEADER_BATCH_SIZE
        )
        message_ids = [message["id"] for message in page.get("messages", [])]
        return Page(
            messages=self.fetch_summaries(message_ids),
            listed_count=len(message_ids),
            next_page_token=page.get("nextPageToken"),
        )

    def fetch_summaries(self, message_ids: Sequence[str]) -> list[MessageSummary]:
        messages = self.client.fetch_messages(
            message_ids,
            batch_size=HEADER_BATCH_SIZE,
            format="metadata",
            metadataHeaders=list(HEADER_NAMES),
        )
        return [build_summary(message) for message in messages if is_received_mail(message)]


def build_search(query: MessageQuery) -> str:
    terms = ["-in:trash", "-in:drafts", f"after:{int(query.since.timestamp()) - 1}"]
    if query.before:
        terms.append(f"before:{int(query.before.timestamp()) + 1}")
    if query.senders:
        # Gmail's search has no escape for a quotation mark. Braces join their terms with OR.
        senders = (sender.replace('"', " ") for sender in query.senders)
        terms.append("{" + " ".join(f'from:"{sender}"' for sender in senders) + "}")
    return " ".join(terms)


def list_added_ids(history_page: dict[str, Any]) -> list[str]:
    """Return the IDs of the messages that arrived, or were restored from Trash or Spam."""
    changes = []
    for record in history_page.get("history", []):
        changes += record.get("messagesAdded", [])
        changes += [
            change
            for change in record.get("labelsRemoved", [])
            if {"TRASH", "SPAM"} & set(change["labelIds"])
        ]
    return [change["message"]["id"] for change in changes]


def is_received_mail(message: dict[str, Any]) -> bool:
    labels = set(message.get("labelIds", []))
    # Mail that the user forwards to their own address has both SENT and INBOX.
    is_sent_only = "SENT" in labels and "INBOX" not in labels
    return not is_sent_only and not labels & {"DRAFT", "TRASH"}


def build_summary(message: dict[str, Any]) -> MessageSummary:
    headers = message["payload"].get("headers", [])
    return MessageSummary(
        key=message["id"],
        received_at=datetime.fromtimestamp(int(message["internalDate"]) / 1000, UTC),
        raw_headers=build_raw_headers((header["name"], header["value"]) for header in headers),
        byte_count=message["sizeEstimate"],
        is_junk="SPAM" in message.get("labelIds", []),
    )
