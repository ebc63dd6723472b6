from rest_framework import serializers

from accounts.models import Language
from billing.serializers import EntitlementSerializer, TalkLimitSerializer
from talks.serializers.fields import LevelField


class ProfileSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="user.id")
    email = serializers.CharField(allow_null=True)
    interfaceLanguage = serializers.ChoiceField(Language.choices, source="user.interface_language")
    meaningLanguage = serializers.ChoiceField(Language.choices, source="user.meaning_language")
    spokenLevel = LevelField(source="user.spoken_level", allow_null=True)
    weeklyLevelChange = serializers.FloatField(
        source="weekly_level_change", allow_null=True, help_text="Over the last seven days."
    )
    trialUsed = serializers.BooleanField(source="user.trial_used")
    entitlement = EntitlementSerializer(source="allowance")
    nextTalk = TalkLimitSerializer(
        source="next_talk_limit",
        allow_null=True,
        help_text="Null if no seconds and no trial remain.",
    )
    activeTalkId = serializers.UUIDField(source="active_talk_id", allow_null=True)


class ProfileUpdateSerializer(serializers.Serializer):
    interfaceLanguage = serializers.ChoiceField(
        Language.choices, source="interface_language", required=False
    )
    meaningLanguage = serializers.ChoiceField(
        Language.choices, source="meaning_language", required=False
    )
