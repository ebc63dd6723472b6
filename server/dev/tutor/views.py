"""Serves synthesized speech that stands in for the learner's microphone."""

from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request

from config.views import PublicApiView, validate_input
from dev.tutor.synthesizer import synthesize_audio_file
from lexicon import contains_mandarin
from tutor.clips import SAMPLE_RATE
from tutor.encoding import AudioFormat
from tutor.interfaces import SpeechRequest

MAX_TEXT_LENGTH = 100
WAV_FORMAT = AudioFormat(container="wav", codec="pcm_s16le", sample_rate=SAMPLE_RATE)


class SampleClipQuerySerializer(serializers.Serializer):
    text = serializers.CharField(max_length=MAX_TEXT_LENGTH)

    def validate_text(self, text: str) -> str:
        if not contains_mandarin(text):
            raise serializers.ValidationError("text must contain a Chinese character")
        return text


@extend_schema(exclude=True)
class SampleClipView(PublicApiView):
    def get(self, request: Request) -> HttpResponse:
        query = validate_input(SampleClipQuerySerializer, request.query_params)
        content = synthesize_audio_file(SpeechRequest(text=query["text"]), WAV_FORMAT)
        return HttpResponse(content, content_type="audio/wav")
