from typing import Annotated

from fastapi import Depends
from fastapi.security import OAuth2AuthorizationCodeBearer

from logbook.dependencies import DatabaseSession
from logbook.errors import InvalidTokenError
from logbook.oauth.service import authenticate_access_token

bearer_scheme = OAuth2AuthorizationCodeBearer(
    authorizationUrl="/oauth/authorize",
    tokenUrl="/oauth/token",
    scheme_name="OAuth2",
    auto_error=False,
)


def authenticate_bearer(
    token: Annotated[str | None, Depends(bearer_scheme)], session: DatabaseSession
) -> int:
    if token is None:
        raise InvalidTokenError
    return authenticate_access_token(session, token=token).account_id


BearerAccountId = Annotated[int, Depends(authenticate_bearer)]
