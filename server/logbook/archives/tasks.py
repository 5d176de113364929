import logging
from uuid import UUID

from sqlalchemy.exc import OperationalError

from logbook.archives.exporter import export_logbook
from logbook.archives.format import InvalidArchiveError
from logbook.archives.importer import import_logbook
from logbook.archives.jobs import update_job
from logbook.archives.models import ArchiveJob
from logbook.archives.storage import get_archive_path
from logbook.database import open_transaction
from logbook.jobs import celery_app

logger = logging.getLogger(__name__)

UNEXPECTED_FAILURE_MESSAGE = "Something went wrong on the server. Try again; nothing is doubled."


def execute_job(job: ArchiveJob) -> str | None:
    """Returns the reason for a failure. A database outage propagates, so that the task retries."""
    try:
        if job.kind == "export":
            export_logbook(job)
        else:
            import_logbook(job)
    except InvalidArchiveError as error:
        return f"{error} Nothing was imported."
    except OperationalError:
        raise
    except Exception:
        logger.exception("Archive job %s failed", job.id)
        return UNEXPECTED_FAILURE_MESSAGE
    return None


@celery_app.task(
    name="archives.run_job", autoretry_for=(OperationalError,), retry_backoff=5, max_retries=20
)
def run_archive_job(job_id: str) -> None:
    with open_transaction() as session:
        job = session.get(ArchiveJob, UUID(job_id))
        if job is None or not job.is_active:
            return
        job.status = "running"

    failure_reason = execute_job(job)
    with open_transaction() as session:
        status = "failed" if failure_reason else "succeeded"
        update_job(session, job, status=status, failure_reason=failure_reason)
    if job.kind == "import" or failure_reason:
        get_archive_path(job.account_id, job.id).unlink(missing_ok=True)
