"""HTTP access to one OpenAI-compatible model server."""

import time
from typing import Any, TypeVar

import httpx
from django.conf import settings
from pydantic import BaseModel, ValidationError

from tutor.errors import MalformedResponseError, TutorStage, TutorUnavailableError

MAX_RESPONSE_BYTES = 8 * 1024 * 1024
# A turn never waits for a free connection. Idle ones expire before the 5 s after which uvicorn and
# llama-server close theirs, so that no request is sent on a closing connection.
CONNECTION_LIMITS = httpx.Limits(
    max_connections=None, max_keepalive_connections=20, keepalive_expiry=4
)

SERVER_ROLES = {
    TutorStage.RECOGNITION: "RECOGNITION",
    TutorStage.REPLY: "LANGUAGE_MODEL",
    TutorStage.ASSESSMENT: "LANGUAGE_MODEL",
    TutorStage.SYNTHESIS: "SYNTHESIS",
}

SchemaT = TypeVar("SchemaT", bound=BaseModel)


class ModelServer:
    """The server of one stage, as `settings.TUTOR_SERVERS` configures it."""

    def __init__(self, stage: TutorStage) -> None:
        self.stage = stage
        self._role = SERVER_ROLES[stage]
        self._client = httpx.Client(limits=CONNECTION_LIMITS)

    @property
    def model(self) -> str:
        return self._get_option("MODEL")

    def post(self, path: str, **request_arguments: Any) -> bytes:
        """Return the body of a successful response, or raise a `TutorError`."""
        api_key = self._get_option("API_KEY")
        timeout_seconds = self._get_option("TIMEOUT_SECONDS")
        deadline = time.monotonic() + timeout_seconds
        try:
            with self._client.stream(
                "POST",
                self._get_option("BASE_URL").rstrip("/") + path,
                headers={"Authorization": f"Bearer {api_key}"} if api_key else {},
                timeout=timeout_seconds,
                **request_arguments,
            ) as response:
                self._check_status(response)
                return self._read_body(response, deadline)
        except httpx.TimeoutException as error:
            detail = f"no response within {timeout_seconds:g} s"
            raise self._create_error(detail, "TIMEOUT_SECONDS") from error
        except (httpx.RequestError, httpx.InvalidURL) as error:
            raise self._create_error(type(error).__name__, "BASE_URL") from error

    def _check_status(self, response: httpx.Response) -> None:
        detail = f"HTTP {response.status_code}"
        if response.status_code in (httpx.codes.UNAUTHORIZED, httpx.codes.FORBIDDEN):
            raise self._create_error(detail, "API_KEY")
        if not response.is_success:
            raise self._create_error(detail, "BASE_URL", "MODEL")

    def _read_body(self, response: httpx.Response, deadline: float) -> bytes:
        """httpx times each read separately, so a slow body needs its own deadline."""
        body = bytearray()
        for chunk in response.iter_bytes():
            body += chunk
            if time.monotonic() > deadline:
                raise httpx.ReadTimeout("response body exceeded the deadline")
            if len(body) > MAX_RESPONSE_BYTES:
                raise MalformedResponseError(
                    self.stage, f"response exceeds {MAX_RESPONSE_BYTES} bytes"
                )
        return bytes(body)

    def _get_option(self, name: str) -> Any:
        return settings.TUTOR_SERVERS[self._role][name]

    def _create_error(self, detail: str, *option_names: str) -> TutorUnavailableError:
        variables = " and ".join(f"TUTOR_{self._role}_{name}" for name in option_names)
        return TutorUnavailableError(self.stage, f"{detail}; check {variables}")


def parse_json(schema: type[SchemaT], content: str | bytes, stage: TutorStage) -> SchemaT:
    try:
        return schema.model_validate_json(content)
    except ValidationError as error:
        problems = ", ".join(
            f"{'.'.join(map(str, item['loc'])) or 'body'}: {item['type']}"
            for item in error.errors()
        )
        # The ValidationError quotes its input, which would put a transcript in the logs.
        raise MalformedResponseError(stage, f"invalid response ({problems})") from None
