from sqlalchemy import select

from logbook.archives.format import create_archive, write_workout
from logbook.archives.jobs import update_job
from logbook.archives.models import ArchiveJob
from logbook.archives.storage import create_account_directory, get_archive_path
from logbook.database import open_transaction
from logbook.errors import NotFoundError
from logbook.results.models import Result
from logbook.results.samples import load_detail
from logbook.results.workout import WorkoutDetail


def export_logbook(job: ArchiveJob) -> None:
    """Holds one workout in memory at a time."""
    with open_transaction() as session:
        result_ids = session.scalars(
            select(Result.id).where(Result.account_id == job.account_id).order_by(Result.started_at)
        ).all()
        update_job(session, job, total_count=len(result_ids))

    create_account_directory(job.account_id)
    with create_archive(get_archive_path(job.account_id, job.id)) as archive:
        for processed_count, result_id in enumerate(result_ids, start=1):
            with open_transaction() as session:
                update_job(session, job, processed_count=processed_count)
                try:
                    detail = load_detail(session, account_id=job.account_id, result_id=result_id)
                except NotFoundError:
                    # The result was deleted after the job started.
                    continue
            write_workout(
                archive,
                WorkoutDetail.model_construct(
                    workout=detail.workout, splits=detail.splits, samples=detail.samples
                ),
            )
