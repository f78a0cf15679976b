import os
from contextlib import contextmanager

from sqlalchemy import make_url

from app.core.settings import Settings
from dev.database import drop_database, prepare_database
from dev.settings import DevSettings
from tests.support.settings import API_SETTINGS


@contextmanager
def create_test_database(label):
    """Yield settings for a new, migrated database on the server that DATABASE_URL names."""
    dev_url = make_url(str(DevSettings().database_url))
    test_url = dev_url.set(database=f"test_{label}_{os.getpid()}_{dev_url.database}"[:63])
    settings = Settings(database_url=test_url.render_as_string(hide_password=False), **API_SETTINGS)
    drop_database(settings)
    try:
        prepare_database(settings)
        yield settings
    finally:
        drop_database(settings)
