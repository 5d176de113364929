from fastapi import APIRouter

from logbook.accounts.models import Account
from logbook.dependencies import DatabaseSession
from logbook.errors import InvalidTokenError
from logbook.oauth.dependencies import BearerAccountId
from logbook.schemas import ApiModel, ErrorResponse

router = APIRouter(tags=["account"])


class AccountProfile(ApiModel):
    id: int
    email: str


@router.get("/me", responses={401: {"model": ErrorResponse}})
def get_account(session: DatabaseSession, account_id: BearerAccountId) -> AccountProfile:
    """The account that the access token belongs to."""
    account = session.get(Account, account_id)
    if account is None:
        raise InvalidTokenError
    return AccountProfile(id=account.id, email=account.email)
