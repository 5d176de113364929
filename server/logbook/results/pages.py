from typing import Annotated
from uuid import UUID

from fastapi import Query, Request, Response

from logbook.accounts.dependencies import BrowserAccount
from logbook.dependencies import DatabaseSession
from logbook.results import service
from logbook.results.listing import load_logbook_page
from logbook.results.titles import build_title
from logbook.results.workout import MachineType
from logbook.web.forms import create_page_router
from logbook.web.rendering import redirect_to, render_page, set_notice

router = create_page_router()


@router.get("/logbook")
def show_logbook(
    request: Request,
    session: DatabaseSession,
    account: BrowserAccount,
    machine: MachineType | None = None,
    page: Annotated[int, Query(ge=1)] = 1,
) -> Response:
    logbook = load_logbook_page(
        session, account_id=account.id, machine_type=machine, page_number=page
    )
    return render_page(
        request,
        "results/logbook.html",
        account=account,
        logbook=logbook,
        machine=machine,
        build_title=build_title,
    )


@router.get("/logbook/{result_id}")
def show_result(
    request: Request, result_id: UUID, session: DatabaseSession, account: BrowserAccount
) -> Response:
    result = service.get_result(session, account_id=account.id, result_id=result_id)
    return render_page(
        request,
        "results/result.html",
        result=result,
        title=build_title(result),
        local_start=service.get_local_start(result),
    )


@router.get("/logbook/{result_id}/delete")
def show_result_deletion(
    request: Request, result_id: UUID, session: DatabaseSession, account: BrowserAccount
) -> Response:
    result = service.get_result(session, account_id=account.id, result_id=result_id)
    return render_page(request, "results/delete.html", result=result, title=build_title(result))


@router.post("/logbook/{result_id}/delete")
def submit_result_deletion(
    request: Request, result_id: UUID, session: DatabaseSession, account: BrowserAccount
) -> Response:
    service.delete_result(session, account_id=account.id, result_id=result_id)
    set_notice(request, "Workout deleted from your logbook.")
    return redirect_to("/logbook")
