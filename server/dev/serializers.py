from rest_framework import serializers

from accounts.models import Language
from billing.models import Tier
from talks.level import MAX_LEVEL, MIN_LEVEL


class DevUserSerializer(serializers.Serializer):
    tier = serializers.ChoiceField(Tier.choices, required=False)
    secondsRemaining = serializers.IntegerField(
        source="remaining_seconds", min_value=0, required=False
    )
    spokenLevel = serializers.DecimalField(
        source="spoken_level",
        max_digits=3,
        decimal_places=2,
        min_value=MIN_LEVEL,
        max_value=MAX_LEVEL,
        required=False,
        allow_null=True,
    )
    trialUsed = serializers.BooleanField(source="trial_used", required=False)
    meaningLanguage = serializers.ChoiceField(
        Language.choices, source="meaning_language", required=False
    )


class DevAllowanceSerializer(serializers.Serializer):
    secondsRemaining = serializers.IntegerField(source="remaining_seconds", min_value=0)


class TutorOverridesSerializer(serializers.Serializer):
    nextTranscript = serializers.CharField(
        source="next_transcript", allow_blank=True, required=False
    )
    nextEstimate = serializers.DecimalField(
        source="next_estimate", max_digits=4, decimal_places=2, required=False
    )
    failingReplyCount = serializers.IntegerField(
        source="failing_reply_count", min_value=0, default=0
    )
    replyDelaySeconds = serializers.FloatField(
        source="reply_delay_seconds", min_value=0, max_value=60, required=False
    )
