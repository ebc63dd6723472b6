from functools import cache
from typing import Any

from redis import ConnectionPool


class SharedConnectionPool:
    """A `pool_class` for Django's Redis cache that gives one pool per process.

    Under ASGI, Django builds its cache backend anew for each request, which would otherwise open
    a Redis connection each time.
    """

    @staticmethod
    @cache
    def from_url(url: str, **options: Any) -> ConnectionPool:
        return ConnectionPool.from_url(url, **options)
