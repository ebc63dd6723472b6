"""The rows that sync in thousands. Each type declares its fields for services, API and schema."""

from typing import Annotated, NotRequired
from uuid import UUID

from pydantic import ConfigDict, Field, with_config
from pydantic.alias_generators import to_camel
from typing_extensions import TypedDict  # pydantic accepts typing's only from Python 3.12.

from progress.models.cards import MAX_WORD_ID_LENGTH, CardState, ReviewMode

MAX_EPOCH_MILLISECONDS = 8_640_000_000_000_000  # The last instant of a JavaScript Date.
MAX_INTEGER = 2**31 - 1
ROW_CONFIG = ConfigDict(alias_generator=to_camel, use_enum_values=True)

Count = Annotated[int, Field(ge=0, le=MAX_INTEGER)]
EpochMilliseconds = Annotated[
    int, Field(ge=0, le=MAX_EPOCH_MILLISECONDS, description="Epoch milliseconds.")
]
WordId = Annotated[str, Field(pattern=r"^[-a-zA-Z0-9_]+$", max_length=MAX_WORD_ID_LENGTH)]


@with_config(ROW_CONFIG)
class CardRow(TypedDict):
    word_id: WordId
    state: CardState
    ease_factor: Annotated[float, Field(ge=1.3, le=3)]
    interval_days: Annotated[float, Field(ge=0, le=36_500)]
    reps: Count
    lapses: Count
    due_at: EpochMilliseconds
    updated_at: EpochMilliseconds
    added_at: EpochMilliseconds
    first_reviewed_at: EpochMilliseconds | None
    is_removed: bool


class UploadedCardRow(CardRow):
    """A guest's card has a `mergeId`: the time of the sign-in, which identifies the merge."""

    merge_id: NotRequired[EpochMilliseconds | None]


@with_config(ROW_CONFIG)
class ReviewLogRow(TypedDict):
    client_id: Annotated[UUID, Field(alias="id")]
    word_id: WordId
    grade: Annotated[int, Field(ge=1, le=4)]
    mode: ReviewMode
    reviewed_at: EpochMilliseconds
