from functools import partial

from fastapi import Request, Response

from logbook.accounts import service, tasks
from logbook.accounts.dependencies import BrowserAccount, sign_in_browser
from logbook.accounts.forms import (
    WRONG_PASSWORD_MESSAGE,
    check_password_attempt,
    read_new_password,
)
from logbook.accounts.models import Account
from logbook.database import run_after_commit
from logbook.dependencies import DatabaseSession
from logbook.web.forms import FieldErrors, SubmittedForm, create_page_router, render_form_errors
from logbook.web.rendering import redirect_to, render_page, set_notice

router = create_page_router()


def check_current_password(request: Request, form: dict[str, str], account: Account) -> FieldErrors:
    is_correct = check_password_attempt(
        request, form, email=account.email, password_hash=account.password_hash
    )
    return {} if is_correct else {"password": WRONG_PASSWORD_MESSAGE}


@router.get("/account")
def show_account(request: Request, account: BrowserAccount) -> Response:
    return render_page(request, "accounts/account.html", account=account)


@router.post("/account")
def submit_password_change(
    request: Request, form: SubmittedForm, session: DatabaseSession, account: BrowserAccount
) -> Response:
    errors = check_current_password(request, form, account)
    password = read_new_password(form, errors)
    if errors:
        return render_form_errors(request, "accounts/account.html", form, errors, account=account)
    service.set_password(session, account=account, password=password)
    run_after_commit(session, partial(tasks.send_password_changed_mail.delay, account.id))
    sign_in_browser(request, session, account)
    set_notice(request, "Password changed. Your other devices are signed out.")
    return redirect_to("/account")


@router.get("/account/delete")
def show_account_deletion(request: Request, account: BrowserAccount) -> Response:
    return render_page(request, "accounts/delete.html", account=account)


@router.post("/account/delete")
def submit_account_deletion(
    request: Request, form: SubmittedForm, session: DatabaseSession, account: BrowserAccount
) -> Response:
    if errors := check_current_password(request, form, account):
        return render_form_errors(request, "accounts/delete.html", form, errors, account=account)
    service.delete_account(session, account=account)
    request.session.clear()
    set_notice(request, "Your account and its logbook are deleted.")
    return redirect_to("/sign-in")
