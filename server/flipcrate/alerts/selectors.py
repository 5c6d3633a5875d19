from django.db.models import QuerySet

from flipcrate.alerts.models import Alert, AlertKind, AlertPreferences
from flipcrate.teams.models import MANAGER_ROLES, Member, MemberStatus, Role


def select_member_alerts(member: Member) -> QuerySet[Alert]:
    """Return the alerts that `member` can act on. Only an owner can reconnect an inbox."""
    alerts = Alert.objects.filter(team_id=member.team_id)
    if member.role not in MANAGER_ROLES or member.status != MemberStatus.ACTIVE:
        return alerts.none()
    return alerts if member.role == Role.OWNER else alerts.exclude(kind=AlertKind.INBOX_REVOKED)


def get_preferences(member: Member) -> AlertPreferences:
    return AlertPreferences.objects.filter(member=member).first() or AlertPreferences(member=member)
