import pytest
from django.core.management import CommandError

from support.tests.conftest import STAFF_EMAIL, STAFF_PASSWORD

ATTEMPT_LIMIT = 10

pytestmark = pytest.mark.usefixtures("staff_user")


def post_login(client, email=STAFF_EMAIL, password=STAFF_PASSWORD, address="127.0.0.1"):
    body = {"username": email, "password": password, "next": "/admin/"}
    return client.post("/admin/login/", body, REMOTE_ADDR=address)


def is_logged_in(client):
    return client.get("/admin/").status_code == 200


def test_staff_log_in_with_their_email_in_any_case(client):
    post_login(client, email=f" {STAFF_EMAIL.upper()} ")

    assert is_logged_in(client)


def test_incorrect_password_is_refused(client):
    assert "Enter the email address and password" in post_login(client, password="incorrect").text
    assert not is_logged_in(client)


def test_learner_has_no_access(api_client, client, user):
    client.force_login(user)

    assert not is_logged_in(api_client)
    assert not is_logged_in(client)


def test_staff_session_does_not_authenticate_api_requests(staff_client):
    assert staff_client.get("/me").status_code == 401


def test_attempts_on_one_account_are_throttled_across_addresses(client, clock):
    for index in range(ATTEMPT_LIMIT):
        post_login(client, password="incorrect", address=f"127.0.1.{index}")

    assert "Too many attempts" in post_login(client).text
    assert not is_logged_in(client)

    clock.shift(3601)
    post_login(client)
    assert is_logged_in(client)


def test_attempts_from_one_address_are_throttled_across_accounts(client):
    for index in range(ATTEMPT_LIMIT):
        post_login(client, email=f"staff-{index}@example.com")

    assert "Too many attempts" in post_login(client).text


@pytest.mark.parametrize("arguments", [[], ["--deactivate"]])
def test_new_password_or_deactivation_ends_the_session(staff_client, set_staff_account, arguments):
    set_staff_account(STAFF_EMAIL, *arguments, password="another long passphrase")

    assert not is_logged_in(staff_client)


def test_command_refuses_a_short_password(set_staff_account):
    with pytest.raises(CommandError, match="too short"):
        set_staff_account("new@example.com", password="short-one")


def test_command_cannot_make_a_learner_staff(set_staff_account, user):
    with pytest.raises(CommandError, match="valid email"):
        set_staff_account(user.apple_sub)
