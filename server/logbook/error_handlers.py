import logging
from collections.abc import Mapping, Sequence
from typing import Any

import kombu.exceptions
import redis.exceptions
import sqlalchemy.exc
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from logbook.accounts.dependencies import SignInRequiredError
from logbook.errors import InvalidRequestError, LogbookError, NotFoundError, UnavailableError
from logbook.schemas import ErrorResponse
from logbook.web.rendering import redirect_to, render_page

logger = logging.getLogger(__name__)

MAX_REPORTED_VALIDATION_ERRORS = 5
CODES_BY_STATUS = {
    404: NotFoundError.code,
    405: "method_not_allowed",
    413: "too_large",
    422: InvalidRequestError.code,
}


def build_error_response(
    request: Request, status_code: int, body: ErrorResponse, headers: Mapping[str, str]
) -> Response:
    if "text/html" not in request.headers.get("accept", ""):
        return JSONResponse(body.model_dump(mode="json"), status_code, headers)
    response = render_page(
        request,
        "error.html",
        status_code=status_code,
        code=body.code,
        retry_after_seconds=headers.get("Retry-After"),
    )
    response.headers.update(headers)
    return response


def describe_validation_errors(errors: Sequence[Any]) -> str:
    return "; ".join(
        f"{'.'.join(map(str, error['loc']))}: {error['msg']}"
        for error in errors[:MAX_REPORTED_VALIDATION_ERRORS]
    )


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(LogbookError)
    def handle_logbook_error(request: Request, error: LogbookError) -> Response:
        return build_error_response(
            request, error.status_code, error.build_body(), error.get_headers()
        )

    @app.exception_handler(RequestValidationError)
    def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        message = describe_validation_errors(error.errors())
        return handle_logbook_error(request, InvalidRequestError(message))

    @app.exception_handler(HTTPException)
    def handle_http_error(request: Request, error: HTTPException) -> Response:
        code = CODES_BY_STATUS.get(error.status_code, LogbookError.code)
        body = ErrorResponse(code=code, message=error.detail)
        return build_error_response(request, error.status_code, body, error.headers or {})

    @app.exception_handler(kombu.exceptions.OperationalError)
    @app.exception_handler(redis.exceptions.RedisError)
    @app.exception_handler(sqlalchemy.exc.OperationalError)
    def handle_outage(request: Request, error: Exception) -> Response:
        logger.error("%s %s failed: %s", request.method, request.url.path, error)
        service_name = "PostgreSQL" if isinstance(error, sqlalchemy.exc.DBAPIError) else "Redis"
        return handle_logbook_error(request, UnavailableError(f"{service_name} is unavailable"))

    @app.exception_handler(SignInRequiredError)
    def handle_missing_sign_in(request: Request, error: SignInRequiredError) -> Response:
        return redirect_to("/sign-in")

    @app.exception_handler(Exception)
    def handle_unexpected_error(request: Request, error: Exception) -> Response:
        """Starlette re-raises `error` after this response, so the ASGI server logs it."""
        body = ErrorResponse(code="internal_error", message="Internal server error")
        return build_error_response(request, 500, body, {})
