import pytest
from fastapi.testclient import TestClient

from pinard.app import create_app
from pinard.mail import SmtpMailer
from tests.support.databases import build_settings
from tests.support.network import find_free_port
from tests.support.smtp import run_smtp_server

BODY = {"email": "nur@example.edu"}


@pytest.fixture
def smtp_port():
    return find_free_port()


@pytest.fixture
def create_client(database_url, department, clock, smtp_port):
    def create(**overrides):
        settings = build_settings(database_url, smtp_port=smtp_port, **overrides)
        return TestClient(create_app(settings, SmtpMailer(settings), clock))

    return create


def test_code_delivered_by_smtp_signs_in(create_client, smtp_port):
    with run_smtp_server(smtp_port) as inbox, create_client() as client:
        client.post("/auth/code", json=BODY)
        response = client.post("/auth/verify", json=BODY | {"code": inbox.get_last_code()})
    assert (inbox.messages[0]["To"], response.status_code) == (BODY["email"], 200)


def test_unreachable_smtp_server_returns_503(create_client):
    with create_client() as client:
        response = client.post("/auth/code", json=BODY)
    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


def test_failed_deliveries_do_not_count_toward_the_limit(create_client, smtp_port):
    with create_client() as client:
        for _ in range(6):
            client.post("/auth/code", json=BODY)
        with run_smtp_server(smtp_port):
            assert client.post("/auth/code", json=BODY).status_code == 202


def test_starttls_never_falls_back_to_plain_text(create_client, smtp_port):
    with run_smtp_server(smtp_port) as inbox, create_client(smtp_security="starttls") as client:
        response = client.post("/auth/code", json=BODY)
    assert (response.status_code, inbox.messages) == (503, [])
