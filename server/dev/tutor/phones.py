"""Approximates Mandarin syllables with the ARPAbet phones of an English acoustic model.

The alternatives are those that forced alignment chose most often for learners' recordings, beside
the nearest English sound. Tones have no counterpart and are dropped.
"""

from itertools import product

from pypinyin.contrib.tone_convert import to_finals, to_initials

from lexicon.pinyin import ERHUA_SYLLABLE

_INITIAL_PHONES = {
    "": ("",),
    "b": ("B", "P"),
    "p": ("P HH", "P"),
    "m": ("M",),
    "f": ("F",),
    "d": ("D", "T"),
    "t": ("T HH", "T"),
    "n": ("N",),
    "l": ("L",),
    "g": ("G", "K"),
    "k": ("K HH", "K"),
    "h": ("HH", "K HH"),
    "j": ("JH", "T S", "D Z"),
    "q": ("CH", "T S"),
    "x": ("SH", "S"),
    "zh": ("JH", "CH"),
    "ch": ("CH", "T"),
    "sh": ("SH",),
    "r": ("ZH", "R"),
    "z": ("D Z", "T S"),
    "c": ("T S", "T"),
    "s": ("S",),
}
# The keys are full forms: `iou` for -iu and you, `v` for ü. Interjections such as 嗯 have no final.
_FINAL_PHONES = {
    "": ("AH N",),
    "a": ("AA", "AE"),
    "o": ("W AO", "W OW"),
    "e": ("AH", "UH", "OW"),
    "ai": ("AY", "EY"),
    "ei": ("EY",),
    "ao": ("AW", "AA L"),
    "ou": ("OW", "OW L"),
    "an": ("AE N", "AA N"),
    "en": ("AH N", "EH N"),
    "ang": ("AA NG", "AH NG"),
    "eng": ("AH NG", "OW N"),
    "ong": ("OW NG", "UW N"),
    "er": ("AA R", "ER"),
    "i": ("IY", "Y IY"),
    "ia": ("Y AA", "Y AE"),
    "ie": ("Y EH", "Y EY"),
    "iao": ("Y AW", "Y OW", "AW"),
    "iou": ("Y OW", "IY OW"),
    "ian": ("Y EH N", "Y AE N"),
    "in": ("IY N",),
    "iang": ("Y AA NG", "Y AH NG"),
    "ing": ("IY NG", "IY N"),
    "iong": ("Y OW NG",),
    "u": ("UW", "W UW", "UW L"),
    "ua": ("W AA",),
    "uo": ("W AO", "W OW", "W AH"),
    "uai": ("W AY",),
    "uei": ("W EY",),
    "uan": ("W AE N", "W AA N"),
    "uen": ("W EH N", "W AH N"),
    "uang": ("W AA NG", "W AO NG"),
    "ueng": ("W AH NG",),
    "v": ("Y UW", "IY"),
    "ve": ("Y EH", "UW EH", "Y EY"),
    "van": ("Y EH N", "Y UW AE N"),
    "vn": ("Y UW N", "IY N"),
}
# After these initials, the letter i is not the vowel of `yi`.
_APICAL_VOWEL_PHONES = {
    **dict.fromkeys(("z", "c", "s"), ("IH", "UH", "UW")),
    **dict.fromkeys(("zh", "ch", "sh", "r"), ("IH", "UW", "ER")),
}
_ERHUA_PHONES = ("R", "ER", "AA R")

PHONES = sorted(
    {
        phone
        for table in (_INITIAL_PHONES, _FINAL_PHONES, _APICAL_VOWEL_PHONES)
        for alternatives in table.values()
        for phone in " ".join(alternatives).split()
    }
)


def get_pronunciations(syllable: str) -> list[str]:
    """Return the space-separated phone sequences of a numbered `syllable`, such as `hao3`."""
    if syllable == ERHUA_SYLLABLE:
        return list(_ERHUA_PHONES)
    initial, final = to_initials(syllable), to_finals(syllable)
    if final == "i" and initial in _APICAL_VOWEL_PHONES:
        final_phones: tuple[str, ...] = _APICAL_VOWEL_PHONES[initial]
    else:
        final_phones = _FINAL_PHONES[final]
    return [" ".join(pair).strip() for pair in product(_INITIAL_PHONES[initial], final_phones)]
