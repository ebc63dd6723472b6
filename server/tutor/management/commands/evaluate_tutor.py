import json
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from lexicon import MEANING_LANGUAGES
from tutor.errors import TutorError, TutorUnavailableError
from tutor.evaluation.cases import load_cases
from tutor.evaluation.scoring import CaseResult, run_case, summarize_results
from tutor.providers import get_language_model


class Command(BaseCommand):
    help = "Run written learner answers through the language model. The last line is JSON."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--language", choices=MEANING_LANGUAGES, default="en", help="The meaning language."
        )

    def handle(self, *args: Any, language: str, **options: Any) -> None:
        cases = load_cases()
        results: list[CaseResult] = []
        for case in cases:
            self.stdout.write(f"[{case.kind}, level {case.level}] {case.answer}")
            try:
                results.append(run_case(get_language_model(), case, language))
            except TutorError as error:
                if isinstance(error, TutorUnavailableError) and not results:
                    raise CommandError(str(error)) from error
                self.stdout.write(f"  {error}")
            else:
                self._print_result(results[-1])
        summary = {
            "case_count": len(cases),
            "failure_count": len(cases) - len(results),
            **summarize_results(results),
        }
        self.stdout.write(json.dumps(summary))

    def _print_result(self, result: CaseResult) -> None:
        assessment = result.assessment
        self.stdout.write(f"  reply: {result.reply.text}")
        self.stdout.write(f"  level: {assessment.level_estimate}")
        if result.is_corrected:
            self.stdout.write(f"  correction: {assessment.corrected_text} {assessment.explanation}")
