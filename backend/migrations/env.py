from alembic import context
from sqlalchemy import NullPool, create_engine

from app.database import get_driver_url
from app.settings import ServerSettings, load_settings
from app.tables import StoreTransaction

database_url = context.config.attributes.get("database_url") or str(
    load_settings(ServerSettings).database_url
)

# Not create_database_engine: a migration may exceed a request's statement timeout.
with create_engine(get_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=StoreTransaction.metadata)
    with context.begin_transaction():
        context.run_migrations()
