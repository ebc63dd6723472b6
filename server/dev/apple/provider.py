"""The production Apple client, connected to the fake Apple's views inside this process."""

from typing import Any
from urllib.parse import urljoin, urlsplit

import httpx
import jwt
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from django.test import RequestFactory
from django.urls import resolve

from accounts.apple import AppleProvider
from dev.apple.tokens import get_client_key

BASE_PATH = "/dev/apple"


class FakeAppleProvider(AppleProvider):
    """Needs no address of its own, so it works on any host and port."""

    def __init__(self) -> None:
        super().__init__(base_url=f"http://apple.invalid{BASE_PATH}")
        key = get_client_key().private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
        self.private_key = key.decode()
        transport = httpx.MockTransport(dispatch_to_view)
        self.http_client = httpx.Client(base_url=self.base_url, transport=transport)
        self.key_client = InProcessKeyClient(f"{self.base_url}/auth/keys", self.http_client)

    def build_authorization_url(self, *, callback_url: str, state: str, nonce: str) -> str:
        url = super().build_authorization_url(callback_url=callback_url, state=state, nonce=nonce)
        return urljoin(callback_url, f"{BASE_PATH}/auth/authorize?{urlsplit(url).query}")


class InProcessKeyClient(jwt.PyJWKClient):
    def __init__(self, uri: str, http_client: httpx.Client) -> None:
        super().__init__(uri)
        self.http_client = http_client

    def fetch_data(self) -> Any:
        return self.http_client.get(self.uri).json()


def dispatch_to_view(request: httpx.Request) -> httpx.Response:
    django_request = RequestFactory().generic(
        request.method, request.url.path, request.content, request.headers.get("Content-Type", "")
    )
    response = resolve(request.url.path).func(django_request)
    return httpx.Response(response.status_code, content=response.content)
