"""Create the row policies, functions, triggers and views, from the files of `sql/0002`."""

from importlib.resources import files

from alembic import op

from pinard.migrations.runner import execute_sql_file

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    directory = files("pinard.migrations").joinpath("sql", revision)
    for name in sorted(entry.name for entry in directory.iterdir()):
        execute_sql_file(op.get_bind(), f"{revision}/{name}")
