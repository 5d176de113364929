from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from logbook.accounts.models import AccountOwned, Expiring
from logbook.database import Base
from logbook.oauth.client import AppClient


class Grant(AccountOwned, Expiring, Base):
    """One sign-in of the app. Deleting it revokes all of its access and refresh tokens."""

    __tablename__ = "oauth_grants"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    last_used_token_hash: Mapped[str | None]


class RefreshToken(Expiring, Base):
    __tablename__ = "oauth_refresh_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    grant_id: Mapped[UUID] = mapped_column(
        ForeignKey("oauth_grants.id", ondelete="CASCADE"), index=True
    )
    # The refresh token that was exchanged for this one; None for the first of a grant.
    predecessor_hash: Mapped[str | None]

    grant: Mapped[Grant] = relationship()

    def check_client(self, client: AppClient) -> bool:
        """The server has a single client."""
        return True

    def get_scope(self) -> str:
        return ""


class AuthorizationCode(AccountOwned, Expiring, Base):
    __tablename__ = "oauth_authorization_codes"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    redirect_uri: Mapped[str]
    code_challenge: Mapped[str]
    # Set when the code is exchanged. No foreign key: the code stays used if the grant is deleted.
    grant_id: Mapped[UUID | None]

    def get_redirect_uri(self) -> str:
        return self.redirect_uri

    def get_scope(self) -> str:
        return ""
