from typing import Any

from authlib.oauth2.rfc6749 import AuthorizationServer, OAuth2Request
from authlib.oauth2.rfc6749.requests import BasicOAuth2Payload
from authlib.oauth2.rfc6750 import BearerTokenGenerator
from fastapi import Request, Response
from fastapi.responses import JSONResponse
from sqlalchemy.orm import Session

from logbook.oauth.access_tokens import ACCESS_TOKEN_LIFETIME, encode_access_token
from logbook.oauth.client import CLIENT_ID, AppClient
from logbook.oauth.code_grant import CodeGrant, S256CodeChallenge
from logbook.oauth.refresh_grant import RotatingRefreshGrant
from logbook.oauth.revocation import GrantRevocationEndpoint
from logbook.oauth.service import store_refresh_token
from logbook.secret_tokens import generate_token
from logbook.settings import get_settings

token_generator = BearerTokenGenerator(
    access_token_generator=lambda user, **_: encode_access_token(user),
    refresh_token_generator=lambda **_: generate_token(),
    expires_generator=int(ACCESS_TOKEN_LIFETIME.total_seconds()),
)


class AuthlibRequest(OAuth2Request):
    def __init__(self, request: Request, parameters: dict[str, str]) -> None:
        # TLS ends at the proxy, so Authlib's transport check gets the public URL.
        super().__init__(request.method, get_settings().origin + request.url.path)
        self.payload = BasicOAuth2Payload(parameters)
        self.parameters = parameters

    @property
    def args(self) -> dict[str, str]:
        return self.parameters

    @property
    def form(self) -> dict[str, str]:
        return self.parameters


class LogbookAuthorizationServer(AuthorizationServer):
    """One instance per request, because it holds the request's database session."""

    def __init__(self, session: Session) -> None:
        super().__init__()
        self.session = session
        self.register_token_generator("default", token_generator)
        self.register_grant(CodeGrant, [S256CodeChallenge(required=True)])
        self.register_grant(RotatingRefreshGrant)
        self.register_endpoint(GrantRevocationEndpoint)

    def query_client(self, client_id: str) -> AppClient | None:
        return AppClient() if client_id == CLIENT_ID else None

    def save_token(self, token: dict[str, Any], request: AuthlibRequest) -> None:
        store_refresh_token(self.session, grant=request.user, token=token["refresh_token"])

    def create_oauth2_request(self, request: AuthlibRequest) -> AuthlibRequest:
        return request

    def handle_response(
        self, status: int, body: dict[str, Any] | str, headers: list[tuple[str, str]]
    ) -> Response:
        response_class = JSONResponse if isinstance(body, dict) else Response
        return response_class(body, status, dict(headers))

    def send_signal(self, name: str, *args: object, **kwargs: object) -> None:
        """Nothing subscribes to Authlib's signals."""
