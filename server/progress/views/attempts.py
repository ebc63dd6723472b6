from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from progress.models import TestAttempt
from progress.serializers.attempts import TestAttemptPageSerializer, TestAttemptUploadSerializer
from progress.serializers.sync import BatchReceiptSerializer, PageQuerySerializer
from progress.views.sync import SyncView, append_batch, get_requested_page


class TestAttemptsView(SyncView):
    @extend_schema(
        operation_id="pullTestAttempts",
        parameters=[PageQuerySerializer],
        responses=TestAttemptPageSerializer,
    )
    def get(self, request: Request) -> Response:
        """Returns the next practice test attempts that were stored after `cursor`."""
        return Response(TestAttemptPageSerializer(get_requested_page(request, TestAttempt)).data)

    @extend_schema(
        operation_id="uploadTestAttempts",
        request=TestAttemptUploadSerializer,
        responses=BatchReceiptSerializer,
    )
    def post(self, request: Request) -> Response:
        """Appends attempts, deduplicated by `id`, for any tier: a queued one can outlive a plan."""
        return append_batch(request, TestAttempt, TestAttemptUploadSerializer, "attempts")
