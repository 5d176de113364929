from logbook.schemas import ErrorResponse


class LogbookError(Exception):
    """Base of the errors that `error_handlers` maps to a response."""

    status_code = 400
    code = "bad_request"

    def get_headers(self) -> dict[str, str]:
        return {}

    def build_body(self) -> ErrorResponse:
        return ErrorResponse(code=self.code, message=str(self))


class InvalidTokenError(LogbookError):
    status_code = 401
    code = "invalid_token"

    def __init__(self) -> None:
        super().__init__("The access token is missing, invalid, expired or revoked")

    def get_headers(self) -> dict[str, str]:
        return {"WWW-Authenticate": "Bearer"}


class CsrfError(LogbookError):
    status_code = 403
    code = "invalid_csrf_token"


class NotFoundError(LogbookError):
    status_code = 404
    code = "not_found"


class ExpiredLinkError(LogbookError):
    status_code = 410
    code = "expired_link"

    def __init__(self) -> None:
        super().__init__("The token in the link is unknown, used or expired")


class InvalidRequestError(LogbookError):
    status_code = 422
    code = "invalid_request"


class RateLimitError(LogbookError):
    status_code = 429
    code = "too_many_requests"

    def __init__(self, *, retry_after_seconds: int) -> None:
        super().__init__(f"Rate limit exceeded; retry after {retry_after_seconds} s")
        self.retry_after_seconds = retry_after_seconds

    def get_headers(self) -> dict[str, str]:
        return {"Retry-After": str(self.retry_after_seconds)}


class UnavailableError(LogbookError):
    status_code = 503
    code = "unavailable"
