import pytest
from pydantic import ValidationError

from logbook.settings import Settings


@pytest.mark.parametrize(
    "secret_key", ["", "f3a9c1", "a" * 64, "development-only-secret-key-of-splitline_dev"]
)
def test_production_refuses_a_weak_secret_key(secret_key):
    with pytest.raises(ValidationError, match="LOGBOOK_SECRET_KEY"):
        Settings(secret_key=secret_key)


def test_production_refuses_plain_http():
    with pytest.raises(ValidationError, match="must use https"):
        Settings(public_url="http://logbook.example.org")


@pytest.mark.parametrize("name", ["development_origin_pattern", "development_redirect_uri_pattern"])
def test_production_refuses_a_development_setting(name):
    with pytest.raises(ValidationError, match="LOGBOOK_DEVELOPMENT_"):
        Settings(**{name: ".*"})


def test_production_is_the_default(monkeypatch):
    monkeypatch.delenv("LOGBOOK_ENVIRONMENT")
    assert Settings().environment == "production"


def test_error_does_not_quote_the_secret_key():
    with pytest.raises(ValidationError) as error:
        Settings(secret_key="short-key")
    assert "short-key" not in str(error.value)
