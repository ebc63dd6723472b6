"""A model server on the loopback interface that returns what a test tells it to."""

import json
import threading
from dataclasses import dataclass, field
from email.message import Message
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer


@dataclass
class Response:
    body: bytes = b""
    status: int = 200
    missing_byte_count: int = 0
    header_delay_seconds: float = 0
    byte_delay_seconds: float = 0
    headers: dict[str, str] = field(default_factory=dict)


@dataclass
class Request:
    path: str
    headers: Message
    body: bytes

    def parse_json(self):
        return json.loads(self.body)


def create_json_response(value):
    return Response(json.dumps(value).encode())


def create_chat_response(content, finish_reason="stop"):
    text = json.dumps(content) if isinstance(content, dict) else content
    return create_json_response(
        {"choices": [{"message": {"content": text}, "finish_reason": finish_reason}]}
    )


class LoopbackServer(ThreadingHTTPServer):
    """Answers with `responses` in order, and starts again after the last."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), RequestHandler)
        self.responses = []
        self.requests = []
        self.stopped = threading.Event()

    @property
    def base_url(self):
        return f"http://127.0.0.1:{self.server_port}/v1"

    def respond_with(self, *responses):
        self.responses = responses


class RequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        server = self.server
        response = server.responses[len(server.requests) % len(server.responses)]
        body = self.rfile.read(int(self.headers["Content-Length"]))
        server.requests.append(Request(self.path, self.headers, body))
        server.stopped.wait(response.header_delay_seconds)
        try:
            self.write_response(response)
        except ConnectionError:
            self.close_connection = True

    def write_response(self, response):
        self.send_response(response.status)
        self.send_header("Content-Length", len(response.body) + response.missing_byte_count)
        for name, value in response.headers.items():
            self.send_header(name, value)
        self.end_headers()
        if not response.byte_delay_seconds:
            self.wfile.write(response.body)
            return
        for byte in response.body:
            self.wfile.write(bytes([byte]))
            self.server.stopped.wait(response.byte_delay_seconds)

    def log_message(self, *arguments):
        pass
