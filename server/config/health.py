from django.core.cache import cache
from django.db import DatabaseError, connection
from drf_spectacular.utils import extend_schema
from redis import RedisError
from rest_framework.request import Request
from rest_framework.response import Response

from config.errors import ApiError, ErrorCode
from config.views import PublicApiView


class HealthView(PublicApiView):
    throttle_classes = ()

    @extend_schema(operation_id="getHealth", responses={204: None})
    def get(self, request: Request) -> Response:
        """Succeeds while the process runs."""
        return Response(status=204)


class ReadinessView(PublicApiView):
    throttle_classes = ()

    @extend_schema(operation_id="getReadiness", responses={204: None})
    def get(self, request: Request) -> Response:
        """Succeeds while PostgreSQL and Redis answer."""
        try:
            with connection.cursor() as cursor:
                cursor.execute("SELECT 1")
            cache.get("readiness")
        except (DatabaseError, RedisError) as error:
            name = "Redis" if isinstance(error, RedisError) else "PostgreSQL"
            raise ApiError(
                ErrorCode.SERVICE_UNAVAILABLE, f"{name} is unreachable", status=503
            ) from error
        return Response(status=204)
