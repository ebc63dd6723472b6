"""Decides which audio keys a human recording belongs to, from its file name."""

import re
import unicodedata

from lexicon import find_words
from lexicon.characters import has_several_readings
from media_files.speech_catalog import WORD_KEY_PREFIX, find_speech_request

_HANZI_NAME_PATTERN = re.compile(r"(?:cmn-)?(?P<hanzi>[^-]+)(?:-(?P<reading>(?:[a-z]+[1-5])+))?")


class UnmatchedRecordingError(ValueError):
    """The file name names no content, or does not say which reading was recorded."""


def find_recording_keys(file_stem: str) -> list[str]:
    """Returns the keys for a stem such as `word-ni3hao3`, `cmn-你好` or `cmn-只-zhi1`."""
    if find_speech_request(file_stem):
        return [file_stem]

    match = _HANZI_NAME_PATTERN.fullmatch(unicodedata.normalize("NFKC", file_stem))
    words = find_words(match["hanzi"]) if match else ()
    if not match or not words:
        raise UnmatchedRecordingError("the name is neither a key nor a headword")

    hanzi, reading = match["hanzi"], match["reading"]
    listed_readings = sorted({"".join(word.syllables) for word in words})
    if reading is None:
        if len(listed_readings) > 1 or (len(hanzi) == 1 and has_several_readings(hanzi)):
            raise UnmatchedRecordingError(
                f"{hanzi} has several readings; add the recorded one, as in "
                f"{hanzi}-{listed_readings[0]}"
            )
        reading = listed_readings[0]
    if reading not in listed_readings:
        raise UnmatchedRecordingError(f"reading must be one of {listed_readings}, got {reading}")
    return [WORD_KEY_PREFIX + word.word_id for word in words if "".join(word.syllables) == reading]
