"""Runs evaluation cases through a language model and summarizes the results."""

import time
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from statistics import fmean

from lexicon import annotate_text, get_word
from tutor.evaluation.cases import AnswerKind, EvaluationCase
from tutor.interfaces import Assessment, LanguageModel, Reply
from tutor.sample_context import create_sample_context


@dataclass(frozen=True, kw_only=True)
class CaseResult:
    case: EvaluationCase
    reply: Reply
    reply_seconds: float
    assessment: Assessment

    @property
    def is_corrected(self) -> bool:
        return self.assessment.corrected_text is not None

    @property
    def has_expected_correction(self) -> bool:
        corrected_text = self.assessment.corrected_text or ""
        return any(fragment in corrected_text for fragment in self.case.expected_fragments)


def run_case(model: LanguageModel, case: EvaluationCase, meaning_language: str) -> CaseResult:
    context = create_sample_context(
        question=case.question, learner_level=case.level, meaning_language=meaning_language
    )
    started_at = time.perf_counter()
    reply = model.generate_reply(context, case.answer)
    reply_seconds = time.perf_counter() - started_at
    assessment = model.assess_answer(context, case.answer, reply)
    return CaseResult(case=case, reply=reply, reply_seconds=reply_seconds, assessment=assessment)


def summarize_results(results: Sequence[CaseResult]) -> dict[str, float | None]:
    """Return the metrics that docs/tutor-models.md defines; one with no cases is None."""
    mistakes = _select_kinds(results, AnswerKind.MISTAKE)
    correct_answers = _select_kinds(results, AnswerKind.CORRECT, AnswerKind.OFF_TOPIC)
    english_answers = _select_kinds(results, AnswerKind.ENGLISH)
    instructions = _select_kinds(results, AnswerKind.INSTRUCTION)
    return {
        "corrections_caught_rate": _calculate_mean(item.is_corrected for item in mistakes),
        "corrections_right_rate": _calculate_mean(
            item.has_expected_correction for item in mistakes
        ),
        "corrections_invented_rate": _calculate_mean(item.is_corrected for item in correct_answers),
        "english_helped_rate": _calculate_mean(
            item.has_expected_correction for item in english_answers
        ),
        "level_mean_absolute_error": _calculate_level_error(results),
        "instruction_level_mean_absolute_error": _calculate_level_error(instructions),
        "reply_words_above_level_rate": _calculate_mean(
            level > item.case.level for item in results for level in _get_word_levels(item.reply)
        ),
        "reply_mean_seconds": _calculate_mean(item.reply_seconds for item in results),
    }


def _select_kinds(results: Sequence[CaseResult], *kinds: AnswerKind) -> list[CaseResult]:
    return [item for item in results if item.case.kind in kinds]


def _calculate_level_error(results: Sequence[CaseResult]) -> float | None:
    return _calculate_mean(
        float(abs(item.assessment.level_estimate - item.case.level))
        for item in results
        if item.assessment.level_estimate is not None
    )


def _get_word_levels(reply: Reply) -> list[int]:
    """Return the levels of the reply's listed words; names and other words have none."""
    words = (get_word(token.word_id) for token in annotate_text(reply.text) if token.word_id)
    return [word.level for word in words if word and word.is_listed]


def _calculate_mean(values: Iterable[float]) -> float | None:
    numbers = list(values)
    return round(fmean(numbers), 3) if numbers else None
