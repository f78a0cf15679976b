"""Creates, migrates and drops the databases of development and tests."""

from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from alembic import command
from alembic.config import Config
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

from app.core.database import CONNECT_TIMEOUT_SECONDS
from app.core.settings import DatabaseSettings
from dev.settings import SERVER_DIRECTORY


def get_database_name(settings: DatabaseSettings) -> str:
    return str(make_url(str(settings.database_url)).database)


@contextmanager
def connect_to_server(settings: DatabaseSettings) -> Iterator[psycopg.Connection]:
    """Connect to the maintenance database of the server that DATABASE_URL names."""
    url = make_url(str(settings.database_url))
    maintenance_url = url.set(drivername="postgresql", database="postgres")
    try:
        connection = psycopg.connect(
            maintenance_url.render_as_string(hide_password=False),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        )
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        raise SystemExit(f"Cannot reach PostgreSQL at DATABASE_URL ({url}): {cause}") from None
    with connection:
        yield connection


def drop_database(settings: DatabaseSettings) -> None:
    name = Identifier(get_database_name(settings))
    with connect_to_server(settings) as connection:
        connection.execute(SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def create_alembic_config(settings: DatabaseSettings) -> Config:
    return Config(toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"settings": settings})


def prepare_database(settings: DatabaseSettings) -> None:
    """Create the database if it is missing, and apply the migrations."""
    name = get_database_name(settings)
    with connect_to_server(settings) as connection:
        matches = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name])
        if matches.fetchone() is None:
            statement = SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(Identifier(name)))
    command.upgrade(create_alembic_config(settings), "head")
