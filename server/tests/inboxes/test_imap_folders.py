import pytest

from flipcrate.inboxes.mailboxes.imap.folders import select_folders


def build_listing(attributes_by_name):
    return [
        (tuple(attributes.split()), b"/", name) for name, attributes in attributes_by_name.items()
    ]


def list_names(attributes_by_name, has_labels=False):
    folders = select_folders(build_listing(attributes_by_name), has_labels=has_labels)
    return [folder.name for folder in folders]


def test_inbox_comes_first():
    assert list_names({"Archive": rb"\Archive", "Inbox": b""}) == ["Inbox", "Archive"]


@pytest.mark.parametrize("attribute", [rb"\Sent", rb"\Drafts", rb"\Trash", rb"\NoSelect", rb"\All"])
def test_folder_is_skipped_by_attribute(attribute):
    assert list_names({"Objets": attribute}) == []


@pytest.mark.parametrize("name", ["Sent Messages", "INBOX.Sent", "Draft", "Deleted Items", "TRASH"])
def test_folder_is_skipped_by_customary_name(name):
    assert list_names({name: b""}) == []


@pytest.mark.parametrize("name", ["Orders/Sent", "Presents", "Sent to grading"])
def test_user_folder_with_similar_name_is_read(name):
    assert list_names({name: b""}) == [name]


@pytest.mark.parametrize("name", ["Bulk Mail", "Spam", "INBOX.Junk", "Junk E-mail"])
def test_junk_is_recognized_by_customary_name(name):
    [folder] = select_folders(build_listing({name: b""}), has_labels=False)

    assert folder.is_junk


def test_all_mail_replaces_labels():
    listing = {"INBOX": b"", "Drops": b"", "Spam": rb"\Junk", "All Mail": rb"\All"}

    assert list_names(listing, has_labels=True) == ["All Mail", "Spam"]


def test_labels_are_read_when_all_mail_is_hidden():
    assert list_names({"INBOX": b"", "Drops": b""}, has_labels=True) == ["INBOX", "Drops"]
