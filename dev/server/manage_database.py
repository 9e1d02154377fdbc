"""Prepares the database that DATABASE_URL names: `manage_database.py create|drop|check`."""

import sys

import environ
import psycopg
from psycopg import sql

MAINTENANCE_DATABASE = "postgres"
CONNECT_TIMEOUT_SECONDS = 10

settings = environ.Env().db_url("DATABASE_URL")
database = sql.Identifier(settings["NAME"])


def connect(database_name: str) -> psycopg.Connection:
    return psycopg.connect(
        dbname=database_name,
        user=settings["USER"] or None,
        password=settings["PASSWORD"] or None,
        host=settings["HOST"] or None,
        port=settings["PORT"] or None,
        autocommit=True,
        **{"connect_timeout": CONNECT_TIMEOUT_SECONDS, **settings.get("OPTIONS", {})},
    )


def create_database_if_missing() -> None:
    try:
        connect(settings["NAME"]).close()
    except psycopg.OperationalError:
        with connect(MAINTENANCE_DATABASE) as connection:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(database))


def drop_database() -> None:
    with connect(MAINTENANCE_DATABASE) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(database))


def check_connection() -> None:
    connect(MAINTENANCE_DATABASE).close()


COMMANDS = {"create": create_database_if_missing, "drop": drop_database, "check": check_connection}

if __name__ == "__main__":
    try:
        COMMANDS[sys.argv[1]]()
    except psycopg.Error as error:
        cause = " ".join(str(error).splitlines()[0].split())
        sys.exit(
            f"Cannot use PostgreSQL at DATABASE_URL ({cause}). Start PostgreSQL, and give your "
            "user a role that may create databases: sudo -u postgres createuser --createdb $USER"
        )
