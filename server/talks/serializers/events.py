"""The messages of a talk's WebSocket."""

from typing import Any, Literal

from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import PolymorphicProxySerializer
from rest_framework import serializers
from rest_framework.views import APIView

from talks.models import Turn
from talks.serializers.fields import TokensField
from talks.serializers.turns import SpokenReplySerializer


class TranscriptEventSerializer(serializers.Serializer):
    """The answer was recognized; the tutor is preparing its reply."""

    type = serializers.SerializerMethodField()
    turnId = serializers.UUIDField(source="client_id")
    tokens = TokensField(source="transcript")

    def get_type(self, turn: Turn) -> Literal["transcript"]:
        return "transcript"


class ReplyEventSerializer(serializers.Serializer):
    """The reply can be played; the HTTP response follows with the assessment."""

    type = serializers.SerializerMethodField()
    turnId = serializers.UUIDField(source="client_id")
    reply = SpokenReplySerializer(source="*")

    def get_type(self, turn: Turn) -> Literal["reply"]:
        return "reply"


def add_event_schemas(result: dict[str, Any], generator: Any, **kwargs: Any) -> dict[str, Any]:
    """A drf-spectacular hook that adds the component TalkEvent, which no route returns."""
    event = PolymorphicProxySerializer(
        component_name="TalkEvent",
        serializers={"transcript": TranscriptEventSerializer, "reply": ReplyEventSerializer},
        resource_type_field_name="type",
    )
    schema = AutoSchema()
    schema.view, schema.registry, schema.method = APIView(request=None), generator.registry, "GET"
    schema.resolve_serializer(event, "response")
    result["components"] = generator.registry.build({})
    return result
