"""Alembic's entry point."""

import importlib
import pkgutil

from alembic import context

import pinard
from pinard.database import create_owner_engine
from pinard.models import Base
from pinard.settings import DatabaseSettings

for module in pkgutil.walk_packages(pinard.__path__, "pinard."):
    if module.name.endswith(".models"):
        importlib.import_module(module.name)

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_owner_engine(database_url).begin() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
