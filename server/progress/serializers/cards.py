import math

from rest_framework import serializers

from progress.models.cards import MAX_WORD_ID_LENGTH, CardState, ReviewMode
from progress.serializers.sync import (
    MAX_INTEGER,
    BatchField,
    BatchReceiptSerializer,
    EpochMillisecondsField,
    PageSerializer,
    ResetEpochSerializer,
)


def validate_finite(value: float) -> None:
    if not math.isfinite(value):
        raise serializers.ValidationError(f"expected a finite number, not {value}")


class CardSerializer(serializers.Serializer):
    wordId = serializers.SlugField(source="word_id", max_length=MAX_WORD_ID_LENGTH)
    state = serializers.ChoiceField(CardState.choices)
    easeFactor = serializers.FloatField(
        source="ease_factor", min_value=1.3, max_value=3, validators=[validate_finite]
    )
    intervalDays = serializers.FloatField(
        source="interval_days", min_value=0, max_value=36_500, validators=[validate_finite]
    )
    reps = serializers.IntegerField(min_value=0, max_value=MAX_INTEGER)
    lapses = serializers.IntegerField(min_value=0, max_value=MAX_INTEGER)
    dueAt = EpochMillisecondsField(source="due_at")
    updatedAt = EpochMillisecondsField(source="updated_at")
    addedAt = EpochMillisecondsField(source="added_at")
    firstReviewedAt = EpochMillisecondsField(source="first_reviewed_at", allow_null=True)
    isRemoved = serializers.BooleanField(source="is_removed")


class UploadedCardSerializer(CardSerializer):
    mergeId = EpochMillisecondsField(
        source="merge_id",
        allow_null=True,
        default=None,
        help_text="For a guest's card, the time of the sign-in, which identifies the merge.",
    )


class CardUploadSerializer(ResetEpochSerializer):
    cards = BatchField(child=UploadedCardSerializer())


class CardReceiptSerializer(BatchReceiptSerializer):
    cards = CardSerializer(many=True, help_text="The stored cards that differ from the upload.")


class CardPageSerializer(PageSerializer):
    cards = CardSerializer(many=True, source="rows")


class ReviewLogSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="client_id")
    wordId = serializers.SlugField(source="word_id", max_length=MAX_WORD_ID_LENGTH)
    grade = serializers.IntegerField(min_value=1, max_value=4)
    mode = serializers.ChoiceField(ReviewMode.choices)
    reviewedAt = EpochMillisecondsField(source="reviewed_at")


class LogUploadSerializer(ResetEpochSerializer):
    logs = BatchField(child=ReviewLogSerializer())


class LogPageSerializer(PageSerializer):
    logs = ReviewLogSerializer(many=True, source="rows")
