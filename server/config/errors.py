"""The API's one error shape: {"code", "message"} and optional details."""

import logging
from typing import Any

from django.core.exceptions import SuspiciousOperation
from django.db import OperationalError, models
from django.http import HttpRequest, JsonResponse
from rest_framework import exceptions, serializers
from rest_framework.response import Response

logger = logging.getLogger(__name__)


class ErrorCode(models.TextChoices):
    INVALID_REQUEST = "invalid_request"
    NOT_AUTHENTICATED = "not_authenticated"
    FORBIDDEN = "forbidden"
    NOT_FOUND = "not_found"
    BODY_TOO_LARGE = "body_too_large"
    THROTTLED = "throttled"
    SERVER_ERROR = "server_error"
    SERVICE_UNAVAILABLE = "service_unavailable"

    SIGN_IN_FAILED = "sign_in_failed"
    SIGN_IN_CANCELLED = "sign_in_cancelled"
    APPLE_UNAVAILABLE = "apple_unavailable"
    SESSION_EXPIRED = "session_expired"

    SUBSCRIPTION_REQUIRED = "subscription_required"
    ALLOWANCE_EXHAUSTED = "allowance_exhausted"
    TRANSACTION_INVALID = "transaction_invalid"
    TRANSACTION_OTHER_ACCOUNT = "transaction_other_account"

    PROGRESS_RESET = "progress_reset"

    TALK_ALREADY_ACTIVE = "talk_already_active"
    TALK_NOT_ACTIVE = "talk_not_active"
    TURN_IN_PROGRESS = "turn_in_progress"
    TUTOR_UNAVAILABLE = "tutor_unavailable"
    CLIP_TOO_LONG = "clip_too_long"
    CLIP_UNDECODABLE = "clip_undecodable"


class ApiError(Exception):
    """An error for the client. `details` are extra fields declared in ErrorSerializer."""

    def __init__(self, code: ErrorCode, message: str, *, status: int, **details: Any) -> None:
        super().__init__(message)
        self.code = code
        self.status = status
        self.body = {"code": code.value, "message": message, **details}


class ErrorSerializer(serializers.Serializer):
    code = serializers.ChoiceField(ErrorCode.choices)
    message = serializers.CharField(help_text="Technical English; the app translates `code`.")
    fieldErrors = serializers.DictField(required=False, help_text="With `invalid_request`.")
    activeTalkId = serializers.UUIDField(required=False, help_text="With `talk_already_active`.")
    resetsAt = serializers.DateTimeField(required=False, help_text="With `allowance_exhausted`.")
    secondsRemaining = serializers.IntegerField(required=False, help_text="With a failed turn.")
    failedTurnCount = serializers.IntegerField(required=False, help_text="With a failed turn.")


CODES_BY_STATUS = {
    401: ErrorCode.NOT_AUTHENTICATED,
    403: ErrorCode.FORBIDDEN,
    404: ErrorCode.NOT_FOUND,
    429: ErrorCode.THROTTLED,
}


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    # rest_framework.views loads the settings that name this module.
    from rest_framework.views import exception_handler

    if isinstance(exception, SuspiciousOperation):
        exception = exceptions.ParseError(str(exception))
    if isinstance(exception, OperationalError):
        logger.error("database failure", exc_info=exception)
        exception = ApiError(ErrorCode.SERVICE_UNAVAILABLE, "PostgreSQL is unavailable", status=503)
    if isinstance(exception, ApiError):
        return Response(exception.body, status=exception.status)

    response = exception_handler(exception, context)
    if response is None:
        return None
    code = CODES_BY_STATUS.get(response.status_code, ErrorCode.INVALID_REQUEST)
    if isinstance(exception, exceptions.ValidationError):
        field_errors = serializers.as_serializer_error(exception)
        message = f"invalid fields: {', '.join(map(str, field_errors))}"
        response.data = {"code": code.value, "message": message, "fieldErrors": field_errors}
    else:
        response.data = {"code": code.value, "message": str(response.data["detail"])}
    return response


def build_error_response(code: ErrorCode, message: str, *, status: int) -> JsonResponse:
    return JsonResponse({"code": code.value, "message": message}, status=status)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(ErrorCode.INVALID_REQUEST, "malformed request", status=400)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(ErrorCode.NOT_FOUND, "no route matches the path", status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return build_error_response(ErrorCode.SERVER_ERROR, "internal server error", status=500)
