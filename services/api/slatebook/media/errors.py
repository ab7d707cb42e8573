from slatebook.core.errors import ApiError
from slatebook.media.models import MediaAsset

ErrorCode = MediaAsset.ErrorCode


class RejectedVideoError(ApiError):
    """The file is unusable, so its asset fails with `code` as its `error_code`."""

    def __init__(self, code: ErrorCode, message: str) -> None:
        status = 413 if code == ErrorCode.FILE_TOO_LARGE else 400
        super().__init__(status=status, code=code.value, message=message)
