import io
import json
from decimal import Decimal

import pytest
from django.core.management import CommandError, call_command

from tutor.evaluation.cases import AnswerKind, EvaluationCase, load_cases
from tutor.evaluation.scoring import CaseResult, summarize_results
from tutor.interfaces import Assessment, Reply, ReplyAids
from tutor.tests.loopback import Response, create_chat_response, create_json_response
from tutor.tests.samples import ASSESSMENT_OUTPUT, create_clip, create_voice

SPEECH = Response(create_clip(create_voice()).encode_wav())
TRANSCRIPTION = create_json_response({"text": "我喜欢喝茶。"})
REPLY = create_chat_response("要热的吗？")
ASSESSMENT = create_chat_response(ASSESSMENT_OUTPUT)


def run_command(*arguments):
    output = io.StringIO()
    call_command(*arguments, stdout=output)
    return output.getvalue().splitlines()


def create_result(kind, *, corrected_text=None, level_estimate="2", reply_text="好。"):
    case = EvaluationCase(
        kind=kind, level=Decimal(2), question="", answer="", expected_fragments=("两杯",)
    )
    assessment = Assessment(
        corrected_text=corrected_text,
        explanation="",
        answer_translation="",
        level_estimate=Decimal(level_estimate),
        reply_aids=ReplyAids(translation=""),
    )
    reply = Reply(text=reply_text)
    return CaseResult(case=case, reply=reply, reply_seconds=1, assessment=assessment)


def test_check_tutor_prints_each_stage(server):
    server.respond_with(REPLY, ASSESSMENT, SPEECH, TRANSCRIPTION, REPLY, SPEECH, ASSESSMENT)

    lines = run_command("check_tutor")[-4:]

    assert [line.split()[0] for line in lines] == [
        "recognition",
        "reply",
        "synthesis",
        "assessment",
    ]
    assert lines[0].endswith(" s  我喜欢喝茶。")


def test_check_tutor_transcribes_the_given_clip(server, tmp_path):
    (tmp_path / "answer.wav").write_bytes(SPEECH.body)
    server.respond_with(REPLY, ASSESSMENT, TRANSCRIPTION, REPLY, SPEECH, ASSESSMENT)

    run_command("check_tutor", "--clip", tmp_path / "answer.wav")

    assert SPEECH.body in server.requests[2].body


def test_check_tutor_names_the_failed_stage_and_setting(server):
    server.respond_with(REPLY, ASSESSMENT, SPEECH, Response(status=401))

    with pytest.raises(CommandError, match=r"recognition failed.*TUTOR_RECOGNITION_API_KEY"):
        run_command("check_tutor")


def test_evaluation_has_at_least_60_answers_of_every_kind():
    cases = load_cases()

    assert len(cases) >= 60
    assert {case.kind for case in cases} == set(AnswerKind)


def test_no_mistake_already_contains_its_correction():
    mistakes = [case for case in load_cases() if case.kind == AnswerKind.MISTAKE]

    assert all(case.expected_fragments for case in mistakes)
    assert [c.answer for c in mistakes if any(f in c.answer for f in c.expected_fragments)] == []


def test_evaluate_tutor_counts_malformed_assessments_as_failures(server):
    server.respond_with(REPLY, ASSESSMENT, REPLY, create_chat_response("{"))

    summary = json.loads(run_command("evaluate_tutor")[-1])

    assert summary["case_count"] == len(load_cases())
    assert summary["failure_count"] == len(load_cases()) // 2
    assert summary["corrections_invented_rate"] == 1


def test_evaluate_tutor_stops_when_the_server_is_unavailable(server):
    server.respond_with(Response(status=404))

    with pytest.raises(CommandError, match="TUTOR_LANGUAGE_MODEL_MODEL"):
        run_command("evaluate_tutor")


def test_summary_separates_caught_right_and_invented_corrections():
    summary = summarize_results(
        [
            create_result(AnswerKind.MISTAKE, corrected_text="我要两杯茶"),
            create_result(AnswerKind.MISTAKE, corrected_text="我要三杯茶"),
            create_result(AnswerKind.CORRECT, corrected_text="我要茶"),
            *[create_result(AnswerKind.OFF_TOPIC)] * 3,
        ]
    )

    assert summary["corrections_caught_rate"] == 1
    assert summary["corrections_right_rate"] == 0.5
    assert summary["corrections_invented_rate"] == 0.25
    assert summary["english_helped_rate"] is None


def test_summary_measures_level_error_and_hard_reply_words():
    summary = summarize_results(
        [
            create_result(AnswerKind.CORRECT, level_estimate="1", reply_text="我喜欢茶。"),
            create_result(AnswerKind.INSTRUCTION, level_estimate="6", reply_text="矛盾。"),
        ]
    )

    assert summary["level_mean_absolute_error"] == 2.5
    assert summary["instruction_level_mean_absolute_error"] == 4
    assert summary["reply_words_above_level_rate"] == 0.25
