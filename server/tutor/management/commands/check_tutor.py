import time
from collections.abc import Callable
from pathlib import Path
from typing import Any, TypeVar

from django.conf import settings
from django.core.management.base import BaseCommand, CommandError, CommandParser

from tutor.clips import Clip, InvalidClipError, decode_clip
from tutor.errors import TutorError, TutorStage
from tutor.interfaces import Assessment, Reply, ReplyAids, SpeechAudio, SpeechRequest, TalkContext
from tutor.providers import get_language_model, get_speech_recognizer, get_speech_synthesizer
from tutor.sample_context import create_sample_context

DEFAULT_ANSWER = "你好，老师。"

ResultT = TypeVar("ResultT")


class Command(BaseCommand):
    help = "Send one turn through the configured providers and print each stage's result and time."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--clip",
            type=Path,
            help="A recording to use as the answer. By default the synthesizer speaks one.",
        )

    def handle(self, *args: Any, clip: Path | None, **options: Any) -> None:
        for role, server in settings.TUTOR_SERVERS.items():
            self.stdout.write(f"TUTOR_{role}_MODEL: {server['MODEL'] or 'not set'}")
        try:
            opening, suggested_answer = self._open_talk()
            context = create_sample_context(question=opening.text)
            self._run_turn(context, self._load_clip(clip, suggested_answer))
        except (TutorError, InvalidClipError, OSError) as error:
            raise CommandError(str(error)) from error

    def _open_talk(self) -> tuple[Reply, str]:
        """Return the tutor's opening line and the first answer that it suggests."""
        context = create_sample_context(question=None)
        model = get_language_model()
        opening = self._run_stage(
            TutorStage.REPLY, lambda: model.generate_reply(context, None), lambda item: item.text
        )
        aids = self._run_stage(
            TutorStage.ASSESSMENT,
            lambda: model.generate_reply_aids(context, opening),
            _describe_reply_aids,
        )
        return opening, next((item.text for item in aids.suggested_answers), DEFAULT_ANSWER)

    def _load_clip(self, path: Path | None, text: str) -> Clip:
        clip = decode_clip(path.read_bytes() if path else self._synthesize_text(text).content)
        if not clip.contains_speech():
            source = path or "the audio from TUTOR_SYNTHESIS_MODEL"
            raise CommandError(f"no speech was detected in {source}")
        return clip

    def _run_turn(self, context: TalkContext, clip: Clip) -> None:
        model = get_language_model()
        answer = self._run_stage(
            TutorStage.RECOGNITION,
            lambda: get_speech_recognizer().transcribe_clip(clip, context),
            str,
        )
        if answer is None:
            raise CommandError("recognition failed: no transcript; check TUTOR_RECOGNITION_MODEL")
        reply = self._run_stage(
            TutorStage.REPLY, lambda: model.generate_reply(context, answer), lambda item: item.text
        )
        self._synthesize_text(reply.text)
        self._run_stage(
            TutorStage.ASSESSMENT,
            lambda: model.assess_answer(context, answer, reply),
            _describe_assessment,
        )

    def _synthesize_text(self, text: str) -> SpeechAudio:
        return self._run_stage(
            TutorStage.SYNTHESIS,
            lambda: get_speech_synthesizer().synthesize_speech(SpeechRequest(text=text)),
            lambda audio: f"{len(audio.content)} bytes of {audio.content_type} for {text}",
        )

    def _run_stage(
        self,
        stage: TutorStage,
        call_provider: Callable[[], ResultT],
        describe_result: Callable[[ResultT], str],
    ) -> ResultT:
        started_at = time.perf_counter()
        result = call_provider()
        elapsed_seconds = time.perf_counter() - started_at
        self.stdout.write(f"{stage:<12}{elapsed_seconds:6.2f} s  {describe_result(result)}")
        return result


def _describe_reply_aids(aids: ReplyAids) -> str:
    suggestions = " ".join(item.text for item in aids.suggested_answers)
    return f"translation: {aids.translation}; suggestions: {suggestions or 'none'}"


def _describe_assessment(assessment: Assessment) -> str:
    return (
        f"level {assessment.level_estimate}; correction: {assessment.corrected_text or 'none'}; "
        f"{_describe_reply_aids(assessment.reply_aids)}"
    )
