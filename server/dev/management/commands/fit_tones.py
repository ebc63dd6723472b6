import json
from argparse import ArgumentParser
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from dev.tones.corpora import (
    GCIN_VOICE_FILE_NAMES,
    list_gcin_recordings,
    list_numbered_recordings,
    load_voice,
)
from dev.tones.training import fit_coefficients
from pronunciation.classifier import COEFFICIENTS_PATH

WORD_COUNT = 40_000
RANDOM_SEED = 0


class Command(BaseCommand):
    help = "Fits the tone classifier and rewrites its coefficients. See docs/tones.md."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("pinyin_directory", type=Path, help="mp3/ of mp3-chinese-pinyin-sound")
        parser.add_argument("gcin_directory", type=Path, help="ogg/ of gcin-voice")

    def handle(
        self, *args: Any, pinyin_directory: Path, gcin_directory: Path, **options: Any
    ) -> None:
        voices = [
            load_voice(list_numbered_recordings(pinyin_directory)),
            *(load_voice(list_gcin_recordings(gcin_directory, n)) for n in GCIN_VOICE_FILE_NAMES),
        ]
        if not all(contours for voice in voices for contours in voice.values()):
            raise CommandError(
                f"{pinyin_directory} and {gcin_directory} need recordings of all four tones"
            )
        coefficients = fit_coefficients(voices, word_count=WORD_COUNT, seed=RANDOM_SEED)
        COEFFICIENTS_PATH.write_text(json.dumps(coefficients, separators=(",", ":")) + "\n")
        recording_count = sum(len(contours) for voice in voices for contours in voice.values())
        self.stdout.write(f"Wrote {COEFFICIENTS_PATH} from {recording_count} recordings")
