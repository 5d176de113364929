from authlib.oauth2.rfc6749 import RefreshTokenGrant

from logbook.oauth.models import Grant, RefreshToken
from logbook.oauth.service import use_refresh_token


class RotatingRefreshGrant(RefreshTokenGrant):
    TOKEN_ENDPOINT_AUTH_METHODS = ("none",)
    INCLUDE_NEW_REFRESH_TOKEN = True

    def authenticate_refresh_token(self, refresh_token: str) -> RefreshToken | None:
        return use_refresh_token(self.server.session, token=refresh_token)

    def authenticate_user(self, refresh_token: RefreshToken) -> Grant:
        return refresh_token.grant

    def revoke_old_credential(self, refresh_token: RefreshToken) -> None:
        """`refresh_token` stays valid until its successor is used; see `use_refresh_token`."""
