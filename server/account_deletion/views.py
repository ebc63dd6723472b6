from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from account_deletion.services import delete_account
from accounts.authentication import get_request_user


class AccountView(APIView):
    @extend_schema(operation_id="deleteAccount", responses={204: None})
    def delete(self, request: Request) -> Response:
        """Ends every session at once. The account's rows and recordings go within 30 days."""
        delete_account(user_id=get_request_user(request).id)
        return Response(status=204)
