"""Speech recognition through `POST /audio/transcriptions`."""

from tutor.adapters.cleaning import clean_transcript
from tutor.adapters.model_server import ModelServer, parse_json
from tutor.adapters.schemas import TranscriptionResponse
from tutor.clips import Clip
from tutor.errors import TutorStage
from tutor.interfaces import TalkContext


class HttpSpeechRecognizer:
    def __init__(self) -> None:
        self._server = ModelServer(TutorStage.RECOGNITION)

    def transcribe_clip(self, clip: Clip, context: TalkContext) -> str | None:
        """Send no prompt, which would hide mistakes, and no language, which would hide English."""
        body = self._server.post(
            "/audio/transcriptions",
            data={"model": self._server.model, "response_format": "json"},
            files={"file": ("clip.wav", clip.encode_wav(), "audio/wav")},
        )
        return clean_transcript(parse_json(TranscriptionResponse, body, self._server.stage).text)
