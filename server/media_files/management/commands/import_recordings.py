from pathlib import Path
from typing import Any

from django.core.management import BaseCommand, CommandError, CommandParser
from tqdm import tqdm

from media_files.content_audio import save_recorded_audio
from media_files.recording_names import UnmatchedRecordingError, find_recording_keys
from tutor.clips import AUDIO_CONTENT_TYPES, InvalidClipError


class Command(BaseCommand):
    help = "Stores the human recordings in a directory. They are served instead of synthesis."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("directory", type=Path)

    def handle(self, *args: Any, directory: Path, **options: Any) -> None:
        paths = sorted(
            path
            for path in directory.glob("*.*")
            if path.is_file() and path.suffix[1:].lower() in AUDIO_CONTENT_TYPES
        )
        if not paths:
            raise CommandError(f"{directory} has no {', '.join(AUDIO_CONTENT_TYPES)} files")

        skip_messages = []
        for path in tqdm(paths, disable=None):
            try:
                for key in find_recording_keys(path.stem):
                    save_recorded_audio(key=key, content=path.read_bytes())
            except (UnmatchedRecordingError, InvalidClipError) as error:
                skip_messages.append(f"Skipped {path.name}: {error}")

        for message in skip_messages:
            self.stderr.write(message)
        imported_count = len(paths) - len(skip_messages)
        self.stdout.write(f"Imported: {imported_count}. Skipped: {len(skip_messages)}.")
