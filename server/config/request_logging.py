"""One JSON log line per request. Logs name the route, never the URL, body or headers."""

import json
import logging
import time
import uuid
from collections.abc import Callable
from contextvars import ContextVar
from datetime import UTC, datetime

from django.http import HttpRequest, HttpResponseBase

MAX_APP_VERSION_LENGTH = 32

logger = logging.getLogger(__name__)
current_request_id: ContextVar[str | None] = ContextVar("request_id", default=None)


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage(),
            "request_id": current_request_id.get(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info:
            entry["exception"] = self.formatException(record.exc_info)
        return json.dumps(entry)


class RequestPathFilter(logging.Filter):
    """Keeps only Django's unhandled exceptions, without the path, which may hold a token."""

    def filter(self, record: logging.LogRecord) -> bool:
        record.msg, record.args = "unhandled exception", ()
        return bool(record.exc_info)


class RequestLoggingMiddleware:
    def __init__(self, get_response: Callable[[HttpRequest], HttpResponseBase]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        request_id = uuid.uuid4().hex
        current_request_id.set(request_id)
        started_at = time.perf_counter()
        response = self.get_response(request)
        response["X-Request-Id"] = request_id
        route = f"/{request.resolver_match.route}" if request.resolver_match else "(no route)"
        fields = {
            "duration_ms": round((time.perf_counter() - started_at) * 1000),
            "app_version": request.headers.get("X-App-Version", "")[:MAX_APP_VERSION_LENGTH],
        }
        logger.info(
            "%s %s %d", request.method, route, response.status_code, extra={"fields": fields}
        )
        return response
