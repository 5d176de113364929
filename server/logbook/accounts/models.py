from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey, Identity, func
from sqlalchemy.orm import Mapped, mapped_column

from logbook.database import Base


class Account(Base):
    """Exists only once its address is confirmed; until then there is a `Registration`."""

    __tablename__ = "accounts"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # Both are written only under the row lock that `results.changes.lock_account` takes.
    last_change_number: Mapped[int] = mapped_column(BigInteger, server_default="0")
    result_count: Mapped[int] = mapped_column(server_default="0")


class AccountOwned:
    account_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )


class Expiring:
    """The scheduled purge deletes a row after `expires_at`."""

    expires_at: Mapped[datetime] = mapped_column(index=True)


class Registration(Expiring, Base):
    __tablename__ = "registrations"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    email: Mapped[str] = mapped_column(index=True)
    password_hash: Mapped[str]
    # Set by the mail task, so that the token never passes through the broker.
    token_hash: Mapped[str | None] = mapped_column(unique=True)


class PasswordReset(AccountOwned, Expiring, Base):
    __tablename__ = "password_resets"

    token_hash: Mapped[str] = mapped_column(primary_key=True)


class BrowserSession(AccountOwned, Expiring, Base):
    __tablename__ = "browser_sessions"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
