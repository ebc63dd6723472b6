"""Short-lived URLs for audio players, which send no Authorization header."""

from datetime import timedelta
from typing import Any

from django.core import signing
from django.http import Http404
from django.urls import reverse

# Longer than the longest talk, so that its first reply can still be replayed at the end.
URL_LIFETIME = timedelta(hours=1)


def build_signed_path(route_name: str, payload: Any) -> str:
    return reverse(route_name, kwargs={"token": signing.dumps(payload, salt=route_name)})


def read_signed_token(route_name: str, token: str) -> Any:
    try:
        return signing.loads(token, salt=route_name, max_age=URL_LIFETIME)
    except signing.BadSignature:
        raise Http404("token is expired or not valid") from None
