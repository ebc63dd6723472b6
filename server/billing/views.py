import logging

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from billing.allowance import get_allowance
from billing.app_store.signatures import VerificationError
from billing.serializers import (
    EntitlementSerializer,
    SignedNotificationSerializer,
    SignedTransactionSerializer,
)
from billing.subscriptions import apply_notification, submit_transaction
from config.errors import ApiError, ErrorCode
from config.views import PublicApiView, validate_input

logger = logging.getLogger(__name__)


class StoreView(APIView):
    def handle_exception(self, exc: Exception) -> Response:
        if isinstance(exc, VerificationError):
            logger.warning("App Store data refused: %s", exc)
            exc = ApiError(ErrorCode.TRANSACTION_INVALID, str(exc), status=400)
        return super().handle_exception(exc)


class TransactionView(StoreView):
    @extend_schema(
        operation_id="submitTransaction",
        request=SignedTransactionSerializer,
        responses=EntitlementSerializer,
    )
    def post(self, request: Request) -> Response:
        """Verifies and records a store transaction, and returns the resulting entitlement.

        An expired or refunded transaction succeeds and grants nothing. The app finishes a
        transaction only after a 200.
        """
        user = get_request_user(request)
        submit_transaction(user=user, **validate_input(SignedTransactionSerializer, request.data))
        return Response(EntitlementSerializer(get_allowance(user=user, now=timezone.now())).data)


class NotificationView(StoreView, PublicApiView):
    throttle_scope = "store_notification"

    @extend_schema(
        operation_id="receiveAppStoreNotification",
        request=SignedNotificationSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        """Receives App Store Server Notifications, version 2. Apple calls this route."""
        apply_notification(**validate_input(SignedNotificationSerializer, request.data))
        return Response(status=204)
