import gc

import numpy as np
from django.core.files.storage import storages
from django.urls import resolve

from lexicon import load_lexicon
from tutor.clips import SAMPLE_RATE, Clip, decode_clip
from tutor.providers import get_language_model, get_speech_recognizer, get_speech_synthesizer


def warm_up_process() -> None:
    """Loads at start-up what the first turn would otherwise wait for."""
    load_lexicon()
    resolve("/health")
    decode_clip(build_tone_clip()).contains_speech()
    storages["default"]  # The lookup builds the S3 client.
    get_speech_recognizer()
    get_language_model()
    get_speech_synthesizer()
    # These objects live as long as the process. Unfrozen, each full collection scans them all
    # and pauses every turn in progress.
    gc.collect()
    gc.freeze()


def build_tone_clip() -> bytes:
    samples = 10_000 * np.sin(2 * np.pi * 200 * np.arange(SAMPLE_RATE) / SAMPLE_RATE)
    return Clip(samples=samples.astype(np.int16)).encode_wav()
