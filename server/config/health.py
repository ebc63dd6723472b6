from django.core.cache import cache
from django.db import connection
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
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        try:
            cache.get("readiness")
        except RedisError as error:
            raise ApiError(
                ErrorCode.SERVICE_UNAVAILABLE, "Redis is unreachable", status=503
            ) from error
        return Response(status=204)
