"""Base models whose every write enters the change log, and the log itself."""

from collections.abc import Iterable
from typing import Any, ClassVar, TypeVar
from uuid import UUID, uuid4

from django.db import models
from django.utils import timezone

from flipcrate.sync.change_set import get_change_set

TrackedRow = TypeVar("TrackedRow", bound="TrackedModel")


class TrackedQuerySet(models.QuerySet[TrackedRow]):
    """Records the writes that bypass `save`. `bulk_update` goes through `update`."""

    def update(self, **values: Any) -> int:
        self.model.record_changes(self.values_list(self.model.synced_row_field, flat=True))
        return super().update(**values)

    def bulk_create(
        self, objs: Iterable[TrackedRow], *args: Any, **kwargs: Any
    ) -> list[TrackedRow]:
        rows = list(objs)
        self.model.record_changes(row.get_synced_row_id() for row in rows)
        return super().bulk_create(rows, *args, **kwargs)


class TrackedModel(models.Model):
    """Can be written only inside `lock_team`. Subclass SyncedModel or EmbeddedModel."""

    # The field that identifies the row to send again when this row changes.
    synced_row_field: ClassVar[str]

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)

    objects = TrackedQuerySet.as_manager()

    class Meta:
        abstract = True
        # on_delete=SET_NULL writes through the base manager.
        base_manager_name = "objects"

    def save(self, *args: Any, **kwargs: Any) -> None:
        self.record_changes([self.get_synced_row_id()])
        super().save(*args, **kwargs)

    @classmethod
    def record_changes(cls, row_ids: Iterable[UUID]) -> None:
        synced_model: Any = cls._meta.get_field(cls.synced_row_field).related_model or cls
        get_change_set().add_rows(model_label=synced_model._meta.label, row_ids=row_ids)

    def get_synced_row_id(self) -> UUID:
        return self.serializable_value(self.synced_row_field)

    def update_fields(self, **values: Any) -> list[str]:
        """Assign and save the `values` that differ from the row's, and return their names."""
        changed_names = [name for name, value in values.items() if getattr(self, name) != value]
        for name in changed_names:
            setattr(self, name, values[name])
        if changed_names:
            self.save(update_fields=changed_names)
        return changed_names


class SyncedModel(TrackedModel):
    """A team's row that phones hold a copy of."""

    synced_row_field = "id"

    team = models.ForeignKey("teams.Team", on_delete=models.CASCADE)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta(TrackedModel.Meta):
        abstract = True


class EmbeddedModel(TrackedModel):
    """A row sent inside its parent. Set `synced_row_field` to the parent's foreign key."""

    class Meta(TrackedModel.Meta):
        abstract = True


def record_deletion(instance: TrackedModel, **kwargs: Any) -> None:
    instance.record_changes([instance.get_synced_row_id()])


class Change(models.Model):
    """The team version of a synced row's latest write. If the row is gone, it was deleted."""

    team = models.ForeignKey("teams.Team", on_delete=models.CASCADE, db_index=False)
    model_label = models.CharField(max_length=60)
    row_id = models.UUIDField()
    version = models.BigIntegerField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["team", "model_label", "row_id"], name="unique_change")
        ]
        indexes = [models.Index(fields=["team", "version"])]


class MutationRecord(models.Model):
    """The outcome of a pushed mutation, kept so that a repeated push applies nothing twice."""

    team = models.ForeignKey("teams.Team", on_delete=models.CASCADE, db_index=False)
    mutation_id = models.UUIDField()
    # Text, because a message can quote input that jsonb refuses, such as a null character.
    error_json = models.TextField(default="null")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["team", "mutation_id"], name="unique_mutation")
        ]
