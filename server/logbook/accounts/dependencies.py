from typing import Annotated

from fastapi import Depends, Request, Response
from sqlalchemy.orm import Session

from logbook.accounts.models import Account
from logbook.accounts.sessions import (
    create_browser_session,
    delete_browser_session,
    find_browser_account,
)
from logbook.dependencies import DatabaseSession
from logbook.web.rendering import redirect_to

SESSION_TOKEN_KEY = "session_token"
# Kept in the signed cookie and never read from a parameter, which rules out an open redirect.
RETURN_PATH_KEY = "return_path"
HOME_PATH = "/logbook"


class SignInRequiredError(Exception):
    pass


def find_signed_in_account(request: Request, session: DatabaseSession) -> Account | None:
    token = request.session.get(SESSION_TOKEN_KEY)
    return find_browser_account(session, token=token) if token else None


def require_account(request: Request, session: DatabaseSession) -> Account:
    account = find_signed_in_account(request, session)
    if account is None:
        if request.method == "GET":
            remember_return_path(request)
        raise SignInRequiredError
    return account


BrowserAccount = Annotated[Account, Depends(require_account)]


def remember_return_path(request: Request) -> None:
    request.session[RETURN_PATH_KEY] = f"{request.url.path}?{request.url.query}".rstrip("?")


def sign_out_browser(request: Request, session: Session) -> None:
    if token := request.session.get(SESSION_TOKEN_KEY):
        delete_browser_session(session, token=token)
    request.session.clear()


def sign_in_browser(request: Request, session: Session, account: Account) -> Response:
    """Replaces the session and CSRF tokens and redirects to the page that required a sign-in."""
    return_path = request.session.get(RETURN_PATH_KEY, HOME_PATH)
    sign_out_browser(request, session)
    request.session[SESSION_TOKEN_KEY] = create_browser_session(session, account_id=account.id)
    return redirect_to(return_path)
