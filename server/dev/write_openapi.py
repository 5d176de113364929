"""Writes openapi.json: `python -m dev.write_openapi`. It connects to no service."""

import json
import os

from dev.environment import SERVER_DIRECTORY, build_environment
from logbook.main import create_app

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def render_openapi() -> str:
    return json.dumps(create_app().openapi(), indent=2) + "\n"


if __name__ == "__main__":
    os.environ.update(build_environment(database_name="splitline_dev", port=8000, smtp_port=0))
    OPENAPI_PATH.write_text(render_openapi())
