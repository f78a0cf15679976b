from http import HTTPStatus

from fastapi import APIRouter, Request, Response

from app.backoffice import sessions
from app.backoffice.forms import FormState
from app.backoffice.rendering import BASE_PATH, redirect_to, render_template
from app.backoffice.security import CurrentOperator, FormValues
from app.core.dependencies import ClientAddress, SessionDep, SettingsDep

router = APIRouter()


def render_sign_in(request: Request, status_code: HTTPStatus, username: str = "") -> Response:
    form = FormState({"username": username}, status_code=status_code)
    return render_template(
        request, "sign_in.html", status_code, form=form, attempt_window=sessions.ATTEMPT_WINDOW
    )


def get_next_url(request: Request) -> str:
    """Return the `next` parameter, unless it leads out of the back office."""
    next_url = request.query_params.get("next", "")
    return next_url if next_url.startswith(f"{BASE_PATH}/") else f"{BASE_PATH}/"


@router.get("/sign-in")
async def show_sign_in(request: Request) -> Response:
    return render_sign_in(request, HTTPStatus.OK)


@router.post("/sign-in")
async def create_session(
    request: Request,
    session: SessionDep,
    settings: SettingsDep,
    address: ClientAddress,
    values: FormValues,
) -> Response:
    username, password = values.get("username", ""), values.get("password", "")
    try:
        session_id = await sessions.create_session(session, settings, username, password, address)
    except sessions.InvalidCredentialsError:
        return render_sign_in(request, HTTPStatus.BAD_REQUEST, username)
    except sessions.AttemptLimitError:
        return render_sign_in(request, HTTPStatus.TOO_MANY_REQUESTS, username)
    # Also discards the CSRF token that was issued before sign-in.
    request.session.clear()
    request.session["session_id"] = str(session_id)
    return redirect_to(get_next_url(request))


@router.post("/sign-out")
async def revoke_session(
    request: Request, session: SessionDep, operator: CurrentOperator, _values: FormValues
) -> Response:
    await sessions.revoke_session(session, operator.session_id)
    request.session.clear()
    return redirect_to(f"{BASE_PATH}/sign-in")
