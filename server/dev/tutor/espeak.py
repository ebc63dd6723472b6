"""A binding to the espeak-ng library that the espeakng-loader wheel contains."""

import ctypes
import os
import threading
from functools import cache
from pathlib import Path

import espeakng_loader
import numpy as np
from numpy.typing import NDArray

from tutor.errors import TutorStage, TutorUnavailableError

ESPEAK_SAMPLE_RATE = 22_050

# Constants of espeak-ng's speak_lib.h.
_AUDIO_OUTPUT_SYNCHRONOUS = 2
_INITIALIZE_DONT_EXIT = 0x8000
_PARAMETER_RATE = 1
_POSITION_CHARACTER = 1
_CHARACTERS_UTF8 = 1

_SynthesisCallback = ctypes.CFUNCTYPE(
    ctypes.c_int, ctypes.POINTER(ctypes.c_short), ctypes.c_int, ctypes.c_void_p
)
# The library keeps its voice and output buffer in global variables.
_library_lock = threading.Lock()


def generate_samples(text: str, *, voice: str | Path, words_per_minute: int) -> NDArray[np.int16]:
    """Return `text` as mono samples at `ESPEAK_SAMPLE_RATE`. `voice` is a name or a voice file."""
    chunks: list[bytes] = []

    def append_chunk(samples: int, sample_count: int, _events: int) -> int:
        chunks.append(ctypes.string_at(samples, sample_count * ctypes.sizeof(ctypes.c_short)))
        return 0

    callback = _SynthesisCallback(append_chunk)
    # The library executes some control characters as commands.
    content = "".join(character if character.isprintable() else " " for character in text).encode()
    with _library_lock:
        library = _load_library()
        library.espeak_SetSynthCallback(callback)
        _select_voice(library, voice)
        _check_status(library.espeak_SetParameter(_PARAMETER_RATE, words_per_minute, 0))
        size = ctypes.c_size_t(len(content) + 1)
        _check_status(
            library.espeak_Synth(
                content, size, 0, _POSITION_CHARACTER, 0, _CHARACTERS_UTF8, None, None
            )
        )
    return np.frombuffer(b"".join(chunks), dtype=np.int16)


@cache
def _load_library() -> ctypes.CDLL:
    library = ctypes.CDLL(espeakng_loader.get_library_path())
    data_path = espeakng_loader.get_data_path()
    sample_rate = library.espeak_Initialize(
        _AUDIO_OUTPUT_SYNCHRONOUS, 0, data_path.encode(), _INITIALIZE_DONT_EXIT
    )
    if sample_rate != ESPEAK_SAMPLE_RATE:
        raise TutorUnavailableError(
            TutorStage.SYNTHESIS, f"espeak_Initialize returned {sample_rate} for {data_path}"
        )
    return library


def _select_voice(library: ctypes.CDLL, voice: str | Path) -> None:
    if isinstance(voice, Path):
        # The library lowercases and truncates the path, so it must not contain the checkout's.
        _check_status(library.espeak_SetVoiceByFile(os.path.relpath(voice).encode()))
    else:
        _check_status(library.espeak_SetVoiceByName(voice.encode()))


def _check_status(status: int) -> None:
    if status != 0:
        raise TutorUnavailableError(TutorStage.SYNTHESIS, f"espeak-ng returned status {status}")
