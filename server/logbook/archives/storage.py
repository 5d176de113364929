"""Archive files are at `<archive_directory>/<account id>/<job id>.zip`."""

import shutil
from contextlib import suppress
from datetime import datetime
from pathlib import Path
from uuid import UUID

from logbook.settings import get_settings


def get_account_directory(account_id: int) -> Path:
    return get_settings().archive_directory / str(account_id)


def get_archive_path(account_id: int, job_id: UUID) -> Path:
    return get_account_directory(account_id) / f"{job_id}.zip"


def create_account_directory(account_id: int) -> None:
    get_account_directory(account_id).mkdir(mode=0o700, parents=True, exist_ok=True)


def delete_account_files(account_id: int) -> None:
    directory = get_account_directory(account_id)
    if directory.exists():
        shutil.rmtree(directory)


def delete_files_modified_before(cutoff: datetime) -> None:
    """Selects by age, so that it also deletes a file whose job was never committed."""
    for path in get_settings().archive_directory.glob("[0-9]*/*-*-*-*-*.zip"):
        # Every worker instance runs the purge at the same minute.
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < cutoff.timestamp():
                path.unlink()
