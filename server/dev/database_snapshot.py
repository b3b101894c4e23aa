"""Restores a temporary database between tests, far faster than TRUNCATE or a new database."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager

import psycopg

SELECT_WRITABLE_COLUMNS = """
    SELECT table_name, string_agg(quote_ident(column_name), ', ')
    FROM information_schema.columns
    WHERE table_schema = 'public' AND is_generated = 'NEVER'
    GROUP BY table_name
"""


def combine_statements(template: str, column_lists_by_table: dict[str, str]) -> str:
    """Apply `template` to all tables in one statement, which checks foreign keys at its end."""
    clauses = (
        f"reset_{table} AS ({template.format(table=table, columns=columns)})"
        for table, columns in column_lists_by_table.items()
    )
    return f"WITH {', '.join(clauses)} SELECT;"


@contextmanager
def create_database_snapshot(database_url: str) -> Iterator[Callable[[], object]]:
    """Copy every table, and yield a function that restores them all to that content."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        column_lists_by_table = dict[str, str](connection.execute(SELECT_WRITABLE_COLUMNS))
        connection.execute("CREATE SCHEMA snapshot")
        for table, columns in column_lists_by_table.items():
            connection.execute(f"CREATE TABLE snapshot.{table} AS SELECT {columns} FROM {table}")
        script = "".join(
            combine_statements(template, column_lists_by_table)
            for template in (
                "DELETE FROM {table}",
                "INSERT INTO {table} ({columns}) OVERRIDING SYSTEM VALUE TABLE snapshot.{table}",
            )
        )
        yield lambda: connection.execute(script, prepare=False)
