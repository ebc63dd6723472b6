from dev.logins import create_test_user
from progress.tests.driver import build_card, build_log, post_logs, pull_cards, pull_page


def test_logs_are_deduplicated_by_id(api_client):
    first, second = build_log(), build_log()
    post_logs(api_client, first, first)

    post_logs(api_client, first, second)

    assert pull_page(api_client, "logs")["logs"] == [first, second]


def test_a_stored_log_never_changes(api_client):
    log = build_log(grade=1)
    post_logs(api_client, log)

    post_logs(api_client, {**log, "grade": 4})

    assert pull_page(api_client, "logs")["logs"] == [log]


def test_a_bad_log_is_rejected_alone(api_client):
    log = build_log()

    receipt = post_logs(api_client, build_log(grade=5), log).json()

    assert [rejection["index"] for rejection in receipt["rejections"]] == [0]
    assert pull_page(api_client, "logs")["logs"] == [log]


def test_another_account_cannot_occupy_a_log_id(api_client, create_client):
    log = build_log()
    post_logs(create_client(create_test_user()), {**log, "grade": 1})

    post_logs(api_client, log)

    assert pull_page(api_client, "logs")["logs"] == [log]


def put_cards_with_logs(client, cards, logs):
    return client.put("/sync/cards", {"resetEpoch": 0, "cards": cards, "logs": logs}).json()


def test_logs_uploaded_with_cards_share_their_receipt(api_client):
    card, log = build_card(), build_log()

    receipt = put_cards_with_logs(api_client, [card], [log])

    assert (receipt["previousRevision"], receipt["revision"]) == (0, 2)
    assert (pull_cards(api_client), pull_page(api_client, "logs")["logs"]) == ([card], [log])


def test_the_index_of_a_rejected_log_follows_the_cards(api_client):
    cards = [build_card(reps=-1), build_card()]

    receipt = put_cards_with_logs(api_client, cards, [build_log(), build_log(grade=5)])

    assert [rejection["index"] for rejection in receipt["rejections"]] == [0, 3]
