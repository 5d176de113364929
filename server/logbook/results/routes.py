from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Path, Query

from logbook.dependencies import DatabaseSession
from logbook.json_route import FastJsonRoute
from logbook.oauth.dependencies import BearerAccountId
from logbook.results import samples, service
from logbook.results.schemas import (
    ChangePage,
    DuplicateResultResponse,
    MatchQuery,
    ResultDetail,
    ResultMatches,
    ResultSummary,
    StrokesReceipt,
    StrokesUpload,
)
from logbook.results.workout import ResultUpload
from logbook.schemas import ErrorResponse

MAX_CURSOR = 2**53 - 1
ERROR_RESPONSE: dict[str, Any] = {"model": ErrorResponse}

router = APIRouter(
    prefix="/results",
    tags=["results"],
    route_class=FastJsonRoute,
    responses={401: ERROR_RESPONSE, 422: ERROR_RESPONSE},
)

ResultId = Annotated[UUID, Path(alias="id")]


@router.get("")
def find_results(
    query: Annotated[MatchQuery, Query()], session: DatabaseSession, account_id: BearerAccountId
) -> ResultMatches:
    """The duplicate lookup. The caller decides from `workout.id`, `startedAt`, `hasTimeOfDay`."""
    matches = service.find_matches(session, account_id=account_id, query=query)
    return ResultMatches(results=[service.build_summary(result) for result in matches])


@router.post(
    "", status_code=201, responses={409: {"model": DuplicateResultResponse}, 413: ERROR_RESPONSE}
)
def create_result(
    upload: ResultUpload, session: DatabaseSession, account_id: BearerAccountId
) -> ResultSummary:
    """Stores a workout with its splits. If the account has its UUID, 409 returns that result."""
    result = service.create_result(session, account_id=account_id, upload=upload)
    return service.build_summary(result)


@router.get("/changes")
def list_changes(
    session: DatabaseSession,
    account_id: BearerAccountId,
    after: Annotated[int, Query(ge=0, le=MAX_CURSOR)] = 0,
    limit: Annotated[int, Query(ge=1, le=500)] = 100,
) -> ChangePage:
    """Results that were created, updated or given samples after the cursor `after`."""
    return service.list_changes(session, account_id=account_id, after=after, limit=limit)


@router.get("/{id}", responses={404: ERROR_RESPONSE})
def get_result(
    result_id: ResultId, session: DatabaseSession, account_id: BearerAccountId
) -> ResultDetail:
    """One result with its splits and samples."""
    return samples.load_detail(session, account_id=account_id, result_id=result_id)


@router.put("/{id}", responses={404: ERROR_RESPONSE, 413: ERROR_RESPONSE})
def update_result(
    result_id: ResultId, upload: ResultUpload, session: DatabaseSession, account_id: BearerAccountId
) -> ResultSummary:
    """Replaces the workout and its splits, unless the stored `updatedAt` is newer.

    Returns what is stored afterwards. The samples are kept.
    """
    result = service.update_result(
        session, account_id=account_id, result_id=result_id, upload=upload
    )
    return service.build_summary(result)


@router.post(
    "/{id}/strokes", responses={404: ERROR_RESPONSE, 409: ERROR_RESPONSE, 413: ERROR_RESPONSE}
)
def upload_strokes(
    result_id: ResultId,
    upload: StrokesUpload,
    session: DatabaseSession,
    account_id: BearerAccountId,
) -> StrokesReceipt:
    """Stores a part of the sample series; repeating a request changes nothing.

    Start at index 0 and continue from `nextIndex` until it equals `totalCount`. The complete
    series then replaces the stored one. A series that is older than the stored one is ignored.
    409 means that `startIndex` would leave a gap.
    """
    return samples.store_samples(session, account_id=account_id, result_id=result_id, upload=upload)
