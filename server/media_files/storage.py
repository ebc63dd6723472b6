from django.core.files.base import ContentFile
from django.core.files.storage import default_storage


def replace_file(path: str, content: bytes) -> None:
    """Stores `content` at exactly `path`. Some storages would otherwise choose a new name."""
    default_storage.delete(path)
    default_storage.save(path, ContentFile(content))
