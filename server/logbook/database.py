from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import datetime
from functools import cache
from typing import Any, ClassVar

from sqlalchemy import DateTime, Engine, MetaData, Text, create_engine, make_url
from sqlalchemy.orm import DeclarativeBase, Session

from logbook.settings import get_settings

AFTER_COMMIT_KEY = "after_commit_callbacks"


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: DateTime(timezone=True), str: Text}


@cache
def get_engine() -> Engine:
    settings = get_settings()
    url = make_url(settings.database_url.get_secret_value())
    return create_engine(
        url.set(drivername="postgresql+psycopg"),
        pool_size=settings.database_pool_size,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"connect_timeout": 5},
    )


@contextmanager
def open_transaction() -> Iterator[Session]:
    """Commits and runs the `run_after_commit` callbacks, or rolls back on an exception."""
    with Session(get_engine(), expire_on_commit=False) as session:
        yield session
        session.commit()
    for callback in session.info.get(AFTER_COMMIT_KEY, []):
        callback()


def run_after_commit(session: Session, callback: Callable[[], object]) -> None:
    """Defers a job or notification until other connections can read what it refers to."""
    session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)
