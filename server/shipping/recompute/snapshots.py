from collections.abc import Iterable
from operator import attrgetter
from typing import Generic, TypeVar

from django.db.models import Model

Row = TypeVar("Row", bound=Model)

BULK_BATCH_SIZE = 1000


class RowSnapshot(Generic[Row]):
    """Holds the stored values of rows, so that only the rows that change are written.

    A JSON value must be replaced, not mutated, for its change to be seen.
    """

    def __init__(self, model: type[Row], stored_rows: Iterable[Row]) -> None:
        self.manager = model._default_manager
        self.field_names = [field.attname for field in model._meta.concrete_fields]
        self.get_values = attrgetter(*self.field_names)
        self.stored_rows = {row.pk: row for row in stored_rows}
        self.stored_values = {key: self.get_values(row) for key, row in self.stored_rows.items()}

    def has_changed(self, row: Row) -> bool:
        return self.get_values(row) != self.stored_values.get(row.pk)

    def get_changed_fields(self, row: Row) -> set[str]:
        values = zip(
            self.field_names, self.stored_values[row.pk], self.get_values(row), strict=True
        )
        return {name for name, stored_value, value in values if stored_value != value}

    def replace_rows(self, rows: Iterable[Row]) -> list[Row]:
        """Replaces the stored rows with rows. Returns those inserted, updated or deleted."""
        rows_by_key = {row.pk: row for row in rows}
        deleted_rows = [row for key, row in self.stored_rows.items() if key not in rows_by_key]
        changed_rows = [row for row in rows_by_key.values() if self.has_changed(row)]
        new_rows = [row for row in changed_rows if row.pk not in self.stored_rows]
        updated_rows = [row for row in changed_rows if row.pk in self.stored_rows]

        if deleted_rows:
            self.manager.filter(pk__in=[row.pk for row in deleted_rows]).delete()
        self.manager.bulk_create(new_rows, batch_size=BULK_BATCH_SIZE)
        # An upsert is several times faster than bulk_update's CASE expressions.
        self.manager.bulk_create(
            updated_rows,
            batch_size=BULK_BATCH_SIZE,
            update_conflicts=True,
            unique_fields=["id"],
            update_fields={name for row in updated_rows for name in self.get_changed_fields(row)},
        )
        return [*changed_rows, *deleted_rows]
