"""Chooses the IMAP folders that a scan reads."""

import re
from dataclasses import dataclass

INBOX = "INBOX"
ALL_ATTRIBUTE = r"\all"
JUNK_ATTRIBUTE = r"\junk"
# Besides sent mail, drafts and trash: folders that hold nothing, or copies of other folders' mail.
SKIPPED_ATTRIBUTES = {
    r"\sent",
    r"\drafts",
    r"\trash",
    r"\noselect",
    r"\nonexistent",
    r"\flagged",
    r"\important",
    ALL_ATTRIBUTE,
}
# Special-use attributes are optional, so the customary top-level names count too.
SKIPPED_NAME = re.compile(
    r"(inbox[./])?(sent( items| mail| messages)?|drafts?|outbox|trash|deleted( items| messages)?)",
    re.IGNORECASE,
)
JUNK_NAME = re.compile(r"(inbox[./])?(spam|(junk|bulk)( mail| e-?mail)?)", re.IGNORECASE)

# The attributes, hierarchy delimiter and name in a LIST response.
ListedFolder = tuple[tuple[bytes, ...], bytes | None, str]


@dataclass(frozen=True, kw_only=True)
class Folder:
    name: str
    attributes: frozenset[str]

    @property
    def is_junk(self) -> bool:
        return JUNK_ATTRIBUTE in self.attributes or bool(JUNK_NAME.fullmatch(self.name))

    @property
    def is_skipped(self) -> bool:
        return bool(self.attributes & SKIPPED_ATTRIBUTES or SKIPPED_NAME.fullmatch(self.name))


def select_folders(listing: list[ListedFolder], *, has_labels: bool) -> list[Folder]:
    """Return the folders to read, starting with the one that new mail arrives in.

    With `has_labels` (Gmail), the All folder holds every other folder's mail, except junk.
    """
    folders = [
        Folder(name=name, attributes=frozenset(value.decode().lower() for value in attributes))
        for attributes, _, name in listing
    ]
    all_mail_folders = [folder for folder in folders if ALL_ATTRIBUTE in folder.attributes]
    if has_labels and all_mail_folders:
        return all_mail_folders + [folder for folder in folders if folder.is_junk]
    received_mail_folders = [folder for folder in folders if not folder.is_skipped]
    return sorted(received_mail_folders, key=lambda folder: folder.name.upper() != INBOX)
