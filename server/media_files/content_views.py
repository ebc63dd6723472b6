import logging

from django.http import Http404, HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from config.errors import ApiError, ErrorCode
from config.views import PublicApiView
from media_files.content_audio import UnknownAudioKeyError, ensure_audio
from media_files.locks import LockTimeoutError
from media_files.recording_views import AUDIO_RESPONSES, AudioView
from media_files.responses import build_audio_response
from media_files.strokes import load_strokes
from tutor.errors import TutorError

logger = logging.getLogger(__name__)

PUBLIC_CACHE_CONTROL = "public, max-age=86400"


class ContentAudioView(AudioView):
    throttle_scope = "content"

    @extend_schema(operation_id="getContentAudio", responses=AUDIO_RESPONSES)
    def get(self, request: Request, key: str) -> HttpResponse:
        """Serves AAC in M4A. `key` is `word-<word id>` or `example-<example id>`."""
        try:
            path = ensure_audio(key=key)
        except UnknownAudioKeyError:
            raise Http404("key names no word or example") from None
        except (TutorError, LockTimeoutError) as error:
            logger.warning("audio %s was not synthesized: %s", key, error)
            raise ApiError(
                ErrorCode.SERVICE_UNAVAILABLE, "speech synthesis is unavailable", status=503
            ) from error
        return build_audio_response(
            key=path, range_header=request.headers.get("Range"), cache_control=PUBLIC_CACHE_CONTROL
        )


class StrokeSerializer(serializers.Serializer):
    outline = serializers.CharField(help_text="An SVG path in a 1024 square, origin at top left.")
    median = serializers.ListField(
        child=serializers.ListField(child=serializers.FloatField(), min_length=2, max_length=2),
        help_text="The points of the center line, in the direction of writing.",
    )


class CharacterStrokesSerializer(serializers.Serializer):
    character = serializers.CharField()
    strokes = StrokeSerializer(many=True)


class StrokesView(PublicApiView):
    throttle_scope = "content"

    @extend_schema(operation_id="getStrokes", responses=CharacterStrokesSerializer)
    def get(self, request: Request, key: str) -> Response:
        """Serves a character's strokes. `key` is its code point in lowercase hexadecimal."""
        character_strokes = load_strokes(key)
        if character_strokes is None:
            raise Http404("key names no character with stroke data")
        return Response(character_strokes, headers={"Cache-Control": PUBLIC_CACHE_CONTROL})
