from typing import Annotated

from fastapi import APIRouter, Form, Request, Response

from logbook.dependencies import DatabaseSession
from logbook.oauth.revocation import GrantRevocationEndpoint
from logbook.oauth.schemas import (
    OAuthErrorResponse,
    RevocationRequest,
    TokenRequest,
    TokenResponse,
)
from logbook.oauth.server import AuthlibRequest, LogbookAuthorizationServer
from logbook.schemas import ErrorResponse

# Authlib returns its errors as responses, so the revocation of a reused token is committed.
router = APIRouter(
    prefix="/oauth",
    tags=["oauth"],
    responses={400: {"model": OAuthErrorResponse}, 422: {"model": ErrorResponse}},
)


@router.post("/token", response_model=TokenResponse)
def create_token(
    request: Request, form: Annotated[TokenRequest, Form()], session: DatabaseSession
) -> Response:
    """Exchanges an authorization code, or a refresh token, for a new pair of tokens.

    A refresh token stays valid until a token that it was exchanged for is used.
    """
    response: Response = LogbookAuthorizationServer(session).create_token_response(
        AuthlibRequest(request, form.model_dump(exclude_none=True))
    )
    return response


@router.post("/revoke")
def revoke_token(
    request: Request, form: Annotated[RevocationRequest, Form()], session: DatabaseSession
) -> Response:
    """Ends the sign-in that a refresh token belongs to. An unknown token also gives 200."""
    response: Response = LogbookAuthorizationServer(session).create_endpoint_response(
        GrantRevocationEndpoint.ENDPOINT_NAME,
        AuthlibRequest(request, form.model_dump(exclude_none=True)),
    )
    return response
