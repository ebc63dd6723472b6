"""pypinyin's phrase readings, held in a quarter of the memory that pypinyin itself needs."""

import threading
from collections.abc import Mapping
from functools import cache

from pypinyin.contrib.tone_convert import to_tone3

# Loading empties its source, so only one thread may do it.
_LOAD_LOCK = threading.Lock()


def is_phrase(text: str) -> bool:
    return text in load_phrases()


def get_phrase_syllables(text: str) -> list[str]:
    """Return the numbered pinyin of `text`, for which `is_phrase` must be true."""
    syllables = load_phrases()[text].split()
    return [to_tone3(syllable, neutral_tone_with_five=True) for syllable in syllables]


def load_phrases() -> Mapping[str, str]:
    """Return each phrase's syllables, with tone marks and separated by spaces."""
    with _LOAD_LOCK:
        return _compact_phrases()


@cache
def _compact_phrases() -> Mapping[str, str]:
    # The settings set PYPINYIN_NO_PHRASES, so this import is the one that reads the dictionary.
    from pypinyin.phrases_dict import phrases_dict

    # Passing through one string frees all of the source's objects before the result's are
    # allocated. Interleaved, they would keep 40 MB of partly used pages resident.
    table = "\n".join(
        f"{phrase}\t{' '.join(readings[0] for readings in syllables)}"
        for phrase, syllables in phrases_dict.items()
    )
    phrases_dict.clear()
    return dict(row.split("\t") for row in table.splitlines())
