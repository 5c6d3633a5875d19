"""Puts mail into the fake mailbox."""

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
