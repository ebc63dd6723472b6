"""A turn as the app shows it.

Nested serializers derive their input from the Turn in `get_attribute`. A SerializerMethodField
would build a new serializer for every turn, which makes a long talk's recap slow.
"""

from typing import Any

from rest_framework import serializers

from lexicon import estimate_level
from talks.corrections import find_changed_ranges
from talks.level import calculate_displayed_change
from talks.models import Turn, TurnKind
from talks.serializers.fields import LevelField, PhraseUrlField, RecordingUrlField, TokensField


class CharacterRangeSerializer(serializers.Serializer):
    """Code point offsets into the tokens' joined text; `end` is exclusive."""

    start = serializers.IntegerField()
    end = serializers.IntegerField(source="stop")


class CorrectionSerializer(serializers.Serializer):
    """The corrected answer or, for one with no Mandarin, how to say it in Chinese."""

    tokens = TokensField(source="text")
    explanation = serializers.CharField()
    changedRanges = CharacterRangeSerializer(many=True, help_text="In the correction's `tokens`.")
    mistakeRanges = CharacterRangeSerializer(many=True, help_text="In the answer's `tokens`.")

    def get_attribute(self, turn: Turn) -> dict[str, Any] | None:
        if not turn.corrected_text:
            return None
        mistake_ranges, changed_ranges = find_changed_ranges(turn.transcript, turn.corrected_text)
        return {
            "text": turn.corrected_text,
            "explanation": turn.explanation,
            "changedRanges": changed_ranges if turn.is_mandarin else [],
            "mistakeRanges": mistake_ranges if turn.is_mandarin else [],
        }


class EvidenceWordSerializer(serializers.Serializer):
    wordId = serializers.CharField(source="word_id")
    text = serializers.CharField(source="simplified")
    pinyin = serializers.CharField()
    level = serializers.IntegerField(help_text="1 to 6, or 7 for the band 7-9.")


class EvidencePatternSerializer(serializers.Serializer):
    pattern = serializers.CharField(source="label")
    level = serializers.IntegerField()


class AnswerLevelSerializer(serializers.Serializer):
    """The level after an answer, and the evidence in that answer, highest level first."""

    value = LevelField()
    change = serializers.FloatField(allow_null=True, help_text="Null for the first level.")
    words = EvidenceWordSerializer(many=True)
    grammarPatterns = EvidencePatternSerializer(many=True)

    def get_attribute(self, turn: Turn) -> dict[str, Any] | None:
        if turn.level_after is None:
            return None
        evidence = estimate_level(turn.transcript)
        return {
            "value": turn.level_after,
            "change": calculate_displayed_change(before=turn.level_before, after=turn.level_after),
            "words": evidence.words if evidence else [],
            "grammarPatterns": evidence.grammar_patterns if evidence else [],
        }


class AnswerSerializer(serializers.Serializer):
    turnId = serializers.UUIDField(source="client_id")
    tokens = TokensField(source="transcript")
    isMandarin = serializers.BooleanField(source="is_mandarin")
    isAssessed = serializers.BooleanField(
        source="is_assessed", help_text="If false, a missing correction does not mean correct."
    )
    translation = serializers.CharField(source="answer_translation")
    recordingUrl = RecordingUrlField(source="recording_key", help_text="The learner's own voice.")
    audioUrl = PhraseUrlField(
        source="correct_phrase", allow_null=True, help_text="The tutor saying the correct form."
    )
    correction = CorrectionSerializer(allow_null=True)
    level = AnswerLevelSerializer(allow_null=True)

    def get_attribute(self, turn: Turn) -> Turn | None:
        return turn if turn.transcript else None


class SuggestionSerializer(serializers.Serializer):
    tokens = TokensField(source="text")
    translation = serializers.CharField()
    audioUrl = PhraseUrlField(source="*")


class SpokenReplySerializer(serializers.Serializer):
    """The part of a reply that is ready as soon as its audio is."""

    tokens = TokensField(source="reply_text")
    englishText = serializers.CharField(
        source="reply_english_text",
        help_text="Spoken after the Chinese; empty without English help.",
    )
    audioUrl = RecordingUrlField(source="reply_audio_key")


class ReplySerializer(SpokenReplySerializer):
    translation = serializers.CharField(source="reply_translation")
    suggestions = SuggestionSerializer(source="suggested_phrases", many=True)
    isReported = serializers.BooleanField(source="report_reason")


class TurnSerializer(serializers.Serializer):
    """The learner's answer and the tutor's reply. An opening has no answer; a goodbye may."""

    id = serializers.UUIDField(source="client_id")
    kind = serializers.ChoiceField(TurnKind.choices)
    createdAt = serializers.DateTimeField(source="created_at")
    answer = AnswerSerializer(allow_null=True)
    reply = ReplySerializer(source="*")
