import json
import random
from argparse import ArgumentParser
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from dev.tutor.sentence_matching import match_sentence
from lexicon import contains_mandarin, normalize_text, read_tsv_rows
from tutor.clips import Clip, InvalidClipError, decode_clip

CANDIDATE_COUNT = 8
RANDOM_SEED = 0


class Command(BaseCommand):
    help = (
        f"Decodes each clip of a manifest with the dev recognizer, among {CANDIDATE_COUNT} "
        f"sentences that include the spoken one and among {CANDIDATE_COUNT} that do not."
    )

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument(
            "manifest", type=Path, help="TSV with audio_file (relative to it) and expected_text"
        )

    def handle(self, *args: Any, manifest: Path, **options: Any) -> None:
        recordings = _read_manifest(manifest)
        sentences = sorted({text for _, text in recordings})
        if len(sentences) <= CANDIDATE_COUNT:
            raise CommandError(
                f"{manifest} needs more than {CANDIDATE_COUNT} distinct sentences, "
                f"got {len(sentences)}"
            )
        generator = random.Random(RANDOM_SEED)
        correct_count = false_accept_count = 0
        for audio_path, text in recordings:
            clip = _read_clip(audio_path)
            others = generator.sample([item for item in sentences if item != text], CANDIDATE_COUNT)
            candidates = sorted([text, *others[1:]])
            correct_count += match_sentence(clip, dict.fromkeys(candidates, 1.0)) == text
            false_accept_count += match_sentence(clip, dict.fromkeys(others, 1.0)) is not None
        rates = {
            "correct_rate": round(correct_count / len(recordings), 4),
            "false_accept_rate": round(false_accept_count / len(recordings), 4),
        }
        self.stdout.write(json.dumps(rates))


def _read_manifest(manifest: Path) -> list[tuple[Path, str]]:
    try:
        rows = list(read_tsv_rows(manifest))
    except (OSError, UnicodeDecodeError) as error:
        raise CommandError(f"cannot read {manifest}: {error}") from error
    for row_number, row in enumerate(rows, start=1):
        if not row.get("audio_file") or not contains_mandarin(row.get("expected_text", "")):
            raise CommandError(
                f"row {row_number} of {manifest} needs audio_file and a Chinese expected_text"
            )
    return [
        (manifest.parent / row["audio_file"], normalize_text(row["expected_text"])) for row in rows
    ]


def _read_clip(audio_path: Path) -> Clip:
    try:
        return decode_clip(audio_path.read_bytes())
    except (OSError, InvalidClipError) as error:
        raise CommandError(f"cannot read {audio_path}: {error}") from error
