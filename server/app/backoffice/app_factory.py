from fastapi import Depends, FastAPI
from fastapi.staticfiles import StaticFiles
from starlette.middleware.sessions import SessionMiddleware

from app.backoffice.error_pages import register_error_pages
from app.backoffice.pages import accounts, orders, overview, products, redemptions, search, sign_in
from app.backoffice.rendering import BASE_PATH, STATIC_DIRECTORY
from app.backoffice.security import get_current_operator
from app.backoffice.sessions import SESSION_LIFETIME
from app.core.settings import Settings
from app.core.signing import compute_digest

MAX_FORM_BODY_BYTES = 64 * 1024


def mount_back_office(api: FastAPI, settings: Settings) -> None:
    """Mount an app of its own, so that cookies and HTML errors stay out of the API."""
    app = FastAPI(openapi_url=None)
    app.state = api.state
    register_error_pages(app)
    app.add_middleware(
        SessionMiddleware,
        secret_key=compute_digest(settings, "key", "operator-cookie"),
        session_cookie="operator_session",
        max_age=int(SESSION_LIFETIME.total_seconds()),
        path=BASE_PATH,
        https_only=settings.requires_https,
    )
    app.include_router(sign_in.router, max_body_size=MAX_FORM_BODY_BYTES)
    for page in (overview, orders, redemptions, products, search, accounts):
        app.include_router(
            page.router,
            dependencies=[Depends(get_current_operator)],
            max_body_size=MAX_FORM_BODY_BYTES,
        )
    app.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))
    api.mount(BASE_PATH, app)
