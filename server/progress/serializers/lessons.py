from typing import Any

from rest_framework import serializers

from progress.models.lessons import MAX_LESSON_ID_LENGTH
from progress.serializers.sync import (
    BatchField,
    EpochMillisecondsField,
    PageSerializer,
    ResetEpochSerializer,
)

MAX_WORD_COUNT = 100


class LessonCompletionSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="client_id")
    lessonId = serializers.SlugField(source="lesson_id", max_length=MAX_LESSON_ID_LENGTH)
    correctCount = serializers.IntegerField(
        source="correct_count", min_value=0, help_text="The words that were never missed."
    )
    wordCount = serializers.IntegerField(source="word_count", min_value=1, max_value=MAX_WORD_COUNT)
    completedAt = EpochMillisecondsField(source="completed_at")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["correct_count"] > attrs["word_count"]:
            raise serializers.ValidationError({"correctCount": "must not exceed wordCount"})
        return attrs


class LessonCompletionUploadSerializer(ResetEpochSerializer):
    completions = BatchField(child=LessonCompletionSerializer())


class LessonCompletionPageSerializer(PageSerializer):
    completions = LessonCompletionSerializer(many=True, source="rows")
