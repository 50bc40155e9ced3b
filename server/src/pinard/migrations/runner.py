"""Creates the database roles and runs the migrations."""

from importlib.resources import files

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from alembic.util import CommandError
from sqlalchemy import Connection

from pinard.database import create_owner_engine


class UnknownSchemaError(Exception):
    """The database has a revision that this version has no migration for."""


def build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "pinard:migrations")
    return config


def execute_sql_file(connection: Connection, name: str) -> None:
    script = files("pinard.migrations").joinpath("sql", name).read_text(encoding="utf-8")
    connection.exec_driver_sql(script, execution_options={"no_parameters": True})


def create_roles(database_url: str) -> None:
    """Create the missing roles. They belong to the cluster, so a dump does not hold them."""
    with create_owner_engine(database_url).begin() as connection:
        execute_sql_file(connection, "roles.sql")


def migrate_database(database_url: str) -> None:
    create_roles(database_url)
    try:
        command.upgrade(build_alembic_config(database_url), "head")
    except CommandError as error:
        raise UnknownSchemaError(
            f"the schema at DATABASE_URL belongs to another version of Pinard ({error})"
        ) from error


def is_schema_current(database_url: str) -> bool:
    head = ScriptDirectory.from_config(build_alembic_config(database_url)).get_current_head()
    with create_owner_engine(database_url).connect() as connection:
        return MigrationContext.configure(connection).get_current_revision() == head
