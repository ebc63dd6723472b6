import json
from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from pronunciation.tests.voices import DIPPING, FALLING, LEVEL, RISING, create_clip, synthesize_word


def evaluate_rows(directory, rows):
    lines = ["audio_file\texpected_pinyin\tspeaker"]
    for index, (clip, pinyin, speaker) in enumerate(rows):
        (directory / f"{index}.wav").write_bytes(clip.encode_wav())
        lines.append(f"{index}.wav\t{pinyin}\t{speaker}")
    manifest = directory / "words.tsv"
    manifest.write_text("\n".join(lines))
    output = StringIO()
    call_command("evaluate_tones", manifest, stdout=output)
    return [json.loads(line) for line in output.getvalue().splitlines()]


def test_each_speaker_is_reported_before_the_total(tmp_path):
    rows = [
        (synthesize_word(LEVEL), "ma1", "A"),
        (synthesize_word(LEVEL), "ma4", "A"),
        (synthesize_word(RISING), "ma2", "B"),
        (create_clip(), "ma2", "B"),
    ]

    assert evaluate_rows(tmp_path, rows) == [
        {"speaker": "A", "word_length": 1, "syllable_count": 2, "coverage": 1, "accuracy": 0.5},
        {"speaker": "B", "word_length": 1, "syllable_count": 2, "coverage": 0.5, "accuracy": 1},
        {"coverage": 0.75, "accuracy": 0.6667},
    ]


def test_expected_tones_are_those_after_sandhi(tmp_path):
    rows = [(synthesize_word(RISING, DIPPING), "ni3 hao3", "A")]

    assert evaluate_rows(tmp_path, rows)[-1] == {"coverage": 1, "accuracy": 1}


def test_neutral_syllables_are_not_counted(tmp_path):
    rows = [(synthesize_word(LEVEL, FALLING), "ma1 ma5", "A")]

    assert evaluate_rows(tmp_path, rows)[0]["syllable_count"] == 1


@pytest.mark.parametrize("pinyin", ["", "mā", "ma1 ma1 ma1"])
def test_invalid_pinyin_names_its_row(tmp_path, pinyin):
    with pytest.raises(CommandError, match="row 1"):
        evaluate_rows(tmp_path, [(create_clip(), pinyin, "A")])
