"""Reports an unacceptable recording as an API error."""

from config.errors import ApiError, ErrorCode
from tutor.clips import Clip, ClipTooLargeError, ClipTooLongError, UndecodableClipError, decode_clip


def decode_upload(content: bytes) -> Clip:
    try:
        return decode_clip(content)
    except ClipTooLargeError as error:
        raise ApiError(ErrorCode.BODY_TOO_LARGE, str(error), status=413) from error
    except ClipTooLongError as error:
        raise ApiError(ErrorCode.CLIP_TOO_LONG, str(error), status=422) from error
    except UndecodableClipError as error:
        raise ApiError(ErrorCode.CLIP_UNDECODABLE, str(error), status=422) from error
