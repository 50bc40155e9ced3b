from typing import Any

from pinard.errors import ApiError


class RosterFileError(ApiError):
    """The file as a whole cannot be imported."""

    status_code = 422

    def __init__(self, code: str, message: str, **details: Any) -> None:
        super().__init__(code, message, details)
