"""Test logins for the development database."""

from datetime import timedelta
from random import Random

from sqlalchemy.orm import Session

from dev.sample_data import build_samples, build_upload
from logbook.accounts.models import Account
from logbook.accounts.passwords import hash_password
from logbook.accounts.service import find_account
from logbook.archives.importer import import_workout
from logbook.clock import get_current_time
from logbook.database import open_transaction
from logbook.results.workout import WorkoutDetail

PASSWORD = "splitline-dev"
EMPTY_ACCOUNT_EMAIL = "athlete@example.org"
HISTORY_ACCOUNT_EMAIL = "history@example.org"
# End-to-end tests take one account each, so that they do not share a logbook.
NUMBERED_ACCOUNT_EMAILS = [f"athlete{number}@example.org" for number in range(1, 51)]

HISTORY_LENGTH = 24
# Name, machine type, distance in metres and pace in tenths per 500 m.
HISTORY_PATTERNS = [
    ("Steady row", "rower", 8000, 1260),
    ("", "rower", 2000, 1110),
    ("Recovery ride", "bike", 15000, 640),
    ("", "ski", 5000, 1370),
    ("Long row", "rower", 12000, 1290),
]


def seed_history(session: Session, account: Account) -> None:
    random = Random(1)
    today = get_current_time().replace(hour=7, minute=42, second=0)
    for index in range(HISTORY_LENGTH):
        name, machine_type, distance_m, pace = HISTORY_PATTERNS[index % len(HISTORY_PATTERNS)]
        time_tenths = distance_m * pace // 500 + 5 * random.randint(-30, 30)
        upload = build_upload(
            distance_m=distance_m,
            time_tenths=time_tenths,
            started_at=today - timedelta(days=1 + 2 * index),
            name=name,
            machineType=machine_type,
        )
        samples = build_samples(time_tenths // 10, distance_m=distance_m, time_tenths=time_tenths)
        detail = WorkoutDetail.model_validate(upload | {"samples": samples})
        import_workout(session, account_id=account.id, detail=detail, archived_ids=set())


def seed_accounts() -> None:
    """Creates the accounts that are missing."""
    password_hash = hash_password(PASSWORD)
    with open_transaction() as session:
        for email in (EMPTY_ACCOUNT_EMAIL, HISTORY_ACCOUNT_EMAIL, *NUMBERED_ACCOUNT_EMAILS):
            if find_account(session, email=email):
                continue
            account = Account(email=email, password_hash=password_hash)
            session.add(account)
            session.flush()
            if email == HISTORY_ACCOUNT_EMAIL:
                seed_history(session, account)
