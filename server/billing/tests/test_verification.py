import base64
import json
from dataclasses import replace

import jwt
import pytest
from hypothesis import given
from hypothesis import strategies as st

from billing.app_store.signatures import (
    INTERMEDIATE_OID,
    LEAF_OID,
    VerificationError,
    verify_signature,
)
from billing.tests.store import build_transaction, parse_time, sign_payload, to_milliseconds
from config import settings as production
from dev.store.certificates import SIGNERS, create_signer, create_signers, get_root_fingerprint

FORGER = create_signers()
LEAF, INTERMEDIATE, ROOT = SIGNERS.leaf.chain
LAST_YEAR = parse_time("2026-01-01")
NEXT_YEAR = parse_time("2028-01-01")


def create_leaf(issuer=SIGNERS.intermediate, oid=LEAF_OID, **validity):
    return create_signer("leaf", issuer=issuer, oid=oid, **validity)


def create_intermediate(oid=INTERMEDIATE_OID, **validity):
    return create_signer("intermediate", issuer=SIGNERS.root, oid=oid, **validity)


UNTRUSTED_SIGNERS = {
    "another root": FORGER.leaf,
    "another key": replace(SIGNERS.leaf, key=FORGER.leaf.key),
    "forged leaf": replace(FORGER.leaf, chain=[FORGER.leaf.chain[0], INTERMEDIATE, ROOT]),
    "forged intermediate": replace(FORGER.leaf, chain=[*FORGER.leaf.chain[:2], ROOT]),
    "two certificates": replace(SIGNERS.leaf, chain=[LEAF, INTERMEDIATE]),
    "four certificates": replace(SIGNERS.leaf, chain=[LEAF, INTERMEDIATE, ROOT, ROOT]),
    "leaf without its OID": create_leaf(oid=None),
    "intermediate without its OID": create_leaf(create_intermediate(oid=LEAF_OID)),
    "expired leaf": create_leaf(valid_until=LAST_YEAR),
    "future leaf": create_leaf(valid_from=NEXT_YEAR),
    "expired intermediate": create_leaf(create_intermediate(valid_until=LAST_YEAR)),
}


def encode_segment(value):
    return base64.urlsafe_b64encode(json.dumps(value).encode()).decode().rstrip("=")


def assert_refused(subscriber, signed_transaction):
    response = subscriber.post_transaction(signed_transaction)

    assert (response.status_code, response.json()["code"]) == (400, "transaction_invalid")
    assert subscriber.get_tier() == "free"


@pytest.mark.parametrize("signer_name", UNTRUSTED_SIGNERS)
def test_untrusted_signer_grants_nothing(subscriber, signer_name):
    transaction = build_transaction(subscriber.user)

    assert_refused(subscriber, sign_payload(transaction, UNTRUSTED_SIGNERS[signer_name]))


def test_edited_payload_grants_nothing(subscriber):
    header, _, signature = sign_payload(build_transaction(subscriber.user)).split(".")
    _, payload, _ = sign_payload(build_transaction(subscriber.user, "ultimate.yearly")).split(".")

    assert_refused(subscriber, f"{header}.{payload}.{signature}")


@pytest.mark.parametrize("algorithm", ["none", "HS256", "ES384"])
def test_other_algorithm_grants_nothing(subscriber, algorithm):
    signed_transaction = sign_payload(build_transaction(subscriber.user))
    header = encode_segment({**jwt.get_unverified_header(signed_transaction), "alg": algorithm})
    _, payload, signature = signed_transaction.split(".")

    assert_refused(subscriber, f"{header}.{payload}.{'' if algorithm == 'none' else signature}")


@pytest.mark.parametrize(
    "overrides",
    [
        {"environment": "Xcode"},
        {"environment": "LocalTesting"},
        {"bundleId": "app.other"},
        {"productId": "app.kailiao.free.yearly"},
        {"expiresDate": None},
        {"signedDate": None},
    ],
    ids=str,
)
def test_transaction_that_is_not_for_this_app_grants_nothing(subscriber, overrides):
    assert_refused(subscriber, sign_payload(build_transaction(subscriber.user, **overrides)))


@pytest.mark.parametrize("text", ["ultimate", "a.b.c", "会员.会员.会员", '{"tier": "ultimate"}'])
def test_text_that_is_not_a_signature_grants_nothing(subscriber, text):
    assert_refused(subscriber, text)


@given(st.none() | st.text() | st.lists(st.text() | st.integers(), min_size=3, max_size=3))
def test_malformed_x5c_is_refused(x5c):
    signed_data = f"{encode_segment({'alg': 'ES256', 'x5c': x5c})}.e30.AAAA"

    with pytest.raises(VerificationError):
        verify_signature(signed_data, root_fingerprint=get_root_fingerprint())


def test_certificate_that_expired_after_signing_is_accepted(subscriber):
    signed_date = to_milliseconds(parse_time("2026-06-01"))
    transaction = build_transaction(subscriber.user, signedDate=signed_date)
    signer = create_leaf(valid_until=parse_time("2026-07-01"))

    assert subscriber.post_transaction(sign_payload(transaction, signer)).json()["tier"] == "plus"


def test_sandbox_purchase_is_accepted_for_app_review(subscriber):
    subscriber.buy_plan(environment="Sandbox")

    assert subscriber.get_tier() == "plus"


def test_sandbox_can_be_turned_off(subscriber, settings):
    settings.APP_STORE_ACCEPTS_SANDBOX = False
    transaction = build_transaction(subscriber.user, environment="Sandbox")

    assert_refused(subscriber, sign_payload(transaction))


def sign_with_fake_store(guest_client, user):
    body = {"payload": build_transaction(user)}
    return guest_client.post("/dev/store/signatures", body).json()["signedData"]


def test_dev_settings_accept_the_fake_store(subscriber, guest_client):
    response = subscriber.post_transaction(sign_with_fake_store(guest_client, subscriber.user))

    assert response.json()["tier"] == "plus"


def test_production_settings_refuse_the_fake_store(subscriber, guest_client, settings):
    settings.APP_STORE_ROOT_FINGERPRINT_PROVIDER = production.APP_STORE_ROOT_FINGERPRINT_PROVIDER

    assert_refused(subscriber, sign_with_fake_store(guest_client, subscriber.user))
