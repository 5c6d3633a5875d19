"""Outlook through Microsoft Graph. The cursor for new mail holds a delta link for each folder."""

from collections.abc import Iterator, Sequence
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from email.utils import format_datetime, quote
from functools import cached_property, partial
from typing import Any

import msgspec
from django.utils import timezone

from flipcrate.inboxes.mailboxes.base import (
    HeaderBatch,
    Mailbox,
    MailboxAccount,
    MessageQuery,
    MessageSummary,
)
from flipcrate.inboxes.mailboxes.errors import CursorExpiredError
from flipcrate.inboxes.mailboxes.outlook_client import PAGE_SIZE, GraphClient, build_url
from flipcrate.inboxes.mailboxes.outlook_folders import MailFolders, fetch_folders
from flipcrate.inboxes.mailboxes.pagination import Page, read_pages
from flipcrate.inboxes.mailboxes.raw_headers import build_raw_headers
from flipcrate.parsing.headers import HEADER_NAMES

SUMMARY_FIELDS = (
    "parentFolderId,receivedDateTime,sentDateTime,internetMessageId,internetMessageHeaders,"
    "from,toRecipients,replyTo,subject"
)
NEWEST_FIRST = "receivedDateTime desc"
# Graph silently truncates a filtered delta at this many messages.
MAX_DELTA_MESSAGE_COUNT = 5000
CLOCK_SKEW = timedelta(hours=1)


class DeltaCursor(msgspec.Struct):
    # Where the delta of a folder without a link starts.
    started_at: datetime
    links_by_folder_id: dict[str, str] = {}
    newest_message_id: str = ""

    def to_string(self) -> str:
        return msgspec.json.encode(self).decode()


class OutlookMailbox(Mailbox):
    def __init__(self, account: MailboxAccount) -> None:
        self.client = GraphClient(account)

    @cached_property
    def folders(self) -> MailFolders:
        return fetch_folders(self.client)

    def read_current_cursor(self) -> str:
        *_, last_batch = self.read_deltas(DeltaCursor(started_at=timezone.now() - CLOCK_SKEW))
        return last_batch.cursor

    def read_new_headers(self, *, cursor: str, since: datetime) -> Iterator[HeaderBatch]:
        return self.read_deltas(msgspec.json.decode(cursor, type=DeltaCursor))

    def read_past_headers(self, *, query: MessageQuery, cursor: str) -> Iterator[HeaderBatch]:
        return read_pages(
            cursor=cursor,
            count_messages=partial(self.count_messages, query),
            fetch_page=partial(self.fetch_page, query),
        )

    def read_bodies(
        self, messages: Sequence[MessageSummary]
    ) -> Iterator[tuple[MessageSummary, bytes]]:
        for summary in messages:
            raw_message = self.client.fetch_content(build_url(f"messages/{summary.key}/$value"))
            if raw_message is not None:
                yield summary, raw_message

    def has_new_messages(self, cursor: str) -> bool:
        """Compare the newest message, which takes one request for any number of folders."""
        delta_cursor = msgspec.json.decode(cursor, type=DeltaCursor)
        return self.fetch_newest_message_id() != delta_cursor.newest_message_id

    def close(self) -> None:
        self.client.close()

    def read_deltas(self, cursor: DeltaCursor) -> Iterator[HeaderBatch]:
        # Read first and stored last, so that mail arriving in between still counts as new.
        newest_message_id = self.fetch_newest_message_id()
        for folder_id in self.folders.scanned_ids:
            for page in self.fetch_delta_pages(folder_id=folder_id, cursor=cursor):
                link = page.get("@odata.nextLink") or page["@odata.deltaLink"]
                cursor.links_by_folder_id[folder_id] = link
                if summaries := self.build_summaries(page["value"]):
                    yield HeaderBatch(messages=summaries, cursor=cursor.to_string())
        cursor.newest_message_id = newest_message_id
        yield HeaderBatch(messages=[], cursor=cursor.to_string())

    def fetch_delta_pages(self, *, folder_id: str, cursor: DeltaCursor) -> Iterator[dict[str, Any]]:
        url: str | None = cursor.links_by_folder_id.get(folder_id) or build_url(
            f"mailFolders/{folder_id}/messages/delta",
            select=SUMMARY_FIELDS,
            filter=build_filter(MessageQuery(since=cursor.started_at)),
        )
        message_count = 0
        while url:
            page = self.client.fetch_json(url)
            message_count += len(page["value"])
            if message_count >= MAX_DELTA_MESSAGE_COUNT:
                raise CursorExpiredError(f"The delta was truncated: message_count={message_count}")
            yield page
            url = page.get("@odata.nextLink")

    def fetch_newest_message_id(self) -> str:
        url = build_url("messages", select="id", orderby=NEWEST_FIRST, top=1)
        messages = self.client.fetch_json(url)["value"]
        return messages[0]["id"] if messages else ""

    def count_messages(self, query: MessageQuery) -> int:
        url = build_url("messages", select="id", filter=build_filter(query), count="true", top=1)
        return self.client.fetch_json(url).get("@odata.count", 0)

    def fetch_page(self, query: MessageQuery, url: str) -> Page:
        page = self.client.fetch_json(url or build_list_url(query))
        return Page(
            messages=self.build_summaries(page["value"]),
            listed_count=len(page["value"]),
            next_page_token=get_next_page_url(page=page, query=query),
        )

    def build_summaries(self, messages: list[dict[str, Any]]) -> list[MessageSummary]:
        # Removals and read-state updates in a delta have no `receivedDateTime`.
        return [
            MessageSummary(
                key=message["id"],
                received_at=get_received_at(message),
                raw_headers=build_raw_headers(get_headers(message).items()),
                is_junk=message["parentFolderId"] == self.folders.junk_id,
            )
            for message in messages
            if "receivedDateTime" in message
            and message["parentFolderId"] in self.folders.scanned_ids
        ]


def get_next_page_url(*, page: dict[str, Any], query: MessageQuery) -> str | None:
    """Continue by date where possible: Graph's link is an offset, which deletions would shift."""
    received_times = {get_received_at(message) for message in page["value"]}
    if "@odata.nextLink" in page and len(received_times) > 1:
        return build_list_url(replace(query, before=min(received_times)))
    return page.get("@odata.nextLink")


def build_list_url(query: MessageQuery) -> str:
    return build_url(
        "messages",
        select=SUMMARY_FIELDS,
        filter=build_filter(query),
        orderby=NEWEST_FIRST,
        top=PAGE_SIZE,
    )


def build_filter(query: MessageQuery) -> str:
    # Graph requires the property of $orderby to come first in $filter.
    conditions = [f"receivedDateTime ge {format_instant(query.since)}"]
    if query.before:
        # Timestamps are truncated to seconds, so the whole last second is included.
        end = query.before + timedelta(seconds=1)
        conditions.append(f"receivedDateTime lt {format_instant(end)}")
    if query.senders:
        literals = (sender.replace("'", "''") for sender in query.senders)
        matches = " or ".join(f"from/emailAddress/address eq '{literal}'" for literal in literals)
        conditions.append(f"({matches})")
    return " and ".join(conditions)


def format_instant(instant: datetime) -> str:
    return f"{instant.astimezone(UTC):%Y-%m-%dT%H:%M:%SZ}"


def get_received_at(message: dict[str, Any]) -> datetime:
    return datetime.fromisoformat(message["receivedDateTime"])


def get_headers(message: dict[str, Any]) -> dict[str, str]:
    """Use Graph's properties where they exist: not every message has `internetMessageHeaders`."""
    sent_at = datetime.fromisoformat(message.get("sentDateTime") or message["receivedDateTime"])
    values = {
        header["name"].lower(): header["value"]
        for header in message.get("internetMessageHeaders") or []
    } | {
        "message-id": message.get("internetMessageId"),
        "from": format_recipient(message["from"]) if message.get("from") else "",
        "to": ", ".join(map(format_recipient, message.get("toRecipients", []))),
        "reply-to": ", ".join(map(format_recipient, message.get("replyTo", []))),
        "subject": message.get("subject"),
        "date": format_datetime(sent_at),
    }
    return {name: value for name in HEADER_NAMES if (value := values.get(name.lower()))}


def format_recipient(recipient: dict[str, Any]) -> str:
    fields = recipient["emailAddress"]
    return f'"{quote(fields.get("name") or "")}" <{fields.get("address") or ""}>'
