from asgiref.sync import sync_to_async
from django.core.handlers.asgi import ASGIHandler
from django.http import HttpRequest, HttpResponseBase


class SynchronousChainHandler(ASGIHandler):
    """Runs the middleware, the view and its rendering in one call on the request's thread.

    All of them are synchronous. Django's own handler returns to the event loop between them, and
    under load each return waits for the GIL.
    """

    def load_middleware(self, is_async: bool = False) -> None:
        super().load_middleware(is_async=False)

    async def get_response_async(self, request: HttpRequest) -> HttpResponseBase:
        return await sync_to_async(self.get_response)(request)
