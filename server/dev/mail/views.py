"""Controls the fake mailbox. Each call queues a scan, as the watcher would, unless ?scan=false."""

from typing import Literal

import msgspec
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST

from dev.mail.compose import SUBJECTS, FakeEmail
from dev.mail.delivery import deliver_email
from dev.mail.sequence import build_next_email
from dev.models import MailboxFault
from flipcrate.inboxes.models import Inbox
from flipcrate.inboxes.scheduling import request_scans


class PostedFault(msgspec.Struct):
    fault: Literal["refused", "unreachable", ""]


@csrf_exempt
@require_POST
def deliver_posted_email(request: HttpRequest, address: str) -> HttpResponse:
    deliver_email(address=address, email=msgspec.json.decode(request.body, type=FakeEmail))
    request_address_scans(request, address)
    return HttpResponse(status=204)


@csrf_exempt
@require_POST
def deliver_next_email(request: HttpRequest, address: str) -> JsonResponse:
    email = build_next_email(address)
    deliver_email(address=address, email=email)
    request_address_scans(request, address)
    return JsonResponse(
        {
            "kind": email.kind,
            "sender": email.sender,
            "orderNumber": email.order_number,
            "subject": SUBJECTS[email.kind],
        }
    )


@csrf_exempt
@require_POST
def set_mailbox_fault(request: HttpRequest, address: str) -> HttpResponse:
    kind = msgspec.json.decode(request.body, type=PostedFault).fault
    MailboxFault.objects.update_or_create(address=address, defaults={"kind": kind})
    request_address_scans(request, address)
    return HttpResponse(status=204)


def request_address_scans(request: HttpRequest, address: str) -> None:
    if request.GET.get("scan") != "false":
        for inbox in Inbox.objects.filter(address=address):
            request_scans(team_id=inbox.team_id, inboxes=[inbox])
