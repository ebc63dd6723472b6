import io
import json

import pytest
from django.core.management import call_command
from hypothesis import given
from hypothesis import strategies as st

from lexicon import annotate_text, format_pinyin, get_word, normalize_text

MIXED_TEXT = st.text(
    st.one_of(st.characters(codec="utf-8"), st.sampled_from("我得地还长儿一不了着个看，。"))
)


def get_linked_words(text):
    return [get_word(token.word_id) for token in annotate_text(text) if token.word_id]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("我沒有聽懂", "我没有听懂"),
        ("頭髮，發現", "头发，发现"),
        ("妳看著甚麼", "你看着什么"),
        ("这位著名作家的著作影响显著", "这位著名作家的著作影响显著"),
        (" 我 喜欢\u200b 茶\n", "我喜欢茶"),
        ("我有３个ｉＰａｄ", "我有3个iPad"),
        ("I like  tea", "I like tea"),
    ],
)
def test_normalize_text(text, expected):
    assert normalize_text(text) == expected


def test_traditional_input_gives_the_same_tokens():
    assert annotate_text("我沒有聽懂") == annotate_text("我没有听懂")


@pytest.mark.parametrize(("text", "expected"), [("他还钱了", "huán"), ("他还在家", "hái")])
def test_word_id_follows_the_reading(text, expected):
    assert get_linked_words(text)[1].pinyin == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("这本书很好", "书"),
        ("我想喝杯茶", "茶"),
        ("这个小孩很高", "小孩儿"),
        ("三个人", "个"),
        ("有的学生没来", "有的"),
    ],
)
def test_listed_word_is_found_inside_a_phrase(text, expected):
    assert expected in [word.simplified for word in get_linked_words(text)]


def test_place_name_is_one_word():
    assert [token.text for token in annotate_text("我住在上海")] == ["我", "住", "在", "上海"]


def test_get_word_returns_none_for_an_unknown_id():
    assert get_word("unknown") is None


def test_format_pinyin_keeps_punctuation_digits_and_latin_text():
    tokens = annotate_text("好，我3点说“OK”！")

    assert format_pinyin(tokens) == "hǎo, wǒ 3 diǎn shuō “OK”!"


@given(MIXED_TEXT)
def test_tokens_cover_the_normalized_text(text):
    assert "".join(token.text for token in annotate_text(text)) == normalize_text(text)


@given(MIXED_TEXT)
def test_token_has_one_syllable_per_character_or_none(text):
    assert all(len(token.syllables) in (0, len(token.text)) for token in annotate_text(text))


def test_annotate_text_command_prints_one_line_per_input_line(monkeypatch):
    monkeypatch.setattr("sys.stdin", io.StringIO("你好。\n\nhello\n"))
    output = io.StringIO()

    call_command("annotate_text", stdout=output)

    assert [json.loads(line) for line in output.getvalue().splitlines()] == [
        {"pinyin": "nǐhǎo", "level_estimate": 1.0},
        {"pinyin": "", "level_estimate": None},
        {"pinyin": "", "level_estimate": None},
    ]
