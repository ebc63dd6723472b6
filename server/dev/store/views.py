from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from config.views import PublicApiView, validate_input
from dev.store.certificates import SIGNERS


class SigningRequestSerializer(serializers.Serializer):
    payload = serializers.DictField()


@extend_schema(exclude=True)
class SignatureView(PublicApiView):
    """Signs the transactions and notifications of the app's fake store, as Apple would."""

    throttle_classes = ()

    def post(self, request: Request) -> Response:
        payload = validate_input(SigningRequestSerializer, request.data)["payload"]
        signed_date = int(timezone.now().timestamp() * 1000)
        signed_data = SIGNERS.leaf.sign_payload({**payload, "signedDate": signed_date})
        return Response({"signedData": signed_data})
