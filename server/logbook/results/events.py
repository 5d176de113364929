"""The WebSocket that reports changes of the logbook. docs/server.md describes its messages."""

import asyncio
import logging
from contextlib import suppress
from typing import Literal

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from redis import RedisError
from redis.asyncio import Redis
from sqlalchemy.exc import OperationalError

from logbook.clock import get_current_time
from logbook.dependencies import open_request_transaction
from logbook.errors import InvalidTokenError
from logbook.oauth.access_tokens import AccessClaims
from logbook.oauth.service import authenticate_access_token
from logbook.redis_client import REDIS_TIMEOUT_SECONDS
from logbook.results.changes import build_channel_name
from logbook.schemas import ApiModel
from logbook.settings import get_settings

logger = logging.getLogger(__name__)

AUTHENTICATION_TIMEOUT_SECONDS = 10.0
UNAUTHORIZED_CLOSE_CODE = 4401

router = APIRouter()


class AuthenticateMessage(ApiModel):
    type: Literal["authenticate"]
    access_token: str


async def receive_access_token(websocket: WebSocket) -> str:
    try:
        message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(message["code"])
        return AuthenticateMessage.model_validate_json(message.get("text") or "").access_token
    except (TimeoutError, ValidationError) as error:
        raise InvalidTokenError from error


async def authenticate_socket(websocket: WebSocket, token: str) -> AccessClaims:
    async with open_request_transaction(websocket) as session:
        return await run_in_threadpool(authenticate_access_token, session, token=token)


async def forward_changes(websocket: WebSocket, token: str) -> None:
    """Runs until `token` expires or is revoked, and then raises InvalidTokenError."""
    claims = await authenticate_socket(websocket, token)
    redis = Redis.from_url(
        get_settings().redis_url.get_secret_value(), socket_connect_timeout=REDIS_TIMEOUT_SECONDS
    )
    async with redis, redis.pubsub() as subscription:
        await subscription.subscribe(build_channel_name(claims.account_id))
        while True:
            remaining_seconds = (claims.expires_at - get_current_time()).total_seconds()
            message = await subscription.get_message(timeout=max(remaining_seconds, 0))
            await authenticate_socket(websocket, token)
            if message is not None:
                # Redis confirms the subscription again after a reconnection.
                event_type = "ready" if message["type"] == "subscribe" else "changed"
                await websocket.send_json({"type": event_type})


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        continue
    raise WebSocketDisconnect


async def serve_socket(websocket: WebSocket) -> int | None:
    """Returns the close code, or None if the client has disconnected."""
    close_code: int | None = None
    try:
        token = await receive_access_token(websocket)
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(forward_changes(websocket, token))
            tasks.create_task(wait_for_disconnect(websocket))
    except* InvalidTokenError:
        close_code = UNAUTHORIZED_CLOSE_CODE
    except* (RedisError, OperationalError) as errors:
        logger.warning("Closing an event socket: %s", errors.exceptions[0])
        close_code = status.WS_1013_TRY_AGAIN_LATER
    except* WebSocketDisconnect:
        close_code = None
    return close_code


@router.websocket("/events")
async def stream_events(websocket: WebSocket) -> None:
    await websocket.accept()
    if close_code := await serve_socket(websocket):
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code)
