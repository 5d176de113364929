from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from logbook.dependencies import DatabaseSession
from logbook.redis_client import get_redis
from logbook.schemas import ApiModel, ErrorResponse

router = APIRouter(tags=["health"])


class Health(ApiModel):
    service: Literal["splitline-logbook"]
    status: Literal["ok"]


@router.get("/health", responses={503: {"model": ErrorResponse}})
def get_health(session: DatabaseSession) -> Health:
    """Succeeds if PostgreSQL and Redis both answer."""
    session.execute(select(1))
    get_redis().ping()
    return Health(service="splitline-logbook", status="ok")
