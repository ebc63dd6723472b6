import pytest

from dev.tutor.dialogue import build_states
from dev.tutor.language_model import ScriptedLanguageModel
from dev.tutor.script_files import load_script
from dev.tutor.tests.helpers import (
    RICE_STEP_INDEX,
    SCENARIO_IDS,
    STEP_COUNT,
    build_context,
    submit_answer,
)
from lexicon import estimate_level, find_words
from tutor.interfaces import ReplyKind

RICE_QUESTION = "要米饭还是面条儿？"
RESTART_QUESTION = "我们聊完了。你想再练习一次吗？"


def get_suggested_texts(reply_aids):
    return [suggestion.text for suggestion in reply_aids.suggested_answers]


def test_opening_asks_the_first_question_and_suggests_no_mistake():
    context = build_context(reply_kind=ReplyKind.OPENING, history=(), meaning_language="es")
    model = ScriptedLanguageModel()

    reply = model.generate_reply(context, None)
    reply_aids = model.generate_reply_aids(context, reply)

    assert (reply.text, reply.english_text) == ("欢迎光临！请问几位？", "")
    assert reply_aids.translation == "¡Bienvenidos! ¿Cuántos son?"
    first_step = load_script("eating-out").steps[0]
    assert get_suggested_texts(reply_aids) == [answer.zh for answer in first_step.answers]


def test_reply_depends_on_the_answer():
    context = build_context(step_index=2)

    simple_reply, _, _ = submit_answer(context, "我想吃鱼。")
    advanced_reply, _, _ = submit_answer(context, "能推荐几道具有本地特色的招牌菜吗？")

    assert simple_reply.text == f"你真会选！{RICE_QUESTION}"
    assert advanced_reply.text == f"我推荐红烧鱼。{RICE_QUESTION}"


def test_correct_answer_without_punctuation_is_translated_and_not_corrected():
    _, assessment, _ = submit_answer(build_context(step_index=RICE_STEP_INDEX), "我要两碗米饭")

    assert (assessment.corrected_text, assessment.explanation) == (None, "")
    assert assessment.answer_translation == "I'd like two bowls of rice."
    assert assessment.level_estimate == estimate_level("我要两碗米饭").level


def test_mistake_is_corrected_and_explained_in_the_meaning_language():
    context = build_context(step_index=RICE_STEP_INDEX, meaning_language="id")

    reply, assessment, _ = submit_answer(context, "我要二碗米饭。")

    assert reply.text == "应该这样说：我要两碗米饭。有什么不能吃的吗？"
    assert assessment.corrected_text == "我要两碗米饭。"
    assert assessment.explanation == 'Sebelum kata penggolong, "dua" adalah 两, bukan 二.'


def test_english_help_translates_the_question_whatever_the_meaning_language():
    context = build_context(step_index=2, english_help=True, meaning_language="th")

    reply, _, _ = submit_answer(context, "我想吃鱼。")

    assert reply.english_text == "Rice or noodles?"


@pytest.mark.parametrize("scenario_id", SCENARIO_IDS)
def test_repeat_request_repeats_the_question_of_every_step(scenario_id):
    for step_index, state in enumerate(build_states(scenario_id)):
        reply, _, _ = submit_answer(build_context(scenario_id, step_index), "请再说一遍。")

        assert reply.text == f"好的，请听。{state.question.zh}"


def test_unexpected_answer_repeats_the_question_and_invents_no_correction():
    reply, assessment, _ = submit_answer(build_context(step_index=RICE_STEP_INDEX), "Pizza")

    assert reply.text == f"对不起，我没听懂。{RICE_QUESTION}"
    assert (assessment.corrected_text, assessment.level_estimate) == (None, None)


def test_answer_with_a_target_word_is_suggested_first():
    context = build_context(step_index=2, target_words=find_words("浪费"))

    _, assessment, _ = submit_answer(context, "我想吃鱼。")

    assert get_suggested_texts(assessment.reply_aids)[0] == "主食暂时不点了，免得吃不完造成浪费。"


@pytest.mark.parametrize("scenario_id", SCENARIO_IDS)
def test_answering_every_step_leads_to_the_restart_question(scenario_id):
    context = build_context(scenario_id)

    for step in load_script(scenario_id).steps:
        reply, _, context = submit_answer(context, step.middle.zh)

    assert reply.text.endswith(RESTART_QUESTION)


def test_restart_is_still_possible_after_declining_it():
    context = build_context(step_index=STEP_COUNT)

    stop_reply, _, context = submit_answer(context, "不用了，谢谢老师。")
    restart_reply, _, _ = submit_answer(context, "好，我们从头开始吧。")

    assert RESTART_QUESTION not in stop_reply.text
    assert restart_reply.text.endswith("欢迎光临！请问几位？")


def test_goodbye_still_corrects_the_last_answer_and_suggests_nothing():
    context = build_context(step_index=RICE_STEP_INDEX, reply_kind=ReplyKind.GOODBYE)

    reply, assessment, _ = submit_answer(context, "我要二碗米饭。")

    assert reply.text == "今天就到这里，下次见！"
    assert assessment.corrected_text == "我要两碗米饭。"
    assert assessment.reply_aids.suggested_answers == ()
