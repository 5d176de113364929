import hmac
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt

from logbook.clock import get_current_time
from logbook.errors import InvalidTokenError
from logbook.oauth.models import Grant
from logbook.settings import get_settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
ALGORITHM = "HS256"
AUDIENCE = "splitline-logbook"


@dataclass(frozen=True)
class AccessClaims:
    account_id: int
    grant_id: UUID
    expires_at: datetime


def derive_signing_key() -> bytes:
    """Differs from the key that signs cookies."""
    secret_key = get_settings().secret_key.get_secret_value()
    return hmac.digest(secret_key.encode(), b"access-token", "sha256")


def encode_access_token(grant: Grant, *, lifetime: timedelta = ACCESS_TOKEN_LIFETIME) -> str:
    claims = {
        "aud": AUDIENCE,
        "sub": str(grant.account_id),
        "sid": str(grant.id),
        "exp": get_current_time() + lifetime,
    }
    return jwt.encode(claims, derive_signing_key(), ALGORITHM)


def decode_access_token(token: str) -> AccessClaims:
    try:
        claims = jwt.decode(
            token,
            derive_signing_key(),
            algorithms=[ALGORITHM],
            audience=AUDIENCE,
            options={"require": ["exp", "sub", "sid"]},
        )
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError from error
    return AccessClaims(
        account_id=int(claims["sub"]),
        grant_id=UUID(claims["sid"]),
        expires_at=datetime.fromtimestamp(claims["exp"], UTC),
    )
