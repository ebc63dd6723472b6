from concurrent.futures import ThreadPoolExecutor
from typing import IO, Any

from asgiref.sync import sync_to_async
from django.core import signals
from django.core.exceptions import RequestAborted
from django.core.handlers.asgi import ASGIHandler, get_script_prefix
from django.http import HttpResponse, HttpResponseBase, StreamingHttpResponse
from django.urls import set_script_prefix

# Threads start on demand. A turn keeps its thread while it waits for the model servers.
MAX_REQUEST_THREAD_COUNT = 512

request_executor = ThreadPoolExecutor(MAX_REQUEST_THREAD_COUNT, "request")


class ThreadPoolHandler(ASGIHandler):
    """Runs a whole request in one call on a pooled thread, as a threaded WSGI server does.

    All middleware and views are synchronous. Django's own handler starts a thread per request and
    returns to the event loop between the steps. Under load each of those waits for the GIL, and
    the loop falls behind with the sockets' events.
    """

    def load_middleware(self, is_async: bool = False) -> None:
        super().load_middleware(is_async=False)

    async def handle(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            body_file = await self.read_body(receive)
        except RequestAborted:
            return
        run = sync_to_async(self._run_request, thread_sensitive=False, executor=request_executor)
        with body_file:
            response = await run(scope, body_file)
        await self.send_response(response, send)

    def _run_request(self, scope: Any, body_file: IO[bytes]) -> HttpResponseBase:
        set_script_prefix(get_script_prefix(scope))
        signals.request_started.send(sender=type(self), scope=scope)
        request, error_response = self.create_request(scope, body_file)
        response = self.get_response(request) if request else error_response
        assert response is not None
        try:
            return _buffer_response(response)
        finally:
            # Sends request_finished, which returns this thread's database connection to the pool.
            response.close()


def _buffer_response(response: HttpResponseBase) -> HttpResponseBase:
    """Reads a streamed body before its file is closed. Only the admin's static files stream."""
    if not isinstance(response, StreamingHttpResponse):
        return response
    return HttpResponse(response.getvalue(), status=response.status_code, headers=response.headers)
