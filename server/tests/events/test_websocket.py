from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient

from pinard.app import create_app
from pinard.events.hub import CHANNEL

HINT = {"type": "changed"}


@contextmanager
def open_socket(client, actor):
    with client.websocket_connect("/events") as websocket:
        websocket.send_json({"token": actor.token})
        assert websocket.receive_json() == HINT
        yield websocket


def wait_for_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        while True:
            websocket.receive_json()
    return disconnect.value.code


def terminate_listeners(sql):
    sql.execute(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
        "WHERE datname = current_database() AND application_name = %s",
        [CHANNEL],
    )


def test_hint_reaches_a_socket_on_another_worker(client, department):
    resources = client.app.state.resources
    upload = department.submit()
    other_app = create_app(resources.settings, resources.mailer, resources.clock)
    with TestClient(other_app) as worker, open_socket(worker, department.student) as websocket:
        department.approve(upload)
        assert websocket.receive_json() == HINT


@pytest.mark.parametrize("message", ['{"token": "invalid"}', "{}", "text"])
def test_invalid_first_message_closes_the_socket(client, message):
    with client.websocket_connect("/events") as websocket:
        websocket.send_text(message)
        assert wait_for_close_code(websocket) == 4401


def test_sign_out_closes_the_socket(client, department):
    with open_socket(client, department.student) as websocket:
        department.student.request("POST", "/auth/sign-out")
        assert wait_for_close_code(websocket) == 4401


def test_deactivation_closes_the_socket(client, department):
    with open_socket(client, department.student) as websocket:
        department.head.patch(f"/users/{department.student.id}", {"active": False})
        assert wait_for_close_code(websocket) == 4401


def test_listener_reconnects_and_resumes_hints(client, department, sql):
    with open_socket(client, department.student) as websocket:
        terminate_listeners(sql)
        assert websocket.receive_json() == HINT
        department.submit()
        assert websocket.receive_json() == HINT


def test_revocation_while_the_listener_is_disconnected_closes_the_socket(client, department, sql):
    with open_socket(client, department.student) as websocket:
        terminate_listeners(sql)
        department.student.request("POST", "/auth/sign-out")
        assert wait_for_close_code(websocket) == 4401
