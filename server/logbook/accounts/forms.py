"""Field rules and rate limits that the account pages share."""

from email_validator import EmailNotValidError, validate_email
from fastapi import Request

from logbook.accounts.passwords import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, verify_password
from logbook.rate_limits import RateLimit
from logbook.web.forms import FieldErrors

PASSWORD_LIMIT_PER_EMAIL = RateLimit("password-email", max_attempts=10, window_seconds=900)
PASSWORD_LIMIT_PER_IP = RateLimit("password-ip", max_attempts=50, window_seconds=900)
MAIL_LIMIT_PER_EMAIL = RateLimit("mail-email", max_attempts=5, window_seconds=3600)
MAIL_LIMIT_PER_IP = RateLimit("mail-ip", max_attempts=50, window_seconds=3600)

WRONG_PASSWORD_MESSAGE = "That password isn't right."


def read_email(form: dict[str, str], errors: FieldErrors) -> str:
    """Returns the address in lower case, or adds an entry to `errors`."""
    try:
        address = validate_email(
            form.get("email", "").strip(), check_deliverability=False, allow_smtputf8=False
        )
    except EmailNotValidError:
        errors["email"] = "Enter an email address, like name@example.org."
        return ""
    return str(address.ascii_email).lower()


def read_new_password(form: dict[str, str], errors: FieldErrors) -> str:
    """Returns the password, and adds an entry to `errors` if its length is out of range."""
    password = form.get("new_password", "")
    if len(password) < MIN_PASSWORD_LENGTH:
        errors["new_password"] = f"Use at least {MIN_PASSWORD_LENGTH} characters."
    elif len(password) > MAX_PASSWORD_LENGTH:
        errors["new_password"] = f"Use at most {MAX_PASSWORD_LENGTH} characters."
    return password


def get_client_ip(request: Request) -> str:
    return request.client.host if request.client else "unknown"


def count_mail_request(request: Request, email: str) -> None:
    MAIL_LIMIT_PER_IP.count_attempt(get_client_ip(request))
    MAIL_LIMIT_PER_EMAIL.count_attempt(email)


def check_password_attempt(
    request: Request, form: dict[str, str], *, email: str, password_hash: str | None
) -> bool:
    """Counts before verifying, so that concurrent guesses cannot exceed the limits."""
    limits = [(PASSWORD_LIMIT_PER_IP, get_client_ip(request)), (PASSWORD_LIMIT_PER_EMAIL, email)]
    for limit, subject in limits:
        limit.count_attempt(subject)
    if not verify_password(form.get("password", ""), password_hash):
        return False
    for limit, subject in limits:
        limit.refund_attempt(subject)
    return True
