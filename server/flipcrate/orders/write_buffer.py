"""Collects derived values row by row, and writes them with a few queries per model."""

from collections import defaultdict
from decimal import Decimal
from typing import Any

from django.db import models

from flipcrate.money import round_to_cent
from flipcrate.orders.models import DerivedModel
from flipcrate.sync.models import TrackedModel

BATCH_SIZE = 1000


class WriteBuffer:
    def __init__(self) -> None:
        self.changed_rows: dict[type[TrackedModel], dict[Any, None]] = defaultdict(dict)
        self.changed_names: dict[type[TrackedModel], set[str]] = defaultdict(set)
        self.deleted_rows: dict[type[TrackedModel], list[TrackedModel]] = defaultdict(list)

    def assign_values(self, row: TrackedModel, **values: Any) -> list[str]:
        """Set the `values` that the user has not edited, and return the changed field names.

        `flush_writes` then inserts `row` if it is new, and updates it if it changed.
        """
        edited_names = row.edited_fields if isinstance(row, DerivedModel) else []
        changed_names = []
        for attribute, value in values.items():
            field = row._meta.get_field(attribute)
            value = fit_value(field, value)
            if field.name not in edited_names and getattr(row, attribute) != value:
                setattr(row, attribute, value)
                changed_names.append(field.name)
        if changed_names or row._state.adding:
            self.changed_rows[type(row)][row] = None
            self.changed_names[type(row)].update(changed_names)
        return changed_names

    def delete_row(self, row: TrackedModel) -> None:
        self.deleted_rows[type(row)].append(row)

    def flush_writes(self) -> None:
        for model, deleted_rows in self.deleted_rows.items():
            model.objects.filter(id__in=[row.id for row in deleted_rows]).delete()
        # An upsert, because bulk_update spends most of a scan on building its CASE expressions.
        for model, changed_rows in self.changed_rows.items():
            model.objects.bulk_create(
                changed_rows,
                batch_size=BATCH_SIZE,
                update_conflicts=bool(self.changed_names[model]),
                unique_fields=["id"],
                update_fields=self.changed_names[model],
            )


def fit_value(field: Any, value: Any) -> Any:
    """Fit a parsed `value` to its column, so that one odd email cannot fail a whole batch."""
    if isinstance(field, models.CharField):
        return value[: field.max_length]
    if isinstance(value, Decimal):
        is_in_range = 0 <= value < 10 ** (field.max_digits - field.decimal_places) - 1
        return round_to_cent(value) if is_in_range else None
    if isinstance(field, models.PositiveIntegerField):
        return min(value, 2**31 - 1)
    return value
