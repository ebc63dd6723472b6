"""Loads the tutor providers from the dotted paths in the settings."""

from functools import cache
from typing import cast

from django.conf import settings
from django.utils.module_loading import import_string

from tutor.interfaces import LanguageModel, SpeechRecognizer, SpeechSynthesizer


@cache
def _load_provider(dotted_path: str) -> object:
    return import_string(dotted_path)()


def get_speech_recognizer() -> SpeechRecognizer:
    return cast(SpeechRecognizer, _load_provider(settings.TUTOR_SPEECH_RECOGNIZER))


def get_language_model() -> LanguageModel:
    return cast(LanguageModel, _load_provider(settings.TUTOR_LANGUAGE_MODEL))


def get_speech_synthesizer() -> SpeechSynthesizer:
    return cast(SpeechSynthesizer, _load_provider(settings.TUTOR_SPEECH_SYNTHESIZER))
