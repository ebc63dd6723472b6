from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from config.errors import ApiError, ErrorCode
from config.views import validate_input
from pronunciation.assessment import assess_tones
from pronunciation.serializers import (
    MAX_WORD_CLIP_SECONDS,
    ToneAssessmentSerializer,
    ToneUploadSerializer,
)
from tutor.uploads import decode_upload


class ToneAssessmentView(APIView):
    parser_classes = (MultiPartParser,)
    throttle_scope = "tones"

    @extend_schema(
        operation_id="assessTones", request=ToneUploadSerializer, responses=ToneAssessmentSerializer
    )
    def post(self, request: Request) -> Response:
        """Measures the pitch and tones of one word. It stores nothing and charges no minutes.

        Errors: `body_too_large` (413), `clip_too_long` and `clip_undecodable` (422).
        """
        fields = validate_input(ToneUploadSerializer, request.data)
        clip = decode_upload(fields["clip"].read())
        if clip.duration_seconds > MAX_WORD_CLIP_SECONDS:
            message = f"clip must be at most {MAX_WORD_CLIP_SECONDS} seconds long"
            raise ApiError(ErrorCode.CLIP_TOO_LONG, message, status=422)
        assessment = assess_tones(clip=clip, syllable_count=fields["syllable_count"])
        return Response(ToneAssessmentSerializer(assessment).data)
