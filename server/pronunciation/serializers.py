from rest_framework import serializers

from pronunciation.assessment import ToneOutcome
from pronunciation.classifier import NETWORK_NAMES, TONES

MAX_WORD_CLIP_SECONDS = 6


class ToneUploadSerializer(serializers.Serializer):
    syllableCount = serializers.IntegerField(
        source="syllable_count",
        min_value=min(NETWORK_NAMES),
        max_value=max(NETWORK_NAMES),
        help_text="Spoken syllables; erhua adds none.",
    )
    clip = serializers.FileField(
        allow_empty_file=True, help_text=f"At most {MAX_WORD_CLIP_SECONDS} s and 512 KB."
    )


class SyllableAssessmentSerializer(serializers.Serializer):
    heardTone = serializers.ChoiceField(
        TONES, source="heard_tone", allow_null=True, help_text="Null unless confident."
    )
    semitones = serializers.ListField(
        child=serializers.FloatField(),
        help_text="Evenly spaced, relative to the word's mean pitch. Empty if untracked.",
    )


class ToneAssessmentSerializer(serializers.Serializer):
    outcome = serializers.ChoiceField(ToneOutcome.choices)
    syllables = SyllableAssessmentSerializer(many=True, help_text="Empty unless `assessed`.")
