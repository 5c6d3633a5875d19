"""Resumable reading of the paged message lists of Gmail and Microsoft Graph."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass

import msgspec

from flipcrate.inboxes.mailboxes.base import HeaderBatch, MessageSummary


@dataclass(frozen=True, kw_only=True)
class Page:
    messages: list[MessageSummary]
    # Also counts the listed messages that `messages` leaves out, such as sent mail.
    listed_count: int
    next_page_token: str | None


class PageCursor(msgspec.Struct):
    # Empty for the first page, and None after the last.
    page_token: str | None
    remaining_count: int


def read_pages(
    *, cursor: str, count_messages: Callable[[], int], fetch_page: Callable[[str], Page]
) -> Iterator[HeaderBatch]:
    if cursor:
        position = msgspec.json.decode(cursor, type=PageCursor)
    else:
        position = PageCursor(page_token="", remaining_count=count_messages())
    while position.page_token is not None:
        page = fetch_page(position.page_token)
        position = PageCursor(
            page_token=page.next_page_token,
            remaining_count=max(position.remaining_count - page.listed_count, 0),
        )
        yield HeaderBatch(
            messages=page.messages,
            cursor=msgspec.json.encode(position).decode(),
            remaining_count=position.remaining_count,
        )
