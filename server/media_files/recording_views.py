from typing import Any

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.renderers import JSONRenderer
from rest_framework.request import Request

from config.views import PublicApiView
from media_files.responses import build_audio_response
from media_files.signing import read_signed_token

RECORDING_ROUTE = "recording"
AUDIO_RESPONSES: dict[Any, Any] = {
    (200, "audio/*"): OpenApiTypes.BINARY,
    (206, "audio/*"): OpenApiTypes.BINARY,
    416: None,
}


class AudioView(PublicApiView):
    """A view for audio players: errors are JSON whatever the Accept header says."""

    def perform_content_negotiation(self, request: Request, force: bool = False) -> Any:
        return JSONRenderer(), JSONRenderer.media_type


def serve_recording(request: Request, key: str) -> HttpResponse:
    return build_audio_response(
        key=key, range_header=request.headers.get("Range"), cache_control="private, max-age=3600"
    )


class RecordingView(AudioView):
    # The signature is the limit: many learners can share one carrier address.
    throttle_classes = ()

    @extend_schema(operation_id="getRecording", responses=AUDIO_RESPONSES)
    def get(self, request: Request, token: str) -> HttpResponse:
        """Serves a learner's recording or a tutor's reply. URLs come from the talk routes."""
        return serve_recording(request, read_signed_token(RECORDING_ROUTE, token))
