from enum import StrEnum, auto
from http import HTTPStatus

from app.core.schemas import ResponseModel


class ErrorCode(StrEnum):
    VALIDATION_FAILED = auto()
    UNAUTHORIZED = auto()
    PROFILE_REQUIRED = auto()
    PROFILE_EXISTS = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    BAD_REQUEST = auto()
    CODE_INCORRECT = auto()
    CODE_EXPIRED = auto()
    PHONE_LOCKED = auto()
    CODE_RESEND_TOO_SOON = auto()
    CODE_SEND_LIMIT = auto()
    CODE_DELIVERY_FAILED = auto()
    ORDER_CHANGED = auto()
    INSUFFICIENT_BALANCE = auto()
    REDEMPTION_LIMIT_REACHED = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()


STATUS_BY_ERROR_CODE = {
    ErrorCode.VALIDATION_FAILED: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.UNAUTHORIZED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.PROFILE_REQUIRED: HTTPStatus.FORBIDDEN,
    ErrorCode.PROFILE_EXISTS: HTTPStatus.CONFLICT,
    ErrorCode.FORBIDDEN: HTTPStatus.FORBIDDEN,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.BAD_REQUEST: HTTPStatus.BAD_REQUEST,
    ErrorCode.CODE_INCORRECT: HTTPStatus.BAD_REQUEST,
    ErrorCode.CODE_EXPIRED: HTTPStatus.BAD_REQUEST,
    ErrorCode.PHONE_LOCKED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.CODE_RESEND_TOO_SOON: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.CODE_SEND_LIMIT: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.CODE_DELIVERY_FAILED: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.ORDER_CHANGED: HTTPStatus.CONFLICT,
    ErrorCode.INSUFFICIENT_BALANCE: HTTPStatus.CONFLICT,
    ErrorCode.REDEMPTION_LIMIT_REACHED: HTTPStatus.CONFLICT,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
}


class FieldErrorCode(StrEnum):
    REQUIRED = auto()
    INVALID = auto()
    TOO_LONG = auto()
    TOO_SMALL = auto()
    TOO_LARGE = auto()
    TOO_MANY = auto()
    TOO_MANY_DECIMALS = auto()
    INVALID_PHONE = auto()
    INVALID_CODE = auto()
    INVALID_PIN_CODE = auto()
    INVALID_IFSC = auto()
    INVALID_ACCOUNT_NUMBER = auto()
    DATE_IN_PAST = auto()
    DATE_TOO_FAR = auto()
    DEALER_UNAVAILABLE = auto()
    PRODUCT_UNAVAILABLE = auto()
    INVALID_PHOTO = auto()
    PHOTO_TOO_LARGE = auto()
    PHOTO_NOT_FOUND = auto()


class FieldError(ResponseModel):
    field: str
    code: FieldErrorCode
    message: str
    limit: int | None = None


class ErrorResponse(ResponseModel):
    code: ErrorCode
    message: str
    fields: list[FieldError] | None = None
    retry_after_seconds: int | None = None
    attempts_left: int | None = None


class ApiError(Exception):
    """A refusal that reaches the caller as an ErrorResponse and rolls back the transaction."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        fields: list[FieldError] | None = None,
        retry_after_seconds: int | None = None,
        attempts_left: int | None = None,
    ) -> None:
        super().__init__(message)
        self.response = ErrorResponse(
            code=code,
            message=message,
            fields=fields,
            retry_after_seconds=retry_after_seconds,
            attempts_left=attempts_left,
        )


class InvalidFieldError(ApiError):
    """A 422 for a rule that a request schema cannot check. `field` is a dotted camelCase path."""

    def __init__(
        self, field: str, code: FieldErrorCode, message: str, limit: int | None = None
    ) -> None:
        field_error = FieldError(field=field, code=code, message=message, limit=limit)
        super().__init__(ErrorCode.VALIDATION_FAILED, f"{field}: {message}", fields=[field_error])


class InvalidValueError(ValueError):
    """Raised in a pydantic validator, which adds the field's path."""

    def __init__(self, code: FieldErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
