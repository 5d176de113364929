"""Runs the Celery worker and its scheduler: `python -m logbook.worker`."""

from logbook.jobs import celery_app

WORKER_THREAD_COUNT = 4

if __name__ == "__main__":
    celery_app.Worker(
        # Prefork tasks fail under the spawn start method, which macOS uses.
        pool="threads",
        concurrency=WORKER_THREAD_COUNT,
        beat=True,
        # A crontab schedule needs no state file.
        scheduler="celery.beat:Scheduler",
        loglevel="WARNING",
        quiet=True,
    ).start()
