import json
import traceback
from dataclasses import replace
from decimal import Decimal

import pytest

from tutor.errors import MalformedResponseError
from tutor.interfaces import Assessment, Reply, ReplyAids, ReplyKind, SuggestedAnswer
from tutor.providers import get_language_model
from tutor.tests.loopback import create_chat_response
from tutor.tests.samples import ASSESSMENT_OUTPUT

REPLY = Reply(text="要热的还是冷的？")
REPLY_AIDS = ReplyAids(
    translation="Hot or cold?",
    suggested_answers=(SuggestedAnswer(text="我要热的。", translation="Hot, please."),),
)


@pytest.fixture
def generate_reply(server, context):
    def generate(content, *, english_help=False, finish_reason="stop"):
        server.respond_with(create_chat_response(content, finish_reason))
        return get_language_model().generate_reply(
            replace(context, english_help=english_help), "茶"
        )

    return generate


@pytest.fixture
def assess_answer(server, context):
    def assess(answer="我要二杯茶。", **output):
        server.respond_with(create_chat_response({**ASSESSMENT_OUTPUT, **output}))
        return get_language_model().assess_answer(context, answer, REPLY)

    return assess


@pytest.mark.parametrize(
    "content",
    [
        "好的。还要什么？",
        "<think>The learner wants 茶.\n</think>\n\n好的。还要什么？",
        "学生想喝茶。</think>好的。还要什么？",
        "好的😊。还要什么？<|im_end|>",
        "老师：**好的。**\n還要什麼？",
        "好的。(Hǎo de.)还要什么？（Hái yào shénme?）",
        "好的。还要什么？\nOK. Anything else?",
    ],
)
def test_reply_is_cleaned(generate_reply, content):
    assert generate_reply(content) == Reply(text="好的。还要什么？")


@pytest.mark.parametrize(
    "content",
    [
        "你要茶吗？\nDo you want 茶?",
        "你要茶吗？ Do you want 茶?",
        "你要茶吗？\nNǐ yào chá ma?\nEnglish: Do you want 茶?",
    ],
)
def test_english_help_line_is_separated(generate_reply, content):
    expected = Reply(text="你要茶吗？", english_text="Do you want 茶?")

    assert generate_reply(content, english_help=True) == expected


@pytest.mark.parametrize("content", [None, "", "<think>学生想喝茶", "Sure, here is the code."])
def test_reply_without_chinese_is_malformed(generate_reply, content):
    with pytest.raises(MalformedResponseError, match="no Chinese"):
        generate_reply(content)


def test_truncated_reply_is_malformed(generate_reply):
    with pytest.raises(MalformedResponseError, match="truncated"):
        generate_reply("好的。还要", finish_reason="length")


def test_operator_options_are_sent(generate_reply, server, settings):
    settings.TUTOR_LANGUAGE_MODEL_OPTIONS = {"reasoning_effort": "none"}

    generate_reply("好的。")

    assert server.requests[0].parse_json()["reasoning_effort"] == "none"


def test_assessment_is_parsed(assess_answer):
    assert assess_answer() == Assessment(
        corrected_text="我要两杯茶。",
        explanation="Use 两 before a measure word.",
        answer_translation="I want two cups of tea.",
        level_estimate=Decimal("1.4"),
        reply_aids=REPLY_AIDS,
    )


@pytest.mark.parametrize("corrected_answer", ["", "我要两杯茶！", "我要兩杯茶", "None"])
def test_unchanged_answer_gets_no_correction(assess_answer, corrected_answer):
    assessment = assess_answer("我要两杯茶", corrected_answer=corrected_answer)

    assert (assessment.corrected_text, assessment.explanation) == (None, "")


@pytest.mark.parametrize(("level_tenths", "expected"), [(-5, "1.0"), (95, "6.0")])
def test_level_estimate_is_clamped(assess_answer, level_tenths, expected):
    assert assess_answer(level_tenths=level_tenths).level_estimate == Decimal(expected)


def test_english_answer_gets_its_chinese_and_no_level(assess_answer):
    assessment = assess_answer("Two teas, please.")

    assert (assessment.corrected_text, assessment.level_estimate) == ("我要两杯茶。", None)


@pytest.mark.parametrize(
    "output",
    [{"level_tenths": "high"}, {"level_tenths": 2.5}, {"suggested_answers": ["好"]}],
)
def test_assessment_outside_the_schema_is_malformed(assess_answer, output):
    with pytest.raises(MalformedResponseError, match=next(iter(output))):
        assess_answer(**output)


def test_malformed_assessment_error_holds_no_transcript(assess_answer):
    transcript = "我住在北京"
    with pytest.raises(MalformedResponseError) as raised:
        assess_answer(transcript, level_tenths=transcript)

    assert transcript not in "".join(traceback.format_exception(raised.value))


def test_assessment_in_a_code_fence_is_parsed(server, context):
    content = f"<think>…</think>\n```json\n{json.dumps(ASSESSMENT_OUTPUT)}\n```"
    server.respond_with(create_chat_response(content))

    assert get_language_model().assess_answer(context, "茶", REPLY).reply_aids == REPLY_AIDS


def test_suggested_answers_are_distinct_chinese_and_at_most_three(assess_answer):
    texts = ["好。", "好。", "OK", "不好。", "謝謝。", "再见。"]

    assessment = assess_answer(
        suggested_answers=[{"chinese": text, "translation": "…"} for text in texts]
    )

    suggestions = assessment.reply_aids.suggested_answers
    assert [item.text for item in suggestions] == ["好。", "不好。", "谢谢。"]


@pytest.mark.parametrize(
    ("reply_kind", "expected"),
    [(ReplyKind.OPENING, REPLY_AIDS), (ReplyKind.GOODBYE, ReplyAids(translation="Hot or cold?"))],
)
def test_only_a_goodbye_has_no_suggested_answers(server, context, reply_kind, expected):
    server.respond_with(create_chat_response(ASSESSMENT_OUTPUT))

    aids = get_language_model().generate_reply_aids(replace(context, reply_kind=reply_kind), REPLY)

    assert aids == expected
