from collections import Counter, defaultdict
from decimal import Decimal

from tutor.errors import TutorStage, TutorUnavailableError
from tutor.interfaces import Assessment, Reply, ReplyAids, ReplyKind, SpeechAudio, SuggestedAnswer

REPLIES = {
    ReplyKind.OPENING: "你想吃什么？",
    ReplyKind.ANSWER: "你要喝什么？",
    ReplyKind.GOODBYE: "再见！",
}
AIDS = ReplyAids(
    translation="reply translation",
    suggested_answers=(SuggestedAnswer(text="我要一杯茶。", translation="A cup of tea, please."),),
)


class FakeTutor:
    """All three providers, with settable results.

    `failure_counts[stage]` makes that many calls fail. `hooks[stage]` runs during each call.
    `calls[stage]` lists each call's context or speech request.
    """

    def __init__(self):
        self.transcript = "我要两碗面条。"
        self.corrected_text = None
        self.estimate = Decimal("2.0")
        self.failure_counts = Counter()
        self.hooks = {}
        self.calls = defaultdict(list)

    def transcribe_clip(self, clip, context):
        self._record_call(TutorStage.RECOGNITION, context)
        return self.transcript

    def generate_reply(self, context, answer):
        self._record_call(TutorStage.REPLY, context)
        english_text = "In English." if context.english_help else ""
        return Reply(text=REPLIES[context.reply_kind], english_text=english_text)

    def assess_answer(self, context, answer, reply):
        self._record_call(TutorStage.ASSESSMENT, context)
        return Assessment(
            corrected_text=self.corrected_text,
            explanation="explanation" if self.corrected_text else "",
            answer_translation="answer translation",
            level_estimate=self.estimate,
            reply_aids=AIDS,
        )

    def generate_reply_aids(self, context, reply):
        self._record_call(TutorStage.ASSESSMENT, context)
        return AIDS

    def synthesize_speech(self, request):
        self._record_call(TutorStage.SYNTHESIS, request)
        content = (request.text + request.english_text).encode()
        return SpeechAudio(content=content, content_type="audio/mpeg", file_extension="mp3")

    def _record_call(self, stage, argument):
        self.calls[stage].append(argument)
        if hook := self.hooks.get(stage):
            hook()
        if self.failure_counts[stage] > 0:
            self.failure_counts[stage] -= 1
            raise TutorUnavailableError(stage, "simulated outage")
