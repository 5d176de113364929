from collections.abc import Sequence
from datetime import datetime, timedelta, timezone
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from logbook.accounts.models import Account
from logbook.errors import InvalidRequestError, NotFoundError
from logbook.results.changes import lock_account, record_change
from logbook.results.errors import DuplicateResultError
from logbook.results.models import Result
from logbook.results.schemas import ChangePage, MatchQuery, ResultSummary
from logbook.results.workout import ResultUpload, WorkoutData

MATCH_TOLERANCE_M = 1
MATCH_TOLERANCE_TENTHS = 10
MAX_MATCH_COUNT = 200
WORKOUT_COLUMN_NAMES = [name for name in WorkoutData.model_fields if name != "id"]


def get_local_start(workout: WorkoutData | Result) -> datetime:
    return workout.started_at.astimezone(timezone(timedelta(minutes=workout.utc_offset_minutes)))


def build_summary(result: Result) -> ResultSummary:
    columns = {name: getattr(result, name) for name in WORKOUT_COLUMN_NAMES}
    return ResultSummary(
        id=result.id,
        workout=WorkoutData(id=result.workout_id, **columns),
        sample_count=result.sample_count,
        samples_updated_at=result.samples_updated_at,
    )


def serialise_splits(upload: ResultUpload) -> list[dict[str, Any]]:
    return [split.model_dump(by_alias=False) for split in upload.splits]


def copy_upload(upload: ResultUpload, result: Result) -> None:
    for name, value in upload.workout.model_dump(by_alias=False, exclude={"id"}).items():
        setattr(result, name, value)
    result.local_date = get_local_start(upload.workout).date()
    result.splits = serialise_splits(upload)


def get_result(
    session: Session, *, account_id: int, result_id: UUID, lock_for_reading: bool = False
) -> Result:
    """`lock_for_reading` blocks writers, so that further queries see the same version."""
    query = select(Result).where(Result.account_id == account_id, Result.id == result_id)
    result = session.scalar(query.with_for_update(read=True) if lock_for_reading else query)
    if result is None:
        raise NotFoundError(f"The account has no result with id {result_id}")
    return result


def find_result_of_workout(session: Session, *, account_id: int, workout_id: UUID) -> Result | None:
    return session.scalar(
        select(Result).where(Result.account_id == account_id, Result.workout_id == workout_id)
    )


def find_matches(session: Session, *, account_id: int, query: MatchQuery) -> Sequence[Result]:
    return session.scalars(
        select(Result)
        .where(
            Result.account_id == account_id,
            Result.local_date == query.local_date,
            Result.machine_type == query.machine,
            Result.distance_m.between(
                query.distance - MATCH_TOLERANCE_M, query.distance + MATCH_TOLERANCE_M
            ),
            Result.total_time_tenths.between(
                query.time - MATCH_TOLERANCE_TENTHS, query.time + MATCH_TOLERANCE_TENTHS
            ),
        )
        .order_by(Result.started_at)
        .limit(MAX_MATCH_COUNT)
    ).all()


def list_changes(session: Session, *, account_id: int, after: int, limit: int) -> ChangePage:
    results = session.scalars(
        select(Result)
        .where(Result.account_id == account_id, Result.change_number > after)
        .order_by(Result.change_number)
        .limit(limit + 1)
    ).all()
    page = results[:limit]
    total_count = session.scalar(select(Account.result_count).where(Account.id == account_id))
    return ChangePage(
        results=[build_summary(result) for result in page],
        cursor=page[-1].change_number if page else after,
        has_more=len(results) > limit,
        total_count=total_count or 0,
    )


def create_result(session: Session, *, account_id: int, upload: ResultUpload) -> Result:
    account = lock_account(session, account_id=account_id)
    existing = find_result_of_workout(session, account_id=account_id, workout_id=upload.workout.id)
    if existing is not None:
        raise DuplicateResultError(build_summary(existing))
    result = Result(
        id=uuid4(),
        account_id=account_id,
        workout_id=upload.workout.id,
        change_number=record_change(session, locked_account=account),
        sample_count=0,
    )
    copy_upload(upload, result)
    account.result_count += 1
    session.add(result)
    return result


def update_result(
    session: Session, *, account_id: int, result_id: UUID, upload: ResultUpload
) -> Result:
    """Leaves the result unchanged if it is newer than `upload` or equal to it."""
    account = lock_account(session, account_id=account_id)
    result = get_result(session, account_id=account_id, result_id=result_id)
    if upload.workout.id != result.workout_id:
        raise InvalidRequestError(f"workout.id must be {result.workout_id} for result {result.id}")
    if upload.workout.updated_at > result.updated_at or (
        upload.workout.updated_at == result.updated_at and has_changes(upload, result)
    ):
        copy_upload(upload, result)
        result.change_number = record_change(session, locked_account=account)
    return result


def has_changes(upload: ResultUpload, result: Result) -> bool:
    stored_workout = build_summary(result).workout
    return upload.workout != stored_workout or serialise_splits(upload) != result.splits


def delete_result(session: Session, *, account_id: int, result_id: UUID) -> None:
    """The change list has no entry for a deletion, because phones keep their workouts."""
    account = lock_account(session, account_id=account_id)
    session.delete(get_result(session, account_id=account_id, result_id=result_id))
    account.result_count -= 1
    record_change(session, locked_account=account)
