"""Approximates Mandarin syllables with the ARPAbet phones of an English acoustic model.

The alternatives are those that forced alignment chose most often for learners' recordings and for
the dev voice. Tones have no counterpart and are dropped.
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
    "zh": ("JH", "CH", "D Z"),
    "ch": ("CH", "T"),
    "sh": ("SH", "S"),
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
    "ei": ("EY", "UW IY"),
    "ao": ("AW", "AA L"),
    "ou": ("OW", "OW L"),
    "an": ("AE N", "AA N"),
    "en": ("AH N", "EH N"),
    "ang": ("AA NG", "AH NG", "AA N"),
    "eng": ("AH NG", "OW N"),
    "ong": ("OW NG", "UW N", "AO NG"),
    "er": ("AA R", "ER", "AA", "OW"),
    "i": ("IY", "Y IY"),
    "ia": ("Y AA", "Y AE", "IY AA"),
    "ie": ("Y EH", "Y EY", "IY AH"),
    "iao": ("Y AW", "Y OW", "AW", "Y AO"),
    "iou": ("Y OW", "IY OW"),
    "ian": ("Y EH N", "Y AE N", "IY AH N"),
    "in": ("IY N",),
    "iang": ("Y AA NG", "Y AH NG", "IY AA N"),
    "ing": ("IY NG", "IY N", "Y UW N"),
    "iong": ("Y OW NG",),
    "u": ("UW", "W UW", "UW L"),
    "ua": ("W AA",),
    "uo": ("W AO", "W OW", "W AH"),
    "uai": ("W AY",),
    "uei": ("W EY", "W IY"),
    "uan": ("W AE N", "W AA N"),
    "uen": ("W EH N", "W AH N"),
    "uang": ("W AA NG", "W AO NG", "W AA N"),
    "ueng": ("W AH NG",),
    "v": ("Y UW", "IY"),
    "ve": ("Y EH", "Y UW EH", "Y EY"),
    "van": ("Y EH N", "Y UW AE N"),
    "vn": ("Y UW N", "IY N"),
}
# After these initials, the letter i is not the vowel of `yi`.
_APICAL_VOWEL_PHONES = {
    **dict.fromkeys(("z", "c", "s"), ("IH", "UH", "UW")),
    **dict.fromkeys(("zh", "ch", "sh", "r"), ("IH", "UW", "ER")),
}
_ERHUA_PHONES = ("R", "ER", "AA R", "OW")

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
