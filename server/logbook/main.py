"""The ASGI application: `uvicorn --factory logbook.main:create_app`."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from fastapi import FastAPI
from fastapi.routing import APIRoute
from fastapi.staticfiles import StaticFiles
from pydantic.alias_generators import to_camel
from starlette.middleware.cors import CORSMiddleware
from starlette.middleware.gzip import GZipMiddleware
from starlette.middleware.sessions import SessionMiddleware

from logbook import health
from logbook.accounts import registration_pages, settings_pages, sign_in_pages
from logbook.accounts import routes as account_routes
from logbook.accounts.sessions import BROWSER_SESSION_LIFETIME
from logbook.archives import pages as archive_pages
from logbook.error_handlers import register_error_handlers
from logbook.middleware import BodyLimitMiddleware, SecurityHeadersMiddleware
from logbook.oauth import pages as oauth_pages
from logbook.oauth import routes as oauth_routes
from logbook.results import events
from logbook.results import pages as result_pages
from logbook.results import routes as result_routes
from logbook.settings import Settings, get_settings
from logbook.web.rendering import STATIC_DIRECTORY

MAX_FORM_BYTES = 16 * 1024
MAX_RESULT_REQUEST_BYTES = 4 * 1024**2

ROUTERS = [
    health.router,
    oauth_routes.router,
    account_routes.router,
    result_routes.router,
    events.router,
    oauth_pages.router,
    sign_in_pages.router,
    registration_pages.router,
    settings_pages.router,
    result_pages.router,
    archive_pages.router,
    archive_pages.upload_router,
]


def get_max_body_bytes(path: str) -> int:
    if path == archive_pages.UPLOAD_PATH:
        return get_settings().max_archive_bytes
    if path.startswith(result_routes.router.prefix):
        return MAX_RESULT_REQUEST_BYTES
    return MAX_FORM_BYTES


def build_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


@asynccontextmanager
async def provide_state(app: FastAPI) -> AsyncIterator[dict[str, Any]]:
    # Thousands of samples trigger full collections, which take 100 ms if they scan every module.
    gc.freeze()
    yield {"transaction_semaphore": asyncio.Semaphore(get_settings().database_pool_size)}


def add_middleware(app: FastAPI, settings: Settings) -> None:
    app.add_middleware(BodyLimitMiddleware, get_max_bytes=get_max_body_bytes)
    app.add_middleware(
        SessionMiddleware,
        secret_key=settings.secret_key.get_secret_value(),
        session_cookie="__Host-logbook" if settings.is_https else "logbook",
        max_age=int(BROWSER_SESSION_LIFETIME.total_seconds()),
        https_only=settings.is_https,
    )
    # A compressed page would leak its CSRF token through its length (BREACH).
    app.add_middleware(
        GZipMiddleware,
        compresslevel=3,
        exclude_content_types=("text/html", "application/zip", "font/woff2"),
    )
    app.add_middleware(SecurityHeadersMiddleware, is_https=settings.is_https)
    if settings.development_origin_pattern:
        app.add_middleware(
            CORSMiddleware,
            allow_origin_regex=settings.development_origin_pattern,
            allow_methods=["GET", "POST", "PUT"],
            allow_headers=["Authorization"],
        )


def create_app() -> FastAPI:
    app = FastAPI(
        title="Splitline Logbook",
        version="1.0.0",
        lifespan=provide_state,
        generate_unique_id_function=build_operation_id,
        separate_input_output_schemas=False,
        # Both documentation pages load scripts from a CDN.
        docs_url=None,
        redoc_url=None,
    )
    add_middleware(app, get_settings())
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))
    return app
