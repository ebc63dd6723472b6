from rest_framework import serializers

from progress.rows import CardRow, ReviewLogRow, UploadedCardRow
from progress.serializers.row_field import RowField
from progress.serializers.sync import (
    BatchField,
    BatchReceiptSerializer,
    PageSerializer,
    ResetEpochSerializer,
)


class CardUploadSerializer(ResetEpochSerializer):
    cards = BatchField(child=RowField(UploadedCardRow))
    logs = BatchField(child=RowField(ReviewLogRow), required=False)


class CardReceiptSerializer(BatchReceiptSerializer):
    cards = serializers.ListField(
        child=RowField(CardRow), help_text="The stored cards that differ from the upload."
    )


class CardPageSerializer(PageSerializer):
    cards = serializers.ListField(child=RowField(CardRow), source="rows")


class LogUploadSerializer(ResetEpochSerializer):
    logs = BatchField(child=RowField(ReviewLogRow))


class LogPageSerializer(PageSerializer):
    logs = serializers.ListField(child=RowField(ReviewLogRow), source="rows")
