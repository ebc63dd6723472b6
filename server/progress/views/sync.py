from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from config.views import validate_input
from progress.append_only import append_rows
from progress.models import SyncedRow
from progress.serializers.sync import (
    BatchReceiptSerializer,
    PageQuerySerializer,
    ResetEpochSerializer,
    SyncStateSerializer,
)
from progress.sync import Page, get_page, get_sync_state, reset_progress


class SyncView(APIView):
    throttle_scope = "sync"


def get_requested_page(request: Request, model: type[SyncedRow]) -> Page:
    query = validate_input(PageQuerySerializer, request.query_params)
    return get_page(model, user_id=get_request_user(request).id, **query)


def append_batch(
    request: Request,
    model: type[SyncedRow],
    serializer_class: type[ResetEpochSerializer],
    batch_field_name: str,
) -> Response:
    """Handles an upload of rows that never change, and returns its receipt."""
    fields = validate_input(serializer_class, request.data)
    batch = fields[batch_field_name]
    revisions = append_rows(
        model,
        user_id=get_request_user(request).id,
        reset_epoch=fields["reset_epoch"],
        rows=batch.rows,
    )
    receipt = {"rejections": batch.rejections, "revisions": revisions}
    return Response(BatchReceiptSerializer(receipt).data)


class SyncStateView(SyncView):
    @extend_schema(operation_id="getSyncState", responses=SyncStateSerializer)
    def get(self, request: Request) -> Response:
        """Starts a sync. The other routes answer 409 `progress_reset` to any other `resetEpoch`."""
        state = get_sync_state(user_id=get_request_user(request).id)
        return Response(SyncStateSerializer(state).data)


class ResetView(SyncView):
    @extend_schema(
        operation_id="resetProgress", request=ResetEpochSerializer, responses=SyncStateSerializer
    )
    def post(self, request: Request) -> Response:
        """Deletes the progress of `resetEpoch` and starts the next epoch. Safe to repeat."""
        fields = validate_input(ResetEpochSerializer, request.data)
        state = reset_progress(user_id=get_request_user(request).id, **fields)
        return Response(SyncStateSerializer(state).data)
