from alembic import context
from sqlalchemy import NullPool, create_engine

from app.core.settings import DatabaseSettings, load_settings
from app.models import metadata

# A caller of Alembic's Python API passes its settings; the command line reads DATABASE_URL.
settings = context.config.attributes.get("settings") or load_settings(DatabaseSettings)

with create_engine(str(settings.database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()
