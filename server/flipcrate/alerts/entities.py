from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet

from flipcrate.alerts.models import Alert, Reminder
from flipcrate.alerts.selectors import select_member_alerts
from flipcrate.alerts.serializers import (
    AlertPreferencesSerializer,
    AlertSerializer,
    ReminderSerializer,
)
from flipcrate.alerts.services import set_alert_read, update_preferences
from flipcrate.sync.registry import ALL_ACTIONS, Action, Entity, grant_managers, register_entity
from flipcrate.teams.models import Member


@register_entity
class AlertEntity(Entity[Alert]):
    name = "alerts"
    model = Alert
    access = grant_managers(AlertSerializer, (Action.UPDATE,))

    def get_queryset(self, member: Member) -> QuerySet[Alert]:
        return select_member_alerts(member).annotate(is_read=Q(reader_ids__contains=[member.id]))

    def update_row(self, *, member: Member, row: Alert, fields: dict[str, Any]) -> None:
        if "is_read" in fields:
            set_alert_read(alert=row, member=member, is_read=fields["is_read"])


@register_entity
class AlertPreferencesEntity(Entity[Member]):
    """Each member pulls one row, their own, under their member ID."""

    name = "alertPreferences"
    model = Member
    access = grant_managers(AlertPreferencesSerializer, (Action.UPDATE,))

    def get_queryset(self, member: Member) -> QuerySet[Member]:
        return super().get_queryset(member).filter(id=member.id)

    def update_row(self, *, member: Member, row: Member, fields: dict[str, Any]) -> None:
        update_preferences(member=member, fields=fields)


@register_entity
class ReminderEntity(Entity[Reminder]):
    name = "reminders"
    model = Reminder
    access = grant_managers(ReminderSerializer, ALL_ACTIONS)

    def create_row(self, *, member: Member, row_id: UUID, fields: dict[str, Any]) -> None:
        # Two offline phones can each set a reminder for one package.
        member.team.reminders.filter(package=fields["package"]).delete()
        super().create_row(member=member, row_id=row_id, fields=fields)
