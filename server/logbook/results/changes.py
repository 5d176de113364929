"""Change numbers, which order the change list, and the notification of open apps."""

import logging
from functools import partial

from redis import RedisError
from sqlalchemy import select
from sqlalchemy.orm import Session

from logbook.accounts.models import Account
from logbook.clock import get_current_time
from logbook.database import run_after_commit
from logbook.errors import InvalidTokenError
from logbook.redis_client import build_redis_key, get_redis

logger = logging.getLogger(__name__)


def lock_account(session: Session, *, account_id: int) -> Account:
    """Every write to a logbook takes this lock first and holds it until its commit.

    An account's changes therefore become visible in the order of their numbers, and a reader
    that has seen one number has seen all lower ones. A database sequence gives no such guarantee.
    """
    account = session.scalar(
        select(Account)
        .where(Account.id == account_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if account is None:
        raise InvalidTokenError
    return account


def record_change(session: Session, *, locked_account: Account) -> int:
    """Returns the next change number and notifies the account's sockets after the commit.

    A number is at least the Unix time in milliseconds, so that the cursors which phones hold
    stay valid after the database is restored from an older backup.
    """
    unix_milliseconds = int(get_current_time().timestamp() * 1000)
    change_number = max(locked_account.last_change_number + 1, unix_milliseconds)
    locked_account.last_change_number = change_number
    run_after_commit(session, partial(publish_change, locked_account.id))
    return change_number


def build_channel_name(account_id: int) -> str:
    return build_redis_key("changes", account_id)


def publish_change(account_id: int) -> None:
    """A failure must not fail the committed upload; apps read the change list on reconnecting."""
    try:
        get_redis().publish(build_channel_name(account_id), "changed")
    except RedisError as error:
        logger.warning("Could not publish a change of account %d: %s", account_id, error)
