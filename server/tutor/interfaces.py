"""The three tutor providers and the values that they exchange.

A provider is built once per process, without arguments, and is called from several threads. It
does not retry and does not use the database. Every failure is a `tutor.errors.TutorError`.
"""

from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from lexicon import Word
from tutor.clips import Clip
from tutor.scenarios import Scenario


class Speaker(StrEnum):
    USER = "user"
    TUTOR = "tutor"


class ReplyKind(StrEnum):
    OPENING = "opening"
    ANSWER = "answer"
    GOODBYE = "goodbye"


@dataclass(frozen=True, kw_only=True)
class HistoryTurn:
    """An earlier turn. For the tutor, `text` is `Reply.text`, without the English line."""

    speaker: Speaker
    text: str


@dataclass(frozen=True, kw_only=True)
class TalkContext:
    """The state of a talk. `history` is oldest first and excludes the current answer."""

    talk_id: UUID
    user_id: UUID
    scenario: Scenario
    reply_kind: ReplyKind
    meaning_language: str
    history: tuple[HistoryTurn, ...] = ()
    learner_level: Decimal | None = None
    target_words: tuple[Word, ...] = ()
    english_help: bool = False


@dataclass(frozen=True, kw_only=True)
class Reply:
    """The tutor's line in simplified Chinese. `english_text` is empty without English help."""

    text: str
    english_text: str = ""


@dataclass(frozen=True, kw_only=True)
class SuggestedAnswer:
    text: str
    translation: str


@dataclass(frozen=True, kw_only=True)
class ReplyAids:
    """A reply's translation and possible answers to it. A goodbye has no suggested answers."""

    translation: str
    suggested_answers: tuple[SuggestedAnswer, ...] = ()


@dataclass(frozen=True, kw_only=True)
class Assessment:
    """The verdict on an answer. Explanations and translations are in the meaning language.

    A correct answer has `corrected_text=None` and an empty `explanation`. For an answer with no
    Mandarin, `corrected_text` is how to say it in Chinese and `level_estimate` is None.
    Otherwise `level_estimate` is between 1.0 and 6.0.
    """

    corrected_text: str | None
    explanation: str
    answer_translation: str
    level_estimate: Decimal | None
    reply_aids: ReplyAids


@dataclass(frozen=True, kw_only=True)
class SpeechRequest:
    """Chinese `text` to speak, followed by `english_text`.

    `syllables` is the known reading in numbered pinyin (`("zhi1",)`), one item per Han character
    of `text`, before third-tone sandhi. With None the synthesizer chooses the reading.
    """

    text: str
    syllables: tuple[str, ...] | None = None
    english_text: str = ""


@dataclass(frozen=True, kw_only=True)
class SpeechAudio:
    """An encoded audio file. `file_extension` has no dot, such as `mp3`."""

    content: bytes
    content_type: str
    file_extension: str


class SpeechRecognizer(Protocol):
    def transcribe_clip(self, clip: Clip, context: TalkContext) -> str | None:
        """Return the transcript in simplified characters, or None if it was not understood."""


class LanguageModel(Protocol):
    def generate_reply(self, context: TalkContext, answer: str | None) -> Reply:
        """Return the next line. `answer` is None for an opening and an unprompted goodbye."""

    def assess_answer(self, context: TalkContext, answer: str, reply: Reply) -> Assessment:
        """Assess `answer`, and translate and suggest answers to the `reply` that followed it."""

    def generate_reply_aids(self, context: TalkContext, reply: Reply) -> ReplyAids:
        """Translate and suggest answers to a `reply` that followed no answer."""


class SpeechSynthesizer(Protocol):
    def synthesize_speech(self, request: SpeechRequest) -> SpeechAudio:
        """Return `request` as a playable audio file."""
