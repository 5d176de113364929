from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import HTTPException, Request, Response
from fastapi.routing import APIRoute
from pydantic_core import from_json


class FastJsonRequest(Request):
    async def json(self) -> Any:
        try:
            return from_json(await self.body())
        except ValueError as error:
            # FastAPI turns any other exception at this point into a 400 without a cause.
            raise HTTPException(422, f"body: invalid JSON: {error}") from error


class FastJsonRoute(APIRoute):
    """Parses the body with Pydantic's parser, which takes half the time of the `json` module."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_fast_json_request(request: Request) -> Response:
            return await handle_request(FastJsonRequest(request.scope, request.receive))

        return handle_fast_json_request
