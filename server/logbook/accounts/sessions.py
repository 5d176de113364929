from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from logbook.accounts.models import Account, BrowserSession
from logbook.clock import get_current_time
from logbook.secret_tokens import generate_token, hash_token

BROWSER_SESSION_LIFETIME = timedelta(days=14)


def create_browser_session(session: Session, *, account_id: int) -> str:
    token = generate_token()
    session.add(
        BrowserSession(
            token_hash=hash_token(token),
            account_id=account_id,
            expires_at=get_current_time() + BROWSER_SESSION_LIFETIME,
        )
    )
    return token


def find_browser_account(session: Session, *, token: str) -> Account | None:
    return session.scalar(
        select(Account)
        .join(BrowserSession)
        .where(
            BrowserSession.token_hash == hash_token(token),
            BrowserSession.expires_at > get_current_time(),
        )
    )


def delete_browser_session(session: Session, *, token: str) -> None:
    session.execute(delete(BrowserSession).where(BrowserSession.token_hash == hash_token(token)))
