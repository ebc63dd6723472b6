from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.services import update_languages
from config.views import validate_input
from profiles.selectors import get_profile
from profiles.serializers import ProfileSerializer, ProfileUpdateSerializer


class ProfileView(APIView):
    @extend_schema(operation_id="getProfile", responses=ProfileSerializer)
    def get(self, request: Request) -> Response:
        """Returns the learner's account, level and entitlement."""
        return Response(ProfileSerializer(get_profile(user=get_request_user(request))).data)

    @extend_schema(
        operation_id="updateProfile", request=ProfileUpdateSerializer, responses=ProfileSerializer
    )
    def patch(self, request: Request) -> Response:
        """Changes the learner's languages."""
        user = get_request_user(request)
        update_languages(user=user, **validate_input(ProfileUpdateSerializer, request.data))
        return Response(ProfileSerializer(get_profile(user=user)).data)
