import pytest
from django.core.files.storage import default_storage

from talks.models import Talk, Turn
from talks.pipeline import get_talk_directory
from talks.tasks import purge_deleted_talks
from talks.tests.driver import join_tokens


def test_recap_lists_phrases_words_targets_and_levels(create_driver, tutor):
    driver = create_driver(spoken_level="1.5")
    driver.start(targetWordIds=["ni3", "cha2", "wo3"])
    tutor.transcript, tutor.corrected_text = "我是喝茶。", "我喝茶。"
    driver.submit()

    recap = driver.end()["recap"]

    [phrase] = recap["phrases"]
    assert join_tokens(phrase["tokens"]) == "我是喝茶。"
    assert [token["pinyin"] for token in phrase["correction"]["tokens"]] == ["wǒ", "hē", "chá", ""]
    assert phrase["translation"] == "answer translation"
    assert driver.client.get(phrase["audioUrl"]).content.decode() == "我喝茶。"
    assert recap["wordIds"] == ["wo3", "he1", "cha2"]
    assert (recap["spokenTargetWordIds"], recap["levels"]) == (["cha2", "wo3"], [1.5, 1.8])


def test_spoken_words_are_the_learner_own_and_listed_once(driver, create_driver, tutor):
    tutor.transcript, tutor.corrected_text = "我茶。", "我喝茶。"
    driver.submit()
    driver.submit()

    assert driver.client.get("/spoken-words").json() == {"wordIds": ["wo3", "cha2"]}
    assert create_driver().client.get("/spoken-words").json() == {"wordIds": []}


def test_history_pages_finished_talks_newest_first(driver):
    talk_ids = []
    for _ in range(3):
        talk_ids.insert(0, driver.talk_id)
        driver.submit()
        driver.advance_with_heartbeats(10)
        driver.end()
        driver.start()

    first = driver.client.get("/talks", {"limit": 2}).json()
    second = driver.client.get("/talks", {"limit": 2, "cursor": first["nextCursor"]}).json()

    assert [talk["id"] for talk in first["talks"] + second["talks"]] == talk_ids
    assert (first["totalCount"], second["nextCursor"]) == (3, None)
    newest = first["talks"][0]
    assert (newest["secondsUsed"], newest["levelEnd"], newest["phraseCount"]) == (10, 2.0, 1)


@pytest.mark.parametrize("turn_count", [1, 5])
def test_talk_detail_query_count_is_constant(driver, django_assert_num_queries, turn_count):
    for _ in range(turn_count):
        driver.submit()

    with django_assert_num_queries(6):
        driver.get_talk()


def test_delete_removes_rows_and_audio_but_keeps_the_charge(
    driver, django_capture_on_commit_callbacks
):
    answer = driver.submit_answer()
    driver.client.get(answer["audioUrl"])
    driver.advance_with_heartbeats(10)
    directory = get_talk_directory(driver.get_stored_talk())

    with django_capture_on_commit_callbacks(execute=True):
        assert driver.client.delete(driver.path).status_code == 204

    assert not Turn.objects.exists()
    assert default_storage.listdir(directory) == ([], [])
    assert driver.client.get(answer["audioUrl"]).status_code == 404
    assert driver.get_remaining_allowance() == 3590


def test_deleted_talk_is_hidden_until_the_periodic_purge(driver):
    driver.client.delete(driver.path)
    assert driver.client.get(driver.path).status_code == 404
    assert driver.client.get("/talks").json()["talks"] == []

    purge_deleted_talks()

    assert not Talk.objects.exists()


def test_talk_deleted_during_a_turn_leaves_no_audio(driver, tutor):
    directory = get_talk_directory(driver.get_stored_talk())
    tutor.hooks["reply"] = lambda: (driver.client.delete(driver.path), purge_deleted_talks())

    assert driver.submit().status_code == 404
    assert default_storage.listdir(directory) == ([], [])


@pytest.mark.parametrize(("is_signed_in", "expected_status"), [(True, 404), (False, 401)])
def test_others_get_nothing_from_a_talk(
    driver, create_driver, tutor, is_signed_in, expected_status
):
    talk = driver.get_talk()
    other = create_driver()
    other.talk_id = driver.talk_id
    if not is_signed_in:
        other.client.credentials()

    responses = [
        other.submit(),
        other.submit(b"not audio"),
        other.client.get(other.path),
        other.client.delete(other.path),
        other.client.post(f"{other.path}/heartbeat"),
        other.client.post(f"{other.path}/end"),
        other.client.post(f"{other.path}/socket-ticket"),
        other.client.post(
            f"{other.path}/turns/{talk['turns'][0]['id']}/report", {"reason": "wrong"}
        ),
    ]

    assert {response.status_code for response in responses} == {expected_status}
    assert driver.get_talk() == talk
    assert not tutor.calls


def test_history_holds_only_the_learner_own_talks(driver, create_driver):
    driver.end()

    history = create_driver().client.get("/talks").json()

    assert history == {"talks": [], "nextCursor": None, "totalCount": 0}
