from datetime import timedelta
from functools import partial

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from logbook.accounts.models import Account, BrowserSession, PasswordReset, Registration
from logbook.accounts.passwords import hash_password
from logbook.archives.storage import delete_account_files
from logbook.clock import get_current_time
from logbook.database import run_after_commit
from logbook.errors import ExpiredLinkError
from logbook.oauth.models import AuthorizationCode, Grant
from logbook.secret_tokens import generate_token, hash_token

REGISTRATION_LIFETIME = timedelta(hours=24)
PASSWORD_RESET_LIFETIME = timedelta(hours=1)


def find_account(session: Session, *, email: str) -> Account | None:
    return session.scalar(select(Account).where(Account.email == email))


def create_registration(session: Session, *, email: str, password: str) -> Registration:
    """Does the same work for known and unknown addresses; the mail task tells them apart."""
    registration = Registration(
        email=email,
        password_hash=hash_password(password),
        expires_at=get_current_time() + REGISTRATION_LIFETIME,
    )
    session.add(registration)
    session.flush()
    return registration


def issue_registration_token(registration: Registration) -> str:
    token = generate_token()
    registration.token_hash = hash_token(token)
    return token


def get_registration(session: Session, *, token: str) -> Registration:
    registration = session.scalar(
        select(Registration).where(
            Registration.token_hash == hash_token(token),
            Registration.expires_at > get_current_time(),
        )
    )
    if registration is None:
        raise ExpiredLinkError
    return registration


def confirm_registration(session: Session, *, registration: Registration) -> Account:
    account: Account | None = session.scalar(
        insert(Account)
        .values(email=registration.email, password_hash=registration.password_hash)
        .on_conflict_do_nothing()
        .returning(Account)
    )
    if account is None:
        raise ExpiredLinkError
    session.execute(delete(Registration).where(Registration.email == account.email))
    return account


def issue_password_reset_token(session: Session, *, account_id: int) -> str:
    token = generate_token()
    session.add(
        PasswordReset(
            token_hash=hash_token(token),
            account_id=account_id,
            expires_at=get_current_time() + PASSWORD_RESET_LIFETIME,
        )
    )
    return token


def get_password_reset_account(session: Session, *, token: str) -> Account:
    """Locks the token's row, so that concurrent requests cannot both use it."""
    account = session.scalar(
        select(Account)
        .join(PasswordReset)
        .where(
            PasswordReset.token_hash == hash_token(token),
            PasswordReset.expires_at > get_current_time(),
        )
        .with_for_update(of=PasswordReset)
    )
    if account is None:
        raise ExpiredLinkError
    return account


def set_password(session: Session, *, account: Account, password: str) -> None:
    """Also revokes every sign-in, authorization code and reset link of `account`."""
    account.password_hash = hash_password(password)
    for model in (PasswordReset, BrowserSession, AuthorizationCode, Grant):
        session.execute(delete(model).where(model.account_id == account.id))


def delete_account(session: Session, *, account: Account) -> None:
    """Foreign keys cascade to every row that the account owns."""
    session.execute(delete(Registration).where(Registration.email == account.email))
    session.delete(account)
    run_after_commit(session, partial(delete_account_files, account.id))
