from http import HTTPStatus
from pathlib import Path
from typing import Any
from uuid import uuid4
from zlib import crc32

from fastapi import Request, Response
from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from app.backoffice.formatting import FILTERS
from app.backoffice.order_review import CLOCK_TOLERANCE
from app.backoffice.queues import MAX_QUEUE_COUNT, MISSING_POD_DELAY
from app.backoffice.security import SECURITY_HEADERS, get_csrf_token
from app.deliveries.service import LOCATION_UNAVAILABLE_NOTE
from app.deliveries.verification import MAX_ACCURACY_M, MAX_DISTANCE_M
from app.orders.rules import AUTO_COMPLETE_DELAY
from app.redemptions.rules import REVIEW_WINDOW, RUPEES_PER_POINT

BASE_PATH = "/backoffice"
STATIC_DIRECTORY = Path(__file__).parent / "static"


def compute_static_version() -> int:
    """Return a checksum for the URLs of the styles and icons, which invalidates cached copies."""
    paths = sorted(STATIC_DIRECTORY.glob("*.*"))
    return crc32(b"".join(path.read_bytes() for path in paths))


environment = Environment(
    loader=PackageLoader("app.backoffice"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
environment.filters.update(FILTERS)
environment.globals.update(
    AUTO_COMPLETE_DELAY=AUTO_COMPLETE_DELAY,
    CLOCK_TOLERANCE=CLOCK_TOLERANCE,
    LOCATION_UNAVAILABLE_NOTE=LOCATION_UNAVAILABLE_NOTE,
    MAX_ACCURACY_M=MAX_ACCURACY_M,
    MAX_DISTANCE_M=MAX_DISTANCE_M,
    MAX_QUEUE_COUNT=MAX_QUEUE_COUNT,
    MISSING_POD_DELAY=MISSING_POD_DELAY,
    REVIEW_WINDOW=REVIEW_WINDOW,
    RUPEES_PER_POINT=RUPEES_PER_POINT,
    STATIC_VERSION=compute_static_version(),
    create_form_id=uuid4,
    get_csrf_token=get_csrf_token,
)


def render_template(
    request: Request, template_name: str, status_code: int = HTTPStatus.OK, **variables: Any
) -> Response:
    html = environment.get_template(template_name).render(request=request, **variables)
    return HTMLResponse(html, status_code, SECURITY_HEADERS)


def redirect_to(url: str) -> Response:
    return RedirectResponse(url, HTTPStatus.SEE_OTHER, SECURITY_HEADERS)
