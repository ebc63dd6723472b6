import json
import sys
from typing import Any

from django.core.management.base import BaseCommand

from lexicon import annotate_text, estimate_level


class Command(BaseCommand):
    help = "Read one sentence per line from standard input; print its pinyin and level as JSON."
    requires_system_checks = ()

    def handle(self, *args: Any, **options: Any) -> None:
        for line in sys.stdin:
            estimate = estimate_level(line)
            result = {
                "pinyin": " ".join(token.pinyin for token in annotate_text(line) if token.pinyin),
                "level_estimate": float(estimate.level) if estimate else None,
            }
            self.stdout.write(json.dumps(result, ensure_ascii=False))
