"""Create the row policies, functions, triggers and views, from the files of `sql/0002`."""

from importlib.resources import files

from alembic import op

from pinard.migrations.runner import execute_sql_file

revision = "0002_access_and_counting"
down_revision = "0001_tables"


def upgrade() -> None:
    directory = files("pinard.migrations").joinpath("sql", "0002")
    for name in sorted(entry.name for entry in directory.iterdir()):
        execute_sql_file(op.get_bind(), f"0002/{name}")
