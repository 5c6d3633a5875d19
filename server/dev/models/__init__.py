from dev.models.fake_grant import FakeGrant
from dev.models.fake_message import FakeMessage
from dev.models.fake_tracking import FakeTracking
from dev.models.mailbox_fault import MailboxFault
from dev.models.sent_email import SentEmail

__all__ = ["FakeGrant", "FakeMessage", "FakeTracking", "MailboxFault", "SentEmail"]
