import asyncio
import secrets
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import exc, make_url

from dev.addresses import import_bundled_addresses
from trato.settings import CoreSettings

SERVER_DIRECTORY = Path(__file__).parents[1]


def create_database(database_url: str) -> None:
    """Create the database that `database_url` names, unless it exists."""
    name = make_url(database_url).database
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = make_url(database_url).database
    with connect_to_server(database_url) as connection:
        # WITH (FORCE) fails for a role that may not terminate an autovacuum worker.
        connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = %s AND usename = current_user",
            [name],
        )
        connection.execute(sql.SQL("DROP DATABASE {}").format(sql.Identifier(name)))


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of an empty database on the server of `server_url`, then drop it."""
    url = make_url(server_url).set(database=f"trato_test_{secrets.token_hex(6)}")
    database_url = url.render_as_string(hide_password=False)
    with exit_on_database_error(server_url):
        create_database(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


def prepare_database(settings: CoreSettings) -> None:
    """Migrate the database, and import the bundled addresses if the index is empty."""
    migrate_database(settings.database_url)
    asyncio.run(import_bundled_addresses(settings))


@contextmanager
def exit_on_database_error(database_url: str) -> Iterator[None]:
    try:
        yield
    except (psycopg.Error, exc.OperationalError) as error:
        sys.exit(
            f"Cannot use PostgreSQL at DATABASE_URL={make_url(database_url)}: "
            f"{str(error).splitlines()[0]}\n"
            "Start PostgreSQL, and check that the role in DATABASE_URL may create databases."
        )


def connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)
