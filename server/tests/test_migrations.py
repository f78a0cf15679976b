from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, inspect

from app.models import metadata
from dev.database import create_alembic_config
from tests.support.database import create_test_database


def connect_to_database(settings):
    return create_engine(str(settings.database_url), poolclass=NullPool).connect()


def test_migrations_match_the_models(settings):
    with connect_to_database(settings) as connection:
        assert compare_metadata(MigrationContext.configure(connection), metadata) == []


def test_downgrade_removes_every_table():
    with create_test_database("downgrade") as settings:
        command.downgrade(create_alembic_config(settings), "base")

        with connect_to_database(settings) as connection:
            assert inspect(connection).get_table_names() == ["alembic_version"]
