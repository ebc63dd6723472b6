"""Response fields that the talk serializers share. URLs need `request` in the context."""

from decimal import Decimal
from typing import Any

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from lexicon import annotate_text
from media_files.recording_views import RECORDING_ROUTE
from media_files.signing import build_signed_path
from talks.level import round_level
from talks.models import Phrase
from talks.phrase_audio import PHRASE_AUDIO_ROUTE


class TokenSerializer(serializers.Serializer):
    """A word, or other text with an empty `pinyin`."""

    text = serializers.CharField()
    pinyin = serializers.CharField()
    wordId = serializers.CharField(allow_null=True)


@extend_schema_field(TokenSerializer(many=True))
class TokensField(serializers.Field):
    """Represents a text as its tokens."""

    def to_representation(self, value: str) -> list[dict[str, Any]]:
        return [
            {"text": token.text, "pinyin": token.pinyin, "wordId": token.word_id}
            for token in annotate_text(value)
        ]


@extend_schema_field(OpenApiTypes.NUMBER)
class LevelField(serializers.Field):
    """Represents a level as the learner sees it, with one decimal."""

    def to_representation(self, value: Decimal) -> float:
        return float(round_level(value))


@extend_schema_field(OpenApiTypes.URI)
class RecordingUrlField(serializers.Field):
    """Represents a storage key as a signed URL."""

    def to_representation(self, value: str) -> str:
        return self.context["request"].build_absolute_uri(build_signed_path(RECORDING_ROUTE, value))


@extend_schema_field(OpenApiTypes.URI)
class PhraseUrlField(serializers.Field):
    """Represents a phrase as the signed URL that synthesizes it."""

    def to_representation(self, value: Phrase) -> str:
        path = build_signed_path(PHRASE_AUDIO_ROUTE, [value.turn_id, value.index])
        return self.context["request"].build_absolute_uri(path)
