"""Audio of corrections, recap phrases and suggestions, synthesized when it is first fetched."""

from django.shortcuts import get_object_or_404

from media_files.recordings import delete_recording
from talks.models import PhraseAudio, Turn
from talks.pipeline import build_unavailable_error, synthesize_to_storage
from tutor.errors import TutorError
from tutor.interfaces import SpeechRequest

PHRASE_AUDIO_ROUTE = "phrase-audio"


def get_or_synthesize_phrase(*, turn_id: int, phrase_index: int) -> str:
    """Returns the storage key. Concurrent first fetches all get the same file."""
    turns = Turn.objects.select_related("talk")
    turn = get_object_or_404(turns, id=turn_id, talk__deleted_at=None, talk__user__is_active=True)
    if audio := PhraseAudio.objects.filter(turn=turn, phrase_index=phrase_index).first():
        return audio.audio_key

    try:
        key = synthesize_to_storage(
            turn.talk, SpeechRequest(text=turn.get_phrase(phrase_index).text)
        )
    except TutorError as error:
        raise build_unavailable_error(error) from error
    audio, is_created = PhraseAudio.objects.get_or_create(
        turn=turn, phrase_index=phrase_index, defaults={"audio_key": key}
    )
    if not is_created:
        delete_recording(key)
    return audio.audio_key
