from app.core import inputs
from app.core.errors import InvalidValueError
from tests.support.cases import parametrize_shared_cases


def normalize_or_none(normalize, text):
    try:
        return normalize(text)
    except InvalidValueError:
        return None


@parametrize_shared_cases("phone")
def test_phone_is_normalized(case):
    assert normalize_or_none(inputs.normalize_phone, case["input"]) == case["expected"]


@parametrize_shared_cases("pinCode")
def test_pin_code_is_normalized(case):
    assert normalize_or_none(inputs.normalize_pin_code, case["input"]) == case["expected"]


@parametrize_shared_cases("ifsc")
def test_ifsc_is_normalized(case):
    assert normalize_or_none(inputs.normalize_ifsc, case["input"]) == case["expected"]


@parametrize_shared_cases("accountNumber")
def test_account_number_is_normalized(case):
    assert normalize_or_none(inputs.normalize_account_number, case["input"]) == case["expected"]


def test_text_keeps_devanagari_joiners():
    assert inputs.clean_text("\u200b क्\u200dष ") == "क्\u200dष"
