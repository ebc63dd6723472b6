from smtplib import SMTPException
from unittest.mock import Mock

import pytest
from django.core.files.storage import default_storage
from django.db import connection
from django.db.models import CASCADE

from account_deletion.tasks import purge_deleted_accounts
from accounts.apple import AppleUnavailableError, get_apple_provider
from accounts.encryption import encrypt_token
from accounts.models import Language, User
from accounts.sessions import create_session
from accounts.tests.test_sign_in import authorize_user, redeem_code
from dev.logins import create_test_user
from progress.tests.driver import build_card, build_log, post_logs, put_cards
from talks.tests.driver import TalkDriver
from talks.tests.fake_tutor import FakeTutor

DAY_SECONDS = 24 * 60 * 60

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def revoke_token(monkeypatch):
    revoke_token = Mock()
    monkeypatch.setattr(get_apple_provider(), "revoke_token", revoke_token)
    return revoke_token


@pytest.fixture
def delete_account(create_client, django_capture_on_commit_callbacks):
    def delete(user, *, is_broker_up=True):
        with django_capture_on_commit_callbacks(execute=is_broker_up):
            assert create_client(user).delete("/account").status_code == 204

    return delete


@pytest.fixture
def create_active_learner(create_client, clock, monkeypatch):
    """Returns a function that creates a subscriber who has talked and synced."""
    for getter in ["get_speech_recognizer", "get_language_model", "get_speech_synthesizer"]:
        monkeypatch.setattr(f"talks.pipeline.{getter}", FakeTutor)

    def create():
        user = create_test_user(tier="plus")
        client = create_client(user)
        put_cards(client, build_card())
        post_logs(client, build_log())
        driver = TalkDriver(client, user, clock)
        driver.start()
        driver.advance_with_heartbeats(10)
        driver.submit_answer()
        driver.end()
        return user

    return create


def create_apple_user():
    return create_test_user(encrypted_apple_refresh_token=encrypt_token("apple-token"))


def dump_database():
    """Returns every row of every table as text."""
    rows = set()
    with connection.cursor() as cursor:
        for table in connection.introspection.table_names():
            cursor.execute(f'SELECT stored_row::text FROM "{table}" AS stored_row')
            rows |= {(table, text) for (text,) in cursor.fetchall()}
    return rows


def list_files(directory=""):
    subdirectories, names = default_storage.listdir(directory)
    paths = {f"{directory}{name}" for name in names}
    return paths.union(*(list_files(f"{directory}{name}/") for name in subdirectories))


def test_the_purge_leaves_no_row_and_no_file_of_the_account(
    create_active_learner, delete_account, clock
):
    create_active_learner()
    expected_rows, expected_files = dump_database(), list_files()
    user = create_active_learner()
    assert dump_database() > expected_rows
    assert list_files() > expected_files

    delete_account(user)
    clock.shift(DAY_SECONDS)
    purge_deleted_accounts()

    assert dump_database() == expected_rows
    assert list_files() == expected_files


def test_every_row_that_refers_to_a_user_is_deleted_with_it():
    assert {relation.on_delete for relation in User._meta.related_objects} == {CASCADE}


def test_deletion_ends_every_session_at_once(user, guest_client, delete_account):
    tokens = create_session(user=user)

    delete_account(user)

    profile = guest_client.get("/me", HTTP_AUTHORIZATION=f"Bearer {tokens.access_token}")
    refresh = guest_client.post("/auth/refresh", {"refreshToken": tokens.refresh_token})
    assert (profile.status_code, refresh.json()["code"]) == (401, "session_expired")


def test_deletion_revokes_the_apple_token(delete_account, revoke_token):
    delete_account(create_apple_user())

    revoke_token.assert_called_once_with("apple-token")


def test_signing_in_again_creates_a_new_account(guest_client, delete_account):
    user = create_test_user()
    delete_account(user)

    session = redeem_code(
        guest_client, authorize_user(guest_client, sub=user.apple_sub)["code"]
    ).json()

    assert session["userId"] != str(user.id)


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [
        (Language.ENGLISH, "Your Kailiao account has been deleted"),
        (Language.SPANISH, "Tu cuenta de Kailiao se ha eliminado"),
        (Language.VIETNAMESE, "Tài khoản Kailiao của bạn đã được xóa"),
        (Language.THAI, "บัญชี Kailiao ของคุณถูกลบแล้ว"),
        (Language.INDONESIAN, "Akun Kailiao kamu telah dihapus"),
    ],
)
def test_the_mail_is_in_the_interface_language(
    delete_account, mailoutbox, language, expected_subject
):
    user = create_test_user(interface_language=language)

    delete_account(user)

    assert [(mail.to, mail.subject) for mail in mailoutbox] == [([user.email], expected_subject)]


def test_an_account_without_an_address_gets_no_mail(delete_account, mailoutbox):
    delete_account(User.objects.create(apple_sub="no-email"))

    assert mailoutbox == []


@pytest.mark.parametrize("is_broker_up", [True, False])
def test_the_mail_and_the_revocation_happen_once(
    delete_account, revoke_token, mailoutbox, clock, is_broker_up
):
    delete_account(create_apple_user(), is_broker_up=is_broker_up)
    clock.shift(DAY_SECONDS)

    purge_deleted_accounts()
    purge_deleted_accounts()

    assert (len(mailoutbox), revoke_token.call_count, User.objects.count()) == (1, 1, 0)


def test_the_purge_waits_for_requests_in_flight(user, delete_account):
    delete_account(user)

    purge_deleted_accounts()

    assert User.objects.filter(id=user.id).exists()


@pytest.mark.parametrize(("day_count", "expected_user_count"), [(6, 1), (7, 0)])
def test_an_outage_postpones_the_purge_by_at_most_a_week(
    delete_account, revoke_token, monkeypatch, clock, day_count, expected_user_count
):
    revoke_token.side_effect = AppleUnavailableError
    monkeypatch.setattr("account_deletion.tasks.send_mail", Mock(side_effect=SMTPException))
    delete_account(create_apple_user(), is_broker_up=False)
    clock.shift(day_count * DAY_SECONDS)

    purge_deleted_accounts()

    assert User.objects.count() == expected_user_count


def test_a_guest_cannot_delete_an_account(guest_client):
    assert guest_client.delete("/account").status_code == 401
