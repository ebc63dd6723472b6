from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from config.views import validate_input
from talks.clock import refresh_active_talk, refresh_talk
from talks.heartbeats import record_heartbeat
from talks.models import Talk
from talks.selectors import list_finished_talks, list_spoken_word_ids, prefetch_turns
from talks.serializers.inputs import TalkHistoryQuerySerializer, TalkStartSerializer
from talks.serializers.talks import (
    SpokenWordsSerializer,
    TalkDetailSerializer,
    TalkHistorySerializer,
    TalkSerializer,
)
from talks.services import delete_talk, end_talk, start_talk


def build_detail_response(request: Request, talk: Talk, status: int = 200) -> Response:
    serializer = TalkDetailSerializer(prefetch_turns(talk), context={"request": request})
    return Response(serializer.data, status=status)


class TalkListView(APIView):
    @property
    def throttle_scope(self) -> str:
        return "talk_start" if self.request.method == "POST" else "default"

    @extend_schema(
        operation_id="listTalks",
        parameters=[TalkHistoryQuerySerializer],
        responses=TalkHistorySerializer,
    )
    def get(self, request: Request) -> Response:
        """Lists finished talks, newest first."""
        user_id = get_request_user(request).id
        query = validate_input(TalkHistoryQuerySerializer, request.query_params)
        refresh_active_talk(user_id=user_id)
        return Response(TalkHistorySerializer(list_finished_talks(user_id=user_id, **query)).data)

    @extend_schema(
        operation_id="startTalk", request=TalkStartSerializer, responses={201: TalkDetailSerializer}
    )
    def post(self, request: Request) -> Response:
        """Starts a talk and returns it with the tutor's opening turn.

        Errors: `subscription_required` and `allowance_exhausted` (402), `talk_already_active`
        (409), `tutor_unavailable` (503). None of them spends the trial or any seconds.
        """
        fields = validate_input(TalkStartSerializer, request.data)
        talk = start_talk(user=get_request_user(request), **fields)
        return build_detail_response(request, talk, status=201)


class TalkView(APIView):
    @extend_schema(operation_id="getTalk", responses=TalkDetailSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        """Returns the talk with its turns and recap. Its audio URLs last one hour."""
        talk = refresh_talk(user_id=get_request_user(request).id, talk_id=id)
        return build_detail_response(request, talk)

    @extend_schema(operation_id="deleteTalk", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        """Deletes the talk with its transcripts and recordings."""
        delete_talk(user_id=get_request_user(request).id, talk_id=id)
        return Response(status=204)


class HeartbeatView(APIView):
    @extend_schema(operation_id="sendHeartbeat", request=None, responses=TalkSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        """Send every 5 s. After 20 s without one the talk fails; `status` then says so."""
        talk = record_heartbeat(user_id=get_request_user(request).id, talk_id=id)
        return Response(TalkSerializer(talk).data)


class TalkEndView(APIView):
    @extend_schema(operation_id="endTalk", request=None, responses=TalkDetailSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        """Ends the talk. If its time has run out, the last turn is a `goodbye`. Safe to repeat."""
        talk = end_talk(user_id=get_request_user(request).id, talk_id=id)
        return build_detail_response(request, talk)


class SpokenWordsView(APIView):
    @extend_schema(operation_id="listSpokenWords", responses=SpokenWordsSerializer)
    def get(self, request: Request) -> Response:
        """Lists every word that the learner has said in a talk, oldest first."""
        word_ids = list_spoken_word_ids(user_id=get_request_user(request).id)
        return Response(SpokenWordsSerializer({"wordIds": word_ids}).data)
