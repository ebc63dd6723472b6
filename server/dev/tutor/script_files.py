"""Loads and validates the dialogue scripts in `scripts/`."""

import tomllib
from functools import cache
from pathlib import Path
from typing import Annotated, Literal

from pydantic import BaseModel, ConfigDict, Field

SCRIPTS_DIRECTORY = Path(__file__).parent / "scripts"

Text = Annotated[str, Field(min_length=1)]
Difficulty = Literal["simple", "middle", "advanced"]


class ScriptModel(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")


class Translations(ScriptModel):
    en: Text
    es: Text
    vi: Text
    th: Text
    id: Text

    def get_translation(self, language: str) -> str:
        return getattr(self, language)


class Line(Translations):
    zh: Text


class Answer(Line):
    """`reaction` is the key in `reactions.toml` of the line that starts the tutor's reply."""

    reaction: Text


class Mistake(ScriptModel):
    """`correction` names the answer of the same step that is the correct form of `zh`."""

    zh: Text
    correction: Difficulty
    explanation: Translations


class Step(ScriptModel):
    question: Line
    simple: Answer
    middle: Answer
    advanced: Answer
    mistake: Mistake

    @property
    def answers(self) -> tuple[Answer, ...]:
        return (self.simple, self.middle, self.advanced)

    @property
    def corrected_answer(self) -> Answer:
        return getattr(self, self.mistake.correction)


class Script(ScriptModel):
    steps: tuple[Step, ...] = Field(min_length=1)


class CommonLines(ScriptModel):
    """The lines that every scenario uses."""

    repeat_request: Line
    repeat_reaction: Line
    correction_prefix: Line
    unexpected_answer_reaction: Line
    restart_question: Line
    restart_request: Line
    restart_reaction: Line
    stop_request: Line
    stop_reaction: Line
    goodbye: Line


@cache
def load_script(scenario_id: str) -> Script:
    return Script.model_validate(_read_toml(f"scenarios/{scenario_id}.toml"))


@cache
def load_common_lines() -> CommonLines:
    return CommonLines.model_validate(_read_toml("common.toml"))


@cache
def load_reactions() -> dict[str, Line]:
    tables = _read_toml("reactions.toml")
    return {key: Line.model_validate(table) for key, table in tables.items()}


def _read_toml(relative_path: str) -> dict[str, object]:
    return tomllib.loads((SCRIPTS_DIRECTORY / relative_path).read_text(encoding="utf-8"))
