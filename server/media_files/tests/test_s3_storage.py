from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

import pytest
from botocore.exceptions import ClientError
from botocore.stub import Stubber
from django.core.files.base import ContentFile

from media_files.s3_storage import SmallFileS3Storage

LOCATION = {"Bucket": "kailiao", "Key": "recordings/reply.mp3"}


@pytest.fixture(scope="module")
def storage():
    return SmallFileS3Storage(
        endpoint_url="http://127.0.0.1:9", bucket_name="kailiao", access_key="a", secret_key="b"
    )


@pytest.fixture
def stubber(storage):
    with Stubber(storage.connection.meta.client) as stubber:
        yield stubber
        stubber.assert_no_pending_responses()


def test_saving_is_one_request(storage, stubber):
    stubber.add_response(
        "put_object", {}, {**LOCATION, "Body": b"audio", "ContentType": "audio/mpeg"}
    )
    assert storage.save(LOCATION["Key"], ContentFile(b"audio")) == LOCATION["Key"]


def test_reading_is_one_request(storage, stubber):
    stubber.add_response("get_object", {"Body": BytesIO(b"audio")}, LOCATION)
    with storage.open(LOCATION["Key"]) as file:
        assert file.read() == b"audio"


@pytest.mark.parametrize(("status", "error_type"), [(404, FileNotFoundError), (403, ClientError)])
def test_only_a_404_means_that_the_file_is_missing(storage, stubber, status, error_type):
    stubber.add_client_error("get_object", http_status_code=status)
    with pytest.raises(error_type):
        storage.open(LOCATION["Key"])


def test_threads_share_one_connection(storage):
    with ThreadPoolExecutor() as executor:
        assert executor.submit(lambda: storage.connection).result() is storage.connection
