import re
from contextlib import suppress
from uuid import uuid4

import psycopg
import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient

from pinard.app import create_api, create_app
from pinard.migrations.runner import migrate_database
from pinard.models import Base
from tests.access.matrix import READERS, REQUESTS, REVIEWERS, USERS
from tests.access.scenario import PRIVATE_TEXT, Scenario
from tests.support.cluster import run_cluster
from tests.support.databases import build_settings
from tests.support.stand_ins import AdjustableClock, RecordingMailer

OWNER_TABLES = [name for name, table in Base.metadata.tables.items() if "student_id" in table.c]
DEPARTMENT_TABLES = [
    name for name, table in Base.metadata.tables.items() if "department_id" in table.c
]


@pytest.fixture(scope="module", params=["superuser", "plain_owner"])
def matrix_client(request):
    with run_cluster() as cluster:
        database_url = cluster.create_owned_database()
        if request.param == "superuser":
            database_url = database_url.replace("//pinard@", "//postgres@")
        migrate_database(database_url)
        app = create_app(build_settings(database_url), RecordingMailer(), AdjustableClock())
        with TestClient(app) as client:
            yield client


@pytest.fixture
def scenario(matrix_client):
    mailer = matrix_client.app.state.resources.mailer
    return Scenario(matrix_client, mailer, f"{uuid4().hex}.example.edu")


def normalize_route(method, url):
    return method.upper(), re.sub(r"\{\w+\}", "{}", url.partition("?")[0])


def test_matrix_lists_every_route():
    paths = create_api().openapi()["paths"]
    routes = {normalize_route(method, path) for path in paths for method in paths[path]}
    assert routes == {normalize_route(request.method, request.url) for request in REQUESTS}


def dump_rows(scenario, tables, column, user_id):
    """Return the rows of `tables` whose `column` is that of the user."""
    user_column = "id" if column == "student_id" else column
    statement = " UNION ALL ".join(
        f"SELECT t::text FROM {table} AS t "
        f"WHERE {column} = (SELECT {user_column} FROM users WHERE id = %(user_id)s)"
        for table in tables
    )
    database_url = scenario.client.app.state.resources.settings.database_url
    with psycopg.connect(database_url) as connection:
        return sorted(connection.execute(statement, {"user_id": user_id}).fetchall())


def dump_protected_rows(scenario, caller, request):
    """Return the rows that this request by this caller must leave as they are."""
    owner_id = scenario.ids["student_id"]
    if caller not in request.allowed or caller == "other_head":
        return dump_rows(scenario, DEPARTMENT_TABLES, "department_id", owner_id)
    return [] if caller in READERS else dump_rows(scenario, OWNER_TABLES, "student_id", owner_id)


def get_expected_statuses(caller, request):
    if caller in request.allowed:
        return [request.allowed_status] if request.allowed_status else [200, 202, 204]
    return [401] if caller in ("anonymous", "deactivated") else [403]


@pytest.mark.parametrize("route_request", REQUESTS, ids=str)
def test_route_admits_only_its_callers(scenario, route_request):
    owner = scenario.actors["owner"]
    violations = []
    for caller in scenario.actors:
        if caller == "head" and route_request.allowed == REVIEWERS:
            scenario.add_records(owner)
        rows_before = dump_protected_rows(scenario, caller, route_request)
        response = scenario.send(caller, route_request)
        if response.status_code not in get_expected_statuses(caller, route_request):
            violations.append(f"{caller} got {response.status_code}: {response.text[:120]}")
        if dump_protected_rows(scenario, caller, route_request) != rows_before:
            violations.append(f"{caller} changed a protected row")
        secrets = [PRIVATE_TEXT, "Elif", owner.email, f'"{owner.id}"', f'"{owner.enrollment_id}"']
        if caller not in READERS and any(secret in response.text for secret in secrets):
            violations.append(f"{caller} read the owner's data")
    assert violations == []


def test_event_socket_admits_only_signed_in_users(matrix_client, scenario):
    admitted = set()
    for caller, actor in scenario.actors.items():
        with matrix_client.websocket_connect("/events") as socket, suppress(WebSocketDisconnect):
            socket.send_json({"token": actor.token if actor else ""})
            socket.receive_json()
            admitted.add(caller)
    assert admitted == USERS
