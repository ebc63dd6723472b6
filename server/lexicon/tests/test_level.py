import pytest
from hypothesis import given
from hypothesis import strategies as st

from lexicon import GrammarPattern, estimate_level

SENTENCES_BY_LEVEL = [
    "我喜欢喝茶。",
    "因为今天下雨，所以我没去跑步。",
    "我已经把房间打扫干净了。",
    "尽管压力很大，可是我积累了很多经验。",
    "与其抱怨，不如冷静地分析原因，再采取措施。",
    "成功并非一帆风顺，唯有锲而不舍才能实现抱负。",
]


def get_level(text):
    return float(estimate_level(text).level)


def get_labels(text):
    return [pattern.label for pattern in estimate_level(text).grammar_patterns]


@pytest.mark.parametrize(("expected", "text"), list(enumerate(SENTENCES_BY_LEVEL, start=1)))
def test_sentence_is_placed_at_its_level(expected, text):
    assert get_level(text) == pytest.approx(expected, abs=0.5)


@pytest.mark.parametrize("text", ["好", "谢谢", "我想吃饺子", "我住在雅加达"])
def test_beginner_answer_is_about_level_1(text):
    assert get_level(text) < 1.5


def test_single_hard_word_does_not_give_a_high_level():
    assert get_level("矛盾") < 2


@pytest.mark.parametrize("text", ["好。", "矛盾。", *SENTENCES_BY_LEVEL])
def test_repetition_does_not_raise_the_level(text):
    assert get_level(text * 20) == get_level(text)


@pytest.mark.parametrize("text", ["", "I like tea.", "123！"])
def test_text_without_mandarin_has_no_estimate(text):
    assert estimate_level(text) is None


def test_evidence_lists_the_highest_level_word_first():
    assert estimate_level("我喜欢这里的环境").words[0].simplified == "环境"


def test_evidence_lists_a_pattern_with_its_level():
    assert GrammarPattern("又……又……", 3) in estimate_level("这个菜又便宜又好吃").grammar_patterns


@pytest.mark.parametrize(
    ("text", "label"),
    [("我买了一把伞", "把……"), ("这条被子很暖和", "被……"), ("我喜欢看比赛", "A比B……")],
)
def test_character_inside_another_word_is_not_a_pattern(text, label):
    assert label not in get_labels(text)


@given(st.text(st.characters(min_codepoint=0x4E00, max_codepoint=0x9FA5), min_size=1))
def test_level_is_between_1_and_6(text):
    estimate = estimate_level(f"好{text}")

    assert 1 <= estimate.level <= 6


def test_estimate_level_cites_no_measure_word_that_has_no_level():
    estimate = estimate_level("我想喝一杯咖啡。")

    assert "杯" not in [word.simplified for word in estimate.words]
