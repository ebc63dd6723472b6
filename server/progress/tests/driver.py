from uuid import uuid4

from progress.sync import get_server_time

DAY_MS = 86_400_000


def build_card(word_id="ni3", *, age_ms=1000, **fields):
    """Returns a reviewed card that was stamped `age_ms` ago."""
    now = get_server_time()
    return {
        "wordId": word_id,
        "state": "learning",
        "easeFactor": 2.5,
        "intervalDays": 1.3,
        "reps": 1,
        "lapses": 0,
        "dueAt": now + DAY_MS,
        "updatedAt": now - age_ms,
        "addedAt": now - DAY_MS,
        "firstReviewedAt": now - DAY_MS,
        "isRemoved": False,
        **fields,
    }


def build_new_card(**fields):
    return build_card(state="new", reps=0, intervalDays=0, firstReviewedAt=None, **fields)


def build_log(**fields):
    log = {"id": str(uuid4()), "wordId": "ni3", "grade": 3, "mode": "flashcard"}
    return {**log, "reviewedAt": get_server_time(), **fields}


def put_cards(client, *cards, reset_epoch=0):
    return client.put("/sync/cards", {"resetEpoch": reset_epoch, "cards": cards})


def post_logs(client, *logs, reset_epoch=0):
    return client.post("/sync/logs", {"resetEpoch": reset_epoch, "logs": logs})


def pull_page(client, name, *, cursor=0, reset_epoch=0):
    response = client.get(f"/sync/{name}", {"cursor": cursor, "resetEpoch": reset_epoch})
    assert response.status_code == 200
    return response.json()


def pull_cards(client, **query):
    return pull_page(client, "cards", **query)["cards"]
