from typing import Any

from rest_framework.serializers import BaseSerializer
from rest_framework.views import APIView


class PublicApiView(APIView):
    """A view that needs no session and ignores the Authorization header."""

    authentication_classes = ()
    permission_classes = ()


def validate_input(serializer_class: type[BaseSerializer], data: Any) -> dict[str, Any]:
    """Returns `data` validated and keyed by each field's source, or raises a 400."""
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data
