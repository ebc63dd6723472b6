"""The dev tutor's recognizer, which understands only the answers that its script expects."""

from dev.tutor.dialogue import find_current_state
from dev.tutor.sentence_matching import match_sentence
from tutor.clips import Clip
from tutor.interfaces import TalkContext

# Correcting a correct answer is worse than missing a mistake, so a close call goes to the answer.
MISTAKE_PRIOR = 1e-4


class ScriptedSpeechRecognizer:
    def transcribe_clip(self, clip: Clip, context: TalkContext) -> str | None:
        transitions = find_current_state(context).transitions
        priors = {item.text: MISTAKE_PRIOR if item.explanation else 1.0 for item in transitions}
        return match_sentence(clip, priors)
