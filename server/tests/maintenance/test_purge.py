import os
import time
from uuid import uuid4

import pytest

from logbook.archives.storage import get_account_directory
from logbook.database import Base
from logbook.jobs import celery_app
from logbook.maintenance.tasks import purge_expired
from tests.builders import PASSWORD, count_rows, expire_rows

EXPIRING_TABLES = [table for table in Base.metadata.sorted_tables if "expires_at" in table.columns]


@pytest.fixture
def expiring_rows(browser, phone, account):
    browser.request_code()
    browser.submit_form("/archives/export")
    browser.submit_form("/forgot-password", email=account.email)
    browser.submit_form("/register", email="new@example.org", new_password=PASSWORD)


def test_purge_is_scheduled():
    assert celery_app.conf.beat_schedule["purge"]["task"] == purge_expired.name


def test_current_rows_are_kept(expiring_rows):
    purge_expired()
    assert all(count_rows(table) for table in EXPIRING_TABLES)


def test_expired_rows_are_deleted(expiring_rows):
    for table in EXPIRING_TABLES:
        expire_rows(table)
    purge_expired()
    assert not any(count_rows(table) for table in EXPIRING_TABLES)


@pytest.mark.parametrize(("age_hours", "is_kept"), [(23, True), (25, False)])
def test_archive_file_is_kept_for_24_hours(browser, account, age_hours, is_kept):
    browser.submit_form("/archives/export")
    [path] = get_account_directory(account.id).iterdir()
    modified_at = time.time() - age_hours * 3600
    os.utime(path, (modified_at, modified_at))
    purge_expired()
    assert path.exists() == is_kept


def test_file_that_another_worker_has_deleted_is_skipped(browser, account):
    browser.submit_form("/archives/export")
    directory = get_account_directory(account.id)
    [expired_path] = directory.iterdir()
    os.utime(expired_path, (0, 0))
    # A dangling link is listed, but has no status.
    (directory / f"{uuid4()}.zip").symlink_to(directory / "deleted")
    purge_expired()
    assert not expired_path.exists()
