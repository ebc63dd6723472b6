"""The dev tutor's language model, which follows the scenario's script."""

from collections.abc import Sequence
from dataclasses import dataclass

from dev.tutor.dialogue import build_states, find_current_state
from dev.tutor.script_files import Line, load_common_lines
from lexicon import Word, annotate_text, estimate_level
from tutor.interfaces import Assessment, Reply, ReplyAids, ReplyKind, SuggestedAnswer, TalkContext


@dataclass(frozen=True)
class ScriptedReply:
    lines: tuple[Line, ...]
    suggested_answers: tuple[Line, ...] = ()


class ScriptedLanguageModel:
    """Keeps no state: a reply is a function of the talk's history and the answer."""

    def generate_reply(self, context: TalkContext, answer: str | None) -> Reply:
        lines = _select_reply(context, answer).lines
        return Reply(
            text="".join(line.zh for line in lines),
            english_text=lines[-1].en if context.english_help else "",
        )

    def assess_answer(self, context: TalkContext, answer: str, reply: Reply) -> Assessment:
        language = context.meaning_language
        transition = find_current_state(context).find_transition(answer)
        corrected_text, explanation, translation = None, "", ""
        if transition:
            translation = transition.correct_form.get_translation(language)
        if transition and transition.explanation:
            corrected_text = transition.correct_form.zh
            explanation = transition.explanation.get_translation(language)
        estimate = estimate_level(answer)
        return Assessment(
            corrected_text=corrected_text,
            explanation=explanation,
            answer_translation=translation,
            level_estimate=estimate.level if estimate else None,
            reply_aids=_build_reply_aids(context, answer),
        )

    def generate_reply_aids(self, context: TalkContext, reply: Reply) -> ReplyAids:
        return _build_reply_aids(context, None)


def _select_reply(context: TalkContext, answer: str | None) -> ScriptedReply:
    common = load_common_lines()
    state = find_current_state(context)
    if context.reply_kind == ReplyKind.GOODBYE:
        return ScriptedReply((common.goodbye,))
    if answer is None:
        return ScriptedReply((state.question,), state.suggested_answers)
    transition = state.find_transition(answer)
    if transition is None:
        lines = (common.unexpected_answer_reaction, state.question)
        return ScriptedReply(lines, state.suggested_answers)
    if transition.next_state_index is None:
        return ScriptedReply(transition.reaction, state.suggested_answers)
    next_state = build_states(context.scenario.scenario_id)[transition.next_state_index]
    return ScriptedReply((*transition.reaction, next_state.question), next_state.suggested_answers)


def _build_reply_aids(context: TalkContext, answer: str | None) -> ReplyAids:
    language = context.meaning_language
    reply = _select_reply(context, answer)
    suggestions = sorted(
        reply.suggested_answers, key=lambda line: -_count_target_words(line, context.target_words)
    )
    return ReplyAids(
        translation=" ".join(line.get_translation(language) for line in reply.lines),
        suggested_answers=tuple(
            SuggestedAnswer(text=line.zh, translation=line.get_translation(language))
            for line in suggestions
        ),
    )


def _count_target_words(line: Line, target_words: Sequence[Word]) -> int:
    token_texts = {token.text for token in annotate_text(line.zh)}
    return sum(word.simplified in token_texts for word in target_words)
