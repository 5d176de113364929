"""Development values for the server's settings, and the databases that they refer to."""

import os
import re
from pathlib import Path

import redis
from alembic import command
from alembic.config import Config
from sqlalchemy import Engine, NullPool, create_engine, make_url, text
from sqlalchemy.exc import OperationalError

SERVER_DIRECTORY = Path(__file__).parent.parent
LOOPBACK_HOST = "127.0.0.1"
LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"

# Without a host or user, libpq connects through the local socket as the current user.
POSTGRES_URL = os.environ.get("LOGBOOK_DEV_POSTGRES_URL", "postgresql:///postgres")
REDIS_URL = os.environ.get("LOGBOOK_DEV_REDIS_URL", f"redis://{LOOPBACK_HOST}:6379/0")

POSTGRES_ADVICE = """PostgreSQL is not available: {reason}
  Start it (`sudo service postgresql start` or `brew services start postgresql`) and give your user
  a role that can create databases (`sudo -u postgres createuser --createdb "$USER"`), or set
  LOGBOOK_DEV_POSTGRES_URL, for example to postgresql://user:password@localhost:5432/postgres."""
REDIS_ADVICE = """Redis is not available: {reason}
  Start it (`sudo service redis-server start` or `brew services start redis`), or set
  LOGBOOK_DEV_REDIS_URL, for example to redis://localhost:6379/0."""


def build_environment(*, database_name: str, port: int, smtp_port: int) -> dict[str, str]:
    """`database_name` also separates the instance's Redis keys and archives."""
    database_url = make_url(POSTGRES_URL).set(database=database_name)
    return {
        "LOGBOOK_ENVIRONMENT": "development",
        "LOGBOOK_PUBLIC_URL": f"http://localhost:{port}",
        "LOGBOOK_SECRET_KEY": f"development-only-secret-key-of-{database_name}",
        "LOGBOOK_DATABASE_URL": database_url.render_as_string(hide_password=False),
        "LOGBOOK_REDIS_URL": REDIS_URL,
        "LOGBOOK_REDIS_KEY_PREFIX": database_name,
        "LOGBOOK_SMTP_HOST": LOOPBACK_HOST,
        "LOGBOOK_SMTP_PORT": str(smtp_port),
        "LOGBOOK_SMTP_SECURITY": "none",
        "LOGBOOK_SMTP_USERNAME": "",
        "LOGBOOK_MAIL_FROM": "Splitline <logbook@example.org>",
        "LOGBOOK_ARCHIVE_DIRECTORY": str(SERVER_DIRECTORY / ".data" / database_name),
        "LOGBOOK_DEVELOPMENT_ORIGIN_PATTERN": LOOPBACK_ORIGIN_PATTERN,
        "LOGBOOK_DEVELOPMENT_REDIRECT_URI_PATTERN": (
            rf"{LOOPBACK_ORIGIN_PATTERN}/oauth-callback\.html"
        ),
    }


def parse_database_name(name: str) -> str:
    """The name is interpolated into SQL, a Redis pattern and a path, and `--fresh` drops it."""
    if not re.fullmatch(r"splitline[a-z0-9_]{0,50}", name):
        raise ValueError(f"database name {name!r} must match splitline[a-z0-9_]*")
    return name


def create_admin_engine() -> Engine:
    url = make_url(POSTGRES_URL).set(drivername="postgresql+psycopg")
    return create_engine(
        url, isolation_level="AUTOCOMMIT", poolclass=NullPool, connect_args={"connect_timeout": 5}
    )


def find_service_problems() -> list[str]:
    """Returns one message, with what to do, for each of PostgreSQL and Redis that is unusable."""
    problems = []
    try:
        with create_admin_engine().connect() as connection:
            query = "SELECT rolcreatedb OR rolsuper FROM pg_roles WHERE rolname = current_user"
            if not connection.scalar(text(query)):
                problems.append(POSTGRES_ADVICE.format(reason="the role cannot create databases"))
    except OperationalError as error:
        problems.append(POSTGRES_ADVICE.format(reason=str(error.orig).splitlines()[0]))
    try:
        with redis.Redis.from_url(REDIS_URL, socket_connect_timeout=5) as client:
            client.ping()
    except redis.RedisError as error:
        problems.append(REDIS_ADVICE.format(reason=error))
    return problems


def delete_redis_keys(database_name: str) -> None:
    with redis.Redis.from_url(REDIS_URL) as client:
        for key in client.scan_iter(f"{database_name}:*"):
            client.delete(key)


def drop_database(database_name: str) -> None:
    """Also deletes the instance's Redis keys."""
    name = parse_database_name(database_name)
    with create_admin_engine().connect() as connection:
        connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))
    delete_redis_keys(name)


def get_alembic_config() -> Config:
    return Config(toml_file=SERVER_DIRECTORY / "pyproject.toml")


def create_and_migrate_database(database_name: str) -> None:
    """Requires the variables of `build_environment` in `os.environ`."""
    name = parse_database_name(database_name)
    with create_admin_engine().connect() as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": name}):
            connection.execute(text(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'"))
    command.upgrade(get_alembic_config(), "head")
