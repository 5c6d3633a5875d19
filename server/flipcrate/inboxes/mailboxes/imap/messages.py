"""Builds SEARCH criteria and reads FETCH responses."""

import re
from collections.abc import Iterator, Sequence
from datetime import UTC, timedelta
from typing import Any

from django.utils import timezone

from flipcrate.inboxes.mailboxes.base import MessageQuery, MessageSummary
from flipcrate.inboxes.mailboxes.imap.folders import ALL_ATTRIBUTE, Folder
from flipcrate.inboxes.mailboxes.imap.session import FetchedItems, ImapSession
from flipcrate.parsing.headers import HEADER_NAMES

HEADER_ITEMS = [
    "INTERNALDATE",
    "RFC822.SIZE",
    f"BODY.PEEK[HEADER.FIELDS ({' '.join(HEADER_NAMES)})]",
]
BODY_ITEMS = ["BODY.PEEK[]"]
# Bounds the bodies that a scan holds in memory.
BYTES_PER_FETCH = 8 * 1024 * 1024
# SINCE and BEFORE compare dates in the server's unknown time zone.
TIME_ZONE_MARGIN = timedelta(days=1)


def build_criteria(*, query: MessageQuery, folder: Folder, own_address: str) -> list[Any]:
    criteria: list[Any] = ["SINCE", (query.since - TIME_ZONE_MARGIN).date()]
    if query.before:
        # BEFORE excludes its own date.
        criteria += ["BEFORE", (query.before + TIME_ZONE_MARGIN).date() + timedelta(days=1)]
    if query.senders:
        criteria += ["OR"] * (len(query.senders) - 1)
        criteria += [build_sender_criteria(sender) for sender in query.senders]
    if ALL_ATTRIBUTE in folder.attributes:
        # This folder also holds drafts and sent mail. Mail to oneself is a forwarded receipt.
        criteria += ["UNDRAFT", "OR", "NOT", "FROM", own_address, "TO", own_address]
    return criteria


def build_sender_criteria(sender: str) -> list[str]:
    """Match each word of `sender`, which also finds a relay's orders_at_store_com_x1@icloud.com."""
    return ["ALL", *(term for word in re.findall("[a-z0-9]+", sender) for term in ("FROM", word))]


def fetch_summaries(
    *, session: ImapSession, folder: Folder, uids: Sequence[int]
) -> list[MessageSummary]:
    """Return the headers of `uids`, highest UID first."""
    fetched = session.fetch_messages(folder_name=folder.name, uids=uids, items=HEADER_ITEMS)
    return [
        MessageSummary(
            key=f"{uid}:{folder.name}",
            received_at=(items.get(b"INTERNALDATE") or timezone.now()).astimezone(UTC),
            raw_headers=get_body_section(items),
            byte_count=items.get(b"RFC822.SIZE") or 0,
            is_junk=folder.is_junk,
        )
        for uid, items in sorted(fetched.items(), reverse=True)
    ]


def fetch_bodies(
    *, session: ImapSession, messages: Sequence[MessageSummary]
) -> Iterator[tuple[MessageSummary, bytes]]:
    """Yield the bodies of `messages`, which come from one call of `fetch_summaries`."""
    for group in group_by_size(messages):
        folder_name = group[0].key.partition(":")[2]
        messages_by_uid = {int(message.key.partition(":")[0]): message for message in group}
        fetched = session.fetch_messages(
            folder_name=folder_name, uids=list(messages_by_uid), items=BODY_ITEMS
        )
        for uid, message in messages_by_uid.items():
            if raw_message := get_body_section(fetched.pop(uid, {})):
                yield message, raw_message


def group_by_size(messages: Sequence[MessageSummary]) -> Iterator[list[MessageSummary]]:
    group = []
    byte_count = 0
    for message in messages:
        group.append(message)
        byte_count += message.byte_count
        if byte_count >= BYTES_PER_FETCH:
            yield group
            group, byte_count = [], 0
    if group:
        yield group


def get_body_section(items: FetchedItems) -> bytes:
    # Servers differ in how they echo the section's name.
    return next(
        (value for name, value in items.items() if name.startswith(b"BODY[") and value), b""
    )
