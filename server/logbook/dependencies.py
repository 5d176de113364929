from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import Depends
from fastapi.concurrency import contextmanager_in_threadpool
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

from logbook.database import open_transaction


@asynccontextmanager
async def open_request_transaction(connection: HTTPConnection) -> AsyncIterator[Session]:
    """Admits as many transactions as the connection pool can serve.

    A request keeps its database connection between calls into the thread pool. Without the
    semaphore, requests that wait for a connection would occupy every thread and deadlock it.
    """
    async with (
        connection.state.transaction_semaphore,
        contextmanager_in_threadpool(open_transaction()) as session,
    ):
        yield session


async def provide_session(connection: HTTPConnection) -> AsyncIterator[Session]:
    async with open_request_transaction(connection) as session:
        yield session


# The scope "function" commits before the response is sent.
DatabaseSession = Annotated[Session, Depends(provide_session, scope="function")]
