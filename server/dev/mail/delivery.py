"""Puts mail into the fake mailbox."""

import msgspec
from django.http import HttpRequest, HttpResponse
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST

from dev.mail.compose import FakeEmail, compose_message
from dev.models import FakeMessage


def deliver_email(*, address: str, email: FakeEmail) -> None:
    message = compose_message(email=email, address=address)
    FakeMessage.objects.create(
        address=address,
        message_id=message["Message-ID"],
        received_at=email.received_at,
        raw_message=message.as_bytes(),
        is_junk=email.is_junk,
    )


@csrf_exempt
@require_POST
def deliver_posted_email(request: HttpRequest, address: str) -> HttpResponse:
    deliver_email(address=address, email=msgspec.json.decode(request.body, type=FakeEmail))
    return HttpResponse(status=204)
