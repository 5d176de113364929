from pathlib import Path

from fastapi import Request, Response
from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from logbook.accounts.passwords import MIN_PASSWORD_LENGTH
from logbook.secret_tokens import generate_token
from logbook.web import formatting

STATIC_DIRECTORY = Path(__file__).parent / "static"
CSRF_TOKEN_KEY = "csrf_token"
NOTICE_KEY = "notice"

templates = Environment(
    loader=PackageLoader("logbook.web"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
templates.filters.update(
    age=formatting.format_age,
    number=formatting.format_number,
    time=formatting.format_time,
    duration=formatting.format_duration,
    pace=formatting.format_pace,
)
templates.globals.update(min_password_length=MIN_PASSWORD_LENGTH)


def render_page(
    request: Request, template_name: str, *, status_code: int = 200, **context: object
) -> Response:
    def get_csrf_token() -> str:
        return str(request.session.setdefault(CSRF_TOKEN_KEY, generate_token()))

    def pop_notice() -> str | None:
        return request.session.pop(NOTICE_KEY) if NOTICE_KEY in request.session else None

    page_context = {
        "get_csrf_token": get_csrf_token,
        "pop_notice": pop_notice,
        "values": {},
        "errors": {},
    }
    html = templates.get_template(template_name).render(page_context | context)
    return HTMLResponse(html, status_code)


def redirect_to(path: str) -> Response:
    return RedirectResponse(path, 303)


def set_notice(request: Request, notice: str) -> None:
    """The next page shows `notice` once."""
    request.session[NOTICE_KEY] = notice
