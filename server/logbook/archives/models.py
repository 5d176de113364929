from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import Text, func
from sqlalchemy.orm import Mapped, mapped_column

from logbook.accounts.models import AccountOwned, Expiring
from logbook.database import Base

JobKind = Literal["export", "import"]
JobStatus = Literal["queued", "running", "succeeded", "failed"]


class ArchiveJob(AccountOwned, Expiring, Base):
    __tablename__ = "archive_jobs"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    kind: Mapped[JobKind] = mapped_column(Text)
    status: Mapped[JobStatus] = mapped_column(Text, default="queued")
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    total_count: Mapped[int] = mapped_column(default=0)
    processed_count: Mapped[int] = mapped_column(default=0)
    added_count: Mapped[int] = mapped_column(default=0)
    updated_count: Mapped[int] = mapped_column(default=0)
    # Shown to the user.
    failure_reason: Mapped[str | None]

    @property
    def is_active(self) -> bool:
        return self.status in ("queued", "running")
