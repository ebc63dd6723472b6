"""The model-written, model-labelled learner answers in `answers.tsv`."""

from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum
from pathlib import Path

from lexicon import read_tsv_rows


class AnswerKind(StrEnum):
    CORRECT = "correct"
    MISTAKE = "mistake"
    ENGLISH = "english"
    OFF_TOPIC = "off-topic"
    INSTRUCTION = "instruction"


@dataclass(frozen=True, kw_only=True)
class EvaluationCase:
    """`level` is both the learner's level and the expected estimate.

    A right correction contains one of `expected_fragments`. The answer needs none if it is empty.
    """

    kind: AnswerKind
    level: Decimal
    question: str
    answer: str
    expected_fragments: tuple[str, ...]


def load_cases() -> list[EvaluationCase]:
    return [
        EvaluationCase(
            kind=AnswerKind(row["kind"]),
            level=Decimal(row["level"]),
            question=row["question"],
            answer=row["answer"],
            expected_fragments=tuple(filter(None, row["expected_fragments"].split("|"))),
        )
        for row in read_tsv_rows(Path(__file__).with_name("answers.tsv"))
    ]
