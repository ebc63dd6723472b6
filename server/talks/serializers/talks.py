from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from talks.models import EndReason, Talk, TalkStatus
from talks.recap import Recap, build_recap
from talks.serializers.fields import LevelField
from talks.serializers.turns import AnswerSerializer, TurnSerializer
from talks.turns import TurnOutcome


class TalkSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    scenarioId = serializers.CharField(source="scenario_id")
    targetWordIds = serializers.ListField(source="target_word_ids", child=serializers.CharField())
    englishHelp = serializers.BooleanField(source="english_help")
    status = serializers.ChoiceField(TalkStatus.choices)
    endReason = serializers.SerializerMethodField("get_end_reason")
    isTrial = serializers.BooleanField(source="is_trial")
    startedAt = serializers.DateTimeField(source="started_at")
    endedAt = serializers.DateTimeField(source="ended_at", allow_null=True)
    maxSeconds = serializers.IntegerField(source="max_seconds")
    secondsUsed = serializers.SerializerMethodField("get_seconds_used")
    secondsRemaining = serializers.IntegerField(source="calculate_remaining_seconds")
    failedTurnCount = serializers.IntegerField(
        source="failed_turn_count", help_text="Failed turns since the last answered one."
    )
    levelStart = LevelField(source="level_start", allow_null=True)
    levelEnd = LevelField(
        source="level_end", allow_null=True, help_text="The current level while the talk is active."
    )

    @extend_schema_field(serializers.ChoiceField(EndReason.choices, allow_null=True))
    def get_end_reason(self, talk: Talk) -> str | None:
        return talk.end_reason or None

    def get_seconds_used(self, talk: Talk) -> int:
        return talk.max_seconds - talk.calculate_remaining_seconds()


class RecapSerializer(serializers.Serializer):
    phrases = AnswerSerializer(many=True, help_text="The answers that contain Mandarin.")
    wordIds = serializers.ListField(
        source="word_ids", child=serializers.CharField(), help_text="The phrases' correct forms."
    )
    spokenTargetWordIds = serializers.ListField(
        source="spoken_target_word_ids", child=serializers.CharField()
    )
    levels = serializers.ListField(
        child=LevelField(), help_text="The level before the first answer, then after each."
    )

    def get_attribute(self, talk: Talk) -> Recap:
        return build_recap(talk)


class TalkDetailSerializer(TalkSerializer):
    turns = TurnSerializer(many=True)
    recap = RecapSerializer()


class TalkHistoryItemSerializer(TalkSerializer):
    phraseCount = serializers.IntegerField(source="phrase_count")


class TalkHistorySerializer(serializers.Serializer):
    talks = TalkHistoryItemSerializer(many=True)
    nextCursor = serializers.DateTimeField(source="next_cursor", allow_null=True)
    totalCount = serializers.IntegerField(source="total_count")


class TurnResultSerializer(serializers.Serializer):
    outcome = serializers.ChoiceField(TurnOutcome.choices)
    turn = TurnSerializer(allow_null=True, help_text="Null unless `outcome` is `answered`.")
    talk = TalkSerializer()


class SocketTicketSerializer(serializers.Serializer):
    url = serializers.CharField(help_text="A ws:// or wss:// URL that can be opened once.")


class SpokenWordsSerializer(serializers.Serializer):
    wordIds = serializers.ListField(child=serializers.CharField())
