"""The chat adapter against a real llama-server: `pytest -m llama`.

The weights are random, so these tests prove the protocol and the schemas, not the replies.
"""

import os
import shutil
import socket
import subprocess
import time
from contextlib import suppress
from dataclasses import replace

import httpx
import pytest

from lexicon import contains_mandarin
from tutor.errors import MalformedResponseError, TutorUnavailableError
from tutor.interfaces import Reply, ReplyKind
from tutor.providers import get_language_model
from tutor.tests.random_model import CONTEXT_LENGTH, get_token_id, write_random_model

pytestmark = pytest.mark.llama

API_KEY = "contract-test-key"
START_TIMEOUT_SECONDS = 60
REPLY = Reply(text="要热的吗？")
# Random weights rarely close a string, so the quotation mark is made more likely.
SHORT_STRING_OPTIONS = {"temperature": 1, "logit_bias": [[get_token_id('"'), 2]]}


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def wait_until_healthy(origin, process, log_path):
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        with suppress(httpx.TransportError):
            if httpx.get(f"{origin}/health").is_success:
                return
        time.sleep(0.1)
    pytest.fail(f"llama-server did not start:\n{log_path.read_text(errors='replace')}")


@pytest.fixture(scope="module")
def base_url(tmp_path_factory):
    executable = shutil.which(os.environ.get("LLAMA_SERVER_PATH", "llama-server"))
    if executable is None:
        pytest.fail("llama-server was not found: add it to PATH or set LLAMA_SERVER_PATH")
    directory = tmp_path_factory.mktemp("llama")
    model_path, log_path, port = directory / "random.gguf", directory / "log", find_free_port()
    write_random_model(model_path)
    command = [
        executable,
        *("--model", model_path, "--host", "127.0.0.1", "--port", str(port)),
        *("--ctx-size", str(CONTEXT_LENGTH), "--parallel", "1", "--threads", "1"),
        *("--chat-template", "chatml", "--api-key", API_KEY),
    ]
    with log_path.open("wb") as log, subprocess.Popen(command, stdout=log, stderr=log) as process:
        try:
            wait_until_healthy(f"http://127.0.0.1:{port}", process, log_path)
            yield f"http://127.0.0.1:{port}/v1"
        finally:
            process.kill()


@pytest.fixture
def model(base_url, configure_servers):
    configure_servers(base_url, API_KEY=API_KEY)
    return get_language_model()


@pytest.mark.parametrize("reply_kind", list(ReplyKind))
def test_reply_request_is_accepted(model, context, settings, reply_kind):
    settings.TUTOR_LANGUAGE_MODEL_OPTIONS = {"grammar": 'root ::= [一-丿]{4} "？\\nReally now?"'}
    context = replace(context, reply_kind=reply_kind, english_help=True)

    reply = model.generate_reply(context, "茶" if reply_kind == ReplyKind.ANSWER else None)

    assert contains_mandarin(reply.text)
    assert reply.english_text == "Really now?"


@pytest.mark.parametrize("seed", range(10))
def test_sampling_is_constrained_to_the_assessment_schema(model, context, settings, seed):
    settings.TUTOR_LANGUAGE_MODEL_OPTIONS = {**SHORT_STRING_OPTIONS, "seed": seed}

    assessment = model.assess_answer(context, "我要二杯茶。", REPLY)

    assert 1 <= assessment.level_estimate <= 6
    assert assessment.answer_translation


def test_sampling_is_constrained_to_the_reply_aids_schema(model, context, settings):
    settings.TUTOR_LANGUAGE_MODEL_OPTIONS = {**SHORT_STRING_OPTIONS, "seed": 0}

    assert model.generate_reply_aids(context, REPLY).translation


def test_token_limit_is_reported_as_truncation(model, context, settings):
    settings.TUTOR_LANGUAGE_MODEL_OPTIONS = {"max_tokens": 5, "seed": 0}

    with pytest.raises(MalformedResponseError, match="truncated"):
        model.assess_answer(context, "茶", REPLY)


def test_wrong_api_key_names_the_setting(model, context, base_url, configure_servers):
    configure_servers(base_url, API_KEY="wrong-key")

    with pytest.raises(TutorUnavailableError, match="TUTOR_LANGUAGE_MODEL_API_KEY"):
        model.generate_reply(context, "茶")
