import re
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

from tests.backoffice.browser import PASSWORD, get_text, parse_html
from tests.support.points import get_balance


def list_protected_routes(app):
    [mount] = [route for route in app.routes if getattr(route, "path", None) == "/backoffice"]
    return [
        (method, re.sub(r"{\w+}", str(uuid4()), route.path.replace("{order_number}", "1")))
        for route in iter_route_contexts(mount.routes)
        if route.path not in ("/sign-in", "/static")
        for method in route.methods
    ]


async def test_app_token_opens_no_route(app, browser, mistri):
    browser.headers["Authorization"] = f"Bearer {mistri.token}"

    responses = [await browser.request(*route) for route in list_protected_routes(app)]

    assert {response.url.path for response in responses} == {"/backoffice/sign-in"}


async def test_cookie_is_secure_and_hidden_from_scripts(browser):
    cookie = (await browser.get("/sign-in")).headers["Set-Cookie"]

    assert cookie.endswith("path=/backoffice; Max-Age=43200; httponly; samesite=lax; secure")


@pytest.mark.parametrize("csrf_token", ["", "another token", "टोकन"])
async def test_form_with_a_wrong_csrf_token_changes_nothing(operator, mistri, csrf_token):
    form = await operator.open_form(f"/accounts/{mistri.user_id}", "adjustment")

    response = await form.submit(
        action="add_points", points="50", reason="Bonus", csrf_token=csrf_token
    )

    assert (response.status_code, await get_balance(mistri)) == (403, 0)


async def test_sign_in_needs_a_csrf_token(browser):
    response = await browser.post("/sign-in", data={"username": "priya", "password": PASSWORD})

    assert response.status_code == 403


async def test_sign_out_needs_a_csrf_token(operator):
    await operator.post("/sign-out")

    assert await operator.is_signed_in()


@pytest.mark.parametrize("path", ["/", "/sign-in", "/no-such-page"])
async def test_page_is_never_cached(operator, path):
    assert (await operator.get(path)).headers["Cache-Control"] == "no-store"


async def test_policy_forbids_scripts_and_other_hosts(operator):
    policy = (await operator.get("/")).headers["Content-Security-Policy"]

    assert policy.startswith("default-src 'self'; script-src 'none';")


async def test_markup_in_a_name_stays_text(operator, create_user):
    user = await create_user("mistri", name="<b>Raju</b> & Sons")

    response = await operator.get(f"/accounts/{user.user_id}")

    assert get_text(response, "h1") == "<b>Raju</b> & Sons"


async def test_markup_in_a_search_stays_text(operator):
    response = await operator.get("/search", params={"q": '"><b>'})

    assert parse_html(response).select_one("[name=q]")["value"] == '"><b>'


async def test_oversized_form_is_refused(operator, mistri):
    path = f"/accounts/{mistri.user_id}"

    response = await operator.submit_form(path, "adjustment", reason="x" * 70_000)

    assert response.status_code == 413
