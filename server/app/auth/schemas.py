from app.core.inputs import Phone, SignInCodeText
from app.core.schemas import RequestModel, ResponseModel
from app.users.models import Language


class CodeRequest(RequestModel):
    phone: Phone
    language: Language = Language.EN


class CodeRequestResult(ResponseModel):
    resend_after_seconds: int


class CodeVerification(RequestModel):
    phone: Phone
    code: SignInCodeText


class SignInResult(ResponseModel):
    token: str
    is_new: bool
