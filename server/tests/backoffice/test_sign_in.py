import asyncio
from datetime import timedelta

import pytest

from tests.backoffice.browser import Browser, get_text, parse_html


async def fail_sign_in(browser, attempt_count, username="priya"):
    for _ in range(attempt_count):
        await browser.sign_in(username, "wrong password")


async def test_username_ignores_case_and_spaces(browser):
    response = await browser.sign_in(" Priya ")

    assert get_text(response, "h1") == "Overview"


@pytest.mark.parametrize("username", ["priya", "nobody", "nul\x00", ""])
async def test_refusal_does_not_reveal_whether_the_username_exists(browser, username):
    response = await browser.sign_in(username, "wrong password")

    assert get_text(response, "[role=alert]") == "The username or password is wrong."


async def test_refusal_keeps_the_username(browser):
    response = await browser.sign_in("priya", "wrong password")

    assert parse_html(response).select_one("#username")["value"] == "priya"


async def test_five_wrong_passwords_block_the_right_one(browser):
    await fail_sign_in(browser, 5)

    assert (await browser.sign_in("priya")).status_code == 429


async def test_block_ends_after_15_minutes(browser, clock):
    await fail_sign_in(browser, 5)
    clock.shift(timedelta(minutes=15))

    await browser.sign_in("priya")

    assert await browser.is_signed_in()


async def test_success_resets_the_attempt_count(browser):
    await fail_sign_in(browser, 4)
    await browser.sign_in("priya")
    await fail_sign_in(browser, 4)

    assert (await browser.sign_in("priya")).status_code == 200


async def test_concurrent_attempts_do_not_pass_the_limit(browser):
    form = await browser.select_form("/sign-in", "form")

    responses = await asyncio.gather(
        *(form.submit(username="priya", password="wrong password") for _ in range(12))
    )

    assert [response.status_code for response in responses].count(400) == 5


async def test_one_address_gets_30_attempts_across_usernames(browser):
    for index in range(30):
        await fail_sign_in(browser, 1, f"user{index}")

    assert (await browser.sign_in("priya")).status_code == 429


async def test_address_limit_covers_an_ipv6_network(app, monkeypatch):
    monkeypatch.setattr("app.backoffice.sessions.MAX_ATTEMPTS_PER_ADDRESS", 1)
    async with Browser(app, client=("2001:db8:0:1::1", 1234)) as first_browser:
        await fail_sign_in(first_browser, 1, "first_user")

    async with Browser(app, client=("2001:db8:0:1::2", 1234)) as second_browser:
        response = await second_browser.sign_in("second_user")

    assert response.status_code == 429


async def test_sign_in_returns_to_the_requested_page(browser):
    response = await browser.sign_in("priya", path="/redemptions?queue=manual")

    assert response.url == "https://api.test/backoffice/redemptions?queue=manual"


@pytest.mark.parametrize("next_url", ["https://other.test/", "//other.test/backoffice/", "/health"])
async def test_sign_in_ignores_an_external_next_url(browser, next_url):
    response = await browser.sign_in("priya", path=f"/sign-in?next={next_url}")

    assert response.url == "https://api.test/backoffice/"


async def test_session_ends_after_12_hours(operator, clock):
    clock.shift(timedelta(hours=12))

    assert not await operator.is_signed_in()


async def test_sign_out_revokes_a_copy_of_the_cookie(operator):
    form = await operator.select_form("/", ".sign-out")
    copied_cookies = dict(operator.cookies)

    await form.submit()
    operator.cookies = copied_cookies

    assert not await operator.is_signed_in()
