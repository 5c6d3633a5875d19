from typing import Any

from django.contrib.postgres.functions import RandomUUID
from django.core.management import BaseCommand

from flipcrate.teams.models import Team


class Command(BaseCommand):
    help = "Make every phone download its rows again. Run after restoring a backup."

    def handle(self, *args: Any, **options: Any) -> None:
        team_count = Team.objects.update(sync_epoch=RandomUUID())
        self.stdout.write(f"Replaced sync_epoch: team_count={team_count}")
