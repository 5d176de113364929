"""Starts the API, the worker and a mailbox on a migrated and seeded development database."""

import argparse
import os
import sys
import time

from dev import environment, seed
from dev.mailbox import MailboxServer, SmtpSink, serve_in_background
from dev.processes import build_api_arguments, exit_on_termination, is_port_free, run_module
from logbook.database import get_engine

POLL_INTERVAL_SECONDS = 0.5


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev.run", description=__doc__)
    parser.add_argument("--port", type=int, default=os.environ.get("LOGBOOK_DEV_PORT", "8000"))
    parser.add_argument(
        "--mailbox-port", type=int, default=os.environ.get("LOGBOOK_DEV_MAILBOX_PORT", "8025")
    )
    parser.add_argument(
        "--database",
        type=environment.parse_database_name,
        default=os.environ.get("LOGBOOK_DEV_DATABASE", "splitline_dev"),
        help="must start with `splitline`; also the prefix of the Redis keys",
    )
    parser.add_argument("--fresh", action="store_true", help="drop the database first")
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    problems = environment.find_service_problems()
    for option, port in (("--port", arguments.port), ("--mailbox-port", arguments.mailbox_port)):
        if not is_port_free(port):
            problems.append(f"Port {port} is in use. Stop its process, or pass another {option}.")
    if problems:
        sys.exit("\n".join([*problems, "The logbook server did not start."]))

    sink = SmtpSink()
    serve_in_background(sink)
    serve_in_background(MailboxServer(arguments.mailbox_port, sink))
    os.environ.update(
        environment.build_environment(
            database_name=arguments.database, port=arguments.port, smtp_port=sink.port
        )
    )
    if arguments.fresh:
        environment.drop_database(arguments.database)
    environment.create_and_migrate_database(arguments.database)
    seed.seed_accounts()
    get_engine().dispose()

    exit_on_termination()
    with (
        run_module(["logbook.worker"]) as worker,
        run_module(build_api_arguments(port=arguments.port)) as api,
    ):
        print(
            f"Logbook  http://localhost:{arguments.port}\n"
            f"Mailbox  http://localhost:{arguments.mailbox_port}\n"
            f"Sign in  {seed.EMPTY_ACCOUNT_EMAIL} (empty) or {seed.HISTORY_ACCOUNT_EMAIL}, "
            f"password {seed.PASSWORD}",
            flush=True,
        )
        while api.poll() is None and worker.poll() is None:
            time.sleep(POLL_INTERVAL_SECONDS)
        sys.exit(f"The logbook {'worker' if api.poll() is None else 'API'} exited unexpectedly.")


if __name__ == "__main__":
    main()
