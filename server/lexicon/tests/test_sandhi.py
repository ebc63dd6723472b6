import pytest

from lexicon import annotate_text, apply_third_tone_sandhi, apply_tone_sandhi


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("你好", "ni2 hao3"),
        ("不是", "bu2 shi4"),
        ("一起", "yi4 qi3"),
        ("不去", "bu2 qu4"),
        ("不好", "bu4 hao3"),
        ("一件", "yi2 jian4"),
        ("一杯", "yi4 bei1"),
        ("一到家", "yi2 dao4 jia1"),
        ("一百", "yi4 bai3"),
        ("第一天", "di4 yi1 tian1"),
        ("十一岁", "shi2 yi1 sui4"),
        ("一月一号", "yi1 yue4 yi1 hao4"),
        ("星期一去", "xing1 qi1 yi1 qu4"),
        ("小老虎", "xiao3 lao2 hu3"),
        ("哪儿有", "na2 r5 you3"),
        ("好，我去", "hao3 wo3 qu4"),
    ],
)
def test_apply_tone_sandhi(text, expected):
    assert apply_tone_sandhi(annotate_text(text)) == expected.split()


def test_written_pinyin_keeps_third_tones():
    assert annotate_text("你好")[0].syllables == ("ni3", "hao3")


def test_third_tones_of_one_word_rise_except_the_last():
    assert apply_third_tone_sandhi(["zhan3", "lan3", "guan3"]) == ["zhan2", "lan2", "guan3"]
