from dataclasses import replace
from uuid import uuid4

from dev.tutor.dialogue import build_states
from dev.tutor.language_model import ScriptedLanguageModel
from dev.tutor.synthesizer import synthesize_audio_file
from tutor.clips import SAMPLE_RATE, decode_clip
from tutor.encoding import AudioFormat, encode_samples
from tutor.interfaces import HistoryTurn, ReplyKind, Speaker, SpeechRequest, TalkContext
from tutor.scenarios import get_scenario, get_scenarios

SCENARIO_IDS = [scenario.scenario_id for scenario in get_scenarios()]
STEP_COUNT = 8
RICE_STEP_INDEX = 3

BROWSER_FORMAT = AudioFormat(container="webm", codec="libopus", sample_rate=48_000)
PHONE_FORMAT = AudioFormat(container="mp4", codec="aac", sample_rate=SAMPLE_RATE)


def build_context(scenario_id="eating-out", step_index=0, **overrides):
    question = build_states(scenario_id)[step_index].question
    context = TalkContext(
        talk_id=uuid4(),
        user_id=uuid4(),
        scenario=get_scenario(scenario_id),
        reply_kind=ReplyKind.ANSWER,
        meaning_language="en",
        history=(HistoryTurn(speaker=Speaker.TUTOR, text=question.zh),),
    )
    return replace(context, **overrides)


def submit_answer(context, answer):
    """Return the reply, the assessment and the context of the next turn."""
    model = ScriptedLanguageModel()
    reply = model.generate_reply(context, answer)
    history = (
        *context.history,
        HistoryTurn(speaker=Speaker.USER, text=answer),
        HistoryTurn(speaker=Speaker.TUTOR, text=reply.text),
    )
    return reply, model.assess_answer(context, answer, reply), replace(context, history=history)


def synthesize_clip(text):
    """Return `text` in the dev voice after both the browser's and the phone's lossy codec."""
    samples = decode_clip(synthesize_audio_file(SpeechRequest(text=text), BROWSER_FORMAT)).samples
    return decode_clip(encode_samples(samples, sample_rate=SAMPLE_RATE, audio_format=PHONE_FORMAT))
