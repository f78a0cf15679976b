import pytest

from app.auth.messages import build_code_message
from app.users.models import Language


@pytest.mark.parametrize(
    ("template", "expected_address"),
    [
        ("{phone}@sms.example", "+919123456789@sms.example"),
        ("91{national_number}@sms.example", "919123456789@sms.example"),
    ],
)
def test_address_follows_the_template(settings, template, expected_address):
    settings = settings.model_copy(update={"sign_in_address_template": template})

    message = build_code_message(settings, "+919123456789", "047593", Language.EN)

    assert message["To"] == expected_address


@pytest.mark.parametrize(("language", "max_length"), [(Language.EN, 160), (Language.HI, 70)])
def test_body_fits_one_text_message(settings, language, max_length):
    message = build_code_message(settings, "+919123456789", "047593", language)

    assert len(message.get_content()) <= max_length
