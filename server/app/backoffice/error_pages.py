import logging
from http import HTTPStatus
from urllib.parse import urlencode

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException

from app.backoffice.rendering import BASE_PATH, redirect_to, render_template
from app.backoffice.security import SignInRequiredError
from app.core.error_handlers import DATABASE_UNAVAILABLE_ERRORS
from app.core.errors import STATUS_BY_ERROR_CODE, ApiError

logger = logging.getLogger(__name__)


def render_error_page(request: Request, status_code: int) -> Response:
    return render_template(request, "error.html", status_code, status=status_code)


async def redirect_to_sign_in(request: Request, _error: SignInRequiredError) -> Response:
    next_url = request.url.replace(scheme="", netloc="")
    return redirect_to(f"{BASE_PATH}/sign-in?{urlencode({'next': next_url})}")


async def show_api_error(request: Request, error: ApiError) -> Response:
    return render_error_page(request, STATUS_BY_ERROR_CODE[error.response.code])


async def show_invalid_url(request: Request, _error: RequestValidationError) -> Response:
    return render_error_page(request, HTTPStatus.NOT_FOUND)


async def show_http_error(request: Request, error: HTTPException) -> Response:
    response = render_error_page(request, error.status_code)
    response.headers.update(error.headers or {})
    return response


async def show_database_error(request: Request, error: Exception) -> Response:
    logger.error("Database unavailable: %s", error)
    return render_error_page(request, HTTPStatus.SERVICE_UNAVAILABLE)


async def show_unexpected_error(request: Request, _error: Exception) -> Response:
    return render_error_page(request, HTTPStatus.INTERNAL_SERVER_ERROR)


def register_error_pages(app: FastAPI) -> None:
    app.exception_handler(SignInRequiredError)(redirect_to_sign_in)
    app.exception_handler(ApiError)(show_api_error)
    app.exception_handler(RequestValidationError)(show_invalid_url)
    app.exception_handler(HTTPException)(show_http_error)
    for error_class in DATABASE_UNAVAILABLE_ERRORS:
        app.exception_handler(error_class)(show_database_error)
    app.exception_handler(Exception)(show_unexpected_error)
