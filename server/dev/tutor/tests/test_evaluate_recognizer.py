import json

import pytest
from django.core.management import CommandError, call_command

from dev.tutor.tests.helpers import synthesize_clip

SENTENCES = [
    "今天天气很好",
    "我想喝一杯茶",
    "火车站在哪儿",
    "他们都是老师",
    "请再说一遍",
    "星期六下午三点",
    "这件衣服太贵了",
    "房间里没有水",
    "妈妈喜欢看电视",
]


def write_manifest(directory, sentences):
    manifest = directory / "manifest.tsv"
    rows = [f"{index}.wav\t{text}\n" for index, text in enumerate(sentences)]
    manifest.write_text("audio_file\texpected_text\n" + "".join(rows), encoding="utf-8")
    return manifest


def test_mislabelled_clip_counts_as_missed_and_as_falsely_accepted(tmp_path, capsys):
    for index, text in enumerate([SENTENCES[1], *SENTENCES[1:]]):
        (tmp_path / f"{index}.wav").write_bytes(synthesize_clip(text).encode_wav())

    call_command("evaluate_recognizer", write_manifest(tmp_path, SENTENCES))

    rates = json.loads(capsys.readouterr().out)
    assert rates == pytest.approx({"correct_rate": 8 / 9, "false_accept_rate": 1 / 9}, abs=1e-3)


@pytest.mark.parametrize(
    ("sentences", "message"),
    [
        (SENTENCES[:8], "needs more than 8 distinct sentences, got 8"),
        (["hello"], "row 1 of .* needs audio_file and a Chinese expected_text"),
        (SENTENCES, "cannot read .*0.wav"),
    ],
)
def test_invalid_manifest_is_reported(tmp_path, sentences, message):
    with pytest.raises(CommandError, match=message):
        call_command("evaluate_recognizer", write_manifest(tmp_path, sentences))
