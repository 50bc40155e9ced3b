import pytest
from fastapi.testclient import TestClient

from pinard.app import create_app
from tests.support.databases import build_settings


@pytest.fixture
def web_client(database_url, mailer, clock, tmp_path):
    (tmp_path / "_expo").mkdir()
    (tmp_path / "_expo/index-0a1b.js").write_text("")
    (tmp_path / "index.html").write_text("<title>Pinard</title>")
    settings = build_settings(database_url, web_directory=tmp_path)
    return TestClient(create_app(settings, mailer, clock), headers={"Accept": "text/html"})


def test_root_redirects_to_the_web_app(web_client):
    assert web_client.get("/").text == "<title>Pinard</title>"


def test_deep_link_is_served_with_a_content_security_policy(web_client):
    response = web_client.get("/app/forms/new")
    assert response.status_code == 200
    assert response.headers["Content-Security-Policy"].startswith("default-src 'self';")


@pytest.mark.parametrize(
    ("path", "expected"),
    [
        ("/me", "no-store"),
        ("/app/", "no-cache"),
        ("/app/_expo/index-0a1b.js", "public, max-age=31536000, immutable"),
        ("/app/_expo/missing.js", "no-cache"),
    ],
)
def test_cache_control(web_client, path, expected):
    assert web_client.get(path).headers["Cache-Control"] == expected


@pytest.mark.parametrize("path", ["/docs", "/redoc", "/dev/mailbox"])
def test_production_app_has_no_development_pages(web_client, path):
    assert web_client.get(path).status_code == 404
