"""Production settings. docs/deployment.md describes each environment variable."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import django_stubs_ext
import environ

django_stubs_ext.monkeypatch()

env = environ.Env()
BASE_DIR = Path(__file__).resolve().parent.parent

# Django

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
TIME_ZONE = "UTC"
USE_I18N = False
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
DATA_UPLOAD_MAX_MEMORY_SIZE = 5 * 1024 * 1024
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "rest_framework_simplejwt.token_blacklist",
    "drf_spectacular",
    "flipcrate.accounts",
    "flipcrate.alerts",
    "flipcrate.expenses",
    "flipcrate.inboxes",
    "flipcrate.inventory",
    "flipcrate.labels",
    "flipcrate.oauth",
    "flipcrate.orders",
    "flipcrate.packages",
    "flipcrate.places",
    "flipcrate.sales",
    "flipcrate.sync",
    "flipcrate.teams",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.gzip.GZipMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "flipcrate.api.middleware.prevent_caching",
]

TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django": {"handlers": []}, "flipcrate": {"level": "INFO"}},
}

# HTTPS, terminated by a reverse proxy

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

# PostgreSQL, Redis and SMTP

DATABASES = {"default": env.db_url("DATABASE_URL")}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
if pool_size := env.int("DATABASE_POOL_SIZE", default=16):
    DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {"min_size": 1, "max_size": pool_size}

REDIS_URL = env.str("REDIS_URL")
CHANNEL_LAYERS: dict[str, Any] = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {
            # socket_timeout must exceed the layer's 5-second blocking read.
            "hosts": [{"address": REDIS_URL, "socket_connect_timeout": 1, "socket_timeout": 10}]
        },
    }
}

vars().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")

# Celery

CELERY_BROKER_URL = REDIS_URL
# While Redis is down, a request that queues a task must not wait for it.
CELERY_BROKER_TRANSPORT_OPTIONS = {"max_retries": 0, "socket_connect_timeout": 1}
CELERY_TASK_ROUTES = {
    "flipcrate.teams.tasks.purge_closed_teams": {"queue": "backfill"},
    "flipcrate.teams.tasks.rebuild_stale_orders": {"queue": "backfill"},
    "flipcrate.inboxes.tasks.purge_removed_inboxes": {"queue": "backfill"},
    "flipcrate.inboxes.tasks.scan_all_mail": {"queue": "backfill"},
}
# The schedule repeats any interrupted task, and a Celery 5.7 worker that holds an unacknowledged
# task crashes when it loses Redis.
CELERY_TASK_ACKS_LATE = False
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
TASK_INTERVALS = {
    "flipcrate.accounts.tasks.delete_expired_credentials": timedelta(hours=1),
    "flipcrate.alerts.tasks.queue_due_emails": timedelta(seconds=15),
    "flipcrate.inboxes.tasks.delete_expired_attempts": timedelta(hours=1),
    "flipcrate.inboxes.tasks.purge_removed_inboxes": timedelta(minutes=15),
    "flipcrate.inboxes.tasks.queue_due_scans": timedelta(minutes=1),
    "flipcrate.labels.tasks.queue_interrupted_purchases": timedelta(minutes=1),
    "flipcrate.oauth.tasks.delete_expired_flows": timedelta(hours=1),
    "flipcrate.packages.tasks.queue_due_polls": timedelta(minutes=1),
    "flipcrate.teams.tasks.purge_closed_teams": timedelta(hours=1),
    "flipcrate.teams.tasks.rebuild_stale_orders": timedelta(minutes=15),
    "flipcrate.teams.tasks.refresh_plans": timedelta(minutes=5),
}
# A run expires when the next is due, so that a worker outage leaves no backlog of repeats.
CELERY_BEAT_SCHEDULE = {
    task: {"task": task, "schedule": interval, "options": {"expires": interval.total_seconds()}}
    for task, interval in TASK_INTERVALS.items()
}

# API

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["rest_framework_simplejwt.authentication.JWTAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["flipcrate.teams.permissions.HasAllowedRole"],
    "DEFAULT_PARSER_CLASSES": ["rest_framework.parsers.JSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "flipcrate.api.schema.FlipcrateSchema",
    "EXCEPTION_HANDLER": "flipcrate.api.errors.handle_exception",
    # A fixed width, so that the app can sort timestamps as text.
    "DATETIME_FORMAT": "%Y-%m-%dT%H:%M:%SZ",
    # An error can quote a lone surrogate, which has no UTF-8 encoding.
    "UNICODE_JSON": False,
    "NUM_PROXIES": env.int("PROXY_COUNT", default=1),
}

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=30),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=60),
    "ROTATE_REFRESH_TOKENS": True,
    "BLACKLIST_AFTER_ROTATION": True,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Flipcrate API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    # Without the default hook, enums stay inline and several `status` fields do not collide.
    "POSTPROCESSING_HOOKS": [],
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
}

# Flipcrate

DEFAULT_PLAN = env.str("DEFAULT_PLAN", default="free")
TERMS_URL = env.str("TERMS_URL", default="")
PRIVACY_URL = env.str("PRIVACY_URL", default="")

SIGN_IN_CODES_PER_ADDRESS_PER_HOUR = 5
SIGN_IN_CODES_PER_IP_PER_HOUR = 30
INVITATIONS_PER_ADDRESS_PER_DAY = 3
INVITATIONS_PER_TEAM_PER_DAY = 20

# Fernet keys. The first encrypts; all decrypt.
CREDENTIAL_KEYS = env.list("CREDENTIAL_KEYS")
IMAP_ALLOWED_HOSTS = env.list("IMAP_ALLOWED_HOSTS", default=[])
IMAP_CA_FILE = env.str("IMAP_CA_FILE", default="")
IMAP_CONNECT_TIMEOUT_SECONDS = 8
IMAP_READ_TIMEOUT_SECONDS = 60
IMAP_FAILURES_PER_TEAM_PER_HOUR = 15
IMAP_FAILURES_PER_IP_PER_HOUR = 30

# The dotted paths of callables that take a MailboxAccount and return a Mailbox.
MAILBOX_BACKENDS = {
    "gmail": "flipcrate.inboxes.mailboxes.gmail.GmailMailbox",
    "imap": "flipcrate.inboxes.mailboxes.imap.mailbox.ImapMailbox",
    "outlook": "flipcrate.inboxes.mailboxes.outlook.OutlookMailbox",
}

GOOGLE_CLIENT_ID = env.str("GOOGLE_CLIENT_ID", default="")
GOOGLE_CLIENT_SECRET = env.str("GOOGLE_CLIENT_SECRET", default="")
MICROSOFT_CLIENT_ID = env.str("MICROSOFT_CLIENT_ID", default="")
MICROSOFT_CLIENT_SECRET = env.str("MICROSOFT_CLIENT_SECRET", default="")
GMAIL_QUOTA_UNITS_PER_MINUTE = env.int("GMAIL_QUOTA_UNITS_PER_MINUTE", default=6000)
OAUTH_HTTP_ADAPTER = "flipcrate.oauth.transport.TimeoutAdapter"
OAUTH_RETURN_URL = "flipcrate://oauth"
OPEN_CONSENT_FLOWS_PER_IP = 30

# Optional backends: the dotted path of a class, or empty.
TRACKING_BACKEND = env.str("TRACKING_BACKEND", default="")
LABEL_BACKEND = env.str("LABEL_BACKEND", default="")
RECEIPT_BACKEND = env.str("RECEIPT_BACKEND", default="")
