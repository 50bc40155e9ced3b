import psycopg
import pytest

from tests.support.databases import create_temporary_database
from tests.support.production import build_environment, run_pinard, run_server


@pytest.mark.parametrize("secret", ["", "too-short", "x" * 40])
def test_serve_refuses_a_missing_or_weak_secret(database_url, secret):
    result = run_pinard(build_environment(database_url) | {"TOKEN_SECRET": secret}, "serve")
    assert (result.returncode, result.stderr.split(":")[1]) == (1, " TOKEN_SECRET")


def test_serve_refuses_an_old_schema():
    with create_temporary_database() as database_url:
        result = run_pinard(build_environment(database_url), "serve")
    assert (result.returncode, "run `pinard migrate`" in result.stderr) == (1, True)


def test_migrate_names_a_schema_of_another_version():
    with create_temporary_database() as database_url:
        with psycopg.connect(database_url) as connection:
            connection.execute("CREATE TABLE alembic_version AS SELECT '9999' AS version_num")
        result = run_pinard(build_environment(database_url), "migrate")
    assert (result.returncode, "another version of Pinard" in result.stderr) == (1, True)


def test_serve_answers_with_two_workers(database_url, log_path):
    with run_server(build_environment(database_url), log_path, worker_count=2) as client:
        assert client.get("/health").json() == {"status": "ok"}
    assert "died" not in log_path.read_text()


def test_create_department_names_an_invalid_option(database_url):
    arguments = ["--name=A", "--language=tr", "--head-email=a@example.edu", "--head-name=A"]
    environment = build_environment(database_url)
    result = run_pinard(environment, "create-department", "--timezone=Istanbul", *arguments)
    assert result.stderr.startswith("pinard: --timezone: ")
