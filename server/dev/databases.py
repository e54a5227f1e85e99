"""Creates and drops databases on the PostgreSQL server that DATABASE_URL names."""

from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from dev.settings import get_database_url
from sorosoro.core.database import CONNECTION_OPTIONS
from sorosoro.migrations.runner import apply_migrations


def build_database_url(database_name: str) -> str:
    return make_url(get_database_url()).set(database=database_name).render_as_string(hide_password=False)


def connect_to_maintenance_database() -> psycopg.Connection:
    return psycopg.connect(build_database_url("postgres"), autocommit=True, **CONNECTION_OPTIONS)


def create_database_if_missing(database_name: str) -> None:
    with connect_to_maintenance_database() as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name]).fetchone():
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(database_name)))


@contextmanager
def create_temporary_database(database_name: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database, and drop it afterwards."""
    create_database_if_missing(database_name)
    try:
        apply_migrations(build_database_url(database_name))
        yield build_database_url(database_name)
    finally:
        with connect_to_maintenance_database() as connection:
            connection.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(database_name)))
