"""Failures of tutor providers."""

from enum import StrEnum


class TutorStage(StrEnum):
    RECOGNITION = "recognition"
    REPLY = "reply"
    ASSESSMENT = "assessment"
    SYNTHESIS = "synthesis"


class TutorError(Exception):
    """A provider call failed. The message holds no transcript and no API key."""

    def __init__(self, stage: TutorStage, detail: str) -> None:
        super().__init__(f"{stage} failed: {detail}")
        self.stage = stage
        self.detail = detail


class TutorUnavailableError(TutorError):
    """The model server was unreachable, timed out or returned an error status."""


class MalformedResponseError(TutorError):
    """The model server's response was empty, truncated or did not match its schema."""
