from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from passlib.hash import argon2
from sqlalchemy import func, select, update

from logbook.accounts.models import Account
from logbook.clock import get_current_time
from logbook.database import open_transaction

BASE_URL = "https://testserver"
PASSWORD = "correct horse battery"
NEW_PASSWORD = "another long password"
# A hash states its own cost, and this one is verified in a millisecond.
PASSWORD_HASH = argon2.using(memory_cost=64, rounds=1).hash(PASSWORD)
NEWER_INSTANT = "2026-08-01T00:00:00.000Z"
OLDER_INSTANT = "2026-01-01T00:00:00.000Z"


def create_account(email):
    with open_transaction() as session:
        account = Account(email=email, password_hash=PASSWORD_HASH)
        session.add(account)
    return account


def count_rows(model):
    with open_transaction() as session:
        return session.scalar(select(func.count()).select_from(model))


def expire_rows(model):
    with open_transaction() as session:
        session.execute(update(model).values(expires_at=get_current_time() - timedelta(seconds=1)))


def run_concurrently(function, call_count=8):
    with ThreadPoolExecutor(call_count) as executor:
        return list(executor.map(lambda _: function(), range(call_count)))


def edit_workout(upload, **changes):
    return upload | {"workout": upload["workout"] | changes}
