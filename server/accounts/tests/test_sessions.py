from datetime import timedelta

import pytest

from accounts.models import Session
from accounts.sessions import create_session, revoke_all_sessions
from accounts.tasks import delete_expired_credentials


@pytest.fixture
def tokens(clock, user):
    return create_session(user=user)


def post_refresh(client, refresh_token):
    return client.post("/auth/refresh", {"refreshToken": refresh_token})


def get_profile_status(client, access_token):
    return client.get("/me", HTTP_AUTHORIZATION=f"Bearer {access_token}").status_code


def test_expired_access_token_is_replaced_by_a_refresh(guest_client, tokens, clock):
    clock.shift(timedelta(days=100))
    assert get_profile_status(guest_client, tokens.access_token) == 401

    access_token = post_refresh(guest_client, tokens.refresh_token).json()["accessToken"]

    assert get_profile_status(guest_client, access_token) == 200


def test_lost_refresh_responses_do_not_end_the_session(guest_client, tokens, clock):
    post_refresh(guest_client, tokens.refresh_token)
    post_refresh(guest_client, tokens.refresh_token)
    clock.shift(timedelta(days=3))

    next_token = post_refresh(guest_client, tokens.refresh_token).json()["refreshToken"]

    assert post_refresh(guest_client, next_token).status_code == 200


def test_reusing_a_superseded_refresh_token_revokes_the_session(guest_client, tokens):
    second_token = post_refresh(guest_client, tokens.refresh_token).json()["refreshToken"]
    third_token = post_refresh(guest_client, second_token).json()["refreshToken"]

    assert post_refresh(guest_client, tokens.refresh_token).json()["code"] == "session_expired"
    assert post_refresh(guest_client, third_token).status_code == 401


def test_token_types_are_not_interchangeable(guest_client, tokens):
    assert post_refresh(guest_client, tokens.access_token).status_code == 401
    assert get_profile_status(guest_client, tokens.refresh_token) == 401


def test_sign_out_revokes_only_that_device(guest_client, tokens, user):
    other_tokens = create_session(user=user)

    guest_client.post("/auth/sign-out", {"refreshToken": tokens.refresh_token})

    assert get_profile_status(guest_client, tokens.access_token) == 401
    assert post_refresh(guest_client, tokens.refresh_token).status_code == 401
    assert get_profile_status(guest_client, other_tokens.access_token) == 200


def deactivate_user(*, user):
    user.is_active = False
    user.save()


@pytest.mark.parametrize(
    "revoke", [revoke_all_sessions, deactivate_user, lambda user: user.delete()]
)
def test_tokens_of_a_closed_account_are_rejected(guest_client, tokens, user, revoke):
    revoke(user=user)

    assert get_profile_status(guest_client, tokens.access_token) == 401
    assert post_refresh(guest_client, tokens.refresh_token).status_code == 401


def test_cleanup_deletes_only_expired_sessions(tokens, user, clock):
    clock.shift(timedelta(days=170))
    create_session(user=user)
    clock.shift(timedelta(days=11))

    delete_expired_credentials()

    assert Session.objects.count() == 1
