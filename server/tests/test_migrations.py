import io

from alembic import command

from pinard.migrations.runner import build_alembic_config, is_schema_current, migrate_database


def test_alembic_check_finds_no_difference_from_the_models(database_url):
    config = build_alembic_config(database_url)
    config.stdout = io.StringIO()
    command.check(config)
    assert config.stdout.getvalue() == "No new upgrade operations detected.\n"


def test_second_migration_keeps_the_data(database_url, department):
    migrate_database(database_url)
    assert is_schema_current(database_url)
    assert department.head.list_items("/courses") == [department.course]
