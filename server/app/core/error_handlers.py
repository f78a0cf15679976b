import logging
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException

from app.core.errors import (
    STATUS_BY_ERROR_CODE,
    ApiError,
    ErrorCode,
    ErrorResponse,
    FieldError,
    FieldErrorCode,
    InvalidValueError,
)

logger = logging.getLogger(__name__)

DATABASE_UNAVAILABLE_ERRORS = (
    sqlalchemy_errors.OperationalError,
    sqlalchemy_errors.InterfaceError,
    sqlalchemy_errors.TimeoutError,
)

REQUIRED_ERROR_TYPES = {"missing", "string_too_short", "too_short"}
# pydantic's error type -> our code, and the key of the limit in the error's context.
LIMIT_ERROR_TYPES = {
    "string_too_long": (FieldErrorCode.TOO_LONG, "max_length"),
    "too_long": (FieldErrorCode.TOO_MANY, "max_length"),
    "greater_than": (FieldErrorCode.TOO_SMALL, "gt"),
    "greater_than_equal": (FieldErrorCode.TOO_SMALL, "ge"),
    "less_than_equal": (FieldErrorCode.TOO_LARGE, "le"),
    "decimal_max_places": (FieldErrorCode.TOO_MANY_DECIMALS, "decimal_places"),
}


def convert_validation_error(detail: dict[str, Any]) -> FieldError:
    source, *path = detail["loc"]
    field = ".".join(map(str, path)) if path and detail["type"] != "json_invalid" else source
    context = detail.get("ctx", {})
    code, limit = FieldErrorCode.INVALID, None
    if isinstance(context.get("error"), InvalidValueError):
        code = context["error"].code
    elif detail["type"] in LIMIT_ERROR_TYPES:
        code, limit_key = LIMIT_ERROR_TYPES[detail["type"]]
        limit = int(context[limit_key])
    elif detail["type"] in REQUIRED_ERROR_TYPES or detail["input"] is None:
        code = FieldErrorCode.REQUIRED
    message = detail["msg"].removeprefix("Value error, ")
    return FieldError(field=field, code=code, message=message, limit=limit)


def render_error(error: ErrorResponse) -> JSONResponse:
    response = JSONResponse(error.model_dump(exclude_none=True), STATUS_BY_ERROR_CODE[error.code])
    if error.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    if error.code is ErrorCode.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    return render_error(error.response)


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    fields = [convert_validation_error(detail) for detail in error.errors()]
    message = "; ".join(f"{field.field}: {field.message}" for field in fields)
    return render_error(
        ErrorResponse(code=ErrorCode.VALIDATION_FAILED, message=message, fields=fields)
    )


async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
    is_not_found = error.status_code == HTTPStatus.NOT_FOUND
    code = ErrorCode.NOT_FOUND if is_not_found else ErrorCode.BAD_REQUEST
    body = ErrorResponse(code=code, message=error.detail).model_dump(exclude_none=True)
    return JSONResponse(body, error.status_code, error.headers)


async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
    logger.error("Database unavailable: %s", error)
    return render_error(
        ErrorResponse(code=ErrorCode.SERVICE_UNAVAILABLE, message="The database is unavailable")
    )


async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    return render_error(ErrorResponse(code=ErrorCode.INTERNAL_ERROR, message="Internal error"))


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_error)
    for error_class in DATABASE_UNAVAILABLE_ERRORS:
        app.exception_handler(error_class)(handle_database_error)
    app.exception_handler(Exception)(handle_unexpected_error)
