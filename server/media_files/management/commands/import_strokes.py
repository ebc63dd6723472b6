from typing import Any

from django.conf import settings
from django.core.management import BaseCommand, CommandError
from tqdm import tqdm

from media_files.strokes import read_stroke_shards, save_strokes


class Command(BaseCommand):
    help = "Copies the content build's stroke data into storage."

    def handle(self, *args: Any, **options: Any) -> None:
        directory = settings.GENERATED_CONTENT_DIRECTORY
        strokes_by_character = read_stroke_shards(directory)
        if not strokes_by_character:
            raise CommandError(f"{directory} has no stroke data; run `npm run build:content`")
        for character, strokes in tqdm(strokes_by_character.items(), disable=None):
            save_strokes(character=character, strokes=strokes)
        self.stdout.write(f"Imported: {len(strokes_by_character)}.")
