from unittest.mock import patch
from uuid import UUID

import pytest
from sqlalchemy.exc import OperationalError

from tests.backoffice.browser import Browser, get_text

UNKNOWN_ID = UUID(int=1)


@pytest.mark.parametrize(
    "path",
    [
        "/no-such-page",
        "/orders/1",
        "/orders/99999999999999999999",
        "/accounts/not-an-id",
        f"/accounts/{UNKNOWN_ID}",
        f"/products/{UNKNOWN_ID}",
        f"/redemptions/{UNKNOWN_ID}",
        "/redemptions?queue=other",
    ],
)
async def test_unknown_url_shows_the_not_found_page(operator, path):
    response = await operator.get(path)

    assert (response.status_code, get_text(response, "h1")) == (404, "Page not found")


async def test_invalid_cursor_shows_an_error_page(operator):
    assert get_text(await operator.get("/flagged?cursor=abc"), "h1") == "This link does not work"


@pytest.mark.parametrize(
    ("error", "expected"),
    [
        (OperationalError(None, None, OSError()), (503, "The database is not answering")),
        (RuntimeError(), (500, "Something went wrong")),
    ],
)
async def test_server_failure_shows_an_error_page(app, operator, error, expected):
    async with Browser(app, raise_app_exceptions=False) as browser:
        browser.cookies = operator.cookies
        with patch("app.backoffice.context.count_queues", side_effect=error):
            response = await browser.get("/")

    assert (response.status_code, get_text(response, "h1")) == expected
