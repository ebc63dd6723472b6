"""Splits text into words."""

from dataclasses import dataclass

import rjieba


@dataclass(frozen=True, slots=True)
class Segment:
    text: str
    parts_of_speech: tuple[str, ...] = ()


def segment_text(text: str) -> list[Segment]:
    return [Segment(word) for word in rjieba.cut(text, False)]
