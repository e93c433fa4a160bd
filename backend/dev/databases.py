from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg.sql import SQL, Identifier
from sqlalchemy import URL, make_url

from app.database import TIMEOUT_SECONDS
from app.settings import load_settings
from dev.settings import DevSettings

BACKEND_DIRECTORY = Path(__file__).parent.parent


def get_configured_url() -> URL:
    return make_url(str(load_settings(DevSettings).database_url))


def create_alembic_config(url: URL) -> Config:
    return Config(toml_file=BACKEND_DIRECTORY / "pyproject.toml", attributes={"database_url": url})


def prepare_database(url: URL) -> None:
    """Create the database of `url` if it is missing, and migrate it."""
    if not has_database(url):
        with _connect_to_server(url) as connection:
            connection.execute(SQL("CREATE DATABASE {}").format(Identifier(str(url.database))))
    command.upgrade(create_alembic_config(url), "head")


def has_database(url: URL) -> bool:
    with _connect_to_server(url) as connection:
        cursor = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [url.database])
        return cursor.fetchone() is not None


def drop_database(url: URL) -> None:
    statement = SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(Identifier(str(url.database)))
    with _connect_to_server(url) as connection:
        connection.execute(statement)


@contextmanager
def create_temporary_database() -> Iterator[URL]:
    """Yield the URL of a new, migrated database on DATABASE_URL's server, then drop it."""
    url = get_configured_url().set(database=f"brushwood_temporary_{uuid4().hex}")
    try:
        prepare_database(url)
        yield url
    finally:
        drop_database(url)


def describe_database_error(error: Exception) -> str:
    cause = str(error).partition("\n")[0]
    return (
        f"PostgreSQL is required, but using it failed: {cause}\n"
        "Start PostgreSQL, or set DATABASE_URL to postgresql://USER:PASSWORD@HOST:PORT/DATABASE "
        "for a user who may create databases."
    )


def _connect_to_server(url: URL) -> psycopg.Connection:
    maintenance_url = url.set(drivername="postgresql", database="postgres")
    return psycopg.connect(
        maintenance_url.render_as_string(hide_password=False),
        autocommit=True,
        connect_timeout=TIMEOUT_SECONDS,
    )
