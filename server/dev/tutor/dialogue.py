"""Turns a script into a state machine, and finds a talk's state from its history."""

from dataclasses import dataclass
from functools import cache

from dev.tutor.script_files import (
    Line,
    Step,
    Translations,
    load_common_lines,
    load_reactions,
    load_script,
)
from lexicon import extract_han_characters
from tutor.interfaces import Speaker, TalkContext


@dataclass(frozen=True, kw_only=True)
class Transition:
    """What follows when the learner says `text`.

    `correct_form` is the same sentence, or its correction when there is an `explanation`.
    `next_state_index` is None when the reaction ends the reply and the state stays the same.
    """

    text: str
    correct_form: Line
    reaction: tuple[Line, ...]
    next_state_index: int | None
    explanation: Translations | None = None


@dataclass(frozen=True, kw_only=True)
class DialogueState:
    question: Line
    suggested_answers: tuple[Line, ...]
    transitions: tuple[Transition, ...]

    def find_transition(self, answer: str) -> Transition | None:
        characters = extract_han_characters(answer)
        for transition in self.transitions:
            if extract_han_characters(transition.text) == characters:
                return transition
        return None


@cache
def build_states(scenario_id: str) -> tuple[DialogueState, ...]:
    """Return one state per script step, then a final state that offers to restart."""
    steps = load_script(scenario_id).steps
    step_states = (_build_step_state(step, index) for index, step in enumerate(steps))
    return (*step_states, _build_final_state(len(steps)))


def find_current_state(context: TalkContext) -> DialogueState:
    """Return the state whose question the tutor asked last, or the first state."""
    states = build_states(context.scenario.scenario_id)
    for turn in reversed(context.history):
        for state in states:
            if turn.speaker == Speaker.TUTOR and turn.text.endswith(state.question.zh):
                return state
    return states[0]


def _build_step_state(step: Step, index: int) -> DialogueState:
    common = load_common_lines()
    answer_transitions = (
        _build_transition(answer, load_reactions()[answer.reaction], index + 1)
        for answer in step.answers
    )
    mistake_transition = Transition(
        text=step.mistake.zh,
        correct_form=step.corrected_answer,
        explanation=step.mistake.explanation,
        reaction=(common.correction_prefix, step.corrected_answer),
        next_state_index=index + 1,
    )
    return DialogueState(
        question=step.question,
        suggested_answers=step.answers,
        transitions=(*answer_transitions, mistake_transition, _build_repeat_transition(index)),
    )


def _build_final_state(index: int) -> DialogueState:
    common = load_common_lines()
    return DialogueState(
        question=common.restart_question,
        suggested_answers=(common.restart_request, common.stop_request),
        transitions=(
            _build_transition(common.restart_request, common.restart_reaction, 0),
            _build_transition(common.stop_request, common.stop_reaction, None),
            _build_repeat_transition(index),
        ),
    )


def _build_repeat_transition(index: int) -> Transition:
    common = load_common_lines()
    return _build_transition(common.repeat_request, common.repeat_reaction, index)


def _build_transition(answer: Line, reaction: Line, next_state_index: int | None) -> Transition:
    return Transition(
        text=answer.zh, correct_form=answer, reaction=(reaction,), next_state_index=next_state_index
    )
