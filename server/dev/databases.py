"""Creates the databases of the dev server, the tests and the benchmarks."""

import getpass
import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from dotenv import dotenv_values, find_dotenv
from psycopg import sql
from sqlalchemy import make_url

from wabi.migrations import migrate_database

DEFAULT_DATABASE_URL = "postgresql:///wabi"


def get_database_url() -> str:
    environment = {**dotenv_values(find_dotenv()), **os.environ}
    return environment.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def create_missing_database(database_url: str) -> None:
    database_name = str(make_url(database_url).database)
    with _connect_to_server(database_url) as connection:
        query = "SELECT FROM pg_database WHERE datname = %s"
        if connection.execute(query, [database_name]).rowcount == 0:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(database_name)))


@contextmanager
def create_temporary_database(name_prefix: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database, and drop it afterwards."""
    database_name = f"{name_prefix}_{secrets.token_hex(4)}"
    database_url = replace_database_name(get_database_url(), database_name)
    create_missing_database(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        with _connect_to_server(database_url) as connection:
            statement = sql.SQL("DROP DATABASE {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(database_name)))


def describe_database_error(error: psycopg.Error) -> str:
    cause = str(error).splitlines()[0]
    return (
        f"Cannot use PostgreSQL ({cause}). Start it and run "
        f"`sudo -u postgres createuser --createdb {getpass.getuser()}`, or set DATABASE_URL."
    )


def _connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(replace_database_name(database_url, "postgres"), autocommit=True)
