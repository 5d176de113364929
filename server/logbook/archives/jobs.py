from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from logbook.archives.models import ArchiveJob, JobKind
from logbook.clock import get_current_time
from logbook.errors import NotFoundError

ARCHIVE_LIFETIME = timedelta(hours=24)


def create_job(session: Session, *, account_id: int, job_id: UUID, kind: JobKind) -> None:
    expires_at = get_current_time() + ARCHIVE_LIFETIME
    session.add(ArchiveJob(id=job_id, account_id=account_id, kind=kind, expires_at=expires_at))


def list_jobs(session: Session, *, account_id: int) -> list[ArchiveJob]:
    """Newest first."""
    return list(
        session.scalars(
            select(ArchiveJob)
            .where(ArchiveJob.account_id == account_id, ArchiveJob.expires_at > get_current_time())
            .order_by(ArchiveJob.created_at.desc())
        )
    )


def get_job(session: Session, *, account_id: int, job_id: UUID) -> ArchiveJob:
    for job in list_jobs(session, account_id=account_id):
        if job.id == job_id:
            return job
    raise NotFoundError(f"The account has no archive job with id {job_id}")


def update_job(session: Session, job: ArchiveJob, **values: object) -> None:
    """`job` may be detached: a job spans one transaction per workout."""
    session.execute(update(ArchiveJob).where(ArchiveJob.id == job.id).values(values))
