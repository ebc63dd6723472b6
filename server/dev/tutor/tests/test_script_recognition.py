import pytest

from dev.tutor.recognizer import ScriptedSpeechRecognizer
from dev.tutor.script_files import load_script
from dev.tutor.tests.helpers import SCENARIO_IDS, STEP_COUNT, build_context, synthesize_clip


@pytest.mark.parametrize("step_index", range(STEP_COUNT))
@pytest.mark.parametrize("scenario_id", SCENARIO_IDS)
def test_each_answer_and_the_mistake_is_recognized_as_itself(scenario_id, step_index):
    step = load_script(scenario_id).steps[step_index]
    context = build_context(scenario_id, step_index)
    expected = [line.zh for line in (*step.answers, step.mistake)]

    transcripts = [
        ScriptedSpeechRecognizer().transcribe_clip(synthesize_clip(text), context)
        for text in expected
    ]

    assert transcripts == expected
