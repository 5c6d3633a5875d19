from contextlib import suppress
from threading import Event
from typing import Any

from django.core.management import BaseCommand

from flipcrate.inboxes.watcher import watch_inboxes


class Command(BaseCommand):
    help = "Queue an inbox's scan as soon as mail arrives. Runs until it is stopped."

    def handle(self, *args: Any, **options: Any) -> None:
        with suppress(KeyboardInterrupt):
            watch_inboxes(stop_event=Event())
