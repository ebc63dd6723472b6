"""Speech synthesis through `POST /audio/speech`."""

from django.conf import settings

from lexicon import find_homophone
from tutor.adapters.model_server import ModelServer
from tutor.clips import AUDIO_CONTENT_TYPES, UndecodableClipError, probe_file_extension
from tutor.errors import MalformedResponseError, TutorStage
from tutor.interfaces import SpeechAudio, SpeechRequest


class HttpSpeechSynthesizer:
    def __init__(self) -> None:
        self._server = ModelServer(TutorStage.SYNTHESIS)

    def synthesize_speech(self, request: SpeechRequest) -> SpeechAudio:
        payload = {
            "model": self._server.model,
            "input": f"{_get_spoken_text(request)} {request.english_text}".strip(),
            "response_format": "mp3",
        }
        if settings.TUTOR_SYNTHESIS_VOICE:
            payload["voice"] = settings.TUTOR_SYNTHESIS_VOICE
        content = self._server.post("/audio/speech", json=payload)
        try:
            file_extension = probe_file_extension(content)
        except UndecodableClipError as error:
            raise MalformedResponseError(self._server.stage, "response is not audio") from error
        return SpeechAudio(
            content=content,
            content_type=AUDIO_CONTENT_TYPES[file_extension],
            file_extension=file_extension,
        )


def _get_spoken_text(request: SpeechRequest) -> str:
    """The protocol has no pinyin field, so a lone character's reading is fixed by a homophone."""
    if request.syllables and len(request.text) == 1:
        return find_homophone(request.text, request.syllables[0])
    return request.text
