"""The optional email copy of a member's alerts."""

import logging
from collections.abc import Sequence
from datetime import timedelta
from smtplib import SMTPRecipientsRefused
from uuid import UUID

from django.core.mail import EmailMessage
from django.db import transaction
from django.db.models import Exists, OuterRef, QuerySet
from django.utils import timezone

from flipcrate.alerts.models import Alert, EmailCursor
from flipcrate.alerts.selectors import get_preferences, select_member_alerts
from flipcrate.parsing.headers import NOTIFICATION_HEADER, PRODUCT_NAME
from flipcrate.parsing.text import clean_text
from flipcrate.teams.models import Member
from flipcrate.teams.seats import is_over_seat_limit

logger = logging.getLogger(__name__)

# How long an alert waits for the rest of its burst.
BURST_DELAY = timedelta(seconds=10)
MIN_EMAIL_INTERVAL = timedelta(minutes=5)
MAX_LISTED_ALERT_COUNT = 50


def select_due_cursors() -> QuerySet[EmailCursor]:
    now = timezone.now()
    unsent_alerts = Alert.objects.filter(
        team=OuterRef("member__team"),
        team_version__gte=OuterRef("next_version"),
        created_at__lte=now - BURST_DELAY,
    )
    return EmailCursor.objects.filter(Exists(unsent_alerts)).exclude(
        last_sent_at__gt=now - MIN_EMAIL_INTERVAL
    )


@transaction.atomic
def send_unsent_alerts(member_id: UUID) -> None:
    """Send one email. The cursor moves afterward, so a failure or a crash repeats the attempt."""
    cursors = select_due_cursors().select_for_update(of=["self"], skip_locked=True)
    cursor = cursors.filter(member_id=member_id).first()
    if cursor is None:
        return
    member = cursor.member
    last_version = member.team.alerts.latest("team_version").team_version
    alerts = list(
        select_member_alerts(member)
        .filter(team_version__range=(cursor.next_version, last_version))
        .exclude(kind__in=get_preferences(member).muted_kinds)
        .order_by("created_at")
    )
    if alerts and not is_over_seat_limit(member):
        try:
            compose_email(member=member, alerts=alerts).send()
        except OSError as error:
            record_failure(cursor=cursor, error=error)
            return
        cursor.last_sent_at = timezone.now()
    cursor.next_version = last_version + 1
    cursor.save()


def record_failure(*, cursor: EmailCursor, error: OSError) -> None:
    logger.warning(
        "Sending alerts failed: member_id=%s error=%s", cursor.member_id, type(error).__name__
    )
    if isinstance(error, SMTPRecipientsRefused):
        # Unlike an outage, a refused address lasts, and each retry harms the sender's reputation.
        cursor.last_sent_at = timezone.now()
        cursor.save()


def compose_email(*, member: Member, alerts: Sequence[Alert]) -> EmailMessage:
    lines = [f"{alert.title}: {alert.body}" for alert in alerts[:MAX_LISTED_ALERT_COUNT]]
    if len(alerts) > len(lines):
        lines.append(f"…and {len(alerts) - len(lines)} more")
    footer = (
        f"Open {PRODUCT_NAME} to see the details for {member.team.name}. "
        "To stop these emails, turn off “Email me a copy” in Settings."
    )
    return EmailMessage(
        subject=clean_text(f"{PRODUCT_NAME}: {summarize_alerts(alerts)}"),
        body="\n".join([*lines, "", footer]),
        to=[member.invited_email],
        headers={NOTIFICATION_HEADER: "alerts", "Auto-Submitted": "auto-generated"},
    )


def summarize_alerts(alerts: Sequence[Alert]) -> str:
    if len({alert.group_title for alert in alerts}) > 1:
        return f"{len(alerts)} new alerts"
    subject_count = len({(alert.order_id, alert.package_id, alert.inbox_id) for alert in alerts})
    return alerts[0].title if subject_count == 1 else f"{subject_count} {alerts[0].group_title}"
