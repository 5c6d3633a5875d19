from datetime import UTC, date, datetime, time
from typing import Any

from django.core.management import BaseCommand, CommandError, CommandParser
from django.utils import timezone

from flipcrate.teams.models import Plan, PlanPeriod, Team
from flipcrate.teams.subscriptions import set_plan


class Command(BaseCommand):
    help = "Assign a plan to a team without a store purchase."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email", type=str.lower, help="the address of the team's owner")
        parser.add_argument("plan", type=str.lower, choices=Plan.values)
        parser.add_argument("--period", choices=PlanPeriod.values, default=PlanPeriod.MONTH)
        parser.add_argument(
            "--expires",
            type=date.fromisoformat,
            metavar="YYYY-MM-DD",
            help="the plan ends when this day begins in UTC (default: never)",
        )

    def handle(self, *args: Any, **options: Any) -> None:
        team = Team.objects.filter(owner__email=options["email"]).first()
        if team is None:
            raise CommandError(f"No team has an owner with email={options['email']}")
        expires_at = options["expires"] and datetime.combine(options["expires"], time.min, UTC)
        if expires_at and expires_at <= timezone.now():
            raise CommandError(f"expires={options['expires']} is not in the future")
        set_plan(
            team_id=team.id, plan=options["plan"], period=options["period"], expires_at=expires_at
        )
        self.stdout.write(f"Set plan={options['plan']} for team_id={team.id}")
