from collections.abc import Callable
from dataclasses import dataclass

from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

SECURITY_HEADERS = {
    # No form-action: browsers apply it to the redirect that returns the code to the app.
    "Content-Security-Policy": "default-src 'self'; base-uri 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}
STRICT_TRANSPORT_SECURITY = "max-age=31536000"


@dataclass
class SecurityHeadersMiddleware:
    app: ASGIApp
    is_https: bool

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                headers.update(SECURITY_HEADERS)
                is_static = scope["path"].startswith("/static/")
                headers["Cache-Control"] = "max-age=3600" if is_static else "no-store"
                if self.is_https:
                    headers["Strict-Transport-Security"] = STRICT_TRANSPORT_SECURITY
            await send(message)

        await self.app(scope, receive, send_with_headers if scope["type"] == "http" else send)


@dataclass
class BodyLimitMiddleware:
    """Raises 413 inside the route, so that the error handlers format it.

    Starlette's own limit always answers in plain text and cannot vary between FastAPI routes.
    """

    app: ASGIApp
    get_max_bytes: Callable[[str], int]

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        max_bytes = self.get_max_bytes(scope["path"])
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            if byte_count > max_bytes:
                raise HTTPException(413, f"The request body exceeds {max_bytes} bytes")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
