import socket

import pytest
from alembic import command
from fastapi.testclient import TestClient
from redis import Redis
from sqlalchemy import create_engine, inspect

from dev.environment import LOOPBACK_HOST, LOOPBACK_ORIGIN_PATTERN, get_alembic_config
from dev.sample_data import build_upload
from dev.write_openapi import OPENAPI_PATH, render_openapi
from logbook import database, health
from logbook.main import create_app
from logbook.results import changes
from tests.clients import get_page_text

PREVIEW_ORIGIN = "http://localhost:5173"


@pytest.fixture
def closed_port():
    """Bound without listening, so that a connection is refused."""
    with socket.socket() as reserved:
        reserved.bind((LOOPBACK_HOST, 0))
        yield reserved.getsockname()[1]


@pytest.fixture
def redis_outage(monkeypatch, closed_port):
    unreachable = Redis.from_url(f"redis://{LOOPBACK_HOST}:{closed_port}")
    for module in (health, changes):
        monkeypatch.setattr(module, "get_redis", lambda: unreachable)


def test_committed_openapi_file_is_current():
    assert OPENAPI_PATH.read_text() == render_openapi(), "run `python -m dev.write_openapi`"


class TestMigrations:
    def test_schema_equals_the_models(self):
        command.check(get_alembic_config())

    def test_downgrade_removes_every_table(self):
        command.downgrade(get_alembic_config(), "base")
        table_names = inspect(database.get_engine()).get_table_names()
        command.upgrade(get_alembic_config(), "head")
        assert table_names == ["alembic_version"]


class TestHealth:
    def test_is_ok_without_a_token(self, client):
        assert client.get("/health").json() == {"service": "splitline-logbook", "status": "ok"}

    def test_names_redis_when_it_is_down(self, client, redis_outage):
        response = client.get("/health")
        assert (response.status_code, response.json()["message"]) == (503, "Redis is unavailable")

    def test_names_postgresql_when_it_is_down(self, client, monkeypatch, closed_port):
        unreachable = create_engine(f"postgresql+psycopg://{LOOPBACK_HOST}:{closed_port}/none")
        with monkeypatch.context() as patch:
            patch.setattr(database, "get_engine", lambda: unreachable)
            response = client.get("/health")
        assert response.status_code == 503
        assert response.json()["message"] == "PostgreSQL is unavailable"


def test_upload_succeeds_while_redis_is_down(phone, redis_outage):
    assert phone.post_result(build_upload()).status_code == 201


class TestCors:
    def test_is_off_in_production(self, client):
        response = client.get("/health", headers={"Origin": PREVIEW_ORIGIN})
        assert "access-control-allow-origin" not in response.headers

    @pytest.mark.parametrize(
        ("origin", "expected"),
        [(PREVIEW_ORIGIN, PREVIEW_ORIGIN), ("http://localhost.example.org", None)],
    )
    def test_allows_only_loopback_in_development(self, override_setting, origin, expected):
        override_setting("development_origin_pattern", LOOPBACK_ORIGIN_PATTERN)
        with TestClient(create_app()) as client:
            response = client.get("/health", headers={"Origin": origin})
        assert response.headers.get("access-control-allow-origin") == expected


class TestPages:
    def test_cannot_be_framed(self, anonymous_browser):
        policy = anonymous_browser.get("/sign-in").headers["content-security-policy"]
        assert "frame-ancestors 'none'" in policy

    def test_are_not_cached(self, browser):
        assert browser.get("/logbook").headers["cache-control"] == "no-store"

    def test_cookie_is_secure_and_hidden_from_scripts(self, anonymous_browser):
        attributes = anonymous_browser.get("/sign-in").headers["set-cookie"].lower().split("; ")
        assert {"secure", "httponly", "samesite=lax"} <= set(attributes)

    def test_unknown_path_gets_an_error_page(self, anonymous_browser):
        response = anonymous_browser.get("/unknown")
        assert response.status_code == 404
        assert "Nothing here" in get_page_text(response)
