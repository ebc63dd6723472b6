from decimal import Decimal

from dev.logins import create_test_user


def test_new_account_has_a_trial_and_no_level(api_client, user):
    assert api_client.get("/me").json() == {
        "id": str(user.id),
        "email": user.email,
        "interfaceLanguage": "en",
        "meaningLanguage": "en",
        "spokenLevel": None,
        "weeklyLevelChange": None,
        "trialUsed": False,
        "entitlement": {
            "tier": "free",
            "period": None,
            "expiresAt": None,
            "renewsAs": None,
            "resetsAt": None,
            "secondsAllowance": 0,
            "secondsRemaining": 0,
        },
        "nextTalk": {"maxSeconds": 600, "isTrial": True},
        "activeTalkId": None,
    }


def test_subscriber_without_seconds_sees_the_reset_date(clock, create_client):
    user = create_test_user(tier="ultimate", remaining_seconds=0, trial_used=True)

    profile = create_client(user).get("/me").json()

    assert profile["nextTalk"] is None
    assert profile["entitlement"]["resetsAt"] == "2027-02-28T12:00:00Z"


def test_level_is_rounded_half_up(create_client):
    user = create_test_user(spoken_level=Decimal("2.25"))

    assert create_client(user).get("/me").json()["spokenLevel"] == 2.3


def test_update_changes_only_the_given_language(api_client):
    changes = {"meaningLanguage": "th", "spokenLevel": 6}
    api_client.patch("/me", changes)

    profile = api_client.get("/me").json()

    assert (profile["interfaceLanguage"], profile["meaningLanguage"]) == ("en", "th")
    assert profile["spokenLevel"] is None


def test_update_rejects_an_unsupported_language(api_client):
    error = api_client.patch("/me", {"meaningLanguage": "fr"}).json()

    assert (error["code"], list(error["fieldErrors"])) == ("invalid_request", ["meaningLanguage"])
