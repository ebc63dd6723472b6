from rest_framework import serializers

from billing.models import BillingPeriod, Tier


class SignedTransactionSerializer(serializers.Serializer):
    signedTransaction = serializers.CharField(
        source="signed_transaction", help_text="StoreKit's `jwsRepresentation`."
    )


class SignedNotificationSerializer(serializers.Serializer):
    signedPayload = serializers.CharField(source="signed_payload")


class PlanSerializer(serializers.Serializer):
    tier = serializers.ChoiceField(Tier.choices)
    period = serializers.ChoiceField(BillingPeriod.choices, source="billing_period")


class EntitlementSerializer(serializers.Serializer):
    tier = serializers.ChoiceField(Tier.choices)
    period = serializers.ChoiceField(
        BillingPeriod.choices, source="billing_period", allow_null=True
    )
    expiresAt = serializers.DateTimeField(source="expires_at", allow_null=True)
    renewsAs = PlanSerializer(
        source="renewal_plan", allow_null=True, help_text="Null if the plan ends at `expiresAt`."
    )
    resetsAt = serializers.DateTimeField(source="resets_at", allow_null=True)
    secondsAllowance = serializers.IntegerField(source="monthly_seconds")
    secondsRemaining = serializers.IntegerField(
        source="remaining_seconds", help_text="Excludes the trial. A talk is charged when it ends."
    )


class TalkLimitSerializer(serializers.Serializer):
    maxSeconds = serializers.IntegerField(source="max_seconds")
    isTrial = serializers.BooleanField(source="is_trial")
