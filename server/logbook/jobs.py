from typing import Any

from celery import Celery
from celery.schedules import crontab

from logbook.redis_client import build_redis_key
from logbook.settings import get_settings


def build_celery_configuration() -> dict[str, Any]:
    return {
        "broker_url": get_settings().redis_url.get_secret_value(),
        "broker_transport_options": {"global_keyprefix": build_redis_key("celery", "")},
        "broker_connection_max_retries": None,
        "task_ignore_result": True,
        # Every task is safe to repeat, so one that a stopped worker held is delivered again.
        "task_acks_late": True,
        "worker_prefetch_multiplier": 1,
        "worker_enable_remote_control": False,
        "beat_schedule": {
            "purge": {"task": "maintenance.purge_expired", "schedule": crontab(minute=17)}
        },
    }


celery_app = Celery(
    "logbook",
    include=["logbook.accounts.tasks", "logbook.archives.tasks", "logbook.maintenance.tasks"],
)
celery_app.add_defaults(build_celery_configuration)
