"""Clients that behave like the app behind a TLS-terminating load balancer."""

import threading
from contextlib import suppress
from functools import cache
from typing import Any
from uuid import uuid4

import httpx
from websockets.sync.client import ClientConnection, connect

from accounts.sessions import create_session
from benchmarks.clips import build_answer_clip
from dev.logins import create_test_user
from production_tests.environment import ASGI_PORTS, HOST
from production_tests.processes import WAIT_TIMEOUT_SECONDS
from progress.tests.driver import build_log

HEARTBEAT_INTERVAL_SECONDS = 2
CLIP_SECONDS = 2


def create_http_client(port: int) -> httpx.Client:
    return httpx.Client(
        base_url=f"http://{HOST}:{port}",
        headers={"X-Forwarded-Proto": "https"},
        limits=httpx.Limits(max_keepalive_connections=0),
        timeout=WAIT_TIMEOUT_SECONDS,
        trust_env=False,
    )


@cache
def get_answer_clip() -> bytes:
    return build_answer_clip(CLIP_SECONDS)


class Learner:
    """A new Plus subscriber. It records every turn and review that the server acknowledges."""

    def __init__(self, port: int) -> None:
        self.user = create_test_user(tier="plus", trial_used=True)
        self.access_token = create_session(user=self.user).access_token
        self.client = create_http_client(port)
        self.client.headers["Authorization"] = f"Bearer {self.access_token}"
        self.talk_id = ""
        self.acknowledged_turn_ids: list[str] = []
        self.acknowledged_review_ids: list[str] = []
        self._heartbeats_stopped = threading.Event()
        self._heartbeat_thread = threading.Thread(target=self._send_heartbeats, daemon=True)

    @property
    def talk_path(self) -> str:
        return f"/talks/{self.talk_id}"

    def switch_port(self, port: int) -> None:
        self.client.base_url = httpx.URL(f"http://{HOST}:{port}")

    def request_json(self, method: str, path: str, **options: Any) -> Any:
        response = self.client.request(method, path, **options)
        assert response.is_success, f"{method} {path}: {response.status_code} {response.text}"
        return response.json()

    def start_talk(self) -> None:
        body = {"clientId": str(uuid4()), "scenarioId": "eating-out"}
        self.talk_id = self.request_json("POST", "/talks", json=body)["id"]
        self._heartbeat_thread.start()

    def submit_turn(self, turn_id: str | None = None) -> httpx.Response:
        turn_id = turn_id or str(uuid4())
        response = self.client.post(
            f"{self.talk_path}/turns", data={"turnId": turn_id}, files={"clip": get_answer_clip()}
        )
        if response.is_success and turn_id not in self.acknowledged_turn_ids:
            self.acknowledged_turn_ids.append(turn_id)
        return response

    def upload_review(self) -> httpx.Response:
        log = build_log()
        response = self.client.post("/sync/logs", json={"resetEpoch": 0, "logs": [log]})
        if response.is_success:
            self.acknowledged_review_ids.append(log["id"])
        return response

    def download_audio(self, url: str, **options: Any) -> httpx.Response:
        return self.client.get(httpx.URL(url).path, **options)

    def create_socket_url(self, port: int) -> str:
        url = httpx.URL(self.request_json("POST", f"{self.talk_path}/socket-ticket")["url"])
        assert url.scheme == "wss"
        return str(url.copy_with(scheme="ws", port=port))

    def open_socket(self, port: int = ASGI_PORTS[0]) -> ClientConnection:
        return connect(self.create_socket_url(port), proxy=None)

    def stop_heartbeats(self) -> None:
        self._heartbeats_stopped.set()
        if self._heartbeat_thread.is_alive():
            self._heartbeat_thread.join()

    def _send_heartbeats(self) -> None:
        """Uploads a review with each heartbeat, so that every fault also interrupts sync."""
        while not self._heartbeats_stopped.is_set():
            with suppress(httpx.TransportError):
                self.client.post(f"{self.talk_path}/heartbeat")
                self.upload_review()
            self._heartbeats_stopped.wait(HEARTBEAT_INTERVAL_SECONDS)
