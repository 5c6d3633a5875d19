"""Reads the fake mailbox for the Gmail and Graph endpoints."""

from email import message_from_bytes, policy
from email.message import EmailMessage

from django.db.models import Max, QuerySet

from dev.models import FakeGrant, FakeMessage

# Puts a message in a folder other than INBOX or Junk: Archive, Sent, Drafts or Trash.
FOLDER_HEADER = "X-Fake-Folder"


def list_granted_messages(grant: FakeGrant) -> QuerySet[FakeMessage]:
    return FakeMessage.objects.filter(address=grant.address).order_by("-received_at", "-id")


def get_last_message_id(grant: FakeGrant) -> int:
    return list_granted_messages(grant).aggregate(last_id=Max("id", default=0))["last_id"]


def filter_by_senders(messages: QuerySet[FakeMessage], senders: list[str]) -> QuerySet[FakeMessage]:
    if not senders:
        return messages
    matching_ids = [
        message.id
        for message in messages
        if parse_message(message)["From"].addresses[0].addr_spec in senders
    ]
    return messages.filter(id__in=matching_ids)


def parse_message(message: FakeMessage) -> EmailMessage:
    return message_from_bytes(bytes(message.raw_message), policy=policy.default)


def get_folder(message: FakeMessage) -> str:
    return "Junk" if message.is_junk else str(parse_message(message).get(FOLDER_HEADER, "INBOX"))
