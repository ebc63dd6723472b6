from typing import Any

import psycopg
from django.core.management import BaseCommand, CommandError, call_command
from django.db import connection
from psycopg import sql

from dev.logins import seed_logins

CONNECT_TIMEOUT_SECONDS = 3


class Command(BaseCommand):
    help = "Creates the database at DATABASE_URL if absent, migrates it and seeds the test logins."

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            create_database_if_absent()
        except psycopg.Error as error:
            reason = str(error).splitlines()[0]
            raise CommandError(
                "Start PostgreSQL, or set DATABASE_URL in .env to a server where you may create "
                f"a database, such as postgres://user:password@localhost/kailiao ({reason})."
            ) from None
        call_command("migrate", verbosity=0)
        seed_logins()
        self.stdout.write(f"Database {connection.settings_dict['NAME']} is ready.")


def create_database_if_absent() -> None:
    parameters = {**connection.get_connection_params(), "connect_timeout": CONNECT_TIMEOUT_SECONDS}
    try:
        psycopg.connect(**parameters).close()
    except psycopg.OperationalError:
        with psycopg.connect(**{**parameters, "dbname": "postgres"}, autocommit=True) as server:
            name = sql.Identifier(parameters["dbname"])
            server.execute(
                sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0").format(name)
            )
