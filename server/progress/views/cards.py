from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.authentication import get_request_user
from config.views import validate_input
from progress.cards import store_cards
from progress.models import Card, ReviewLog
from progress.serializers.cards import (
    CardPageSerializer,
    CardReceiptSerializer,
    CardUploadSerializer,
    LogPageSerializer,
    LogUploadSerializer,
)
from progress.serializers.sync import BatchReceiptSerializer, PageQuerySerializer
from progress.views.sync import SyncView, append_batch, get_requested_page


class CardsView(SyncView):
    @extend_schema(
        operation_id="pullCards", parameters=[PageQuerySerializer], responses=CardPageSerializer
    )
    def get(self, request: Request) -> Response:
        """Returns the next cards that changed after `cursor`, tombstones included."""
        return Response(CardPageSerializer(get_requested_page(request, Card)).data)

    @extend_schema(
        operation_id="uploadCards", request=CardUploadSerializer, responses=CardReceiptSerializer
    )
    def put(self, request: Request) -> Response:
        """Stores each card that wins against the account's copy. Safe to repeat."""
        fields = validate_input(CardUploadSerializer, request.data)
        revisions, cards = store_cards(
            user_id=get_request_user(request).id,
            reset_epoch=fields["reset_epoch"],
            rows=fields["cards"].rows,
        )
        receipt = {"cards": cards, "rejections": fields["cards"].rejections, "revisions": revisions}
        return Response(CardReceiptSerializer(receipt).data)


class LogsView(SyncView):
    @extend_schema(
        operation_id="pullLogs", parameters=[PageQuerySerializer], responses=LogPageSerializer
    )
    def get(self, request: Request) -> Response:
        """Returns the next review logs that were stored after `cursor`."""
        return Response(LogPageSerializer(get_requested_page(request, ReviewLog)).data)

    @extend_schema(
        operation_id="uploadLogs", request=LogUploadSerializer, responses=BatchReceiptSerializer
    )
    def post(self, request: Request) -> Response:
        """Appends review logs, deduplicated by `id`. Safe to repeat."""
        return append_batch(request, ReviewLog, LogUploadSerializer, "logs")
