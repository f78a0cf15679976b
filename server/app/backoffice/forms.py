"""Validation of posted forms. Its messages are shown to operators beside the field."""

import re
from dataclasses import dataclass, field
from http import HTTPStatus
from typing import Annotated, TypeVar
from uuid import UUID

from pydantic import BaseModel, BeforeValidator, ValidationError

from app.backoffice.formatting import format_number
from app.core.error_handlers import convert_validation_error
from app.core.errors import FieldError, FieldErrorCode, InvalidValueError
from app.core.inputs import Note, clean_text, convert_digits_to_ascii

# Commas may group the digits in the Indian or the international way.
WHOLE_NUMBER = re.compile(r"[+-]?([0-9]{1,15}|[0-9]{1,3}(,[0-9]{2,3}){0,4},[0-9]{3})")

MESSAGES_BY_CODE = {
    FieldErrorCode.REQUIRED: "Fill this in.",
    FieldErrorCode.TOO_LONG: "Use at most {limit} characters.",
    FieldErrorCode.TOO_SMALL: "Enter {limit} or more.",
    FieldErrorCode.TOO_LARGE: "Enter {limit} or less.",
}


@dataclass(frozen=True)
class FormState:
    """What a page shows of a refused submission. The default is an untouched form."""

    values: dict[str, str] = field(default_factory=dict)
    errors: dict[str, str] = field(default_factory=dict)
    status_code: HTTPStatus = HTTPStatus.OK


class InvalidFormError(Exception):
    def __init__(self, messages_by_field: dict[str, str]) -> None:
        super().__init__(f"Invalid fields: {', '.join(messages_by_field)}")
        self.messages_by_field = messages_by_field


class ActionForm(BaseModel):
    # Random for each rendering of the form, which tells a repeated submission from a new one.
    form_id: UUID
    reason: Note


FormT = TypeVar("FormT", bound=ActionForm)


def parse_whole_number(text: str) -> int:
    digits = convert_digits_to_ascii(str(clean_text(text)))
    if not digits:
        raise InvalidValueError(FieldErrorCode.REQUIRED, "is required")
    if not WHOLE_NUMBER.fullmatch(digits):
        raise InvalidValueError(FieldErrorCode.INVALID, "must be a whole number, such as 1,250")
    return int(digits.replace(",", ""))


WholeNumber = Annotated[int, BeforeValidator(parse_whole_number)]


def describe_field_error(error: FieldError) -> str:
    if error.code in MESSAGES_BY_CODE:
        return MESSAGES_BY_CODE[error.code].format(limit=format_number(error.limit or 0))
    return f"This {error.message}."


def parse_form(form_class: type[FormT], values: dict[str, str]) -> FormT:
    try:
        return form_class.model_validate(values)
    except ValidationError as validation_error:
        errors = [
            convert_validation_error({**detail, "loc": ("body", *detail["loc"])})
            for detail in validation_error.errors()
        ]
        messages = {error.field: describe_field_error(error) for error in errors}
        raise InvalidFormError(messages) from None
