from typing import Any

from rest_framework import serializers

from progress.models.cards import MAX_WORD_ID_LENGTH
from progress.serializers.sync import (
    BatchField,
    EpochMillisecondsField,
    PageSerializer,
    ResetEpochSerializer,
)

MAX_QUESTION_COUNT = 100
MAX_DURATION_SECONDS = 3 * 3600
QUIZ_DIRECTIONS = ["hanzi-to-meaning", "meaning-to-hanzi", "audio-to-hanzi"]
LEVEL_PATTERN = r"^hsk(2-[1-6]|3-([1-6]|7-9))$"


class TestAnswerSerializer(serializers.Serializer):
    wordId = serializers.SlugField(source="word_id", max_length=MAX_WORD_ID_LENGTH)
    direction = serializers.ChoiceField(QUIZ_DIRECTIONS)
    selectedWordId = serializers.SlugField(
        source="selected_word_id",
        max_length=MAX_WORD_ID_LENGTH,
        allow_null=True,
        help_text="Null for an unanswered question.",
    )


class TestAttemptSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="client_id")
    level = serializers.RegexField(LEVEL_PATTERN)
    score = serializers.IntegerField(help_text="The number of correct `answers`.")
    total = serializers.IntegerField(help_text="The number of `answers`.")
    answers = serializers.ListField(
        child=TestAnswerSerializer(), min_length=1, max_length=MAX_QUESTION_COUNT
    )
    durationSeconds = serializers.IntegerField(
        source="duration_seconds", min_value=0, max_value=MAX_DURATION_SECONDS
    )
    takenAt = EpochMillisecondsField(source="taken_at")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        answers = attrs["answers"]
        if attrs["total"] != len(answers):
            raise serializers.ValidationError({"total": f"must equal {len(answers)} answers"})
        score = sum(answer["selected_word_id"] == answer["word_id"] for answer in answers)
        if attrs["score"] != score:
            raise serializers.ValidationError({"score": f"must equal {score} correct answers"})
        return attrs


class TestAttemptUploadSerializer(ResetEpochSerializer):
    attempts = BatchField(child=TestAttemptSerializer())


class TestAttemptPageSerializer(PageSerializer):
    attempts = TestAttemptSerializer(many=True, source="rows")
