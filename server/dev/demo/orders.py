"""The demo's orders and packages. They come from scanned mail, as a real team's do."""

from datetime import timedelta

from django.utils import timezone

from dev.demo.drops import Outcome
from dev.demo.purchases import build_emails, get_date_in, list_purchases
from dev.mail.delivery import deliver_email
from dev.tracking import publish_report
from flipcrate.inboxes.scanning.runs import scan_until_done
from flipcrate.inboxes.scheduling import rescan_inbox
from flipcrate.orders.services import update_order
from flipcrate.parsing.results import TrackingStatus
from flipcrate.sync.transactions import lock_team
from flipcrate.teams.models import Team
from tests.fakes.tracking import build_report

# The carrier's status, the hours since its last event, and the days to its ETA.
CARRIER_STATES = {
    Outcome.IN_TRANSIT: (TrackingStatus.IN_TRANSIT, 6, 2),
    Outcome.ARRIVING_TODAY: (TrackingStatus.OUT_FOR_DELIVERY, 1.5, 0),
    Outcome.JUST_DELIVERED: (TrackingStatus.DELIVERED, 16, -1),
    Outcome.EXCEPTION: (TrackingStatus.EXCEPTION, 15, 1),
}


def seed_order_mail() -> None:
    """Fill the fake mailboxes. Run it before they are linked."""
    messages = [
        (purchase.account, email)
        for purchase in list_purchases()
        for email in build_emails(purchase)
    ]
    for address, email in sorted(messages, key=lambda message: message[1].received_at):
        deliver_email(address=address, email=email)


def seed_orders(*, team: Team) -> None:
    """Scan the rest of the year, and add what happens after the link and so raises alerts."""
    purchases = list_purchases()
    for purchase in purchases:
        if purchase.outcome in CARRIER_STATES:
            status, hour_count, day_count = CARRIER_STATES[purchase.outcome]
            last_event_at = timezone.now() - timedelta(hours=hour_count)
            report = build_report(status, last_event_at=last_event_at, eta=get_date_in(day_count))
            publish_report(number=purchase.get_tracking_number(), report=report)
        elif purchase.outcome == Outcome.JUST_CANCELED:
            email = purchase.build_email("cancel", day=0)
            email.received_at = timezone.now()
            deliver_email(address=purchase.account, email=email)
        elif purchase.outcome == Outcome.PERSONAL:
            with lock_team(team.id):
                order = team.orders.get(order_number=purchase.order_number)
                update_order(team=team, order=order, fields={"is_personal": True})

    for inbox in team.inboxes.all():
        rescan_inbox(team=team, inbox_id=inbox.id, since=get_date_in(-365))
        scan_until_done(inbox.id)
