from collections import Counter
from datetime import timedelta
from typing import Literal
from uuid import UUID

from sqlalchemy.orm import Session

from logbook.archives.format import list_workout_entries, open_archive, read_entry
from logbook.archives.jobs import update_job
from logbook.archives.models import ArchiveJob
from logbook.archives.storage import get_archive_path
from logbook.database import open_transaction
from logbook.results import service
from logbook.results.changes import lock_account
from logbook.results.models import Result
from logbook.results.samples import store_samples
from logbook.results.schemas import MatchQuery, StrokesUpload
from logbook.results.workout import WorkoutData, WorkoutDetail

MAX_DUPLICATE_START_DIFFERENCE = timedelta(seconds=60)

Outcome = Literal["added", "updated", "unchanged"]


def starts_at_other_time(workout: WorkoutData, match: Result) -> bool:
    return (
        workout.has_time_of_day
        and match.has_time_of_day
        and abs(workout.started_at - match.started_at) > MAX_DUPLICATE_START_DIFFERENCE
    )


def is_stored_under_other_uuid(
    session: Session, account_id: int, workout: WorkoutData, archived_ids: set[UUID]
) -> bool:
    """The app's duplicate rule. Two workouts of one archive are never duplicates."""
    query = MatchQuery(
        date=service.get_local_start(workout).date(),
        machine=workout.machine_type,
        distance=workout.distance_m,
        time=workout.total_time_tenths,
    )
    return any(
        match.workout_id not in archived_ids and not starts_at_other_time(workout, match)
        for match in service.find_matches(session, account_id=account_id, query=query)
    )


def import_workout(
    session: Session, *, account_id: int, detail: WorkoutDetail, archived_ids: set[UUID]
) -> Outcome:
    account = lock_account(session, account_id=account_id)
    previous_change_number = account.last_change_number
    existing = service.find_result_of_workout(
        session, account_id=account_id, workout_id=detail.workout.id
    )
    if existing is not None:
        result = service.update_result(
            session, account_id=account_id, result_id=existing.id, upload=detail
        )
    elif is_stored_under_other_uuid(session, account_id, detail.workout, archived_ids):
        return "unchanged"
    else:
        result = service.create_result(session, account_id=account_id, upload=detail)

    if detail.samples:
        # Already validated, and not subject to the limit on samples per request.
        series = StrokesUpload.model_construct(
            updated_at=detail.workout.updated_at,
            total_count=len(detail.samples),
            start_index=0,
            samples=detail.samples,
        )
        store_samples(session, account_id=account_id, result_id=result.id, upload=series)

    if existing is None:
        return "added"
    return "updated" if account.last_change_number > previous_change_number else "unchanged"


def import_logbook(job: ArchiveJob) -> None:
    """Validates every entry before it stores one. Repeating an interrupted import completes it."""
    with open_archive(get_archive_path(job.account_id, job.id)) as archive:
        entries = list_workout_entries(archive)
        archived_ids = {read_entry(archive, entry, WorkoutDetail).workout.id for entry in entries}
        outcomes: Counter[Outcome] = Counter()
        for entry in entries:
            detail = read_entry(archive, entry, WorkoutDetail)
            with open_transaction() as session:
                outcome = import_workout(
                    session, account_id=job.account_id, detail=detail, archived_ids=archived_ids
                )
                outcomes[outcome] += 1
                update_job(
                    session,
                    job,
                    total_count=len(entries),
                    processed_count=outcomes.total(),
                    added_count=outcomes["added"],
                    updated_count=outcomes["updated"],
                )
