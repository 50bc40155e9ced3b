import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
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


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def server_context(certificate_authority):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    certificate_authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


@pytest.fixture
def trusted_server_context(certificate_authority, server_context, monkeypatch):
    with certificate_authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield server_context


def check_credentials(server, session, envelope, mechanism, credentials):
    return AuthResult(success=tuple(credentials) == (b"pinard", b"secret"), handled=False)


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


def test_starttls_delivers_with_credentials(create_client, smtp_port, trusted_server_context):
    server = run_smtp_server(
        smtp_port,
        tls_context=trusted_server_context,
        require_starttls=True,
        auth_required=True,
        authenticator=check_credentials,
    )
    client = create_client(smtp_security="starttls", smtp_username="pinard", smtp_password="secret")
    with server as inbox, client:
        client.post("/auth/code", json=BODY)
    assert len(inbox.messages) == 1


def test_implicit_tls_delivers(create_client, smtp_port, trusted_server_context):
    server = run_smtp_server(smtp_port, ssl_context=trusted_server_context)
    with server as inbox, create_client(smtp_security="tls") as client:
        client.post("/auth/code", json=BODY)
    assert len(inbox.messages) == 1


def test_untrusted_certificate_returns_503(create_client, smtp_port, server_context):
    server = run_smtp_server(smtp_port, tls_context=server_context)
    with server as inbox, create_client(smtp_security="starttls") as client:
        response = client.post("/auth/code", json=BODY)
    assert (response.status_code, inbox.messages) == (503, [])
