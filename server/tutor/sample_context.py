"""A talk context for the commands that exercise the providers outside a real talk."""

from decimal import Decimal
from uuid import uuid4

from tutor.interfaces import HistoryTurn, ReplyKind, Speaker, TalkContext
from tutor.scenarios import FREE_TALK_SCENARIO_ID, get_scenarios


def create_sample_context(
    *, question: str | None, learner_level: Decimal | None = None, meaning_language: str = "en"
) -> TalkContext:
    """Return the context of a free talk after `question`, or before the opening if it is None."""
    scenarios = {scenario.scenario_id: scenario for scenario in get_scenarios()}
    return TalkContext(
        talk_id=uuid4(),
        user_id=uuid4(),
        scenario=scenarios[FREE_TALK_SCENARIO_ID],
        reply_kind=ReplyKind.ANSWER if question else ReplyKind.OPENING,
        meaning_language=meaning_language,
        history=(HistoryTurn(speaker=Speaker.TUTOR, text=question),) if question else (),
        learner_level=learner_level,
    )
