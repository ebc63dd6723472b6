from difflib import SequenceMatcher


def find_changed_ranges(original: str, corrected: str) -> tuple[list[range], list[range]]:
    """Returns the changed character ranges of `original` and of `corrected`.

    Punctuation and spaces are ignored, because the recognizer wrote them, not the learner.
    """
    original_indexes, corrected_indexes = _index_letters(original), _index_letters(corrected)
    matcher = SequenceMatcher(
        a=[original[index] for index in original_indexes],
        b=[corrected[index] for index in corrected_indexes],
        autojunk=False,
    )
    changes = [opcode[1:] for opcode in matcher.get_opcodes() if opcode[0] != "equal"]
    return (
        [
            _get_index_range(original_indexes[start:end])
            for start, end, _, _ in changes
            if start < end
        ],
        [
            _get_index_range(corrected_indexes[start:end])
            for _, _, start, end in changes
            if start < end
        ],
    )


def _index_letters(text: str) -> list[int]:
    return [index for index, character in enumerate(text) if character.isalnum()]


def _get_index_range(indexes: list[int]) -> range:
    return range(indexes[0], indexes[-1] + 1)
