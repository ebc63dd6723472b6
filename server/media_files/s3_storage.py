"""django-storages' S3 backend, tuned for small files and many threads."""

import mimetypes
from typing import Any

from botocore.config import Config
from botocore.exceptions import ClientError
from django.core.files.base import ContentFile, File
from storages.backends.s3 import S3Storage

CLIENT_CONFIG = Config(max_pool_connections=64)


class SmallFileS3Storage(S3Storage):
    """Reads or writes a whole file in one request, on one client per process.

    The base class builds a boto3 session per thread, and a process has hundreds of threads.
    It also starts a multipart transfer manager for every file, and reads with three requests.
    """

    def __init__(self, **options: Any) -> None:
        super().__init__(**{"client_config": CLIENT_CONFIG, **options})
        self._shared_connection = super().connection

    @property
    def connection(self) -> Any:
        return self._shared_connection

    def _open(self, name: str, mode: str = "rb") -> File:
        if mode != "rb":
            return super()._open(name, mode)
        try:
            response = self.connection.meta.client.get_object(Bucket=self.bucket_name, Key=name)
        except ClientError as error:
            if error.response["ResponseMetadata"]["HTTPStatusCode"] == 404:
                raise FileNotFoundError(f"no object has the key {name!r}") from error
            raise
        return ContentFile(response["Body"].read(), name)

    def _save(self, name: str, content: File) -> str:
        self.connection.meta.client.put_object(
            Bucket=self.bucket_name,
            Key=name,
            Body=b"".join(content.chunks()),
            ContentType=mimetypes.guess_type(name)[0] or self.default_content_type,
        )
        return name
