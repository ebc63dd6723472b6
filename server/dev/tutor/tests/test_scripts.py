from statistics import mean

import pytest

from dev.tutor.dialogue import build_states
from dev.tutor.script_files import SCRIPTS_DIRECTORY, load_reactions, load_script
from dev.tutor.tests.helpers import SCENARIO_IDS, STEP_COUNT
from lexicon import estimate_level, normalize_text


def test_scripts_match_the_scenario_catalogue():
    step_counts = {
        path.stem: len(load_script(path.stem).steps)
        for path in (SCRIPTS_DIRECTORY / "scenarios").iterdir()
    }

    assert step_counts == dict.fromkeys(SCENARIO_IDS, STEP_COUNT)


def test_reaction_keys_are_exactly_those_that_scripts_use():
    steps = [step for scenario_id in SCENARIO_IDS for step in load_script(scenario_id).steps]

    assert {answer.reaction for step in steps for answer in step.answers} == set(load_reactions())


@pytest.mark.parametrize("scenario_id", SCENARIO_IDS)
def test_each_question_identifies_one_state(scenario_id):
    questions = [state.question.zh for state in build_states(scenario_id)]

    for question in questions:
        assert [other for other in questions if question.endswith(other)] == [question]


@pytest.mark.parametrize("scenario_id", SCENARIO_IDS)
def test_lines_are_unchanged_by_normalization(scenario_id):
    for state in build_states(scenario_id):
        texts = [state.question.zh, *(transition.text for transition in state.transitions)]

        assert [normalize_text(text) for text in texts] == texts


@pytest.mark.parametrize("scenario_id", SCENARIO_IDS)
def test_answers_span_the_hsk_levels(scenario_id):
    columns = zip(*(step.answers for step in load_script(scenario_id).steps), strict=True)

    simple, middle, advanced = (
        mean(estimate_level(answer.zh).level for answer in column) for column in columns
    )

    assert simple < 2.5 < middle < 4.5 < advanced
