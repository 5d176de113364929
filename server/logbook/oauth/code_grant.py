from datetime import timedelta

from authlib.oauth2.rfc6749 import AuthorizationCodeGrant, InvalidRequestError, OAuth2Request
from authlib.oauth2.rfc7636 import CodeChallenge
from sqlalchemy.orm import Session

from logbook.clock import get_current_time
from logbook.oauth.client import APP_REDIRECT_URI, AppClient
from logbook.oauth.models import AuthorizationCode, Grant
from logbook.oauth.service import create_grant, revoke_grant
from logbook.secret_tokens import hash_token

AUTHORIZATION_CODE_LIFETIME = timedelta(minutes=5)


class CodeGrant(AuthorizationCodeGrant):
    TOKEN_ENDPOINT_AUTH_METHODS = ("none",)

    @staticmethod
    def validate_authorization_redirect_uri(request: OAuth2Request, client: AppClient) -> str:
        """Authlib's message quotes the URI, and raises ValueError if that is not ASCII."""
        redirect_uri: str = request.payload.redirect_uri or APP_REDIRECT_URI
        if not client.check_redirect_uri(redirect_uri):
            raise InvalidRequestError("'redirect_uri' is not registered for this client.")
        return redirect_uri

    def save_authorization_code(self, code: str, request: OAuth2Request) -> None:
        self.server.session.add(
            AuthorizationCode(
                code_hash=hash_token(code),
                account_id=request.user.id,
                redirect_uri=request.payload.redirect_uri or "",
                code_challenge=request.payload.data["code_challenge"],
                expires_at=get_current_time() + AUTHORIZATION_CODE_LIFETIME,
            )
        )

    def query_authorization_code(self, code: str, client: AppClient) -> AuthorizationCode | None:
        """A second use revokes the tokens of the first (RFC 6749, section 4.1.2)."""
        session: Session = self.server.session
        stored_code = session.get(AuthorizationCode, hash_token(code), with_for_update=True)
        if stored_code is None or stored_code.expires_at <= get_current_time():
            return None
        if stored_code.grant_id is not None:
            revoke_grant(session, grant_id=stored_code.grant_id)
            return None
        return stored_code

    def authenticate_user(self, authorization_code: AuthorizationCode) -> Grant:
        """Authlib passes the returned grant to the token generators as `user`."""
        return create_grant(self.server.session, account_id=authorization_code.account_id)

    def delete_authorization_code(self, authorization_code: AuthorizationCode) -> None:
        """Marks the code as used; the row stays until it expires, to detect a second use."""
        authorization_code.grant_id = self.request.user.id


class S256CodeChallenge(CodeChallenge):
    """Authlib's default also accepts the method `plain` and a request without a challenge."""

    def validate_code_challenge(self, grant: CodeGrant, redirect_uri: str) -> None:
        if grant.request.payload.data.get("code_challenge_method") != "S256":
            raise InvalidRequestError("'code_challenge_method' must be S256.")
        super().validate_code_challenge(grant, redirect_uri)

    def get_authorization_code_challenge_method(self, authorization_code: AuthorizationCode) -> str:
        return "S256"
