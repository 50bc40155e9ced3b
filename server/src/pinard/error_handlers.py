"""Renders every failure as `{code, message, details}`."""

import logging
from http import HTTPStatus

import psycopg
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm.exc import StaleDataError
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.types import Scope

from pinard.errors import (
    ApiError,
    ConflictError,
    ForbiddenError,
    InvalidInputError,
    TooLargeError,
    UnavailableError,
)

logger = logging.getLogger(__name__)

ERROR_CODE_BY_CONSTRAINT = {
    "uq_users_email": "email_unavailable",
    "uq_users_department_id_student_number": "student_number_taken",
    "uq_internships_department_id_code": "internship_code_taken",
}


def render_error(error: ApiError) -> JSONResponse:
    return JSONResponse(error.to_response().model_dump(mode="json"), error.status_code)


def build_body_limit_error(scope: Scope) -> TooLargeError:
    max_bytes = scope[MAX_BODY_SIZE_SCOPE_KEY]
    return TooLargeError(
        "too_large",
        f"the request body exceeds max_body_size={max_bytes} bytes",
        {"max_bytes": max_bytes, "max_megabytes": round(max_bytes / 2**20)},
    )


def translate_database_error(error: DBAPIError) -> ApiError:
    """Map a database error by SQLSTATE. Its text holds row values, so the text is never used."""
    cause = error.orig
    if not isinstance(cause, psycopg.Error):
        raise error
    constraint = cause.diag.constraint_name or "unknown"
    match cause:
        case psycopg.errors.InsufficientPrivilege():
            return ForbiddenError("the operation is not permitted for this user")
        case psycopg.errors.ForeignKeyViolation():
            return ForbiddenError(f"the row referenced by {constraint} is missing or forbidden")
        case psycopg.errors.UniqueViolation():
            code = ERROR_CODE_BY_CONSTRAINT.get(constraint, "duplicate")
            return ConflictError(code, f"unique constraint {constraint} is violated")
        case psycopg.errors.CheckViolation() | psycopg.DataError():
            return InvalidInputError({constraint: "invalid"})
        case psycopg.OperationalError():
            logger.error("database operation failed with sqlstate=%s", cause.sqlstate)
            return UnavailableError("database_unavailable", "the database is unavailable")
    raise error


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return render_error(error)

    @app.exception_handler(DBAPIError)
    async def handle_database_error(_: Request, error: DBAPIError) -> JSONResponse:
        return render_error(translate_database_error(error))

    @app.exception_handler(StaleDataError)
    async def handle_filtered_update(_: Request, __: StaleDataError) -> JSONResponse:
        return render_error(ForbiddenError("the row policy does not permit the update"))

    @app.exception_handler(PoolTimeoutError)
    async def handle_pool_timeout(_: Request, __: PoolTimeoutError) -> JSONResponse:
        return render_error(UnavailableError("database_unavailable", "connection pool timeout"))

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        field_errors = {}
        descriptions = []
        for entry in error.errors()[:100]:
            path = ".".join(str(part) for part in entry["loc"][1:]) or "body"
            field_errors[path] = entry["type"]
            descriptions.append(f"{path}: {entry['msg']}")
        invalid_input = InvalidInputError(field_errors)
        invalid_input.message = "; ".join(descriptions)
        return render_error(invalid_input)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        if error.status_code == 413:
            return render_error(build_body_limit_error(request.scope))
        api_error = ApiError(HTTPStatus(error.status_code).name.lower(), error.detail)
        api_error.status_code = error.status_code
        return render_error(api_error)
