"""The read endpoints of the Gmail API. A FakeMessage's ID is also its history ID."""

import re
from base64 import urlsafe_b64encode
from datetime import UTC, datetime

from django.http import HttpRequest, JsonResponse

from dev.models import FakeGrant
from dev.oauth.messages import (
    filter_by_senders,
    get_folder,
    get_last_message_id,
    list_granted_messages,
    parse_message,
)

LABELS_BY_FOLDER = {
    "INBOX": ["INBOX"],
    "Archive": [],
    "Junk": ["SPAM"],
    "Sent": ["SENT"],
    "Drafts": ["DRAFT"],
    "Trash": ["TRASH"],
}
DATE_LOOKUPS = {"after": "received_at__gt", "before": "received_at__lt"}


def get_profile(request: HttpRequest, grant: FakeGrant) -> JsonResponse:
    history_id = str(get_last_message_id(grant))
    return JsonResponse({"emailAddress": grant.address, "historyId": history_id})


def list_messages(request: HttpRequest, grant: FakeGrant) -> JsonResponse:
    search = request.GET["q"]
    messages = list_granted_messages(grant)
    for operator, seconds in re.findall(r"(after|before):(\d+)", search):
        instant = datetime.fromtimestamp(int(seconds), UTC)
        messages = messages.filter(**{DATE_LOOKUPS[operator]: instant})
    if request.GET.get("includeSpamTrash") != "true":
        messages = messages.filter(is_junk=False)
    messages = filter_by_senders(messages, re.findall(r'from:"([^"]+)"', search))
    start_index = int(request.GET.get("pageToken", 0))
    end_index = start_index + int(request.GET["maxResults"])
    message_ids = messages.values_list("id", flat=True)[start_index:end_index]
    return build_response(
        messages=[{"id": str(message_id)} for message_id in message_ids],
        nextPageToken=str(end_index) if end_index < messages.count() else None,
    )


def list_history(request: HttpRequest, grant: FakeGrant) -> JsonResponse:
    last_id = get_last_message_id(grant)
    start_id = int(request.GET.get("pageToken") or request.GET["startHistoryId"])
    messages = list_granted_messages(grant).filter(id__gt=start_id, id__lte=last_id).order_by("id")
    message_ids = [str(message.id) for message in messages[: int(request.GET["maxResults"])]]
    return build_response(
        history=[
            {"id": message_id, "messagesAdded": [{"message": {"id": message_id}}]}
            for message_id in message_ids
        ],
        nextPageToken=message_ids[-1] if len(message_ids) < messages.count() else None,
        historyId=str(last_id),
    )


def get_message(request: HttpRequest, grant: FakeGrant, message_id: int) -> JsonResponse:
    message = list_granted_messages(grant).filter(id=message_id).first()
    if message is None:
        return build_error(status=404, reason="notFound")
    fields = {
        "id": str(message.id),
        "labelIds": LABELS_BY_FOLDER[get_folder(message)],
        "internalDate": str(int(message.received_at.timestamp() * 1000)),
        "sizeEstimate": len(message.raw_message),
    }
    if request.GET["format"] == "raw":
        return build_response(**fields, raw=urlsafe_b64encode(message.raw_message).decode())
    mime_message = parse_message(message)
    names = [name for name in request.GET.getlist("metadataHeaders") if name in mime_message]
    headers = [{"name": name, "value": str(mime_message[name])} for name in names]
    return build_response(**fields, payload={"headers": headers})


def build_response(**fields: object) -> JsonResponse:
    # Gmail omits empty fields.
    return JsonResponse({name: value for name, value in fields.items() if value})


def build_error(*, status: int, reason: str) -> JsonResponse:
    error = {"code": status, "message": reason, "errors": [{"reason": reason}]}
    return JsonResponse({"error": error}, status=status)
