"""A server process for faults that cannot be staged inside the test process.

Usage: python -m tests.faulty_process DATABASE_NAME SCENARIO INBOX_ID [ARGUMENT]
"""

import signal
import sys

import django
from django.conf import settings


def scan_until_killed(inbox_id, email_count):
    """Die inside the transaction that stores more than `email_count` emails."""
    django.setup()
    from flipcrate.inboxes.models import Inbox
    from flipcrate.inboxes.scanning import scanner, storage
    from tests.mail import scan_inbox

    apply_source_emails = storage.apply_source_emails

    def apply_then_die(*, team, source_emails):
        apply_source_emails(team=team, source_emails=source_emails)
        if team.source_emails.count() > int(email_count):
            signal.raise_signal(signal.SIGKILL)

    scanner.EMAILS_PER_TRANSACTION = 7
    storage.apply_source_emails = apply_then_die
    scan_inbox(Inbox.objects.get(id=inbox_id))


def edit_and_rescan(inbox_id):
    """Call the API with the production broker and channel layer, both at REDIS_URL."""
    from config.settings import CHANNEL_LAYERS

    settings.CELERY_TASK_ALWAYS_EAGER = False
    settings.CHANNEL_LAYERS = CHANNEL_LAYERS
    django.setup()
    from flipcrate.teams.models import Member
    from tests.client import create_client, push_mutation

    owner = Member.objects.get(team__inboxes=inbox_id)
    push_mutation(
        owner, "places", "create", label="Home", addressText="418 Alder Row", postalCode="43215"
    )
    assert create_client(owner).post(f"/inboxes/{inbox_id}/scan").status_code == 200


if __name__ == "__main__":
    database_name, scenario_name, *arguments = sys.argv[1:]
    settings.DATABASES["default"]["NAME"] = database_name
    scenarios = {"scan_until_killed": scan_until_killed, "edit_and_rescan": edit_and_rescan}
    scenarios[scenario_name](*arguments)
