"""The mail read endpoints of Microsoft Graph. A folder's name is also its ID."""

import re
from typing import Any
from urllib.parse import urlencode

from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse, JsonResponse

from dev.models import FakeGrant, FakeMessage
from dev.oauth.messages import (
    filter_by_senders,
    get_folder,
    get_last_message_id,
    list_granted_messages,
    parse_message,
)

WELL_KNOWN_FOLDERS = {
    "inbox": "INBOX",
    "junkemail": "Junk",
    "sentitems": "Sent",
    "drafts": "Drafts",
    "deleteditems": "Trash",
    "outbox": "Outbox",
}
CHILD_FOLDERS = {"": list(WELL_KNOWN_FOLDERS.values()), "INBOX": ["Archive"]}
DATE_LOOKUPS = {"ge": "received_at__gte", "lt": "received_at__lt"}
DELTA_PAGE_SIZE = 50


def get_well_known_folder(request: HttpRequest, grant: FakeGrant, name: str) -> JsonResponse:
    return JsonResponse({"id": WELL_KNOWN_FOLDERS[name]})


def list_folders(request: HttpRequest, grant: FakeGrant, parent_id: str = "") -> JsonResponse:
    folders = [
        {"id": folder_id, "childFolderCount": len(CHILD_FOLDERS.get(folder_id, []))}
        for folder_id in CHILD_FOLDERS[parent_id]
    ]
    return JsonResponse({"value": folders})


def list_messages(request: HttpRequest, grant: FakeGrant) -> JsonResponse:
    messages = list_filtered_messages(request, grant)
    start_index = int(request.GET.get("$skip", 0))
    end_index = start_index + int(request.GET["$top"])
    page: dict[str, Any] = {"value": list(map(serialize_message, messages[start_index:end_index]))}
    if "$count" in request.GET:
        page["@odata.count"] = messages.count()
    if end_index < messages.count():
        page["@odata.nextLink"] = build_link(request, {"$skip": end_index})
    return JsonResponse(page)


def list_delta(request: HttpRequest, grant: FakeGrant, folder_id: str) -> JsonResponse:
    last_id = get_last_message_id(grant)
    new_messages = list_filtered_messages(request, grant).filter(
        id__gt=request.GET.get("$deltatoken", 0), id__lte=last_id
    )
    messages = [row for row in new_messages.order_by("id") if get_folder(row) == folder_id]
    page = messages[:DELTA_PAGE_SIZE]
    if len(page) < len(messages):
        link = {"@odata.nextLink": build_link(request, {"$deltatoken": page[-1].id})}
    else:
        link = {"@odata.deltaLink": build_link(request, {"$deltatoken": last_id})}
    return JsonResponse({"value": list(map(serialize_message, page)), **link})


def get_mime_content(request: HttpRequest, grant: FakeGrant, message_id: int) -> HttpResponse:
    message = list_granted_messages(grant).filter(id=message_id).first()
    if message is None:
        return build_error(status=404, code="ErrorItemNotFound")
    return HttpResponse(message.raw_message, content_type="text/plain")


def list_filtered_messages(request: HttpRequest, grant: FakeGrant) -> QuerySet[FakeMessage]:
    conditions = request.GET.get("$filter", "")
    messages = list_granted_messages(grant)
    for operator, instant in re.findall(r"receivedDateTime (\w+) (\S+)", conditions):
        messages = messages.filter(**{DATE_LOOKUPS[operator]: instant})
    literals = re.findall(r"address eq '((?:[^']|'')+)'", conditions)
    return filter_by_senders(messages, [literal.replace("''", "'") for literal in literals])


def serialize_message(message: FakeMessage) -> dict[str, Any]:
    headers = parse_message(message)
    received_at = f"{message.received_at:%Y-%m-%dT%H:%M:%SZ}"
    return {
        "id": str(message.id),
        "parentFolderId": get_folder(message),
        "receivedDateTime": received_at,
        "sentDateTime": received_at,
        "internetMessageId": headers["Message-ID"],
        "internetMessageHeaders": [
            {"name": name, "value": value} for name, value in headers.raw_items()
        ],
        "from": serialize_recipients(headers["From"])[0],
        "toRecipients": serialize_recipients(headers["To"]),
        "replyTo": serialize_recipients(headers["Reply-To"]),
        "subject": headers["Subject"],
    }


def serialize_recipients(header: Any) -> list[dict[str, Any]]:
    return [
        {"emailAddress": {"name": address.display_name, "address": address.addr_spec}}
        for address in (header.addresses if header else [])
    ]


def build_link(request: HttpRequest, parameters: dict[str, int]) -> str:
    # The adapter puts the host at the start of the path.
    return f"https:/{request.path}?{urlencode({**request.GET.dict(), **parameters})}"


def build_error(*, status: int, code: str) -> JsonResponse:
    return JsonResponse({"error": {"code": code, "message": code}}, status=status)
