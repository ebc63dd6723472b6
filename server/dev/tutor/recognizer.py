"""The dev tutor's recognizer, which understands only the answers that its script expects."""

from dev.tutor.dialogue import find_current_state
from dev.tutor.sentence_matching import match_sentence
from tutor.clips import Clip
from tutor.interfaces import TalkContext


class ScriptedSpeechRecognizer:
    def transcribe_clip(self, clip: Clip, context: TalkContext) -> str | None:
        transitions = find_current_state(context).transitions
        return match_sentence(clip, [transition.text for transition in transitions])
