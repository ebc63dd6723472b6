from typing import Any

from django.core.management import BaseCommand, CommandError, CommandParser
from tqdm import tqdm

from media_files.content_audio import ensure_audio, find_missing_keys
from media_files.locks import LockTimeoutError
from media_files.speech_catalog import list_audio_keys
from tutor.errors import MalformedResponseError, TutorError


class Command(BaseCommand):
    help = "Synthesizes the audio that storage lacks. Run it again to resume."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--prefix", default="", help="Only keys that start with this text.")

    def handle(self, *args: Any, prefix: str, **options: Any) -> None:
        keys = [key for key in list_audio_keys() if key.startswith(prefix)]
        if not keys:
            raise CommandError(f"no audio key starts with {prefix!r}")
        missing_keys = find_missing_keys(keys)
        stored_count = len(keys) - len(missing_keys)

        failure_count = 0
        for key in tqdm(missing_keys, total=len(keys), initial=stored_count, disable=None):
            try:
                ensure_audio(key=key)
            except MalformedResponseError as error:
                failure_count += 1
                self.stderr.write(f"{key}: {error}")
            except (TutorError, LockTimeoutError) as error:
                raise CommandError(f"{key}: {error}. Run the command again to resume.") from None

        synthesized_count = len(missing_keys) - failure_count
        self.stdout.write(f"Synthesized: {synthesized_count}. Already stored: {stored_count}.")
        if failure_count:
            raise CommandError(f"keys without audio: {failure_count}")
