from functools import cache
from typing import Any

from redis import ConnectionPool


class SharedConnectionPool(ConnectionPool):
    """One pool per process.

    Under ASGI, Django builds its cache backend anew for each request, which would otherwise open
    a Redis connection each time.
    """

    @classmethod
    @cache
    def from_url(cls, url: str, **kwargs: Any) -> ConnectionPool:
        return ConnectionPool.from_url(url, **kwargs)
