from collections.abc import AsyncIterator
from functools import partial
from typing import Annotated
from uuid import UUID, uuid4

import aiofiles
from fastapi import APIRouter, Depends, Request, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse
from sqlalchemy.orm import Session
from starlette.datastructures import UploadFile

from logbook.accounts.dependencies import BrowserAccount, require_account
from logbook.accounts.models import Account
from logbook.archives import jobs, storage, tasks
from logbook.archives.models import JobKind
from logbook.database import run_after_commit
from logbook.dependencies import DatabaseSession, open_request_transaction
from logbook.errors import NotFoundError
from logbook.rate_limits import RateLimit
from logbook.settings import get_settings
from logbook.web.forms import create_page_router, read_form
from logbook.web.rendering import redirect_to, render_page

UPLOAD_PATH = "/archives/import"
COPY_BUFFER_BYTES = 1024**2
JOB_LIMIT_PER_ACCOUNT = RateLimit("archive-account", max_attempts=10, window_seconds=24 * 3600)

router = create_page_router()
# Separate, because the upload must be authenticated before its body is read.
upload_router = APIRouter(include_in_schema=False)


def start_job(session: Session, *, account_id: int, job_id: UUID, kind: JobKind) -> Response:
    jobs.create_job(session, account_id=account_id, job_id=job_id, kind=kind)
    run_after_commit(session, partial(tasks.run_archive_job.delay, str(job_id)))
    return redirect_to(f"/archives/{job_id}")


@router.get("/archives")
def show_archives(request: Request, session: DatabaseSession, account: BrowserAccount) -> Response:
    return render_page(
        request,
        "archives/index.html",
        account=account,
        jobs=jobs.list_jobs(session, account_id=account.id),
        max_archive_bytes=get_settings().max_archive_bytes,
    )


@router.post("/archives/export")
def submit_export(session: DatabaseSession, account: BrowserAccount) -> Response:
    JOB_LIMIT_PER_ACCOUNT.count_attempt(str(account.id))
    return start_job(session, account_id=account.id, job_id=uuid4(), kind="export")


@router.get("/archives/{job_id}")
def show_job(
    request: Request, job_id: UUID, session: DatabaseSession, account: BrowserAccount
) -> Response:
    job = jobs.get_job(session, account_id=account.id, job_id=job_id)
    return render_page(request, "archives/job.html", job=job)


@router.get("/archives/{job_id}/download")
def download_archive(job_id: UUID, session: DatabaseSession, account: BrowserAccount) -> Response:
    job = jobs.get_job(session, account_id=account.id, job_id=job_id)
    path = storage.get_archive_path(account.id, job.id)
    if job.kind != "export" or job.status != "succeeded" or not path.exists():
        raise NotFoundError(f"Archive job {job_id} has no file")
    filename = f"splitline-logbook-{job.created_at:%Y-%m-%d}.zip"
    return FileResponse(path, media_type="application/zip", filename=filename)


async def authenticate_uploader(request: Request) -> Account:
    """Uses its own transaction, so that a slow upload holds no database connection."""
    async with open_request_transaction(request) as session:
        return await run_in_threadpool(require_account, request, session)


Uploader = Annotated[Account, Depends(authenticate_uploader)]


async def receive_upload(request: Request, account: Uploader) -> AsyncIterator[UploadFile | None]:
    await run_in_threadpool(JOB_LIMIT_PER_ACCOUNT.count_attempt, str(account.id))
    await read_form(request)
    async with request.form() as form:
        upload = form.get("archive")
        yield upload if isinstance(upload, UploadFile) else None


async def save_upload(
    account: Uploader, upload: Annotated[UploadFile | None, Depends(receive_upload)]
) -> UUID:
    """Returns the id for the job. Without `upload` the file is empty, which the job reports."""
    job_id = uuid4()
    await run_in_threadpool(storage.create_account_directory, account.id)
    async with aiofiles.open(storage.get_archive_path(account.id, job_id), "wb") as file:
        while upload and (data := await upload.read(COPY_BUFFER_BYTES)):
            await file.write(data)
    return job_id


@upload_router.post(UPLOAD_PATH)
def submit_import(
    account: Uploader, job_id: Annotated[UUID, Depends(save_upload)], session: DatabaseSession
) -> Response:
    return start_job(session, account_id=account.id, job_id=job_id, kind="import")
