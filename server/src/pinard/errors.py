"""Errors that carry an HTTP status and a stable code, which the app translates."""

from typing import Any
from uuid import UUID

from pydantic import BaseModel


class ErrorResponse(BaseModel):
    code: str
    message: str
    details: dict[str, Any]


class ApiError(Exception):
    status_code = 400

    def __init__(self, code: str, message: str, details: dict[str, Any] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details or {}

    def to_response(self) -> ErrorResponse:
        return ErrorResponse(code=self.code, message=self.message, details=self.details)


class UnauthorizedError(ApiError):
    status_code = 401

    def __init__(self) -> None:
        super().__init__("unauthorized", "the bearer token is missing, expired or revoked")


class ForbiddenError(ApiError):
    status_code = 403

    def __init__(self, message: str, code: str = "forbidden") -> None:
        super().__init__(code, message)


class InaccessibleRowError(ForbiddenError):
    """Raised for a missing row too, so that the response does not reveal which ids exist."""

    def __init__(self, table_name: str, row_id: UUID) -> None:
        super().__init__(f"{table_name} id={row_id} is missing or forbidden")


class ConflictError(ApiError):
    status_code = 409


class TooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    """`details.fields` maps each invalid field to an error code."""

    status_code = 422

    def __init__(self, field_errors: dict[str, str], code: str = "invalid_input") -> None:
        message = ", ".join(f"{field}: {error}" for field, error in field_errors.items())
        super().__init__(code, message, {"fields": field_errors})


class RateLimitError(ApiError):
    status_code = 429


class UnavailableError(ApiError):
    status_code = 503
