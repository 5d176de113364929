import os
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import delete

from dev import environment
from dev.mailbox import SmtpSink, serve_in_background
from logbook.accounts.models import Account, Registration
from logbook.database import get_engine, open_transaction
from logbook.jobs import celery_app
from logbook.main import create_app
from logbook.settings import get_settings
from tests.builders import BASE_URL, create_account
from tests.clients import Browser, Phone

DATABASE_NAME = f"splitline_test_{uuid4().hex[:12]}"


def pytest_configure():
    """Production settings with a new database and Redis key prefix, set before collection."""
    os.environ.update(
        environment.build_environment(database_name=DATABASE_NAME, port=0, smtp_port=0),
        LOGBOOK_ENVIRONMENT="production",
        LOGBOOK_PUBLIC_URL=BASE_URL,
        LOGBOOK_SECRET_KEY=os.urandom(32).hex(),
    )
    del os.environ["LOGBOOK_DEVELOPMENT_ORIGIN_PATTERN"]
    del os.environ["LOGBOOK_DEVELOPMENT_REDIRECT_URI_PATTERN"]


@pytest.fixture(scope="session")
def smtp_sink():
    with SmtpSink() as sink:
        serve_in_background(sink)
        yield sink
        sink.shutdown()


@pytest.fixture(scope="session", autouse=True)
def database(smtp_sink, tmp_path_factory):
    if problems := environment.find_service_problems():
        pytest.exit("\n".join(problems), returncode=1)
    get_settings().smtp_port = smtp_sink.port
    get_settings().archive_directory = tmp_path_factory.mktemp("archives")
    environment.create_and_migrate_database(DATABASE_NAME)
    celery_app.conf.task_always_eager = True
    yield
    get_engine().dispose()
    environment.drop_database(DATABASE_NAME)


@pytest.fixture(autouse=True)
def clean_state(smtp_sink):
    """Deletes instead of rolling back: locks and after-commit callbacks need real commits."""
    yield
    with open_transaction() as session:
        session.execute(delete(Account))
        session.execute(delete(Registration))
    environment.delete_redis_keys(DATABASE_NAME)
    smtp_sink.mails.clear()


@pytest.fixture
def override_setting(monkeypatch):
    return lambda name, value: monkeypatch.setattr(get_settings(), name, value)


@pytest.fixture(scope="session")
def app(database):
    return create_app()


@pytest.fixture
def client(app):
    with TestClient(app, base_url=BASE_URL, follow_redirects=False) as client:
        yield client


@pytest.fixture
def mails(smtp_sink):
    return smtp_sink.mails


@pytest.fixture
def account():
    return create_account("athlete@example.org")


@pytest.fixture
def other_account():
    return create_account("other@example.org")


@pytest.fixture
def phone(client, account):
    return Phone(client, account)


@pytest.fixture
def other_phone(client, other_account):
    return Phone(client, other_account)


@pytest.fixture
def anonymous_browser(app):
    with Browser(app) as browser:
        yield browser


@pytest.fixture
def browser(app, account):
    with Browser(app) as browser:
        browser.sign_in(account.email)
        yield browser


@pytest.fixture
def other_browser(app, other_account):
    with Browser(app) as browser:
        browser.sign_in(other_account.email)
        yield browser
