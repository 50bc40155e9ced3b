"""Alembic's entry point."""

from alembic import context

from pinard.database import create_owner_engine
from pinard.models import Base, import_all_models
from pinard.settings import DatabaseSettings

import_all_models()

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_owner_engine(database_url).begin() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
