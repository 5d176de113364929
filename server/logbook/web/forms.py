import hmac
from typing import Annotated

from fastapi import APIRouter, Depends, Request, Response

from logbook.errors import CsrfError
from logbook.web.rendering import CSRF_TOKEN_KEY, render_page

# Maps a field name to the message that the user sees beside it.
FieldErrors = dict[str, str]


async def read_form(request: Request) -> dict[str, str]:
    """Returns the text fields of a POST request after checking its CSRF token."""
    if request.method != "POST":
        return {}
    form = await request.form(max_files=1, max_fields=10)
    fields = {name: value for name, value in form.items() if isinstance(value, str)}
    expected_token = request.session.get(CSRF_TOKEN_KEY)
    submitted_token = fields.get(CSRF_TOKEN_KEY, "").encode(errors="replace")
    if not expected_token or not hmac.compare_digest(submitted_token, expected_token.encode()):
        await form.close()
        raise CsrfError("csrf_token is missing or differs from the session's")
    return fields


SubmittedForm = Annotated[dict[str, str], Depends(read_form)]


def create_page_router() -> APIRouter:
    """Every POST route of the router has CSRF protection."""
    return APIRouter(include_in_schema=False, dependencies=[Depends(read_form)])


def render_form_errors(
    request: Request,
    template_name: str,
    form: dict[str, str],
    errors: FieldErrors,
    **context: object,
) -> Response:
    return render_page(
        request, template_name, status_code=422, values=form, errors=errors, **context
    )
