import logging
from typing import TYPE_CHECKING

from redis import RedisError
from rest_framework.request import Request
from rest_framework.throttling import ScopedRateThrottle

if TYPE_CHECKING:
    from rest_framework.views import APIView

logger = logging.getLogger(__name__)


class ScopedThrottle(ScopedRateThrottle):
    """Limits each user, or each guest address, by the view's `throttle_scope`.

    A view without one gets the "default" rate. Requests pass while Redis is down, so that its
    outage ends no talk.
    """

    def allow_request(self, request: Request, view: "APIView") -> bool:
        if not hasattr(view, self.scope_attr):
            setattr(view, self.scope_attr, "default")
        try:
            return super().allow_request(request, view)
        except RedisError:
            logger.warning("throttle skipped: Redis is unreachable")
            return True
