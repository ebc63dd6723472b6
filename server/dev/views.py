"""Routes for browser tests. They are not in the OpenAPI file or in production."""

from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.generics import get_object_or_404
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.models import User
from accounts.serializers import SessionTokensSerializer
from accounts.sessions import create_session
from config.views import PublicApiView, validate_input
from dev.logins import create_test_user, spend_allowance
from dev.overrides import ATTEMPTS_PER_REPLY, TutorOverrides, set_overrides
from dev.serializers import DevAllowanceSerializer, DevUserSerializer, TutorOverridesSerializer


@extend_schema(exclude=True)
class DevUserView(PublicApiView):
    throttle_classes = ()

    def post(self, request: Request) -> Response:
        user = create_test_user(**validate_input(DevUserSerializer, request.data))
        return Response(SessionTokensSerializer(create_session(user=user)).data, status=201)


@extend_schema(exclude=True)
class DevAllowanceView(PublicApiView):
    throttle_classes = ()

    def put(self, request: Request, user_id: UUID) -> Response:
        user = get_object_or_404(User, id=user_id)
        spend_allowance(user, **validate_input(DevAllowanceSerializer, request.data))
        return Response(status=204)


@extend_schema(exclude=True)
class TutorOverridesView(PublicApiView):
    throttle_classes = ()

    def put(self, request: Request, user_id: UUID) -> Response:
        fields = validate_input(TutorOverridesSerializer, request.data)
        attempt_count = fields.pop("failing_reply_count") * ATTEMPTS_PER_REPLY
        set_overrides(user_id, TutorOverrides(failing_attempt_count=attempt_count, **fields))
        return Response(status=204)
