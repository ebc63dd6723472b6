from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from config.database import release_connection
from config.views import validate_input
from media_files.recording_views import AUDIO_RESPONSES, AudioView, serve_recording
from media_files.signing import read_signed_token
from talks.phrase_audio import PHRASE_AUDIO_ROUTE, get_or_synthesize_phrase
from talks.selectors import get_talk
from talks.serializers.inputs import ReplyReportSerializer, TurnUploadSerializer
from talks.serializers.talks import SocketTicketSerializer, TurnResultSerializer
from talks.sockets import SocketPublisher, create_ticket
from talks.turns import report_reply, submit_turn


class TurnListView(APIView):
    parser_classes = (MultiPartParser,)
    throttle_scope = "turn"

    @extend_schema(
        operation_id="submitTurn", request=TurnUploadSerializer, responses=TurnResultSerializer
    )
    def post(self, request: Request, id: UUID) -> Response:
        """Uploads an answer and returns the finished turn.

        Errors: `body_too_large` (413), `clip_too_long` and `clip_undecodable` (422),
        `talk_not_active` and `turn_in_progress` (409), and `tutor_unavailable` (503), which
        refunds the turn; the same `turnId` and clip can then be sent again.
        """
        fields = validate_input(TurnUploadSerializer, request.data)
        result = submit_turn(
            user_id=get_request_user(request).id,
            talk_id=id,
            content=fields.pop("clip").read(),
            listener=SocketPublisher(request),
            **fields,
        )
        return Response(TurnResultSerializer(result, context={"request": request}).data)


class ReplyReportView(APIView):
    @extend_schema(operation_id="reportReply", request=ReplyReportSerializer, responses={204: None})
    def post(self, request: Request, id: UUID, turnId: UUID) -> Response:  # noqa: N803 (path parameter)
        """Reports the tutor's reply in a turn."""
        fields = validate_input(ReplyReportSerializer, request.data)
        report_reply(user_id=get_request_user(request).id, talk_id=id, turn_id=turnId, **fields)
        return Response(status=204)


class SocketTicketView(APIView):
    @extend_schema(
        operation_id="createSocketTicket", request=None, responses=SocketTicketSerializer
    )
    def post(self, request: Request, id: UUID) -> Response:
        """Returns a WebSocket URL, valid once within 30 s, whose messages are `TalkEvent`s."""
        ticket = create_ticket(get_talk(user_id=get_request_user(request).id, talk_id=id))
        scheme = "wss" if request.is_secure() else "ws"
        url = f"{scheme}://{request.get_host()}/talks/{id}/socket?ticket={ticket}"
        return Response(SocketTicketSerializer({"url": url}).data)


class PhraseAudioView(AudioView):
    throttle_scope = "audio"

    @extend_schema(operation_id="getPhraseAudio", responses=AUDIO_RESPONSES)
    def get(self, request: Request, token: str) -> HttpResponse:
        """Serves the tutor saying a phrase. The first fetch synthesizes it."""
        turn_id, phrase_index = read_signed_token(PHRASE_AUDIO_ROUTE, token)
        key = get_or_synthesize_phrase(turn_id=turn_id, phrase_index=phrase_index)
        release_connection()
        return serve_recording(request, key)
