import psycopg
import pytest
from fastapi.testclient import TestClient

from pinard.app import create_app
from pinard.migrations.runner import migrate_database
from pinard.models import Base
from tests.support.databases import build_settings, create_temporary_database
from tests.support.department import Department
from tests.support.stand_ins import START_TIME, AdjustableClock, RecordingMailer


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        migrate_database(url)
        yield url


@pytest.fixture(scope="session")
def shared_client(database_url):
    app = create_app(build_settings(database_url), RecordingMailer(), AdjustableClock())
    with TestClient(app) as client:
        yield client


@pytest.fixture
def sql(database_url):
    """A connection that row policies do not restrict, to a database without rows."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(f"DELETE FROM {table.name}")
        # Deleting submissions writes this table again.
        connection.execute("DELETE FROM submission_counts")
        yield connection


@pytest.fixture
def clock(shared_client):
    shared_client.app.state.resources.clock.now = START_TIME
    return shared_client.app.state.resources.clock


@pytest.fixture
def mailer(shared_client):
    shared_client.app.state.resources.mailer.messages.clear()
    return shared_client.app.state.resources.mailer


@pytest.fixture
def client(shared_client, sql, clock, mailer):
    return shared_client


@pytest.fixture
def department(client, mailer):
    return Department(client, mailer)


@pytest.fixture
def other_department(client, mailer):
    return Department(client, mailer, domain="other.example.edu")
