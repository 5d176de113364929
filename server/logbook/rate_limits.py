from dataclasses import dataclass

from logbook.errors import RateLimitError
from logbook.redis_client import build_redis_key, get_redis
from logbook.secret_tokens import hash_token


@dataclass(frozen=True)
class RateLimit:
    """A fixed-window counter per subject (an email address, IP address or account) in Redis."""

    name: str
    max_attempts: int
    window_seconds: int

    def count_attempt(self, subject: str) -> None:
        attempt_count, remaining_seconds = self._add_to_counter(subject, 1)
        if attempt_count > self.max_attempts:
            raise RateLimitError(retry_after_seconds=max(remaining_seconds, 1))

    def refund_attempt(self, subject: str) -> None:
        self._add_to_counter(subject, -1)

    def reset(self, subject: str) -> None:
        get_redis().delete(self._build_key(subject))

    def _build_key(self, subject: str) -> str:
        return build_redis_key("rate-limit", self.name, hash_token(subject))

    def _add_to_counter(self, subject: str, amount: int) -> tuple[int, int]:
        key = self._build_key(subject)
        with get_redis().pipeline() as pipeline:
            pipeline.set(key, 0, ex=self.window_seconds, nx=True)
            pipeline.incrby(key, amount)
            pipeline.ttl(key)
            _, attempt_count, remaining_seconds = pipeline.execute()
        return attempt_count, remaining_seconds
