from django.core.cache.backends.redis import RedisCache

from config import settings as production_settings


def test_cache_backends_share_one_connection_pool():
    options = production_settings.CACHES["default"]

    backends = [RedisCache("redis://localhost/0", options) for _ in range(2)]
    first, second = (backend._cache.get_client().connection_pool for backend in backends)

    assert first is second
