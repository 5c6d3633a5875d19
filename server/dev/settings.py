"""Development settings: production settings over plain HTTP, with the stand-ins."""

import dev.environment  # noqa: F401
from config.settings import *  # noqa: F403
from config.settings import INSTALLED_APPS, MAILBOX_BACKENDS, MIDDLEWARE

DEBUG = True
SECURE_SSL_REDIRECT = False
ROOT_URLCONF = "dev.urls"
INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]

# The preview is served from another loopback port.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(127\.0\.0\.1|localhost):\d+$"]
CORS_ALLOW_HEADERS = ["authorization", "content-type", "x-team-id"]

EMAIL_BACKEND = "dev.outbox.RecordingEmailBackend"
LABEL_BACKEND = "dev.labels.backend.FakeLabelBackend"
RECEIPT_BACKEND = "dev.billing.FakeReceiptBackend"
TRACKING_BACKEND = "dev.tracking.StoredTrackingBackend"
MAILBOX_BACKENDS["imap"] = "dev.mail.mailbox.open_imap_mailbox"

OAUTH_HTTP_ADAPTER = "dev.oauth.adapter.FakeProviderAdapter"
OAUTH_RETURN_URL = "/dev/oauth/return"
MIDDLEWARE.append("dev.oauth.consent.FakeConsentMiddleware")
# The consent popup answers the preview through `window.opener`.
SECURE_CROSS_ORIGIN_OPENER_POLICY = None
