from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from logbook.clock import get_current_time
from logbook.errors import InvalidTokenError
from logbook.oauth.access_tokens import AccessClaims, decode_access_token
from logbook.oauth.models import Grant, RefreshToken
from logbook.secret_tokens import hash_token

REFRESH_TOKEN_LIFETIME = timedelta(days=365)


def create_grant(session: Session, *, account_id: int) -> Grant:
    grant = Grant(account_id=account_id, expires_at=get_current_time() + REFRESH_TOKEN_LIFETIME)
    session.add(grant)
    session.flush()
    return grant


def revoke_grant(session: Session, *, grant_id: UUID) -> None:
    session.execute(delete(Grant).where(Grant.id == grant_id))


def authenticate_access_token(session: Session, *, token: str) -> AccessClaims:
    """Reads the grant, so that a revocation takes effect before the token expires."""
    claims = decode_access_token(token)
    if session.scalar(select(Grant.id).where(Grant.id == claims.grant_id)) is None:
        raise InvalidTokenError
    return claims


def store_refresh_token(session: Session, *, grant: Grant, token: str) -> None:
    grant.expires_at = get_current_time() + REFRESH_TOKEN_LIFETIME
    session.add(
        RefreshToken(
            token_hash=hash_token(token),
            grant_id=grant.id,
            predecessor_hash=grant.last_used_token_hash,
            expires_at=grant.expires_at,
        )
    )


def lock_refresh_token(session: Session, *, token: str) -> RefreshToken | None:
    """Locks the token's grant, which serialises the refreshes of one sign-in."""
    row = session.execute(
        select(RefreshToken, Grant)
        .join(Grant)
        .where(
            RefreshToken.token_hash == hash_token(token),
            RefreshToken.expires_at > get_current_time(),
        )
        .with_for_update(of=Grant)
    ).first()
    return row[0] if row else None


def use_refresh_token(session: Session, *, token: str) -> RefreshToken | None:
    """Accepts the token that was used last, whose reply may have been lost, and its successors.

    Any other token of the grant shows that two parties hold its tokens, and revokes it.
    """
    refresh_token = lock_refresh_token(session, token=token)
    if refresh_token is None:
        return None
    grant = refresh_token.grant
    if grant.last_used_token_hash not in (refresh_token.token_hash, refresh_token.predecessor_hash):
        revoke_grant(session, grant_id=grant.id)
        return None
    grant.last_used_token_hash = refresh_token.token_hash
    return refresh_token
