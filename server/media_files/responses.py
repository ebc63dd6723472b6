"""Audio responses with byte ranges, without which iOS's AVPlayer does not play a URL."""

import re

from django.core.files.storage import default_storage
from django.http import Http404, HttpResponse

from tutor.clips import AUDIO_CONTENT_TYPES

RANGE_PATTERN = re.compile(r"bytes=([0-9]{0,18})-([0-9]{0,18})")


def build_audio_response(*, key: str, range_header: str | None, cache_control: str) -> HttpResponse:
    """Serves the stored file `key`, or the one byte range that `range_header` asks for."""
    try:
        with default_storage.open(key) as file:
            content = file.read()
    except FileNotFoundError:
        raise Http404("the audio file does not exist") from None

    content_type = AUDIO_CONTENT_TYPES[key.rpartition(".")[2]]
    headers = {"Accept-Ranges": "bytes", "Cache-Control": cache_control}
    byte_range = parse_byte_range(range_header, len(content))
    if byte_range is None:
        return HttpResponse(content, content_type, headers=headers)
    if not byte_range:
        return HttpResponse(status=416, headers={"Content-Range": f"bytes */{len(content)}"})
    headers["Content-Range"] = f"bytes {byte_range[0]}-{byte_range[-1]}/{len(content)}"
    body = content[byte_range.start : byte_range.stop]
    return HttpResponse(body, content_type, status=206, headers=headers)


def parse_byte_range(range_header: str | None, size: int) -> range | None:
    """Returns None for a header to ignore, and an empty range for one outside the file."""
    match = RANGE_PATTERN.fullmatch(range_header or "")
    if match is None or not any(match.groups()):
        return None
    first, last = match.groups()
    if not first:
        return range(max(size - int(last), 0), size)
    return range(int(first), min(int(last) + 1, size) if last else size)
