"""Decides what is stored when an uploaded card meets the account's copy."""

from progress.models.cards import CardState
from progress.rows import CardRow

# A measured clock offset is not exact, and a device issues at most one stamp per millisecond.
MAX_STAMP_LEAD_MS = 60_000


def clamp_stamp(card: CardRow, *, now: int) -> CardRow:
    return {**card, "updated_at": now} if card["updated_at"] > now + MAX_STAMP_LEAD_MS else card


def resolve_edit(*, stored: CardRow, uploaded: CardRow) -> CardRow:
    """The later stamp wins, but a card that was never reviewed erases no schedule.

    Such a card comes from a device that added the word before it had pulled the reviews.
    """
    later, earlier = (
        (uploaded, stored) if uploaded["updated_at"] > stored["updated_at"] else (stored, uploaded)
    )
    if later["state"] != CardState.NEW or earlier["state"] == CardState.NEW:
        return later
    if later["is_removed"] == earlier["is_removed"]:
        return earlier
    return {**earlier, "is_removed": later["is_removed"], "updated_at": later["updated_at"]}


def resolve_merge(*, stored: CardRow, uploaded: CardRow, now: int) -> CardRow:
    """More reps win, then the later stamp, then the account's copy. The winner gets a new stamp."""
    winner = max(stored, uploaded, key=lambda card: (card["reps"], card["updated_at"]))
    return {**winner, "updated_at": max(now, stored["updated_at"] + 1, uploaded["updated_at"] + 1)}
