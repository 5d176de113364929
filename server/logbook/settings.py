from functools import cache
from pathlib import Path
from typing import Literal, Self

from pydantic import Field, HttpUrl, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10
PLACEHOLDER_WORDS = ("change", "development", "example", "password", "secret")
GIGABYTE = 10**9


class Settings(BaseSettings):
    """Read from environment variables with the prefix `LOGBOOK_`; see docs/server.md."""

    model_config = SettingsConfigDict(env_prefix="LOGBOOK_", hide_input_in_errors=True)

    environment: Literal["production", "development"] = "production"
    public_url: HttpUrl
    secret_key: SecretStr

    database_url: SecretStr
    database_pool_size: int = Field(default=10, ge=1, le=30)
    redis_url: SecretStr
    redis_key_prefix: str = "logbook"

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_from: str

    archive_directory: Path
    max_archive_bytes: int = 2 * GIGABYTE
    max_unpacked_archive_bytes: int = 20 * GIGABYTE

    development_origin_pattern: str | None = None
    development_redirect_uri_pattern: str | None = None

    @property
    def origin(self) -> str:
        return str(self.public_url).rstrip("/")

    @property
    def is_https(self) -> bool:
        return self.public_url.scheme == "https"

    @model_validator(mode="after")
    def validate_deployment(self) -> Self:
        if self.public_url.path != "/":
            raise ValueError("LOGBOOK_PUBLIC_URL must have no path")
        if self.environment == "development":
            return self
        if is_placeholder(self.secret_key.get_secret_value()):
            raise ValueError(
                f"LOGBOOK_SECRET_KEY must be at least {MIN_SECRET_KEY_LENGTH} random characters; "
                "generate it with `openssl rand -hex 32`"
            )
        if not self.is_https:
            raise ValueError("LOGBOOK_PUBLIC_URL must use https outside development")
        if self.development_origin_pattern or self.development_redirect_uri_pattern:
            raise ValueError("LOGBOOK_DEVELOPMENT_* variables must be unset outside development")
        return self


def is_placeholder(secret_key: str) -> bool:
    return (
        len(secret_key) < MIN_SECRET_KEY_LENGTH
        or len(set(secret_key)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
        or any(word in secret_key.lower() for word in PLACEHOLDER_WORDS)
    )


@cache
def get_settings() -> Settings:
    return Settings()
