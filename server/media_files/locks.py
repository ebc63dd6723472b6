import logging
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress

from django.core.cache import cache
from redis import RedisError

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 0.05


class LockTimeoutError(Exception):
    pass


@contextmanager
def hold_lock(name: str, *, timeout_seconds: float) -> Iterator[None]:
    """Runs a block in one thread of one process at a time, through the shared cache.

    `timeout_seconds` limits both the wait and how long a crashed holder keeps the lock. While
    Redis is down the block runs unlocked, so it must be safe to repeat.
    """
    cache_key = f"lock:{name}"
    deadline = time.monotonic() + timeout_seconds
    try:
        while not cache.add(cache_key, True, timeout_seconds):
            if time.monotonic() >= deadline:
                raise LockTimeoutError(f"lock {name} was held for over {timeout_seconds} seconds")
            time.sleep(POLL_INTERVAL_SECONDS)
    except RedisError:
        logger.warning("lock skipped: Redis is unreachable")
    try:
        yield
    finally:
        with suppress(RedisError):
            cache.delete(cache_key)
