"""Creates, drops and disconnects the suite's own database. No other database is affected."""

from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql

from production_tests.environment import DATABASE_NAME, MAINTENANCE_DATABASE_URL


@contextmanager
def create_database() -> Iterator[None]:
    _execute_statement("DROP DATABASE IF EXISTS {name} (FORCE)")
    _execute_statement("CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0")
    try:
        yield
    finally:
        _execute_statement("DROP DATABASE {name} (FORCE)")


@contextmanager
def disconnect_database() -> Iterator[None]:
    """Terminates every connection to the database, and refuses new ones during the block."""
    _execute_statement("ALTER DATABASE {name} ALLOW_CONNECTIONS false")
    try:
        _execute_statement(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = {literal} AND backend_type = 'client backend'"
        )
        yield
    finally:
        _execute_statement("ALTER DATABASE {name} ALLOW_CONNECTIONS true")


def _execute_statement(template: str) -> None:
    statement = sql.SQL(template).format(
        name=sql.Identifier(DATABASE_NAME), literal=sql.Literal(DATABASE_NAME)
    )
    with psycopg.connect(MAINTENANCE_DATABASE_URL, autocommit=True) as connection:
        connection.execute(statement)
