from functools import partial

from fastapi import Request, Response

from logbook.accounts import service, tasks
from logbook.accounts.dependencies import sign_in_browser
from logbook.accounts.forms import (
    WRONG_PASSWORD_MESSAGE,
    check_password_attempt,
    count_mail_request,
    read_email,
    read_new_password,
)
from logbook.database import run_after_commit
from logbook.dependencies import DatabaseSession
from logbook.web.forms import FieldErrors, SubmittedForm, create_page_router, render_form_errors
from logbook.web.rendering import render_page, set_notice

router = create_page_router()


@router.get("/register")
def show_registration(request: Request) -> Response:
    return render_page(request, "accounts/register.html")


@router.post("/register")
def submit_registration(
    request: Request, form: SubmittedForm, session: DatabaseSession
) -> Response:
    errors: FieldErrors = {}
    email = read_email(form, errors)
    password = read_new_password(form, errors)
    if errors:
        return render_form_errors(request, "accounts/register.html", form, errors)
    count_mail_request(request, email)
    registration = service.create_registration(session, email=email, password=password)
    run_after_commit(session, partial(tasks.send_registration_mail.delay, registration.id))
    return render_page(request, "accounts/mail_sent.html", email=email, is_reset=False)


@router.get("/confirm")
def show_confirmation(request: Request, session: DatabaseSession, token: str = "") -> Response:
    registration = service.get_registration(session, token=token)
    return render_page(request, "accounts/confirm.html", email=registration.email)


@router.post("/confirm")
def submit_confirmation(
    request: Request, form: SubmittedForm, session: DatabaseSession, token: str = ""
) -> Response:
    """Requires the password, so that nobody confirms an account which a stranger registered."""
    registration = service.get_registration(session, token=token)
    email = registration.email
    if not check_password_attempt(
        request, form, email=email, password_hash=registration.password_hash
    ):
        errors = {"password": WRONG_PASSWORD_MESSAGE}
        return render_form_errors(request, "accounts/confirm.html", form, errors, email=email)
    account = service.confirm_registration(session, registration=registration)
    response = sign_in_browser(request, session, account)
    set_notice(request, "Email confirmed. Your logbook is ready.")
    return response
