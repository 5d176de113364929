"""An archive is a ZIP file with `manifest.json` and one `results/<workout UUID>.json` each."""

import zlib
from pathlib import Path
from typing import Literal, TypeVar
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile, ZipInfo

from jinja2.filters import do_filesizeformat
from pydantic import BaseModel, ValidationError

from logbook.results.workout import WorkoutDetail
from logbook.settings import get_settings

MANIFEST_NAME = "manifest.json"
RESULTS_PREFIX = "results/"
MAX_RESULT_COUNT = 100_000
# A workout with MAX_SAMPLE_COUNT samples needs about 60 MB.
MAX_ENTRY_BYTES = 80 * 10**6
# What zipfile raises for a truncated, corrupt, encrypted or unsupported file.
ZIP_ERRORS = (BadZipFile, EOFError, NotImplementedError, RuntimeError, ValueError, zlib.error)
NOT_AN_ARCHIVE_MESSAGE = "This file isn't a Splitline logbook archive."

ModelT = TypeVar("ModelT", bound=BaseModel)


class InvalidArchiveError(Exception):
    """The message is shown to the user."""


class Manifest(BaseModel):
    format: Literal["splitline-logbook"]
    version: Literal[1]


def create_archive(path: Path) -> ZipFile:
    archive = ZipFile(path, "w", ZIP_DEFLATED)
    manifest = Manifest(format="splitline-logbook", version=1)
    archive.writestr(MANIFEST_NAME, manifest.model_dump_json())
    return archive


def write_workout(archive: ZipFile, detail: WorkoutDetail) -> None:
    archive.writestr(f"{RESULTS_PREFIX}{detail.workout.id}.json", detail.model_dump_json())


def open_archive(path: Path) -> ZipFile:
    try:
        return ZipFile(path)
    except ZIP_ERRORS as error:
        raise InvalidArchiveError(NOT_AN_ARCHIVE_MESSAGE) from error


def list_workout_entries(archive: ZipFile) -> list[ZipInfo]:
    """Checks the manifest and the declared sizes; `read_entry` never unpacks more than those."""
    if MANIFEST_NAME not in archive.namelist():
        raise InvalidArchiveError(NOT_AN_ARCHIVE_MESSAGE)
    read_entry(archive, archive.getinfo(MANIFEST_NAME), Manifest)
    entries = [
        entry
        for entry in archive.infolist()
        if entry.filename.startswith(RESULTS_PREFIX) and entry.filename.endswith(".json")
    ]
    if len(entries) > MAX_RESULT_COUNT:
        raise InvalidArchiveError(f"The archive has more than {MAX_RESULT_COUNT:,} workouts.")
    max_bytes = get_settings().max_unpacked_archive_bytes
    if sum(entry.file_size for entry in entries) > max_bytes:
        raise InvalidArchiveError(
            f"The archive unpacks to more than {do_filesizeformat(max_bytes)}, this server's limit."
        )
    return entries


def read_entry(archive: ZipFile, entry: ZipInfo, model: type[ModelT]) -> ModelT:
    name = entry.filename[:100]
    if entry.file_size > MAX_ENTRY_BYTES:
        raise InvalidArchiveError(f"{name} is larger than {do_filesizeformat(MAX_ENTRY_BYTES)}.")
    # zipfile bounds its output only for these two methods.
    if entry.compress_type not in (ZIP_DEFLATED, ZIP_STORED):
        raise InvalidArchiveError(f"{name} uses a kind of compression that isn't supported.")
    try:
        with archive.open(entry) as file:
            content = file.read(entry.file_size)
    except ZIP_ERRORS as error:
        raise InvalidArchiveError(f"{name} is damaged or encrypted.") from error
    try:
        return model.model_validate_json(content)
    except ValidationError as error:
        first_error = error.errors()[0]
        location = ".".join(map(str, first_error["loc"])) or "file"
        raise InvalidArchiveError(
            f"{name} isn't valid ({location}: {first_error['msg']})."
        ) from error
