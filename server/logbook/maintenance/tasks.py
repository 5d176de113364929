from sqlalchemy import delete

from logbook.accounts.models import BrowserSession, PasswordReset, Registration
from logbook.archives.jobs import ARCHIVE_LIFETIME
from logbook.archives.models import ArchiveJob
from logbook.archives.storage import delete_files_modified_before
from logbook.clock import get_current_time
from logbook.database import open_transaction
from logbook.jobs import celery_app
from logbook.oauth.models import AuthorizationCode, Grant, RefreshToken

EXPIRING_MODELS = (
    ArchiveJob,
    AuthorizationCode,
    BrowserSession,
    Grant,
    PasswordReset,
    RefreshToken,
    Registration,
)


@celery_app.task(name="maintenance.purge_expired")
def purge_expired() -> None:
    now = get_current_time()
    for model in EXPIRING_MODELS:
        with open_transaction() as session:
            session.execute(delete(model).where(model.expires_at <= now))
    delete_files_modified_before(now - ARCHIVE_LIFETIME)
