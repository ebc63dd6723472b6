import json
import re
from argparse import ArgumentParser
from collections import defaultdict
from collections.abc import Sequence
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from lexicon import apply_third_tone_sandhi, read_tsv_rows
from lexicon.pinyin import ERHUA_SYLLABLE, NEUTRAL_TONE, get_tone
from pronunciation.assessment import assess_tones
from pronunciation.classifier import NETWORK_NAMES
from tutor.clips import InvalidClipError, decode_clip

SYLLABLE_PATTERN = re.compile(r"\D+[1-5]")

# The expected tone of a syllable, and the heard one if it got a verdict.
TonePair = tuple[int, int | None]


class Command(BaseCommand):
    help = (
        "Classifies each non-neutral syllable of a manifest. Prints one JSON line per speaker and "
        "word length, then the total: the share with a verdict, and the share of those that match."
    )

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument(
            "manifest",
            type=Path,
            help="TSV with audio_file (relative to it), expected_pinyin (numbered) and speaker",
        )

    def handle(self, *args: Any, manifest: Path, **options: Any) -> None:
        groups: dict[tuple[str, int], list[TonePair]] = defaultdict(list)
        for row_number, row in enumerate(_read_manifest(manifest), start=1):
            tones = _parse_spoken_tones(row.get("expected_pinyin", ""))
            if len(tones) not in NETWORK_NAMES or not row.get("audio_file"):
                raise CommandError(
                    f"row {row_number} of {manifest} needs audio_file and an expected_pinyin of "
                    "one or two numbered syllables"
                )
            heard_tones = _classify_file(manifest.parent / row["audio_file"], len(tones))
            groups[row.get("speaker", ""), len(tones)] += [
                pair for pair in zip(tones, heard_tones, strict=True) if pair[0] != NEUTRAL_TONE
            ]
        for (speaker, word_length), pairs in sorted(groups.items()):
            group = {"speaker": speaker, "word_length": word_length, "syllable_count": len(pairs)}
            self.stdout.write(json.dumps(group | _calculate_rates(pairs), ensure_ascii=False))
        all_pairs = [pair for pairs in groups.values() for pair in pairs]
        self.stdout.write(json.dumps(_calculate_rates(all_pairs)))


def _read_manifest(manifest: Path) -> list[dict[str, str]]:
    try:
        rows = list(read_tsv_rows(manifest))
    except (OSError, UnicodeDecodeError) as error:
        raise CommandError(f"cannot read {manifest}: {error}") from error
    if not rows:
        raise CommandError(f"{manifest} has no rows")
    return rows


def _parse_spoken_tones(pinyin: str) -> list[int]:
    """Return the tones after sandhi, or none if `pinyin` is not numbered syllables."""
    syllables = [syllable for syllable in pinyin.split() if syllable != ERHUA_SYLLABLE]
    if not all(SYLLABLE_PATTERN.fullmatch(syllable) for syllable in syllables):
        return []
    return [get_tone(syllable) for syllable in apply_third_tone_sandhi(syllables)]


def _classify_file(audio_path: Path, syllable_count: int) -> list[int | None]:
    try:
        clip = decode_clip(audio_path.read_bytes())
    except (OSError, InvalidClipError) as error:
        raise CommandError(f"cannot read {audio_path}: {error}") from error
    syllables = assess_tones(clip=clip, syllable_count=syllable_count).syllables
    return [syllable.heard_tone for syllable in syllables] or [None] * syllable_count


def _calculate_rates(pairs: Sequence[TonePair]) -> dict[str, float | None]:
    matches = [expected == heard for expected, heard in pairs if heard is not None]
    return {
        "coverage": round(len(matches) / len(pairs), 4) if pairs else None,
        "accuracy": round(sum(matches) / len(matches), 4) if matches else None,
    }
