"""Decides what is stored when an uploaded card meets the account's copy."""

from dataclasses import dataclass, replace

from progress.models.cards import CardState

# A measured clock offset is not exact, and a device issues at most one stamp per millisecond.
MAX_STAMP_LEAD_MS = 60_000


@dataclass(frozen=True, kw_only=True, slots=True)
class CardVersion:
    word_id: str
    state: str
    ease_factor: float
    interval_days: float
    reps: int
    lapses: int
    due_at: int
    updated_at: int
    added_at: int
    first_reviewed_at: int | None
    is_removed: bool


def clamp_stamp(card: CardVersion, *, now: int) -> CardVersion:
    return replace(card, updated_at=now) if card.updated_at > now + MAX_STAMP_LEAD_MS else card


def resolve_edit(*, stored: CardVersion, uploaded: CardVersion) -> CardVersion:
    """The later stamp wins, but a card that was never reviewed erases no schedule.

    Such a card comes from a device that added the word before it had pulled the reviews.
    """
    later, earlier = (
        (uploaded, stored) if uploaded.updated_at > stored.updated_at else (stored, uploaded)
    )
    if later.state != CardState.NEW or earlier.state == CardState.NEW:
        return later
    if later.is_removed == earlier.is_removed:
        return earlier
    return replace(earlier, is_removed=later.is_removed, updated_at=later.updated_at)


def resolve_merge(*, stored: CardVersion, uploaded: CardVersion, now: int) -> CardVersion:
    """More reps win, then the later stamp, then the account's copy. The winner gets a new stamp."""
    winner = max(stored, uploaded, key=lambda card: (card.reps, card.updated_at))
    return replace(winner, updated_at=max(now, stored.updated_at + 1, uploaded.updated_at + 1))
