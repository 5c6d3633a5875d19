"""Finds the Outlook mail folders that a scan reads."""

import json
from collections.abc import Iterator
from dataclasses import dataclass

from flipcrate.inboxes.mailboxes.outlook_client import PAGE_SIZE, GraphClient, build_url

# Graph's well-known names, which do not depend on the mailbox's language.
SKIPPED_FOLDER_NAMES = ("deleteditems", "drafts", "outbox", "sentitems")
JUNK_FOLDER_NAME = "junkemail"


@dataclass(frozen=True, kw_only=True)
class MailFolders:
    scanned_ids: list[str]
    junk_id: str | None


def fetch_folders(client: GraphClient) -> MailFolders:
    skipped_ids = {find_folder_id(client, name) for name in SKIPPED_FOLDER_NAMES}
    return MailFolders(
        scanned_ids=list(walk_folders(client, path="mailFolders", skipped_ids=skipped_ids)),
        junk_id=find_folder_id(client, JUNK_FOLDER_NAME),
    )


def find_folder_id(client: GraphClient, well_known_name: str) -> str | None:
    content = client.fetch_content(build_url(f"mailFolders/{well_known_name}", select="id"))
    return json.loads(content)["id"] if content else None


def walk_folders(client: GraphClient, *, path: str, skipped_ids: set[str | None]) -> Iterator[str]:
    """Yield the folder IDs under `path` at any depth, without the subtrees of `skipped_ids`."""
    url: str | None = build_url(path, select="id,childFolderCount", top=PAGE_SIZE)
    while url:
        page = client.fetch_json(url)
        for folder in page["value"]:
            if folder["id"] in skipped_ids:
                continue
            yield folder["id"]
            if folder["childFolderCount"]:
                child_path = f"mailFolders/{folder['id']}/childFolders"
                yield from walk_folders(client, path=child_path, skipped_ids=skipped_ids)
        url = page.get("@odata.nextLink")
