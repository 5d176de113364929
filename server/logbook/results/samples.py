"""A series arrives in parts and replaces the stored one atomically when its last part arrives."""

from datetime import datetime
from operator import itemgetter
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, func, select, tuple_
from sqlalchemy.orm import Session

from logbook.results.changes import lock_account, record_change
from logbook.results.errors import SampleGapError
from logbook.results.models import Result, SampleChunk
from logbook.results.schemas import ResultDetail, StrokesReceipt, StrokesUpload
from logbook.results.service import build_summary, get_result
from logbook.results.workout import Sample

SAMPLE_FIELD_NAMES = list(Sample.__annotations__)


class SeriesVersion(NamedTuple):
    """Ordered by `updated_at`, then by `length`; the greater version wins."""

    updated_at: datetime
    length: int


def get_stored_version(result: Result) -> SeriesVersion | None:
    if result.samples_updated_at is None:
        return None
    return SeriesVersion(result.samples_updated_at, result.sample_count)


def build_series_filter(result: Result, version: SeriesVersion) -> ColumnElement[bool]:
    return and_(
        SampleChunk.result_id == result.id,
        SampleChunk.series_updated_at == version.updated_at,
        SampleChunk.series_length == version.length,
    )


def insert_chunk(
    session: Session, result: Result, version: SeriesVersion, samples: list[Sample], end_index: int
) -> None:
    session.add(
        SampleChunk(
            result_id=result.id,
            series_updated_at=version.updated_at,
            series_length=version.length,
            end_index=end_index,
            **{name: list(map(itemgetter(name), samples)) for name in SAMPLE_FIELD_NAMES},
        )
    )


def activate_series(session: Session, result: Result, version: SeriesVersion) -> None:
    session.execute(
        delete(SampleChunk).where(
            SampleChunk.result_id == result.id,
            tuple_(SampleChunk.series_updated_at, SampleChunk.series_length) < tuple(version),
        )
    )
    result.samples_updated_at, result.sample_count = version


def store_samples(
    session: Session, *, account_id: int, result_id: UUID, upload: StrokesUpload
) -> StrokesReceipt:
    account = lock_account(session, account_id=account_id)
    result = get_result(session, account_id=account_id, result_id=result_id)
    version = SeriesVersion(upload.updated_at, upload.total_count)
    stored_version = get_stored_version(result)
    if stored_version is not None and version <= stored_version:
        return StrokesReceipt(next_index=version.length, result=build_summary(result))

    next_index = (
        session.scalar(
            select(func.max(SampleChunk.end_index)).where(build_series_filter(result, version))
        )
        or 0
    )
    if upload.start_index > next_index:
        raise SampleGapError(f"startIndex is {upload.start_index}; expected at most {next_index}")

    if new_samples := upload.samples[next_index - upload.start_index :]:
        next_index += len(new_samples)
        insert_chunk(session, result, version, new_samples, next_index)
    if next_index == version.length:
        result.change_number = record_change(session, locked_account=account)
        activate_series(session, result, version)
    return StrokesReceipt(next_index=next_index, result=build_summary(result))


def load_samples(session: Session, result: Result) -> list[dict[str, Any]]:
    version = get_stored_version(result)
    if version is None:
        return []
    chunks = session.execute(
        select(*(getattr(SampleChunk, name) for name in SAMPLE_FIELD_NAMES))
        .where(build_series_filter(result, version))
        .order_by(SampleChunk.end_index)
    )
    return [
        dict(zip(SAMPLE_FIELD_NAMES, values, strict=True))
        for arrays in chunks
        for values in zip(*arrays, strict=True)
    ]


def load_detail(session: Session, *, account_id: int, result_id: UUID) -> ResultDetail:
    result = get_result(session, account_id=account_id, result_id=result_id, lock_for_reading=True)
    return ResultDetail(
        **dict(build_summary(result)), splits=result.splits, samples=load_samples(session, result)
    )
