"""The catalogue of talk scenarios, read from `content/scenarios.tsv`."""

from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache

from django.conf import settings

from lexicon import MEANING_LANGUAGES, read_tsv_rows

FREE_TALK_SCENARIO_ID = "free-talk"


@dataclass(frozen=True, kw_only=True)
class Scenario:
    """`setting` is the English role-play description. `titles` and `goals` are by language."""

    scenario_id: str
    icon: str
    hsk_topic: str
    setting: str
    titles: Mapping[str, str]
    goals: Mapping[str, str]


@cache
def get_scenarios() -> tuple[Scenario, ...]:
    return tuple(
        Scenario(
            scenario_id=row["scenario_id"],
            icon=row["icon"],
            hsk_topic=row["hsk_topic"],
            setting=row["setting"],
            titles={language: row[f"title_{language}"] for language in MEANING_LANGUAGES},
            goals={language: row[f"goal_{language}"] for language in MEANING_LANGUAGES},
        )
        for row in read_tsv_rows(settings.CONTENT_DIRECTORY / "scenarios.tsv")
    )


def get_scenario(scenario_id: str) -> Scenario | None:
    return next((item for item in get_scenarios() if item.scenario_id == scenario_id), None)
