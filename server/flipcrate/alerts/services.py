from flipcrate.alerts.models import Alert, AlertKind
from flipcrate.inboxes.models import Inbox
from flipcrate.orders.models import Order
from flipcrate.packages.models import Package
from flipcrate.teams.models import Team


def create_alert(
    *,
    team: Team,
    kind: AlertKind,
    event_key: str,
    order: Order | None = None,
    package: Package | None = None,
    inbox: Inbox | None = None,
) -> None:
    """Create one alert per `kind` and `event_key`. Call it in the transaction that caused it."""
    Alert.objects.get_or_create(
        team=team,
        kind=kind,
        event_key=event_key,
        defaults={"order": order, "package": package, "inbox": inbox},
    )
