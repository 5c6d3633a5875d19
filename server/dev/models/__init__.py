from dev.models.fake_message import FakeMessage
from dev.models.sent_email import SentEmail

__all__ = ["FakeMessage", "SentEmail"]
