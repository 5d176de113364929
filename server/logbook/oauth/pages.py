from typing import Any

from authlib.oauth2 import OAuth2Error
from fastapi import Request, Response

from logbook.accounts.dependencies import remember_return_path, require_account, sign_out_browser
from logbook.dependencies import DatabaseSession
from logbook.errors import LogbookError
from logbook.oauth.server import AuthlibRequest, LogbookAuthorizationServer
from logbook.web.forms import SubmittedForm, create_page_router
from logbook.web.rendering import redirect_to, render_page

# The query is kept in the session cookie during sign-in, and a cookie holds 4 kB.
MAX_QUERY_LENGTH = 2000

router = create_page_router()


class InvalidAuthorizationError(LogbookError):
    code = "invalid_authorization"


def validate_authorization(request: Request, server: LogbookAuthorizationServer) -> Any:
    """Returns Authlib's grant. An invalid request gets an error page and never a redirect."""
    if len(request.url.query) > MAX_QUERY_LENGTH:
        raise InvalidAuthorizationError(f"The query exceeds {MAX_QUERY_LENGTH} characters")
    # Authlib quotes an unsupported value in its error, and raises ValueError if that is not ASCII.
    if request.query_params.get("response_type") != "code":
        raise InvalidAuthorizationError("'response_type' must be code")
    try:
        return server.get_consent_grant(AuthlibRequest(request, dict(request.query_params)))
    except OAuth2Error as error:
        raise InvalidAuthorizationError(error.description) from error


@router.get("/oauth/authorize")
def show_consent(request: Request, session: DatabaseSession) -> Response:
    """Always asks, because any app on a phone can claim a public client's id (RFC 8252, 8.6)."""
    validate_authorization(request, LogbookAuthorizationServer(session))
    return render_page(request, "oauth/consent.html", account=require_account(request, session))


@router.post("/oauth/authorize")
def submit_consent(request: Request, form: SubmittedForm, session: DatabaseSession) -> Response:
    server = LogbookAuthorizationServer(session)
    grant = validate_authorization(request, server)
    if form.get("decision") == "switch_account":
        sign_out_browser(request, session)
        remember_return_path(request)
        return redirect_to("/sign-in")
    account = require_account(request, session)
    response: Response = server.create_authorization_response(
        grant.request, account if form.get("decision") == "allow" else None, grant=grant
    )
    return response
