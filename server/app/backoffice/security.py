import hmac
import secrets
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request

from app.backoffice.sessions import SignedInOperator, authenticate_session
from app.core.dependencies import SessionDep
from app.core.errors import ApiError, ErrorCode

SECURITY_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'self'; script-src 'none'; object-src 'none'; base-uri 'none'; "
        "form-action 'self'; frame-ancestors 'none'"
    ),
    "Cross-Origin-Opener-Policy": "same-origin",
    "Referrer-Policy": "no-referrer",
    "Strict-Transport-Security": "max-age=31536000",
    "X-Content-Type-Options": "nosniff",
    "X-Frame-Options": "DENY",
    "X-Robots-Tag": "noindex",
}


class SignInRequiredError(Exception):
    pass


async def get_current_operator(request: Request, session: SessionDep) -> SignedInOperator:
    session_id = request.session.get("session_id")
    operator = await authenticate_session(session, UUID(session_id)) if session_id else None
    if operator is None:
        raise SignInRequiredError
    return operator


async def read_form_values(request: Request) -> dict[str, str]:
    """Return the posted fields. This is the only reader of a form, so none skips the CSRF check."""
    form_data = await request.form(max_files=0)
    # Browsers submit each line break as CRLF, which would count twice toward a length limit.
    values = {name: str(value).replace("\r\n", "\n") for name, value in form_data.items()}
    posted_token = values.pop("csrf_token", "").encode()
    expected_token = request.session.get("csrf_token", "").encode()
    if not expected_token or not hmac.compare_digest(posted_token, expected_token):
        raise ApiError(ErrorCode.FORBIDDEN, "csrf_token does not match the session")
    return values


def get_csrf_token(request: Request) -> str:
    return str(request.session.setdefault("csrf_token", secrets.token_urlsafe()))


CurrentOperator = Annotated[SignedInOperator, Depends(get_current_operator)]
FormValues = Annotated[dict[str, str], Depends(read_form_values)]
