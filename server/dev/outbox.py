"""Outgoing mail in development: printed in the terminal, and readable by end-to-end tests."""

from collections.abc import Sequence

from django.core.mail import EmailMessage
from django.core.mail.backends import console
from django.http import HttpRequest, JsonResponse

from dev.models import SentEmail


class RecordingEmailBackend(console.EmailBackend):
    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        SentEmail.objects.bulk_create(
            SentEmail(recipient=recipient, subject=str(message.subject), body=str(message.body))
            for message in email_messages
            for recipient in message.to
        )
        return super().send_messages(email_messages)


def list_sent_emails(request: HttpRequest) -> JsonResponse:
    """Return the mail sent to the `recipient` query parameter, newest first."""
    emails = SentEmail.objects.filter(recipient=request.GET["recipient"]).order_by("-id")
    return JsonResponse({"emails": list(emails.values("subject", "body"))})
