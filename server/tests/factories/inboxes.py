import factory
import msgspec
from django.utils import timezone

from flipcrate.inboxes.credentials import create_credential
from flipcrate.inboxes.models import Inbox, InboxStatus, Provider, ScanState, SourceEmail
from flipcrate.parsing.results import PARSER_VERSION, EmailKind, ParsedEmail
from tests.factories.base import SyncedFactory


class ScanStateFactory(factory.django.DjangoModelFactory):
    parser_version = PARSER_VERSION

    class Meta:
        model = ScanState


class InboxFactory(SyncedFactory):
    provider = Provider.IMAP
    address = factory.Sequence(lambda index: f"inbox{index}@example.com")
    imap_host = "imap.example.com"
    imap_port = 993
    status = InboxStatus.ACTIVE
    credential_ref = factory.LazyAttribute(
        lambda inbox: create_credential(team=inbox.team, secret="app-password")
    )
    scan_state = factory.RelatedFactory(ScanStateFactory, "inbox")

    class Meta:
        model = Inbox


class SourceEmailFactory(SyncedFactory):
    inbox = factory.SubFactory(InboxFactory, team=factory.SelfAttribute("..team"))
    message_id = factory.Sequence(lambda index: f"<{index}@example.com>")
    received_at = factory.LazyFunction(timezone.now)
    sender = "orders@target.com"
    recipient = "jordan@example.com"
    subject = "Thanks for your order!"
    parsed_kind = factory.SelfAttribute("parsed.kind")
    parse_result = factory.LazyAttribute(lambda email: msgspec.to_builtins(email.parsed))
    parser_version = PARSER_VERSION

    class Meta:
        model = SourceEmail

    class Params:
        parsed = ParsedEmail(kind=EmailKind.UNKNOWN)
