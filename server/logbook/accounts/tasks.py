from sqlalchemy.exc import OperationalError

from logbook.accounts import service
from logbook.accounts.models import Account, Registration
from logbook.database import open_transaction
from logbook.jobs import celery_app
from logbook.mail.delivery import send_mail

# SMTPException is an OSError. The delays add up to about an hour.
RETRY_OPTIONS = {
    "autoretry_for": (OSError, OperationalError),
    "retry_backoff": 5,
    "retry_backoff_max": 600,
    "retry_jitter": False,
    "max_retries": 12,
}


@celery_app.task(name="accounts.send_registration_mail", **RETRY_OPTIONS)
def send_registration_mail(registration_id: int) -> None:
    with open_transaction() as session:
        registration = session.get(Registration, registration_id)
        if registration is None:
            return
        if service.find_account(session, email=registration.email):
            template_name, path = "already_registered", "/sign-in"
        else:
            token = service.issue_registration_token(registration)
            template_name, path = "confirm_address", f"/confirm?token={token}"
    send_mail(recipient=registration.email, template_name=template_name, link_path=path)


@celery_app.task(name="accounts.send_password_reset_mail", **RETRY_OPTIONS)
def send_password_reset_mail(email: str) -> None:
    """Looks `email` up here, so that the request takes equally long for an unknown address."""
    with open_transaction() as session:
        account = service.find_account(session, email=email)
        if account is None:
            return
        token = service.issue_password_reset_token(session, account_id=account.id)
    path = f"/reset-password?token={token}"
    send_mail(recipient=email, template_name="reset_password", link_path=path)


@celery_app.task(name="accounts.send_password_changed_mail", **RETRY_OPTIONS)
def send_password_changed_mail(account_id: int) -> None:
    with open_transaction() as session:
        account = session.get(Account, account_id)
    if account is not None:
        send_mail(
            recipient=account.email, template_name="password_changed", link_path="/forgot-password"
        )
