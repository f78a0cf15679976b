"""Field types that give typed or pasted input the same value as clean input."""

import re
import unicodedata
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, StringConstraints

from app.core.errors import FieldErrorCode, InvalidValueError

MAX_NAME_LENGTH = 100
MAX_SPEC_LENGTH = 50
MAX_ADDRESS_LENGTH = 300
MAX_NOTE_LENGTH = 500
MAX_VEHICLE_NUMBER_LENGTH = 20

# Zero-width spaces and direction marks, which arrive with text pasted from contacts and chats.
# The joiners U+200C and U+200D are not among them, because they shape Devanagari conjuncts.
INVISIBLE_CHARACTERS = re.compile(r"[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]")
UNSTORABLE_CHARACTERS = re.compile(r"[\x00-\x08\x0e-\x1b\x7f\ud800-\udfff]")
DIGIT_SEPARATORS = re.compile(r"[\s().\-\u2010-\u2015]")


def convert_digits_to_ascii(text: str) -> str:
    return re.sub(r"\d", lambda match: str(int(match[0])), text)


def match_identifier(text: str, pattern: str, code: FieldErrorCode, message: str) -> str:
    """Return group 1 of `pattern` in `text`, ignoring separators, letter case and digit script."""
    compact_text = DIGIT_SEPARATORS.sub("", INVISIBLE_CHARACTERS.sub("", text))
    match = re.fullmatch(pattern, convert_digits_to_ascii(compact_text).upper())
    if match is None:
        raise InvalidValueError(code, message)
    return match[1]


def normalize_phone(text: str) -> str:
    return "+91" + match_identifier(
        text,
        r"(?:\+910?|0091|91|0)?([6-9][0-9]{9})",
        FieldErrorCode.INVALID_PHONE,
        "must be 10 digits starting with 6 to 9",
    )


def normalize_sign_in_code(text: str) -> str:
    return match_identifier(text, r"([0-9]{6})", FieldErrorCode.INVALID_CODE, "must be 6 digits")


def normalize_pin_code(text: str) -> str:
    return match_identifier(
        text,
        r"([1-9][0-9]{5})",
        FieldErrorCode.INVALID_PIN_CODE,
        "must be 6 digits starting with 1 to 9",
    )


def normalize_ifsc(text: str) -> str:
    return match_identifier(
        text,
        r"([A-Z]{4}0[A-Z0-9]{6})",
        FieldErrorCode.INVALID_IFSC,
        "must be 4 letters, the digit 0, and 6 letters or digits",
    )


def normalize_account_number(text: str) -> str:
    return match_identifier(
        text, r"([0-9]{9,18})", FieldErrorCode.INVALID_ACCOUNT_NUMBER, "must be 9 to 18 digits"
    )


def clean_text(value: object) -> object:
    """Trim a string and compose its characters. Other types are left for pydantic to refuse."""
    if not isinstance(value, str):
        return value
    if UNSTORABLE_CHARACTERS.search(value):
        raise InvalidValueError(FieldErrorCode.INVALID, "must not contain control characters")
    return unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", value)).strip()


def clean_single_line(value: object) -> object:
    text = clean_text(value)
    return " ".join(text.split()) if isinstance(text, str) else text


def convert_blank_to_none(value: object) -> object:
    return None if clean_text(value) == "" else value


def limit_length(max_length: int) -> StringConstraints:
    return StringConstraints(min_length=1, max_length=max_length)


Phone = Annotated[str, AfterValidator(normalize_phone)]
SignInCodeText = Annotated[str, AfterValidator(normalize_sign_in_code)]
PinCode = Annotated[str, AfterValidator(normalize_pin_code)]
Ifsc = Annotated[str, AfterValidator(normalize_ifsc)]
AccountNumber = Annotated[str, AfterValidator(normalize_account_number)]

Name = Annotated[str, limit_length(MAX_NAME_LENGTH), BeforeValidator(clean_single_line)]
Spec = Annotated[str, limit_length(MAX_SPEC_LENGTH), BeforeValidator(clean_single_line)]
Address = Annotated[str, limit_length(MAX_ADDRESS_LENGTH), BeforeValidator(clean_text)]
Note = Annotated[str, limit_length(MAX_NOTE_LENGTH), BeforeValidator(clean_text)]
VehicleNumber = Annotated[
    str, limit_length(MAX_VEHICLE_NUMBER_LENGTH), BeforeValidator(clean_single_line)
]

OptionalName = Annotated[Name | None, BeforeValidator(convert_blank_to_none)]
OptionalNote = Annotated[Note | None, BeforeValidator(convert_blank_to_none)]
OptionalVehicleNumber = Annotated[VehicleNumber | None, BeforeValidator(convert_blank_to_none)]
