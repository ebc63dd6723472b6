from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from progress.models import LessonCompletion
from progress.serializers.lessons import (
    LessonCompletionPageSerializer,
    LessonCompletionUploadSerializer,
)
from progress.serializers.sync import BatchReceiptSerializer, PageQuerySerializer
from progress.views.sync import SyncView, append_batch, get_requested_page


class LessonCompletionsView(SyncView):
    @extend_schema(
        operation_id="pullLessonCompletions",
        parameters=[PageQuerySerializer],
        responses=LessonCompletionPageSerializer,
    )
    def get(self, request: Request) -> Response:
        """Returns the next lesson completions that were stored after `cursor`."""
        page = get_requested_page(request, LessonCompletion)
        return Response(LessonCompletionPageSerializer(page).data)

    @extend_schema(
        operation_id="uploadLessonCompletions",
        request=LessonCompletionUploadSerializer,
        responses=BatchReceiptSerializer,
    )
    def post(self, request: Request) -> Response:
        """Appends lesson completions, deduplicated by `id`. Safe to repeat."""
        return append_batch(
            request, LessonCompletion, LessonCompletionUploadSerializer, "completions"
        )
