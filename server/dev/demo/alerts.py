from flipcrate.packages.models import Direction
from flipcrate.parsing.results import TrackingStatus
from flipcrate.sync.transactions import lock_team
from flipcrate.teams.models import Team


def seed_alerts(*, team: Team) -> None:
    """Turn the package alerts into ones read earlier, and set a reminder for today."""
    member_ids = list(team.members.values_list("id", flat=True))
    with lock_team(team.id):
        for package in team.packages.filter(alerts__isnull=False):
            package.alerts.update(created_at=package.last_event_at, reader_ids=member_ids)
        arriving_packages = team.packages.filter(
            direction=Direction.INBOUND, status=TrackingStatus.OUT_FOR_DELIVERY
        )
        team.reminders.get_or_create(package=arriving_packages.latest("last_event_at"))
