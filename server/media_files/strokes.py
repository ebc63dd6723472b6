"""Stroke data in storage: one JSON file per character, keyed by its code point in hexadecimal."""

import json
import re
from pathlib import Path
from typing import Any

from django.core.files.storage import default_storage

from media_files.storage import replace_file

_KEY_PATTERN = re.compile("[0-9a-f]{4,5}")


def read_stroke_shards(directory: Path) -> dict[str, Any]:
    """Returns the strokes by character from the content build's files in `directory`."""
    return {
        character: strokes
        for path in sorted(directory.glob("strokes-*.jsondata"))
        for character, strokes in json.loads(path.read_bytes()).items()
    }


def save_strokes(*, character: str, strokes: Any) -> None:
    content = json.dumps({"character": character, "strokes": strokes}, separators=(",", ":"))
    replace_file(_build_path(f"{ord(character):04x}"), content.encode())


def load_strokes(key: str) -> Any | None:
    """Returns the stored data of the character `key`, or None if there is none."""
    if not _KEY_PATTERN.fullmatch(key):
        return None
    try:
        with default_storage.open(_build_path(key)) as file:
            return json.load(file)
    except FileNotFoundError:
        return None


def _build_path(key: str) -> str:
    return f"strokes/{key}.json"
