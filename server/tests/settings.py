"""Production settings over plain HTTP, with in-process queues. Tests hand in their own backends."""

import dev.environment  # noqa: F401
from config.settings import *  # noqa: F403
from config.settings import INSTALLED_APPS, MAILBOX_BACKENDS

SECURE_SSL_REDIRECT = False
INSTALLED_APPS = [*INSTALLED_APPS, "dev"]
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
OAUTH_HTTP_ADAPTER = "dev.oauth.adapter.FakeProviderAdapter"
MAILBOX_BACKENDS["imap"] = "dev.mail.mailbox.open_imap_mailbox"
# The live_server fixture needs these two.
STATIC_URL = "static/"
MEDIA_URL = "media/"
