from functools import partial

from fastapi import Request, Response

from logbook.accounts import service, tasks
from logbook.accounts.dependencies import HOME_PATH, sign_in_browser, sign_out_browser
from logbook.accounts.forms import (
    PASSWORD_LIMIT_PER_EMAIL,
    check_password_attempt,
    count_mail_request,
    read_email,
    read_new_password,
)
from logbook.database import run_after_commit
from logbook.dependencies import DatabaseSession
from logbook.web.forms import FieldErrors, SubmittedForm, create_page_router, render_form_errors
from logbook.web.rendering import redirect_to, render_page, set_notice

SIGN_IN_FAILURE_MESSAGE = (
    "That email and password don't match. If your account is new, "
    "open the link in our confirmation email first."
)

router = create_page_router()


@router.get("/")
def show_home() -> Response:
    return redirect_to(HOME_PATH)


@router.get("/sign-in")
def show_sign_in(request: Request) -> Response:
    return render_page(request, "accounts/sign_in.html")


@router.post("/sign-in")
def submit_sign_in(request: Request, form: SubmittedForm, session: DatabaseSession) -> Response:
    errors: FieldErrors = {}
    email = read_email(form, errors)
    if not errors:
        account = service.find_account(session, email=email)
        password_hash = account.password_hash if account else None
        is_correct = check_password_attempt(request, form, email=email, password_hash=password_hash)
        if account and is_correct:
            return sign_in_browser(request, session, account)
        errors["password"] = SIGN_IN_FAILURE_MESSAGE
    return render_form_errors(request, "accounts/sign_in.html", form, errors)


@router.post("/sign-out")
def submit_sign_out(request: Request, session: DatabaseSession) -> Response:
    sign_out_browser(request, session)
    set_notice(request, "You're signed out.")
    return redirect_to("/sign-in")


@router.get("/forgot-password")
def show_forgot_password(request: Request) -> Response:
    return render_page(request, "accounts/forgot_password.html")


@router.post("/forgot-password")
def submit_forgot_password(
    request: Request, form: SubmittedForm, session: DatabaseSession
) -> Response:
    errors: FieldErrors = {}
    email = read_email(form, errors)
    if errors:
        return render_form_errors(request, "accounts/forgot_password.html", form, errors)
    count_mail_request(request, email)
    run_after_commit(session, partial(tasks.send_password_reset_mail.delay, email))
    return render_page(request, "accounts/mail_sent.html", email=email, is_reset=True)


@router.get("/reset-password")
def show_reset_password(request: Request, session: DatabaseSession, token: str = "") -> Response:
    account = service.get_password_reset_account(session, token=token)
    return render_page(request, "accounts/reset_password.html", email=account.email)


@router.post("/reset-password")
def submit_reset_password(
    request: Request, form: SubmittedForm, session: DatabaseSession, token: str = ""
) -> Response:
    account = service.get_password_reset_account(session, token=token)
    errors: FieldErrors = {}
    password = read_new_password(form, errors)
    if errors:
        return render_form_errors(
            request, "accounts/reset_password.html", form, errors, email=account.email
        )
    service.set_password(session, account=account, password=password)
    run_after_commit(session, partial(tasks.send_password_changed_mail.delay, account.id))
    PASSWORD_LIMIT_PER_EMAIL.reset(account.email)
    response = sign_in_browser(request, session, account)
    set_notice(request, "Password changed. Your other devices are signed out.")
    return response
