from functools import cache

from redis import Redis

from logbook.settings import get_settings

REDIS_TIMEOUT_SECONDS = 2


@cache
def get_redis() -> Redis:
    return Redis.from_url(
        get_settings().redis_url.get_secret_value(),
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
    )


def build_redis_key(*parts: str | int) -> str:
    return ":".join([get_settings().redis_key_prefix, *map(str, parts)])
