import re

from logbook.settings import get_settings

CLIENT_ID = "splitline-app"
APP_REDIRECT_URI = "app.splitline:/oauth/callback"


class AppClient:
    """The app as a public OAuth client, with the methods that Authlib calls."""

    def get_default_redirect_uri(self) -> str:
        return APP_REDIRECT_URI

    def check_redirect_uri(self, redirect_uri: str) -> bool:
        pattern = get_settings().development_redirect_uri_pattern
        is_development_uri = pattern is not None and bool(re.fullmatch(pattern, redirect_uri))
        return redirect_uri == APP_REDIRECT_URI or is_development_uri

    def check_response_type(self, response_type: str) -> bool:
        return response_type == "code"

    def check_grant_type(self, grant_type: str) -> bool:
        return grant_type in ("authorization_code", "refresh_token")

    def check_endpoint_auth_method(self, method: str, endpoint: str) -> bool:
        return method == "none"

    def get_allowed_scope(self, scope: str | None) -> str:
        """There are no scopes: a token gives access to the whole logbook of its account."""
        return ""
