"""Field names follow RFC 6749 and RFC 7009, so they are not camelCase."""

from typing import Literal

from pydantic import BaseModel, Field


class TokenRequest(BaseModel):
    grant_type: str = Field(description="`authorization_code` or `refresh_token`.")
    client_id: str
    code: str | None = None
    code_verifier: str | None = None
    redirect_uri: str | None = None
    refresh_token: str | None = None


class TokenResponse(BaseModel):
    token_type: Literal["Bearer"]
    access_token: str
    expires_in: int = Field(description="Lifetime of the access token in seconds.")
    refresh_token: str


class RevocationRequest(BaseModel):
    client_id: str
    token: str = Field(description="A refresh token.")
    token_type_hint: str | None = None


class OAuthErrorResponse(BaseModel):
    error: str = Field(description="`invalid_grant` if the code or refresh token is refused.")
    error_description: str | None = None
