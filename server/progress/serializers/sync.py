"""The parts that every sync route shares."""

from dataclasses import dataclass
from typing import Any

from rest_framework import serializers

from progress.rows import MAX_EPOCH_MILLISECONDS, MAX_INTEGER
from progress.sync import MAX_BATCH_SIZE, get_server_time


class EpochMillisecondsField(serializers.IntegerField):
    def __init__(self, **options: Any) -> None:
        options.setdefault("help_text", "Epoch milliseconds.")
        super().__init__(min_value=0, max_value=MAX_EPOCH_MILLISECONDS, **options)


@dataclass(frozen=True, kw_only=True)
class Batch:
    rows: list[dict[str, Any]]
    rejections: list[dict[str, Any]]


class BatchField(serializers.ListField):
    """Validates rows one by one into a `Batch`, so that a bad row does not fail the others."""

    def __init__(self, *, child: serializers.Field, required: bool = True) -> None:
        super().__init__(
            child=child, required=required, help_text=f"At most {MAX_BATCH_SIZE} rows."
        )

    def run_child_validation(self, data: list[Any]) -> Any:
        if len(data) > MAX_BATCH_SIZE:
            raise serializers.ValidationError(
                f"a batch holds at most {MAX_BATCH_SIZE} rows, not {len(data)}"
            )
        batch = Batch(rows=[], rejections=[])
        for index, row in enumerate(data):
            try:
                batch.rows.append(self.child.run_validation(row))
            except serializers.ValidationError as error:
                field_errors = serializers.as_serializer_error(error)
                batch.rejections.append({"index": index, "field_errors": field_errors})
        return batch


class RowRejectionSerializer(serializers.Serializer):
    index = serializers.IntegerField(help_text="The row's position in the batch.")
    fieldErrors = serializers.DictField(source="field_errors")


class BatchReceiptSerializer(serializers.Serializer):
    rejections = RowRejectionSerializer(many=True, help_text="Every other row is acknowledged.")
    previousRevision = serializers.IntegerField(source="revisions.previous")
    revision = serializers.IntegerField(
        source="revisions.current",
        help_text="The revisions after `previousRevision`, up to this one, hold only this batch.",
    )


class ResetEpochSerializer(serializers.Serializer):
    resetEpoch = serializers.IntegerField(source="reset_epoch", min_value=0, max_value=MAX_INTEGER)


class SyncStateSerializer(ResetEpochSerializer):
    revision = serializers.IntegerField(help_text="No row has a higher revision.")
    serverTime = serializers.SerializerMethodField("read_clock", help_text="Epoch milliseconds.")

    def read_clock(self, _state: object) -> int:
        return get_server_time()


class PageQuerySerializer(serializers.Serializer):
    resetEpoch = serializers.IntegerField(source="reset_epoch", min_value=0, default=0)
    cursor = serializers.IntegerField(min_value=0, default=0, help_text="From the previous page.")


class PageSerializer(serializers.Serializer):
    """Subclasses add their rows with `source="rows"`."""

    cursor = serializers.IntegerField()
    hasMore = serializers.BooleanField(source="has_more")
