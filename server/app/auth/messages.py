from email.message import EmailMessage

from app.core.settings import Settings
from app.users.models import Language

SUBJECTS = {Language.EN: "Sariya Saathi code", Language.HI: "सरिया साथी कोड"}
# Each body fits one text message: 160 Latin or 70 Devanagari characters.
BODIES = {
    Language.EN: "{code} is your Sariya Saathi code. It works for 5 minutes. Do not share it.",
    Language.HI: "{code} आपका सरिया साथी कोड है। 5 मिनट चलेगा। किसी को न बताएँ।",
}


def build_code_message(
    settings: Settings, phone: str, code: str, language: Language
) -> EmailMessage:
    address = settings.sign_in_address_template.replace("{phone}", phone)
    message = EmailMessage()
    message["To"] = address.replace("{national_number}", phone.removeprefix("+91"))
    message["Subject"] = SUBJECTS[language]
    message.set_content(BODIES[language].format(code=code))
    return message
