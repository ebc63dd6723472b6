from uuid import uuid4

import pytest
from django.contrib.admin.models import LogEntry
from django.utils import timezone

from billing.models import Entitlement
from dev.logins import create_test_user
from talks.models import Talk, Turn

USERS_PATH = "/admin/accounts/user/"
ENTITLEMENTS_PATH = "/admin/billing/entitlement/"
REPORTS_PATH = "/admin/support/reportedreply/"


@pytest.fixture
def subscriber(db):
    return create_test_user(
        tier="plus", remaining_seconds=100, encrypted_apple_refresh_token="encrypted-token"
    )


@pytest.fixture
def talk(user):
    return Talk.objects.create(user=user, client_id=uuid4(), max_seconds=600)


@pytest.fixture
def reported_turn(talk, api_client):
    turn = Turn.objects.create(talk=talk, transcript="<b>我要二碗</b>", reply_text="好的")
    api_client.post(f"/talks/{talk.id}/turns/{turn.client_id}/report", {"reason": "wrong"})
    return turn


def run_action(client, path, action, row):
    return client.post(path, {"action": action, "_selected_action": [row.pk]})


def get_report_pages(client, turn):
    paths = [REPORTS_PATH, f"{REPORTS_PATH}{turn.id}/change/"]
    return "".join(client.get(path, follow=True).text for path in paths)


@pytest.mark.parametrize("path", [USERS_PATH, ENTITLEMENTS_PATH])
@pytest.mark.parametrize("field", ["id", "email"])
def test_search_finds_one_user(staff_client, subscriber, path, field):
    other_user = create_test_user(tier="plus")

    page = staff_client.get(path, {"q": f" {getattr(subscriber, field)} ".upper()}).text

    assert f">{subscriber.id}<" in page
    assert str(other_user.id) not in page


def test_user_page_shows_the_allowance_and_no_credentials(staff_client, subscriber):
    page = staff_client.get(f"{USERS_PATH}{subscriber.id}/change/").text

    assert "Plus: 100 of 3600 seconds left" in page
    assert "encrypted-token" not in page
    assert f"{subscriber.apple_sub}<" not in page


def test_hidden_columns_cannot_be_filtered(staff_client):
    hidden = staff_client.get(USERS_PATH, {"encrypted_apple_refresh_token__startswith": "e"})
    listed = staff_client.get(USERS_PATH, {"is_active__exact": "1"})

    assert (hidden.status_code, listed.status_code) == (400, 200)


def test_entitlements_are_read_only(staff_client, subscriber):
    entitlement_id = Entitlement.objects.get(user=subscriber).id
    paths = ["add/", f"{entitlement_id}/change/", f"{entitlement_id}/delete/"]

    assert staff_client.get(ENTITLEMENTS_PATH + paths[1]).status_code == 200
    assert [staff_client.post(ENTITLEMENTS_PATH + path).status_code for path in paths] == [403] * 3


def test_sign_out_action_revokes_sessions(staff_client, api_client, user):
    run_action(staff_client, USERS_PATH, "revoke_sessions", user)

    assert api_client.get("/me").status_code == 401


def test_trial_action_restores_the_trial_and_is_logged(staff_client, staff_user, create_client):
    user = create_test_user(trial_used=True)

    run_action(staff_client, USERS_PATH, "restore_trial", user)

    assert create_client(user).get("/me").json()["trialUsed"] is False
    assert LogEntry.objects.get(object_id=user.id).user == staff_user


def test_report_shows_the_reply_and_the_escaped_answer_but_not_the_user(
    staff_client, reported_turn, user
):
    pages = get_report_pages(staff_client, reported_turn)

    assert "好的" in pages
    assert "&lt;b&gt;我要二碗&lt;/b&gt;" in pages
    assert str(user.id) not in pages
    assert user.email not in pages


def test_other_turns_of_a_reported_talk_are_hidden(staff_client, reported_turn, talk):
    other_turn = Turn.objects.create(talk=talk, transcript="秘密", reply_text="秘密")

    assert "秘密" not in get_report_pages(staff_client, other_turn)


def test_report_is_hidden_once_its_talk_is_deleted(staff_client, reported_turn, talk):
    Talk.objects.filter(id=talk.id).update(deleted_at=timezone.now())

    assert "好的" not in get_report_pages(staff_client, reported_turn)


def test_report_is_hidden_once_its_account_is_deleted(staff_client, reported_turn, api_client):
    api_client.delete("/account")

    assert "好的" not in get_report_pages(staff_client, reported_turn)


def test_report_is_hidden_once_it_is_closed(staff_client, reported_turn):
    run_action(staff_client, REPORTS_PATH, "close_reports", reported_turn)

    assert "好的" not in get_report_pages(staff_client, reported_turn)
