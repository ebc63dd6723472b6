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
from progress.serializers.sync import Batch, BatchReceiptSerializer, PageQuerySerializer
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
        """Stores each card that wins against the account's copy, and `logs`. Safe to repeat.

        In `rejections`, the indexes of `logs` follow those of `cards`.
        """
        fields = validate_input(CardUploadSerializer, request.data)
        cards, logs = fields["cards"], fields.get("logs", Batch(rows=[], rejections=[]))
        revisions, stored_cards = store_cards(
            user_id=get_request_user(request).id,
            reset_epoch=fields["reset_epoch"],
            rows=cards.rows,
            logs=logs.rows,
        )
        card_count = len(cards.rows) + len(cards.rejections)
        rejections = cards.rejections + [
            {**rejection, "index": card_count + rejection["index"]} for rejection in logs.rejections
        ]
        receipt = {"cards": stored_cards, "rejections": rejections, "revisions": revisions}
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
