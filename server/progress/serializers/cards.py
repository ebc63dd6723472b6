from typing import Annotated, Any

import pydantic
from drf_spectacular.utils import extend_schema_field
from pydantic.alias_generators import to_camel
from rest_framework import serializers

from progress.models.cards import MAX_WORD_ID_LENGTH, CardState, ReviewMode
from progress.serializers.sync import (
    MAX_EPOCH_MILLISECONDS,
    MAX_INTEGER,
    BatchField,
    BatchReceiptSerializer,
    EpochMillisecondsField,
    PageSerializer,
    ResetEpochSerializer,
)

Count = Annotated[int, pydantic.Field(ge=0, le=MAX_INTEGER)]
EpochMilliseconds = Annotated[int, pydantic.Field(ge=0, le=MAX_EPOCH_MILLISECONDS)]


class UploadedCard(pydantic.BaseModel):
    model_config = pydantic.ConfigDict(alias_generator=to_camel, use_enum_values=True)

    word_id: str = pydantic.Field(pattern=r"^[-a-zA-Z0-9_]+$", max_length=MAX_WORD_ID_LENGTH)
    state: CardState
    ease_factor: float = pydantic.Field(ge=1.3, le=3)
    interval_days: float = pydantic.Field(ge=0, le=36_500)
    reps: Count
    lapses: Count
    due_at: EpochMilliseconds
    updated_at: EpochMilliseconds
    added_at: EpochMilliseconds
    first_reviewed_at: EpochMilliseconds | None
    is_removed: bool
    merge_id: EpochMilliseconds | None = None


class CardSerializer(serializers.Serializer):
    wordId = serializers.CharField(source="word_id")
    state = serializers.ChoiceField(CardState.choices)
    easeFactor = serializers.FloatField(source="ease_factor")
    intervalDays = serializers.FloatField(source="interval_days")
    reps = serializers.IntegerField()
    lapses = serializers.IntegerField()
    dueAt = EpochMillisecondsField(source="due_at")
    updatedAt = EpochMillisecondsField(source="updated_at")
    addedAt = EpochMillisecondsField(source="added_at")
    firstReviewedAt = EpochMillisecondsField(source="first_reviewed_at", allow_null=True)
    isRemoved = serializers.BooleanField(source="is_removed")


class UploadedCardSerializer(CardSerializer):
    mergeId = EpochMillisecondsField(
        allow_null=True,
        required=False,
        help_text="For a guest's card, the time of the sign-in, which identifies the merge.",
    )


@extend_schema_field(UploadedCardSerializer)
class UploadedCardField(serializers.Field):
    """Validates with pydantic: a nested serializer would take most of a large upload's time."""

    def to_internal_value(self, data: Any) -> dict[str, Any]:
        try:
            return vars(UploadedCard.model_validate(data))
        except pydantic.ValidationError as error:
            field_errors = {
                str(item["loc"][0]) if item["loc"] else "non_field_errors": [item["msg"]]
                for item in error.errors()
            }
            raise serializers.ValidationError(field_errors) from None


class CardUploadSerializer(ResetEpochSerializer):
    cards = BatchField(child=UploadedCardField())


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
