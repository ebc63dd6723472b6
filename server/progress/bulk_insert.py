"""Inserts a batch as one JSON parameter. `bulk_create` would compile each value in Python."""

from collections.abc import Mapping, Sequence
from typing import Any

from django.db import connection
from pydantic_core import to_json

from progress.models import SyncedRow


def insert_rows(
    model: type[SyncedRow], rows: Sequence[Mapping[str, Any]], *, replace_by: Sequence[str] = ()
) -> None:
    """Inserts `rows`, whose keys are the columns of `model` except its primary key.

    A row replaces the stored one with the same values in the unique columns `replace_by`. Without
    that argument, a row that violates a unique constraint is skipped.
    """
    table = model._meta.db_table
    columns = [field.attname for field in model._meta.concrete_fields if not field.primary_key]
    column_list = ", ".join(columns)
    conflict_action = "DO NOTHING"
    if replace_by:
        assignments = ", ".join(f"{column} = excluded.{column}" for column in columns)
        conflict_action = f"({', '.join(replace_by)}) DO UPDATE SET {assignments}"
    with connection.cursor() as cursor:
        cursor.execute(
            f"INSERT INTO {table} ({column_list}) "
            f"SELECT {column_list} FROM json_populate_recordset(NULL::{table}, %s) "
            f"ON CONFLICT {conflict_action}",
            [to_json(rows).decode()],
        )
