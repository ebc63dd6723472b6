import re
import socket
from datetime import timedelta
from urllib.parse import parse_qsl, urlencode, urlsplit

import httpx
import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from django.utils import timezone

from accounts.apple import AppleProvider, AppleUnavailableError, get_apple_provider
from accounts.encryption import decrypt_token
from accounts.models import User
from accounts.services import revoke_apple_token
from accounts.sign_in import hash_secret
from config import settings as production_settings
from dev.apple import tokens

VERIFIER = "v" * 43
REDIRECT_URI = "kailiao://sign-in"


def parse_query(url):
    return dict(parse_qsl(urlsplit(url).query))


def request_start(client, redirect_uri=REDIRECT_URI, **headers):
    body = {"redirectUri": redirect_uri, "codeChallenge": hash_secret(VERIFIER)}
    return client.post("/auth/apple/start", body, **headers)


def post_callback(client, **fields):
    content_type = "application/x-www-form-urlencoded"
    return client.post("/auth/apple/callback", urlencode(fields), content_type=content_type)


def build_callback_fields(client, **claims):
    query = parse_query(request_start(client).json()["authorizationUrl"])
    claims = {"sub": "apple-1", "nonce": query["nonce"], **claims}
    return {
        "state": query["state"],
        "code": tokens.issue_authorization_code(),
        "id_token": tokens.issue_identity_token(**claims),
    }


def authorize_user(client, **claims):
    """Returns the query of the redirect to the app."""
    return parse_query(post_callback(client, **build_callback_fields(client, **claims))["Location"])


def redeem_code(client, code, verifier=VERIFIER):
    return client.post("/auth/apple", {"code": code, "codeVerifier": verifier})


def test_sign_in_creates_an_account_and_a_session(guest_client):
    session = redeem_code(
        guest_client, authorize_user(guest_client, email="a@example.com")["code"]
    ).json()

    profile = guest_client.get("/me", HTTP_AUTHORIZATION=f"Bearer {session['accessToken']}").json()

    assert (profile["id"], profile["email"]) == (session["userId"], "a@example.com")


def test_callback_redirects_to_the_app_with_no_session_token(guest_client):
    fields = build_callback_fields(guest_client)

    response = post_callback(guest_client, **fields)

    assert response.status_code == 303
    assert response["Location"].startswith(f"{REDIRECT_URI}?")
    assert parse_query(response["Location"]).keys() == {"state", "code"}
    assert parse_query(response["Location"])["state"] == fields["state"]


def test_missing_email_keeps_the_stored_one(guest_client):
    authorize_user(guest_client, email="a@example.com")
    authorize_user(guest_client)

    assert User.objects.get().email == "a@example.com"


@pytest.mark.parametrize(
    "claims",
    [
        {"nonce": "another"},
        {"nonce": "随机"},
        {"aud": "another.app"},
        {"iss": "https://example.com"},
        {"exp": 1},
    ],
)
def test_identity_token_with_a_wrong_claim_is_rejected(guest_client, claims):
    assert authorize_user(guest_client, **claims)["error"] == "sign_in_failed"
    assert not User.objects.exists()


@pytest.mark.parametrize("algorithm", ["RS256", "HS256", "none"])
def test_identity_token_that_apple_did_not_sign_is_rejected(guest_client, algorithm):
    fields = build_callback_fields(guest_client)
    claims = jwt.decode(fields["id_token"], options={"verify_signature": False})
    key = rsa.generate_private_key(65537, 2048) if algorithm == "RS256" else "k" * 32
    key = None if algorithm == "none" else jwt.Key.load(key, algorithm)
    fields["id_token"] = jwt.encode(claims, key, algorithm, {"kid": tokens.KEY_ID})

    response = post_callback(guest_client, **fields)

    assert parse_query(response["Location"])["error"] == "sign_in_failed"


def test_used_authorization_code_is_rejected(guest_client):
    fields = build_callback_fields(guest_client)
    tokens.redeem_authorization_code(fields["code"])

    response = post_callback(guest_client, **fields)

    assert parse_query(response["Location"])["error"] == "sign_in_failed"


def test_state_is_single_use(guest_client):
    fields = build_callback_fields(guest_client)
    post_callback(guest_client, **fields)

    assert post_callback(guest_client, **fields).json()["code"] == "sign_in_failed"


def test_cancellation_returns_to_the_app(guest_client):
    state = request_start(guest_client).json()["state"]

    response = post_callback(guest_client, state=state, error="user_cancelled_authorize")

    assert parse_query(response["Location"])["error"] == "sign_in_cancelled"


def test_apple_outage_returns_to_the_app(guest_client, monkeypatch):
    transport = httpx.MockTransport(lambda request: httpx.Response(502))
    failing_client = httpx.Client(base_url="http://apple.invalid", transport=transport)
    monkeypatch.setattr(get_apple_provider(), "http_client", failing_client)

    assert authorize_user(guest_client)["error"] == "apple_unavailable"


def test_unreachable_key_server_is_an_outage_not_a_rejection():
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        provider = AppleProvider(f"http://127.0.0.1:{closed_socket.getsockname()[1]}")

        with pytest.raises(AppleUnavailableError):
            provider.verify_identity_token(tokens.issue_identity_token(), nonce="n")


def test_code_needs_the_verifier(guest_client):
    code = authorize_user(guest_client)["code"]

    assert redeem_code(guest_client, code, verifier="w" * 43).status_code == 400
    assert redeem_code(guest_client, code).status_code == 200


def test_code_is_single_use(guest_client):
    code = authorize_user(guest_client)["code"]

    assert [redeem_code(guest_client, code).status_code for _ in range(2)] == [200, 400]


def test_code_expires(guest_client, clock):
    code = authorize_user(guest_client)["code"]
    clock.move_to(timezone.now() + timedelta(minutes=3))

    assert redeem_code(guest_client, code).status_code == 400


def test_deactivated_account_gets_no_session(guest_client):
    User.objects.create(apple_sub="apple-1", is_active=False)

    assert redeem_code(guest_client, authorize_user(guest_client)["code"]).status_code == 400


def test_apple_refresh_token_is_stored_encrypted_and_can_be_revoked(guest_client):
    authorize_user(guest_client)
    user = User.objects.get()
    refresh_token = decrypt_token(user.encrypted_apple_refresh_token)
    assert refresh_token not in user.encrypted_apple_refresh_token

    revoke_apple_token(user=user)

    assert tokens.is_revoked(refresh_token)
    assert User.objects.get().encrypted_apple_refresh_token == ""


@pytest.mark.parametrize(
    ("redirect_uri", "expected_status"),
    [
        ("kailiao://sign-in", 200),
        ("kailiao:///sign-in", 200),
        ("kailiao://sign-in?next=x", 400),
        ("kailiao://a\r\nSet-Cookie: b", 400),
        ("https://example.com/kailiao://", 400),
        ("http://localhost:8081/sign-in", 400),
        ("exp://192.168.1.5:8081/--/sign-in", 400),
    ],
)
def test_production_allows_only_the_app_scheme(
    guest_client, settings, redirect_uri, expected_status
):
    settings.APP_REDIRECT_URI_PATTERNS = production_settings.APP_REDIRECT_URI_PATTERNS

    assert request_start(guest_client, redirect_uri).status_code == expected_status


@pytest.mark.parametrize(
    ("redirect_uri", "expected_status"),
    [
        ("http://localhost:19006/sign-in", 200),
        ("http://192.168.1.5:8081", 200),
        ("exp://192.168.1.5:8081/--/sign-in", 200),
        ("http://localhost.example.com/sign-in", 400),
    ],
)
def test_development_also_allows_local_previews(guest_client, redirect_uri, expected_status):
    assert request_start(guest_client, redirect_uri).status_code == expected_status


def test_fake_apple_page_signs_in_on_the_host_that_was_reached(guest_client):
    url = request_start(guest_client, HTTP_HOST="192.168.1.5:9000").json()["authorizationUrl"]
    assert url.startswith("http://192.168.1.5:9000/dev/apple/")
    first_form = guest_client.get(url).content.decode().split("</form>")[0]

    fields = dict(re.findall(r'type="hidden" name="(\w+)" value="([^"]*)"', first_form))
    code = parse_query(post_callback(guest_client, **fields)["Location"])["code"]

    assert "New learner" in first_form
    assert redeem_code(guest_client, code).status_code == 200
