from authlib.oauth2.rfc6749 import OAuth2Request
from authlib.oauth2.rfc7009 import RevocationEndpoint

from logbook.oauth.models import RefreshToken
from logbook.oauth.service import lock_refresh_token, revoke_grant


class GrantRevocationEndpoint(RevocationEndpoint):
    CLIENT_AUTH_METHODS = ("none",)
    SUPPORTED_TOKEN_TYPES = ("refresh_token",)

    def query_token(self, token_string: str, token_type_hint: str | None) -> RefreshToken | None:
        return lock_refresh_token(self.server.session, token=token_string)

    def revoke_token(self, token: RefreshToken, request: OAuth2Request) -> None:
        revoke_grant(self.server.session, grant_id=token.grant_id)
